from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from lowtop.modules.offers.schemas import PricedProduct
from lowtop.shared.schemas import ApiModel


class TextSpan(ApiModel):
    text: str
    is_bold: bool = False
    is_italic: bool = False
    is_code: bool = False
    url: str | None = None
    """An http(s) address."""
    product_id: UUID | None = None
    """Set when `text` is the name of a product."""


class TextBlock(ApiModel):
    type: Literal["heading", "subheading", "paragraph", "quote"]
    spans: list[TextSpan]


class ListItemBlock(ApiModel):
    type: Literal["listItem"] = "listItem"
    depth: int
    """0 in the outermost list."""
    marker: str
    """`•`, `1.`, or empty for a further paragraph of the same item."""
    spans: list[TextSpan]


class ImageBlock(ApiModel):
    type: Literal["image"] = "image"
    url: str
    description: str


class ProductBlock(ApiModel):
    type: Literal["product"] = "product"
    product: PricedProduct


class DividerBlock(ApiModel):
    type: Literal["divider"] = "divider"


Block = Annotated[
    TextBlock | ListItemBlock | ImageBlock | ProductBlock | DividerBlock,
    Field(discriminator="type"),
]


class ArticleSummary(ApiModel):
    id: UUID
    slug: str
    title: str
    summary: str
    cover_url: str | None
    published_at: datetime
    reading_minutes: int


class ArticleDetail(ArticleSummary):
    body: list[Block]
