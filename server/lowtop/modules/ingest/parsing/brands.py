"""Resolves the spellings of a brand to one name."""

import re
import string
from functools import lru_cache

from lowtop.modules.ingest.parsing.shoe_models import find_model_brand
from lowtop.modules.ingest.parsing.text import build_text_key, split_words

# A value that starts with a name or an alias, such as `adidas Originals`, is that brand.
_ALIASES_BY_BRAND: dict[str, tuple[str, ...]] = {
    "Jordan": ("Air Jordan", "Nike Jordan", "Nike Air Jordan"),
    "Nike": ("NikeLab",),
    "adidas": ("Yeezy",),
    "New Balance": ("NewBalance", "NB"),
    "ASICS": ("AsicsTiger",),
    "Puma": (),
    "Vans": ("Vault by Vans", "OTW by Vans"),
    "Converse": (),
    "Reebok": (),
    "Salomon": (),
    "Saucony": (),
    "Hoka": ("HokaOneOne",),
    "On": ("On Running", "On Cloud"),
    "Mizuno": (),
    "Veja": (),
    "Diadora": (),
    "Karhu": (),
    "Autry": (),
    "Brooks": (),
    "Skechers": (),
    "Merrell": (),
    "K-Swiss": ("KSwiss",),
    "Fila": (),
    "Superga": (),
    "Timberland": (),
    "Clarks": (),
    "Birkenstock": (),
    "Crocs": (),
    "UGG": (),
    "Under Armour": ("UnderArmour", "Under Armor"),
    "Onitsuka Tiger": (),
    "Dr. Martens": ("Doc Martens",),
    "The North Face": ("North Face", "TNF"),
    "Carhartt WIP": ("Carhartt Work in Progress",),
    "Brooks Brothers": (),
    "Lacoste": (),
    "Stüssy": (),
    "Levi's": ("Levi Strauss",),
}
_CLOTHING_BRANDS = frozenset(
    ["The North Face", "Carhartt WIP", "Brooks Brothers", "Lacoste", "Stüssy", "Levi's"]
)
# These aliases are part of a model's name.
_MODEL_ALIASES = frozenset(["On Cloud", "Yeezy"])
# These are also ordinary words or initials: they count only as the whole value.
_EXACT_ONLY_NAMES = frozenset(["on", "nb", "tnf"])
_NO_BRAND_KEYS = frozenset(["", "unbranded", "nobrand", "generic", "other", "default"])
_JORDAN_MODEL = re.compile(r"\bair jordan\b|\bjordan \d|^(nike )?(wmns )?jordan\b", re.IGNORECASE)

_BRAND_BY_NAME = {
    " ".join(split_words(name)): brand
    for brand, aliases in _ALIASES_BY_BRAND.items()
    for name in (brand, *aliases)
}
_KNOWN_NAME = re.compile(
    rf"\b({'|'.join(sorted(_BRAND_BY_NAME.keys() - _EXACT_ONLY_NAMES, key=len, reverse=True))})\b"
    r"|^(on)(?= (?:cloud|the roger))"
)


def resolve_brand(value: str, title: str, shop_name: str, *, has_shoe_size: bool = False) -> str:
    """Return the canonical brand of a row, or the empty string if it has none.

    If `value` is empty or names the shop itself, a known brand or shoe model in `title` takes
    precedence.
    """
    brand = _find_known_brand(value)
    key = build_text_key(value)
    if not brand and (key in _NO_BRAND_KEYS or _is_shop_name(value, shop_name)):
        match = _KNOWN_NAME.search(" ".join(split_words(title)))
        brand = _BRAND_BY_NAME[match[1] or match[2]] if match else ""
        if not brand and has_shoe_size:
            brand = find_model_brand(title)
    if brand == "Nike" and _JORDAN_MODEL.search(title):
        return "Jordan"
    if brand or key in _NO_BRAND_KEYS:
        return brand
    return _restore_case(value, title) if value.isupper() and len(key) > 4 else value


def is_sneaker_brand(brand: str) -> bool:
    return brand in _ALIASES_BY_BRAND and brand not in _CLOTHING_BRANDS


@lru_cache(maxsize=4096)
def get_brand_key(brand: str) -> str:
    """Return the namespace of the brand's style codes. Jordan shares Nike's."""
    return "nike" if brand == "Jordan" else build_text_key(brand)


def get_brand_names(brand: str) -> tuple[str, ...]:
    """Return the spellings by which a title can name `brand`."""
    if brand == "Jordan":
        return ("Nike",)
    aliases = _ALIASES_BY_BRAND.get(brand, ())
    return (brand, *(name for name in aliases if name not in _MODEL_ALIASES))


@lru_cache(maxsize=4096)
def _find_known_brand(value: str) -> str:
    name = " ".join(split_words(value))
    match = _KNOWN_NAME.match(name)
    return _BRAND_BY_NAME.get(match[1] or match[2] if match else name, "")


def _restore_case(brand: str, title: str) -> str:
    """Take the spelling of an upper-case brand from the start of `title`, else capitalise it."""
    words = title.split()
    prefixes = (" ".join(words[:word_count]) for word_count in range(1, 5))
    name = next((name for name in prefixes if build_text_key(name) == build_text_key(brand)), brand)
    return string.capwords(name) if name.isupper() or name.islower() else name


def _is_shop_name(value: str, shop_name: str) -> bool:
    """Whether one name starts with the other, as `Kith` and `Kith Europe` do."""
    return all(a == b for a, b in zip(split_words(value), split_words(shop_name), strict=False))
