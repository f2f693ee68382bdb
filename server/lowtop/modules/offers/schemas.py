from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, SkipValidation, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.offers.models import StockStatus
from lowtop.modules.shops.schemas import ShopSummary
from lowtop.modules.sizes.schemas import SizeLabels
from lowtop.shared.schemas import ApiModel


class BestOffer(ApiModel):
    offer_id: str
    shop: ShopSummary
    size: SizeLabels
    status: StockStatus
    is_preorder: bool
    price_cents: int
    currency: str
    """The country's display currency. The price is converted when `shopCurrency` differs."""
    shop_price_cents: int
    shop_currency: str
    delivery_cents: int | None
    affiliate_url: str
    shop_count: int
    """Shops that have the product available in the requested size and country."""


class PricedProduct(ProductSummary):
    best_offer: BestOffer | None
    is_size_applied: bool
    """Whether `bestOffer` is limited to the requested size."""


@with_config(alias_generator=to_camel, validate_by_name=True, use_attribute_docstrings=True)
class SizeStock(TypedDict):
    # Not a model: a response has hundreds of these, and dictionaries are much cheaper to build.
    key: str
    size_eu: Annotated[str, Field(alias="sizeEU")]
    size_us: Annotated[str, Field(alias="sizeUS")]
    size_uk: Annotated[str, Field(alias="sizeUK")]
    status: StockStatus
    is_preorder: bool
    price_cents: int
    """In the offer's `currency`."""
    shop_price_cents: int
    affiliate_url: str | None
    """Null when it equals the offer's link."""


class ShopOffer(ApiModel):
    id: str
    shop: ShopSummary
    status: StockStatus
    is_preorder: bool
    price_cents: int
    """The cheapest available size, or the cheapest size when `status` is sold_out."""
    currency: str
    """The product's `currency`, or the shop's own when there is no recent exchange rate."""
    shop_price_cents: int
    shop_currency: str
    delivery_cents: int | None
    """In `currency`. Null when the shop does not publish it."""
    affiliate_url: str
    updated_at: datetime
    """When the shop's feed last succeeded."""
    sizes: SkipValidation[list[SizeStock]]


class PriceHistory(ApiModel):
    prices: list[int | None]
    """Each day's lowest price, from `historyStartDate` to today. Null: no available offer."""
    low_cents: int | None
    average_cents: int | None
    high_cents: int | None
    is_at_low: bool
    """Whether the best price may be called a 90-day low."""


class Ranking(ApiModel):
    offer_ids: list[str]
    """Offers in display order. For one size it omits sold-out shops; for any size they are last."""
    best_price_cents: int | None
    """The price of the first offer. Null when no offer is available in the product's currency."""
    history: PriceHistory


class ProductSize(SizeLabels):
    ranking: Ranking


class ProductBarcode(ApiModel):
    code: str
    """14 digits."""
    size_key: str


class Colourway(ApiModel):
    id: UUID
    colourway: str
    image_url: str | None
    price_cents: int | None
    is_converted: bool


class ProductDetail(ProductSummary):
    country: str
    currency: str
    offers: list[ShopOffer]
    """Ranked for the selected size; the offers without it follow, in their any-size order."""
    any_size: Ranking
    sizes: list[ProductSize]
    """In chart order. Includes the preferred size even when no shop lists it."""
    preferred_size_keys: list[str] | None
    """The user's size in this chart. Null: no preference. Two keys: a label that repeats."""
    selected_size_keys: list[str] | None
    """The size of `offers` and `colourways`: `sizeKey`, else the preferred size. Null: any."""
    history_start_date: date
    colourways: list[Colourway]
    """This product and its siblings."""
    barcodes: list[ProductBarcode]
