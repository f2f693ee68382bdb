"""Limits on every request: its rate per client address, and the size of its body."""

from functools import lru_cache
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from time import monotonic

from fastapi import FastAPI
from pyrate_limiter import Duration, Rate, RateItem, StateBucket
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from lowtop.shared.errors import ApiError, ErrorBody, build_error_response
from lowtop.shared.settings import Settings

READ_METHODS = frozenset({"GET", "HEAD", "OPTIONS"})
UPLOAD_PATH_PREFIX = "/admin/"
MAX_TRACKED_CLIENT_COUNT = 20_000
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: float) -> None:
        seconds = max(1, ceil(retry_after_seconds))
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"Too many requests; retry in {seconds} s.",
            {"Retry-After": str(seconds)},
        )


def get_client_key(scope: Scope) -> str:
    """Return the client's IPv4 address, or its IPv6 network: a subscriber owns a whole /64."""
    host: str = scope["client"][0] if scope.get("client") else "unknown"
    if ":" not in host:
        return host
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


class ClientRateLimiter:
    """One token bucket per client in this process's memory, so a check does no I/O."""

    def __init__(self, requests_per_minute: int) -> None:
        self.requests_per_minute = requests_per_minute
        self.get_bucket = lru_cache(MAX_TRACKED_CLIENT_COUNT)(self.create_bucket)

    def create_bucket(self, _client_key: str) -> StateBucket:
        return StateBucket([Rate(self.requests_per_minute, Duration.MINUTE)])

    def count_request(self, client_key: str, timestamp_ms: int) -> None:
        if self.requests_per_minute == 0:
            return
        if not self.get_bucket(client_key).put(RateItem(client_key, timestamp_ms)):
            raise RateLimitedError(60 / self.requests_per_minute)


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings
        self.read_limiter = ClientRateLimiter(settings.read_requests_per_minute)
        self.write_limiter = ClientRateLimiter(settings.write_requests_per_minute)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        try:
            app = self.apply_limits(scope)
        except ApiError as error:
            body = ErrorBody(code=error.code, message=error.message)
            app = build_error_response(error.status_code, body, error.headers)
        await app(scope, receive, send)

    def apply_limits(self, scope: Scope) -> ASGIApp:
        """Return the application that serves the request, or raise `ApiError`."""
        is_read = scope["method"] in READ_METHODS
        limiter = self.read_limiter if is_read else self.write_limiter
        # A wall clock that is set back would block every client until it caught up.
        limiter.count_request(get_client_key(scope), int(monotonic() * 1000))
        if is_read:
            # No read route consumes a body.
            return self.app

        is_upload = scope["path"].startswith(UPLOAD_PATH_PREFIX)
        max_bytes = self.settings.max_upload_bytes if is_upload else self.settings.max_body_bytes
        # Starlette's middleware answers a declared length in plain text, so it is checked here.
        content_length = Headers(scope=scope).get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            raise ApiError(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                "request_entity_too_large",
                f"The request body is larger than {max_bytes} bytes.",
            )
        return RequestBodyLimitMiddleware(self.app, max_bytes)


def add_request_limits(app: FastAPI) -> None:
    app.add_middleware(RequestLimitMiddleware, settings=app.state.context.settings)
