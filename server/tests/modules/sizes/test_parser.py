import contextlib

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.errors import AmbiguousSizeError, InvalidSizeError
from lowtop.modules.sizes.parser import MAX_KEY_LENGTH, has_kids_marker, resolve_feed_size
from lowtop.modules.sizes.schemas import SizeSystem

EU, US, UK = SizeSystem.EU, SizeSystem.US, SizeSystem.UK


@pytest.mark.parametrize(
    ("chart_id", "label", "expected_key"),
    [
        ("adidas:men", "42 2/3", "42 2/3"),
        ("adidas:men", "42⅔", "42 2/3"),
        ("adidas:men", "422/3", "42 2/3"),
        ("adidas:men", "UK 8.5", "42 2/3"),
        ("adidas:men", "US 9", "42 2/3"),
        ("adidas:men", "UK 8-", "42 2/3"),
        ("adidas:men", "38.66", "38 2/3"),
        ("adidas:men", "41,3", "41 1/3"),
        ("adidas:men", "43", "43 1/3"),
        ("adidas:men", "42.5", "42 2/3"),
        ("adidas:men", "UK 8.5 - EU 43", "42 2/3"),
        ("nike:men", "42,5 EUR", "42.5"),
        ("nike:men", "42½", "42.5"),
        ("nike:men", "Talla\u00a042.0", "42"),
        ("nike:men", "42 (EU)", "42"),
        ("nike:men", "9 UK", "44"),
        ("nike:men", "7.5 USA", "40.5"),
        ("nike:men", "UK 8.5 - EU 43", "43"),
        ("nike:men", "8.5 UK 43 EU", "43"),
        ("nike:men", "UK 6 (EU 40)", "40"),
        ("nike:men", "US 9 | UK 8 | EU 42.5 | 27 cm", "42.5"),
        ("nike:men", "27 cm", "42.5"),
        ("nike:men", "M 10 / W 11.5", "44"),
        ("nike:men", "10M/11.5W", "44"),
        ("nike:men", "Women's 8", "39"),
        ("nike:men", "9 D(M) US", "42.5"),
        ("nike:men", "US 9 Medium", "42.5"),
        ("nike:women", "US 8 B", "39"),
        ("nike:kids", "US 5 Big Kid", "37.5"),
        ("nike:women", "US 8", "39"),
        ("nike:women", "8W", "39"),
        ("new-balance:women", "M 10 / W 11.5", "43.5"),
        ("nike:kids", "5.5Y", "38"),
        ("nike:kids", "US 5Y / EU 37.5", "37.5"),
        ("adidas:kids", "US 5", "37 1/3"),
        ("converse-chuck-taylor:men", "9", "42.5"),
        ("generic:men", "US 8", "41"),
        ("generic:men", "UK 8 / EU 43", "43"),
    ],
)
def test_shoe_label_resolves_to_its_chart_row(
    bundled_charts: SizeCharts, chart_id: str, label: str, expected_key: str
) -> None:
    assert resolve_feed_size(bundled_charts, chart_id, label, EU) == expected_key


@pytest.mark.parametrize(
    ("label", "default_system", "expected_key"),
    [("9", US, "42.5"), ("9", UK, "44"), ("42", US, "42")],
)
def test_default_system_applies_to_a_bare_number_in_its_range(
    bundled_charts: SizeCharts, label: str, default_system: SizeSystem, expected_key: str
) -> None:
    assert resolve_feed_size(bundled_charts, "nike:men", label, default_system) == expected_key


