"""The routes that act on the current user as a whole."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response

from lowtop.modules.auth import merge, privacy, sign_out
from lowtop.modules.auth.schemas import DataExport, MergeResult, SignOutRequest
from lowtop.modules.users.dependencies import CurrentSession, CurrentUser, OptionalDeviceId
from lowtop.shared.dependencies import DbSession, Now

router = APIRouter()


@router.post("/auth/merge")
def merge_device(
    account_session: CurrentSession,
    device_id: Annotated[UUID, Header(alias="X-Device-Id")],
    session: DbSession,
    now: Now,
) -> MergeResult:
    """Move the anonymous data of X-Device-Id into the bearer's account. Safe to repeat."""
    return merge.merge_device(session, account_session, device_id, now)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def end_session(
    body: SignOutRequest,
    account_session: CurrentSession,
    session: DbSession,
    now: Now,
    device_id: OptionalDeviceId = None,
) -> None:
    """Revoke the bearer's tokens and the push registration of X-Device-Id."""
    sign_out.end_session(session, account_session, device_id, body.new_device_id, now)


@router.get("/me/export")
def export_user_data(
    user: CurrentUser, session: DbSession, now: Now, response: Response
) -> DataExport:
    response.headers["Cache-Control"] = "no-store"
    return privacy.export_user_data(session, user, now)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_user(user: CurrentUser, session: DbSession, now: Now) -> None:
    """Delete the account, or the anonymous device's data."""
    privacy.delete_user(session, user, now)
