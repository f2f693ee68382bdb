"""Decides when each shop is polled, and leases due shops to workers."""

from datetime import datetime, timedelta

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.ingest.download import DOWNLOAD_TIMEOUT
from lowtop.modules.ingest.models import FeedState
from lowtop.modules.shops.models import Shop

# If a worker dies, its shop is due again after this time.
LEASE_DURATION = DOWNLOAD_TIMEOUT + timedelta(minutes=10)
FIRST_RETRY_DELAY = timedelta(minutes=2)


def lock_feed_state(session: Session, shop_id: int) -> FeedState:
    """Return the shop's state, created if missing, and locked until the transaction ends."""
    statement = (
        insert(FeedState)
        .values(shop_id=shop_id)
        .on_conflict_do_update(index_elements=[FeedState.shop_id], set_={"shop_id": shop_id})
        .returning(FeedState)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).one()


def create_missing_states(session: Session) -> None:
    new_shops = select(Shop.id).where(~exists().where(FeedState.shop_id == Shop.id))
    statement = insert(FeedState).from_select(["shop_id"], new_shops.order_by(Shop.id))
    session.execute(statement.on_conflict_do_nothing())


def claim_due_shop(session: Session, now: datetime) -> tuple[Shop, FeedState] | None:
    """Lease the shop that has waited longest. Commit before downloading its feed."""
    claimed = session.execute(
        select(Shop, FeedState)
        .join_from(FeedState, Shop)
        .where(
            Shop.feed_url.is_not(None),
            or_(FeedState.next_poll_at.is_(None), FeedState.next_poll_at <= now),
        )
        .order_by(FeedState.next_poll_at.nulls_first(), Shop.id)
        .limit(1)
        .with_for_update(of=FeedState, skip_locked=True)
    ).first()
    if claimed is None:
        return None
    shop, state = claimed
    state.next_poll_at = now + LEASE_DURATION
    return shop, state


def schedule_next_poll(
    session: Session,
    shop: Shop,
    now: datetime,
    *,
    is_successful: bool,
    retry_after: timedelta | None = None,
) -> None:
    """After a failure, back off exponentially up to the poll interval, or obey `retry_after`."""
    state = lock_feed_state(session, shop.id)
    delay = timedelta(minutes=shop.poll_interval_minutes)
    if is_successful:
        state.failure_count = 0
        # A sale that starts or ends sooner changes prices without a new feed.
        if state.validators_expire_at and state.validators_expire_at > now:
            delay = min(delay, state.validators_expire_at - now)
    else:
        backoff = FIRST_RETRY_DELAY * 2 ** min(state.failure_count, 16)
        delay = max(min(delay, backoff), retry_after or timedelta(0))
        state.failure_count += 1
    state.next_poll_at = now + delay