@pytest.mark.parametrize(
    ("chart_id", "label", "expected_key"),
    [
        ("nike:men", "US 17", "US 17"),
        ("nike:men", "52", "52"),
        ("nike:men", "5.5Y", "5.5Y"),
        ("nike:men", "42/43", "42/43"),
        ("nike:men", "US 10 Wide", "US 10 WIDE"),
        ("nike:women", "US 8 D", "US 8 D"),
        ("nike:men", "W32", "W32"),
        ("nike:kids", "10C", "10C"),
        ("nike:kids", "10K", "10C"),
        ("clothing", "Large", "L"),
        ("clothing", "2XL", "XXL"),
        ("clothing", "xx-large", "XXL"),
        ("clothing", "Extra Small", "XS"),
        ("clothing", "M (48-50)", "M"),
        ("clothing", "48", "EU 48"),
        ("clothing", "IT 48", "IT 48"),
        ("clothing", "US 00", "US 00"),
        ("clothing", "w 32", "W32"),
        ("clothing", "32x34", "W32 L34"),
        ("clothing", "W32/L34", "W32 L34"),
        ("clothing", "UNI", "One size"),
        ("clothing", "Default Title", "One size"),
    ],
)
def test_size_outside_the_charts_keeps_a_canonical_label(
    bundled_charts: SizeCharts, chart_id: str, label: str, expected_key: str
) -> None:
    assert resolve_feed_size(bundled_charts, chart_id, label, EU) == expected_key


@pytest.mark.parametrize(
    ("label", "expected_candidates"),
    [
        ("UK 6", ["39", "40"]),
        ("9,5", ["43", "44.5"]),
        ("UK 8 / EU 45", ["42.5", "45"]),
        ("24 cm", ["38", "38.5"]),
        ("8W", ["women's 8", "8 wide"]),
    ],
)
def test_ambiguous_label_is_reported_with_its_candidates(
    bundled_charts: SizeCharts, label: str, expected_candidates: list[str]
) -> None:
    with pytest.raises(AmbiguousSizeError) as error:
        resolve_feed_size(bundled_charts, "nike:men", label, EU)

    assert error.value.candidates == expected_candidates


@pytest.mark.parametrize("label", ["", " - ", "US 42", "EU 9", "42.25", "4200", "4\x002", "x" * 61])
def test_invalid_label_is_rejected(bundled_charts: SizeCharts, label: str) -> None:
    with pytest.raises(InvalidSizeError):
        resolve_feed_size(bundled_charts, "nike:men", label, EU)


@pytest.mark.parametrize(
    ("label", "expected"),
    [("5.5Y", True), ("10C", True), ("US 4 Youth", True), ("42", False), ("27 cm", False)],
)
def test_kids_marker_is_detected(label: str, expected: bool) -> None:
    assert has_kids_marker(label) is expected


@pytest.mark.parametrize("system", SizeSystem)
def test_every_brand_row_round_trips_or_is_reported_as_ambiguous(
    bundled_charts: SizeCharts, system: SizeSystem
) -> None:
    for chart in bundled_charts.charts:
        if chart.is_clothing or chart.is_generic:
            continue
        for row in chart.rows:
            value = row.get_value(system)
            try:
                keys = [resolve_feed_size(bundled_charts, chart.id, f"{system} {value}", EU)]
            except AmbiguousSizeError as error:
                keys = error.candidates
            assert keys == [other.key for other in chart.rows if other.get_value(system) == value]


LABEL_FRAGMENTS = [
    "EU",
    "US",
    "UK",
    "M",
    "W",
    "Y",
    "C",
    "cm",
    "XL",
    "kids",
    "0",
    "1",
    "2",
    "3",
    "6",
    "9",
    "42",
    ".5",
    ",33",
    "2/3",
    "½",
    "/",
    "-",
    "(",
    ")",
    "x",
    "٤",
]


@settings(max_examples=500, derandomize=True, deadline=None)
@given(
    label=st.lists(st.sampled_from([*LABEL_FRAGMENTS, " "]), max_size=8).map("".join) | st.text(),
    chart_id=st.sampled_from(["nike:men", "adidas:kids", "generic:women", "clothing"]),
    system=st.sampled_from(SizeSystem),
)
def test_any_text_gives_a_printable_key_or_a_size_error(
    bundled_charts: SizeCharts, label: str, chart_id: str, system: SizeSystem
) -> None:
    with contextlib.suppress(AmbiguousSizeError, InvalidSizeError):
        key = resolve_feed_size(bundled_charts, chart_id, label, system)

        assert key.isprintable()
        assert 0 < len(key) <= MAX_KEY_LENGTH
        assert bundled_charts.sort_size_keys(chart_id, [key]) == [key]
        assert bundled_charts.describe_size(chart_id, key).key == key
