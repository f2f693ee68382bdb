import json

import pytest

VARIANT = {"id": 1, "option1": "8", "price": "100.00", "available": True}


@pytest.fixture
def shop(factory):
    return factory.create_shop(
        feed_format="shopify", size_system="US", site_url="https://shop.example"
    )


@pytest.fixture
def ingest_products(feeds, shop):
    def ingest(*overrides):
        defaults = {"title": "Nike Dunk Low", "options": [{"name": "Size"}], "variants": [VARIANT]}
        products = [
            defaults | {"id": index, "handle": f"shoe-{index}"} | values
            for index, values in enumerate(overrides)
        ]
        feeds.ingest_text(shop, json.dumps({"products": products}))

    return ingest


def test_code_in_the_description_does_not_merge_the_colours_of_a_product(feeds, ingest_products):
    variants = [VARIANT | {"option2": colour} for colour in ("Panda", "Grey Fog")]
    options = [{"name": "Size"}, {"name": "Color"}]

    ingest_products({"body_html": "Style: DD1391-100", "options": options, "variants": variants})

    assert len(feeds.list_products()) == 2


def test_tag_in_the_shape_of_a_code_does_not_merge_products(feeds, ingest_products):
    ingest_products(
        {"title": "adidas Samba", "tags": ["PROMO1000"]},
        {"title": "adidas Gazelle", "tags": ["PROMO1000"]},
    )

    assert len(feeds.list_products()) == 2


def test_handle_of_a_duplicated_product_does_not_merge_it_with_the_original(feeds, ingest_products):
    ingest_products(
        {"handle": "dunk-low-dd1391-100"},
        {"handle": "copy-of-dunk-low-dd1391-100", "title": "Nike Dunk Low - Grey Fog"},
    )

    assert len(feeds.list_products()) == 2


def test_name_of_the_size_option_selects_the_womens_chart(feeds, shop, ingest_products):
    ingest_products({"options": [{"name": "Women's Size"}]})

    assert feeds.get_prices(shop) == {"39": 10000}
