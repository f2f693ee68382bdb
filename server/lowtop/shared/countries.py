"""Delivery country codes and their display currencies."""

from functools import cache
from typing import Annotated

from babel.numbers import get_territory_currencies
from pydantic import AfterValidator, StringConstraints

DEFAULT_COUNTRY = "ES"


@cache
def get_country_currency(country: str) -> str:
    """Return the newest legal tender of `country`, or raise ValueError for an unknown code."""
    currencies = get_territory_currencies(country)
    if not currencies:
        raise ValueError(f"{country!r} is not an ISO 3166-1 alpha-2 country code")
    return currencies[-1]


def normalize_country(code: str) -> str:
    country = "GB" if code.upper() == "UK" else code.upper()
    get_country_currency(country)
    return country


CountryCode = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z]{2}$"), AfterValidator(normalize_country)
]
