"""How a user can be reached: push tokens and the e-mail opt-out."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.notifications.models import EmailOptOut, Notification, NotificationStatus
from lowtop.modules.users.models import PushRegistration, User


def register_push_token(session: Session, user: User, device_id_hash: str, token: str) -> None:
    """Store the phone's token, which moves here from any earlier device id of that phone."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    registration = session.get(PushRegistration, device_id_hash)
    if user.device_id_hash and registration and registration.user_id != user.id:
        # A device id alone must not reach the account that this phone has signed in to.
        return
    delete_push_tokens(session, [token])
    values = {"user_id": user.id, "token": token}
    session.execute(
        insert(PushRegistration)
        .values(device_id_hash=device_id_hash, **values)
        .on_conflict_do_update(index_elements=[PushRegistration.device_id_hash], set_=values)
    )


def unregister_device(session: Session, user: User, device_id_hash: str) -> None:
    session.execute(
        delete(PushRegistration).filter_by(device_id_hash=device_id_hash, user_id=user.id)
    )


def list_push_tokens(session: Session, user: User) -> list[str]:
    return list(session.scalars(select(PushRegistration.token).filter_by(user_id=user.id)))


def delete_push_tokens(session: Session, tokens: Collection[str]) -> None:
    session.execute(delete(PushRegistration).where(PushRegistration.token.in_(tokens)))


def set_email_opt_out(session: Session, user: User, is_opted_out: bool) -> None:
    if is_opted_out:
        session.execute(insert(EmailOptOut).values(user_id=user.id).on_conflict_do_nothing())
    else:
        session.execute(delete(EmailOptOut).filter_by(user_id=user.id))


def resume_waiting_notifications(session: Session, user: User, now: datetime) -> None:
    """Call when the user's tokens or address may have changed."""
    session.execute(
        update(Notification)
        .filter_by(user_id=user.id, status=NotificationStatus.WAITING)
        .values(status=NotificationStatus.PENDING, attempt_count=0, next_attempt_at=now)
    )
