import datetime
from uuid import UUID

from pydantic import ConfigDict

from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.recommendations.models import Reaction, Reason
from lowtop.shared.schemas import ApiModel, Page


class CardPriceDrop(ApiModel):
    old_price_cents: int
    """The shop's previous price, in the best offer's `currency`."""
    drop_pct: float
    is_today: bool


class FeedCard(ApiModel):
    id: UUID
    product_id: UUID
    offer_id: str | None
    """The current best offer. Null only on an answered card whose product is now unavailable."""
    date: datetime.date
    reaction: Reaction
    reason: Reason
    product: PricedProduct
    price_drop: CardPriceDrop | None


class DailyStack(Page[FeedCard]):
    date: datetime.date
    """Today in the user's `timeZone`."""
    has_choices: bool
    """False until the user has chosen a category and brands. `items` is then empty."""


class CardReaction(ApiModel):
    model_config = ConfigDict(extra="forbid")

    reaction: Reaction
    """`none` undoes an answer."""
