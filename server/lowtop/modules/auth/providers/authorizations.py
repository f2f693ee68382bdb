"""The state of a provider sign-in. Towards the app, the server is an OAuth server with PKCE."""

from base64 import urlsafe_b64encode
from datetime import datetime, timedelta
from hashlib import sha256
from http import HTTPStatus

from sqlalchemy import delete
from sqlalchemy.orm import Session

from lowtop.modules.auth.models import AuthorizationCode, AuthorizationRequest, Provider
from lowtop.modules.auth.providers.apple import create_refresh_token_cipher
from lowtop.modules.auth.providers.base import IdentityProvider, VerifiedIdentity
from lowtop.modules.auth.schemas import AuthorizationQuery
from lowtop.modules.users.secrets import generate_token, hash_token
from lowtop.shared.errors import ApiError
from lowtop.shared.settings import Settings

REQUEST_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


def start_authorization(
    session: Session, provider: IdentityProvider, query: AuthorizationQuery, now: datetime
) -> str:
    """Store the app's request, and return the URL of the provider's sign-in page."""
    if query.redirect_uri not in provider.settings.auth_redirect_urls:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            "redirect_uri_not_allowed",
            "redirect_uri is not in AUTH_REDIRECT_URLS.",
        )
    state, nonce = generate_token(), generate_token()
    session.add(
        AuthorizationRequest(
            state_hash=hash_token(state),
            provider=provider.name,
            nonce=nonce,
            app_redirect_url=query.redirect_uri,
            app_state=query.state,
            code_challenge=query.code_challenge,
            expires_at=now + REQUEST_LIFETIME,
        )
    )
    return provider.build_authorization_url(state, nonce)


def consume_request(
    session: Session, provider: Provider, state: str, now: datetime
) -> AuthorizationRequest | None:
    """Delete and return the request of `state`, which makes its nonce single-use."""
    return session.scalar(
        delete(AuthorizationRequest)
        .where(
            AuthorizationRequest.state_hash == hash_token(state),
            AuthorizationRequest.provider == provider,
            AuthorizationRequest.expires_at > now,
        )
        .returning(AuthorizationRequest)
    )


def issue_code(
    session: Session,
    settings: Settings,
    request: AuthorizationRequest,
    identity: VerifiedIdentity,
    now: datetime,
) -> str:
    encrypted_refresh_token = None
    if request.provider == Provider.APPLE and identity.refresh_token:
        cipher = create_refresh_token_cipher(settings)
        encrypted_refresh_token = cipher.encrypt(identity.refresh_token.encode()).decode()
    code = generate_token()
    session.add(
        AuthorizationCode(
            code_hash=hash_token(code),
            code_challenge=request.code_challenge,
            provider=request.provider,
            subject=identity.subject,
            verified_email=identity.verified_email,
            encrypted_refresh_token=encrypted_refresh_token,
            expires_at=now + CODE_LIFETIME,
        )
    )
    return code


def redeem_code(
    session: Session, code: str, code_verifier: str, now: datetime
) -> AuthorizationCode:
    challenge = urlsafe_b64encode(sha256(code_verifier.encode()).digest()).rstrip(b"=").decode()
    authorization: AuthorizationCode | None = session.scalar(
        delete(AuthorizationCode)
        .where(
            AuthorizationCode.code_hash == hash_token(code),
            AuthorizationCode.code_challenge == challenge,
            AuthorizationCode.expires_at > now,
        )
        .returning(AuthorizationCode)
    )
    if authorization is None:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            "authorization_code_invalid",
            "authorizationCode is unknown, used or expired, or codeVerifier does not match it.",
        )
    return authorization
