from typing import Annotated

from fastapi import Depends, Query
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError
from starlette.requests import HTTPConnection

from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.errors import InvalidSizeError
from lowtop.modules.sizes.schemas import Gender, SizePreference, SizeSystem, normalize_shoe_size
from lowtop.modules.sizes.service import get_cached_charts, load_size_charts
from lowtop.modules.sizes.values import normalize_letter_size
from lowtop.shared.dependencies import AppContext, get_context

MAX_SIZE_LENGTH = 20


async def get_requested_size(
    system: Annotated[SizeSystem, Query(alias="sizeSystem")] = SizeSystem.EU,
    size: Annotated[
        str | None, Query(max_length=MAX_SIZE_LENGTH, description="A shoe size in `sizeSystem`.")
    ] = None,
    gender: Annotated[Gender, Query(alias="sizeGender")] = Gender.MEN,
    clothing_size: Annotated[
        str | None, Query(alias="clothingSize", max_length=MAX_SIZE_LENGTH)
    ] = None,
) -> SizePreference:
    parameter_name = "size"
    try:
        value = normalize_shoe_size(system, size) if size else None
        parameter_name = "clothingSize"
        letter_size = normalize_letter_size(clothing_size) if clothing_size else None
    except InvalidSizeError as error:
        detail = {"type": "value_error", "loc": ("query", parameter_name), "msg": str(error)}
        raise RequestValidationError([detail]) from None
    return SizePreference(system, value, gender, letter_size)


async def get_charts(connection: HTTPConnection) -> SizeCharts:
    """Use no session unless the cache has expired, so that any kind of route can depend on this."""
    context = get_context(connection)
    if (charts := get_cached_charts(context.read_engine.url)) is not None:
        return charts
    return await run_in_threadpool(_load_charts, context)


def _load_charts(context: AppContext) -> SizeCharts:
    with context.read_session_factory() as session:
        return load_size_charts(session)


RequestedSize = Annotated[SizePreference, Depends(get_requested_size)]
Charts = Annotated[SizeCharts, Depends(get_charts)]
