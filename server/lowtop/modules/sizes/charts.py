"""The set of all size charts: chart selection, labels and preference resolution."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from lowtop.modules.sizes.chart import GENERIC_SLUG, ChartRow, SizeChart, build_generic_chart
from lowtop.modules.sizes.errors import InvalidSizeError
from lowtop.modules.sizes.schemas import (
    Gender,
    SizeLabels,
    SizePreference,
    SizeSystem,
    normalize_shoe_size,
)
from lowtop.modules.sizes.values import ONE_SIZE, get_sort_key, parse_letter_size, parse_number

CLOTHING_CHART_ID = "clothing"

# Brands that use another brand's chart unless they have their own.
_BRAND_ALIASES = {"jordan": "nike", "air-jordan": "nike", "jordan-brand": "nike"}
# Further words by which a model's name identifies the product line of a chart.
_LINE_ALIASES = {"chuck-taylor": ("chuck", "chucks", "all-star", "ctas")}


def build_slug(name: str) -> str:
    unaccented_name = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", name))
    return "-".join(re.findall(r"[^\W_]+", unaccented_name.lower()))


def build_own_key(system: SizeSystem, value: str, gender: Gender) -> str:
    """Return the key of a shoe size that its chart lacks: `52`, `US 17`, `10C`."""
    if system == SizeSystem.EU:
        return value
    if system == SizeSystem.US and not value[-1].isdigit():
        return value
    if system == SizeSystem.US and gender == Gender.KIDS:
        return f"{value}Y" if get_sort_key(value)[1] < 8 else f"{value}C"
    return f"{system} {value}"


def describe_row(chart: SizeChart, row: ChartRow) -> SizeLabels:
    return SizeLabels(
        key=row.key,
        size_eu=row.eu,
        size_us=row.us,
        size_uk=row.uk,
        cm=row.cm,
        label=row.key if chart.is_clothing else None,
        is_approximate=chart.is_generic or chart.is_clothing,
    )


class SizeCharts:
    """An immutable snapshot of the charts. Results are memoised: callers must not mutate them."""

    def __init__(self, stored_charts: Iterable[SizeChart]) -> None:
        self.charts = sorted(stored_charts, key=lambda chart: chart.id)
        self.charts += [build_generic_chart(gender, self.charts) for gender in Gender]
        self._shoe_charts = {chart.id: chart for chart in self.charts if not chart.is_clothing}
        self.describe_size = lru_cache(maxsize=16384)(self._describe_size)
        self.resolve_preference = lru_cache(maxsize=2048)(self._resolve_preference)
        self._find_brand_slugs = lru_cache(maxsize=4096)(self._list_brand_slugs)

    def find_shoe_chart(self, chart_id: str) -> SizeChart | None:
        return self._shoe_charts.get(chart_id)

    def get_related_chart(self, chart: SizeChart, gender: Gender) -> SizeChart:
        """Return the same brand's chart for `gender`, else the generic one."""
        related_chart = self._shoe_charts.get(f"{chart.slug}:{gender}")
        return related_chart or self._shoe_charts[f"{GENERIC_SLUG}:{gender}"]

    def get_chart_id(self, brand: str, model: str, gender: Gender, is_clothing: bool) -> str:
        """Return the chart of the product line, else of the brand, else the generic one."""
        if is_clothing:
            return CLOTHING_CHART_ID
        for slug, line_words in self._find_brand_slugs(brand, gender):
            if not line_words or any(
                f"-{word}-" in f"-{build_slug(model)}-" for word in line_words
            ):
                return f"{slug}:{gender}"
        return f"{GENERIC_SLUG}:{gender}"

    def sort_size_keys(self, chart_id: str, keys: Iterable[str]) -> list[str]:
        """Order `keys` from the smallest size to the largest."""
        chart = self._shoe_charts.get(chart_id)
        sorted_keys = sorted(keys, key=get_sort_key)
        if chart is not None and chart.rows:
            sorted_keys.sort(key=lambda key: not _is_below_chart(chart, key))
        return sorted_keys

    def resolve_in_chart(self, chart: SizeChart, preference: SizePreference) -> list[str]:
        """Return the keys in the shoe chart `chart` that match the preferred shoe size."""
        if (chart.gender == Gender.KIDS) != (preference.gender == Gender.KIDS):
            return []
        try:
            value = normalize_shoe_size(preference.system, preference.value or "")
        except InvalidSizeError:
            return []
        if preference.system == SizeSystem.EU:
            eu_keys = [value]
        else:
            user_chart = self.get_related_chart(chart, preference.gender)
            eu_keys = [row.key for row in user_chart.find_rows(preference.system, value)]
        if not eu_keys and chart.gender == preference.gender:
            return [build_own_key(preference.system, value, chart.gender)]
        keys = (row.key if (row := chart.find_nearest_row(key)) else key for key in eu_keys)
        return list(dict.fromkeys(keys))

    def _resolve_preference(self, preference: SizePreference) -> dict[str, list[str]]:
        """Map chart ids to the matching size keys.

        A chart is absent when `preference` says nothing about it, and its list is empty when no
        size can match. A one-size garment matches every clothing size.
        """
        keys_by_chart_id = {}
        if preference.value:
            for chart in self._shoe_charts.values():
                keys_by_chart_id[chart.id] = self.resolve_in_chart(chart, preference)
        if preference.clothing_size:
            clothing_key = parse_letter_size(preference.clothing_size) or preference.clothing_size
            keys_by_chart_id[CLOTHING_CHART_ID] = [clothing_key, ONE_SIZE]
        return keys_by_chart_id

    def _describe_size(self, chart_id: str, size_key: str) -> SizeLabels:
        """Return the labels of `size_key`, using the generic chart for a row that a brand lacks."""
        label = size_key
        if (chart := self._shoe_charts.get(chart_id)) is not None:
            for source_chart in (chart, self._shoe_charts[f"{GENERIC_SLUG}:{chart.gender}"]):
                if size_key in source_chart.rows_by_key:
                    return describe_row(source_chart, source_chart.rows_by_key[size_key])
            if parse_number(size_key) is not None:
                label = f"{SizeSystem.EU} {size_key}"
        return SizeLabels(
            key=size_key,
            size_eu=size_key,
            size_us=label,
            size_uk=label,
            cm=None,
            label=label,
            is_approximate=False,
        )

    def _list_brand_slugs(self, brand: str, gender: Gender) -> list[tuple[str, tuple[str, ...]]]:
        """List the brand's chart slugs, most specific first, with the model words each needs."""
        brand_slug = build_slug(brand)
        slugs = [chart.slug for chart in self._shoe_charts.values() if chart.gender == gender]
        slugs.sort(key=len, reverse=True)
        candidates: list[tuple[str, tuple[str, ...]]] = []
        for name in dict.fromkeys([brand_slug, _BRAND_ALIASES.get(brand_slug, brand_slug)]):
            for slug in slugs:
                if slug.startswith(f"{name}-"):
                    line = slug.removeprefix(f"{name}-")
                    candidates.append((slug, (line, *_LINE_ALIASES.get(line, ()))))
                elif f"{name}-".startswith(f"{slug}-"):
                    candidates.append((slug, ()))
        return candidates


def _is_below_chart(chart: SizeChart, size_key: str) -> bool:
    """Whether an off-chart key such as `US 3` is smaller than the chart's first row."""
    system, _, value = size_key.partition(" ")
    if system not in (SizeSystem.US, SizeSystem.UK):
        return get_sort_key(size_key)[0] == 0
    first_value = chart.rows[0].get_value(SizeSystem(system))
    return get_sort_key(value)[1] < get_sort_key(first_value)[1]
