"""Error types, and their `{code, message, errors?}` responses."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from lowtop.shared.schemas import ApiModel

logger = structlog.get_logger()


class FieldError(ApiModel):
    field: str
    message: str


class ErrorBody(ApiModel):
    code: str
    message: str
    errors: list[FieldError] | None = None


class ApiError(Exception):
    """An expected failure. Clients branch on `code`; `message` is for developers."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


class NotFoundError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, code, message)


class InputFileError(Exception):
    """An operator's file cannot be used. Commands print the message and exit with status 1."""


def list_field_errors(details: Iterable[ErrorDetails]) -> list[FieldError]:
    return [
        FieldError(field=".".join(map(str, detail["loc"])), message=detail["msg"])
        for detail in details
    ]


def build_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> Response:
    content = body.model_dump_json(exclude_none=True)
    return Response(content, status_code, headers, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        body = ErrorBody(code=error.code, message=error.message)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        body = ErrorBody(
            code="validation_failed",
            message="The request is invalid.",
            errors=list_field_errors(error.errors()),
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> Response:
        logger.error("database_unavailable", error_type=type(error.orig).__name__)
        body = ErrorBody(code="database_unavailable", message="The database is unavailable.")
        return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, body, {"Retry-After": "1"})
