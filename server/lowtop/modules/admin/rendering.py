"""Rendering console pages."""

from datetime import date, datetime
from enum import Enum
from functools import partial
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Query, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from lowtop.modules.admin.security import (
    CONSOLE_PATH,
    COOKIE_NAME,
    build_csrf_token,
    set_token_cookie,
)
from lowtop.modules.articles.images import MAX_UPLOAD_BYTES
from lowtop.modules.users.secrets import generate_token
from lowtop.shared.clock import MADRID
from lowtop.shared.dependencies import get_context
from lowtop.shared.money import format_cents

PAGE_SIZE = 50

Offset = Annotated[int, Query(ge=0, le=1_000_000)]

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' http: https:; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    # The sign-in link has its token in the URL, and pages load shops' images.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}


class Notice(Enum):
    """The confirmation shown after a redirect. Only its name travels in the URL."""

    SAVED = "Saved."
    PUBLISHED = "Published. The article is in the app now."
    SCHEDULED = "Scheduled. The article appears in the app at that time."
    UNPUBLISHED = "Unpublished. The article is a draft again."
    DELETED = "The draft was deleted."
    RELEASE_CREATED = "The release is in the calendar."
    CORRECTION_REMOVED = "The field follows the shops' feeds again."
    MERGED = "Merged. Offers, saved items and alerts now belong to this product."
    PRICE_ACCEPTED = "The price is live."
    SIGNED_OUT = "You are signed out."


def format_day(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b %Y}"


def format_instant(instant: datetime) -> str:
    local_time = instant.astimezone(MADRID)
    return f"{local_time.day} {local_time:%b %Y, %H:%M}"


_environment = Environment(
    loader=PackageLoader("lowtop.modules.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals |= {"page_size": PAGE_SIZE, "max_upload_bytes": MAX_UPLOAD_BYTES}
_environment.filters |= {
    "day": format_day,
    "instant": format_instant,
    "money": partial(format_cents, locale="en"),
    "number": "{:,}".format,
}


def render_page(
    request: Request, template_name: str, *, status_code: int = HTTPStatus.OK, **variables: Any
) -> HTMLResponse:
    context = get_context(request)
    cookie_token = request.cookies.get(COOKIE_NAME) or generate_token()
    notice = Notice.__members__.get(request.query_params.get("notice", "").upper())
    content = _environment.get_template(template_name).render(
        request=request,
        now=context.clock(),
        staff_email=getattr(request.state, "staff_email", None),
        csrf_token=build_csrf_token(context.settings, cookie_token),
        notice=notice.value if notice else None,
        **variables,
    )
    response = HTMLResponse(content, status_code, SECURITY_HEADERS)
    if not request.cookies.get(COOKIE_NAME):
        set_token_cookie(response, context.settings, cookie_token)
    return response


def redirect_to(path: str, notice: Notice | None = None) -> RedirectResponse:
    """`path` is relative to the console's root."""
    query = f"?notice={notice.name.lower()}" if notice else ""
    return RedirectResponse(CONSOLE_PATH + path + query, HTTPStatus.SEE_OTHER)
