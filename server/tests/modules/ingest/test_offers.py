import json
from datetime import date

import pytest
from sqlalchemy import select

from lowtop.modules.catalog.models import UnmatchedBarcode
from lowtop.modules.ingest.pipeline import offers, plans, staging
from lowtop.modules.offers.models import Offer
from lowtop.modules.shops.models import Shop
from tests.modules.ingest.support import (
    build_barcode,
    build_row,
    build_rows,
    format_feed,
    list_issues,
)


@pytest.fixture
def batches(monkeypatch):
    """The batches that ingest passes to the alerts."""
    recorded = []
    monkeypatch.setattr(offers, "evaluate_alerts", lambda session, batch: recorded.append(batch))
    return recorded


def test_each_size_has_its_own_price(feeds, shop):
    feeds.ingest(shop, build_row(size="42"), build_row(size="US 9", price="110"))

    assert feeds.get_prices(shop) == {"42": 10000, "42.5": 11000}


def test_repeated_feed_writes_no_history(feeds, shop):
    feeds.ingest(shop, build_row())

    assert feeds.ingest(shop, build_row()).changed_count == 0


def test_history_has_each_change_of_price_or_status(feeds, shop):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="90"))
    feeds.ingest(shop, build_row(price="90", quantity="2"))

    expected = [("42", 10000, "in_stock"), ("42", 9000, "in_stock"), ("42", 9000, "low")]
    assert feeds.list_changes() == expected


def test_new_link_is_stored_without_history(feeds, shop):
    feeds.ingest(shop, build_row())
    report = feeds.ingest(shop, build_row(link="https://shop.example/new"))

    assert (feeds.list_sizes(shop)[0].url, report.changed_count) == ("https://shop.example/new", 0)


def test_omitted_size_is_sold_out(feeds, shop):
    feeds.ingest(shop, build_row(size="42"), build_row(size="43"))
    feeds.ingest(shop, build_row(size="42"))

    assert feeds.list_changes()[-1] == ("43", 10000, "sold_out")


def test_feed_does_not_touch_other_shops(feeds, shop, factory):
    feeds.ingest(shop, build_row(size="43"))
    feeds.ingest(factory.create_shop(), build_row(size="42"))

    assert feeds.get_prices(shop) == {"43": 10000}


def test_cheapest_available_row_of_a_size_wins(feeds, shop):
    sold_out_row = build_row(price="80", availability="out of stock")

    report = feeds.ingest(shop, build_row(price="100"), build_row(price="90"), sold_out_row)

    assert feeds.get_prices(shop) == {"42": 9000}
    assert list_issues(report) == [(2, "duplicate_size"), (4, "duplicate_size")]


@pytest.mark.parametrize(
    "fault", [{"price": "0.00"}, {"availability": "?!"}, {"title": ""}, {"link": "nowhere"}]
)
def test_rejected_row_keeps_its_size_on_sale(feeds, shop, fault):
    row = build_row(size="43", gtin=build_barcode(1))
    feeds.ingest(shop, build_row(), row)

    report = feeds.ingest(shop, build_row(), row | fault)

    assert (report.rejected_count, feeds.get_prices(shop)) == (1, {"42": 10000, "43": 10000})


def test_rejected_row_that_says_sold_out_is_sold_out(feeds, shop):
    feeds.ingest(shop, build_row(), build_row(size="43"))
    feeds.ingest(shop, build_row(), build_row(size="43", price="0", availability="out of stock"))

    assert feeds.get_prices(shop) == {"42": 10000}


def test_row_of_unknown_size_hides_omitted_sizes_without_history(feeds, shop):
    feeds.ingest(shop, build_row(), build_row(size="43"))

    report = feeds.ingest(shop, build_row(), build_row(size=""))

    assert (feeds.get_prices(shop), report.changed_count) == ({"42": 10000}, 0)


def test_size_returns_from_a_malformed_row_without_a_restock(feeds, shop):
    text = format_feed([build_row(), build_row(size="43", price="99.95")])
    feeds.ingest_text(shop, text)
    feeds.ingest_text(shop, text.replace("99.95", "99,95"))

    report = feeds.ingest_text(shop, text)

    assert (feeds.get_prices(shop)["43"], report.changed_count) == (9995, 0)


def test_repeated_label_is_rejected(feeds, shop):
    report = feeds.ingest(shop, build_row(), build_row(size="UK 6"))

    assert list_issues(report) == [(3, "ambiguous_size")]


def test_repeated_label_is_resolved_by_its_barcode(feeds, shop, factory):
    factory.create_product(style_code="CW2288-111", barcodes={build_barcode(1): "40"})

    feeds.ingest(shop, build_row(size="UK 6", gtin=build_barcode(1)))

    assert feeds.get_prices(shop) == {"40": 10000}


def test_ambiguous_row_does_not_shield_other_sizes(feeds, shop):
    feeds.ingest(shop, build_row(), build_row(size="43"))
    feeds.ingest(shop, build_row(), build_row(size="UK 6"))

    assert feeds.list_changes()[-1] == ("43", 10000, "sold_out")


