from typing import Annotated

from fastapi import APIRouter, Query

from lowtop.modules.sizes.chart import SizeChart
from lowtop.modules.sizes.charts import CLOTHING_CHART_ID, SizeCharts, describe_row
from lowtop.modules.sizes.dependencies import Charts, RequestedSize
from lowtop.modules.sizes.schemas import (
    SizeChartResponse,
    SizeConversion,
    SizePreference,
    SizeSystem,
)
from lowtop.shared.errors import NotFoundError
from lowtop.shared.schemas import Page, ShortText, SizeKey

router = APIRouter(prefix="/size-charts", tags=["sizes"])


@router.get("")
async def list_size_charts(charts: Charts, preference: RequestedSize) -> Page[SizeChartResponse]:
    """Every chart, with the rows that match the requested size."""
    keys_by_chart_id = charts.resolve_preference(preference)
    items = []
    for chart in charts.charts:
        keys = keys_by_chart_id.get(CLOTHING_CHART_ID if chart.is_clothing else chart.id, [])
        items.append(
            SizeChartResponse(
                id=chart.id,
                brand=chart.brand,
                gender=chart.gender,
                is_clothing=chart.is_clothing,
                is_generic=chart.is_generic,
                rows=[describe_row(chart, row) for row in chart.rows],
                preferred_keys=[key for key in keys if key in chart.rows_by_key],
            )
        )
    return Page(items=items)


@router.get("/conversion")
async def convert_size(
    charts: Charts,
    source_chart_id: Annotated[ShortText, Query(alias="sourceChartId")],
    target_chart_id: Annotated[ShortText, Query(alias="targetChartId")],
    size_key: Annotated[SizeKey, Query(alias="sizeKey")],
    system: SizeSystem = SizeSystem.EU,
) -> SizeConversion:
    """Find a shoe size in another chart: by its number in `system`, and by its length."""
    source_chart = _get_shoe_chart(charts, source_chart_id)
    target_chart = _get_shoe_chart(charts, target_chart_id)
    source_row = source_chart.rows_by_key.get(size_key)
    if source_row is None:
        raise NotFoundError("size_not_found", f"Chart {source_chart.id} has no size {size_key!r}.")
    preference = SizePreference(system, source_row.get_value(system), source_chart.gender)
    keys = charts.resolve_in_chart(target_chart, preference)
    return SizeConversion(
        source=describe_row(source_chart, source_row),
        matches=[describe_row(target_chart, row) for row in target_chart.rows if row.key in keys],
        length_matches=[
            describe_row(target_chart, row)
            for row in target_chart.find_rows_by_length(source_row.cm)
        ],
    )


def _get_shoe_chart(charts: SizeCharts, chart_id: str) -> SizeChart:
    chart = charts.find_shoe_chart(chart_id)
    if chart is None:
        raise NotFoundError("size_chart_not_found", f"No shoe chart has the id {chart_id!r}.")
    return chart
