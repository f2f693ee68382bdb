from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header

from lowtop.modules.notifications import channels, listing
from lowtop.modules.notifications.schemas import (
    ChannelAvailability,
    NotificationResponse,
    PushTokenInput,
)
from lowtop.modules.sizes.dependencies import Charts
from lowtop.modules.users.dependencies import CurrentUser
from lowtop.modules.users.service import hash_device_id
from lowtop.shared.dependencies import AppSettings, DbSession, Now
from lowtop.shared.schemas import OffsetCursor, Page, get_next_cursor

PAGE_SIZE = 50

router = APIRouter(tags=["notifications"])

DeviceId = Annotated[UUID, Header(alias="X-Device-Id")]


@router.get("/notifications")
def list_notifications(
    charts: Charts, user: CurrentUser, session: DbSession, now: Now, cursor: OffsetCursor = "0"
) -> Page[NotificationResponse]:
    """Fired alerts, newest first."""
    offset = int(cursor)
    items = listing.list_notifications(session, user, charts, now, offset, PAGE_SIZE + 1)
    return Page(items=items[:PAGE_SIZE], next_cursor=get_next_cursor(offset, PAGE_SIZE, len(items)))


@router.get("/notifications/channels")
async def get_channel_availability(settings: AppSettings) -> ChannelAvailability:
    return ChannelAvailability(
        is_push_available=settings.push_gateway_url is not None,
        is_email_available=settings.smtp_url is not None,
    )


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    body: PushTokenInput, device_id: DeviceId, user: CurrentUser, session: DbSession, now: Now
) -> None:
    """Tokens are per phone, so a signed-in request sends its device id too."""
    channels.register_push_token(session, user, hash_device_id(device_id), body.token)
    channels.resume_waiting_notifications(session, user, now)


@router.delete("/push-token", status_code=HTTPStatus.NO_CONTENT)
def delete_push_token(device_id: DeviceId, user: CurrentUser, session: DbSession, now: Now) -> None:
    channels.unregister_device(session, user, hash_device_id(device_id))
    channels.resume_waiting_notifications(session, user, now)
