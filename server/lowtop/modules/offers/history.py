"""The 90-day price history, derived from the stored changes."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    SQLColumnExpression,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.orm import Session

from lowtop.modules.offers.models import OfferSizeChange, StockStatus
from lowtop.modules.offers.ranking import (
    COUNTRY,
    NOW,
    Expression,
    Query,
    build_size_filter,
    select_shop_offers,
)
from lowtop.modules.offers.schemas import PriceHistory
from lowtop.modules.shops.rates import build_converted_cents
from lowtop.shared.clock import MADRID, get_madrid_date

HISTORY_DAY_COUNT = 90
MIN_DAY_COUNT_FOR_LOW = 14

DailyPrices = list[int | None]
# Price, index of its first day, index of its last day, size keys.
Period = tuple[int, int, int, Sequence[str]]


def select_price_periods(
    product_id: Expression, country: Expression, now: SQLColumnExpression[datetime]
) -> Query:
    """The spans of the last 90 days in which an offer size was available at one price.

    Prices are converted at today's rate, so that exchange-rate moves do not show as price moves.
    """
    offer = select_shop_offers(product_id, country, now)
    next_changed_at = func.lead(OfferSizeChange.changed_at).over(
        partition_by=OfferSizeChange.size_key, order_by=OfferSizeChange.id
    )
    change = (
        select(
            OfferSizeChange.size_key,
            OfferSizeChange.price_cents,
            OfferSizeChange.status,
            OfferSizeChange.changed_at.label("started_at"),
            func.coalesce(next_changed_at, now).label("ended_at"),
        )
        .where(OfferSizeChange.offer_id == offer.c.offer_id)
        .correlate_except(OfferSizeChange)
        .lateral()
    )
    return (
        select(
            change.c.size_key,
            change.c.price_cents.label("shop_price_cents"),
            offer.c.rate,
            change.c.started_at,
            change.c.ended_at,
        )
        .join_from(offer, change, true())
        .where(
            offer.c.rate.is_not(None),
            change.c.status != StockStatus.SOLD_OUT,
            change.c.ended_at > now - literal_column(f"interval '{HISTORY_DAY_COUNT} days'"),
        )
        .correlate_except(offer, change)
    )


def build_past_low_expression(
    product_id: Expression,
    size_keys: Expression,
    country: Expression,
    now: SQLColumnExpression[datetime],
) -> ColumnElement[int]:
    """The lowest display price of the 90 days before `now`, without the changes made at `now`."""
    period = select_price_periods(product_id, country, now).lateral()
    return (
        select(func.min(build_converted_cents(period.c.shop_price_cents, period.c.rate)))
        .where(period.c.started_at < now, build_size_filter(period.c.size_key, size_keys))
        .correlate_except(period)
        .scalar_subquery()
    )


def _build_day_index(instant: Expression) -> ColumnElement[int]:
    local_date = cast(func.timezone(literal_column(f"'{MADRID.key}'"), instant), Date)
    return func.greatest(local_date - bindparam("start_date", type_=Date), literal_column("0"))


_PERIOD = select_price_periods(bindparam("product_id", type_=Uuid), COUNTRY, NOW).subquery()
# Sizes mostly change together, so grouping them saves most conversions and rows.
PERIODS_QUERY = (
    select(
        build_converted_cents(_PERIOD.c.shop_price_cents, _PERIOD.c.rate),
        _build_day_index(_PERIOD.c.started_at),
        _build_day_index(_PERIOD.c.ended_at),
        func.array_agg(_PERIOD.c.size_key),
    )
    .where(_PERIOD.c.ended_at >= bindparam("start_time"))
    .group_by(_PERIOD.c.started_at, _PERIOD.c.ended_at, _PERIOD.c.shop_price_cents, _PERIOD.c.rate)
)


def get_history_start_date(now: datetime) -> date:
    return get_madrid_date(now) - timedelta(days=HISTORY_DAY_COUNT - 1)


def load_daily_prices(
    session: Session, product_id: UUID, country: str, now: datetime
) -> dict[str, DailyPrices]:
    """Return each day's lowest price by size key."""
    start_date = get_history_start_date(now)
    parameters = {
        "product_id": product_id,
        "country": country,
        "now": now,
        "start_date": start_date,
        "start_time": datetime.combine(start_date, datetime.min.time(), MADRID),
    }
    rows = session.connection().execute(PERIODS_QUERY, parameters).all()
    return compute_daily_prices([(*row,) for row in rows])


def compute_daily_prices(periods: Iterable[Period]) -> dict[str, DailyPrices]:
    prices: dict[str, DailyPrices] = defaultdict(lambda: [None] * HISTORY_DAY_COUNT)
    # Dearest first, so that a cheaper period overwrites the days that they share.
    for price, first_index, last_index, size_keys in sorted(periods, reverse=True):
        # A change can be stamped later than `now` when it commits during the request.
        end_index = min(last_index + 1, HISTORY_DAY_COUNT)
        period_prices = [price] * (end_index - first_index)
        for size_key in size_keys:
            prices[size_key][first_index:end_index] = period_prices
    return dict(prices)


def merge_daily_prices(series: Sequence[DailyPrices]) -> DailyPrices:
    """Return each day's lowest price over `series`."""
    if not series:
        return [None] * HISTORY_DAY_COUNT
    return [min(filter(None, day), default=None) for day in zip(*series, strict=True)]


def summarize_history(prices: DailyPrices | None, best_price_cents: int | None) -> PriceHistory:
    known_prices = list(filter(None, prices or []))
    low = min(known_prices, default=None)
    high = max(known_prices, default=None)
    return PriceHistory(
        prices=prices or [None] * HISTORY_DAY_COUNT,
        low_cents=low,
        average_cents=round(sum(known_prices) / len(known_prices)) if known_prices else None,
        high_cents=high,
        is_at_low=len(known_prices) >= MIN_DAY_COUNT_FOR_LOW and best_price_cents == low != high,
    )
