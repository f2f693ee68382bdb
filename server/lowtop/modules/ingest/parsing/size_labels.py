"""Reads what a row's size label tells before its product is known."""

import re
from enum import IntEnum, auto
from functools import lru_cache

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.parsing.text import clean_text
from lowtop.modules.sizes.labels import parse_measurements
from lowtop.modules.sizes.parser import has_kids_marker
from lowtop.modules.sizes.values import normalize_text, parse_letter_size, parse_number

MAX_SHOE_SIZE = 55

_BARE_NUMBER = re.compile(r"\d[\d .,/½⅓⅔]*")
_NUMBER_RANGE = re.compile(r"\d\d ?[-/] ?\d\d")
_TRAILING_SIZE_LABELS = re.compile(
    r"(?:[ ,|/(–-]{1,3}(?:[Ss]ize )?(?:EUR?|US|UK) ?[MW]? ?\d\d?(?:[.,]5| [12]/3)?[YC]?\)?){1,3}$"
)


class SizeKind(IntEnum):
    LETTER = auto()
    # A number that a shoe can have. Trousers can have it too.
    SHOE = auto()
    KIDS_SHOE = auto()
    OTHER = auto()

    @property
    def is_shoe(self) -> bool:
        return self in (SizeKind.SHOE, SizeKind.KIDS_SHOE)


@lru_cache(maxsize=4096)
def parse_size_label(size: str, size_system: str) -> tuple[str, SizeKind]:
    """Return the label, with `size_system` if it is a bare number, and its kind."""
    label = clean_text(size)[: limits.MAX_SIZE_LABEL_LENGTH]
    kind = _classify_label(label)
    if _BARE_NUMBER.fullmatch(label):
        label = f"{clean_text(size_system)} {label}".strip()[: limits.MAX_SIZE_LABEL_LENGTH]
    return label, kind


def remove_size_labels(title: str) -> str:
    """Remove trailing sizes that name their system, as in `Cortez (UK 7.5 / EU 42)`."""
    return _TRAILING_SIZE_LABELS.sub("", title) if title.rstrip(")YC")[-1:].isdigit() else title


def _classify_label(label: str) -> SizeKind:
    text = normalize_text(label)
    if parse_letter_size(text) is not None:
        return SizeKind.LETTER
    if has_kids_marker(label):
        return SizeKind.KIDS_SHOE
    measurements = [] if _NUMBER_RANGE.fullmatch(text) else parse_measurements(text)
    number = parse_number(measurements[0].number) if measurements else None
    return SizeKind.SHOE if number and number <= MAX_SHOE_SIZE else SizeKind.OTHER
