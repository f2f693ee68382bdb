"""Turning what a shopper typed into PostgreSQL text-search queries."""

import re
from string import ascii_lowercase

from sqlalchemy import Text, any_, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import SearchTerm

MAX_WORD_COUNT = 12
MAX_COMPLETION_COUNT = 8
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
_COMPLETIONS = (
    select(SearchTerm.term)
    .where(SearchTerm.term >= _WORD, SearchTerm.term < _WORD_RANGE_END)
    .order_by(SearchTerm.term)
    .limit(literal_column(str(MAX_COMPLETION_COUNT + 1)))
    .scalar_subquery()
)
WORDS_QUERY = select(_WORD, func.array(_COMPLETIONS)).limit(literal_column(str(MAX_WORD_COUNT)))

KNOWN_TERMS_QUERY = select(SearchTerm.term).where(
    SearchTerm.term
    == any_(func.string_to_array(bindparam("terms", type_=Text), " ", type_=ARRAY(Text)))
)


def build_text_queries(session: Session, text: str) -> list[str]:
    """Return `tsquery` texts in ranking order: whole words, then prefixes.

    A query that no product can match is left out. Words hold only letters and digits, so they need
    no quoting.
    """
    whole_word_groups, prefix_groups = [], []
    for word, completions in session.connection().execute(WORDS_QUERY, {"text": text}).all():
        phrases = expand_alias(word)
        if not phrases and not completions:
            phrases = _find_corrections(session, word)
        alternatives = [phrase.replace(" ", " & ") for phrase in phrases]
        # The index can skip through a list of terms, but reads every product of a `:*` prefix.
        prefixes = completions if len(completions) <= MAX_COMPLETION_COUNT else [f"{word}:*"]
        whole_word_groups.append(alternatives + ([word] if word in completions else []))
        prefix_groups.append(alternatives + prefixes)
    queries = [
        " & ".join(f"({' | '.join(group)})" for group in groups)
        for groups in (whole_word_groups, prefix_groups)
        if groups and all(groups)
    ]
    return list(dict.fromkeys(queries))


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
