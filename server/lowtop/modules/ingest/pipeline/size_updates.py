"""Compares the matched rows with the shop's stored offer sizes."""

from lowtop.modules.ingest.errors import IssueCode
from lowtop.modules.ingest.pipeline.context import RunContext

# Of several rows for one size, the cheapest that can be bought is kept.
_REMOVE_DUPLICATE_SIZES = f"""
    WITH ranked AS (
        SELECT row_number, first_value(row_number) OVER (
            PARTITION BY product_id, size_key ORDER BY status = 'sold_out', price_cents, row_number
        ) AS kept_row_number
        FROM matched_rows
        JOIN (
            SELECT product_id, size_key FROM matched_rows WHERE is_accepted
            GROUP BY product_id, size_key HAVING count(*) > 1
        ) AS repeated USING (product_id, size_key)
        WHERE is_accepted
    ),
    removed AS (
        DELETE FROM matched_rows USING ranked
        WHERE matched_rows.row_number = ranked.row_number AND ranked.row_number <> kept_row_number
        RETURNING ranked.*
    )
    INSERT INTO staged_issues
    SELECT row_number, false, '{IssueCode.DUPLICATE_SIZE}',
        format('Row %s has the same product and size, and is used instead.', kept_row_number)
    FROM removed
"""

# A size that the feed omits is sold out.
_INSERT_UPDATES = """
    INSERT INTO size_updates
    SELECT
        feed.row_number, product_id, size_key,
        CASE WHEN feed.row_number IS NULL
            THEN stored.source_size_label ELSE feed.source_size_label END,
        coalesce(feed.url, stored.url), coalesce(feed.status, 'sold_out'),
        coalesce(feed.is_preorder, false), coalesce(feed.price_cents, stored.price_cents),
        false, stored.status, stored.price_cents, stored.price_cents
    FROM (SELECT * FROM matched_rows WHERE is_accepted) AS feed
    FULL JOIN (
        SELECT offers.product_id, offer_sizes.*
        FROM offers JOIN offer_sizes ON offer_id = offers.id
        WHERE offers.shop_id = :shop_id
    ) AS stored USING (product_id, size_key)
    WHERE stored.is_hidden IS NOT false
        OR coalesce(feed.status, 'sold_out') <> stored.status
        OR feed.price_cents <> stored.price_cents
        OR feed.is_preorder <> stored.is_preorder
        OR feed.url <> stored.url
"""

_REJECTED_ROWS = "matched_rows WHERE NOT is_accepted AND status IS DISTINCT FROM 'sold_out'"

_KEEP_REJECTED_SIZES = f"""
    DELETE FROM size_updates
    WHERE row_number IS NULL AND (product_id, size_key) IN (
        SELECT product_id, unnest(coalesce(size_candidates, ARRAY[size_key])) FROM {_REJECTED_ROWS}
    )
"""

_HIDE_UNCERTAIN_SIZES = f"""
    UPDATE size_updates SET is_hidden = true, status = previous_status
    WHERE row_number IS NULL AND (
        product_id IN (
            SELECT product_id FROM {_REJECTED_ROWS} AND size_key IS NULL AND size_candidates IS NULL
        )
        OR url IN (SELECT url FROM {_REJECTED_ROWS} AND product_id IS NULL)
    )
"""


def find_size_updates(context: RunContext, *, has_rejected_rows: bool) -> None:
    """Fill `size_updates`.

    A rejected row is not a sold-out row: its size stays as it is. If its size is unknown, the
    omitted sizes that it could be are hidden, which fires no restock alert when they return.
    """
    context.execute(_REMOVE_DUPLICATE_SIZES)
    context.execute(_INSERT_UPDATES)
    if has_rejected_rows:
        context.execute(_KEEP_REJECTED_SIZES)
        context.execute(_HIDE_UNCERTAIN_SIZES)
