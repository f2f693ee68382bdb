"""Normalisation of free text and links from a feed."""

import html
import re
import unicodedata
from functools import lru_cache

from lowtop.modules.ingest import limits

_UNPRINTABLE = re.compile("[\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\ufeff\ud800-\udfff®™]")
_HTML_TAG = re.compile(r"</?[A-Za-z!][^<>]*>")
_WORD = re.compile(r"[^\W_]+")
_ACCENT_OR_APOSTROPHE = re.compile("[\u0300-\u036f'’]")
_NULL_VALUES = frozenset(["n/a", "#n/a", "na", "null", "none", "nan", "-", "unknown", "undefined"])
_HTTP_URL = re.compile(r"https?://[\w\[][^\s/?#]*(?:[/?#].*)?", re.IGNORECASE)


def strip_html(value: str) -> str:
    return html.unescape(_HTML_TAG.sub(" ", value))


@lru_cache(maxsize=1024)
def clean_text(value: str) -> str:
    """Remove HTML and collapse whitespace. A null marker such as `N/A` becomes empty."""
    text = _UNPRINTABLE.sub(" ", strip_html(value[: limits.MAX_TEXT_LENGTH]))
    text = " ".join(unicodedata.normalize("NFC", text).split())
    return "" if text.casefold() in _NULL_VALUES else text


def split_words(value: str) -> list[str]:
    """Return the words of `value` in lower case, without accents and apostrophes."""
    return _WORD.findall(
        _ACCENT_OR_APOSTROPHE.sub("", unicodedata.normalize("NFKD", value.casefold()))
    )


@lru_cache(maxsize=1024)
def build_text_key(value: str) -> str:
    """Return a key that is equal for spellings that differ in case, accents or punctuation."""
    return "".join(split_words(value))


def parse_url(value: str) -> str | None:
    """Return `value` if it is an absolute http(s) URL within the length limit."""
    url = value.strip()
    if url.startswith("//"):
        url = f"https:{url}"
    if len(url) > limits.MAX_URL_LENGTH or not url.isprintable() or not _HTTP_URL.fullmatch(url):
        return None
    return url.replace(" ", "%20")
