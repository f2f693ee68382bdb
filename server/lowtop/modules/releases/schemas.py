from datetime import date

from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.shops.schemas import ShopSummary
from lowtop.shared.schemas import ApiModel


class Release(ApiModel):
    release_date: date
    product: PricedProduct
    """`bestOffer` is in any size."""
    shops: list[ShopSummary]
    """The shops that list the product and ship to the country, by name. Stock is not required."""
