"""The bearer token: a short-lived JWT that names an `AccountSession`."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import jwt

from lowtop.modules.users.secrets import derive_key
from lowtop.shared.errors import ApiError
from lowtop.shared.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
ALGORITHM = "HS256"
KEY_PURPOSE = "access-token"


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, code, message, {"WWW-Authenticate": "Bearer"})


class SessionEndedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session_ended", "The session has expired or was revoked.")


def encode_access_token(settings: Settings, session_id: UUID, now: datetime) -> str:
    claims = {"sid": str(session_id), "exp": now + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, derive_key(settings, KEY_PURPOSE), ALGORITHM)


def decode_access_token(settings: Settings, token: str, now: datetime) -> UUID:
    """Return the session id of a token that is authentic and unexpired at `now`."""
    try:
        # PyJWT would compare `exp` with the system clock instead of the injected one.
        claims = jwt.decode(
            token,
            derive_key(settings, KEY_PURPOSE),
            [ALGORITHM],
            options={"verify_exp": False, "require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("token_invalid", "The bearer token is invalid.") from None
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("token_expired", "The bearer token has expired; renew it.")
    return UUID(claims["sid"])
