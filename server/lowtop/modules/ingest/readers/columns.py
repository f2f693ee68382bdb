"""Maps from row fields to the column names of each feed format."""

import re
from collections.abc import Mapping

from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.readers.rows import FIELD_NAMES

# A field takes the first of its columns that has a value in the row.
ColumnMap = Mapping[str, tuple[str, ...]]

REQUIRED_FIELDS = ("title", "price", "link")

GOOGLE_COLUMNS: ColumnMap = {
    "title": ("title",),
    "brand": ("brand",),
    "barcode": ("gtin",),
    "style_code": ("mpn",),
    "colourway": ("color", "colour"),
    "price": ("price",),
    "sale_price": ("sale_price",),
    "sale_period": ("sale_price_effective_date",),
    "currency": ("currency",),
    "size": ("size",),
    "size_system": ("size_system",),
    "gender": ("gender",),
    "age_group": ("age_group",),
    "category": ("google_product_category_name", "google_product_category"),
    "product_type": ("product_type",),
    "condition": ("condition",),
    "availability": ("availability",),
    "quantity": ("quantity", "sell_on_google_quantity"),
    "availability_date": ("availability_date",),
    "delivery": ("shipping",),
    "link": ("link",),
    "image": ("image_link",),
    "group_id": ("item_group_id",),
}

AWIN_COLUMNS: ColumnMap = {
    "title": ("product_name",),
    "brand": ("brand_name",),
    "barcode": ("product_GTIN", "ean", "upc"),
    "style_code": ("mpn", "model_number"),
    "colourway": ("colour",),
    "price": ("search_price",),
    "currency": ("currency",),
    "size": ("Fashion:size", "size", "size_stock_status", "custom_1"),
    "gender": ("Fashion:suitable_for",),
    "category": ("merchant_category", "category_name"),
    "product_type": ("product_type",),
    "condition": ("condition",),
    "availability": ("stock_status",),
    "in_stock": ("in_stock",),
    "quantity": ("stock_quantity",),
    "availability_date": ("valid_from",),
    "delivery": ("delivery_cost",),
    "link": ("aw_deep_link", "merchant_deep_link"),
    "image": ("merchant_image_url", "aw_image_url", "image_url"),
    "group_id": ("parent_product_id",),
}

CSV_COLUMNS: ColumnMap = {
    field: tuple(dict.fromkeys((field, *GOOGLE_COLUMNS.get(field, ())))) for field in FIELD_NAMES
}

_DEFAULT_COLUMNS = {"google": GOOGLE_COLUMNS, "awin": AWIN_COLUMNS, "csv": CSV_COLUMNS}


def build_column_map(feed_format: str, overrides: Mapping[str, str]) -> ColumnMap:
    """Return the columns of `feed_format`, with the shop's `columns` setting applied."""
    unknown_fields = sorted(set(overrides) - set(FIELD_NAMES))
    if unknown_fields:
        raise FeedRefusedError(
            f"The shop's `columns` setting names unknown fields: {', '.join(unknown_fields)}. "
            f"Valid fields: {', '.join(FIELD_NAMES)}."
        )
    override_columns = {field: (column,) for field, column in overrides.items()}
    return {**_DEFAULT_COLUMNS[feed_format], **override_columns}


def normalize_column_name(name: str) -> str:
    """Drop case, punctuation, the `g:` prefix and the suffix of `shipping(country:price)`."""
    return re.sub(r"^\W*g:|(?<=shipping)\s*\(.*\)|[\W_]", "", name.casefold())
