import pytest

SOLD_OUT = (10000, "sold_out")


@pytest.mark.parametrize(
    ("threshold", "prices", "expected_prices"),
    [
        ("any", [9500, 9500, 9700, 9500, 9000], [9500, 9000]),
        ("any", [13000, 11500], []),
        ("any", [13000, 10000], []),
        ("any", [9999], [9999]),
        ("pct5", [9501, 9500], [9500]),
        ("pct10", [9200, 8900], [8900]),
        ("pct10", [9001, 9000], [9000]),
        ("pct10", [9000, 9500, 9000, 8999], [9000, 8999]),
        ("pct20", [8001, 8000], [8000]),
        ("any", [SOLD_OUT, 10000], []),
        ("any", [SOLD_OUT, 9000], [9000]),
        ("any", [(5000, "sold_out")], []),
    ],
)
def test_price_sequence(phone, set_prices, threshold, prices, expected_prices):
    phone.create_alert(threshold=threshold)
    set_prices(*prices)
    assert phone.list_notified_prices() == expected_prices


def test_low90_needs_the_lowest_price_of_90_days(phone, set_prices):
    set_prices(8000, 10000)
    phone.create_alert(threshold="low90")
    set_prices(8001, 8000)
    assert phone.list_notified_prices() == [8000]


def test_low90_ignores_a_low_that_is_older_than_90_days(phone, set_prices, clock):
    set_prices(8000, 10000)
    phone.create_alert(threshold="low90")
    clock.advance(days=91)
    set_prices(9500)
    assert phone.list_notified_prices() == [9500]


def test_another_size_does_not_fire(phone, set_prices):
    phone.create_alert()
    set_prices(5000, size_key="43")
    assert phone.list_notifications() == []


def test_any_size_alert_names_the_size_that_fell(phone, set_prices):
    phone.create_alert(size=None)
    set_prices(5000, size_key="43")
    assert [item["size"] for item in phone.list_notifications()] == ["43"]


def test_shop_that_does_not_ship_to_the_user_does_not_fire(phone, set_prices, factory):
    phone.create_alert()
    set_prices(12000, 5000, shop=factory.create_shop(ships_to=["DE"]))
    assert phone.list_notifications() == []


def test_cheaper_listing_at_another_shop_fires(phone, set_prices, factory):
    phone.create_alert()
    set_prices(9000, shop=factory.create_shop("norte"))
    [notification] = phone.list_notifications()
    assert (notification["shopName"], notification["oldPriceCents"]) == ("Norte", 10000)


def test_exchange_rate_move_does_not_fire_when_another_shop_changes(phone, set_prices, factory):
    factory.set_rates(GBP=0.8)
    set_prices(8400, shop=factory.create_shop(currency="GBP"))
    phone.create_alert()
    factory.set_rates(GBP=1)
    set_prices(9900)
    assert phone.list_notifications() == []


def test_threshold_is_exact_in_the_currency_of_a_foreign_shop(phone, set_prices, factory):
    foreign_shop = factory.create_shop(currency="GBP")
    factory.set_rates(GBP=0.8571)
    set_prices(5000, shop=foreign_shop)
    phone.create_alert(threshold="pct10")
    factory.set_rates(GBP=0.7)
    set_prices(4501, 4500, shop=foreign_shop)
    assert phone.list_notified_prices() == [6429]


def test_shop_without_an_exchange_rate_does_not_fire(phone, set_prices, factory):
    phone.create_alert()
    set_prices(6000, 5000, shop=factory.create_shop(currency="USD"))
    assert phone.list_notifications() == []


def test_recovery_of_a_stale_shop_does_not_fire(phone, set_prices, factory, clock):
    stale_shop = factory.create_shop(stale_after_hours=72)
    set_prices(8000, shop=stale_shop)
    clock.advance(days=4)
    phone.create_alert()
    set_prices(8000, shop=stale_shop)
    assert phone.list_notifications() == []


def test_first_price_becomes_the_baseline_without_firing(phone, set_prices):
    phone.create_alert(size="43")
    set_prices(12000, 11000, size_key="43")
    assert [item["oldPriceCents"] for item in phone.list_notifications()] == [12000]


def test_imported_rate_gives_a_first_baseline(phone, set_prices, factory, run_tasks):
    set_prices(8000, shop=factory.create_shop(currency="GBP"), size_key="44")
    phone.create_alert(size="44")
    factory.set_rates(GBP=0.8)
    run_tasks()
    assert phone.get_alert()["baseline"] == {"cents": 8000, "currency": "GBP", "isRearmed": False}


def test_paused_alert_does_not_fire(phone, set_prices):
    alert = phone.create_alert()
    phone.send_request("PATCH", f"/alerts/{alert['id']}", {"state": "paused"})
    set_prices(5000)
    assert phone.list_notifications() == []


def test_alert_is_triggered_until_it_is_delivered(phone, ingest, run_tasks):
    phone.create_alert()
    ingest({"42": 9000})
    state_before_delivery = phone.get_alert()["state"]
    run_tasks()
    assert (state_before_delivery, phone.get_alert()["state"]) == ("triggered", "active")


def test_country_change_resets_the_baseline(phone, set_prices, factory):
    set_prices(7000, shop=factory.create_shop(ships_to=["FR"]))
    phone.create_alert(threshold="pct10")
    phone.update_preferences(country="FR")
    assert phone.get_alert()["maxPriceCents"] == 6300


def test_repeating_the_country_keeps_the_baseline(phone, set_prices):
    phone.create_alert(threshold="pct10")
    set_prices(12000)
    phone.update_preferences(country="ES")
    assert phone.get_alert()["maxPriceCents"] == 9000
