"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Self
from urllib.parse import urlsplit

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BeforeValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8

# Each group is set completely or not at all.
SETTING_GROUPS = (
    ("google_client_id", "google_client_secret"),
    ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"),
    ("android_package", "android_certificate_fingerprints"),
)


def split_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


def is_smtp_url(value: str) -> bool:
    try:
        url = urlsplit(value)
        return url.scheme in ("smtp", "smtps") and bool(url.hostname) and url.port != 0
    except ValueError:
        # Its message can quote part of the password.
        return False


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]
HttpUrl = Annotated[str, Field(pattern=r"^https?://")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1, le=32)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl = "http://127.0.0.1:8000"
    smtp_url: SecretStr | None = None
    mail_from: str = "Lowtop <no-reply@localhost>"
    push_gateway_url: HttpUrl | None = None
    staff_emails: CommaSeparated = []
    upload_directory: Path = Path("uploads")

    # Per client address. 0 turns a rate limit off.
    read_requests_per_minute: int = Field(default=20_000, ge=0)
    write_requests_per_minute: int = Field(default=5_000, ge=0)
    sign_in_requests_per_hour: int = Field(default=200, ge=0)
    max_body_bytes: int = Field(default=64 * 1024, ge=1024)
    max_upload_bytes: int = Field(default=10 * 1024 * 1024, ge=1024)

    auth_redirect_urls: CommaSeparated = ["lowtop://auth/callback"]

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    google_issuer: HttpUrl = "https://accounts.google.com"
    google_authorization_url: HttpUrl = "https://accounts.google.com/o/oauth2/v2/auth"
    google_token_url: HttpUrl = "https://oauth2.googleapis.com/token"
    google_keys_url: HttpUrl = "https://www.googleapis.com/oauth2/v3/certs"

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    # Apple's endpoints are fixed paths under its issuer.
    apple_issuer: HttpUrl = "https://appleid.apple.com"

    ios_app_ids: CommaSeparated = []
    android_package: str | None = None
    android_certificate_fingerprints: CommaSeparated = []

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @field_validator("smtp_url")
    @classmethod
    def check_smtp_url(cls, smtp_url: SecretStr | None) -> SecretStr | None:
        if smtp_url is not None and not is_smtp_url(smtp_url.get_secret_value()):
            raise ValueError(
                "must be smtp[s]://[user:password@]host[:port], with percent-encoded credentials"
            )
        return smtp_url

    @field_validator("staff_emails")
    @classmethod
    def lower_addresses(cls, addresses: list[str]) -> list[str]:
        return [address.lower() for address in addresses]

    @field_validator("apple_private_key")
    @classmethod
    def check_private_key(cls, private_key: SecretStr | None) -> SecretStr | None:
        if private_key is None:
            return None
        # Many deployment tools hold single-line values only.
        pem = private_key.get_secret_value().replace("\\n", "\n")
        try:
            load_pem_private_key(pem.encode(), password=None)
        except (TypeError, ValueError):
            raise ValueError("must be the PEM text of the .p8 key file") from None
        return SecretStr(pem)

    @model_validator(mode="after")
    def check_groups(self) -> Self:
        for group in SETTING_GROUPS:
            missing = [name.upper() for name in group if not getattr(self, name)]
            if 0 < len(missing) < len(group):
                names = ", ".join(name.upper() for name in group)
                raise ValueError(f"set all of {names} or none; missing: {', '.join(missing)}")
        return self
