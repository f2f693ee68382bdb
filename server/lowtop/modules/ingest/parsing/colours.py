"""Recognises colour words in names."""

from functools import lru_cache

from lowtop.modules.ingest.parsing.text import split_words

_WORDS_BY_FAMILY = {
    "black": "black negro schwarz noir nero",
    "white": "white sail cream ivory bone beige blanco weiss blanc bianco",
    "grey": "grey gray silver gris grau",
    "brown": "brown tan gum beige khaki",
    "red": "red burgundy rojo rouge",
    "blue": "blue navy teal azul blau bleu",
    "green": "green olive khaki teal verde grun",
    "yellow": "yellow gold",
    "orange": "orange",
    "purple": "purple",
    "pink": "pink",
}
_FAMILIES = [frozenset(words.split()) for words in _WORDS_BY_FAMILY.values()]
_COLOUR_WORDS = frozenset(["multi", "multicolor", "multicolour"]).union(*_FAMILIES)
_MODIFIERS = frozenset(
    ["triple", "core", "light", "dark", "pale", "university", "summit", "wolf", "cool", "midnight"]
)


@lru_cache(maxsize=4096)
def has_colour_word(text: str) -> bool:
    return not _COLOUR_WORDS.isdisjoint(split_words(text))


def are_colours_contradictory(first: str, second: str) -> bool:
    """Whether both colourways name colours, and they have no colour family in common."""
    first_families, second_families = _find_families(first), _find_families(second)
    return bool(first_families and second_families) and first_families.isdisjoint(second_families)


def are_colours_nested(first: str, second: str) -> bool:
    """Whether one colourway has every colour family of the other, as `Black / Red` has `Red`."""
    first_families, second_families = _find_families(first), _find_families(second)
    return first_families <= second_families or second_families <= first_families


def split_trailing_colours(name: str) -> tuple[str, str]:
    """Split `Dunk Low White/Black` into `Dunk Low` and `White/Black`."""
    words = name.split()
    index = len(words)
    while index > 1 and set(split_words(words[index - 1])) <= _COLOUR_WORDS | _MODIFIERS:
        index -= 1
    colourway = " ".join(words[index:])
    return (" ".join(words[:index]), colourway) if has_colour_word(colourway) else (name, "")


def _find_families(text: str) -> set[frozenset[str]]:
    words = split_words(text)
    return {family for family in _FAMILIES if not family.isdisjoint(words)}
