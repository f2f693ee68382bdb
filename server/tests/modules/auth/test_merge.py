from functools import partial

import pytest
from sqlalchemy import select

from lowtop.modules.auth import merge
from lowtop.modules.saved_items.models import SavedItem
from lowtop.modules.users.models import PushRegistration
from tests.modules.auth.support import list_ids, run_concurrently


@pytest.fixture
def create_products(factory):
    return lambda count: [factory.create_product() for _ in range(count)]


@pytest.fixture
def newest_products(phone, other_phone, create_products):
    """53 products: the 27 oldest in the account, the rest on `other_phone`, which has tokens."""
    products = create_products(53)
    phone.sign_in()
    phone.save_products(products[:27])
    other_phone.save_products(products[27:])
    other_phone.start_session()
    return products[3:]


def test_saved_items_of_two_phones_are_combined(phone, other_phone, create_products):
    products = create_products(3)
    phone.save_products(products[:2])
    other_phone.save_products(products[1:])

    phone.sign_in()
    other_phone.sign_in()

    assert phone.list_saved_ids() == list_ids(products)


def test_newer_of_two_duplicates_is_kept(phone, other_phone, factory, shop, product):
    other_phone.save_products([product])
    factory.set_offer(product, shop, {"42": 9000})
    phone.save_products([product])

    phone.sign_in()
    other_phone.sign_in()

    assert [item["savedPriceCents"] for item in phone.list_items("/saved-items")] == [9000]


def test_limit_keeps_the_newest_items(other_phone, newest_products):
    result = other_phone.merge_device()

    assert result["droppedSavedItemCount"] == 3
    assert other_phone.list_saved_ids() == list_ids(newest_products)


def test_repeated_merge_changes_nothing(other_phone, newest_products):
    first_result = other_phone.merge_device()

    assert other_phone.merge_device() == first_result
    assert other_phone.list_saved_ids() == list_ids(newest_products)


def test_concurrent_repeats_have_the_effect_of_one_merge(other_phone, newest_products):
    results = run_concurrently(*[other_phone.merge_device] * 4)

    assert [result["droppedSavedItemCount"] for result in results] == [3] * 4
    assert other_phone.list_saved_ids() == list_ids(newest_products)


def test_concurrent_merges_of_two_phones_lose_nothing(phone, other_phone, product, create_products):
    products = create_products(2)
    for device, own_product in zip((phone, other_phone), products, strict=True):
        device.save_products([product, own_product])
        device.create_alert(product)
        device.start_session()

    run_concurrently(phone.merge_device, other_phone.merge_device)

    assert phone.list_saved_ids() == list_ids([product, *products])
    assert len(phone.list_items("/alerts")) == 1


def test_save_during_a_merge_is_stored_or_refused(phone, client, session, create_products):
    products = create_products(6)
    device_headers = phone.headers
    phone.fetch_json("GET", "/preferences")
    phone.start_session()
    saves = [
        partial(client.post, "/saved-items", json={"productId": id_}, headers=device_headers)
        for id_ in list_ids(products)
    ]

    _, *responses = run_concurrently(phone.merge_device, *saves)

    statuses = [response.status_code for response in responses]
    assert set(statuses) <= {201, 409}
    assert len(session.scalars(select(SavedItem)).all()) == statuses.count(201)


def test_interrupted_merge_moves_nothing_and_can_be_retried(phone, client, product, monkeypatch):
    def fail_last_step(*_arguments):
        raise ConnectionError

    phone.save_products([product])
    phone.create_alert(product)
    device_headers = phone.headers
    phone.start_session()
    with monkeypatch.context() as patch:
        patch.setattr(merge, "move_to_user", fail_last_step)
        assert phone.send_request("POST", "/auth/merge").status_code == 500
    assert len(client.get("/saved-items", headers=device_headers).json()["items"]) == 1
    assert phone.list_saved_ids() == []

    phone.merge_device()

    assert phone.list_saved_ids() == list_ids([product])
    assert len(phone.list_items("/alerts")) == 1


def test_alerts_are_deduplicated_by_product_size_and_type(phone, other_phone, product):
    phone.create_alert(product)
    other_phone.create_alert(product)
    other_phone.create_alert(product, type="restock")

    phone.sign_in()
    other_phone.sign_in()

    alert_types = sorted(alert["type"] for alert in phone.list_items("/alerts"))
    assert alert_types == ["price_drop", "restock"]


def test_signing_in_again_keeps_the_alert_active(phone, product):
    phone.create_alert(product)
    phone.sign_in()
    phone.sign_out()

    phone.sign_in()

    assert [alert["state"] for alert in phone.list_items("/alerts")] == ["active"]


def test_every_list_of_the_phone_moves_to_the_account(phone, add_user_data):
    add_user_data(phone)
    paths = ("/saved-items", "/alerts", "/notifications", "/recommendations", "/preferences")
    bodies = [phone.fetch_json("GET", path) for path in paths]

    phone.sign_in()

    assert [phone.fetch_json("GET", path) for path in paths] == bodies


def test_push_token_moves_to_the_account(phone, session):
    phone.register_push_token("push-token")

    phone.sign_in()

    assert str(session.scalar(select(PushRegistration.user_id))) == phone.tokens["account"]["id"]


def test_existing_account_keeps_its_preferences(phone, other_phone):
    preferences = phone.fetch_json("PATCH", "/preferences", {"country": "FR", "size": "43"})
    other_phone.fetch_json("PATCH", "/preferences", {"country": "DE", "size": "40"})

    phone.sign_in()
    other_phone.sign_in()

    assert other_phone.fetch_json("GET", "/preferences") == preferences


def test_account_without_a_size_takes_the_phones(phone, other_phone):
    preferences = phone.fetch_json("PATCH", "/preferences", {"country": "FR"})
    size = {"sizeSystem": "US", "size": "9"}
    other_phone.fetch_json("PATCH", "/preferences", size)

    phone.sign_in()
    other_phone.sign_in()

    assert other_phone.fetch_json("GET", "/preferences") == preferences | size


def test_link_merges_only_the_phone_that_presents_it(phone, other_phone, product):
    phone.save_products([product])
    other_phone.tokens = other_phone.redeem_grant(token=phone.request_mail().token).json()

    other_phone.merge_device()

    assert other_phone.list_saved_ids() == []
