from dataclasses import dataclass
from enum import StrEnum

from pydantic import ConfigDict, Field

from lowtop.modules.sizes.values import normalize_eu_size, normalize_us_uk_size
from lowtop.shared.schemas import ApiModel


class SizeSystem(StrEnum):
    EU = "EU"
    US = "US"
    UK = "UK"


class Gender(StrEnum):
    MEN = "men"
    WOMEN = "women"
    KIDS = "kids"


def normalize_shoe_size(system: SizeSystem, value: str) -> str:
    """Return the canonical spelling of `value` in `system`, or raise InvalidSizeError."""
    return normalize_eu_size(value) if system == SizeSystem.EU else normalize_us_uk_size(value)


@dataclass(frozen=True, slots=True)
class SizePreference:
    system: SizeSystem = SizeSystem.EU
    value: str | None = None
    gender: Gender = Gender.MEN
    clothing_size: str | None = None


class SizeLabels(ApiModel):
    """One size in every system."""

    model_config = ConfigDict(frozen=True)

    key: str = Field(description="The EU size of a shoe, else the size's own label.")
    size_eu: str = Field(serialization_alias="sizeEU", validation_alias="sizeEU")
    size_us: str = Field(serialization_alias="sizeUS", validation_alias="sizeUS")
    size_uk: str = Field(serialization_alias="sizeUK", validation_alias="sizeUK")
    cm: str | None = Field(description="The length printed on the label, not the foot length.")
    label: str | None = Field(
        description="Set for a size with no conversion (`M`, `W32`). Each system then repeats it."
    )
    is_approximate: bool = Field(description="The US and UK sizes come from the generic chart.")


class SizeChartResponse(ApiModel):
    id: str
    brand: str
    gender: Gender
    is_clothing: bool
    is_generic: bool
    rows: list[SizeLabels]
    preferred_keys: list[str] = Field(description="The rows that match the requested size.")


class SizeConversion(ApiModel):
    source: SizeLabels
    matches: list[SizeLabels] = Field(description="The same size number in the target chart.")
    length_matches: list[SizeLabels] = Field(description="The same `cm` in the target chart.")
