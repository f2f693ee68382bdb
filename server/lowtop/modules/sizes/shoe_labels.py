"""Resolves the measurements of a shoe's size label against its chart."""

from lowtop.modules.sizes.chart import SizeChart
from lowtop.modules.sizes.charts import SizeCharts, build_own_key
from lowtop.modules.sizes.errors import AmbiguousSizeError, InvalidSizeError
from lowtop.modules.sizes.labels import Measurement
from lowtop.modules.sizes.schemas import Gender, SizeSystem, normalize_shoe_size
from lowtop.modules.sizes.values import (
    MAX_US_UK_SIZE,
    MIN_EU_SIZE,
    get_sort_key,
    is_third,
    parse_number,
)


def resolve_measurements(
    charts: SizeCharts,
    chart: SizeChart,
    measurements: list[Measurement],
    default_system: SizeSystem,
    label: str,
) -> str | None:
    """Return the one size key that fits all `measurements`, or None for a label such as `42/43`."""
    sizes = _select_sizes(chart, measurements)
    if not sizes:
        return _resolve_length(chart, measurements[0], label) if measurements else None
    systems = [_infer_systems(size, default_system) for size in sizes]
    if len(set(zip(systems, (size.gender for size in sizes), strict=True))) < len(sizes):
        return None
    candidate_lists = [
        [key for system in size_systems for key in _find_keys(charts, chart, size, system)]
        for size, size_systems in zip(sizes, systems, strict=True)
    ]
    if (SizeSystem.EU,) in systems:
        eu_index = systems.index((SizeSystem.EU,))
        eu_key = normalize_shoe_size(SizeSystem.EU, sizes[eu_index].number)
        # The shop's own conversions outrank the generic chart, so they are not checked against it.
        if chart.is_generic or not candidate_lists[eu_index]:
            return eu_key
        if len(sizes) == 1:
            return candidate_lists[0][0]
    elif len(sizes) == 1 and len(systems[0]) > 1 and not candidate_lists[0]:
        raise AmbiguousSizeError(label, [f"{system} {sizes[0].number}" for system in systems[0]])
    candidate_sets = [set(candidates) for candidates in candidate_lists if candidates]
    if not candidate_sets:
        size, system = sizes[0], systems[0][0]
        value = normalize_shoe_size(system, size.number + size.kids_suffix)
        is_other_gender = size.gender not in (None, chart.gender) and not size.kids_suffix
        return None if is_other_gender else build_own_key(system, value, chart.gender)
    keys = set.intersection(*candidate_sets) or set.union(*candidate_sets)
    if chart.is_generic and all(len(size_systems) == 1 for size_systems in systems):
        return _find_most_common_key(chart, keys)
    if len(keys) > 1:
        raise AmbiguousSizeError(label, sorted(keys, key=get_sort_key))
    return keys.pop()


def _select_sizes(chart: SizeChart, measurements: list[Measurement]) -> list[Measurement]:
    """Drop lengths, and the half of a dual label (`M 10 / W 11.5`) that is for another gender."""
    sizes = [measurement for measurement in measurements if not measurement.is_length]
    if any(size.gender == chart.gender for size in sizes):
        return [size for size in sizes if size.gender in (None, chart.gender)]
    if len({size.gender for size in sizes} - {None}) > 1:
        return sizes[:1]
    kids_sizes = [size for size in sizes if size.kids_suffix]
    return kids_sizes[:1] or sizes


def _infer_systems(size: Measurement, default_system: SizeSystem) -> tuple[SizeSystem, ...]:
    """Return the systems that `size` can be in. A bare 42 is EU; a bare 9 is never EU."""
    if size.system is not None:
        return (size.system,)
    number = parse_number(size.number)
    if number is None:
        raise InvalidSizeError(f"{size.number!r} is not a whole, half or third size")
    if size.kids_suffix:
        return (SizeSystem.US,)
    if number > MAX_US_UK_SIZE:
        return (SizeSystem.EU,)
    if default_system != SizeSystem.EU:
        return (default_system,)
    if size.gender in (Gender.MEN, Gender.WOMEN):
        return (SizeSystem.US,)
    return (SizeSystem.EU,) if number > MIN_EU_SIZE else (SizeSystem.US, SizeSystem.UK)


def _find_keys(
    charts: SizeCharts, chart: SizeChart, size: Measurement, system: SizeSystem
) -> list[str]:
    """Return the keys of `chart` that `size` can mean in `system`, most likely first."""
    if system == SizeSystem.EU:
        return _find_eu_keys(chart, normalize_shoe_size(system, size.number))
    value = normalize_shoe_size(system, size.number)
    gender = size.gender or chart.gender
    if (gender == Gender.KIDS) != (chart.gender == Gender.KIDS):
        return []
    rows = charts.get_related_chart(chart, gender).find_rows(
        system, value + size.kids_suffix if system == SizeSystem.US else value
    )
    return [own.key if (own := chart.find_nearest_row(row.key)) else row.key for row in rows]


def _find_eu_keys(chart: SizeChart, eu_key: str) -> list[str]:
    """Shops round the thirds of adidas and others: 43 stands for 43⅓, and 42.5 for 42⅔."""
    if eu_key in chart.rows_by_key:
        return [eu_key]
    eu_size = parse_number(eu_key)
    if eu_size is None or is_third(eu_size) or not chart.uses_thirds:
        return []
    return [row.key for row in chart.find_rows_near(eu_size)]


def _find_most_common_key(generic_chart: SizeChart, keys: set[str]) -> str:
    """Pick the EU size that most brands give the label. The result is shown as approximate."""
    rows = generic_chart.rows_by_key
    return max(
        sorted(keys, key=get_sort_key), key=lambda key: rows[key].source_count if key in rows else 0
    )


def _resolve_length(chart: SizeChart, measurement: Measurement, label: str) -> str:
    cm = measurement.number.replace(",", ".").removesuffix(".0")
    keys = [row.key for row in chart.find_rows_by_length(cm)]
    if len(keys) > 1:
        raise AmbiguousSizeError(label, keys)
    return keys[0] if keys else f"{cm} cm"
