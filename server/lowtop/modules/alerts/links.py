"""The links in alert messages."""

from urllib.parse import quote, urlencode
from uuid import UUID

from lowtop.modules.users.secrets import hash_with_key
from lowtop.shared.settings import Settings

APP_URL_PREFIX = "lowtop://"


def build_product_path(product_id: UUID, size_key: str | None) -> str:
    query = f"?{urlencode({'sizeKey': size_key}, quote_via=quote)}" if size_key else ""
    return f"product/{product_id}{query}"


def sign_unsubscribe_request(settings: Settings, user_id: UUID) -> str:
    return hash_with_key(settings, "unsubscribe", str(user_id))


def build_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    signature = sign_unsubscribe_request(settings, user_id)
    return f"{settings.public_url}/unsubscribe/{user_id}/{signature}"
