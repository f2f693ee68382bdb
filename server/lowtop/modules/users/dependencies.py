from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from lowtop.modules.users.access_tokens import (
    SessionEndedError,
    UnauthorizedError,
    decode_access_token,
)
from lowtop.modules.users.models import AccountSession, User
from lowtop.modules.users.service import get_or_create_device_user
from lowtop.shared.dependencies import AppSettings, DbSession, Now

SESSION_USER_QUERY = (
    select(User).join(AccountSession).where(AccountSession.id == bindparam("session_id"))
)

OptionalDeviceId = Annotated[UUID | None, Header(alias="X-Device-Id")]
OptionalBearer = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    session: DbSession,
    settings: AppSettings,
    now: Now,
    bearer: OptionalBearer,
    device_id: OptionalDeviceId = None,
) -> User:
    """A bearer token takes precedence, and a refused one never falls back to the device id."""
    if bearer is not None:
        session_id = decode_access_token(settings, bearer.credentials, now)
        if user := session.scalar(SESSION_USER_QUERY, {"session_id": session_id}):
            return user
        raise SessionEndedError
    if device_id is None:
        raise UnauthorizedError("unauthenticated", "Send X-Device-Id or a bearer token.")
    return get_or_create_device_user(session, device_id, now)


def get_current_session(
    session: DbSession, settings: AppSettings, now: Now, bearer: OptionalBearer
) -> AccountSession:
    if bearer is None:
        raise UnauthorizedError("unauthenticated", "Send a bearer token.")
    session_id = decode_access_token(settings, bearer.credentials, now)
    if account_session := session.get(AccountSession, session_id):
        return account_session
    raise SessionEndedError


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentSession = Annotated[AccountSession, Depends(get_current_session)]
