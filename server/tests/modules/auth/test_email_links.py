from functools import partial

import pytest
from sqlalchemy import select

from lowtop.modules.auth.email_links import MAX_FAILED_ATTEMPT_COUNT, send_email_link
from lowtop.modules.auth.models import EmailLink, LinkPurpose
from lowtop.modules.auth.tasks import delete_expired_sign_in_rows
from lowtop.modules.notifications.models import OutgoingMail
from tests.modules.auth.support import (
    EMAIL,
    dump_database,
    get_error,
    parse_sign_in_mail,
    run_concurrently,
)


def send_wrong_codes(phone, mail, count):
    wrong_code = "000000" if mail.code != "000000" else "000001"
    return [phone.redeem_grant(email=EMAIL, code=wrong_code) for _ in range(count)][-1]


def test_link_signs_in(phone):
    response = phone.redeem_grant(token=phone.request_mail().token)

    assert response.json()["account"]["email"] == EMAIL


def test_code_signs_in(phone):
    response = phone.redeem_grant(email=EMAIL, code=phone.request_mail().code)

    assert response.json()["account"]["email"] == EMAIL


def test_case_and_spaces_of_an_address_reach_the_same_account(phone, other_phone):
    phone.sign_in(EMAIL)
    other_phone.sign_in(" Alex@EXAMPLE.com ")

    assert other_phone.tokens["account"] == phone.tokens["account"]


def test_reused_link_is_refused(phone):
    mail = phone.request_mail()
    phone.redeem_grant(token=mail.token)

    assert get_error(phone.redeem_grant(token=mail.token)) == (400, "link_used")


def test_code_of_a_used_link_is_refused(phone):
    mail = phone.request_mail()
    phone.redeem_grant(token=mail.token)

    assert get_error(phone.redeem_grant(email=EMAIL, code=mail.code)) == (400, "link_used")


def test_concurrent_uses_of_a_link_succeed_once(phone):
    redeem_link = partial(phone.redeem_grant, token=phone.request_mail().token)

    responses = run_concurrently(*[redeem_link] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_link_is_refused(phone, clock):
    mail = phone.request_mail()
    clock.advance(minutes=15)

    assert get_error(phone.redeem_grant(token=mail.token)) == (400, "link_expired")


def test_unknown_link_is_refused(phone):
    assert get_error(phone.redeem_grant(token="unknown")) == (400, "link_invalid")


def test_link_of_the_expected_address_signs_in(phone):
    response = phone.redeem_grant(token=phone.request_mail().token, expectedEmail=EMAIL.upper())

    assert response.json()["account"]["email"] == EMAIL


def test_link_of_another_address_is_refused(phone):
    response = phone.redeem_grant(token=phone.request_mail().token, expectedEmail="sam@example.com")

    assert get_error(response) == (400, "link_email_mismatch")


def test_address_mismatch_does_not_consume_the_link(phone):
    mail = phone.request_mail()
    phone.redeem_grant(token=mail.token, expectedEmail="sam@example.com")

    assert phone.redeem_grant(token=mail.token).status_code == 200


def test_staff_link_does_not_sign_in_to_the_app(phone, session, settings, clock):
    send_email_link(session, settings, EMAIL, clock.now, LinkPurpose.STAFF)
    session.commit()
    mail = parse_sign_in_mail(session.scalar(select(OutgoingMail.text_body)))

    assert get_error(phone.redeem_grant(token=mail.token)) == (400, "link_invalid")


def test_code_works_for_its_own_address_only(phone):
    response = phone.redeem_grant(email="sam@example.com", code=phone.request_mail().code)

    assert get_error(response) == (400, "code_invalid")


def test_earlier_code_works_after_a_resend(phone):
    first_mail = phone.request_mail()
    phone.request_mail()

    assert phone.redeem_grant(email=EMAIL, code=first_mail.code).status_code == 200


def test_right_code_works_on_the_last_attempt(phone):
    mail = phone.request_mail()
    send_wrong_codes(phone, mail, MAX_FAILED_ATTEMPT_COUNT - 1)

    assert phone.redeem_grant(email=EMAIL, code=mail.code).status_code == 200


def test_right_code_is_refused_after_too_many_wrong_ones(phone):
    mail = phone.request_mail()
    send_wrong_codes(phone, mail, MAX_FAILED_ATTEMPT_COUNT)

    response = phone.redeem_grant(email=EMAIL, code=mail.code)

    assert get_error(response) == (400, "code_attempts_exceeded")


def test_link_works_after_too_many_wrong_codes(phone):
    mail = phone.request_mail()
    send_wrong_codes(phone, mail, MAX_FAILED_ATTEMPT_COUNT)

    assert phone.redeem_grant(token=mail.token).status_code == 200


def test_code_attempts_of_an_address_are_limited_per_day(phone):
    response = send_wrong_codes(phone, phone.request_mail(), 31)

    assert get_error(response) == (429, "rate_limited")


def test_landing_page_consumes_nothing(phone, client):
    mail = phone.request_mail()

    page = client.get(mail.url)

    assert f'href="lowtop://auth/email-link?token={mail.token}"' in page.text
    assert phone.redeem_grant(token=mail.token).status_code == 200


def test_landing_page_encodes_its_token(client):
    page = client.get("/auth/email-link", params={"token": '"><b>'})

    assert "token=%22%3E%3Cb%3E" in page.text


def test_mail_is_in_the_requested_language(client, session):
    client.post("/auth/email-link", json={"email": EMAIL, "language": "es"})

    assert session.scalar(select(OutgoingMail.subject)) == "Inicia sesión en Lowtop"


def test_response_is_the_same_with_and_without_an_account(phone, client):
    phone.sign_in(EMAIL)

    known, unknown = (
        client.post("/auth/email-link", json={"email": email})
        for email in (EMAIL, "sam@example.com")
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_wrong_codes_do_not_reveal_a_recent_sign_in(phone, other_phone):
    mail = phone.request_mail()
    phone.redeem_grant(token=mail.token)

    response = send_wrong_codes(other_phone, mail, MAX_FAILED_ATTEMPT_COUNT)

    assert get_error(response) == (400, "code_invalid")


def test_database_holds_no_secret_once_the_mail_has_left(phone, context):
    mail = phone.request_mail()
    tokens = phone.redeem_grant(token=mail.token).json()
    phone.fetch_json("GET", "/preferences")

    secrets = (mail.token, f"'{mail.code}'", tokens["refreshToken"], phone.device_id)
    assert [secret for secret in secrets if secret in dump_database(context)] == []


@pytest.mark.parametrize(
    "email", ["", "alex", "a@b", "a@example.com\nBcc: b@example.com", "a\0@example.com", "a" * 300]
)
def test_malformed_address_is_refused(client, email):
    response = client.post("/auth/email-link", json={"email": email})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("setting_overrides", [{"smtp_url": None}])
def test_email_is_unavailable_without_smtp(client):
    response = client.post("/auth/email-link", json={"email": EMAIL})

    assert get_error(response) == (409, "sign_in_method_unavailable")
    assert client.get("/auth/methods").json() == {"methods": []}


def test_worker_deletes_a_link_a_day_after_it_expired(phone, context, session, clock):
    phone.request_mail()
    clock.advance(days=1, minutes=15)
    phone.request_mail("sam@example.com")

    delete_expired_sign_in_rows(context)

    assert session.scalars(select(EmailLink.email)).all() == ["sam@example.com"]
