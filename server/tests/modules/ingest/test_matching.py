from itertools import permutations

import pytest
from sqlalchemy import select, update

from lowtop.modules.catalog.models import Barcode, Product, ProductStyleCode
from lowtop.modules.ingest.pipeline import matching
from lowtop.modules.ingest.tasks import assign_imported_charts
from lowtop.modules.offers.models import OfferSize
from tests.modules.ingest.support import build_barcode, build_row, list_issues

BARCODE = build_barcode(1)
OTHER_BARCODE = build_barcode(2)


@pytest.fixture
def ingest_shops(feeds, factory):
    """Ingest each row as the feed of a new shop, and return the last report."""

    def ingest_rows(*rows):
        return [feeds.ingest(factory.create_shop(), row) for row in rows][-1]

    return ingest_rows


def build_jacket(**overrides):
    defaults = {"title": "Parka", "brand": "Herno", "mpn": "", "size": "M", "color": "Black"}
    return build_row(**defaults | overrides)


def test_brand_alias_and_code_spelling_give_one_product(feeds, ingest_shops):
    ingest_shops(
        build_row(title="adidas Samba OG", brand="adidas Originals", mpn="B75806"),
        build_row(title="SAMBA", brand="ADIDAS", mpn="b75806-42"),
    )

    assert feeds.get_product().shop_count == 2


def test_jordan_and_nike_share_style_codes(feeds, ingest_shops):
    ingest_shops(build_row(brand="Jordan", title="AJ1"), build_row(brand="Nike", title="AJ1"))

    assert feeds.get_product().shop_count == 2


@pytest.mark.parametrize("overrides", [{"mpn": ""}, {"mpn": "X-77"}, {"mpn": "", "brand": ""}])
def test_barcode_matches_a_row_without_the_style_code(feeds, ingest_shops, overrides):
    ingest_shops(build_row(gtin=BARCODE), build_row(gtin=BARCODE, title="Zapatilla", **overrides))

    assert feeds.get_product().shop_count == 2


@pytest.mark.parametrize(
    "rows",
    list(
        permutations(
            [
                build_row(title="Air Force One", mpn="", gtin=BARCODE),
                build_row(),
                build_row(gtin=BARCODE, mpn="cw2288 111"),
            ]
        )
    ),
)
def test_ingest_order_does_not_matter(feeds, ingest_shops, rows):
    ingest_shops(*rows)

    product = feeds.get_product()
    expected = ("Air Force 1 '07", "White", "CW2288-111", 3)
    assert (product.model, product.colourway, product.style_code, product.shop_count) == expected


@pytest.mark.parametrize("shop_indexes", [(0, 1), (1, 0)])
def test_brands_code_joins_sizes_that_have_a_shops_own_codes(feeds, factory, shop_indexes):
    rows = [build_row(gtin=BARCODE), build_row(gtin=OTHER_BARCODE, size="43")]
    rows_by_shop = [rows, [row | {"mpn": f"KB-70{index}"} for index, row in enumerate(rows)]]

    for index in shop_indexes:
        feeds.ingest(factory.create_shop(), *rows_by_shop[index])

    assert (feeds.get_product().style_code, feeds.get_product().shop_count) == ("CW2288-111", 2)


def test_row_with_two_codes_joins_their_products(feeds, ingest_shops):
    ingest_shops(build_row(mpn="315122-111"), build_row(), build_row(mpn="315122-111/CW2288-111"))

    assert feeds.get_product().shop_count == 3


def test_reissue_with_the_same_barcode_and_name_adds_its_code(feeds, ingest_shops):
    ingest_shops(build_row(gtin=BARCODE), build_row(gtin=BARCODE, mpn="315122-111"))

    codes = feeds.select_all(select(ProductStyleCode).filter_by(product_id=feeds.get_product().id))
    assert {code.code for code in codes} == {"CW2288111", "315122111"}


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (build_row(), build_row(mpn="CW2288-001")),
        (build_row(brand="adidas", mpn="GY0952"), build_row(brand="Reebok", mpn="GY0952")),
        (build_row(), build_row(mpn="")),
        (build_jacket(), build_jacket()),
        (build_jacket(mpn="101700201"), build_jacket(mpn="101700201")),
        (build_jacket(mpn="PK-100"), build_jacket(mpn="PK-100", color="Red")),
        (build_jacket(mpn="PK-100"), build_jacket(mpn="PK-100", title="Blazer")),
        (
            build_jacket(mpn="PK-100", color="Black / White"),
            build_jacket(mpn="PK-100", color="Black / Red"),
        ),
        (build_jacket(gtin=BARCODE), build_jacket(gtin=BARCODE, brand="Prada")),
    ],
)
def test_rows_without_proof_of_identity_stay_apart(feeds, ingest_shops, first, second):
    ingest_shops(first, second)

    assert len(feeds.list_products()) == 2


def test_shared_barcode_does_not_merge_two_shoes(feeds, ingest_shops):
    dunk_row = build_row(gtin=BARCODE, title="Nike Dunk Low - Panda", mpn="DD1391-100")

    report = ingest_shops(build_row(gtin=BARCODE), dunk_row)

    assert (len(feeds.list_products()), list_issues(report)) == (2, [(2, "barcode_conflict")])


def test_barcode_of_another_size_is_reported(ingest_shops):
    report = ingest_shops(build_row(gtin=BARCODE), build_row(gtin=BARCODE, size="43"))

    assert list_issues(report) == [(2, "barcode_conflict")]


