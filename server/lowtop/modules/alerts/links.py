"""The links in alert messages."""

import hmac
from urllib.parse import quote, urlencode
from uuid import UUID

from lowtop.shared.settings import Settings

APP_URL_PREFIX = "lowtop://"


def build_product_path(product_id: UUID, size_key: str | None) -> str:
    query = f"?{urlencode({'sizeKey': size_key}, quote_via=quote)}" if size_key else ""
    return f"product/{product_id}{query}"


def sign_unsubscribe_request(settings: Settings, user_id: UUID) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, b"unsubscribe:" + user_id.bytes, "sha256")[:16].hex()


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    signature = sign_unsubscribe_request(settings, user_id)
    return f"{settings.public_url}/unsubscribe/{user_id}/{signature}"
