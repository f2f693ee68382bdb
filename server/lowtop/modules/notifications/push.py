"""Posting a message to the push gateway."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import httpx
from pydantic import Field, ValidationError

from lowtop.modules.notifications.retries import SEND_TIMEOUT_SECONDS, DeliveryError
from lowtop.shared.schemas import ApiModel


@dataclass(frozen=True)
class PushMessage:
    # A repeated send has the same id.
    id: UUID
    title: str
    body: str
    url: str


class GatewayReply(ApiModel):
    invalid_tokens: set[str] = Field(default_factory=set)


class PushSender:
    """Connects at the first message, and reuses the connection until `close`."""

    def __init__(self, gateway_url: str | None) -> None:
        self.gateway_url = gateway_url
        self.client: httpx.Client | None = None

    def send_push(self, message: PushMessage, tokens: Sequence[str]) -> set[str]:
        """Return the tokens that the gateway reports as invalid, or raise DeliveryError."""
        if self.gateway_url is None:
            raise DeliveryError("PUSH_GATEWAY_URL is not set")
        payload = {
            "id": str(message.id),
            "tokens": list(tokens),
            "title": message.title,
            "body": message.body,
            "data": {"url": message.url},
        }
        self.client = self.client or httpx.Client(timeout=SEND_TIMEOUT_SECONDS)
        try:
            response = self.client.post(self.gateway_url, json=payload)
        except httpx.HTTPError as error:
            raise DeliveryError(f"the push gateway failed with {type(error).__name__}") from error
        if not response.is_success:
            raise DeliveryError(f"the push gateway replied {response.status_code}")
        try:
            return GatewayReply.model_validate_json(response.content).invalid_tokens & set(tokens)
        except ValidationError:
            # The body is optional, and the gateway has accepted the message.
            return set()

    def close(self) -> None:
        if self.client is not None:
            self.client.close()
