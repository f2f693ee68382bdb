"""Turning what a shopper typed into PostgreSQL text-search queries."""

import re
from dataclasses import dataclass
from string import ascii_lowercase

from sqlalchemy import Text, any_, bindparam, exists, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import SearchTerm

MAX_WORD_COUNT = 12
# A shorter word is one edit away from too many others.
CORRECTABLE_WORD = re.compile(r"[a-z]{3,24}")

ALIASES = {
    "af1": "air force 1",
    "aj": "jordan",
    "nb": "new balance",
    "chucks": "chuck",
    "tn": "air max plus",
    "tnf": "north face",
    "ub": "ultraboost",
}
NUMBERED_ALIASES = {"aj": "jordan", "am": "air max", "nb": "new balance"}
NUMBERED_WORD = re.compile(r"([a-z]+)([0-9]+[a-z]?)")

_WORD = func.unnest(func.split_search_words(bindparam("text", type_=Text))).column_valued("word")
# The greatest code point ends the range of the terms that start with the word.
_WORD_RANGE_END = _WORD.op("||")(literal_column("chr(1114111)"))
WORDS_QUERY = select(
    _WORD, exists().where(SearchTerm.term >= _WORD, SearchTerm.term < _WORD_RANGE_END)
).limit(literal_column(str(MAX_WORD_COUNT)))

KNOWN_TERMS_QUERY = select(SearchTerm.term).where(
    SearchTerm.term
    == any_(func.string_to_array(bindparam("terms", type_=Text), " ", type_=ARRAY(Text)))
)


@dataclass(frozen=True)
class TextQuery:
    """Two `tsquery` texts. A product that matches `whole_words` also matches `prefixes`."""

    whole_words: str
    prefixes: str


def build_text_query(session: Session, text: str) -> TextQuery | None:
    """Return None when `text` has no words, or a word that no product can match."""
    whole_word_groups, prefix_groups = [], []
    for word, is_known_prefix in session.connection().execute(WORDS_QUERY, {"text": text}).all():
        phrases = expand_alias(word)
        if not phrases and not is_known_prefix:
            phrases = _find_corrections(session, word)
            if not phrases:
                return None
        # Words hold letters and digits only, so they need no quoting.
        alternatives = [phrase.replace(" ", " & ") for phrase in phrases]
        whole_word_groups.append("(" + " | ".join([word, *alternatives]) + ")")
        prefix_groups.append("(" + " | ".join([f"{word}:*", *alternatives]) + ")")
    if not prefix_groups:
        return None
    return TextQuery(" & ".join(whole_word_groups), " & ".join(prefix_groups))


def expand_alias(word: str) -> list[str]:
    if word in ALIASES:
        return [ALIASES[word]]
    match = NUMBERED_WORD.fullmatch(word)
    if match and match[1] in NUMBERED_ALIASES:
        return [f"{NUMBERED_ALIASES[match[1]]} {match[2]}"]
    return []


def list_single_edits(word: str) -> set[str]:
    """Return the phrases one typo away: a space left out, or a letter changed, added or swapped.

    A word with a digit is a model number or style code, where another character is another shoe.
    """
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    edits = {f"{left} {right}" for left, right in splits if left and right}
    if CORRECTABLE_WORD.fullmatch(word):
        for left, right in splits:
            edits.add(left + right[1:])
            edits.add(left + right[1:2] + right[:1] + right[2:])
            edits.update(left + letter + right for letter in ascii_lowercase)
            edits.update(left + letter + right[1:] for letter in ascii_lowercase)
    return edits - {word}


def _find_corrections(session: Session, word: str) -> list[str]:
    edits = list_single_edits(word)
    parameters = {"terms": " ".join(edits)}
    known_terms = set(session.connection().scalars(KNOWN_TERMS_QUERY, parameters))
    return sorted(edit for edit in edits if known_terms.issuperset(edit.split()))
