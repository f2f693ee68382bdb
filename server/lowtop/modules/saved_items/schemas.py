from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.offers.schemas import BestOffer
from lowtop.modules.saved_items.models import MAX_SAVED_ITEM_COUNT
from lowtop.modules.sizes.schemas import SizeLabels
from lowtop.shared.money import CurrencyCode
from lowtop.shared.schemas import ApiModel, Page, SizeKey

MAX_PRICE_CENTS = 2**31 - 1
MIN_SAVED_AT = datetime(2020, 1, 1, tzinfo=UTC)


class ShopPrice(ApiModel):
    cents: Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]
    currency: CurrencyCode


class NewSavedItem(ApiModel):
    product_id: UUID
    size_key: SizeKey | None = None
    """The size to compare prices in. Null: any size. Absent: the size in the query parameters."""


class RemovedSavedItem(ApiModel):
    """The fields of a deleted item that an undo puts back."""

    size_key: SizeKey | None
    saved_shop_price: ShopPrice | None
    saved_at: Annotated[AwareDatetime, Field(ge=MIN_SAVED_AT)]


class SavedProduct(ApiModel):
    id: UUID
    product_id: UUID
    product: ProductSummary
    size: SizeLabels | None
    saved_at: datetime
    saved_shop_price: ShopPrice | None
    """The best price at `savedAt`, in its shop's currency."""
    saved_price_cents: int | None
    """`savedShopPrice` in `currency` at today's rate. Null without that price or a rate."""
    currency: str
    best_offer: BestOffer | None
    price_change_cents: int | None
    """The best price minus `savedPriceCents`. Null when either is unknown."""


class SavedProductPage(Page[SavedProduct]):
    limit: int = MAX_SAVED_ITEM_COUNT
