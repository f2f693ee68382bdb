"""The browser's part of a provider sign-in. The app opens these URLs and never calls them."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

import structlog
from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.responses import RedirectResponse

from lowtop.modules.auth.models import AuthorizationRequest, Provider
from lowtop.modules.auth.pages import render_expired_sign_in_page
from lowtop.modules.auth.providers import authorizations
from lowtop.modules.auth.providers.base import ProviderError
from lowtop.modules.auth.providers.registry import get_provider
from lowtop.modules.auth.schemas import AuthorizationQuery, ProviderCallback
from lowtop.modules.auth.sign_in_limits import SignInRateLimit
from lowtop.shared.dependencies import AppSettings, DbSession, Now, get_context

logger = structlog.get_logger()

router = APIRouter(include_in_schema=False)

# What Google and Apple send when the user declines.
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")


@router.get("/auth/{provider}/authorize", dependencies=[SignInRateLimit])
def redirect_to_provider(
    provider: Provider,
    query: Annotated[AuthorizationQuery, Query()],
    session: DbSession,
    settings: AppSettings,
    now: Now,
) -> Response:
    url = authorizations.start_authorization(session, get_provider(settings, provider), query, now)
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


@router.get("/auth/google/callback")
def handle_google_callback(
    request: Request, callback: Annotated[ProviderCallback, Query()]
) -> Response:
    return handle_callback(request, Provider.GOOGLE, callback)


@router.post("/auth/apple/callback")
def handle_apple_callback(
    request: Request, callback: Annotated[ProviderCallback, Form()]
) -> Response:
    return handle_callback(request, Provider.APPLE, callback)


def handle_callback(request: Request, name: Provider, callback: ProviderCallback) -> Response:
    """Uses two short transactions, so that no connection is held while the provider answers."""
    context = get_context(request)
    provider, now = get_provider(context.settings, name), context.clock()
    with context.session_factory.begin() as session:
        authorization = authorizations.consume_request(session, name, callback.state, now)
    if authorization is None:
        return render_expired_sign_in_page(request)
    if callback.code is None:
        is_cancelled = callback.error in CANCELLATION_ERRORS
        return redirect_to_app(
            authorization, error="access_denied" if is_cancelled else "server_error"
        )

    try:
        identity = provider.exchange_code(callback.code, authorization.nonce, now)
    except ProviderError as error:
        logger.warning("provider_sign_in_failed", provider=name, reason=str(error))
        return redirect_to_app(authorization, error="server_error")
    with context.session_factory.begin() as session:
        code = authorizations.issue_code(session, context.settings, authorization, identity, now)
    return redirect_to_app(authorization, code=code)


def redirect_to_app(authorization: AuthorizationRequest, **parameters: str) -> Response:
    query = urlencode({**parameters, "state": authorization.app_state})
    return RedirectResponse(f"{authorization.app_redirect_url}?{query}", HTTPStatus.SEE_OTHER)
