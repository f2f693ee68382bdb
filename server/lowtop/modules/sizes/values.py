"""Canonical spelling of single size values: shoe numbers and clothing letters."""

import re
from fractions import Fraction
from functools import lru_cache

from lowtop.modules.sizes.errors import InvalidSizeError

ONE_SIZE = "One size"
MIN_EU_SIZE = 15
MAX_EU_SIZE = 60
MAX_US_UK_SIZE = 22

NUMBER_PATTERN = r"[0-9]{1,2}[ -]?(?:1/2|[12]/3)(?![0-9])|[0-9]+(?:[.,][0-9]+)?"

_HALF, _THIRD, _TWO_THIRDS = Fraction(1, 2), Fraction(1, 3), Fraction(2, 3)
_SUFFIX_BY_FRACTION = {Fraction(0): "", _HALF: ".5", _THIRD: " 1/3", _TWO_THIRDS: " 2/3"}
_GLYPHS = str.maketrans({"½": " 1/2", "⅓": " 1/3", "⅔": " 2/3", "⁄": "/", "–": "-", "—": "-"})
_NUMBER = re.compile(r"([0-9]{1,3}?)(?:[ -]?(1/2|[12]/3)|[.,]([0-9]+))?")
_FRACTION_BY_DECIMALS = (
    (re.compile(r"0*"), Fraction(0)),
    (re.compile(r"50*"), _HALF),
    (re.compile(r"(3+|3+4)0*"), _THIRD),
    (re.compile(r"(6+|6*7)0*"), _TWO_THIRDS),
)
_LETTER_SIZE = re.compile(r"(?:([1-9])X|(X{0,9}))([SL])")
_LETTER_WORDS = (("EXTRA", "X"), ("SMALL", "S"), ("MEDIUM", "M"), ("LARGE", "L"))


def normalize_text(text: str) -> str:
    """Return `text` in upper case, with ASCII fractions and single spaces."""
    return " ".join(text.translate(_GLYPHS).upper().split())


@lru_cache(maxsize=4096)
def parse_number(text: str) -> Fraction | None:
    """Parse a whole, half or third size (`42`, `42,5`, `42⅔`, `38.66`), else return None."""
    match = _NUMBER.fullmatch(normalize_text(text))
    if match is None:
        return None
    whole, fraction, decimals = match.groups()
    if fraction:
        return int(whole) + Fraction(fraction)
    for pattern, remainder in _FRACTION_BY_DECIMALS:
        if pattern.fullmatch(decimals or ""):
            return int(whole) + remainder
    return None


def format_number(number: Fraction) -> str:
    whole, remainder = divmod(number, 1)
    return f"{whole}{_SUFFIX_BY_FRACTION[remainder]}"


def is_third(number: Fraction) -> bool:
    return number.denominator == 3


def normalize_eu_size(text: str) -> str:
    number = parse_number(text)
    if number is None or not MIN_EU_SIZE <= number <= MAX_EU_SIZE:
        raise InvalidSizeError(f"{text!r} is not an EU size from {MIN_EU_SIZE} to {MAX_EU_SIZE}")
    return format_number(number)


def normalize_us_uk_size(text: str) -> str:
    """Return the canonical US or UK size, keeping a children's `C` or `Y` suffix."""
    normalized_text = normalize_text(text)
    suffix = normalized_text[-1] if normalized_text.endswith(("C", "Y")) else ""
    number = parse_number(normalized_text.removesuffix(suffix))
    if number is None or is_third(number) or number > MAX_US_UK_SIZE:
        raise InvalidSizeError(f"{text!r} is not a US or UK size from 0 to {MAX_US_UK_SIZE}")
    return format_number(number) + suffix


def parse_letter_size(text: str) -> str | None:
    """Return the canonical letter size (`2XL` and `XX-Large` give `XXL`), else None."""
    letters = re.sub(r"[ ._-]", "", text.upper())
    for word, letter in _LETTER_WORDS:
        letters = letters.replace(word, letter)
    if letters == "M":
        return letters
    match = _LETTER_SIZE.fullmatch(letters)
    if match is None:
        return None
    multiplier, prefix, base = match.groups()
    return ("X" * int(multiplier) if multiplier else prefix) + base


def normalize_letter_size(text: str) -> str:
    letter_size = parse_letter_size(text)
    if letter_size is None:
        raise InvalidSizeError(f"{text!r} is not a letter size such as S, M or XL")
    return letter_size


@lru_cache(maxsize=4096)
def get_sort_key(size_key: str) -> tuple[int, Fraction, str]:
    """Order size keys: children's labels, EU sizes, letters, numbered labels, other labels."""
    if (eu_size := parse_number(size_key)) is not None:
        return 2, eu_size, size_key
    if (letters := parse_letter_size(size_key)) is not None:
        direction = {"S": -1, "M": 0, "L": 1}[letters[-1]]
        return 3, Fraction(direction * len(letters)), size_key
    match = re.search(NUMBER_PATTERN, size_key)
    number = parse_number(match[0]) if match else None
    if number is None:
        return 5, Fraction(0), size_key
    return {"C": 0, "Y": 1}.get(size_key[-1], 4), number, size_key
