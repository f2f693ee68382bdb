"""The pages that a browser shows during sign-in."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query, Request, Response

from lowtop.modules.auth.email_links import APP_LINK_PATH
from lowtop.modules.auth.texts import TEXTS
from lowtop.modules.notifications.layout import Content, Link, build_page_response
from lowtop.modules.users.models import Language

router = APIRouter(include_in_schema=False)


def get_browser_language(request: Request) -> Language:
    is_spanish = request.headers.get("Accept-Language", "").lower().startswith(Language.SPANISH)
    return Language.SPANISH if is_spanish else Language.ENGLISH


@router.get(APP_LINK_PATH)
async def render_email_link_page(
    request: Request, token: Annotated[str, Query(max_length=256)] = ""
) -> Response:
    """Mail scanners open links, so this page neither reads nor consumes `token`."""
    language = get_browser_language(request)
    texts = TEXTS[language]
    content = Content(
        language=language,
        title=texts.app_title,
        heading=texts.landing_heading,
        paragraphs=[texts.landing_intro],
        action=Link(texts.open_app, f"lowtop://auth/email-link?{urlencode({'token': token})}"),
        footnotes=[texts.landing_footnote],
    )
    return build_page_response(content)


def render_expired_sign_in_page(request: Request) -> Response:
    language = get_browser_language(request)
    texts = TEXTS[language]
    content = Content(
        language=language,
        title=texts.app_title,
        heading=texts.expired_heading,
        paragraphs=[texts.expired_intro],
        action=Link(texts.open_app, "lowtop://sign-in"),
    )
    return build_page_response(content, HTTPStatus.BAD_REQUEST)
