from base64 import urlsafe_b64encode
from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any

import jwt
from cryptography.fernet import Fernet
from pydantic import SecretStr

from lowtop.modules.auth.models import Provider
from lowtop.modules.auth.providers.base import (
    CLOCK_SKEW_SECONDS,
    ID_TOKEN_ALGORITHM,
    IdentityProvider,
    post_form,
)
from lowtop.modules.users.secrets import derive_key
from lowtop.shared.settings import Settings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleProvider(IdentityProvider):
    name = Provider.APPLE
    # Apple requires form_post with any scope.
    authorization_parameters = {"scope": "email", "response_mode": "form_post"}  # noqa: RUF012

    def __init__(self, settings: Settings, client_id: str, private_key: SecretStr) -> None:
        super().__init__(
            settings,
            client_id,
            authorization_url=f"{settings.apple_issuer}/auth/authorize",
            token_url=f"{settings.apple_issuer}/auth/token",
            keys_url=f"{settings.apple_issuer}/auth/keys",
        )
        self.private_key = private_key

    def build_client_secret(self, now: datetime) -> str:
        claims = {
            "iss": self.settings.apple_team_id,
            "sub": self.client_id,
            "aud": self.settings.apple_issuer,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        headers = {"kid": self.settings.apple_key_id}
        return jwt.encode(claims, self.private_key.get_secret_value(), "ES256", headers)

    def decode_id_token(self, id_token: str, key: jwt.PyJWK) -> Mapping[str, Any]:
        return jwt.decode(
            id_token,
            key.key,
            [ID_TOKEN_ALGORITHM],
            audience=self.client_id,
            issuer=self.settings.apple_issuer,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )

    def revoke_refresh_token(self, refresh_token: str, now: datetime) -> None:
        form = {
            "client_id": self.client_id,
            "client_secret": self.build_client_secret(now),
            "token": refresh_token,
            "token_type_hint": "refresh_token",
        }
        post_form(f"{self.settings.apple_issuer}/auth/revoke", form)


def create_apple_provider(settings: Settings) -> AppleProvider | None:
    if not (settings.apple_client_id and settings.apple_private_key):
        return None
    return AppleProvider(settings, settings.apple_client_id, settings.apple_private_key)


def create_refresh_token_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, "apple-refresh-token")))
