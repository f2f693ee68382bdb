import pytest

from lowtop.modules.ingest.parsing.barcodes import parse_barcode
from lowtop.modules.ingest.parsing.brands import resolve_brand
from lowtop.modules.ingest.parsing.style_codes import parse_style_codes, remove_size_suffix


@pytest.mark.parametrize(
    "value",
    [
        "036000291452",
        "0036000291452",
        "36000291452",
        "0 36000 29145 2",
        "'036000291452",
        "36000291452.0",
    ],
)
def test_spellings_of_a_barcode_are_equal(value):
    assert parse_barcode(value) == "00036000291452"


@pytest.mark.parametrize("value", ["8.13817E+11", "036000291453", "0000000000000", "12541476"])
def test_invalid_barcode_is_none(value):
    assert parse_barcode(value) is None


@pytest.mark.parametrize(
    ("brand", "value", "expected"),
    [
        ("Nike", "cw2288 111", ("CW2288-111",)),
        ("Nike", "CW2288111", ("CW2288-111",)),
        ("Nike", "315122-111/CW2288-111", ("315122-111", "CW2288-111")),
        ("Jordan", "378037-002-10", ("378037-002",)),
        ("Jordan", "jbfd2596-400", ("FD2596-400",)),
        ("adidas", "B75806_42", ("B75806",)),
        ("adidas", "ie 3439", ("IE3439",)),
        ("ASICS", "ai1203a520-500", ("1203A520-500",)),
        ("Puma", "396463_01", ("396463-01",)),
        ("Vans", "VN000D3HY281", ("VN000D3HY28",)),
        ("New Balance", "nbmt580kb", ("MT580KB",)),
        ("New Balance", "BB550WT1-D-090", ("BB550WT1",)),
    ],
)
def test_code_in_the_brands_shape_is_verified(brand, value, expected):
    assert parse_style_codes(brand, value) == (expected, True)


@pytest.mark.parametrize(
    ("brand", "value"),
    [("Puma", "CW2288-111"), ("Nike", "CW2288"), ("Nike", "101700201"), ("adidas", "SKU12345")],
)
def test_code_in_another_shape_is_unverified(brand, value):
    assert not parse_style_codes(brand, value).is_verified


@pytest.mark.parametrize(
    "value",
    ["101700201", "101700201.0", "101,700,201", "1.017E+08", "none", "0000-000", "SKU-1001", ""],
)
def test_internal_number_or_filler_is_no_code(value):
    assert parse_style_codes("lululemon", value).codes == ()


@pytest.mark.parametrize(("brand", "value"), [("Nike", "DD1391"), ("ASICS", "1203A520")])
def test_code_without_its_colour_number_is_no_code(brand, value):
    assert parse_style_codes(brand, value).codes == ()


def test_code_is_found_in_other_texts():
    assert parse_style_codes("adidas", "", ["adidas-samba-og-b75806"]).codes == ("B75806",)


@pytest.mark.parametrize(
    ("brand", "text"),
    [
        ("adidas", "FW2024,new"),
        ("adidas", "EURO2024"),
        ("adidas", "adidas ZX8000 Aqua"),
        ("Puma", "20240706"),
        ("Nike", "CW2288-111,DD1391-100"),
        ("New Balance", "M2002R"),
        ("New Balance", "M990v6"),
    ],
)
def test_season_date_model_or_related_products_give_no_code(brand, text):
    assert parse_style_codes(brand, "", [text]).codes == ()


@pytest.mark.parametrize(
    ("value", "size", "expected"),
    [
        ("ck1791-b7280-35.5", "35,5", "ck1791-b7280"),
        ("x1-m", "M", "x1"),
        ("AB-142", "42", "AB-142"),
    ],
)
def test_size_suffix_is_removed_from_a_code(value, size, expected):
    assert remove_size_suffix(value, size) == expected


@pytest.mark.parametrize(
    ("title", "size", "expected"),
    [
        ("Pegasus 41 - Size 41", "41", "Pegasus 41"),
        ("Pegasus 41 (EU 41)", "41", "Pegasus 41"),
        ("Pegasus 41 White 41", "41", "Pegasus 41 White"),
        ("Pegasus 41 42.5", "42.5", "Pegasus 41"),
        ("Club Hoodie M", "M", "Club Hoodie"),
        ("Pegasus 41", "41", "Pegasus 41"),
    ],
)
def test_size_suffix_is_removed_unless_it_can_be_the_model_number(title, size, expected):
    assert remove_size_suffix(title, size, is_title=True) == expected


@pytest.mark.parametrize(
    ("value", "title", "expected"),
    [
        ("ADIDAS", "Samba", "adidas"),
        ("adidas Originals", "Samba", "adidas"),
        ("Nike SB", "Dunk Low", "Nike"),
        ("Nike", "Nike Air Jordan 1 High", "Jordan"),
        ("HOKA ONE ONE", "Clifton 9", "Hoka"),
        ("Onitsuka Tiger", "Mexico 66", "Onitsuka Tiger"),
        ("Kith", "Kith for New Balance 580", "New Balance"),
        ("Kith", "Kith Slip On Sandal", "Kith"),
        ("", "On Cloudmonster", "On"),
        ("Stone Island", "Stone Island x New Balance 574", "Stone Island"),
        ("STELLAMCCARTNEY", "Stella McCartney Elyse", "Stella McCartney"),
        ("CRAIG GREEN", "Jacket", "Craig Green"),
        ("Yeezy", "Boost 350", "adidas"),
        ("", "Brooks Ghost 15", "Brooks"),
        ("Brooks Brothers", "Oxford Shirt", "Brooks Brothers"),
        ("Unbranded", "Runner", ""),
    ],
)
def test_brand_is_resolved(value, title, expected):
    assert resolve_brand(value, title, shop_name="Kith Europe") == expected


@pytest.mark.parametrize(("has_shoe_size", "expected"), [(True, "Nike"), (False, "Kith")])
def test_shoe_model_gives_the_brand_of_a_shoe(has_shoe_size, expected):
    assert resolve_brand("Kith", "Air Force 1", "Kith", has_shoe_size=has_shoe_size) == expected
