"""The words that shoppers type and that product names lack, in `split_search_words` spelling."""

import re

from lowtop.modules.sizes.schemas import Gender

ALIASES = {
    "af1": "air force 1",
    "aj": "jordan",
    "camiseta": "t shirt",
    "chaqueta": "jacket",
    "chucks": "chuck",
    "nb": "new balance",
    "one": "1",
    "panda": "white black",
    "sudadera": "hoodie",
    "tee": "t shirt",
    "tn": "air max plus",
    "tnf": "north face",
    "ub": "ultraboost",
}
NUMBERED_ALIASES = {"aj": "jordan", "am": "air max", "nb": "new balance"}
NUMBERED_WORD = re.compile(r"([a-z]+)([0-9]+[a-z]?)")

GENDER_BY_WORD = {
    **dict.fromkeys(["men", "mens", "hombre"], Gender.MEN),
    **dict.fromkeys(["women", "womens", "wmns", "mujer"], Gender.WOMEN),
    **dict.fromkeys(["kids", "gs", "junior", "nino", "nina", "ninos"], Gender.KIDS),
}
STOP_WORDS = frozenset(
    [
        *GENDER_BY_WORD,
        *("shoe", "shoes", "sneaker", "sneakers", "trainers", "unisex", "originals"),
        *("zapatilla", "zapatillas", "para"),
    ]
)


def expand_alias(word: str) -> list[str]:
    if word in ALIASES:
        return [ALIASES[word]]
    match = NUMBERED_WORD.fullmatch(word)
    if match and match[1] in NUMBERED_ALIASES:
        return [f"{NUMBERED_ALIASES[match[1]]} {match[2]}"]
    return []
