from datetime import date
from uuid import UUID

from lowtop.modules.catalog.models import Category
from lowtop.modules.sizes.schemas import Gender
from lowtop.shared.schemas import ApiModel


class ProductSummary(ApiModel):
    id: UUID
    style_code: str | None
    brand: str
    model: str
    colourway: str
    category: Category
    gender: Gender
    size_chart_id: str
    image_url: str | None
    release_date: date | None


class BarcodeMatch(ApiModel):
    product_id: UUID
    size: str
    """The product's size key."""
    product: ProductSummary


class UnknownBarcode(ApiModel):
    code: str
    message: str
    title: str | None
    """The title of a feed row that has this barcode and matched no product."""


class BrandSummary(ApiModel):
    name: str
    product_count: int
