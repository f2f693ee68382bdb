"""The OpenID Connect authorization code flow that Apple and Google share."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from urllib.parse import urlencode

import httpx
import jwt
from email_validator import EmailNotValidError
from google.auth.exceptions import GoogleAuthError

from lowtop.modules.auth.models import Provider
from lowtop.modules.auth.schemas import normalize_email
from lowtop.shared.settings import Settings

TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60
KEY_CACHE_SECONDS = 3600
ID_TOKEN_ALGORITHM = "RS256"


class ProviderError(Exception):
    """The provider failed or its ID token was refused. The message is safe to log."""


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    verified_email: str | None
    refresh_token: str | None


@cache
def get_key_client(keys_url: str) -> jwt.PyJWKClient:
    """One per process, because it holds the key cache."""
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_SECONDS, timeout=TIMEOUT_SECONDS)


def post_form(url: str, form: Mapping[str, str]) -> httpx.Response:
    try:
        return httpx.post(url, data=form, timeout=TIMEOUT_SECONDS).raise_for_status()
    except httpx.HTTPError as error:
        raise ProviderError(f"POST {url} failed: {error}") from None


def get_verified_email(claims: Mapping[str, Any]) -> str | None:
    # Apple sends either a boolean or a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalize_email(str(claims.get("email")))
    except EmailNotValidError:
        return None


class IdentityProvider(ABC):
    name: Provider
    authorization_parameters: Mapping[str, str]

    def __init__(
        self,
        settings: Settings,
        client_id: str,
        authorization_url: str,
        token_url: str,
        keys_url: str,
    ) -> None:
        self.settings = settings
        self.client_id = client_id
        self.authorization_url = authorization_url
        self.token_url = token_url
        self.keys_url = keys_url
        self.callback_url = f"{settings.public_url}/auth/{self.name}/callback"

    @abstractmethod
    def build_client_secret(self, now: datetime) -> str: ...

    @abstractmethod
    def decode_id_token(self, id_token: str, key: jwt.PyJWK) -> Mapping[str, Any]:
        """Verify signature, issuer, audience and expiry (by system time), and return the claims."""

    def build_authorization_url(self, state: str, nonce: str) -> str:
        query = {
            "response_type": "code",
            "client_id": self.client_id,
            "redirect_uri": self.callback_url,
            "state": state,
            "nonce": nonce,
            **self.authorization_parameters,
        }
        return f"{self.authorization_url}?{urlencode(query)}"

    def exchange_code(self, code: str, nonce: str, now: datetime) -> VerifiedIdentity:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "redirect_uri": self.callback_url,
            "client_id": self.client_id,
            "client_secret": self.build_client_secret(now),
        }
        response = post_form(self.token_url, form)
        try:
            tokens = response.json()
            key = get_key_client(self.keys_url).get_signing_key_from_jwt(tokens["id_token"])
            claims = self.decode_id_token(tokens["id_token"], key)
            subject = str(claims["sub"])
        except (KeyError, TypeError, ValueError, GoogleAuthError, jwt.PyJWTError) as error:
            # The libraries' messages can quote the token.
            raise ProviderError(f"id_token was refused: {type(error).__name__}") from None
        if claims.get("nonce") != nonce:
            raise ProviderError("id_token was refused: wrong nonce")
        return VerifiedIdentity(subject, get_verified_email(claims), tokens.get("refresh_token"))
