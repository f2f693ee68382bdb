"""The current best offer of given products, with the events that make it news."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import RowMapping, and_, func, select
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.deals.models import Deal
from lowtop.modules.offers.best_offers import (
    BEST_OFFER,
    PRICED_PRODUCTS_QUERY,
    build_ranking_parameters,
)
from lowtop.modules.offers.models import OfferSizeChange, StockStatus
from lowtop.modules.offers.ranking import NOW
from lowtop.modules.recommendations.choices import Choices
from lowtop.modules.recommendations.sources import (
    IS_IN_RELEASE_WINDOW,
    MIN_DEAL_DATE,
    MIN_RESTOCK_TIME,
    build_event_parameters,
)
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression
from lowtop.modules.sizes.charts import SizeCharts

_IS_RESTOCKED = (
    select(
        and_(
            OfferSizeChange.previous_status == StockStatus.SOLD_OUT,
            OfferSizeChange.changed_at >= MIN_RESTOCK_TIME,
        )
    )
    .where(
        OfferSizeChange.offer_id == BEST_OFFER.c.offer_id,
        OfferSizeChange.size_key == BEST_OFFER.c.size_key,
    )
    .order_by(OfferSizeChange.id.desc())
    .limit(1)
    .correlate_except(OfferSizeChange)
    .scalar_subquery()
)
_RATE = build_rate_expression(BEST_OFFER.c.shop_currency, BEST_OFFER.c.currency, NOW)

CARD_OFFERS_QUERY = PRICED_PRODUCTS_QUERY.add_columns(
    Product.model_key,
    Deal.deal_date,
    Deal.drop_ppm,
    build_converted_cents(Deal.old_price_cents, _RATE).label("old_price_cents"),
    func.coalesce(_IS_RESTOCKED, False).label("is_restocked"),
    func.coalesce(IS_IN_RELEASE_WINDOW, False).label("is_release"),
).outerjoin(
    Deal,
    and_(
        Deal.offer_id == BEST_OFFER.c.offer_id,
        Deal.size_key == BEST_OFFER.c.size_key,
        Deal.deal_date >= MIN_DEAL_DATE,
    ),
)


def load_card_offers(
    session: Session,
    product_ids: Collection[UUID],
    charts: SizeCharts,
    choices: Choices,
    now: datetime,
) -> list[RowMapping]:
    """Return a row of CARD_OFFERS_QUERY per product. `offer_id` is null when none is available."""
    parameters = {
        **build_ranking_parameters(charts, choices.size, choices.country, now),
        **build_event_parameters(now),
        "product_ids": list(product_ids),
    }
    return list(session.connection().execute(CARD_OFFERS_QUERY, parameters).mappings())


def is_eligible(row: RowMapping, choices: Choices) -> bool:
    """Whether the product is followed and can be bought in the user's size and country."""
    return (
        row["offer_id"] is not None
        and row["category"] == choices.category
        and row["brand"].lower() in choices.brands
    )
