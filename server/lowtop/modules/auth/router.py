from http import HTTPStatus

from fastapi import APIRouter

from lowtop.modules.auth import accounts, app_links, email_links, pages, sessions
from lowtop.modules.auth.models import LinkPurpose
from lowtop.modules.auth.providers import authorizations
from lowtop.modules.auth.providers.registry import list_providers
from lowtop.modules.auth.providers.router import router as providers_router
from lowtop.modules.auth.schemas import (
    AccessToken,
    EmailCodeGrant,
    EmailLinkGrant,
    EmailLinkReceipt,
    EmailLinkRequest,
    IssuedSession,
    ProviderGrant,
    RefreshGrant,
    SignInMethods,
)
from lowtop.modules.auth.sign_in_limits import SignInRateLimit
from lowtop.modules.auth.user_router import router as user_router
from lowtop.shared.dependencies import AppSettings, DbSession, Now
from lowtop.shared.errors import ApiError

router = APIRouter(tags=["auth"])


@router.get("/auth/methods")
async def get_sign_in_methods(settings: AppSettings) -> SignInMethods:
    """List the methods that this server is configured for."""
    methods = ["email"] if settings.smtp_url else []
    methods += [provider.name.value for provider in list_providers(settings)]
    return SignInMethods.model_validate({"methods": methods})


@router.post("/auth/email-link", status_code=HTTPStatus.ACCEPTED, dependencies=[SignInRateLimit])
def request_email_link(
    body: EmailLinkRequest, session: DbSession, settings: AppSettings, now: Now
) -> EmailLinkReceipt:
    """Mail a sign-in link and code. Whether the address has an account is never looked up."""
    if not settings.smtp_url:
        raise ApiError(HTTPStatus.CONFLICT, "sign_in_method_unavailable", "SMTP_URL is not set.")
    email_links.send_email_link(session, settings, body.email, now, language=body.language)
    return EmailLinkReceipt(expires_in_seconds=int(email_links.LINK_LIFETIME.total_seconds()))


@router.post("/auth/token", dependencies=[SignInRateLimit])
def create_session(
    grant: EmailLinkGrant | EmailCodeGrant | ProviderGrant,
    session: DbSession,
    settings: AppSettings,
    now: Now,
) -> IssuedSession:
    """Exchange a single-use grant for tokens. The first sign-in creates the account."""
    match grant:
        case EmailLinkGrant(token=token, expected_email=expected_email):
            email = email_links.redeem_link_token(
                session, token, LinkPurpose.APP, now, expected_email
            )
            account = accounts.get_or_create_email_account(session, email, now)
        case EmailCodeGrant(email=email, code=code):
            email_links.redeem_link_code(session, settings, email, code, LinkPurpose.APP, now)
            account = accounts.get_or_create_email_account(session, email, now)
        case ProviderGrant(authorization_code=code, code_verifier=code_verifier):
            authorization = authorizations.redeem_code(session, code, code_verifier, now)
            account = accounts.get_or_create_provider_account(session, authorization, now)
    return sessions.start_session(session, settings, account, now)


@router.post("/auth/refresh")
def renew_session(
    grant: RefreshGrant, session: DbSession, settings: AppSettings, now: Now
) -> AccessToken:
    return sessions.renew_session(session, settings, grant.refresh_token, now)


router.include_router(user_router)
router.include_router(providers_router)
router.include_router(pages.router)
router.include_router(app_links.router)
