"""Moving a phone's anonymous data into an account, inside the caller's transaction."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from lowtop.modules.alerts.accounts import merge_alerts
from lowtop.modules.auth.schemas import MergeResult
from lowtop.modules.preferences.schemas import Preferences
from lowtop.modules.preferences.service import update_preferences
from lowtop.modules.recommendations.service import move_to_user
from lowtop.modules.saved_items.models import MAX_SAVED_ITEM_COUNT, SavedItem
from lowtop.modules.users.models import AccountSession, User
from lowtop.modules.users.service import hash_device_id, lock_user

# An account that lacks the first field of a group takes the whole group from the phone.
OPTIONAL_PREFERENCE_GROUPS = (
    ("brands", "category", "interest"),
    ("size", "size_system", "size_gender"),
    ("clothing_size",),
)


def merge_device(
    session: Session, account_session: AccountSession, device_id: UUID, now: datetime
) -> MergeResult:
    """Idempotent: the device's user is deleted, so a repeat finds nothing to move."""
    account = session.get_one(User, account_session.user_id)
    lock_user(session, account)
    # A concurrent merge may have changed both rows while this one waited for the lock.
    session.expire_all()
    # FOR UPDATE would deadlock with an ingest that holds an alert and inserts its notification.
    device_user = session.scalar(
        select(User)
        .filter_by(device_id_hash=hash_device_id(device_id))
        .with_for_update(key_share=True)
    )
    if device_user is not None:
        merge_preferences(session, device_user, account, now)
        account_session.dropped_saved_item_count += merge_saved_items(session, device_user, account)
        account_session.dropped_alert_count += merge_alerts(session, device_user, account, now)
        move_to_user(session, device_user.id, account.id)
        session.delete(device_user)
    return MergeResult.model_validate(account_session)


def merge_preferences(session: Session, device_user: User, account: User, now: datetime) -> None:
    """An account with only default preferences takes the phone's. Any other keeps its own."""
    if Preferences.model_validate(account).model_dump() == Preferences().model_dump():
        names = list(Preferences.model_fields)
    else:
        groups = [group for group in OPTIONAL_PREFERENCE_GROUPS if not getattr(account, group[0])]
        names = [name for group in groups if getattr(device_user, group[0]) for name in group]
    update_preferences(session, account, {name: getattr(device_user, name) for name in names}, now)


def merge_saved_items(session: Session, device_user: User, account: User) -> int:
    """Keep each product's newest item, up to the limit, and return how many products exceed it."""
    is_merged = SavedItem.user_id.in_([device_user.id, account.id])
    rows = session.execute(
        select(SavedItem.id, SavedItem.product_id)
        .where(is_merged)
        .order_by(SavedItem.saved_at.desc(), SavedItem.user_id != account.id, SavedItem.id)
    )
    newest_ids_by_product: dict[UUID, UUID] = {}
    for item_id, product_id in rows:
        newest_ids_by_product.setdefault(product_id, item_id)
    kept_ids = list(newest_ids_by_product.values())[:MAX_SAVED_ITEM_COUNT]
    session.execute(delete(SavedItem).where(is_merged, SavedItem.id.not_in(kept_ids)))
    session.execute(update(SavedItem).where(is_merged).values(user_id=account.id))
    return len(newest_ids_by_product) - len(kept_ids)
