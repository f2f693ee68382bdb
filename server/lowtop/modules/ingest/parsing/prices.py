"""Parses prices as shops write them into integer minor units."""

import re
import unicodedata
from decimal import Decimal
from functools import lru_cache

from babel.numbers import get_decimal_symbol

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import IssueCode, RowRejectedError, quote_value
from lowtop.modules.ingest.parsing.text import clean_text
from lowtop.shared.money import convert_to_cents

_CURRENCIES_BY_SYMBOL = {
    "€": {"EUR"},
    "EURO": {"EUR"},
    "EUROS": {"EUR"},
    "£": {"GBP"},
    "$": {"USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN"},
    "US$": {"USD"},
    "CA$": {"CAD"},
    "A$": {"AUD"},
    "¥": {"JPY", "CNY"},
    "KR": {"SEK", "DKK", "NOK", "ISK"},
    "ZŁ": {"PLN"},
    "KČ": {"CZK"},
    "FT": {"HUF"},
    "LEI": {"RON"},
    "FR": {"CHF"},
}
_PRICE = re.compile(r"([^\d\s.,+(-]{0,4})\.? ?(\d[\d .,'’]*?)(?:[.,][-–]{1,2})? ?([^\d.,]{0,6})\.?")
# As French shops write it: `119€95`.
_EURO_AS_SEPARATOR = re.compile(r"(?<=\d)€(\d\d)$")
_GROUPED_INTEGER = re.compile(r"\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*")
_AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")


@lru_cache(maxsize=32768)
def parse_price(value: str, currency: str, locale: str | None = None) -> int:
    """Return the amount in minor units of `currency`. Zero is valid here.

    Raises `RowRejectedError` if `value` is not a price, names another currency, or is a number
    such as `1.150` and `locale` is None.
    """
    text = _EURO_AS_SEPARATOR.sub(r",\1€", unicodedata.normalize("NFKC", clean_text(value)))
    match = _PRICE.fullmatch(text) if len(text) <= 40 else None
    if match is None:
        raise _build_invalid_price_error(value)
    prefix, number, suffix = match.groups()
    for marker in (prefix + " " + suffix).split():
        if not (marker.upper() in _CURRENCIES_BY_SYMBOL or (len(marker) == 3 and marker.isalpha())):
            raise _build_invalid_price_error(value)
        check_currency(marker, currency)
    amount = convert_to_cents(_parse_number(number.strip(), value, locale), currency)
    if amount > limits.MAX_PRICE_CENTS:
        raise RowRejectedError(IssueCode.INVALID_PRICE, f"Price {quote_value(value)} is too large.")
    return amount


def check_currency(marker: str, currency: str) -> None:
    """Raise `RowRejectedError` unless the code or symbol `marker` can stand for `currency`."""
    code = marker.strip().upper()
    if code and code != currency and currency not in _CURRENCIES_BY_SYMBOL.get(code, ()):
        raise RowRejectedError(
            IssueCode.WRONG_CURRENCY,
            f"The price is in {quote_value(marker)}, and the shop's `currency` is {currency}.",
        )


def _parse_number(number: str, value: str, locale: str | None) -> Decimal:
    separator_index = max(number.rfind("."), number.rfind(","))
    separator = number[separator_index] if separator_index >= 0 else ""
    has_fraction = bool(separator) and number.count(separator) == 1
    if _AMBIGUOUS_NUMBER.fullmatch(number):
        if locale is None:
            raise RowRejectedError(
                IssueCode.AMBIGUOUS_PRICE,
                f"In price {quote_value(value)}, {separator!r} can separate decimals or "
                "thousands. Set the shop's `locale`.",
            )
        has_fraction = separator == get_decimal_symbol(locale)
    integer, fraction = number.rsplit(separator, 1) if has_fraction else (number, "0")
    if not _GROUPED_INTEGER.fullmatch(integer) or not fraction.isdecimal():
        raise _build_invalid_price_error(value)
    return Decimal(f"{''.join(filter(str.isdecimal, integer))}.{fraction}")


def _build_invalid_price_error(value: str) -> RowRejectedError:
    message = f"Price {quote_value(value)} is not a number." if value else "The row has no price."
    return RowRejectedError(IssueCode.INVALID_PRICE, message)
