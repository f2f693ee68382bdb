from datetime import datetime, timedelta

import pytest


@pytest.fixture(autouse=True)
def night_alert(phone, clock):
    """The next ingest happens at 23:30 in Madrid."""
    phone.register_token()
    phone.create_alert()
    clock.now = datetime.fromisoformat("2027-03-10T22:29Z")


@pytest.fixture
def run_morning_tasks(clock, run_tasks):
    def run_morning_tasks():
        clock.now = datetime.fromisoformat("2027-03-11T07:00Z")
        run_tasks()

    return run_morning_tasks


@pytest.mark.parametrize(
    ("fired_at", "released_at"),
    [
        ("2027-03-10T22:00Z", "2027-03-11T07:00Z"),
        ("2027-03-27T22:30Z", "2027-03-28T06:00Z"),
        ("2027-10-30T21:30Z", "2027-10-31T07:00Z"),
    ],
    ids=["winter", "clocks_go_forward", "clocks_go_back"],
)
def test_push_is_held_until_eight_in_madrid(
    clock, set_prices, run_tasks, gateway, fired_at, released_at
):
    clock.now = datetime.fromisoformat(fired_at) - timedelta(minutes=1)
    set_prices(9000)
    clock.now = datetime.fromisoformat(released_at) - timedelta(seconds=1)
    run_tasks()
    count_before_eight = len(gateway.messages)
    clock.advance(seconds=1)
    run_tasks()
    assert (count_before_eight, len(gateway.messages)) == (0, 1)


def test_mail_is_held_too(phone, set_prices, run_morning_tasks, mail_server):
    phone.set_email()
    phone.update_preferences(channel="email")
    set_prices(9000)
    count_at_night = len(mail_server.messages)
    run_morning_tasks()
    assert (count_at_night, len(mail_server.messages)) == (0, 1)


def test_push_is_sent_at_once_with_quiet_hours_off(phone, set_prices, gateway):
    phone.update_preferences(quietHours=False)
    set_prices(9000)
    assert len(gateway.messages) == 1


def test_turning_quiet_hours_off_releases_what_is_held(phone, set_prices, run_tasks, gateway):
    set_prices(9000)
    phone.update_preferences(quietHours=False)
    run_tasks()
    assert len(gateway.messages) == 1


def test_held_alert_is_listed_in_the_app_at_once(phone, set_prices):
    set_prices(9000)
    assert [item["isHeld"] for item in phone.list_notifications()] == [True]


def test_overnight_drops_become_one_push_with_the_current_price(
    set_prices, run_morning_tasks, gateway
):
    set_prices(9000, 8000, 8500)
    run_morning_tasks()
    assert [message["body"] for message in gateway.messages] == [
        "€85.00 at Kerbside · EU 42 · was €100.00"
    ]


@pytest.mark.parametrize("later_value", [10000, (9000, "sold_out")])
def test_drop_that_is_gone_by_morning_is_withdrawn(
    phone, set_prices, run_morning_tasks, gateway, later_value
):
    set_prices(9000, later_value)
    run_morning_tasks()
    assert (gateway.messages, phone.list_notifications()) == ([], [])


def test_withdrawn_drop_keeps_the_previous_baseline(phone, set_prices, run_morning_tasks):
    set_prices(9000, 10000)
    run_morning_tasks()
    set_prices(9500)
    assert phone.list_notified_prices() == [9500]


@pytest.mark.parametrize(("morning_price", "expected_prices"), [(7500, [7500]), (9000, [])])
def test_held_low90_is_rechecked_against_the_low_before_it_fired(
    phone, set_prices, run_morning_tasks, morning_price, expected_prices
):
    set_prices(8000, 10000)
    phone.send_request("DELETE", f"/alerts/{phone.get_alert()['id']}")
    earlier_prices = phone.list_notified_prices()
    phone.create_alert(threshold="low90")
    set_prices(7000, morning_price)
    run_morning_tasks()
    assert phone.list_notified_prices() == earlier_prices + expected_prices


@pytest.mark.parametrize(
    ("method", "body"), [("DELETE", None), ("PATCH", {"state": "paused"})], ids=["delete", "pause"]
)
def test_held_push_of_a_stopped_alert_stays_in_the_app(
    phone, set_prices, run_morning_tasks, gateway, method, body
):
    set_prices(9000)
    phone.send_request(method, f"/alerts/{phone.get_alert()['id']}", body)
    run_morning_tasks()
    assert (gateway.messages, phone.list_notified_prices()) == ([], [9000])


@pytest.mark.parametrize(("later_price", "expected_prices"), [(10000, []), (9000, [8400])])
def test_exchange_rate_move_does_not_replace_a_held_drop(
    phone, set_prices, run_morning_tasks, factory, later_price, expected_prices
):
    factory.set_rates(GBP=0.8)
    set_prices(8400, shop=factory.create_shop(currency="GBP"))
    set_prices(9000, later_price)
    factory.set_rates(GBP=1)
    run_morning_tasks()
    assert phone.list_notified_prices() == expected_prices


def test_held_drop_is_replaced_by_a_later_drop_at_another_shop(
    phone, set_prices, run_morning_tasks, factory
):
    other_shop = factory.create_shop("norte")
    set_prices(11000, shop=other_shop)
    set_prices(9000)
    set_prices(9500, shop=other_shop)
    set_prices(10000)
    run_morning_tasks()
    assert phone.list_notified_prices() == [9500]
