"""Reader for Shopify's `products.json`."""

import json
import re
from collections.abc import Iterator
from itertools import count
from typing import Any, TextIO
from urllib.parse import quote

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.parsing.text import strip_html
from lowtop.modules.ingest.readers.rows import FeedRow, MalformedRow, RawRow

CHUNK_SIZE = 64 * 1024

_ARRAY_START = re.compile(r'\s*(?:\{.*?"products"\s*:\s*)?\[', re.DOTALL)
_SEPARATOR = re.compile(r"[\s,]*")
_SIZE_OPTION = re.compile(
    r"size|talla|taille|taglia|pointure|gr(ö|oe)(ß|ss)e|maat|^title$|^(EU|US|UK)\b", re.I
)
_SIZE_SYSTEM = re.compile(r"\b(EU|US|UK)\b", re.I)
_COLOUR_OPTION = re.compile(r"colou?r|couleur|farbe|kleur", re.I)
_STYLE_OPTION = re.compile(r"style|mpn|sku", re.I)
_LABELLED_STYLE_CODE = re.compile(
    r"\b(?:style|sku|mpn|ref(?:erence)?|product code|article)"
    r"(?: ?(?:code|id|no\.?|number|#))?\s{0,20}[:#]\s{0,20}"
    r"([\w./-]{0,30}\d[\w./-]{0,30}(?: \d{2,3}\b)?)",
    re.I,
)


def read_shopify(stream: TextIO, site_url: str) -> Iterator[FeedRow]:
    """Yield one row per variant. The row number is its position among all variants."""
    row_numbers = count(1)
    for product in _read_products(stream):
        variants = _get_objects(product, "variants")
        if not variants:
            yield MalformedRow(next(row_numbers), "The product has no `variants` list.", [])
            continue
        options = _get_objects(product, "options") or [{"name": "Size"}]
        size_key, size_option_name = _find_option(options, _SIZE_OPTION)
        colour_key, _ = _find_option(options, _COLOUR_OPTION)
        style_key, _ = _find_option(options, _STYLE_OPTION)
        size_system = _SIZE_SYSTEM.search(size_option_name)
        colours = {_get_text(variant, colour_key) for variant in variants}
        product_row = _build_product_row(product, site_url, has_one_colour=len(colours) == 1)
        for variant in variants:
            sku = _get_text(variant, "sku")
            sku_barcode = sku if len(sku) in (12, 13) and sku.isdigit() else ""
            yield product_row._replace(
                row_number=next(row_numbers),
                barcode=_get_text(variant, "barcode") or sku_barcode,
                style_code=_get_text(variant, style_key) or product_row.style_code,
                sku="" if sku.isdigit() else sku,
                colourway=_get_text(variant, colour_key),
                price=_get_text(variant, "price"),
                size=_get_text(variant, size_key),
                size_system=size_system[1] if size_system else "",
                gender=size_option_name,
                in_stock=_get_text(variant, "available"),
                quantity=_get_quantity(variant),
                link=product_row.link and f"{product_row.link}?variant={_get_text(variant, 'id')}",
                image=_get_text(variant.get("featured_image"), "src") or product_row.image,
            )


def _build_product_row(product: dict[str, Any], site_url: str, *, has_one_colour: bool) -> RawRow:
    """A style code in the description or the handle is of one colourway, not of several."""
    handle = _get_text(product, "handle")
    # A duplicated product keeps the handle of its original.
    own_handle = handle if has_one_colour and "copy" not in handle.split("-") else ""
    description = strip_html(_get_text(product, "body_html")) if has_one_colour else ""
    labelled_code = _LABELLED_STYLE_CODE.search(description)
    tags = product.get("tags")
    tag_text = ",".join(map(str, tags)) if isinstance(tags, list) else _get_text(product, "tags")
    images = _get_objects(product, "images")
    path = quote(handle, errors="replace")
    return RawRow(
        0,
        title=_get_text(product, "title"),
        brand=_get_text(product, "vendor"),
        style_code=labelled_code[1].rstrip(".") if labelled_code else "",
        product_type=_get_text(product, "product_type"),
        tags=f"{own_handle},{tag_text[: limits.MAX_TEXT_LENGTH]}",
        link=f"{site_url.rstrip('/')}/products/{path}" if handle else "",
        image=_get_text(images[0], "src") if images else "",
        group_id=_get_text(product, "id"),
    )


def _find_option(options: list[dict[str, Any]], pattern: re.Pattern[str]) -> tuple[str, str]:
    """Return the variant key and the name of the first option whose name matches `pattern`."""
    for position, option in enumerate(options, start=1):
        name = _get_text(option, "name")
        if pattern.search(name):
            return f"option{position}", name
    return "", ""


def _get_quantity(variant: dict[str, Any]) -> str:
    """Shops that do not track inventory publish zero or less for a variant that is on sale."""
    quantity = variant.get("inventory_quantity")
    return str(quantity) if isinstance(quantity, int) and quantity > 0 else ""


def _get_text(container: object, key: str) -> str:
    value = container.get(key) if isinstance(container, dict) else None
    return str(value) if isinstance(value, str | int | float) else ""


def _get_objects(container: object, key: str) -> list[dict[str, Any]]:
    value = container.get(key) if isinstance(container, dict) else None
    return [item for item in value if isinstance(item, dict)] if isinstance(value, list) else []


def _read_products(stream: TextIO) -> Iterator[Any]:
    """Decode the `products` array one element at a time, so that memory use stays flat."""
    decoder = json.JSONDecoder()
    buffer = stream.read(CHUNK_SIZE)
    array_start = _ARRAY_START.match(buffer)
    if array_start is None:
        raise FeedRefusedError(
            "The feed is not a JSON object with a `products` array. "
            "Check the shop's `feed_format` and `feed_url`."
        )
    index = array_start.end()
    product_number = 1
    while True:
        separator = _SEPARATOR.match(buffer, index)
        index = separator.end() if separator else index
        if buffer.startswith("]", index):
            return
        try:
            product, index = decoder.raw_decode(buffer, index)
        except RecursionError as error:
            raise FeedRefusedError(
                f"Product {product_number} exceeds the JSON nesting limit."
            ) from error
        except ValueError as error:
            if len(buffer) - index > limits.MAX_ROW_LENGTH:
                raise FeedRefusedError(
                    f"Product {product_number} is not valid JSON or exceeds the row limit of "
                    f"{limits.MAX_ROW_LENGTH:,} characters."
                ) from error
            chunk = stream.read(CHUNK_SIZE)
            if not chunk:
                raise FeedRefusedError(
                    f"Product {product_number} is not valid JSON, or the feed is truncated."
                ) from error
            buffer, index = buffer[index:] + chunk, 0
        else:
            product_number += 1
            yield product
