"""Links the feed's listings to products, and creates the products that are new.

A listing that an earlier run linked is matched again only if one of its barcodes disagrees.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text

from lowtop.modules.catalog.identifiers import normalize_style_code
from lowtop.modules.catalog.models import Category
from lowtop.modules.ingest.duplicates import move_product_data
from lowtop.modules.ingest.parsing.brands import get_brand_key
from lowtop.modules.ingest.parsing.style_codes import parse_style_codes
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.pipeline.match_rules import (
    Candidate,
    Description,
    Evidence,
    ProductMatcher,
)
from lowtop.modules.ingest.pipeline.plans import use_bulk_plans
from lowtop.modules.ingest.product_fields import refresh_products
from lowtop.modules.sizes.schemas import Gender
from lowtop.modules.sizes.service import load_size_charts

CHUNK_LISTING_COUNT = 2000

ListingRow = Row[*tuple[Any, ...]]

_FIND_PENDING_KEYS = """
    SELECT DISTINCT staged_rows.listing_key
    FROM staged_rows
    JOIN staged_listings USING (listing_key)
    LEFT JOIN feed_listings AS link
        ON link.shop_id = :shop_id AND link.listing_key = staged_rows.listing_key
    LEFT JOIN barcodes ON barcodes.code = staged_rows.barcode
    WHERE staged_listings.brand <> ''
        AND (link.product_id IS NULL OR link.product_id <> barcodes.product_id)
"""

# A barcode, or an unverified code, that the feed gives to several listings identifies none.
_SELECT_EVIDENCE = """
    WITH shared_barcodes AS (
        SELECT barcode FROM staged_rows GROUP BY barcode HAVING min(listing_key) < max(listing_key)
    ),
    shared_codes AS (
        SELECT brand, style_codes
        FROM staged_listings
        WHERE NOT is_verified
        GROUP BY brand, style_codes
        HAVING count(DISTINCT (lower(model), lower(colourway))) > 1
    ),
    pending AS (
        SELECT
            listing_key,
            array_remove(array_agg(DISTINCT barcodes.product_id), NULL) AS barcode_product_ids,
            count(DISTINCT barcode) > count(DISTINCT size_label) AS has_repeated_size,
            bool_or(price_cents IS NOT NULL) AS has_price
        FROM staged_rows
        JOIN unnest(CAST(:listing_keys AS bigint[])) AS listing_key USING (listing_key)
        LEFT JOIN shared_barcodes USING (barcode)
        LEFT JOIN barcodes ON barcodes.code = barcode AND shared_barcodes.barcode IS NULL
        GROUP BY listing_key
    )
    SELECT
        pending.*, listing.brand, listing.model, listing.colourway, listing.is_verified,
        listing.gender, listing.category, listing.image_url, link.product_id AS linked_product_id,
        CASE WHEN shared_codes.brand IS NULL OR listing.is_verified
            THEN string_to_array(listing.style_codes, chr(10)) ELSE '{}' END AS style_codes
    FROM pending
    JOIN staged_listings AS listing USING (listing_key)
    LEFT JOIN shared_codes USING (brand, style_codes)
    LEFT JOIN feed_listings AS link
        ON link.shop_id = :shop_id AND link.listing_key = pending.listing_key
    ORDER BY listing.is_verified DESC, pending.listing_key
"""

# The ids can be of products that an earlier chunk merged.
_SELECT_CANDIDATES = """
    SELECT
        requested.id AS requested_id, product.id, product.brand, product.model, product.colourway,
        (
            SELECT coalesce(array_agg(ARRAY[brand, code]), '{}')
            FROM product_style_codes WHERE product_id = product.id
        ) AS brand_codes,
        product.style_code
    FROM products AS requested
    JOIN products AS product ON product.id = coalesce(requested.merged_into_id, requested.id)
    WHERE requested.id = ANY(
        CAST(:product_ids AS uuid[])
        || ARRAY(SELECT product_id FROM product_style_codes WHERE code = ANY(:codes))
    )
"""

_DELETE_SUPERSEDED_LINKS = """
    DELETE FROM feed_listings
    WHERE shop_id = :shop_id AND product_id = ANY(:product_ids)
        AND NOT EXISTS (SELECT FROM staged_listings WHERE listing_key = feed_listings.listing_key)
"""

_UPDATE_IMAGES = """
    UPDATE feed_listings SET image_url = listing.image_url
    FROM staged_listings AS listing
    WHERE shop_id = :shop_id AND feed_listings.listing_key = listing.listing_key
        AND feed_listings.image_url IS DISTINCT FROM listing.image_url
    RETURNING product_id
