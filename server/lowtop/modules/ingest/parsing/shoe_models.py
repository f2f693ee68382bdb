"""Recognises well-known shoe models in a title."""

import re

from lowtop.modules.ingest.parsing.text import split_words

_MODELS_BY_BRAND = {
    "Jordan": r"jordan \d\d?|aj ?\d\d?",
    "Nike": r"air force|af1|air max|vapormax|dunk|cortez|pegasus|vomero|huarache|shox|sock dart"
    r"|nike (?:sb )?blazer|blazer (?:mid|low|high|77)|book \d",
    "adidas": r"samba|gazelle|spezial|campus 00s|stan smith|superstar|forum (?:low|mid)"
    r"|ultraboost|nmd|zx ?\d+|top ten|nite jogger|adidas (?:originals )?jeans",
    "ASICS": r"gel (?:lyte|kayano|nimbus|nyc|1130)|gt 2160",
    "Puma": r"speedcat|lamelo|mb 0\d",
    "Vans": r"old skool|knu skool|sk8|half cab",
    "Converse": r"chuck (?:taylor|70)",
    "Reebok": r"club c",
}
_PATTERNS = {brand: re.compile(rf"\b(?:{models})\b") for brand, models in _MODELS_BY_BRAND.items()}


def find_model_brand(title: str) -> str:
    """Return the brand of the shoe model that `title` names, or the empty string."""
    name = " ".join(split_words(title))
    return next((brand for brand, pattern in _PATTERNS.items() if pattern.search(name)), "")
