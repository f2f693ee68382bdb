"""Parses the delivery costs of a row."""

import re

from lowtop.modules.ingest.errors import RowRejectedError
from lowtop.modules.ingest.parsing.prices import parse_price
from lowtop.modules.offers.models import ANY_COUNTRY

_ENTRY_SEPARATOR = re.compile(r"[,;|]\s*(?=(?:[A-Za-z]{2})?:)")
_FREE = re.compile(r"free|gratis|gratuit|kostenlos", re.IGNORECASE)


def parse_delivery_costs(value: str, currency: str, locale: str | None = None) -> dict[str, int]:
    """Return the lowest cost per country code, or under `ANY_COUNTRY` if the entry names none.

    `value` is a price, or entries of the form `country:region:service:price[:transit times]`.
    Regional rates and unreadable entries are left out, so that they show as not published.
    """
    costs: dict[str, int] = {}
    for entry in _ENTRY_SEPARATOR.split(value):
        parts = [part.strip() for part in entry.split(":")]
        country = parts[0].upper() if len(parts) > 1 and parts[0] else ANY_COUNTRY
        is_regional = len(parts) >= 4 and bool(parts[1])
        cost = _parse_cost(parts, currency, locale)
        if cost is not None and not is_regional and re.fullmatch(r"[A-Z]{2}|\*", country):
            country = "GB" if country == "UK" else country
            costs[country] = min(cost, costs.get(country, cost))
    return costs


def _parse_cost(parts: list[str], currency: str, locale: str | None) -> int | None:
    parts_with_currency = [part for part in parts if currency in part.upper()]
    text = parts_with_currency[-1] if parts_with_currency else parts[:4][-1]
    try:
        return parse_price(text, currency, locale)
    except RowRejectedError:
        return 0 if _FREE.fullmatch(text) else None
