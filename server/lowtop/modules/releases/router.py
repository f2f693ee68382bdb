from fastapi import APIRouter

from lowtop.modules.releases import service
from lowtop.modules.releases.schemas import Release
from lowtop.modules.sizes.dependencies import Charts
from lowtop.shared.countries import DEFAULT_COUNTRY, CountryCode
from lowtop.shared.dependencies import Now, ReadSession
from lowtop.shared.schemas import OffsetCursor, Page

router = APIRouter(tags=["releases"])


@router.get("/releases")
def list_releases(
    session: ReadSession,
    charts: Charts,
    now: Now,
    country: CountryCode = DEFAULT_COUNTRY,
    cursor: OffsetCursor = "0",
) -> Page[Release]:
    """The products released today or later, by date."""
    return service.list_releases(session, charts, country, int(cursor), now)
