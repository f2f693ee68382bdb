import pytest

SOLD_OUT = (10000, "sold_out")


@pytest.fixture
def known_shop(factory):
    """A second shop that has been ingested before."""
    shop = factory.create_shop("norte")
    factory.set_offer(factory.create_product(), shop, {"42": 5000})
    return shop


@pytest.mark.parametrize("status", ["in_stock", "low"])
def test_sold_out_size_that_becomes_available_fires(phone, set_prices, status):
    phone.create_alert(size="43", type="restock")
    set_prices((11000, status), size_key="43")
    assert phone.list_notified_prices() == [11000]


def test_change_from_low_to_in_stock_does_not_fire(phone, set_prices):
    phone.create_alert(type="restock")
    set_prices((10000, "low"), 10000, 9000)
    assert phone.list_notifications() == []


def test_five_restocks_in_ten_minutes_notify_once(phone, set_prices):
    phone.create_alert(type="restock")
    set_prices(*[SOLD_OUT, 10000] * 5)
    assert len(phone.list_notifications()) == 1


def test_restock_fires_again_after_six_hours(phone, set_prices, clock):
    phone.create_alert(type="restock")
    set_prices(SOLD_OUT, 10000, SOLD_OUT)
    clock.advance(hours=5, minutes=58)
    set_prices(10000)
    assert len(phone.list_notifications()) == 2


def test_new_listing_fires_while_no_shop_has_the_size(phone, set_prices, known_shop):
    phone.create_alert(size="43", type="restock")
    set_prices(12000, shop=known_shop, size_key="43")
    assert phone.list_notified_prices() == [12000]


def test_new_listing_does_not_fire_while_another_shop_has_the_size(phone, set_prices, known_shop):
    phone.create_alert(type="restock")
    set_prices(9000, shop=known_shop)
    assert phone.list_notifications() == []


def test_restock_names_the_shop_that_restocked(phone, set_prices, known_shop):
    phone.create_alert(type="restock")
    set_prices(SOLD_OUT, 12000, shop=known_shop)
    assert [item["shopName"] for item in phone.list_notifications()] == ["Norte"]


def test_first_ingest_of_a_shop_does_not_fire(phone, set_prices, factory):
    phone.create_alert(size="43", type="restock")
    set_prices(9000, shop=factory.create_shop(), size_key="43")
    assert phone.list_notifications() == []


def test_shop_that_does_not_ship_to_the_user_does_not_fire(phone, set_prices, factory):
    phone.create_alert(type="restock")
    set_prices(SOLD_OUT, 9000, shop=factory.create_shop(ships_to=["DE"]))
    assert phone.list_notifications() == []


def test_restock_without_an_exchange_rate_shows_the_shop_currency(phone, set_prices, factory):
    phone.create_alert(type="restock")
    set_prices(SOLD_OUT, 9000, shop=factory.create_shop(currency="USD"))
    [notification] = phone.list_notifications()
    assert (notification["priceCents"], notification["currency"]) == (9000, "USD")


def test_stock_that_is_gone_by_delivery_starts_no_cooldown(phone, ingest, set_prices):
    phone.create_alert(size="43", type="restock")
    ingest({"43": 9000})
    set_prices(SOLD_OUT, 11000, size_key="43")
    assert phone.list_notified_prices() == [11000]


def test_any_size_alert_ignores_a_new_size_while_another_is_in_stock(phone, set_prices):
    phone.create_alert(size=None, type="restock")
    set_prices(9000, size_key="44")
    assert phone.list_notifications() == []


def test_any_size_alert_fires_once_for_several_new_sizes(phone, set_prices, ingest):
    set_prices(SOLD_OUT)
    phone.create_alert(size=None, type="restock")
    ingest({"44": 9500, "45": 9000})
    assert phone.list_notified_prices() == [9000]


def test_restock_of_an_ingest_that_commits_out_of_order_is_delivered(
    phone, ingest, set_prices, known_shop, clock
):
    phone.create_alert(size="43", type="restock")
    ingest({"43": SOLD_OUT}, known_shop)
    clock.advance(minutes=5)
    ingest({"43": 9000})
    clock.advance(minutes=-3)
    ingest({"43": 9500}, known_shop)
    clock.advance(minutes=3)
    set_prices(SOLD_OUT, size_key="43")
    assert phone.list_notified_prices() == [9500]
