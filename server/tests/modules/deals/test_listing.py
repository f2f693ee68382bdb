from datetime import UTC, datetime

import pytest

from lowtop.modules.deals.queries import PAGE_SIZE


def test_deals_are_ordered_by_percentage(factory, shop, publish_prices, list_falls):
    publish_prices(factory.create_product(), shop, {"42": 30000}, {"42": 24000})
    publish_prices(factory.create_product(), shop, {"42": 5000}, {"42": 3500})

    assert list_falls() == [(5000, 3500), (30000, 24000)]


def test_offer_appears_once_with_its_largest_fall(product, shop, publish_prices, get_deals):
    old_prices = dict.fromkeys(["42", "43", "44"], 10000)
    publish_prices(product, shop, old_prices, {"42": 9000, "43": 7000, "44": 7000})

    [deal] = get_deals()["items"]

    assert (deal["newPriceCents"], deal["size"]["key"], deal["sizeCount"]) == (7000, "43", 2)


def test_item_names_the_requested_size_when_it_has_the_fall(
    product, shop, publish_prices, get_deals
):
    publish_prices(product, shop, {"42": 10000, "43": 12000}, {"42": 5000, "43": 6000})

    [deal] = get_deals(size="43")["items"]

    assert (deal["size"]["key"], deal["isInRequestedSize"]) == ("43", True)


@pytest.mark.parametrize(
    ("size", "expected"),
    [
        ({"size": "42"}, [(10000, 9000)]),
        ({"size": "8.5", "sizeSystem": "US"}, [(10000, 9000)]),
        ({"size": "45"}, []),
        ({"clothingSize": "M"}, [(10000, 7000)]),
    ],
)
def test_size_filter(product, shop, publish_prices, list_falls, size, expected):
    publish_prices(product, shop, {"42": 10000, "43": 10000}, {"42": 9000, "43": 7000})

    assert list_falls(mySizeOnly=True, **size) == expected


def test_category_filter(factory, product, shop, publish_prices, list_falls):
    hoodie = factory.create_product(category="clothing", size_chart_id="clothing")
    publish_prices(hoodie, shop, {"M": 6000}, {"M": 5000})
    publish_prices(product, shop, {"42": 10000}, {"42": 5000})

    assert list_falls(category="clothing") == [(6000, 5000)]


def test_shop_that_ships_elsewhere_is_left_out(factory, product, shop, publish_prices, list_falls):
    publish_prices(product, factory.create_shop(ships_to=["FR"]), {"42": 10000}, {"42": 5000})
    publish_prices(product, shop, {"42": 10000}, {"42": 9000})

    assert list_falls(country="ES") == [(10000, 9000)]


def test_stale_shop_is_left_out(factory, clock, product, publish_prices, list_falls):
    publish_prices(product, factory.create_shop(stale_after_hours=2), {"42": 10000}, {"42": 5000})

    clock.advance(hours=2)

    assert list_falls() == []


@pytest.mark.parametrize(
    ("rates", "expected"),
    [({"GBP": 0.8}, (12500, 10000, "EUR")), ({"USD": 1.1}, (10000, 8000, "GBP"))],
)
def test_prices_are_converted_when_there_is_a_rate(
    factory, product, publish_prices, get_deals, rates, expected
):
    factory.set_rates(**rates)
    publish_prices(product, factory.create_shop(currency="GBP"), {"42": 10000}, {"42": 8000})

    [deal] = get_deals()["items"]

    assert (deal["oldPriceCents"], deal["newPriceCents"], deal["currency"]) == expected


def test_latest_day_is_shown_after_midnight_in_madrid(
    clock, product, shop, publish_prices, get_deals
):
    publish_prices(product, shop, {"42": 10000}, {"42": 8000})

    clock.now = datetime(2027, 3, 10, 23, tzinfo=UTC)

    page = get_deals()
    assert (page["date"], page["isToday"], len(page["items"])) == ("2027-03-10", False, 1)


def test_first_drop_of_a_day_replaces_the_day_before(
    factory, clock, product, shop, publish_prices, list_falls
):
    publish_prices(product, shop, {"42": 10000}, {"42": 5000})
    clock.advance(days=1)

    publish_prices(factory.create_product(), shop, {"42": 10000}, {"42": 9000})

    assert list_falls() == [(10000, 9000)]


def test_drop_for_another_country_does_not_start_the_day(
    factory, clock, product, shop, publish_prices, list_falls
):
    publish_prices(product, shop, {"42": 10000}, {"42": 5000})
    clock.advance(days=1)

    publish_prices(product, factory.create_shop(ships_to=["FR"]), {"42": 10000}, {"42": 9000})

    assert list_falls() == [(10000, 5000)]


def test_pages_hold_each_offer_once(factory, shop, publish_prices, get_deals):
    for index in range(PAGE_SIZE + 3):
        falls = {"42": 5000 + index % 2, "43": 9000}
        publish_prices(factory.create_product(), shop, {"42": 10000, "43": 10000}, falls)

    first_page = get_deals()
    last_page = get_deals(cursor=first_page["nextCursor"])

    offer_ids = [item["offerId"] for item in first_page["items"] + last_page["items"]]
    assert len(set(offer_ids)) == len(offer_ids) == PAGE_SIZE + 3
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["0-1-1", "1-1", "x", "1-1-" + "9" * 30])
def test_malformed_cursor_is_refused(client, cursor):
    assert client.get("/deals", params={"cursor": cursor}).status_code == 422
