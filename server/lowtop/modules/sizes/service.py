"""Loads, caches and imports size charts."""

import time
from collections import Counter, defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from sqlalchemy import URL, Row, delete, select, text, tuple_
from sqlalchemy.orm import Session

from lowtop.modules.sizes.chart import ChartRow, SizeChart
from lowtop.modules.sizes.chart_file import read_chart_file
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.models import SizeChartRow
from lowtop.modules.sizes.schemas import Gender

BUNDLED_CHARTS_PATH = Path(__file__).with_name("size_charts.csv")
CACHE_TTL_SECONDS = 60


@dataclass(frozen=True, slots=True)
class _CacheEntry:
    rows: list[Row[Any]]
    charts: SizeCharts
    expiry_time: float


_cache_by_database: dict[URL, _CacheEntry] = {}


def get_cached_charts(database_url: URL) -> SizeCharts | None:
    entry = _cache_by_database.get(database_url)
    return entry.charts if entry and time.monotonic() < entry.expiry_time else None


def load_size_charts(session: Session) -> SizeCharts:
    """Return the charts, querying at most once in `CACHE_TTL_SECONDS` per process."""
    database_url = session.get_bind().engine.url
    if (charts := get_cached_charts(database_url)) is not None:
        return charts
    query = select(SizeChartRow.__table__).order_by(SizeChartRow.chart_id, SizeChartRow.size_key)
    rows = list(session.execute(query))
    entry = _cache_by_database.get(database_url)
    # Unchanged rows keep their SizeCharts, and with it every memoised result.
    charts = entry.charts if entry and entry.rows == rows else build_size_charts(rows)
    if rows:
        expiry_time = time.monotonic() + CACHE_TTL_SECONDS
        _cache_by_database[database_url] = _CacheEntry(rows, charts, expiry_time)
    return charts


def clear_chart_cache() -> None:
    _cache_by_database.clear()


def build_size_charts(rows: list[Row[Any]] | list[SizeChartRow]) -> SizeCharts:
    rows_by_chart_id: defaultdict[str, list[Row[Any] | SizeChartRow]] = defaultdict(list)
    for row in rows:
        rows_by_chart_id[row.chart_id].append(row)
    charts = []
    for chart_id, stored_rows in rows_by_chart_id.items():
        slug, gender = chart_id.split(":")
        chart_rows = [ChartRow(row.size_key, row.eu, row.us, row.uk, row.cm) for row in stored_rows]
        first_row = stored_rows[0]
        charts.append(
            SizeChart(slug, first_row.brand, Gender(gender), chart_rows, first_row.is_clothing)
        )
    return SizeCharts(charts)


def import_bundled_charts(session: Session) -> None:
    """Load the bundled charts, leaving alone each chart that an operator has imported into."""
    _lock_charts(session)
    imported_chart_ids = set(
        session.scalars(select(SizeChartRow.chart_id).where(~SizeChartRow.is_bundled))
    )
    session.execute(delete(SizeChartRow).where(SizeChartRow.chart_id.not_in(imported_chart_ids)))
    rows = read_chart_file(BUNDLED_CHARTS_PATH, is_bundled=True)
    _insert_rows(session, [row for row in rows if row.chart_id not in imported_chart_ids])


def import_chart_file(session: Session, path: Path, should_replace: bool = False) -> Counter[str]:
    """Add or update the rows in `path`, and return their count by chart id.

    With `should_replace`, the other rows of the charts in the file are deleted.
    """
    rows = read_chart_file(path, is_bundled=False)
    row_counts = Counter(row.chart_id for row in rows)
    _lock_charts(session)
    if should_replace:
        is_superseded = SizeChartRow.chart_id.in_(row_counts)
    else:
        row_ids = [(row.chart_id, row.size_key) for row in rows]
        is_superseded = tuple_(SizeChartRow.chart_id, SizeChartRow.size_key).in_(row_ids)
    session.execute(delete(SizeChartRow).where(is_superseded))
    _insert_rows(session, rows)
    return row_counts


def _lock_charts(session: Session) -> None:
    """Serialise imports, such as two processes that migrate at once. Readers are not blocked."""
    session.execute(text(f"LOCK TABLE {SizeChartRow.__tablename__} IN EXCLUSIVE MODE"))


def _insert_rows(session: Session, rows: list[SizeChartRow]) -> None:
    session.bulk_save_objects(rows)
    clear_chart_cache()
