"""Stores the feed's new barcodes, and reports those that contradict the catalogue."""

from lowtop.modules.ingest.errors import IssueCode
from lowtop.modules.ingest.pipeline.context import RunContext

# A new barcode that the feed gives to several sizes or products is stored for none of them.
_INSERT_BARCODES = f"""
    WITH claims AS (
        SELECT
            row_number, barcode, product_id, size_key,
            min((product_id::text || size_key) COLLATE "C") OVER same_barcode
                < max((product_id::text || size_key) COLLATE "C") OVER same_barcode AS is_shared
        FROM matched_rows
        WHERE barcode IS NOT NULL AND barcode_product_id IS NULL AND size_key IS NOT NULL
        WINDOW same_barcode AS (PARTITION BY barcode)
    ),
    inserted AS (
        INSERT INTO barcodes (code, product_id, size_key, shop_id)
        SELECT DISTINCT ON (barcode) barcode, product_id, size_key, :shop_id
        FROM claims WHERE NOT is_shared
        RETURNING code
    ),
    no_longer_unmatched AS (
        DELETE FROM unmatched_barcodes USING inserted WHERE unmatched_barcodes.code = inserted.code
    )
    INSERT INTO staged_issues
    SELECT row_number, false, '{IssueCode.BARCODE_CONFLICT}',
        format('The feed gives barcode %s to several sizes or products. It is ignored.', barcode)
    FROM claims WHERE is_shared
"""

_REPORT_CONFLICTS = f"""
    INSERT INTO staged_issues
    SELECT row_number, false, '{IssueCode.BARCODE_CONFLICT}',
        format(
            'Barcode %s belongs to size %s of product %s, and the row is size %s of product %s. '
                'The barcode is ignored.',
            barcode, barcode_size_key, barcode_product_id, size_key, product_id
        )
    FROM matched_rows
    WHERE barcode_product_id <> product_id AND size_key IS NOT NULL OR barcode_size_key <> size_key
"""

_INSERT_UNMATCHED = """
    INSERT INTO unmatched_barcodes (code, title)
    SELECT barcode, min(coalesce(rejected_title, title))
    FROM matched_rows LEFT JOIN staged_listings USING (listing_key)
    WHERE size_key IS NULL AND barcode IS NOT NULL AND barcode_product_id IS NULL
        AND coalesce(rejected_title, title) IS NOT NULL
    GROUP BY barcode
    ON CONFLICT DO NOTHING
"""


def merge_barcodes(context: RunContext) -> None:
    for statement in (_INSERT_UNMATCHED, _INSERT_BARCODES, _REPORT_CONFLICTS):
        context.execute(statement)
