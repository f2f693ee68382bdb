from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from lowtop.modules.catalog import service
from lowtop.modules.catalog.identifiers import normalize_barcode
from lowtop.modules.catalog.models import Category
from lowtop.modules.catalog.schemas import BarcodeMatch, BrandSummary, UnknownBarcode
from lowtop.shared.dependencies import ReadSession
from lowtop.shared.errors import ApiError
from lowtop.shared.schemas import Page

router = APIRouter(tags=["catalog"])


@router.get(
    "/barcodes/{code}",
    response_model=BarcodeMatch,
    responses={HTTPStatus.NOT_FOUND.value: {"model": UnknownBarcode}},
)
def get_barcode(code: str, session: ReadSession) -> BarcodeMatch | JSONResponse:
    """Find the product and size of a UPC-A or EAN-13 code."""
    barcode = normalize_barcode(code) if len(code) in (12, 13) else None
    if barcode is None:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "barcode_invalid",
            "code must be 12 or 13 digits with a valid check digit.",
        )
    if match := service.find_barcode_match(session, barcode):
        return match
    body = UnknownBarcode(
        code="barcode_not_found",
        message=f"No product has the barcode {code}.",
        title=service.find_unmatched_title(session, barcode),
    )
    return JSONResponse(body.model_dump(), HTTPStatus.NOT_FOUND)


@router.get("/brands")
def list_brands(session: ReadSession, category: Category | None = None) -> Page[BrandSummary]:
    return Page(items=service.list_brands(session, category))
