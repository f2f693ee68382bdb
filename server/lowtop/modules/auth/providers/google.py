from collections.abc import Mapping
from datetime import datetime
from typing import Any

import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth import jwt as google_jwt
from pydantic import SecretStr

from lowtop.modules.auth.models import Provider
from lowtop.modules.auth.providers.base import CLOCK_SKEW_SECONDS, IdentityProvider, ProviderError
from lowtop.shared.settings import Settings


class GoogleProvider(IdentityProvider):
    name = Provider.GOOGLE
    authorization_parameters = {"scope": "openid email", "prompt": "select_account"}  # noqa: RUF012

    def __init__(self, settings: Settings, client_id: str, client_secret: SecretStr) -> None:
        super().__init__(
            settings,
            client_id,
            authorization_url=settings.google_authorization_url,
            token_url=settings.google_token_url,
            keys_url=settings.google_keys_url,
        )
        self.client_secret = client_secret

    def build_client_secret(self, now: datetime) -> str:
        return self.client_secret.get_secret_value()

    def decode_id_token(self, id_token: str, key: jwt.PyJWK) -> Mapping[str, Any]:
        # `verify_oauth2_token` would download the keys on every call, from a fixed URL.
        claims: Mapping[str, Any] = google_jwt.decode(  # type: ignore[no-untyped-call]
            id_token,
            certs=key.key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
            audience=self.client_id,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        # Google writes its issuer with or without the scheme.
        issuer = self.settings.google_issuer
        if claims.get("iss") not in (issuer, issuer.removeprefix("https://")):
            raise ProviderError("id_token was refused: wrong issuer")
        return claims


def create_google_provider(settings: Settings) -> GoogleProvider | None:
    if not (settings.google_client_id and settings.google_client_secret):
        return None
    return GoogleProvider(settings, settings.google_client_id, settings.google_client_secret)
