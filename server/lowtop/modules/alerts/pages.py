"""The web pages that alert mail links to. No GET changes anything: mail scanners follow links."""

import hmac
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import HTMLResponse

from lowtop.modules.alerts.links import APP_URL_PREFIX, build_product_path, sign_unsubscribe_request
from lowtop.modules.alerts.messages import format_product_name
from lowtop.modules.alerts.service import set_channel
from lowtop.modules.alerts.texts import TEXTS
from lowtop.modules.catalog.service import get_product
from lowtop.modules.notifications.channels import set_email_opt_out
from lowtop.modules.notifications.layout import Content, Link, build_page_response
from lowtop.modules.users.models import Channel, Language, User
from lowtop.shared.dependencies import AppSettings, DbSession, ReadSession
from lowtop.shared.schemas import SizeKey

router = APIRouter(include_in_schema=False)


def find_signed_user(
    user_id: UUID, signature: str, session: DbSession, settings: AppSettings
) -> User | None:
    expected_signature = sign_unsubscribe_request(settings, user_id)
    is_valid = hmac.compare_digest(signature.encode(), expected_signature.encode())
    return session.get(User, user_id) if is_valid else None


SignedUser = Annotated[User | None, Depends(find_signed_user)]


def build_invalid_link_response() -> HTMLResponse:
    texts = TEXTS[Language.ENGLISH]
    heading = texts.invalid_link_heading
    content = Content(Language.ENGLISH, heading, heading, [texts.invalid_link_hint])
    return build_page_response(content, HTTPStatus.NOT_FOUND)


@router.get("/unsubscribe/{user_id}/{signature}")
def show_unsubscribe_page(user: SignedUser) -> HTMLResponse:
    if user is None:
        return build_invalid_link_response()
    texts = TEXTS[user.language]
    heading = texts.unsubscribe_heading
    return build_page_response(
        Content(
            user.language,
            heading,
            heading,
            [texts.unsubscribe_hint],
            submit_label=texts.unsubscribe,
        )
    )


@router.post("/unsubscribe/{user_id}/{signature}")
def unsubscribe_user(user: SignedUser, session: DbSession) -> HTMLResponse:
    """The target of the page's button and of RFC 8058 one-click requests. The body is ignored."""
    if user is None:
        return build_invalid_link_response()
    set_channel(session, user, Channel.PUSH)
    set_email_opt_out(session, user, is_opted_out=True)
    texts = TEXTS[user.language]
    heading = texts.unsubscribed_heading
    return build_page_response(Content(user.language, heading, heading, [texts.unsubscribed_hint]))


@router.get("/open/product/{product_id}")
def show_product_landing_page(
    product_id: UUID,
    session: ReadSession,
    size_key: Annotated[SizeKey | None, Query(alias="sizeKey")] = None,
    language: Language = Language.ENGLISH,
) -> HTMLResponse:
    product = get_product(session, product_id)
    texts, name = TEXTS[language], format_product_name(product)
    link = Link(texts.open_app, APP_URL_PREFIX + build_product_path(product.id, size_key))
    return build_page_response(Content(language, name, name, [texts.open_app_hint], action=link))
