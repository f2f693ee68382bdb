from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Barcode, Category, Product, UnmatchedBarcode
from lowtop.modules.catalog.schemas import BarcodeMatch, BrandSummary, ProductSummary
from lowtop.shared.errors import NotFoundError

MAX_BRAND_COUNT = 200

# Select these for `ProductSummary.model_validate(row)`: rows load faster than `Product` objects.
SUMMARY_COLUMNS = [Product.__table__.c[name] for name in ProductSummary.model_fields]

PRODUCT_QUERY = select(Product).where(Product.id == bindparam("product_id"))
BARCODE_QUERY = (
    select(Barcode.size_key, *SUMMARY_COLUMNS)
    .join_from(Barcode, Product)
    .where(Barcode.code == bindparam("code"))
)


def get_product(session: Session, product_id: UUID) -> Product:
    """Return the product, or the one that it was merged into. Raise NotFoundError otherwise."""
    product = session.scalar(PRODUCT_QUERY, {"product_id": product_id})
    if product is None:
        raise NotFoundError("product_not_found", f"No product has the id {product_id}.")
    return get_product(session, product.merged_into_id) if product.merged_into_id else product


def find_barcode_match(session: Session, code: str) -> BarcodeMatch | None:
    row = session.connection().execute(BARCODE_QUERY, {"code": code}).first()
    if row is None:
        return None
    product = ProductSummary.model_validate(row._asdict())
    return BarcodeMatch(product_id=product.id, size=row.size_key, product=product)


def find_unmatched_title(session: Session, code: str) -> str | None:
    return session.scalar(select(UnmatchedBarcode.title).where(UnmatchedBarcode.code == code))


def list_brands(session: Session, category: Category | None) -> list[BrandSummary]:
    """Return the brands that have the most products, largest first."""
    statement = (
        select(Product.brand, func.count())
        .where(Product.merged_into_id.is_(None))
        .group_by(Product.brand)
        .order_by(func.count().desc(), Product.brand)
        .limit(MAX_BRAND_COUNT)
    )
    if category:
        statement = statement.where(Product.category == category)
    return [
        BrandSummary(name=brand, product_count=product_count)
        for brand, product_count in session.execute(statement)
    ]
