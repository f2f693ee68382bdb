from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from lowtop.modules.alerts.models import AlertState, Threshold
from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.notifications.models import AlertType
from lowtop.modules.offers.schemas import BestOffer
from lowtop.modules.sizes.schemas import SizeLabels
from lowtop.modules.users.models import Channel
from lowtop.shared.money import CurrencyCode
from lowtop.shared.schemas import ApiModel, Page, SizeKey

MAX_INTEGER = 2**31 - 1


class AlertInput(ApiModel):
    product_id: UUID
    size: SizeKey | None = None
    """The product's size key. Null for any size."""
    type: AlertType
    threshold: Threshold | None = None
    """For `price_drop` only, where it defaults to `any`."""
    channel: Channel | None = None
    """Defaults to the user's preferred channel. `email` needs a verified address."""
    is_email_declined: bool = False
    """The user was offered e-mail and declined, so push alerts no longer fall back to it."""

    @model_validator(mode="after")
    def check_threshold(self) -> Self:
        if self.type == AlertType.PRICE_DROP:
            self.threshold = self.threshold or Threshold.ANY
        elif self.threshold is not None:
            raise ValueError(f"threshold must be null when type is {self.type}")
        return self


class AlertChanges(ApiModel):
    state: Literal["active", "paused"]


class Baseline(ApiModel):
    cents: Annotated[int, Field(gt=0, le=MAX_INTEGER)]
    currency: CurrencyCode
    """The currency of the shop that had this price."""
    is_rearmed: bool
    """The baseline is the last delivered price, and any further drop fires."""


class DeletedAlert(AlertInput):
    """An alert as `GET /alerts` listed it."""

    state: AlertState
    baseline: Baseline | None
    created_at: AwareDatetime
    last_fired_at: AwareDatetime | None = None


class AlertResponse(ApiModel):
    id: UUID
    product_id: UUID
    product: ProductSummary
    size: str | None
    size_labels: SizeLabels | None
    type: AlertType
    threshold: Threshold | None
    channel: Channel
    state: AlertState
    baseline: Baseline | None
    max_price_cents: int | None
    """The highest price that fires, in `currency`; `low90` can need less. Null: no baseline."""
    currency: str
    is_converted: bool
    created_at: datetime
    last_fired_at: datetime | None


class AlertList(Page[AlertResponse]):
    limit: int
    """The most alerts that one user can have."""


class ThresholdPrice(ApiModel):
    threshold: Threshold
    max_price_cents: int
    """The highest price that fires, in the best offer's `currency`."""


class AlertOptions(ApiModel):
    best_offer: BestOffer | None
    """The baseline of an alert that is created now."""
    thresholds: list[ThresholdPrice]
    """Empty when there is no best offer."""
