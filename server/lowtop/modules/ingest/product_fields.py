"""Derives a product's fields from all shops' listings, so that ingest order does not matter."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Category, Product
from lowtop.modules.ingest.models import FeedListing
from lowtop.modules.ingest.parsing.style_codes import parse_style_codes
from lowtop.modules.ingest.size_keys import rekey_sizes
from lowtop.modules.sizes.schemas import Gender
from lowtop.modules.sizes.service import load_size_charts

CHUNK_PRODUCT_COUNT = 200

Value = TypeVar("Value", bound=str)

_UPDATE_SHOP_COUNTS = text("""
    UPDATE products SET shop_count = (SELECT count(*) FROM offers WHERE product_id = products.id)
    WHERE id = ANY(:product_ids)
""")

# Deals hold a copy of the product's fields by which they are filtered.
_UPDATE_DEALS = text("""
    UPDATE deals SET category = products.category, size_chart_id = products.size_chart_id
    FROM products JOIN offers ON offers.product_id = products.id
    WHERE products.id = ANY(:product_ids) AND deals.offer_id = offers.id
        AND (deals.category, deals.size_chart_id) <> (products.category, products.size_chart_id)
""")


def refresh_products(session: Session, product_ids: Collection[UUID]) -> None:
    """Update the fields that staff have not corrected, and the size chart that they imply."""
    charts = load_size_charts(session)
    sorted_ids = sorted(product_ids)
    for start in range(0, len(sorted_ids), CHUNK_PRODUCT_COUNT):
        chunk_ids = sorted_ids[start : start + CHUNK_PRODUCT_COUNT]
        listings_by_product = _load_listings(session, chunk_ids)
        # The row lock orders this update against a staff correction.
        products = session.scalars(
            select(Product)
            .where(Product.id.in_(chunk_ids))
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
        for product in products.all():
            for name, value in _derive_fields(listings_by_product[product.id]).items():
                if value and name not in product.corrected_fields:
                    setattr(product, name, value)
            is_clothing = product.category == Category.CLOTHING
            chart_id = charts.get_chart_id(
                product.brand, product.model, product.gender, is_clothing
            )
            if (
                chart_id != product.size_chart_id
                and "size_chart_id" not in product.corrected_fields
            ):
                product.size_chart_id = chart_id
                rekey_sizes(session, product)
        session.flush()
        session.execute(_UPDATE_DEALS, {"product_ids": chunk_ids})


def find_products_with_outdated_chart(session: Session) -> list[UUID]:
    """Return the products for which an import has added or removed a size chart."""
    charts = load_size_charts(session)
    columns = (Product.brand, Product.model, Product.gender, Product.size_chart_id)
    groups = session.execute(
        select(*columns, func.array_agg(Product.id))
        .where(Product.category == Category.SNEAKERS, Product.merged_into_id.is_(None))
        .group_by(*columns)
    )
    return [
        product_id
        for brand, model, gender, chart_id, product_ids in groups
        if charts.get_chart_id(brand, model, gender, is_clothing=False) != chart_id
        for product_id in product_ids
    ]


def update_shop_counts(session: Session, product_ids: Sequence[UUID]) -> None:
    if product_ids:
        session.execute(_UPDATE_SHOP_COUNTS, {"product_ids": list(product_ids)})


def _load_listings(session: Session, product_ids: list[UUID]) -> dict[UUID, list[FeedListing]]:
    listings_by_product: dict[UUID, list[FeedListing]] = defaultdict(list)
    for listing in session.scalars(
        select(FeedListing)
        .where(FeedListing.product_id.in_(product_ids))
        .order_by(FeedListing.shop_id, FeedListing.image_url)
        .execution_options(populate_existing=True)
    ):
        listings_by_product[listing.product_id].append(listing)
    return listings_by_product


def _derive_fields(listings: list[FeedListing]) -> dict[str, str | None]:
    codes = [(item.brand, item.style_code) for item in listings if item.style_code]
    verified_codes = [code for brand, code in codes if parse_style_codes(brand, code).is_verified]
    # A title in which no colourway was found may still have one in its model name.
    named_listings = [listing for listing in listings if listing.colourway] or listings
    genders = Counter(listing.gender for listing in listings if listing.gender)
    return {
        "brand": _find_most_common(listing.brand for listing in listings),
        "model": _find_most_common(listing.model for listing in named_listings),
        "colourway": _find_most_common(listing.colourway for listing in named_listings),
        "style_code": _find_most_common(verified_codes or (code for _, code in codes)),
        "category": _find_most_common(listing.category for listing in listings),
        # A tie goes to the first member of `Gender`: unisex shoes are sold in men's sizes.
        "gender": max(Gender, key=lambda gender: genders[gender]) if genders else None,
        "image_url": next((listing.image_url for listing in listings if listing.image_url), None),
    }


def _find_most_common(values: Iterable[Value]) -> Value | None:
    """A tie goes to the shortest value, then to the first in sort order."""
    counts = Counter(values)
    return min(counts, key=lambda value: (-counts[value], len(value), value), default=None)
