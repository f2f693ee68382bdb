"""Every route that takes a user's credentials, called by someone who does not own the rows."""

from uuid import uuid4

import pytest

from lowtop.main import create_routes
from tests.modules.auth.support import EMAIL

SAVED_AT = "2027-01-01T00:00:00Z"


def build_bodies(product_id):
    alert = {"productId": product_id, "size": "42", "type": "price_drop", "threshold": "pct20"}
    return {
        "GET /saved-items": None,
        "POST /saved-items": {"productId": product_id},
        "PUT /saved-items/{product_id}": {
            "sizeKey": None,
            "savedShopPrice": None,
            "savedAt": SAVED_AT,
        },
        "DELETE /saved-items/{product_id}": None,
        "GET /preferences": None,
        "PATCH /preferences": {"country": "DE"},
        "GET /alerts": None,
        "POST /alerts": alert,
        "POST /alerts/restore": alert
        | {"state": "paused", "baseline": None, "createdAt": SAVED_AT},
        "PUT /alerts/{alert_id}": alert,
        "PATCH /alerts/{alert_id}": {"state": "paused"},
        "DELETE /alerts/{alert_id}": None,
        "GET /notifications": None,
        "DELETE /push-token": None,
        "PUT /push-token": {"token": "another-token"},
        "GET /recommendations": None,
        "PUT /recommendations/{card_id}/reaction": {"reaction": "pass"},
        "GET /me/export": None,
        "POST /auth/merge": None,
        "DELETE /me": None,
        "POST /auth/sign-out": {"newDeviceId": str(uuid4())},
    }


@pytest.fixture
def owned_ids(phone, add_user_data, product):
    """Sign `phone` in with data of every kind, and return the ids of its rows."""
    add_user_data(phone)
    phone.sign_in()
    return {
        "saved_item_id": phone.list_items("/saved-items")[0]["id"],
        "alert_id": phone.list_items("/alerts")[0]["id"],
        "notification_id": phone.list_items("/notifications")[0]["id"],
        "card_id": phone.list_items("/recommendations")[0]["id"],
    }


@pytest.fixture(params=["another device", "another account", "the old device id"])
def caller(request, phone, other_phone, owned_ids):
    if request.param == "another account":
        other_phone.sign_in("sam@example.com")
    if request.param == "the old device id":
        other_phone.device_id = phone.device_id
    return other_phone


def test_every_user_data_route_is_covered():
    routes = {
        f"{method.upper()} {path}"
        for path, operations in create_routes().openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    }

    assert routes == set(build_bodies(""))


def test_no_route_reads_or_changes_the_rows_of_another_user(phone, caller, owned_ids, product):
    export = phone.fetch_json("GET", "/me/export")
    private_values = [*owned_ids.values(), EMAIL, "Vans"]

    for route, body in build_bodies(str(product.id)).items():
        method, template = route.split()
        path = template.format(product_id=product.id, **owned_ids)
        response = caller.send_request(method, path, body)

        assert response.status_code in (200, 201, 204, 401, 404), route
        if response.is_success:
            assert [value for value in private_values if value in response.text] == [], route
        assert phone.fetch_json("GET", "/me/export") == export, route


def test_every_route_refuses_a_request_without_credentials(client):
    ids = dict.fromkeys(("product_id", "alert_id", "card_id"), uuid4())
    statuses = {
        route: client.request(*route.format(**ids).split(), json=body).status_code
        for route, body in build_bodies(str(uuid4())).items()
    }

    assert statuses == dict.fromkeys(statuses, 401)


def test_account_id_is_not_a_device_id(phone, other_phone, owned_ids):
    other_phone.device_id = phone.tokens["account"]["id"]

    assert other_phone.list_saved_ids() == []
