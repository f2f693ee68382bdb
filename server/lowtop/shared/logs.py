"""Structured logs, and the middleware that gives each request an id and a log line."""

import sys
from http import HTTPStatus
from secrets import token_hex
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lowtop.shared.errors import ErrorBody, build_error_response
from lowtop.shared.redaction import redact_personal_data

logger = structlog.get_logger()


def configure_logging() -> None:
    """Write one JSON object a line to stderr; stdout is reserved for command results."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            redact_personal_data,
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=lambda *_arguments: structlog.WriteLogger(sys.stderr),
    )


class RequestLogMiddleware:
    """Log the route's template only: paths, queries and headers can hold secrets."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = token_hex(8)
        status_code: int | None = None
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status_code is not None:
                    raise
                body = ErrorBody(code="internal_error", message="The server failed.")
                response = build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
                await response(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
