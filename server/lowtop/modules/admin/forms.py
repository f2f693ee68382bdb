"""Reading and validating a submitted form, so that a page can show it again with its errors."""

from dataclasses import dataclass, field
from datetime import date
from http import HTTPStatus
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from pydantic import AfterValidator, BaseModel, Field, StringConstraints, ValidationError
from pydantic_core import ErrorDetails, PydanticCustomError
from starlette.datastructures import UploadFile

from lowtop.modules.articles.images import (
    MAX_UPLOAD_BYTES,
    InvalidImageError,
    resolve_image_url,
    save_image,
)
from lowtop.shared.dependencies import AppSettings
from lowtop.shared.schemas import NO_NUL_PATTERN, LongText

Schema = TypeVar("Schema", bound=BaseModel)

ERROR_MESSAGES = {
    "missing": "Fill in this field.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_pattern_mismatch": "This has a character that cannot be used.",
    "greater_than_equal": "This date is too early.",
    "less_than_equal": "This date is too late.",
    "value_error": "This is not valid. Check it for typos.",
}


def _check_image_source(source: str) -> str:
    if resolve_image_url(source, "") is None:
        raise PydanticCustomError("image_url", "Use an address that starts with https://.")
    return source


Name = Annotated[str, StringConstraints(max_length=120, pattern=NO_NUL_PATTERN)]
ImageSource = Annotated[LongText, AfterValidator(_check_image_source)]
ReleaseDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1))]


@dataclass
class Form:
    """Field values as typed, the URL paths of uploaded images, and errors, each by field name."""

    values: dict[str, str] = field(default_factory=dict)
    uploads: dict[str, str] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)

    @property
    def status_code(self) -> int:
        return HTTPStatus.UNPROCESSABLE_ENTITY if self.errors else HTTPStatus.OK

    def validate(self, schema: type[Schema]) -> Schema | None:
        """Return None, with `errors` filled, when invalid. An empty field counts as absent."""
        try:
            return schema.model_validate({name: text for name, text in self.values.items() if text})
        except ValidationError as error:
            self.errors |= {str(item["loc"][0]): _describe_error(item) for item in error.errors()}
            return None


def _describe_error(error: ErrorDetails) -> str:
    template = ERROR_MESSAGES.get(error["type"])
    return template.format_map(error.get("ctx", {})) if template else error["msg"]


async def read_form(request: Request) -> Form:
    fields = await request.form()
    return Form(
        {
            name: value.replace("\r\n", "\n").strip()
            for name, value in fields.items()
            if isinstance(value, str)
        }
    )


async def read_form_with_images(request: Request, settings: AppSettings) -> Form:
    """Images are stored at once, because a browser cannot refill a file input after an error."""
    form = await read_form(request)
    for name, upload in (await request.form()).items():
        if isinstance(upload, UploadFile) and upload.filename:
            try:
                content = await upload.read(MAX_UPLOAD_BYTES + 1)
                form.uploads[name] = await save_image(settings.upload_directory, content)
            except InvalidImageError as error:
                form.errors[name] = str(error)
    return form


def apply_product_image(form: Form, public_url: str) -> None:
    """Let an upload replace `image_url`. A product's image URL is always absolute."""
    source = form.uploads.get("image") or form.values.get("image_url", "")
    form.values["image_url"] = resolve_image_url(source, public_url) or source


SubmittedForm = Annotated[Form, Depends(read_form)]
SubmittedImageForm = Annotated[Form, Depends(read_form_with_images)]
