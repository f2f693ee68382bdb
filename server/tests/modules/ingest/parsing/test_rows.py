from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtop.modules.ingest.parsing.rows import ParsedChunk, RowParser
from lowtop.modules.ingest.readers.rows import FIELD_NAMES, RawRow

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)
ROW = RawRow(2, title="Dunk Low", brand="Nike", price="100", size="42", link="https://a.example/")


def parse_rows(*overrides):
    chunk = ParsedChunk()
    parser = RowParser("Kerbside", "EUR", None, NOW)
    for values in overrides:
        parser.parse_row(ROW._replace(**values), chunk)
    return chunk


@pytest.mark.parametrize(
    ("sale_price", "sale_period", "expected"),
    [
        ("80", "", 8000),
        ("80", "2027-03-01T00:00+0100/2027-03-20T00:00+0100", 8000),
        ("80", "2027-03-01/2027-03-10", 8000),
        ("80", "2027-03-01T00:00Z/2027-03-10T12:30+01:00", 10000),
        ("80", "2027-03-11/2027-03-20", 10000),
        ("80", "next week", 10000),
        ("100", "", 10000),
        ("120", "", 10000),
        ("0.00", "", 10000),
        (" EUR", "", 10000),
        ("80", "/", 8000),
    ],
)
def test_sale_price_counts_only_while_it_is_a_reduction(sale_price, sale_period, expected):
    [row] = parse_rows({"sale_price": sale_price, "sale_period": sale_period}).rows

    assert row.price_cents == expected


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"price": "0.00"}, "invalid_price"),
        ({"currency": "USD"}, "wrong_currency"),
        ({"title": " "}, "missing_title"),
        ({"link": "javascript:void(0)"}, "invalid_link"),
        ({"condition": "used"}, "not_new"),
        ({"product_type": "Placeholder"}, "placeholder"),
        ({"product_type": "Bags"}, "out_of_scope"),
        ({"title": "a" * 20_000}, "malformed_row"),
    ],
)
def test_bad_row_is_rejected_with_its_reason(values, expected):
    [issue] = parse_rows(values).issues

    assert (issue.row_number, issue.is_rejected, issue.code) == (2, True, expected)


def test_rounded_barcode_is_a_warning():
    [issue] = parse_rows({"barcode": "8.13817E+11"}).issues

    assert (issue.is_rejected, issue.code) == (False, "invalid_barcode")


def test_release_date_in_a_local_order_is_a_warning():
    [issue] = parse_rows({"availability": "preorder", "availability_date": "02/04/2027"}).issues

    assert (issue.is_rejected, issue.code) == (False, "invalid_date")


def test_html_is_removed_from_the_title():
    [listing] = parse_rows({"title": "<b>Dunk&nbsp;Low</b>"}).listings.values()

    assert listing.model == "Dunk Low"


def test_sizes_in_title_and_code_do_not_split_a_listing():
    chunk = parse_rows(
        {"title": "Dunk Low - Size 42", "style_code": "x100-black-42", "size": "42"},
        {"title": "Dunk Low - Size 43", "style_code": "x100-black-43", "size": "43"},
    )

    assert len(chunk.listings) == 1


@pytest.mark.parametrize(
    "titles",
    [
        ("Cortez - UK 7.5 / EU 42", "Cortez - UK 8.5 / EU 43"),
        ("Cortez (US 8.5)", "Cortez (US 9.5)"),
        ("Cortez - 42 / Black", "Cortez - 43 / Black"),
    ],
)
def test_other_spellings_of_the_size_in_a_title_do_not_split_a_listing(titles):
    chunk = parse_rows({"title": titles[0], "size": "42"}, {"title": titles[1], "size": "43"})

    assert len(chunk.listings) == 1


def test_price_in_full_width_digits_is_read():
    assert parse_rows({"price": "\uff11\uff12\uff10"}).rows[0].price_cents == 12000


def test_size_system_column_qualifies_a_bare_number():
    assert parse_rows({"size": "9", "size_system": "UK"}).rows[0].size_label == "UK 9"


@given(
    st.dictionaries(st.sampled_from(FIELD_NAMES), st.text(st.characters(), max_size=40), max_size=4)
)
def test_any_text_gives_a_price_or_a_rejection(values):
    chunk = parse_rows(values)

    has_price = any(row.price_cents for row in chunk.rows)
    assert has_price != any(issue.is_rejected for issue in chunk.issues)
