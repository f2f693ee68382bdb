from decimal import Decimal

import pytest
from babel.numbers import format_currency
from hypothesis import given
from hypothesis import strategies as st

from lowtop.modules.ingest.errors import RowRejectedError
from lowtop.modules.ingest.parsing.delivery import parse_delivery_costs
from lowtop.modules.ingest.parsing.prices import parse_price


def get_rejection(value, currency="EUR"):
    with pytest.raises(RowRejectedError) as caught:
        parse_price(value, currency)
    return caught.value


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("119,95", 11995),
        ("119.95 EUR", 11995),
        ("€119.95", 11995),
        ("EUR 119.95", 11995),
        ("119.9500", 11995),
        ("98.0", 9800),
        ("119,- €", 11900),
        ("1.150,00 €", 115000),
        ("1,150.00", 115000),
        ("1'150.00", 115000),
        ("1\u00a0049,00\u00a0€", 104900),
        ("1\u202f049", 104900),
    ],
)
def test_price_is_read_in_cents(value, expected):
    assert parse_price(value, "EUR") == expected


def test_currency_without_minor_unit_is_not_scaled():
    assert parse_price("¥14,300", "JPY", "ja_JP") == 14300


@pytest.mark.parametrize(("locale", "expected"), [("de_DE", 115000), ("en_GB", 115)])
def test_locale_decides_an_ambiguous_separator(locale, expected):
    assert parse_price("1.150", "EUR", locale) == expected


@pytest.mark.parametrize("value", ["1.150", "1,150 EUR"])
def test_ambiguous_separator_names_the_locale_setting(value):
    assert "`locale`" in get_rejection(value).message


@pytest.mark.parametrize(
    "value",
    ["", "free", "-10", "−10", "10-", "(10.00)", "10-20", "1.2.3", "1e5", "20%", "9" * 30, "1 2"],
)
def test_non_price_is_rejected(value):
    assert get_rejection(value).code == "invalid_price"


@pytest.mark.parametrize("value", ["100.00 USD", "£100"])
def test_other_currency_is_rejected(value):
    assert get_rejection(value).code == "wrong_currency"


@given(st.integers(0, 10**8), st.sampled_from(["en_US", "de_DE", "fr_FR", "es_ES", "de_CH"]))
def test_formatted_price_is_read_back_without_a_locale(cents, locale):
    assert parse_price(format_currency(Decimal(cents) / 100, "EUR", locale=locale), "EUR") == cents


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("FR:::0.00 EUR", {"FR": 0}),
        (":::4.49 EUR", {"*": 449}),
        ("FR:::6.99 EUR:5:5:1:5", {"FR": 699}),
        ("ES:::4,95 EUR,UK:::9,95 EUR", {"ES": 495, "GB": 995}),
        ("ES::Express:9.00 EUR,ES::DHL 24:4.00 EUR", {"ES": 400}),
        ("DE:3.90 EUR", {"DE": 390}),
        ("3.95", {"*": 395}),
        ("Free", {"*": 0}),
        ("ES:CN::20.00 EUR", {}),
        ("ES:::4.00 GBP", {}),
        ("", {}),
    ],
)
def test_delivery_costs_are_read_per_country(value, expected):
    assert parse_delivery_costs(value, "EUR") == expected
