"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1, le=32)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: str = Field(default="http://127.0.0.1:8000", pattern=r"^https?://")
    smtp_url: SecretStr | None = None
    mail_from: str = "Lowtop <no-reply@localhost>"
    push_gateway_url: str | None = Field(default=None, pattern=r"^https?://")
    staff_emails: Annotated[list[str], NoDecode] = []
    upload_directory: Path = Path("uploads")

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

    @field_validator("staff_emails", mode="before")
    @classmethod
    def split_addresses(cls, value: str | list[str]) -> list[str]:
        addresses = value.split(",") if isinstance(value, str) else value
        return [address.strip().lower() for address in addresses if address.strip()]
