from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header

from lowtop.modules.users.models import User
from lowtop.modules.users.service import get_or_create_device_user
from lowtop.shared.dependencies import DbSession, Now
from lowtop.shared.errors import ApiError

OptionalDeviceId = Annotated[UUID | None, Header(alias="X-Device-Id")]


def get_current_user(session: DbSession, now: Now, device_id: OptionalDeviceId = None) -> User:
    if device_id is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "unauthenticated", "Send X-Device-Id or a bearer token."
        )
    return get_or_create_device_user(session, device_id, now)


CurrentUser = Annotated[User, Depends(get_current_user)]
