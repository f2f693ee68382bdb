"""Turning what a shopper typed into PostgreSQL text-search queries."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from string import ascii_lowercase

from sqlalchemy import Text, any_, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import SearchTerm
from lowtop.modules.catalog.search_vocabulary import GENDER_BY_WORD, STOP_WORDS, expand_alias
from lowtop.modules.sizes.schemas import Gender

MAX_WORD_COUNT = 16
MAX_COMPLETION_COUNT = 8
# A shorter word is one edit away from too many others.
CORRECTABLE_WORD = re.compile(r"[a-z]{3,24}")
NAME_BEFORE_NUMBER = re.compile(r"(?<=[a-z]{4})(?=[0-9])")
# From this many words, a text is treated as a pasted title, which can have surplus words.
MIN_TITLE_WORD_COUNT = 5
MIN_TITLE_MATCH_COUNT = 3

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


@dataclass(frozen=True)
class SearchWord:
    """A word of the text, with its `tsquery` operands. An operand is empty if no term matches."""

    text: str
    whole_word_operand: str
    prefix_operand: str


@dataclass(frozen=True)
class ParsedSearch:
    # Without stop words, unless the text has no others.
    words: list[SearchWord]
    gender: Gender | None


def parse_search(session: Session, text: str) -> ParsedSearch:
    rows = session.connection().execute(WORDS_QUERY, {"text": text}).all()
    significant_rows = [row for row in rows if row[0] not in STOP_WORDS] or rows
    return ParsedSearch(
        words=[_build_word(session, word, completions) for word, completions in significant_rows],
        gender=next((GENDER_BY_WORD[word] for word, _ in rows if word in GENDER_BY_WORD), None),
    )


def build_text_queries(words: Sequence[SearchWord]) -> list[str]:
    """Return `tsquery` texts in ranking order: whole words, then prefixes.

    A query that no product can match is left out.
    """
    operand_lists = (
        [word.whole_word_operand for word in words],
        [word.prefix_operand for word in words],
    )
    queries = [" & ".join(operands) for operands in operand_lists if operands and all(operands)]
    return list(dict.fromkeys(queries))


def list_fallback_queries(session: Session, words: Sequence[SearchWord]) -> Iterator[str]:
    """Yield ever looser `tsquery` texts for `words` that matched no product."""
    for text in _list_respacings(session, [word.text for word in words]):
        yield from build_text_queries(parse_search(session, text).words)
    if len(words) >= MIN_TITLE_WORD_COUNT:
        yield from _list_title_queries(words)


def _build_word(session: Session, word: str, completions: list[str]) -> SearchWord:
    """`word` holds only letters and digits, so it needs no quoting."""
    phrases = expand_alias(word)
    if not phrases and not completions:
        phrases = _find_corrections(session, word)
    alternatives = [phrase.replace(" ", " & ") for phrase in phrases]
    whole_words = [word] if word in completions else []
    # The index can skip through a list of terms, but reads every product of a `:*` prefix.
    prefixes = completions if len(completions) <= MAX_COMPLETION_COUNT else [f"{word}:*"]
    return SearchWord(
        text=word,
        whole_word_operand=_join_alternatives(alternatives + whole_words),
        prefix_operand=_join_alternatives(alternatives + prefixes),
    )


def _join_alternatives(alternatives: list[str]) -> str:
    return f"({' | '.join(alternatives)})" if alternatives else ""


def _list_respacings(session: Session, words: list[str]) -> Iterator[str]:
    """Yield `airmax 90` for `airmax90`, and `990v6` for `990 v6`."""
    split_text, split_count = NAME_BEFORE_NUMBER.subn(" ", " ".join(words))
    if split_count:
        yield split_text
    compounds = [left + right for left, right in pairwise(words)]
    known_terms = _find_known_terms(session, compounds) if compounds else set()
    for index, compound in enumerate(compounds):
        if compound in known_terms:
            yield " ".join([*words[:index], compound, *words[index + 2 :]])


def _list_title_queries(words: Sequence[SearchWord]) -> Iterator[str]:
    """Leave out the unknown words, then any one other. A word with a digit is always required."""
    required_words = [word for word in words if word.whole_word_operand or not word.text.isalpha()]
    if len(required_words) < MIN_TITLE_MATCH_COUNT:
        return
    if len(required_words) < len(words):
        yield from build_text_queries(required_words)
    subsets = [
        required_words[:index] + required_words[index + 1 :]
        for index, word in enumerate(required_words)
        if word.text.isalpha() and len(required_words) > MIN_TITLE_MATCH_COUNT
    ]
    if queries := [query for subset in subsets for query in build_text_queries(subset)[:1]]:
        yield " | ".join(queries)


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
    known_terms = _find_known_terms(session, edits)
    return sorted(edit for edit in edits if known_terms.issuperset(edit.split()))


def _find_known_terms(session: Session, phrases: Iterable[str]) -> set[str]:
    return set(session.connection().scalars(KNOWN_TERMS_QUERY, {"terms": " ".join(phrases)}))
