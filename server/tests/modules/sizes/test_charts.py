import pytest

from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import Gender, SizePreference, SizeSystem

EU, US, UK = SizeSystem.EU, SizeSystem.US, SizeSystem.UK


@pytest.mark.parametrize(
    ("brand", "model", "gender", "expected_chart_id"),
    [
        ("NIKE", "Dunk Low", Gender.WOMEN, "nike:women"),
        ("Jordan", "Air Jordan 4", Gender.KIDS, "nike:kids"),
        ("Jordan Brand", "Air Jordan 4", Gender.MEN, "nike:men"),
        ("adidas Originals", "Samba", Gender.MEN, "adidas:men"),
        ("Converse", "Chuck 70 Hi", Gender.MEN, "converse-chuck-taylor:men"),
        ("Converse", "One Star Pro", Gender.MEN, "converse:men"),
        ("Onitsuka Tiger", "Mexico 66", Gender.MEN, "generic:men"),
        ("Puma", "Suede", Gender.KIDS, "generic:kids"),
    ],
)
def test_chart_follows_brand_line_and_gender(
    bundled_charts: SizeCharts, brand: str, model: str, gender: Gender, expected_chart_id: str
) -> None:
    assert bundled_charts.get_chart_id(brand, model, gender, False) == expected_chart_id


def test_clothing_uses_no_brand_chart(bundled_charts: SizeCharts) -> None:
    assert bundled_charts.get_chart_id("Nike", "Hoodie", Gender.MEN, True) == "clothing"


@pytest.mark.parametrize(
    ("chart_id", "expected_us", "expected_uk"),
    [("nike:men", "8.5", "7.5"), ("adidas:men", "8.5", "8"), ("puma:men", "9", "8")],
)
def test_eu_42_converts_by_the_brands_chart(
    bundled_charts: SizeCharts, chart_id: str, expected_us: str, expected_uk: str
) -> None:
    labels = bundled_charts.describe_size(chart_id, "42")

    assert (labels.size_us, labels.size_uk) == (expected_us, expected_uk)
    assert not labels.is_approximate


@pytest.mark.parametrize(
    ("chart_id", "size_key", "expected_us"),
    [("generic:men", "42", "8.5"), ("nike:men", "37", "4.5")],
)
def test_size_with_no_brand_row_converts_approximately(
    bundled_charts: SizeCharts, chart_id: str, size_key: str, expected_us: str
) -> None:
    labels = bundled_charts.describe_size(chart_id, size_key)

    assert (labels.size_us, labels.is_approximate) == (expected_us, True)


def test_size_outside_every_chart_has_one_label(bundled_charts: SizeCharts) -> None:
    labels = bundled_charts.describe_size("clothing", "W32")

    assert {labels.label, labels.size_eu, labels.size_us, labels.size_uk} == {"W32"}


@pytest.mark.parametrize(
    ("preference", "chart_id", "expected_keys"),
    [
        (SizePreference(US, "9"), "nike:men", ["42.5"]),
        (SizePreference(US, "9"), "adidas:men", ["42 2/3"]),
        (SizePreference(US, "9"), "puma:men", ["42"]),
        (SizePreference(US, "8", Gender.WOMEN), "nike:men", ["39"]),
        (SizePreference(US, "8"), "nike:women", ["41"]),
        (SizePreference(UK, "6"), "nike:men", ["39", "40"]),
        (SizePreference(EU, "43"), "adidas:men", ["43 1/3"]),
        (SizePreference(EU, "42.5"), "adidas:men", ["42 2/3"]),
        (SizePreference(EU, "42 2/3"), "nike:men", ["42.5"]),
        (SizePreference(EU, "41.5"), "nike:men", ["41.5"]),
        (SizePreference(US, "17"), "nike:men", ["US 17"]),
        (SizePreference(US, "5.5Y", Gender.KIDS), "adidas:kids", ["38"]),
        (SizePreference(US, "10C", Gender.KIDS), "nike:kids", ["10C"]),
        (SizePreference(US, "5.5"), "nike:kids", []),
        (SizePreference(EU, "38", Gender.KIDS), "nike:women", []),
        (SizePreference(clothing_size="2XL"), "clothing", ["XXL", "One size"]),
    ],
)
def test_preference_resolves_per_chart(
    bundled_charts: SizeCharts, preference: SizePreference, chart_id: str, expected_keys: list[str]
) -> None:
    assert bundled_charts.resolve_preference(preference)[chart_id] == expected_keys


def test_shoe_preference_says_nothing_about_clothing(bundled_charts: SizeCharts) -> None:
    assert "clothing" not in bundled_charts.resolve_preference(SizePreference(EU, "42"))


@pytest.mark.parametrize("system", SizeSystem)
def test_every_row_is_found_by_its_own_label(
    bundled_charts: SizeCharts, system: SizeSystem
) -> None:
    for chart in bundled_charts.charts:
        for row in [] if chart.is_clothing else chart.rows:
            preference = SizePreference(system, row.get_value(system), chart.gender)
            assert row.key in bundled_charts.resolve_in_chart(chart, preference)


@pytest.mark.parametrize(
    ("chart_id", "expected_keys"),
    [
        ("nike:men", ["US 3", "42", "42.5", "42 2/3", "US 17", "One size"]),
        ("nike:kids", ["4C", "10C", "32", "38"]),
        ("clothing", ["XXS", "S", "M", "L", "XXL", "US 2", "US 10", "W32"]),
    ],
)
def test_keys_sort_from_small_to_large(
    bundled_charts: SizeCharts, chart_id: str, expected_keys: list[str]
) -> None:
    assert bundled_charts.sort_size_keys(chart_id, reversed(expected_keys)) == expected_keys
