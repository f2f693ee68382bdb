"""Storing exchange rates, and converting prices with them in SQL."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import permutations
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    SQLColumnExpression,
    case,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.shops.models import ExchangeRate
from lowtop.modules.shops.rates_file import ReferenceRate
from lowtop.shared.errors import InputFileError
from lowtop.shared.money import get_minor_unit_scale

MAX_RATE_AGE_DAYS = 30
RATE_DECIMAL_PLACES = 14


def save_rates(session: Session, rates: Mapping[str, ReferenceRate], now: datetime) -> None:
    """Store every pair of the currencies in `rates` and the euro, unless a newer rate is stored."""
    latest_date = max(rate.rate_date for rate in rates.values())
    if latest_date > now.date() + timedelta(days=1):
        raise InputFileError(f"the rates are dated {latest_date}, which is in the future")
    rates = {**rates, "EUR": ReferenceRate(Decimal(1), latest_date)}
    cents_per_euro = {
        currency: rate.units_per_euro * get_minor_unit_scale(currency)
        for currency, rate in rates.items()
    }
    statement = insert(ExchangeRate)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[ExchangeRate.source_currency, ExchangeRate.target_currency],
            set_={"rate": statement.excluded.rate, "rate_date": statement.excluded.rate_date},
            where=ExchangeRate.rate_date <= statement.excluded.rate_date,
        ),
        [
            {
                "source_currency": source,
                "target_currency": target,
                "rate": round(cents_per_euro[target] / cents_per_euro[source], RATE_DECIMAL_PLACES),
                "rate_date": min(rates[source].rate_date, rates[target].rate_date),
            }
            for source, target in permutations(rates, 2)
        ],
    )


def build_rate_expression(
    source_currency: SQLColumnExpression[Any],
    target_currency: SQLColumnExpression[Any],
    now: SQLColumnExpression[datetime],
) -> ColumnElement[Decimal]:
    """The factor from source to target minor units; NULL without a rate of the last 30 days."""
    recent_rate = (
        select(ExchangeRate.rate)
        .where(
            ExchangeRate.source_currency == source_currency,
            ExchangeRate.target_currency == target_currency,
            ExchangeRate.rate_date >= cast(now, Date) - literal_column(str(MAX_RATE_AGE_DAYS)),
        )
        .correlate_except(ExchangeRate)
        .scalar_subquery()
    )
    return case((source_currency == target_currency, literal_column("1")), else_=recent_rate)


def build_converted_cents(
    cents: SQLColumnExpression[Any], rate: SQLColumnExpression[Any]
) -> ColumnElement[int]:
    return cast(func.round(cents * rate), BigInteger)
