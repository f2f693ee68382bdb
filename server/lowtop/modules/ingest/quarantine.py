"""Staff's view of the quarantined prices."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from lowtop.modules.ingest.locking import lock_catalog
from lowtop.modules.ingest.models import QuarantinedPrice
from lowtop.modules.ingest.pipeline import offers
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.pipeline.staging import create_run_tables, drop_run_tables
from lowtop.modules.shops.models import Shop
from lowtop.shared.errors import NotFoundError

_RELEASE_PRICE = """
    WITH accepted AS (DELETE FROM quarantined_prices WHERE id = :quarantine_id RETURNING *)
    INSERT INTO size_updates (
        product_id, size_key, url, status, is_preorder, price_cents,
        source_size_label, previous_status, previous_price_cents
    )
    SELECT
        product_id, accepted.size_key, accepted.url, accepted.status, accepted.is_preorder,
        accepted.price_cents, stored.source_size_label, stored.status, stored.price_cents
    FROM accepted
    LEFT JOIN offers USING (product_id, shop_id)
    LEFT JOIN offer_sizes AS stored
        ON stored.offer_id = offers.id AND stored.size_key = accepted.size_key
"""


def list_quarantined_prices(
    session: Session, limit: int = 200, offset: int = 0
) -> list[QuarantinedPrice]:
    """Return the waiting prices with their shop and product, oldest first."""
    statement = (
        select(QuarantinedPrice)
        .options(joinedload(QuarantinedPrice.shop), joinedload(QuarantinedPrice.product))
        .order_by(QuarantinedPrice.id)
    )
    return list(session.scalars(statement.limit(limit).offset(offset)))


def accept_quarantined_price(session: Session, quarantine_id: int, now: datetime) -> None:
    """Publish the price as a feed would have: it enters the history and can fire alerts."""
    lock_catalog(session)
    shop = session.scalar(
        select(Shop).join_from(QuarantinedPrice, Shop).where(QuarantinedPrice.id == quarantine_id)
    )
    if shop is None:
        raise NotFoundError(
            "quarantined_price_not_found",
            f"No quarantined price has the id {quarantine_id}. The feed may have corrected it.",
        )
    context = RunContext(session, shop, now)
    create_run_tables(context)
    context.execute(_RELEASE_PRICE, quarantine_id=quarantine_id)
    batch = offers.create_batch(context)
    offers.apply_size_updates(context, batch)
    drop_run_tables(context)
    offers.propagate_changes(context, batch)
