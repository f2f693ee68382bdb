"""Parses the part of a row that all sizes of one colourway share."""

from functools import lru_cache
from hashlib import blake2b
from typing import NamedTuple

from lowtop.modules.catalog.models import Category
from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import IssueCode, RowRejectedError, quote_value
from lowtop.modules.ingest.parsing.brands import resolve_brand
from lowtop.modules.ingest.parsing.categories import parse_category
from lowtop.modules.ingest.parsing.gender import parse_gender
from lowtop.modules.ingest.parsing.size_labels import SizeKind, remove_size_labels
from lowtop.modules.ingest.parsing.style_codes import parse_style_codes, remove_style_codes
from lowtop.modules.ingest.parsing.text import clean_text, parse_url
from lowtop.modules.ingest.parsing.titles import parse_title
from lowtop.modules.sizes.schemas import Gender


class Listing(NamedTuple):
    """One shop's description of one colourway. `listing_key` is stable between its feeds."""

    listing_key: int
    title: str
    brand: str
    model: str
    colourway: str
    # Separated by newlines, since COPY adapts a list much slower than text.
    style_codes: str
    is_verified: bool
    gender: str | None
    category: str
    image_url: str | None


@lru_cache(maxsize=16384)
def parse_listing(
    shop_name: str,
    title: str,
    brand: str,
    style_code: str,
    sku: str,
    colourway: str,
    gender: str,
    age_group: str,
    category: str,
    product_type: str,
    tags: str,
    image: str,
    group_id: str,
    size_kind: SizeKind,
) -> Listing:
    """Parse the row's raw values. Raises `RowRejectedError` for a product that is not listed."""
    title = clean_text(title)[: limits.MAX_TITLE_LENGTH]
    colourway, tags = clean_text(colourway)[: limits.MAX_TITLE_LENGTH], clean_text(tags)
    category, product_type = clean_text(category), clean_text(product_type)
    if not any(map(str.isalnum, title)):
        raise RowRejectedError(IssueCode.MISSING_TITLE, "The row has no title.")
    if product_type.casefold() == "placeholder":
        raise RowRejectedError(
            IssueCode.PLACEHOLDER, f"The shop marks {quote_value(title)} as a placeholder."
        )
    brand = clean_text(brand)[: limits.MAX_BRAND_LENGTH]
    brand = resolve_brand(brand, title, shop_name, has_shoe_size=size_kind.is_shoe)
    parsed_category = parse_category(title, brand, product_type, category, tags, size_kind)
    if parsed_category is None:
        raise RowRejectedError(
            IssueCode.OUT_OF_SCOPE,
            f"{quote_value(product_type or category or title)} is neither footwear nor clothing.",
        )
    if size_kind == SizeKind.KIDS_SHOE and parsed_category == Category.SNEAKERS:
        parsed_gender: Gender | None = Gender.KIDS
    else:
        parsed_gender = parse_gender(
            title, clean_text(gender), clean_text(age_group), product_type, tags, category
        )
    title = remove_size_labels(title)
    # The first tag of a Shopify row is its handle, which outranks the other tags.
    handle, _, other_tags = tags.partition(",")
    codes, is_verified = parse_style_codes(
        brand, clean_text(style_code), (clean_text(sku), title, handle), other_tags
    )
    name = parse_title(remove_style_codes(title, codes).strip() or title, brand, colourway)
    image_url = parse_url(image)

    identity = [brand, title, colourway, *codes, parsed_gender or "", parsed_category]
    if not is_verified:
        # Equal titles can be different products, which only the group or the image tells apart.
        image_path = (image_url or "").partition("?")[0]
        identity.append(clean_text(group_id) or ("" if name.colourway else image_path))
    digest = blake2b("\n".join(identity).casefold().encode(), digest_size=8).digest()
    return Listing(
        listing_key=int.from_bytes(digest, signed=True),
        title=title[: limits.MAX_NAME_LENGTH],
        brand=brand,
        model=name.model or title[: limits.MAX_NAME_LENGTH],
        colourway=name.colourway,
        style_codes="\n".join(codes),
        is_verified=is_verified,
        gender=parsed_gender.value if parsed_gender else None,
        category=parsed_category.value,
        image_url=image_url,
    )
