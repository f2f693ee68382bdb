"""Hashes and keys for the secrets that the server issues."""

import hmac
from hashlib import sha256
from secrets import token_urlsafe

from lowtop.shared.settings import Settings


def generate_token() -> str:
    return token_urlsafe(32)


def hash_token(token: str) -> str:
    """Hash a value from `generate_token`. Its 256 random bits make a key or salt unnecessary."""
    return sha256(token.encode()).hexdigest()


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key that is valid for `purpose` only."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def hash_with_key(settings: Settings, purpose: str, value: str) -> str:
    """Hash a guessable `value`, so that a copy of the database is not enough to recover it."""
    return hmac.digest(derive_key(settings, purpose), value.encode(), "sha256").hex()
