import datetime
from typing import Annotated

from pydantic import StringConstraints

from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.shops.schemas import ShopSummary
from lowtop.modules.sizes.schemas import SizeLabels
from lowtop.shared.schemas import ApiModel, Page

# The date's ordinal, `drop_ppm` and `offer_id` of the last item. Clients treat it as opaque.
DealCursor = Annotated[str, StringConstraints(pattern=r"^[1-9][0-9]{0,5}-[0-9]{1,7}-[0-9]{1,18}$")]


class DealItem(ApiModel):
    """The largest fall among the sizes of one offer."""

    offer_id: str
    product: ProductSummary
    shop: ShopSummary
    old_price_cents: int
    """The shop's previous price, in `currency`."""
    new_price_cents: int
    currency: str
    """The country's display currency, or the shop's own when there is no recent exchange rate."""
    shop_price_cents: int
    shop_currency: str
    drop_pct: float
    """Measured in the shop's currency."""
    date: datetime.date
    size: SizeLabels
    """A size that has this price: the requested one when possible, else the smallest."""
    size_count: int
    """How many sizes fell from `oldPriceCents` to `newPriceCents`, after the size filter."""
    is_in_requested_size: bool


class DealPage(Page[DealItem]):
    date: datetime.date
    """The Europe/Madrid date of the items: today, or the latest day that has a deal."""
    is_today: bool
