"""Splits a shop's size label into the measurements that it states, without any chart."""

import re
from dataclasses import dataclass

from lowtop.modules.sizes.schemas import Gender, SizeSystem
from lowtop.modules.sizes.values import NUMBER_PATTERN

SYSTEM_BY_WORD = {
    **dict.fromkeys(["EU", "EUR", "EURO", "FR", "DE", "ES", "IT"], SizeSystem.EU),
    **dict.fromkeys(["US", "USA"], SizeSystem.US),
    **dict.fromkeys(["UK", "GB"], SizeSystem.UK),
}
FILLER_WORDS = frozenset(["SIZE", "SZ", "TALLA", "TAILLE", "TAGLIA", "GRÖSSE", "GR", "UNISEX"])

_GENDER_BY_WORD = {
    **dict.fromkeys(["M", "MEN", "MENS", "HOMBRE"], Gender.MEN),
    **dict.fromkeys(["W", "WOMEN", "WOMENS", "WMNS", "MUJER"], Gender.WOMEN),
    **dict.fromkeys(["KID", "KIDS"], Gender.KIDS),
}
_KIDS_SUFFIX_BY_WORD = {
    **dict.fromkeys(["Y", "YOUTH", "GS"], "Y"),
    **dict.fromkeys(["C", "K", "CHILD", "TODDLER", "TD"], "C"),
}
_LENGTH_WORDS = frozenset(["CM", "JP", "JPN"])
_KNOWN_WORDS = {*SYSTEM_BY_WORD, *_GENDER_BY_WORD, *_KIDS_SUFFIX_BY_WORD, *_LENGTH_WORDS}
_TOKEN = re.compile(rf"(?P<number>{NUMBER_PATTERN})|(?P<word>[^\W\d_]+)|(?P<separator>[^\s.:])")
# The apostrophe of `MEN'S`, and the age group of `BIG KID`.
_REDUNDANT_TEXT = re.compile(r"['’](?=S\b)|\b(BIG|LITTLE) (?=KID)")
_SEPARATORS = frozenset("/-|(),;=·")


@dataclass(frozen=True, slots=True)
class Measurement:
    """One number of a label, with what the words beside it say."""

    number: str
    system: SizeSystem | None
    gender: Gender | None
    kids_suffix: str
    is_length: bool


def parse_measurements(text: str) -> list[Measurement]:
    """Parse normalised `text`. The result is empty unless every word and symbol is understood."""
    segments: list[list[str]] = [[]]
    for match in _TOKEN.finditer(_REDUNDANT_TEXT.sub("", text)):
        token = match[0]
        if token in _SEPARATORS:
            if _has_number(segments[-1]):
                segments.append([])
        elif match.lastgroup == "number" or token in _KNOWN_WORDS:
            segments[-1].append(token)
        elif token not in FILLER_WORDS:
            return []
    if len(segments) > 1 and not _has_number(segments[-1]):
        segments[-2:] = [segments[-2] + segments[-1]]
    groups = [group for segment in segments for group in _group_by_number(segment)]
    if any(len({SYSTEM_BY_WORD.get(token) for token in group} - {None}) > 1 for group in groups):
        return []
    return [_build_measurement(group) for group in groups]


def _has_number(tokens: list[str]) -> bool:
    return any(token[0].isdigit() for token in tokens)


def _group_by_number(tokens: list[str]) -> list[list[str]]:
    """Attach each word to a number: `UK 8 EU 42` uses prefixes, and `8 UK 42 EU` suffixes."""
    if not _has_number(tokens):
        return []
    uses_prefixes = not tokens[0][0].isdigit()
    groups: list[list[str]] = [[]]
    for index, token in enumerate(tokens):
        is_prefix = (
            uses_prefixes and token not in _KIDS_SUFFIX_BY_WORD and _has_number(tokens[index:])
        )
        if _has_number(groups[-1]) and (token[0].isdigit() or is_prefix):
            groups.append([])
        groups[-1].append(token)
    return groups


def _build_measurement(tokens: list[str]) -> Measurement:
    suffix = next(
        (_KIDS_SUFFIX_BY_WORD[word] for word in tokens if word in _KIDS_SUFFIX_BY_WORD), ""
    )
    gender = next((_GENDER_BY_WORD[word] for word in tokens if word in _GENDER_BY_WORD), None)
    return Measurement(
        number=next(token for token in tokens if token[0].isdigit()),
        system=next((SYSTEM_BY_WORD[word] for word in tokens if word in SYSTEM_BY_WORD), None),
        gender=Gender.KIDS if suffix else gender,
        kids_suffix=suffix,
        is_length=not _LENGTH_WORDS.isdisjoint(tokens),
    )
