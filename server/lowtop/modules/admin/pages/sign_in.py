from contextlib import suppress
from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Request, Response
from pydantic import BaseModel, StringConstraints
from sqlalchemy.orm import Session

from lowtop.modules.admin import security
from lowtop.modules.admin.forms import Form, SubmittedForm
from lowtop.modules.admin.rendering import Notice, redirect_to, render_page
from lowtop.modules.auth import email_links
from lowtop.modules.auth.models import LinkPurpose
from lowtop.modules.auth.request_limits import RateLimitedError
from lowtop.modules.auth.schemas import EmailAddress
from lowtop.modules.auth.sign_in_limits import SignInRateLimit
from lowtop.shared.dependencies import AppSettings, DbSession, Now
from lowtop.shared.errors import ApiError
from lowtop.shared.settings import Settings

router = APIRouter()

LINK_PATH = "/sign-in/link"
# One message for every cause, so that an answer does not tell which addresses are staff's.
CODE_ERROR = "This code is wrong or has expired. Check it, or request a new one."
LINK_ERROR = "That link has expired or was already used. Request a new one."


class LinkRequest(BaseModel):
    email: EmailAddress


class CodeSubmission(LinkRequest):
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


@router.get("/sign-in")
def show_sign_in(request: Request, settings: AppSettings) -> Response:
    return _render_sign_in(request, settings, Form())


@router.post("/sign-in", dependencies=[SignInRateLimit])
def request_staff_link(
    request: Request, form: SubmittedForm, session: DbSession, settings: AppSettings, now: Now
) -> Response:
    """The answer is the same for every valid address."""
    link_request = form.validate(LinkRequest)
    if link_request is None or settings.smtp_url is None:
        return _render_sign_in(request, settings, form)
    if link_request.email in settings.staff_emails:
        with suppress(RateLimitedError):
            email_links.send_email_link(
                session,
                settings,
                link_request.email,
                now,
                purpose=LinkPurpose.STAFF,
                link_path=security.CONSOLE_PATH + LINK_PATH,
            )
    return render_page(request, "sign_in_code.html", form=form)


@router.get(LINK_PATH)
def show_link_confirmation(request: Request, token: str = "") -> Response:
    """Mail scanners open links, so only the button on this page uses up the token."""
    return render_page(request, "sign_in_link.html", token=token)


@router.post(LINK_PATH, dependencies=[SignInRateLimit])
def redeem_staff_link(
    request: Request, form: SubmittedForm, session: DbSession, settings: AppSettings, now: Now
) -> Response:
    token = form.values.get("token", "")
    try:
        email = email_links.redeem_link_token(session, token, LinkPurpose.STAFF, now)
    except ApiError:
        return _render_sign_in(request, settings, Form(errors={"link": LINK_ERROR}))
    return _start_session(session, settings, email, now)


@router.post("/sign-in/code", dependencies=[SignInRateLimit])
def redeem_staff_code(
    request: Request, form: SubmittedForm, session: DbSession, settings: AppSettings, now: Now
) -> Response:
    if submission := form.validate(CodeSubmission):
        with suppress(ApiError):
            email = email_links.redeem_link_code(
                session, settings, submission.email, submission.code, LinkPurpose.STAFF, now
            )
            return _start_session(session, settings, email, now)
    form.errors = {"code": CODE_ERROR}
    return render_page(request, "sign_in_code.html", status_code=form.status_code, form=form)


@router.post("/sign-out")
def sign_out_staff(request: Request, session: DbSession) -> Response:
    security.delete_staff_session(session, request.cookies[security.COOKIE_NAME])
    return redirect_to("/sign-in", Notice.SIGNED_OUT)


def _render_sign_in(request: Request, settings: Settings, form: Form) -> Response:
    return render_page(
        request,
        "sign_in.html",
        status_code=form.status_code,
        form=form,
        has_mail=settings.smtp_url is not None,
    )


def _start_session(session: Session, settings: Settings, email: str, now: datetime) -> Response:
    response = redirect_to("/articles")
    token = security.create_staff_session(session, email, now)
    security.set_token_cookie(response, settings, token)
    return response
