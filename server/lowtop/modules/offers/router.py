from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from lowtop.modules.catalog.models import Category
from lowtop.modules.catalog.service import get_product as get_catalog_product
from lowtop.modules.offers import colourways, search
from lowtop.modules.offers.product_detail import build_product_detail
from lowtop.modules.offers.schemas import Colourway, PricedProduct, ProductDetail
from lowtop.modules.sizes.dependencies import Charts, RequestedSize
from lowtop.shared.countries import DEFAULT_COUNTRY, CountryCode
from lowtop.shared.dependencies import Now, ReadSession
from lowtop.shared.responses import build_etag_response
from lowtop.shared.schemas import NO_NUL_PATTERN, OffsetCursor, Page, SizeKey

router = APIRouter(tags=["products"])

RequestedSizeKey = Annotated[SizeKey | None, Query(alias="sizeKey")]


@router.get("/products")
def search_products(
    session: ReadSession,
    charts: Charts,
    size: RequestedSize,
    now: Now,
    query: Annotated[str, Query(max_length=200, pattern=NO_NUL_PATTERN)] = "",
    country: CountryCode = DEFAULT_COUNTRY,
    category: Category | None = None,
    my_size_only: Annotated[bool, Query(alias="mySizeOnly")] = False,
    cursor: OffsetCursor = "0",
) -> Page[PricedProduct]:
    """Search by brand, model, style code or barcode. An empty query lists popular products."""
    request = search.SearchRequest(query, category, my_size_only, size, country, int(cursor))
    return search.search_products(session, request, charts, now)


@router.get("/products/{product_id}", response_model=ProductDetail)
def get_product(
    product_id: UUID,
    request: Request,
    session: ReadSession,
    charts: Charts,
    size: RequestedSize,
    now: Now,
    size_key: RequestedSizeKey = None,
    country: CountryCode = DEFAULT_COUNTRY,
) -> Response:
    """The offers, rankings and history of every size. A merged product answers as its target."""
    product = get_catalog_product(session, product_id)
    detail = build_product_detail(session, product, charts, size, size_key, country, now)
    return build_etag_response(request, detail)


@router.get("/products/{product_id}/colourways")
def list_colourways(
    product_id: UUID,
    session: ReadSession,
    now: Now,
    size_key: RequestedSizeKey = None,
    country: CountryCode = DEFAULT_COUNTRY,
) -> Page[Colourway]:
    """Colourway prices in `sizeKey`, or in any size without it."""
    product = get_catalog_product(session, product_id)
    size_keys = [size_key] if size_key else None
    return Page(items=colourways.list_colourways(session, product, size_keys, country, now))
