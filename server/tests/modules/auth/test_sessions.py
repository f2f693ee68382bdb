from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from lowtop.modules.users.models import PushRegistration
from tests.modules.auth.support import get_error, list_ids


@pytest.fixture(autouse=True)
def sign_in(phone):
    phone.sign_in()


def renew_token(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def test_access_token_expires_after_an_hour(phone, clock):
    clock.advance(hours=1)

    assert get_error(phone.send_request("GET", "/preferences")) == (401, "token_expired")


def test_token_signed_with_another_key_is_refused(phone):
    claims = jwt.decode(phone.tokens["accessToken"], options={"verify_signature": False})
    phone.tokens["accessToken"] = jwt.encode(claims, "another-key" * 4)

    assert get_error(phone.send_request("GET", "/preferences")) == (401, "token_invalid")


def test_renewed_token_reaches_the_account(phone, client, clock, product):
    phone.save_products([product])
    clock.advance(days=1)

    phone.tokens |= renew_token(client, phone.tokens).json()

    assert phone.list_saved_ids() == list_ids([product])


def test_idle_session_ends_after_180_days(phone, client, clock):
    clock.advance(days=180)

    assert get_error(renew_token(client, phone.tokens)) == (401, "session_ended")


def test_renewal_extends_the_session(phone, client, clock):
    clock.advance(days=179)
    renew_token(client, phone.tokens)
    clock.advance(days=179)

    assert renew_token(client, phone.tokens).status_code == 200


def test_sign_out_revokes_both_tokens(phone, client):
    headers, tokens = phone.headers, phone.tokens

    phone.sign_out()

    assert get_error(client.get("/preferences", headers=headers)) == (401, "session_ended")
    assert get_error(renew_token(client, tokens)) == (401, "session_ended")


def test_sign_out_leaves_other_phones_signed_in(phone, other_phone, product):
    phone.save_products([product])
    other_phone.sign_in()

    phone.sign_out()

    assert other_phone.list_saved_ids() == list_ids([product])


def test_sign_out_copies_saved_items(phone, product):
    phone.save_products([product])
    (item,) = phone.list_items("/saved-items")

    phone.sign_out()

    (copy,) = phone.list_items("/saved-items")
    assert copy | {"id": item["id"]} == item


def test_sign_out_copies_alerts_paused(phone, product):
    phone.create_alert(product, channel="email")

    phone.sign_out()

    (alert,) = phone.list_items("/alerts")
    assert (alert["state"], alert["channel"]) == ("paused", "push")


def test_sign_out_copies_preferences_without_the_email_channel(phone):
    preferences = phone.fetch_json("PATCH", "/preferences", {"country": "FR", "channel": "email"})

    phone.sign_out()

    assert phone.fetch_json("GET", "/preferences") == preferences | {"channel": "push"}


def test_copy_is_detached_from_the_account(phone, other_phone, product):
    phone.save_products([product])
    other_phone.sign_in()
    phone.sign_out()

    phone.send_request("DELETE", f"/saved-items/{product.id}")

    assert other_phone.list_saved_ids() == list_ids([product])


def test_sign_out_removes_this_phones_push_token_only(phone, other_phone, session):
    other_phone.sign_in()
    phone.register_push_token("first-token")
    other_phone.register_push_token("second-token")

    phone.sign_out()

    assert session.scalars(select(PushRegistration.token)).all() == ["second-token"]


def test_sign_out_to_a_used_device_id_keeps_the_session(phone, other_phone):
    other_phone.fetch_json("GET", "/preferences")

    response = phone.send_request("POST", "/auth/sign-out", {"newDeviceId": other_phone.device_id})

    assert get_error(response) == (409, "device_id_in_use")
    assert phone.send_request("GET", "/preferences").status_code == 200


def test_sign_out_needs_a_bearer_token(other_phone):
    response = other_phone.send_request("POST", "/auth/sign-out", {"newDeviceId": str(uuid4())})

    assert get_error(response) == (401, "unauthenticated")
