"""Determines whose size chart a row uses."""

import re
from functools import lru_cache

from lowtop.modules.ingest.parsing.text import split_words
from lowtop.modules.sizes.schemas import Gender

_WORDS_BY_GENDER = {
    Gender.KIDS: "kids kid child children childrens junior youth toddler toddlers infant infants "
    "newborn boys girls kinder ninos ninas enfant enfants gs",
    Gender.WOMEN: "female women womens woman womans wmns wmn ladies damen mujer femme donna",
    Gender.MEN: "male men mens man mans herren hombre homme uomo",
}
_GENDER_BY_WORD = {
    word: gender for gender, words in _WORDS_BY_GENDER.items() for word in words.split()
}
_WORD_BY_INITIAL = {"f": "female", "w": "women", "m": "male"}

# Titles use a narrower vocabulary, since colourways have names such as "Spider-Man" and "Kid Cudi".
_TITLE_MARKERS = {
    Gender.KIDS: r"(?-i:GS|PS|TD|BG|GG)|grade[- ]school|pre[- ]?school|toddlers?|infants?|junior"
    r"|(?:(?:big|little|older|younger) )?kids['’]?|youth|kinder|(?:para )?niñ[oa]s?"
    r"|(?-i:J)(?= *$| +[-–|'\"(])",
    Gender.WOMEN: r"wmns?|wom[ae]n['’]?s|(?:for )?women|ladies|damen|(?:para |de )?mujer|femme"
    r"|(?-i:W)(?![/.])",
    Gender.MEN: r"m[ae]n['’]?s|(?:for )?men|herren|(?:para |de )?hombre",
}
_NAMED_MARKERS = "|".join(f"(?P<{gender}>{marker})" for gender, marker in _TITLE_MARKERS.items())
_TITLE_MARKER = re.compile(
    rf"[(\[]?(?<![\w'’-])(?:{_NAMED_MARKERS})(?![\w'’-])[)\]]?", re.IGNORECASE
)


def parse_gender(title: str, gender: str, age_group: str, *category_texts: str) -> Gender | None:
    """Return the gender that the row states, or None if it states none or is unisex."""
    title_genders = {match.lastgroup for match in _TITLE_MARKER.finditer(title)}
    column_genders = _find_genders(_WORD_BY_INITIAL.get(gender.lower(), gender))
    if Gender.KIDS in title_genders | column_genders | _find_genders(age_group):
        return Gender.KIDS
    for genders in (title_genders, column_genders, *map(_find_genders, category_texts)):
        if {Gender.MEN, Gender.WOMEN} <= genders:
            return None
        if genders:
            return next(key for key in Gender if key in genders)
    return None


def remove_gender_markers(title: str) -> str:
    return _TITLE_MARKER.sub(" ", title)


@lru_cache(maxsize=1024)
def _find_genders(text: str) -> frozenset[Gender]:
    return frozenset(_GENDER_BY_WORD[word] for word in split_words(text) if word in _GENDER_BY_WORD)
