from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from lowtop.modules.alerts import service


def test_alert_is_active_on_the_preferred_channel_with_its_price(phone):
    alert = phone.create_alert(threshold="pct10")
    assert (alert["state"], alert["channel"], alert["maxPriceCents"]) == ("active", "push", 9000)


@pytest.mark.parametrize("size", ["42", None])
def test_creating_an_existing_alert_updates_and_activates_it(phone, size):
    first = phone.create_alert(size=size, threshold="pct20")
    phone.send_request("PATCH", f"/alerts/{first['id']}", {"state": "paused"})
    phone.create_alert(size=size, threshold="any")
    alert = phone.get_alert()
    assert (alert["id"], alert["threshold"], alert["state"]) == (first["id"], "any", "active")


def test_creating_a_triggered_alert_again_activates_it(phone, ingest):
    phone.create_alert()
    ingest({"42": 9000})
    alert = phone.create_alert()
    assert (alert["state"], alert["maxPriceCents"]) == ("active", 8999)


def test_limit_holds_under_concurrent_requests(phone, monkeypatch):
    monkeypatch.setattr(service, "MAX_ALERT_COUNT", 3)
    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda size: phone.post_alert(size=str(size)), range(40, 46))
    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 3


def test_existing_alert_can_be_updated_at_the_limit(phone, monkeypatch):
    monkeypatch.setattr(service, "MAX_ALERT_COUNT", 1)
    phone.create_alert()
    assert phone.post_alert(threshold="pct5").status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"productId": str(uuid4())}, "product_not_found"),
        ({"size": "banana"}, "unknown_size"),
        ({"size": "4\x002"}, "validation_failed"),
        ({"type": "restock", "threshold": "pct5"}, "validation_failed"),
        ({"channel": "email"}, "email_required"),
    ],
)
def test_invalid_alert_is_refused(phone, fields, expected_code):
    assert phone.post_alert(**fields).json()["code"] == expected_code


def test_editing_the_size_replaces_the_alert(phone):
    alert = phone.create_alert()
    body = {"productId": alert["productId"], "size": "43", "type": "restock"}
    phone.send_request("PUT", f"/alerts/{alert['id']}", body)
    assert (phone.get_alert()["size"], phone.get_alert()["type"]) == ("43", "restock")


def test_refused_edit_keeps_the_alert(phone):
    alert = phone.create_alert()
    body = {"productId": alert["productId"], "size": "banana", "type": "restock"}
    phone.send_request("PUT", f"/alerts/{alert['id']}", body)
    assert phone.get_alert() == alert


def test_restored_alert_keeps_its_baseline_and_state(phone, set_prices):
    path = f"/alerts/{phone.create_alert(threshold='pct10')['id']}"
    alert = phone.send_request("PATCH", path, {"state": "paused"}).json()
    set_prices(12000)
    phone.send_request("DELETE", path)
    phone.send_request("POST", "/alerts/restore", alert)
    assert phone.get_alert() | {"id": alert["id"]} == alert


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"state": "paused"})])
def test_alert_of_another_user_is_not_found(phone, create_phone, method, body):
    alert = phone.create_alert()
    assert create_phone().send_request(method, f"/alerts/{alert['id']}", body).status_code == 404


def test_options_give_the_price_of_each_threshold(client, product, set_prices):
    set_prices(8000, 9495)
    options = client.get(f"/products/{product.id}/alert-options?size=42").json()
    assert {item["threshold"]: item["maxPriceCents"] for item in options["thresholds"]} == {
        "any": 9494,
        "pct5": 9020,
        "pct10": 8545,
        "pct20": 7596,
        "low90": 8000,
    }


def test_sold_out_size_has_no_options(client, product):
    options = client.get(f"/products/{product.id}/alert-options?size=43").json()
    assert options == {"bestOffer": None, "thresholds": []}


def test_product_merge_moves_alerts_without_duplicates(phone, product, factory, session):
    target = factory.create_product()
    phone.create_alert()
    phone.create_alert(type="restock")
    phone.create_alert(productId=str(target.id))
    service.move_to_product(session, product.id, target.id)
    session.commit()
    assert [alert["productId"] for alert in phone.list_alerts()] == [str(target.id)] * 2


def test_restored_restock_alert_keeps_its_cooldown(phone, set_prices):
    phone.create_alert(type="restock")
    set_prices((10000, "sold_out"), 10000)
    alert = phone.get_alert()
    phone.send_request("DELETE", f"/alerts/{alert['id']}")
    phone.send_request("POST", "/alerts/restore", alert)
    set_prices((10000, "sold_out"), 10000)
    assert len(phone.list_notifications()) == 1


def test_largest_restored_baseline_does_not_fail_an_ingest(
    phone, create_phone, set_prices, factory
):
    factory.set_rates(GBP=0.8)
    phone.create_alert()
    other_phone = create_phone()
    baseline = {"cents": 2**31 - 1, "currency": "GBP", "isRearmed": False}
    alert = other_phone.create_alert() | {"baseline": baseline}
    other_phone.send_request("POST", "/alerts/restore", alert).raise_for_status()
    set_prices(9000)
    assert phone.list_notified_prices() == [9000]


def test_alerts_stay_on_push_while_the_user_has_no_address(phone):
    phone.create_alert()
    phone.update_preferences(channel="email")
    phone.create_alert(type="restock")
    assert [alert["channel"] for alert in phone.list_alerts()] == ["push", "push"]