def test_barcode_that_a_feed_repeats_is_not_stored(feeds, shop):
    feeds.ingest(shop, build_row(gtin=BARCODE), build_row(gtin=BARCODE, size="43"))

    assert feeds.select_all(select(Barcode)) == []


def test_barcode_that_a_feed_repeats_matches_nothing(feeds, shop, ingest_shops):
    ingest_shops(build_row(gtin=BARCODE))

    feeds.ingest(shop, *(build_row(gtin=BARCODE, mpn="", title=name) for name in ("Shox", "Dunk")))

    assert len(feeds.list_products()) == 3


def test_size_can_have_several_barcodes(feeds, shop):
    feeds.ingest(shop, build_row(gtin=BARCODE), build_row(gtin=OTHER_BARCODE))

    assert feeds.select_all(select(Barcode.size_key)) == ["42", "42"]


def test_code_that_a_feed_gives_to_several_colourways_joins_none(feeds, shop):
    feeds.ingest(shop, *(build_jacket(mpn="PK-100", color=name) for name in ("Rust", "Moss")))

    assert len(feeds.list_products()) == 2


def test_rows_without_identifiers_keep_their_product(feeds, shop):
    feeds.ingest(shop, build_jacket(), build_jacket(size="L"))
    feeds.ingest(shop, build_jacket(price="90"))

    assert (len(feeds.list_products()), feeds.get_prices(shop)) == (1, {"M": 9000})


def test_equal_titles_in_different_groups_are_different_products(feeds, shop):
    feeds.ingest(shop, build_jacket(item_group_id="1"), build_jacket(item_group_id="2"))

    assert len(feeds.list_products()) == 2


def test_title_that_covers_two_products_is_split_by_barcode(feeds, shop, ingest_shops):
    ingest_shops(build_row(gtin=BARCODE), build_row(gtin=OTHER_BARCODE, mpn="CW2288-001"))
    rows = [build_row(mpn="", gtin=barcode) for barcode in (BARCODE, OTHER_BARCODE, "")]

    report = feeds.ingest(shop, *rows)

    assert [product.shop_count for product in feeds.list_products()] == [2, 2]
    assert list_issues(report) == [(4, "ambiguous_product")]


def test_row_without_brand_or_known_barcode_is_rejected(feeds, shop):
    report = feeds.ingest(shop, build_row(), build_jacket(brand=""))

    assert list_issues(report) == [(3, "missing_brand")]


def test_later_chunk_finds_a_product_that_an_earlier_one_created(feeds, shop, monkeypatch):
    monkeypatch.setattr(matching, "CHUNK_LISTING_COUNT", 1)

    feeds.ingest(shop, build_row(), build_row(title="Nike AF1", size="43"))

    assert feeds.get_product().shop_count == 1


def test_staff_correction_is_not_overwritten(feeds, shop, factory):
    factory.create_product(style_code="CW2288-111", model="AF1", corrected_fields=["model"])

    feeds.ingest(shop, build_row())

    assert (feeds.get_product().model, feeds.get_product().colourway) == ("AF1", "White")


def test_product_follows_a_changed_image(feeds, shop):
    feeds.ingest(shop, build_row(image_link="https://shop.example/old.jpg"))
    feeds.ingest(shop, build_row(image_link="https://shop.example/new.jpg"))

    assert feeds.get_product().image_url == "https://shop.example/new.jpg"


def test_product_follows_a_changed_title(feeds, shop):
    feeds.ingest(shop, build_row(title="Nike AF1 - White"))
    feeds.ingest(shop, build_row())

    assert feeds.get_product().model == "Air Force 1 '07"


def test_row_without_gender_uses_the_products_chart(feeds, shop, ingest_shops):
    ingest_shops(build_row(gender="female"))

    feeds.ingest(shop, build_row(size="US 8"))

    assert feeds.get_prices(shop) == {"39": 10000}


def test_row_in_womens_sizes_of_a_mens_product_uses_the_womens_chart(feeds, shop, ingest_shops):
    ingest_shops(build_row(gender="male"))

    feeds.ingest(shop, build_row(size="US 8", gender="female"))

    assert (feeds.get_product().gender, feeds.get_prices(shop)) == ("men", {"39": 10000})


def test_sizes_are_corrected_when_a_product_turns_out_to_be_womens(feeds, shop, ingest_shops):
    rows = [build_row(size="US 8", gtin=BARCODE), build_row(size="US 9.5", price="110")]
    feeds.ingest(shop, *rows)

    report = ingest_shops(build_row(size="39", gender="female", gtin=BARCODE))

    assert (feeds.get_prices(shop), report.issues) == ({"39": 10000, "41": 11000}, [])
    assert feeds.ingest(shop, *rows).changed_count == 0


def test_imported_chart_is_assigned_and_corrects_sizes(feeds, shop, context, session):
    rows = [build_row(title="Shadow 5000", brand="Saucony", size="US 9", gender="male")]
    feeds.ingest(shop, *rows)
    session.execute(update(Product).values(size_chart_id="generic:men"))
    session.execute(update(OfferSize).values(size_key="44"))
    session.commit()

    assign_imported_charts(context)

    assert feeds.get_product().size_chart_id == "saucony:men"
    assert feeds.ingest(shop, *rows).changed_count == 0


def test_eu_size_under_a_us_size_system_is_accepted(feeds, shop):
    feeds.ingest(shop, build_row(size="42", size_system="US"))

    assert feeds.get_prices(shop) == {"42": 10000}


def test_youth_size_selects_the_kids_chart(feeds, shop):
    feeds.ingest(shop, build_row(size="5.5Y"))

    assert feeds.get_product().size_chart_id == "nike:kids"
