"""The Deals list."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from sqlalchemy import RowMapping
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Category
from lowtop.modules.deals.models import PARTS_PER_MILLION
from lowtop.modules.deals.queries import LATEST_DATE_QUERY, PAGE_QUERY, PAGE_SIZE
from lowtop.modules.deals.schemas import DealItem, DealPage
from lowtop.modules.offers.best_offers import build_ranking_parameters
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.shared.clock import get_madrid_date


@dataclass(frozen=True)
class DealRequest:
    country: str
    category: Category | None
    size: SizePreference
    is_size_filtered: bool
    cursor: str | None


def list_deals(
    session: Session, request: DealRequest, charts: SizeCharts, now: datetime
) -> DealPage:
    """Return one page of a day's deals, largest fall first, with one item for each offer."""
    today = get_madrid_date(now)
    parameters = build_ranking_parameters(charts, request.size, request.country, now)
    if request.cursor:
        date_ordinal, drop_ppm, offer_id = map(int, request.cursor.split("-"))
        deal_date = date.fromordinal(date_ordinal)
    else:
        latest_date = session.connection().scalar(
            LATEST_DATE_QUERY, {**parameters, "deal_date": today}
        )
        deal_date, drop_ppm, offer_id = latest_date or today, PARTS_PER_MILLION + 1, 0

    parameters |= {
        "deal_date": deal_date,
        "cursor_drop_ppm": drop_ppm,
        "cursor_offer_id": offer_id,
        "categories": [request.category] if request.category else list(Category),
        "is_size_filtered": request.is_size_filtered,
    }
    rows = session.connection().execute(PAGE_QUERY, parameters).mappings().all()
    items = [_build_item(row, charts, parameters) for row in rows[:PAGE_SIZE]]
    return DealPage(
        items=items,
        next_cursor=_build_cursor(deal_date, rows[PAGE_SIZE - 1]) if rows[PAGE_SIZE:] else None,
        date=deal_date,
        is_today=deal_date == today,
    )


def _build_cursor(deal_date: date, row: RowMapping) -> str:
    return f"{deal_date.toordinal()}-{row['drop_ppm']}-{row['offer_id']}"


def _build_item(row: RowMapping, charts: SizeCharts, parameters: dict[str, Any]) -> DealItem:
    chart_id, size_keys = row["size_chart_id"], row["size_keys"]
    requested_keys = parameters["size_keys_by_chart"].get(chart_id, ())
    matching_keys = [key for key in requested_keys if key in size_keys]
    size_key = (matching_keys or charts.sort_size_keys(chart_id, size_keys))[0]
    has_rate = row["rate"] is not None
    return DealItem.model_validate(
        {
            "offer_id": str(row["offer_id"]),
            "product": dict(row),
            "shop": {"slug": row["shop_slug"], "name": row["shop_name"]},
            "old_price_cents": row["old_converted" if has_rate else "old_price_cents"],
            "new_price_cents": row["new_converted" if has_rate else "new_price_cents"],
            "currency": row["display_currency" if has_rate else "shop_currency"],
            "shop_price_cents": row["new_price_cents"],
            "shop_currency": row["shop_currency"],
            "drop_pct": round(100 * row["drop_ppm"] / PARTS_PER_MILLION, 2),
            "date": parameters["deal_date"],
            "size": charts.describe_size(chart_id, size_key),
            "size_count": len(size_keys),
            "is_in_requested_size": bool(matching_keys),
        }
    )