def test_rejected_rows_create_no_product(feeds, shop):
    feeds.ingest(shop, build_row(), *build_rows(1, size=""), build_row(mpn="DD1391-100", price="0"))

    assert feeds.get_product().style_code == "CW2288-111"


def test_title_of_an_unlisted_row_is_kept_for_its_barcode(feeds, shop):
    feeds.ingest(shop, build_row(), build_row(title="Nike Backpack", gtin=build_barcode(1)))

    assert feeds.select_all(select(UnmatchedBarcode.title)) == ["Nike Backpack"]


def test_barcode_is_no_longer_unmatched_once_it_has_a_product(feeds, shop):
    feeds.ingest(shop, build_row(), build_row(title="", gtin=build_barcode(1)))
    feeds.ingest(shop, build_row(), build_row(size="", gtin=build_barcode(1)))
    feeds.ingest(shop, build_row(gtin=build_barcode(1)))

    assert feeds.select_all(select(UnmatchedBarcode)) == []


def test_offer_has_the_delivery_costs_of_its_cheapest_size(feeds, shop):
    dearer_row = build_row(size="43", price="120", shipping="ES:::0 EUR")

    feeds.ingest(shop, dearer_row, build_row(shipping="ES:::4.95 EUR"))

    assert feeds.select_all(select(Offer.delivery_costs)) == [{"ES": 495}]


def test_preorder_can_be_bought(feeds, shop):
    feeds.ingest(shop, build_row(availability="preorder"))

    [size] = feeds.list_sizes(shop)
    assert (size.is_available, size.is_preorder) == (True, True)


def test_preorder_sets_only_an_unknown_release_date(feeds, shop):
    feeds.ingest(shop, build_row(availability="preorder", availability_date="2027-04-01T09:00Z"))
    feeds.ingest(shop, build_row(availability="preorder", availability_date="2027-05-01"))

    assert feeds.get_product().release_date == date(2027, 4, 1)


def test_only_the_first_batch_is_marked_as_first(feeds, shop, batches):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="90"))

    assert [batch.is_first_ingest for batch in batches] == [True, False]


def test_recovery_of_a_stale_shop_is_no_change(feeds, factory, clock):
    shop = factory.create_shop(stale_after_hours=72)
    feeds.ingest(shop, build_row())
    clock.advance(hours=73)

    assert feeds.ingest(shop, build_row()).changed_count == 0


@pytest.mark.parametrize("text", ["", format_feed([]), format_feed([build_row(price="0")])])
def test_feed_without_usable_rows_is_refused(feeds, shop, text):
    feeds.ingest(shop, build_row())

    report = feeds.ingest_text(shop, text, force=True)

    assert (report.status, feeds.get_prices(shop)) == ("refused", {"42": 10000})


def test_refused_feed_does_not_count_as_a_success(feeds, shop):
    feeds.ingest(shop)

    assert feeds.select_all(select(Shop.last_success_at)) == [None]


@pytest.mark.parametrize(
    ("previous_count", "row_count", "force", "expected"),
    [
        (100, 49, False, "refused"),
        (100, 49, True, "succeeded"),
        (100, 50, False, "succeeded"),
        (99, 1, False, "succeeded"),
    ],
)
def test_feed_that_loses_over_half_is_refused(
    feeds, shop, previous_count, row_count, force, expected
):
    feeds.ingest(shop, *build_rows(previous_count))

    assert feeds.ingest(shop, *build_rows(row_count), force=force).status == expected


def test_large_feed_path_joins_a_listing_that_spans_chunks(feeds, shop, monkeypatch):
    monkeypatch.setattr(staging, "CHUNK_ROW_COUNT", 2)
    monkeypatch.setattr(plans, "MIN_BULK_ROW_COUNT", 2)

    feeds.ingest(shop, *(build_row(size=size) for size in ("41", "42", "43")))

    assert feeds.get_prices(shop) == {"41": 10000, "42": 10000, "43": 10000}


def test_shopify_links_default_to_the_origin_of_the_feed_url(feeds, factory):
    feed_url = "https://key:secret@shop.example/collections/all/products.json"
    shop = factory.create_shop(feed_format="shopify", feed_url=feed_url)
    variants = [{"id": 7, "option1": "42", "price": "100.00", "available": True}]
    product = {"title": "Nike Shox", "handle": "shox", "options": [{"name": "Size"}]}

    feeds.ingest_text(shop, json.dumps({"products": [product | {"variants": variants}]}))

    assert feeds.list_sizes(shop)[0].url == "https://shop.example/products/shox?variant=7"


def test_control_characters_are_not_stored(feeds, shop):
    feeds.ingest(shop, build_row(color="\x1bRed") | {"title": "Nike Dunk\0Low", "size": "42\0"})

    assert (feeds.get_product().model, feeds.get_product().colourway) == ("Dunk Low", "Red")


def test_scan_finds_the_size_of_an_ingested_barcode(feeds, shop, client):
    feeds.ingest(shop, build_row(title="WMNS Dunk Low", size="US 8", gtin="197597036953"))

    body = client.get("/barcodes/0197597036953").json()

    assert (body["productId"], body["size"]) == (str(feeds.get_product().id), "39")
