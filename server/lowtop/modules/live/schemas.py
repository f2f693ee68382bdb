from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from lowtop.shared.schemas import ApiModel

MAX_PRODUCT_COUNT = 100


class SubscribeMessage(ApiModel):
    """From the client. It replaces the connection's earlier subscription."""

    product_ids: Annotated[set[UUID], Field(max_length=MAX_PRODUCT_COUNT)]


class LiveEvent(ApiModel):
    """From the server. Changes that commit after `subscribed` are reported as `changed`."""

    type: Literal["subscribed", "changed"]
    product_ids: set[UUID]
