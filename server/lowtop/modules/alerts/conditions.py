"""The conditions of price and restock alerts, as SQL. Firing and the recheck share them."""

from datetime import datetime

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    FromClause,
    SQLColumnExpression,
    and_,
    case,
    cast,
    false,
    func,
    or_,
    select,
    true,
)

from lowtop.modules.alerts.models import Alert, Threshold
from lowtop.modules.offers.history import build_past_low_expression
from lowtop.modules.offers.models import OfferSize, OfferSizeChange, StockStatus
from lowtop.modules.offers.ranking import (
    NOW,
    ONE,
    Expression,
    Query,
    build_ranking_order,
    build_single_size_keys,
    build_size_filter,
    select_shop_offers,
)
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression

DROP_PERCENTAGES = {Threshold.PCT5: 5, Threshold.PCT10: 10, Threshold.PCT20: 20}

ALERT_SIZE_KEYS = build_single_size_keys(Alert.size_key)
ALERT_DROP_PERCENTAGE = case(
    (Alert.is_rearmed, 0),
    *((Alert.threshold == threshold, percent) for threshold, percent in DROP_PERCENTAGES.items()),
    else_=0,
)

BECAME_AVAILABLE = and_(
    OfferSizeChange.status != StockStatus.SOLD_OUT,
    or_(
        OfferSizeChange.previous_status.is_(None),
        OfferSizeChange.previous_status == StockStatus.SOLD_OUT,
    ),
)
HAS_IMPROVED = or_(
    OfferSizeChange.price_cents < OfferSizeChange.previous_price_cents, BECAME_AVAILABLE
)


def build_max_price(baseline_cents: Expression, percentage: Expression | int) -> ColumnElement[int]:
    """The highest price that is below `baseline_cents` by at least `percentage`."""
    return func.least(
        baseline_cents - 1, cast(baseline_cents, BigInteger) * (100 - percentage) // 100
    )


def build_display_baseline(currency: Expression) -> ColumnElement[int]:
    """The alert's baseline in `currency` at today's rate; NULL without a rate."""
    rate = build_rate_expression(Alert.baseline_currency, currency, NOW)
    return build_converted_cents(Alert.baseline_cents, rate)


def build_price_condition(
    offer: FromClause, country: Expression, fired_at: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """Whether `offer`, from `select_best_offer` or `select_changed_offer`, meets the threshold."""
    # In one currency the rate cancels out, and converting would only add rounding.
    is_below_baseline = case(
        (
            Alert.baseline_currency == offer.c.shop_currency,
            offer.c.shop_price_cents
            <= build_max_price(Alert.baseline_cents, ALERT_DROP_PERCENTAGE),
        ),
        else_=offer.c.price_cents
        <= build_max_price(build_display_baseline(offer.c.currency), ALERT_DROP_PERCENTAGE),
    )
    past_low = build_past_low_expression(Alert.product_id, ALERT_SIZE_KEYS, country, fired_at)
    # CASE fixes the order, so the history is read only for a low90 alert that is otherwise met.
    return case(
        (is_below_baseline.is_not(true()), false()),
        (Alert.threshold != Threshold.LOW90, true()),
        else_=func.coalesce(offer.c.price_cents <= past_low, true()),
    )


def select_changed_offer(
    product_id: Expression,
    size_keys: Expression,
    country: Expression,
    is_changed: ColumnElement[bool],
) -> Query:
    """At most one row: the best available `OfferSize` for which `is_changed` holds."""
    offer = select_shop_offers(product_id, country, NOW)
    display_price = build_converted_cents(OfferSize.price_cents, offer.c.rate)
    return (
        select(
            OfferSize.size_key,
            OfferSize.url,
            offer.c.shop_name,
            offer.c.shop_currency,
            OfferSize.price_cents.label("shop_price_cents"),
            func.coalesce(display_price, OfferSize.price_cents).label("price_cents"),
            case((offer.c.rate.is_(None), offer.c.shop_currency), else_=offer.c.currency).label(
                "currency"
            ),
        )
        .join_from(offer, OfferSize, OfferSize.offer_id == offer.c.offer_id)
        .where(OfferSize.is_available, build_size_filter(OfferSize.size_key, size_keys), is_changed)
        .order_by(*build_ranking_order(offer, OfferSize.price_cents), OfferSize.size_key)
        .limit(ONE)
        .correlate_except(offer, OfferSize)
    )
