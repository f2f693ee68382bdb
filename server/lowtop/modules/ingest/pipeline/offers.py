"""Writes `size_updates` to the offers and their history, and passes the changes on."""

from lowtop.modules.alerts.evaluation import evaluate_alerts
from lowtop.modules.deals.service import record_deals
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.product_fields import update_shop_counts
from lowtop.modules.live.publisher import publish_batch
from lowtop.modules.offers.changes import ChangeBatch

_INSERT_OFFERS = """
    INSERT INTO offers (product_id, shop_id, created_at)
    SELECT product_id, :shop_id, :now FROM size_updates WHERE previous_status IS NULL
    GROUP BY product_id ORDER BY min(row_number)
    ON CONFLICT DO NOTHING
    RETURNING product_id
"""

_APPLY_UPDATES = """
    WITH updates AS (
        SELECT offers.id AS offer_id, size_updates.*
        FROM size_updates JOIN offers USING (product_id)
        WHERE offers.shop_id = :shop_id
    ),
    written AS (
        INSERT INTO offer_sizes (
            offer_id, size_key, price_cents, status, is_preorder, url, is_hidden, source_size_label
        )
        SELECT
            offer_id, size_key, price_cents, status, is_preorder, url, is_hidden, source_size_label
        FROM updates ORDER BY offer_id
        ON CONFLICT (offer_id, size_key) DO UPDATE SET
            price_cents = excluded.price_cents, status = excluded.status,
            is_preorder = excluded.is_preorder, url = excluded.url, is_hidden = excluded.is_hidden,
            source_size_label = excluded.source_size_label
    )
    INSERT INTO offer_size_changes (
        batch_id, offer_id, size_key, changed_at, price_cents, status, previous_price_cents,
        previous_status
    )
    SELECT
        :batch_id, offer_id, size_key, :now, price_cents, status, previous_price_cents,
        previous_status
    FROM updates
    WHERE (price_cents, status) IS DISTINCT FROM (previous_price_cents, previous_status)
    ORDER BY offer_id
"""

# An offer has the delivery costs of its cheapest size that can be bought.
_UPDATE_DELIVERY_COSTS = """
    UPDATE offers SET delivery_costs = feed.delivery_costs
    FROM (
        SELECT DISTINCT ON (product_id)
            product_id, CAST(coalesce(delivery_costs, '{}') AS jsonb) AS delivery_costs
        FROM matched_rows WHERE is_accepted
        ORDER BY product_id, status = 'sold_out', price_cents, row_number
    ) AS feed
    WHERE offers.shop_id = :shop_id AND offers.product_id = feed.product_id
        AND offers.delivery_costs <> feed.delivery_costs
"""

_SET_RELEASE_DATES = """
    UPDATE products SET release_date = feed.release_date
    FROM (
        SELECT product_id, min(release_date) AS release_date
        FROM matched_rows WHERE is_accepted AND release_date IS NOT NULL
        GROUP BY product_id
    ) AS feed
    WHERE id = feed.product_id AND products.release_date IS NULL
        AND 'release_date' <> ALL (corrected_fields)
"""


def create_batch(context: RunContext, *, is_first_ingest: bool = False) -> ChangeBatch:
    result = context.execute("SELECT nextval(pg_get_serial_sequence('offer_size_changes', 'id'))")
    return ChangeBatch(result.scalar_one(), context.shop.id, context.now, is_first_ingest)


def apply_size_updates(context: RunContext, batch: ChangeBatch) -> int:
    """Write the offers and their sizes, and return the count of history rows."""
    update_shop_counts(context.session, context.execute(_INSERT_OFFERS).scalars().all())
    return context.execute(_APPLY_UPDATES, batch_id=batch.id).rowcount


def update_offer_details(context: RunContext) -> None:
    context.execute(_UPDATE_DELIVERY_COSTS)
    context.execute(_SET_RELEASE_DATES)


def propagate_changes(context: RunContext, batch: ChangeBatch) -> None:
    """Derive deals, alerts and live updates, in the transaction that wrote the changes."""
    record_deals(context.session, batch)
    evaluate_alerts(context.session, batch)
    publish_batch(context.session, batch)
