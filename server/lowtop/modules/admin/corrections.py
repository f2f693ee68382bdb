"""Staff's edits to the catalogue: releases that no shop lists yet, and corrected fields."""

from datetime import datetime
from typing import Literal

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtop.modules.admin.forms import ImageSource, Name, ReleaseDate
from lowtop.modules.catalog.identifiers import normalize_style_code
from lowtop.modules.catalog.models import Category, Product, ProductStyleCode
from lowtop.modules.ingest.locking import lock_catalog
from lowtop.modules.ingest.parsing.brands import get_brand_key, resolve_brand
from lowtop.modules.ingest.parsing.style_codes import parse_style_codes
from lowtop.modules.ingest.product_fields import refresh_products
from lowtop.modules.sizes.schemas import Gender
from lowtop.modules.sizes.service import load_size_charts

CorrectableField = Literal["model", "colourway", "image_url", "release_date"]


class Correction(BaseModel):
    model: Name
    colourway: Name = ""
    image_url: ImageSource | None = None
    release_date: ReleaseDate | None = None


class NewRelease(Correction):
    brand: Name
    style_code: Name = ""
    category: Category
    gender: Gender
    release_date: ReleaseDate


class InvalidStyleCodeError(ValueError):
    """The message is shown to staff."""


def create_release(session: Session, release: NewRelease, now: datetime) -> Product:
    """Brand and style code are stored as ingest would, so that a later feed row matches them."""
    lock_catalog(session)
    brand = resolve_brand(release.brand, release.model, shop_name="Lowtop") or release.brand
    codes = parse_style_codes(brand, release.style_code).codes
    if release.style_code and not codes:
        raise InvalidStyleCodeError("This does not look like a style code, such as DD1391-100.")
    code_keys = set(map(normalize_style_code, codes))
    for existing in session.scalars(
        select(Product).join(ProductStyleCode).where(ProductStyleCode.code.in_(code_keys))
    ):
        if get_brand_key(existing.brand) == get_brand_key(brand):
            name = f"{existing.model} {existing.colourway}".strip()
            raise InvalidStyleCodeError(f"{name} has this code. Set its date under Products.")

    is_clothing = release.category == Category.CLOTHING
    charts = load_size_charts(session)
    product = Product(
        **release.model_dump(exclude={"brand", "style_code"}),
        brand=brand,
        style_code="/".join(codes) or None,
        size_chart_id=charts.get_chart_id(brand, release.model, release.gender, is_clothing),
        corrected_fields=[name for name in Correction.model_fields if getattr(release, name)],
        created_at=now,
    )
    session.add(product)
    session.flush()
    session.add_all(
        ProductStyleCode(code=code, brand=brand, product_id=product.id) for code in code_keys
    )
    return product


def correct_product(session: Session, product: Product, correction: Correction) -> None:
    """Store the fields that differ, and mark them so that ingest leaves them alone."""
    _lock_product(session, product)
    changes = {name: value for name, value in correction if getattr(product, name) != value}
    for name, value in changes.items():
        setattr(product, name, value)
    product.corrected_fields = sorted({*product.corrected_fields, *changes})
    session.flush()
    refresh_products(session, [product.id])


def remove_correction(session: Session, product: Product, name: CorrectableField) -> None:
    _lock_product(session, product)
    if name == "release_date" and name in product.corrected_fields:
        # A feed only fills a release date that is unknown.
        product.release_date = None
    product.corrected_fields = [other for other in product.corrected_fields if other != name]
    session.flush()
    refresh_products(session, [product.id])


def _lock_product(session: Session, product: Product) -> None:
    lock_catalog(session)
    session.refresh(product)
