"""Classifies a row as sneakers, clothing, or outside the catalogue's scope."""

import re
from functools import lru_cache

from lowtop.modules.catalog.models import Category
from lowtop.modules.ingest.parsing.brands import is_sneaker_brand
from lowtop.modules.ingest.parsing.shoe_models import find_model_brand
from lowtop.modules.ingest.parsing.size_labels import SizeKind
from lowtop.modules.ingest.parsing.text import split_words

# Numbers are ids in Google's product taxonomy. A trailing `s` or `es` is ignored.
_WORDS_BY_CATEGORY = {
    Category.SNEAKERS: "187 sneaker shoe trainer footwear boot sandal slide slipper loafer mule "
    "clog espadrille espadrilla wedge zapatilla zapato calzado schuh schuhe laufschuhe chaussure "
    "basket scarpe",
    Category.CLOTHING: "1604 173 203 204 207 209 211 212 213 1581 1594 1831 2271 5322 5598 "
    "clothing clothes apparel outerwear activewear underwear swimwear knitwear headwear tee shirt "
    "tshirt top polo jersey hoodie hoody sweatshirt sweater crewneck jumper pullover cardigan "
    "turtleneck fleece jacket coat parka blazer anorak windbreaker puffer gilet vest pant "
    "sweatpant trackpant trouser jean chino jogger legging tight shorts skirt dress tracksuit "
    "suit bottoms bra boxer sock cap hat beanie ropa camiseta sudadera chaqueta pantalon "
    "bekleidung jacke hose vetement veste abbigliamento",
    None: "accessory accessories bag handbag backpack tote luggage wallet belt scarf scarves "
    "shawl sunglasses eyewear jewelry jewellery watch keychain laces shoelace insole care cleaner "
    "giftcard card book toy blanket furniture electronics fragrance ball bottle accesorios bolso "
    "mochila tasche ring glove",
}
_CATEGORY_BY_WORD = {
    word + suffix: category
    for category, words in _WORDS_BY_CATEGORY.items()
    for word in words.split()
    for suffix in ("", "s", "es")
}
_SNEAKER_PHRASE = re.compile(r"\b(?:high|hi|mid|low|lo) tops?\b")
# No shoe model has these words in its name.
_CERTAINLY_NOT_A_SHOE = re.compile(
    r"\b(?:tee|t?shirt|sweatshirt|hoodie|pant|trouser|legging|tracksuit|insole|shoelace)s?\b"
    r"|\b(?:shorts|socks|track (?:top|jacket))\b",
    re.IGNORECASE,
)
_COLOURWAY_START = re.compile(r" [-–|] | ['\"“‘](?!\d)")
_DEPARTMENT = r"(?:apparel|clothing|bekleidung|shoes|footwear|schuhe|access[a-z]+)"
# `Shoes & Accessories` and `Top Sellers` say nothing about one product.
_MIXED_GROUP = re.compile(
    rf"\b{_DEPARTMENT}(?:(?:, | ?& ?| and | und ){_DEPARTMENT})+\b"
    r"|\btop[ _-](?:sell|rated|pick|brand|product|deal)",
    re.IGNORECASE,
)


def parse_category(
    title: str, brand: str, product_type: str, category: str, tags: str, size_kind: SizeKind
) -> Category | None:
    """Return the row's category, or None for a product that is neither footwear nor clothing."""
    if categories := _find_categories(product_type) or _find_categories(category):
        return categories[-1]
    categories = _find_categories(_COLOURWAY_START.split(title)[0]) or _find_categories(tags)
    if not categories:
        if size_kind == SizeKind.LETTER:
            return Category.CLOTHING
        is_shoe = size_kind.is_shoe or is_sneaker_brand(brand) or not (product_type or category)
        return Category.SNEAKERS if is_shoe else None
    # The `Blazer Mid` is no jacket, and the `Old Skool Toy Story` is no toy.
    is_shoe_model = (
        size_kind.is_shoe
        and categories[-1] != Category.SNEAKERS
        and is_sneaker_brand(brand)
        and find_model_brand(f"{brand} {title}")
        and not _CERTAINLY_NOT_A_SHOE.search(title)
    )
    return Category.SNEAKERS if is_shoe_model else categories[-1]


@lru_cache(maxsize=4096)
def _find_categories(text: str) -> tuple[Category | None, ...]:
    """Return the category of each known word. The last is the head noun or the deepest level."""
    phrase = _SNEAKER_PHRASE.sub("sneaker", " ".join(split_words(_MIXED_GROUP.sub(" ", text))))
    return tuple(
        _CATEGORY_BY_WORD[word]
        for word in phrase.split()
        if word in _CATEGORY_BY_WORD and (not word.isdigit() or word == phrase)
    )
