"""The one parser for the size labels that shops write."""

import re
from functools import lru_cache

from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.errors import AmbiguousSizeError, InvalidSizeError
from lowtop.modules.sizes.labels import FILLER_WORDS, SYSTEM_BY_WORD, parse_measurements
from lowtop.modules.sizes.schemas import Gender, SizeSystem
from lowtop.modules.sizes.shoe_labels import resolve_measurements
from lowtop.modules.sizes.values import (
    ONE_SIZE,
    format_number,
    normalize_text,
    parse_letter_size,
    parse_number,
)

__all__ = ["AmbiguousSizeError", "InvalidSizeError", "has_kids_marker", "resolve_feed_size"]

MAX_LABEL_LENGTH = 60
MAX_KEY_LENGTH = 32

_ONE_SIZE = re.compile(
    r"ONE ?-?SIZE( FITS (ALL|MOST))?|O/?S|OSF[AM]|UNI|NO ?SIZE|T\.?U\.?|DEFAULT TITLE"
    r"|(TALLA |TAGLIA )?[UÚ]NICA|TAILLE UNIQUE|EINHEITSGRÖSSE"
)
# Waist sizes start at 22, so that `W 11` remains a women's shoe size.
_WAIST = r"(2[2-9]|[3-6][0-9])"
_WAIST_SIZES = (
    re.compile(rf"(?:W|WAIST) ?{_WAIST}(?:[ /X-]*L? ?([23][0-9]))?"),
    re.compile(rf"{_WAIST} ?W(?:[ /X-]*([23][0-9]) ?L)?"),
    re.compile(rf"{_WAIST} ?X ?([23][0-9])"),
)
_WIDE_OR_WOMENS = re.compile(r"((?:US )?[0-9]{1,2}(?:[.,]5)?) ?W")
# The standard width is D for men and B for women. Another width is another shoe.
_STANDARD_WIDTH_BY_GENDER = {
    gender: re.compile(rf"(?<=[0-9]) ?({letter}( ?\(M\))?|MEDIUM|STANDARD)(?=( US)?$)")
    for gender, letter in [(Gender.MEN, "D"), (Gender.WOMEN, "B")]
}
# Italian, French and German clothing numbers differ from each other, unlike their shoe sizes.
_NATIONAL_SYSTEMS = frozenset(["IT", "FR", "DE", "ES"])


@lru_cache(maxsize=4096)
def has_kids_marker(label: str) -> bool:
    """Whether `label` states a children's size, such as `5.5Y` or `10C`."""
    measurements = parse_measurements(normalize_text(label[:MAX_LABEL_LENGTH]))
    return bool(measurements) and (
        any(measurement.gender == Gender.KIDS for measurement in measurements)
        and all(measurement.gender != Gender.MEN for measurement in measurements)
    )


@lru_cache(maxsize=32768)
def resolve_feed_size(
    charts: SizeCharts, chart_id: str, label: str, default_system: SizeSystem
) -> str:
    """Return the size key for `label`, using `default_system` for a number that names no system.

    Raises AmbiguousSizeError if `label` can mean several sizes, and InvalidSizeError if it is not
    a size. A label outside every chart is returned in a canonical spelling.
    """
    if len(label) > MAX_LABEL_LENGTH:
        raise InvalidSizeError(f"Size is longer than {MAX_LABEL_LENGTH} characters")
    text = normalize_text(label)
    if not text.isprintable() or not any(character.isalnum() for character in text):
        raise InvalidSizeError(f"{label!r} is not a size")
    if _ONE_SIZE.fullmatch(text):
        return ONE_SIZE
    if size_key := _parse_waist_size(text) or _parse_letter_label(text):
        return size_key
    if (chart := charts.find_shoe_chart(chart_id)) is None:
        size_key = _parse_clothing_number(text, default_system)
    elif chart.gender == Gender.MEN and (match := _WIDE_OR_WOMENS.fullmatch(text)):
        raise AmbiguousSizeError(label, [f"women's {match[1]}", f"{match[1]} wide"])
    else:
        standard_width = _STANDARD_WIDTH_BY_GENDER.get(chart.gender)
        size_text = standard_width.sub("", text) if standard_width else text
        # A trailing hyphen is the German notation for a half size: `8-` is 8.5.
        size_text = re.sub(r"(?<![0-9.,/])([0-9]{1,2})-$", r"\1.5", size_text)
        measurements = parse_measurements(size_text)
        size_key = resolve_measurements(charts, chart, measurements, default_system, label)
    if size_key is None and len(text) > MAX_KEY_LENGTH:
        raise InvalidSizeError(f"Size {label!r} is longer than {MAX_KEY_LENGTH} characters")
    return size_key or text


def _parse_waist_size(text: str) -> str | None:
    for pattern in _WAIST_SIZES:
        if match := pattern.fullmatch(text):
            waist, length = match.groups()
            return f"W{waist} L{length}" if length else f"W{waist}"
    return None


def _parse_letter_label(text: str) -> str | None:
    """Parse `Large`, `Size M`, `EU XL` or `M (48-50)`."""
    words = re.sub(r"\([^()]*[0-9][^()]*\)", "", text).split()
    return parse_letter_size(
        " ".join(word for word in words if word not in FILLER_WORDS and word not in SYSTEM_BY_WORD)
    )


def _parse_clothing_number(text: str, default_system: SizeSystem) -> str | None:
    """Return a numeric clothing size with its system (`US 8`, `IT 48`). It is never converted."""
    measurements = parse_measurements(text)
    if len(measurements) != 1 or measurements[0].gender or measurements[0].is_length:
        return None
    number = parse_number(measurements[0].number)
    if number is None:
        return None
    national_systems = _NATIONAL_SYSTEMS.intersection(re.findall(r"[A-Z]+", text))
    system = min(national_systems, default=measurements[0].system or default_system)
    # US 00 is one size below US 0.
    value = measurements[0].number if number == 0 else format_number(number)
    return f"{system} {value}"
