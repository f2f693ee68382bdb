"""Starting and renewing an account session."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import update
from sqlalchemy.orm import Session

from lowtop.modules.auth.schemas import AccessToken, Account, IssuedSession
from lowtop.modules.users.access_tokens import (
    ACCESS_TOKEN_LIFETIME,
    SessionEndedError,
    encode_access_token,
)
from lowtop.modules.users.models import AccountSession, User
from lowtop.modules.users.secrets import generate_token, hash_token
from lowtop.shared.settings import Settings

SESSION_IDLE_LIFETIME = timedelta(days=180)
ACCESS_TOKEN_SECONDS = int(ACCESS_TOKEN_LIFETIME.total_seconds())


def start_session(
    session: Session, settings: Settings, account: User, now: datetime
) -> IssuedSession:
    refresh_token = generate_token()
    account_session = AccountSession(
        id=uuid4(),
        user_id=account.id,
        refresh_token_hash=hash_token(refresh_token),
        created_at=now,
        expires_at=now + SESSION_IDLE_LIFETIME,
    )
    session.add(account_session)
    return IssuedSession(
        access_token=encode_access_token(settings, account_session.id, now),
        expires_in_seconds=ACCESS_TOKEN_SECONDS,
        refresh_token=refresh_token,
        account=Account.model_validate(account),
    )


def renew_session(
    session: Session, settings: Settings, refresh_token: str, now: datetime
) -> AccessToken:
    """The refresh token stays the same, so a response lost on a poor signal signs nobody out."""
    session_id = session.scalar(
        update(AccountSession)
        .where(
            AccountSession.refresh_token_hash == hash_token(refresh_token),
            AccountSession.expires_at > now,
        )
        .values(expires_at=now + SESSION_IDLE_LIFETIME)
        .returning(AccountSession.id)
    )
    if session_id is None:
        raise SessionEndedError
    return AccessToken(
        access_token=encode_access_token(settings, session_id, now),
        expires_in_seconds=ACCESS_TOKEN_SECONDS,
    )
