from functools import cache
from zoneinfo import available_timezones

from pydantic import ConfigDict, Field, field_validator

from lowtop.modules.catalog.models import Category
from lowtop.modules.sizes.schemas import Gender, SizeSystem
from lowtop.modules.sizes.values import normalize_letter_size
from lowtop.modules.users.models import Channel, Interest, Language
from lowtop.shared.countries import DEFAULT_COUNTRY, CountryCode
from lowtop.shared.schemas import ApiModel, ShortText, SizeKey

MIN_BRAND_COUNT = 3
MAX_BRAND_COUNT = 200

list_time_zones = cache(available_timezones)


class Preferences(ApiModel):
    """As a PATCH body, only the fields that are present change."""

    model_config = ConfigDict(extra="forbid")

    category: Category | None = None
    interest: Interest | None = None
    brands: list[ShortText] = Field(default=[], max_length=MAX_BRAND_COUNT)
    size_system: SizeSystem = SizeSystem.EU
    size: SizeKey | None = None
    size_gender: Gender = Gender.MEN
    clothing_size: SizeKey | None = None
    country: CountryCode = DEFAULT_COUNTRY
    quiet_hours: bool = True
    daily_offers_notif: bool = False
    channel: Channel = Channel.PUSH
    language: Language = Language.ENGLISH
    time_zone: ShortText = "Europe/Madrid"

    @field_validator("brands")
    @classmethod
    def check_brand_count(cls, brands: list[str]) -> list[str]:
        distinct_brands = list(dict.fromkeys(brands))
        if 0 < len(distinct_brands) < MIN_BRAND_COUNT:
            raise ValueError(f"must be empty or have at least {MIN_BRAND_COUNT} different brands")
        return distinct_brands

    @field_validator("clothing_size")
    @classmethod
    def normalize_clothing_size(cls, clothing_size: str | None) -> str | None:
        return normalize_letter_size(clothing_size) if clothing_size else None

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in list_time_zones():
            raise ValueError("must be an IANA time zone name such as 'Europe/Madrid'")
        return time_zone
