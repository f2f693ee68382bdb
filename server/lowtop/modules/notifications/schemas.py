from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.notifications.models import AlertType, NotificationStatus
from lowtop.modules.sizes.schemas import SizeLabels
from lowtop.modules.users.models import Channel
from lowtop.shared.schemas import ApiModel


class NotificationResponse(ApiModel):
    id: UUID
    alert_id: UUID
    product_id: UUID
    product: ProductSummary
    type: AlertType
    size: str | None
    size_labels: SizeLabels | None
    shop_name: str | None
    price_cents: int | None
    old_price_cents: int | None
    currency: str | None
    is_converted: bool
    fired_at: datetime
    status: NotificationStatus
    sent_channel: Channel | None
    is_held: bool
    """Quiet hours are delaying the push or the e-mail."""


class ChannelAvailability(ApiModel):
    """The channels that this server is configured to send on."""

    is_push_available: bool
    is_email_available: bool


class PushTokenInput(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