"""

_PRODUCT_COLUMNS = (
    *("id", "brand", "model", "colourway", "style_code", "category", "gender"),
    *("size_chart_id", "image_url", "created_at"),
)
_LINK_COLUMNS = (
    *("shop_id", "listing_key", "product_id", "brand", "model", "colourway", "style_code"),
    *("category", "gender", "image_url"),
)


def match_listings(context: RunContext, row_count: int) -> list[UUID]:
    """Bring the shop's `feed_listings` up to date, and return the ids of the new products."""
    with use_bulk_plans(context, row_count):
        changed_product_ids = set(context.execute(_UPDATE_IMAGES).scalars())
        listing_keys = context.execute(_FIND_PENDING_KEYS).scalars().all()
    new_product_ids: list[UUID] = []
    if listing_keys:
        parameters = {"shop_id": context.shop.id, "listing_keys": listing_keys}
        statement = text(_SELECT_EVIDENCE).execution_options(stream_results=True)
        with use_bulk_plans(context, row_count):
            evidence = context.session.connection().execute(statement, parameters)
        for listings in evidence.partitions(CHUNK_LISTING_COUNT):
            created_ids, relinked_ids = _match_chunk(context, listings)
            new_product_ids += created_ids
            changed_product_ids |= relinked_ids
        with use_bulk_plans(context, row_count):
            context.execute(_DELETE_SUPERSEDED_LINKS, product_ids=list(changed_product_ids))
    refresh_products(context.session, changed_product_ids)
    return new_product_ids


def _match_chunk(
    context: RunContext, listings: Sequence[ListingRow]
) -> tuple[list[UUID], set[UUID]]:
    """Return the ids of the products created, and of those that gained a further listing."""
    candidates, matcher = _load_candidates(context, listings)
    links: list[tuple[ListingRow, Candidate]] = []
    for listing in listings:
        evidence = Evidence(
            Description(
                get_brand_key(listing.brand),
                listing.model,
                listing.colourway,
                frozenset(map(normalize_style_code, listing.style_codes)),
                listing.is_verified,
            ),
            [candidates[product_id] for product_id in listing.barcode_product_ids],
            candidates.get(listing.linked_product_id),
            listing.has_repeated_size,
            listing.has_price,
        )
        if product := matcher.match_listing(evidence):
            links.append((listing, product))

    first_listings = {product: listing for listing, product in reversed(links)}
    creators = {product: first_listings[product] for product in matcher.new_products}
    _insert_products(context, creators)
    context.copy_rows(
        "product_style_codes",
        ("code", "brand", "product_id"),
        [(code, first_listings[product].brand, product.id) for code, product in matcher.new_codes],
    )
    _replace_links(context, listings, links)
    for product in matcher.merged_products:
        move_product_data(context.session, product.id, product.resolve_merges().id)
    relinked_ids = {
        product.resolve_merges().id
        for listing, product in links
        if creators.get(product) is not listing
    }
    return [product.id for product in creators], relinked_ids


def _load_candidates(
    context: RunContext, listings: Sequence[ListingRow]
) -> tuple[dict[UUID, Candidate], ProductMatcher]:
    product_ids = {
        product_id
        for listing in listings
        for product_id in (listing.linked_product_id, *listing.barcode_product_ids)
        if product_id
    }
    codes = {normalize_style_code(code) for listing in listings for code in listing.style_codes}
    candidates: dict[UUID, Candidate] = {}
    matcher = ProductMatcher({})
    for row in context.execute(_SELECT_CANDIDATES, product_ids=[*product_ids], codes=[*codes]):
        product_codes = frozenset(code for _, code in row.brand_codes)
        is_verified = parse_style_codes(row.brand, row.style_code or "").is_verified
        description = Description(
            get_brand_key(row.brand), row.model, row.colourway, product_codes, is_verified
        )
        candidate = candidates.setdefault(row.id, Candidate(row.id, description))
        candidates[row.requested_id] = candidate
        for brand, code in row.brand_codes:
            matcher.products_by_code[get_brand_key(brand), code] = candidate
    return candidates, matcher


def _insert_products(context: RunContext, creators: dict[Candidate, ListingRow]) -> None:
    charts = load_size_charts(context.session)
    rows = []
    for product, listing in creators.items():
        gender = Gender(listing.gender or Gender.MEN)
        is_clothing = listing.category == Category.CLOTHING
        chart_id = charts.get_chart_id(listing.brand, listing.model, gender, is_clothing)
        names = (listing.brand, listing.model, listing.colourway, _get_first_code(listing))
        classification = (listing.category, gender.value, chart_id)
        rows.append((product.id, *names, *classification, listing.image_url, context.now))
    context.copy_rows("products", _PRODUCT_COLUMNS, rows)


def _replace_links(
    context: RunContext, listings: Sequence[ListingRow], links: list[tuple[ListingRow, Candidate]]
) -> None:
    context.execute(
        "DELETE FROM feed_listings WHERE shop_id = :shop_id AND listing_key = ANY(:listing_keys)",
        listing_keys=[listing.listing_key for listing in listings if listing.linked_product_id],
    )
    rows = [
        (
            *(context.shop.id, listing.listing_key, product.id),
            *(listing.brand, listing.model, listing.colourway, _get_first_code(listing)),
            *(listing.category, listing.gender, listing.image_url),
        )
        for listing, product in links
    ]
    context.copy_rows("feed_listings", _LINK_COLUMNS, rows)


def _get_first_code(listing: ListingRow) -> str | None:
    return next(iter(listing.style_codes), None)
