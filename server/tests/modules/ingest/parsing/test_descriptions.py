import pytest

from lowtop.modules.ingest.errors import RowRejectedError
from lowtop.modules.ingest.parsing.categories import parse_category
from lowtop.modules.ingest.parsing.gender import parse_gender
from lowtop.modules.ingest.parsing.size_labels import SizeKind, parse_size_label
from lowtop.modules.ingest.parsing.stock import Availability, parse_availability
from lowtop.modules.ingest.parsing.text import parse_url
from lowtop.modules.ingest.parsing.titles import parse_title


@pytest.mark.parametrize(
    ("title", "brand", "colour", "expected"),
    [
        ("Nike Air Force 1 '07 - White/White", "Nike", "", ("Air Force 1 '07", "White / White")),
        ("Nike Air Force 1 '07 'Panda'", "Nike", "", ("Air Force 1 '07", "Panda")),
        ("Nike Dunk Low Men's Shoes - Black", "Nike", "", ("Dunk Low", "Black")),
        ("NIKE DUNK LOW SE WHITE/BLACK", "Nike", "", ("Dunk Low SE", "White / Black")),
        ("Nike - Air Max 90 (GS) - Infrared", "Nike", "", ("Air Max 90", "Infrared")),
        ("Zapatillas adidas Originals Samba OG", "adidas", "Blanco", ("Samba OG", "Blanco")),
        ("adidas Gazelle W in Green", "adidas", "", ("Gazelle", "Green")),
        ("Nike WMNS Air Jordan 1 High - Sail", "Jordan", "", ("Air Jordan 1 High", "Sail")),
        ('Jordan 4 Retro "Bred"', "Jordan", "", ("Air Jordan 4 Retro", "Bred")),
        ("Kith for New Balance 580 - Malibu", "New Balance", "", ("580 x Kith", "Malibu")),
        ("Tom Ford Men's Chino Beige – Cotton", "Tom Ford", "Beige", ("Chino", "Beige")),
        ("Vans Classic Slip-On", "Vans", "Checkerboard", ("Classic Slip-On", "Checkerboard")),
    ],
)
def test_title_is_split_into_model_and_colourway(title, brand, colour, expected):
    assert parse_title(title, brand, colour) == expected


@pytest.mark.parametrize(
    ("title", "gender", "age_group", "tags", "expected"),
    [
        ("Dunk Low", "", "", "", None),
        ("Dunk Low", "unisex", "adult", "", None),
        ("Dunk Low", "female", "", "", "women"),
        ("Dunk Low", "male", "kids", "", "kids"),
        ("WMNS Dunk Low", "male", "", "", "women"),
        ("Gazelle W", "", "", "", "women"),
        ("Dunk Low (GS)", "female", "", "", "kids"),
        ("Air Jordan 1 Spider-Man w/ box", "", "", "", None),
        ("580", "", "", "sneakers,wmns", "women"),
        ("580", "", "", "mens,wmns", None),
        ("580", "", "", "mens,kids", "men"),
    ],
)
def test_gender_is_what_the_row_states(title, gender, age_group, tags, expected):
    assert parse_gender(title, gender, age_group, tags) == expected


@pytest.mark.parametrize(
    ("title", "product_type", "category", "expected"),
    [
        ("Daymaster", "", "Apparel & Accessories > Shoes", "sneakers"),
        ("Daymaster", "", "187", "sneakers"),
        ("Daymaster", "High Top Sneakers", "", "sneakers"),
        ("Daymaster Low Top", "", "", "sneakers"),
        ("Daymaster - Denim Jacket", "", "", "sneakers"),
        ("Guardian", "", "Apparel & Accessories > Clothing > Outerwear", "clothing"),
        ("Sneaker Socks", "", "Apparel & Accessories", "clothing"),
        ("Bambino", "Bag", "", None),
        ("Protect Spray", "Shoe Care", "", None),
        ("Kettle", "", "Home & Garden > Kitchen", None),
    ],
)
def test_category_follows_the_most_specific_word(title, product_type, category, expected):
    assert parse_category(title, "Acme", product_type, category, "", SizeKind.OTHER) == expected


def test_letter_size_means_clothing_when_nothing_else_tells():
    assert parse_category("Club", "Nike", "", "", "", SizeKind.LETTER) == "clothing"


@pytest.mark.parametrize(
    ("brand", "title"),
    [
        ("Nike", "Blazer Mid '77"),
        ("Nike", "Book 1 Haven"),
        ("Nike", "Dunk Low Bottle Green"),
        ("Jordan", "Air Jordan 11 Cap and Gown"),
        ("adidas", "Top Ten Hi"),
        ("adidas", "Jeans"),
        ("Puma", "LaMelo Ball MB.03"),
        ("Vans", "Old Skool Toy Story"),
    ],
)
def test_shoe_model_in_a_shoe_size_outranks_other_words(brand, title):
    assert parse_category(title, brand, "", "", "", SizeKind.SHOE) == "sneakers"


@pytest.mark.parametrize(
    ("brand", "title", "size"),
    [
        ("Nike", "Air Max Jacket", "M"),
        ("Nike", "Air Max Tee", "8Y"),
        ("Nike", "Air Max Socks", "38-42"),
        ("adidas", "Superstar Track Jacket", "40"),
        ("Gucci", "Blazer Mid Blue", "48"),
    ],
)
def test_clothing_named_like_a_shoe_is_clothing(brand, title, size):
    _, size_kind = parse_size_label(size, "")

    assert parse_category(title, brand, "", "", "", size_kind) == "clothing"


@pytest.mark.parametrize(
    "product_type",
    ["Running", "Schoenen", "Clothing, Shoes & Accessories", "Sneakers > Top Sellers"],
)
def test_shoe_size_decides_when_the_product_type_does_not(product_type):
    assert parse_category("Daymaster", "Acme", product_type, "", "", SizeKind.SHOE) == "sneakers"


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        (("in_stock",), Availability.IN_STOCK),
        (("https://schema.org/InStock",), Availability.IN_STOCK),
        (("",), Availability.IN_STOCK),
        (("", "1", "4"), Availability.IN_STOCK),
        (("limited availability",), Availability.LOW),
        (("in stock", "", "3"), Availability.LOW),
        (("Out Of Stock",), Availability.SOLD_OUT),
        (("nicht auf Lager",), Availability.SOLD_OUT),
        (("Sí",), Availability.IN_STOCK),
        (("In Stock (5)",), Availability.IN_STOCK),
        (("2 in stock",), Availability.LOW),
        (("backorder",), Availability.SOLD_OUT),
        (("in stock", "0"), Availability.SOLD_OUT),
        (("in stock", "", "0"), Availability.SOLD_OUT),
        (("pre-order", "", "0"), Availability.PREORDER),
    ],
)
def test_availability_is_the_most_restrictive_statement(values, expected):
    assert parse_availability(*values) is expected


def test_unknown_availability_is_rejected():
    with pytest.raises(RowRejectedError, match="'ask us'"):
        parse_availability("ask us")


@pytest.mark.parametrize(
    "value",
    ["javascript:alert(1)", "ftp://shop.example/a", "/a", "https://", "https://a.example/\0"],
)
def test_only_http_links_are_kept(value):
    assert parse_url(value) is None
