"""Staff sessions and CSRF protection.

One cookie holds a random token. Before sign-in it only binds the CSRF token to the browser; sign-in
replaces it with one that has a `StaffSession` row.
"""

import hmac
from datetime import datetime, timedelta
from http import HTTPStatus

from fastapi import Request, Response
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from lowtop.modules.admin.models import StaffSession
from lowtop.modules.users.secrets import generate_token, hash_token, hash_with_key
from lowtop.shared.dependencies import AppSettings, DbSession, Now
from lowtop.shared.errors import ApiError, NotFoundError
from lowtop.shared.settings import Settings

CONSOLE_PATH = "/admin"
COOKIE_NAME = "lowtop_staff"
SESSION_LIFETIME = timedelta(hours=12)
# Pages stop opening this long before a session expires, so that an open form can be submitted.
SUBMISSION_PERIOD = timedelta(hours=2)
MAX_FORM_FIELD_COUNT = 20


class SignInRequiredError(Exception):
    pass


def build_csrf_token(settings: Settings, cookie_token: str) -> str:
    return hash_with_key(settings, "staff-csrf", cookie_token)


def set_token_cookie(response: Response, settings: Settings, token: str) -> None:
    is_https = settings.public_url.startswith("https://")
    response.set_cookie(
        COOKIE_NAME, token, path=CONSOLE_PATH, secure=is_https, httponly=True, samesite="lax"
    )


async def require_open_console(settings: AppSettings) -> None:
    if not settings.staff_emails:
        raise NotFoundError(
            "console_closed", "The staff console is closed. Set STAFF_EMAILS to open it."
        )


async def verify_csrf_token(request: Request, settings: AppSettings) -> None:
    if request.method in ("GET", "HEAD"):
        return
    form = await request.form(max_files=2, max_fields=MAX_FORM_FIELD_COUNT)
    cookie_token = request.cookies.get(COOKIE_NAME)
    submitted_token = str(form.get("csrf_token", "")).encode(errors="replace")
    if not cookie_token or not hmac.compare_digest(
        submitted_token, build_csrf_token(settings, cookie_token).encode()
    ):
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "csrf_token_invalid",
            "This form has expired. Go back, copy what you typed, reload the page and try again.",
        )


def require_staff(request: Request, session: DbSession, settings: AppSettings, now: Now) -> None:
    """The address is checked on each request, so removing it from the setting ends its sessions."""
    min_expires_at = now + SUBMISSION_PERIOD if request.method == "GET" else now
    email = session.scalar(
        select(StaffSession.email).where(
            StaffSession.token_hash == hash_token(request.cookies.get(COOKIE_NAME, "")),
            StaffSession.expires_at > min_expires_at,
        )
    )
    if email not in settings.staff_emails:
        raise SignInRequiredError
    request.state.staff_email = email


def create_staff_session(session: Session, email: str, now: datetime) -> str:
    """Return the new session's token."""
    session.execute(delete(StaffSession).where(StaffSession.expires_at <= now))
    token = generate_token()
    expires_at = now + SESSION_LIFETIME
    session.add(StaffSession(token_hash=hash_token(token), email=email, expires_at=expires_at))
    return token


def delete_staff_session(session: Session, token: str) -> None:
    session.execute(delete(StaffSession).where(StaffSession.token_hash == hash_token(token)))
