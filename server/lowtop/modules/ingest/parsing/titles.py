"""Splits a shop's title into a model name and a colourway."""

import re
from functools import lru_cache
from typing import NamedTuple

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.parsing.brands import get_brand_names, is_sneaker_brand
from lowtop.modules.ingest.parsing.colours import has_colour_word, split_trailing_colours
from lowtop.modules.ingest.parsing.gender import remove_gender_markers
from lowtop.modules.ingest.parsing.text import build_text_key

_QUOTED_NAME = re.compile(r"(?<!\S)(?:'(?!\d\d\b)(.+)'|\"(.+)\"|“(.+)”|‘(?!\d\d\b)(.+)’)(?!\S)")
_SEGMENT_SEPARATOR = re.compile(r"\s[-–—|]+(?=\s)|,\s|\sin\s|[()]")
_GENERIC_NOUNS = re.compile(
    r"(?:^|\s)(?:unisex|(?:(?:running|basketball|skate|lifestyle)\s)?shoes?|sneakers?|trainers"
    r"|zapatillas|schuhe?|chaussures?|baskets)(?=\s|$)",
    re.IGNORECASE,
)
_PUNCTUATION = " -–—|,/:"


class ProductName(NamedTuple):
    model: str
    colourway: str


def parse_title(title: str, brand: str, colour: str = "") -> ProductName:
    """Return the model without brand, gender and colour, and the colourway.

    The title's colourway is used if it names a colour or if the row's `colour` is empty.
    """
    text = " ".join(remove_gender_markers(title).split())
    title_colourway = ""
    if quoted := _QUOTED_NAME.search(text):
        title_colourway = next(filter(None, quoted.groups()))
        text = f"{text[: quoted.start()]} - {text[quoted.end() :]}"
    if is_sneaker_brand(brand):
        text = _GENERIC_NOUNS.sub("", text)
    segments = _SEGMENT_SEPARATOR.split(_remove_brand(text.strip(), brand))
    model, *details = [name for part in segments if (name := part.strip(_PUNCTUATION))] or [title]
    title_colourway = title_colourway or max(reversed(details), key=has_colour_word, default="")
    if not title_colourway and not colour:
        model, title_colourway = split_trailing_colours(model)
    elif colour:
        model = _remove_suffix(model, colour)
    colourway = title_colourway if has_colour_word(title_colourway) or not colour else colour
    if brand == "Jordan":
        model = re.sub(r"^(?:jordan )?(?=\d)", "Air Jordan ", model, flags=re.IGNORECASE)
        model = model.removeprefix("Jordan ")
    colourway = re.sub(r"\s*/\s*", " / ", colourway)
    return ProductName(_format_name(model), _format_name(colourway))


def _remove_brand(text: str, brand: str) -> str:
    """Remove a leading brand. `Kith for New Balance 580` becomes `580 x Kith`."""
    match = _compile_brand_pattern(brand).match(text)
    if match is None:
        return text
    name = text[match.end() :]
    if not match["partner"]:
        return name
    model = _SEGMENT_SEPARATOR.split(name)[0]
    return f"{model} x {match['partner']}{name[len(model) :]}"


@lru_cache(maxsize=1024)
def _compile_brand_pattern(brand: str) -> re.Pattern[str]:
    names = "|".join(map(re.escape, sorted(get_brand_names(brand), key=len, reverse=True)))
    return re.compile(
        rf"(?:(?P<partner>.{{1,40}}?) (?:x|for) )??(?:(?:{names})[\s:–|-]+)+"
        r"(?:(?:originals|sportswear|sportstyle|performance|one one|x|for)[\s:–|-]+)*",
        re.IGNORECASE,
    )


def _remove_suffix(name: str, suffix: str) -> str:
    words = name.split()
    suffix_key = build_text_key(suffix)
    if not build_text_key(name).endswith(suffix_key):
        return name
    for index in range(1, len(words)):
        if build_text_key("".join(words[index:])) == suffix_key:
            return " ".join(words[:index])
    return name


def _format_name(name: str) -> str:
    """Capitalise a name that is all in one case, keeping abbreviations such as `OG` and `GTX`."""
    if name.isupper() or name.islower():
        name = re.sub(r"(?<![\w'’])[^\W\d_]+(?!\w)", _capitalize_word, name)
    return name.strip(_PUNCTUATION)[: limits.MAX_NAME_LENGTH]


def _capitalize_word(match: re.Match[str]) -> str:
    word = match[0].upper()
    is_abbreviation = len(word) <= 2 or not re.search("[AEIOUY]", word)
    return word if is_abbreviation and word.isascii() else word.capitalize()
