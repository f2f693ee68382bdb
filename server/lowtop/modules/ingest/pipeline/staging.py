"""Streams a feed into the run's temporary tables with COPY."""

from collections.abc import Iterator
from itertools import islice

from lowtop.modules.ingest.parsing.listings import Listing
from lowtop.modules.ingest.parsing.rows import ParsedChunk, ParsedIssue, ParsedRow, RowParser
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.readers.rows import FeedRow

CHUNK_ROW_COUNT = 10_000

_TABLE_COLUMNS = {
    # The feed as parsed: `Listing`, `ParsedRow` and `ParsedIssue`.
    "staged_listings": """
        listing_key bigint, title text, brand text, model text, colourway text, style_codes text,
        is_verified boolean, gender text, category text, image_url text
    """,
    "staged_rows": """
        row_number integer, listing_key bigint, barcode text COLLATE "C", url text,
        size_label text COLLATE "C", status text, is_preorder boolean, price_cents integer,
        delivery_costs text, release_date date, rejected_title text
    """,
    "staged_issues": "row_number integer, is_rejected boolean, code text, message text",
    # Each row with its product and size. It is accepted if it has both, and a price.
    "matched_rows": """
        row_number integer, listing_key bigint, product_id uuid, size_key text COLLATE "C",
        is_accepted boolean, size_candidates text[], size_error text, source_size_label text,
        barcode text COLLATE "C", barcode_product_id uuid, barcode_size_key text COLLATE "C",
        url text, status text, is_preorder boolean, price_cents integer, delivery_costs text,
        release_date date, rejected_title text
    """,
    # The offer sizes that differ from the feed. `row_number` is null if the feed omits the size.
    "size_updates": """
        row_number integer, product_id uuid, size_key text COLLATE "C", source_size_label text,
        url text, status text, is_preorder boolean, price_cents integer,
        is_hidden boolean DEFAULT false, previous_status text, previous_price_cents integer,
        reference_price_cents bigint
    """,
}


def create_run_tables(context: RunContext) -> None:
    statements = (f"CREATE TEMP TABLE {name} ({sql})" for name, sql in _TABLE_COLUMNS.items())
    context.execute(";".join(statements))


def drop_run_tables(context: RunContext) -> None:
    context.execute(f"DROP TABLE {', '.join(_TABLE_COLUMNS)}")


def stage_feed(context: RunContext, rows: Iterator[FeedRow], parser: RowParser) -> int:
    """Parse and load `rows` in chunks of bounded size, and return their count."""
    row_count = 0
    while True:
        chunk = ParsedChunk()
        chunk_start = row_count
        for row in islice(rows, CHUNK_ROW_COUNT):
            parser.parse_row(row, chunk)
            row_count += 1
        if row_count == chunk_start:
            break
        context.copy_rows("staged_listings", Listing._fields, chunk.listings.values())
        context.copy_rows("staged_rows", ParsedRow._fields, chunk.rows)
        if chunk.issues:
            context.copy_rows("staged_issues", ParsedIssue._fields, chunk.issues)

    if row_count > CHUNK_ROW_COUNT:
        # A listing whose rows span chunks was loaded once per chunk.
        context.execute("""
            DELETE FROM staged_listings
            WHERE ctid IN (
                SELECT ctid
                FROM (
                    SELECT ctid, row_number() OVER (PARTITION BY listing_key ORDER BY ctid) AS rank
                    FROM staged_listings
                ) AS ranked
                WHERE rank > 1
            )
        """)
    # Autovacuum does not analyse temporary tables.
    context.execute("""
        ANALYZE staged_listings (listing_key, gender),
            staged_rows (listing_key, barcode, size_label)
    """)
    return row_count
