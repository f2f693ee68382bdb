from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy.orm import Session

from lowtop.modules.admin import corrections
from lowtop.modules.admin.corrections import CorrectableField, Correction
from lowtop.modules.admin.forms import Form, SubmittedImageForm, apply_product_image
from lowtop.modules.admin.rendering import Notice, Offset, redirect_to, render_page
from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.service import get_product
from lowtop.modules.ingest.duplicates import merge_products
from lowtop.modules.offers import search
from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.modules.sizes.service import load_size_charts
from lowtop.shared.countries import DEFAULT_COUNTRY
from lowtop.shared.dependencies import AppSettings, DbSession, Now
from lowtop.shared.schemas import NO_NUL_PATTERN, Page

router = APIRouter()

SearchText = Annotated[str, Query(max_length=200, pattern=NO_NUL_PATTERN)]


@router.get("/products")
def show_products(
    request: Request, session: DbSession, now: Now, query: SearchText = "", offset: Offset = 0
) -> Response:
    results = _search_products(session, query, offset, now)
    return render_page(
        request,
        "products.html",
        results=results,
        query=query,
        offset=offset,
        page_size=search.PAGE_SIZE,
    )


@router.get("/products/{product_id}")
def show_product(product_id: UUID, request: Request, session: DbSession) -> Response:
    product = get_product(session, product_id)
    form = Form({name: str(getattr(product, name) or "") for name in Correction.model_fields})
    return _render_product(request, product, form)


@router.post("/products/{product_id}")
def submit_correction(
    product_id: UUID,
    request: Request,
    form: SubmittedImageForm,
    session: DbSession,
    settings: AppSettings,
) -> Response:
    product = get_product(session, product_id)
    apply_product_image(form, settings.public_url)
    correction = form.validate(Correction)
    if correction is None or form.errors:
        return _render_product(request, product, form)
    corrections.correct_product(session, product, correction)
    return redirect_to(f"/products/{product.id}", Notice.SAVED)


@router.post("/products/{product_id}/corrections/{field_name}/delete")
def delete_correction(
    product_id: UUID, field_name: CorrectableField, session: DbSession
) -> Response:
    product = get_product(session, product_id)
    corrections.remove_correction(session, product, field_name)
    return redirect_to(f"/products/{product.id}", Notice.CORRECTION_REMOVED)


@router.get("/products/{product_id}/merge")
def show_merge_candidates(
    product_id: UUID, request: Request, session: DbSession, now: Now, query: SearchText = ""
) -> Response:
    product = get_product(session, product_id)
    query = query or f"{product.brand} {product.model}"
    results = _search_products(session, query, 0, now)
    candidates = [candidate for candidate in results.items if candidate.id != product.id]
    return render_page(request, "merge.html", product=product, query=query, candidates=candidates)


@router.get("/products/{product_id}/merge/{target_id}")
def show_merge_confirmation(
    product_id: UUID, target_id: UUID, request: Request, session: DbSession
) -> Response:
    source, target = get_product(session, product_id), get_product(session, target_id)
    return render_page(request, "merge_confirmation.html", source=source, target=target)


@router.post("/products/{product_id}/merge/{target_id}")
def submit_merge(product_id: UUID, target_id: UUID, session: DbSession, now: Now) -> Response:
    target = merge_products(session, product_id, target_id, now)
    return redirect_to(f"/products/{target.id}", Notice.MERGED)


def _search_products(
    session: Session, text: str, offset: int, now: datetime
) -> Page[PricedProduct]:
    request = search.SearchRequest(text, None, False, SizePreference(), DEFAULT_COUNTRY, offset)
    return search.search_products(session, request, load_size_charts(session), now)


def _render_product(request: Request, product: Product, form: Form) -> Response:
    return render_page(
        request, "product.html", status_code=form.status_code, product=product, form=form
    )
