"""Base models and constrained types of the JSON API."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")

# PostgreSQL text cannot hold NUL.
NO_NUL_PATTERN = r"^[^\x00]*$"

ShortText = Annotated[str, StringConstraints(min_length=1, max_length=80, pattern=NO_NUL_PATTERN)]
LongText = Annotated[str, StringConstraints(max_length=2048, pattern=NO_NUL_PATTERN)]
SizeKey = Annotated[str, StringConstraints(min_length=1, max_length=40, pattern=NO_NUL_PATTERN)]
# A row offset. Clients treat it as opaque.
OffsetCursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,6}$")]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def get_next_cursor(offset: int, page_size: int, fetched_count: int) -> str | None:
    """Return the next page's cursor, given a query that fetched up to `page_size + 1` rows."""
    return str(offset + page_size) if fetched_count > page_size else None
