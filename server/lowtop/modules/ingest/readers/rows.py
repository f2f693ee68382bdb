"""The format-independent row that every reader yields."""

from typing import NamedTuple


class RawRow(NamedTuple):
    """One size of one product, as unparsed text. An absent value is the empty string."""

    row_number: int
    title: str = ""
    brand: str = ""
    barcode: str = ""
    style_code: str = ""
    colourway: str = ""
    price: str = ""
    sale_price: str = ""
    sale_period: str = ""
    currency: str = ""
    size: str = ""
    size_system: str = ""
    gender: str = ""
    age_group: str = ""
    category: str = ""
    product_type: str = ""
    tags: str = ""
    condition: str = ""
    availability: str = ""
    in_stock: str = ""
    quantity: str = ""
    availability_date: str = ""
    delivery: str = ""
    link: str = ""
    image: str = ""
    group_id: str = ""
    sku: str = ""


class MalformedRow(NamedTuple):
    """A row whose values cannot be assigned to fields."""

    row_number: int
    message: str
    values: list[str]


FeedRow = RawRow | MalformedRow

FIELD_NAMES = RawRow._fields[1:]
