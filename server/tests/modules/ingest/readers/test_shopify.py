import json

import pytest

from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.readers.rows import MalformedRow

VARIANT = {"id": 7, "option1": "Sail", "option2": "9", "price": "180.00", "available": True}
PRODUCT = {
    "id": 1,
    "title": "Air Jordan 1",
    "handle": "jordan-1",
    "body_html": '<p>Style: <span class="tag">jbfd2596-400</span></p>',
    "options": [{"name": "Colour"}, {"name": "Shoe size (UK)"}],
    "variants": [VARIANT],
}


@pytest.fixture
def read_products(read_content):
    def read_rows(*products):
        content = json.dumps({"products": products}, indent=1)
        return read_content(content, "shopify", site_url="https://shop.example/")

    return read_rows


def test_options_are_found_by_name(read_products):
    [row] = read_products(PRODUCT)

    assert (row.colourway, row.size, row.size_system) == ("Sail", "9", "UK")


@pytest.mark.parametrize("options", [[{"name": "US"}], None])
def test_only_option_is_the_size(read_products, options):
    product = PRODUCT | {"options": options, "variants": [VARIANT | {"option1": "9"}]}

    assert read_products(product)[0].size == "9"


def test_link_is_built_from_the_handle(read_products):
    assert read_products(PRODUCT)[0].link == "https://shop.example/products/jordan-1?variant=7"


def test_style_code_is_read_from_the_description(read_products):
    assert read_products(PRODUCT)[0].style_code == "jbfd2596-400"


@pytest.mark.parametrize(("sku", "expected"), [("197597036953",) * 2, ("12541476", ""), (None, "")])
def test_sku_of_barcode_length_is_the_barcode(read_products, sku, expected):
    assert read_products(PRODUCT | {"variants": [VARIANT | {"sku": sku}]})[0].barcode == expected


def test_products_are_read_across_chunk_boundaries(read_products):
    assert [row.row_number for row in read_products(*[PRODUCT] * 1000)] == list(range(1, 1001))


@pytest.mark.parametrize("product", [None, 5, {"variants": "none"}])
def test_product_of_another_type_is_malformed(read_products, product):
    assert isinstance(read_products(product)[0], MalformedRow)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("<html></html>", "`products` array"),
        (json.dumps({"products": [PRODUCT]})[:-2], "truncated"),
        ('{"products": ' + "[" * 50_000, "nesting limit"),
        ('{"products": ["' + "a" * 2_000_000, "row limit"),
    ],
    ids=["html", "truncated", "nesting", "length"],
)
def test_unusable_json_is_refused_with_its_cause(read_content, content, expected):
    with pytest.raises(FeedRefusedError, match=expected):
        read_content(content, "shopify", site_url="https://shop.example")
