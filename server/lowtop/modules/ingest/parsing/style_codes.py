"""Extracts manufacturers' style codes from the identifiers and titles that shops publish."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from lowtop.modules.catalog.identifiers import normalize_style_code
from lowtop.modules.ingest.parsing.brands import get_brand_key
from lowtop.modules.ingest.parsing.colours import has_colour_word

MAX_STYLE_CODE_LENGTH = 40
MAX_STYLE_CODE_COUNT = 4

_SEPARATOR = r"[-_. ]?"
# Shapes collide between brands, so a shape is only tried for its own brand. The groups of a match
# are joined with a hyphen.
_SHAPES = {
    "nike": rf"([A-Z]{{2}}\d{{4}}|\d{{6}}){_SEPARATOR}(\d{{3}})",
    # `ZX8000` and `SL7600` are models.
    "adidas": r"(?!ZX|SL)([A-Z]{2}\d{4}|[A-Z]\d{5})",
    "asics": rf"(\d{{4}}[A-Z]\d{{3}}){_SEPARATOR}(\d{{3}})",
    "puma": rf"(\d{{6}}){_SEPARATOR}(\d{{2}})",
    "vans": r"(VN0[A-Z0-9]{8})1?",
    "newbalance": r"((?:BB|C[MTW]|G[CSR]|PC|[MWU](?:RL|[A-Z])?)\d{3,4}(?!V\d)[A-Z][A-Z0-9]{1,3})",
    "converse": r"((?:[AM]\d{4,5}|\d{6})C)",
    "reebok": r"(100\d{6}|[A-Z]{2}\d{4})",
    "salomon": r"(L\d{8})",
    "saucony": rf"(S\d{{5}}){_SEPARATOR}(\d{{1,3}})",
    "hoka": rf"(\d{{7}}){_SEPARATOR}([A-Z]{{3,5}})",
    "on": r"(3[MWU][A-Z]\d{8})",
}
# As in `jbfd2596-400`. An id such as `SKU12345` is not a prefix and the adidas code `U12345`.
_OPTIONAL_SHOP_PREFIX = r"(?:(?!SKU|ART|REF|ITEM)[A-Z]{2,4}?)??"
_PATTERNS = {
    brand_key: re.compile(rf"(?<![A-Z0-9]){_OPTIONAL_SHOP_PREFIX}{shape}(?![A-Z0-9])")
    for brand_key, shape in _SHAPES.items()
}
# Without its colour number, a code is that of all colourways of a model.
_MODEL_CODES = {"nike": re.compile(r"[A-Z]{2}\d{4}"), "asics": re.compile(r"\d{4}[A-Z]\d{3}")}
_INTERNAL_ID = re.compile(r"(?:SKU|ART|REF|ITEM|ID|PROD)[-_. #]?\d+")
# Seasons, campaigns and dates, such as `FW2024` and `EURO2024`, can have the shape of a code.
_YEAR_OR_NUMBER = re.compile(r"\b(?:[A-Z]+20[1-3]\d(?![-_. ]\d{3}\b)|\d{8,})\b")
# Also as a spreadsheet formats it: `101700201.0`, `101,700,201` or `1.017E+08`.
_NUMBER = re.compile(r"\d+(?:\.0+)?|\d{1,3}(?:[., ]\d{3})+|\d[.,]\d+E\+?\d+")
_SIZE_LEAD_IN = re.compile(
    r"(?:[\s,|/(_–-]+(?:size|sz|talla|taille|größe|gr|eur?|us|uk)\b[.:]?){0,2}[\s,|/(_–-]*$",
    re.IGNORECASE,
)


class StyleCodes(NamedTuple):
    """`is_verified` means that the codes have the brand's own shape, so they name a colourway."""

    codes: tuple[str, ...] = ()
    is_verified: bool = False


def parse_style_codes(
    brand: str, value: str, other_texts: Iterable[str] = (), tags: str = ""
) -> StyleCodes:
    """Return the codes in the style code field `value`, else one in `other_texts` or `tags`."""
    brand_key = get_brand_key(brand)
    code = value.upper()
    codes = _find_shaped_codes(brand_key, code)
    if codes := codes or _find_shaped_codes(brand_key, normalize_style_code(code)):
        # A bare number of the right length can still be the shop's internal id.
        return StyleCodes(codes[:MAX_STYLE_CODE_COUNT], is_verified=not code.isdigit())
    for text in other_texts:
        if codes := _find_single_code(brand_key, text):
            return StyleCodes(codes, is_verified=True)
    # Many products can share a tag.
    if codes := _find_single_code(brand_key, tags):
        return StyleCodes(codes)
    return StyleCodes((code,)) if _is_plausible_code(brand_key, code) else StyleCodes()


def remove_style_codes(title: str, codes: Iterable[str]) -> str:
    """Remove `codes` from `title`, in any case and with any separator."""
    for code in codes:
        if code[:2].lower() in title.lower():
            pattern = _SEPARATOR.join(map(re.escape, re.split(r"[-_. ]", code)))
            title = re.sub(rf"[(\[]?(?<!\w){pattern}(?!\w)[)\]]?", " ", title, flags=re.I)
    return title


def remove_size_suffix(value: str, size: str, *, is_title: bool = False) -> str:
    """Remove the row's `size` from the end of a style code or title, so that sizes share it.

    In a title, a whole number must follow punctuation, a colour or a word such as `Size`:
    `Pegasus 41` in size 41 keeps its number.
    """
    if not value or not size:
        return value
    if is_title:
        # Shopify appends a variant's options: `Vomero 5 - 42 / Black`.
        value = value.replace(f" - {size} / ", " - ")
    text = value.rstrip(") ")
    if text[-len(size) :].replace(",", ".").upper() != size.replace(",", ".").upper():
        return value
    head = text[: -len(size)][-200:]
    lead_in = _SIZE_LEAD_IN.search(head)
    if lead_in is None or not lead_in[0]:
        return value
    is_bare_number = size.isdigit() and lead_in[0].isspace()
    if is_title and is_bare_number and not has_colour_word(head.rstrip().rpartition(" ")[2]):
        return value
    return text[: len(text) - len(size) - len(lead_in[0])]


def _find_shaped_codes(brand_key: str, text: str) -> tuple[str, ...]:
    pattern = _PATTERNS.get(brand_key)
    matches = pattern.finditer(text) if pattern else ()
    return tuple(dict.fromkeys("-".join(match.groups()) for match in matches))


def _find_single_code(brand_key: str, text: str) -> tuple[str, ...]:
    """Several codes in one text belong to related products, and give none."""
    codes = _find_shaped_codes(brand_key, _YEAR_OR_NUMBER.sub(" ", text.upper())) if text else ()
    return codes if len(codes) == 1 else ()


def _is_plausible_code(brand_key: str, code: str) -> bool:
    """A shop's internal id, such as a bare number, differs per size and collides between shops."""
    model_code = _MODEL_CODES.get(brand_key)
    return (
        4 <= len(code) <= MAX_STYLE_CODE_LENGTH
        and any(character in "123456789" for character in code)
        and not _NUMBER.fullmatch(code)
        and not _INTERNAL_ID.fullmatch(code)
        and not (model_code and model_code.fullmatch(code))
    )
