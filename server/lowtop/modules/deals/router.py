from typing import Annotated

from fastapi import APIRouter, Query

from lowtop.modules.catalog.models import Category
from lowtop.modules.deals import listing
from lowtop.modules.deals.schemas import DealCursor, DealPage
from lowtop.modules.sizes.dependencies import Charts, RequestedSize
from lowtop.shared.countries import DEFAULT_COUNTRY, CountryCode
from lowtop.shared.dependencies import Now, ReadSession

router = APIRouter(tags=["deals"])


@router.get("/deals")
def list_deals(
    session: ReadSession,
    charts: Charts,
    size: RequestedSize,
    now: Now,
    country: CountryCode = DEFAULT_COUNTRY,
    category: Category | None = None,
    my_size_only: Annotated[bool, Query(alias="mySizeOnly")] = False,
    cursor: DealCursor | None = None,
) -> DealPage:
    """Today's price drops by percentage. Before today's first drop, those of the latest day."""
    request = listing.DealRequest(country, category, size, my_size_only, cursor)
    return listing.list_deals(session, request, charts, now)
