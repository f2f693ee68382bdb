"""The shops TOML file."""

import tomllib
from collections import Counter
from decimal import Decimal
from pathlib import Path
from typing import Annotated, Self

from babel import Locale, UnknownLocaleError
from pydantic import BaseModel, ConfigDict, Field, ValidationError, field_validator, model_validator

from lowtop.modules.shops.models import FeedFormat
from lowtop.modules.sizes.schemas import SizeSystem
from lowtop.shared.countries import CountryCode
from lowtop.shared.errors import InputFileError, list_field_errors
from lowtop.shared.money import CurrencyCode
from lowtop.shared.schemas import ShortText
from lowtop.shared.tables import read_text_file

HttpUrlText = Annotated[str, Field(pattern=r"^https?://[^\s\x00]+$", max_length=4096)]
DeliveryCost = Annotated[Decimal, Field(ge=0, le=1_000_000)]


class ShopConfig(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    slug: str = Field(pattern=r"^[a-z0-9][a-z0-9_-]*$", max_length=80)
    name: ShortText
    currency: CurrencyCode
    ships_to: list[CountryCode] = Field(min_length=1)
    size_system: SizeSystem
    feed_format: FeedFormat
    feed_url: HttpUrlText | None = None
    site_url: HttpUrlText | None = None
    locale: str | None = None
    encoding: str | None = None
    columns: dict[ShortText, ShortText] = {}
    # Country to cost, in major units of `currency`.
    delivery_costs: dict[CountryCode, DeliveryCost] = {}
    poll_interval_minutes: int = Field(default=60, ge=1, le=100_000)
    stale_after_hours: int = Field(default=72, ge=1, le=100_000)

    @field_validator("locale")
    @classmethod
    def normalize_locale(cls, locale: str) -> str:
        try:
            return str(Locale.parse(locale.replace("-", "_")))
        except UnknownLocaleError:
            raise ValueError(f"{locale!r} is not a locale such as 'de_DE'") from None

    @field_validator("encoding")
    @classmethod
    def check_encoding(cls, encoding: str) -> str:
        try:
            "a".encode(encoding)
        except LookupError:
            raise ValueError(f"{encoding!r} is not an encoding such as 'cp1252'") from None
        return encoding

    @model_validator(mode="after")
    def check_delivery_countries(self) -> Self:
        if extra_countries := sorted(self.delivery_costs.keys() - set(self.ships_to)):
            raise ValueError(f"delivery_costs has countries not in ships_to: {extra_countries}")
        return self


class ShopsFile(BaseModel):
    model_config = ConfigDict(extra="forbid")

    shops: list[ShopConfig] = Field(min_length=1)

    @field_validator("shops")
    @classmethod
    def check_unique_slugs(cls, shops: list[ShopConfig]) -> list[ShopConfig]:
        slug, count = Counter(shop.slug for shop in shops).most_common(1)[0]
        if count > 1:
            raise ValueError(f"slug {slug!r} appears {count} times")
        return shops


def read_shop_configs(path: Path) -> list[ShopConfig]:
    try:
        document = tomllib.loads(read_text_file(path), parse_float=Decimal)
        return ShopsFile.model_validate(document).shops
    except tomllib.TOMLDecodeError as error:
        raise InputFileError(f"{path.name} is not valid TOML: {error}") from None
    except ValidationError as error:
        lines = [f"  {item.field}: {item.message}" for item in list_field_errors(error.errors())]
        raise InputFileError("\n".join([f"{path.name} is invalid:", *lines])) from None
