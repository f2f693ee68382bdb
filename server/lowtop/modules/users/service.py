from datetime import datetime
from hashlib import sha256
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.users.models import User
from lowtop.shared.errors import ApiError

DEVICE_USER_QUERY = select(User).where(User.device_id_hash == bindparam("device_id_hash"))


def hash_device_id(device_id: UUID) -> str:
    """A device id is a secret, so only its hash is stored."""
    return sha256(device_id.bytes).hexdigest()


def get_or_create_device_user(session: Session, device_id: UUID, now: datetime) -> User:
    parameters = {"device_id_hash": hash_device_id(device_id)}
    if user := session.scalar(DEVICE_USER_QUERY, parameters):
        return user
    session.execute(insert(User).values(**parameters, created_at=now).on_conflict_do_nothing())
    return session.scalars(DEVICE_USER_QUERY, parameters).one()


def lock_user(session: Session, user: User) -> None:
    """Serialise the transactions that count or move this user's rows."""
    query = select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    if session.scalar(query) is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "user_removed",
            "The user was merged or deleted during the request.",
        )
