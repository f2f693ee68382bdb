"""One size chart, and the generic chart that is derived from the brands' charts."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from fractions import Fraction

from lowtop.modules.sizes.schemas import Gender, SizeSystem
from lowtop.modules.sizes.values import get_sort_key, is_third, parse_number

GENERIC_SLUG = "generic"
_EU_TOLERANCE = Fraction(1, 3)


@dataclass(frozen=True, slots=True)
class ChartRow:
    key: str
    eu: str
    us: str
    uk: str
    cm: str | None
    # The number of brand charts that agree with a row of the generic chart.
    source_count: int = 1

    def get_value(self, system: SizeSystem) -> str:
        return {SizeSystem.EU: self.eu, SizeSystem.US: self.us, SizeSystem.UK: self.uk}[system]


class SizeChart:
    def __init__(
        self,
        slug: str,
        brand: str,
        gender: Gender,
        rows: Iterable[ChartRow],
        is_clothing: bool = False,
    ) -> None:
        self.id = f"{slug}:{gender}"
        self.slug = slug
        self.brand = brand
        self.gender = gender
        self.is_clothing = is_clothing
        self.is_generic = slug == GENERIC_SLUG
        self.rows = sorted(rows, key=lambda row: get_sort_key(row.key))
        self.rows_by_key = {row.key: row for row in self.rows}
        self._rows_by_eu_size = {
            eu_size: row for row in self.rows if (eu_size := parse_number(row.key)) is not None
        }
        self.uses_thirds = not self.is_generic and any(map(is_third, self._rows_by_eu_size))

    def find_rows(self, system: SizeSystem, value: str) -> list[ChartRow]:
        """Return the rows labelled `value` in `system`: several where the label repeats."""
        if self.gender == Gender.KIDS and system == SizeSystem.US and value[-1].isdigit():
            value += "Y"
        return [row for row in self.rows if row.get_value(system) == value]

    def find_rows_near(self, eu_size: Fraction) -> list[ChartRow]:
        """Return the rows within one third of `eu_size`: nearest first, then larger first."""
        sizes = [size for size in self._rows_by_eu_size if abs(size - eu_size) <= _EU_TOLERANCE]
        sizes.sort(key=lambda size: (abs(size - eu_size), -size))
        return [self._rows_by_eu_size[size] for size in sizes]

    def find_nearest_row(self, eu_key: str) -> ChartRow | None:
        """Return the row of `eu_key`, else the nearest one within one third."""
        if eu_key in self.rows_by_key:
            return self.rows_by_key[eu_key]
        eu_size = parse_number(eu_key)
        return None if eu_size is None else next(iter(self.find_rows_near(eu_size)), None)

    def find_rows_by_length(self, cm: str | None) -> list[ChartRow]:
        return [row for row in self.rows if cm is not None and row.cm == cm]


def build_generic_chart(gender: Gender, brand_charts: Iterable[SizeChart]) -> SizeChart:
    """Give each EU size its most common US and UK value. The smaller value wins a tie."""
    rows_by_key: defaultdict[str, list[ChartRow]] = defaultdict(list)
    for chart in brand_charts:
        if chart.gender == gender and not chart.is_clothing:
            for row in chart.rows:
                rows_by_key[row.key].append(row)
    generic_rows = []
    for key, rows in rows_by_key.items():
        us, source_count = _find_most_common(row.us for row in rows)
        uk, _ = _find_most_common(row.uk for row in rows)
        generic_rows.append(ChartRow(key, key, us, uk, None, source_count))
    return SizeChart(GENERIC_SLUG, "Other brands", gender, generic_rows)


def _find_most_common(values: Iterable[str]) -> tuple[str, int]:
    return Counter(sorted(values, key=get_sort_key)).most_common(1)[0]
