"""Product ids to consider for a stack. Each query reads a bounded range of one index."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import (
    Date,
    DateTime,
    Integer,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    select,
    text,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.deals.models import Deal
from lowtop.modules.offers.models import Offer, OfferSizeChange
from lowtop.modules.offers.ranking import Expression, Query, build_size_filter
from lowtop.modules.recommendations.choices import Choices
from lowtop.modules.recommendations.models import WAS_SOLD_OUT_SQL
from lowtop.shared.clock import get_madrid_date

# How long a price drop or a restock is a reason for a card.
EVENT_MAX_AGE = timedelta(days=3)
RELEASE_MAX_AGE = timedelta(days=14)
RELEASE_MAX_LEAD = timedelta(days=30)

# Per kind of event: index entries read, entries joined to products, and products returned.
EVENT_SCAN_LIMIT = 20_000
EVENT_JOIN_LIMIT = 1_000
EVENT_PRODUCT_LIMIT = 40

BRANDS = bindparam("brands", type_=ARRAY(Text))
CATEGORY = bindparam("category", type_=Text)
SIZE_KEYS = bindparam("size_keys", type_=ARRAY(Text))
MIN_DEAL_DATE = bindparam("min_deal_date", type_=Date)
MIN_RESTOCK_TIME = bindparam("min_restock_time", type_=DateTime(timezone=True))
IS_IN_RELEASE_WINDOW = Product.release_date.between(
    bindparam("min_release_date", type_=Date), bindparam("max_release_date", type_=Date)
)
IS_FOLLOWED = (func.lower(Product.brand) == any_(BRANDS)) & (Product.category == CATEGORY)


def _select_followed_product(offer_id: Expression) -> Query:
    # LIMIT keeps this a look-up per event, where a join could scan every followed product.
    return (
        select(Product.id)
        .join_from(Offer, Product)
        .where(Offer.id == offer_id, IS_FOLLOWED)
        .correlate_except(Offer, Product)
        .limit(1)
    )


def _select_event_products(events: Query) -> Query:
    """`events` selects `offer_id` and `size_key` in index order, most relevant first."""
    scanned = events.limit(EVENT_SCAN_LIMIT).subquery()
    in_size = (
        select(scanned.c.offer_id)
        .where(build_size_filter(scanned.c.size_key, SIZE_KEYS))
        .limit(EVENT_JOIN_LIMIT)
        .subquery()
    )
    product = _select_followed_product(in_size.c.offer_id).lateral()
    return (
        select(product.c.id)
        .join_from(in_size, product, true())
        .distinct()
        .limit(EVENT_PRODUCT_LIMIT)
    )


def _select_release_products() -> Query:
    scanned = (
        select(Product.id, IS_FOLLOWED.label("is_followed"))
        .where(IS_IN_RELEASE_WINDOW)
        .order_by(Product.release_date)
        .limit(EVENT_SCAN_LIMIT)
        .subquery()
    )
    return select(scanned.c.id).where(scanned.c.is_followed).limit(EVENT_PRODUCT_LIMIT)


EVENT_PRODUCTS_QUERY = union(
    _select_event_products(
        select(Deal.offer_id, Deal.size_key)
        .where(Deal.deal_date >= MIN_DEAL_DATE)
        .order_by(Deal.deal_date.desc(), Deal.drop_ppm.desc())
    ),
    _select_event_products(
        select(OfferSizeChange.offer_id, OfferSizeChange.size_key)
        .where(text(WAS_SOLD_OUT_SQL), OfferSizeChange.changed_at >= MIN_RESTOCK_TIME)
        .order_by(OfferSizeChange.changed_at.desc())
    ),
    _select_release_products(),
)


def _build_sample_query() -> Query:
    """Each brand's next products from `start_id` on, wrapping around at the end of its range."""
    quota = (
        func.unnest(BRANDS, bindparam("product_counts", type_=ARRAY(Integer)))
        .table_valued("brand", "product_count")
        .render_derived("quota")
    )
    start_id = bindparam("start_id", type_=Uuid)
    products = (
        select(Product.id)
        .where(func.lower(Product.brand) == quota.c.brand, Product.category == CATEGORY)
        .order_by(Product.id)
        .limit(quota.c.product_count)
        .correlate(quota)
    )
    sample = (
        union_all(products.where(Product.id >= start_id), products.where(Product.id < start_id))
        .limit(quota.c.product_count)
        .lateral()
    )
    return select(sample.c.id).join_from(quota, sample, true())


SAMPLE_QUERY = _build_sample_query()


def build_event_parameters(now: datetime) -> dict[str, date | datetime]:
    today = get_madrid_date(now)
    return {
        "min_deal_date": today - EVENT_MAX_AGE,
        "min_restock_time": now - EVENT_MAX_AGE,
        "min_release_date": today - RELEASE_MAX_AGE,
        "max_release_date": today + RELEASE_MAX_LEAD,
    }


def list_event_product_ids(
    session: Session, choices: Choices, size_keys: list[str] | None, now: datetime
) -> set[UUID]:
    """Return followed products with a recent price drop, restock or release."""
    parameters = {
        **build_event_parameters(now),
        "brands": list(choices.brands),
        "category": choices.category,
        "size_keys": size_keys,
    }
    return set(session.connection().scalars(EVENT_PRODUCTS_QUERY, parameters))


def sample_product_ids(
    session: Session,
    choices: Choices,
    brand_weights: Mapping[str, float],
    start_id: UUID,
    sample_size: int,
) -> set[UUID]:
    """Return about `sample_size` followed products, divided among the brands by weight.

    Product ids are random, so a range that begins at a random `start_id` is a uniform sample.
    """
    total_weight = sum(brand_weights.values())
    parameters = {
        "brands": list(brand_weights),
        "product_counts": [
            ceil(sample_size * weight / total_weight) for weight in brand_weights.values()
        ],
        "category": choices.category,
        "start_id": start_id,
    }
    return set(session.connection().scalars(SAMPLE_QUERY, parameters))
