"""Money is an integer count of a currency's minor unit. "Cents" means that unit everywhere."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated

from babel.numbers import format_currency, get_currency_precision, is_currency
from pydantic import AfterValidator


@cache
def get_minor_unit_scale(currency: str) -> int:
    """Return the minor units in one major unit: 100 for EUR, 1 for JPY."""
    return int(10 ** get_currency_precision(currency))


def convert_to_cents(amount: Decimal, currency: str) -> int:
    return int((amount * get_minor_unit_scale(currency)).to_integral_value(ROUND_HALF_UP))


def format_cents(cents: int, currency: str, locale: str) -> str:
    return format_currency(Decimal(cents) / get_minor_unit_scale(currency), currency, locale=locale)


def normalize_currency(code: str) -> str:
    currency = code.strip().upper()
    if not is_currency(currency):
        raise ValueError(f"{code!r} is not an ISO 4217 currency code")
    return currency


CurrencyCode = Annotated[str, AfterValidator(normalize_currency)]
