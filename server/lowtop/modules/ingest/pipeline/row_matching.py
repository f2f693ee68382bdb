"""Gives each staged row its product and size key, and rejects the rows that get none."""

import json
import re
from typing import Any

from sqlalchemy import Row

from lowtop.modules.ingest.errors import IssueCode
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.size_keys import select_chart_id
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.errors import AmbiguousSizeError, InvalidSizeError
from lowtop.modules.sizes.parser import resolve_feed_size
from lowtop.modules.sizes.schemas import SizeSystem
from lowtop.modules.sizes.service import load_size_charts

# No US or UK shoe size is this large: the row has an EU size under the feed's usual `size_system`.
_MISLABELLED_EU_SIZE = re.compile(r"^U[SK] (?=[3-5]\d)", re.IGNORECASE)

# The row of a listing that has no product takes the product of its own barcode.
_ROWS_WITH_CHART = """
    SELECT
        staged_rows.*, linked.product_id AS linked_product_id,
        coalesce(linked.size_chart_id, '') AS chart_id, coalesce(linked.gender, '') AS gender
    FROM staged_rows
    LEFT JOIN (
        SELECT link.listing_key, link.product_id, link.gender, products.size_chart_id
        FROM feed_listings AS link JOIN products ON products.id = link.product_id
        WHERE link.shop_id = :shop_id
    ) AS linked USING (listing_key)
"""

# A label that names no single size falls back to the size of the row's barcode.
_INSERT_MATCHED_ROWS = f"""
    INSERT INTO matched_rows
    SELECT
        row_number, listing_key, matched.product_id, matched.size_key,
        matched.size_key IS NOT NULL AND price_cents IS NOT NULL,
        size.candidates, size.error, size.source_label,
        barcode, barcodes.product_id, barcodes.size_key,
        url, status, is_preorder, price_cents, delivery_costs, release_date, rejected_title
    FROM ({_ROWS_WITH_CHART}) AS staged
    LEFT JOIN barcodes ON barcodes.code = barcode
    LEFT JOIN jsonb_to_recordset(CAST(:sizes AS jsonb)) AS size (
        chart_id text, gender text, size_label text COLLATE "C",
        key text COLLATE "C", candidates text[], error text, source_label text
    ) USING (chart_id, gender, size_label)
    CROSS JOIN LATERAL (
        SELECT
            coalesce(linked_product_id, barcodes.product_id) AS product_id,
            CASE
                WHEN size.key IS NOT NULL THEN size.key
                WHEN barcodes.product_id <> linked_product_id THEN NULL
                WHEN size.candidates IS NULL OR barcodes.size_key = ANY(size.candidates)
                    THEN barcodes.size_key
            END AS size_key
    ) AS matched
"""

_REJECT_UNMATCHED_ROWS = f"""
    INSERT INTO staged_issues
    SELECT
        row_number,
        true,
        CASE
            WHEN size_candidates IS NOT NULL THEN '{IssueCode.AMBIGUOUS_SIZE}'
            WHEN size_error IS NOT NULL THEN '{IssueCode.INVALID_SIZE}'
            WHEN brand = '' THEN '{IssueCode.MISSING_BRAND}'
            ELSE '{IssueCode.AMBIGUOUS_PRODUCT}'
        END,
        CASE
            WHEN size_error IS NOT NULL THEN size_error
            WHEN brand = '' THEN 'The row has no brand and no known barcode.'
            ELSE 'Rows with this title belong to several products, and this one has no style code '
                'or known barcode.'
        END
    FROM matched_rows JOIN staged_listings USING (listing_key)
    WHERE NOT is_accepted AND price_cents IS NOT NULL
"""


def match_rows(context: RunContext) -> None:
    """Fill `matched_rows`. Each distinct label is resolved once."""
    charts = load_size_charts(context.session)
    labels = context.execute(f"""
        SELECT DISTINCT chart_id, gender, size_label FROM ({_ROWS_WITH_CHART}) AS staged
        WHERE chart_id <> ''
    """)
    sizes = [
        label._asdict() | _resolve_label(charts, label, context.shop.size_system)
        for label in labels
    ]
    context.execute(_INSERT_MATCHED_ROWS, sizes=json.dumps(sizes))
    context.execute("ANALYZE matched_rows (product_id, size_key, is_accepted)")
    context.execute(_REJECT_UNMATCHED_ROWS)


def _resolve_label(
    charts: SizeCharts, row: Row[*tuple[Any, ...]], size_system: SizeSystem
) -> dict[str, object]:
    if not row.size_label:
        return {"error": "The row has no size. If the feed has one, map `size` in `columns`."}
    chart_id = select_chart_id(charts, row.chart_id, row.gender)
    is_shoe = charts.find_shoe_chart(chart_id) is not None
    label = _MISLABELLED_EU_SIZE.sub("", row.size_label) if is_shoe else row.size_label
    try:
        key = resolve_feed_size(charts, chart_id, label, size_system)
    except AmbiguousSizeError as error:
        message = f"{error}. Add an EU size or a barcode, or check the shop's `size_system`."
        return {"error": message, "candidates": error.candidates}
    except InvalidSizeError as error:
        return {"error": f"{error}."}
    return {"key": key, "source_label": None if key == label else label}
