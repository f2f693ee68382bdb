"""Ending a session, and leaving the phone an anonymous copy of the account's lists."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.alerts.accounts import copy_paused_alerts
from lowtop.modules.preferences.schemas import Preferences
from lowtop.modules.saved_items.models import SavedItem
from lowtop.modules.users.access_tokens import SessionEndedError
from lowtop.modules.users.models import AccountSession, Channel, PushRegistration, User
from lowtop.modules.users.service import hash_device_id, lock_user
from lowtop.shared.errors import ApiError


def end_session(
    session: Session,
    account_session: AccountSession,
    old_device_id: UUID | None,
    new_device_id: UUID,
    now: datetime,
) -> None:
    account = session.get_one(User, account_session.user_id)
    lock_user(session, account)
    revocation = delete(AccountSession).filter_by(id=account_session.id)
    if session.scalar(revocation.returning(AccountSession.id)) is None:
        raise SessionEndedError
    if old_device_id is not None:
        session.execute(
            delete(PushRegistration).filter_by(
                user_id=account.id, device_id_hash=hash_device_id(old_device_id)
            )
        )
    device_user = create_device_copy(session, account, new_device_id, now)
    copy_saved_items(session, account, device_user)
    copy_paused_alerts(session, account, device_user)


def create_device_copy(session: Session, account: User, device_id: UUID, now: datetime) -> User:
    preferences = {name: getattr(account, name) for name in Preferences.model_fields}
    # An anonymous user has no address.
    preferences["channel"] = Channel.PUSH
    device_user: User | None = session.scalar(
        insert(User)
        .values(device_id_hash=hash_device_id(device_id), created_at=now, **preferences)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if device_user is None:
        raise ApiError(HTTPStatus.CONFLICT, "device_id_in_use", "newDeviceId already has data.")
    return device_user


def copy_saved_items(session: Session, account: User, device_user: User) -> None:
    columns = [column for column in SavedItem.__table__.c if column.name not in ("id", "user_id")]
    rows = select(func.gen_random_uuid(), literal(device_user.id), *columns).where(
        SavedItem.user_id == account.id
    )
    session.execute(
        insert(SavedItem).from_select([SavedItem.id, SavedItem.user_id, *columns], rows)
    )
