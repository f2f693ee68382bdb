import pytest

from lowtop.modules.alerts import delivery
from lowtop.modules.notifications.dispatch import MAX_PUSH_ATTEMPT_COUNT


@pytest.fixture
def retry_delivery(clock, run_tasks):
    def retry_delivery(attempt_count=1):
        for _ in range(attempt_count):
            clock.advance(minutes=30)
            run_tasks()

    return retry_delivery


@pytest.fixture
def push_phone(phone):
    phone.register_token()
    phone.create_alert()
    return phone


@pytest.fixture
def email_phone(phone):
    phone.set_email()
    phone.create_alert(channel="email")
    return phone


def list_statuses(phone):
    return [item["status"] for item in phone.list_notifications()]


def test_push_opens_the_product_in_the_size(push_phone, set_prices, gateway, product):
    set_prices(8900)
    assert gateway.messages == [
        {
            "id": push_phone.list_notifications()[0]["id"],
            "tokens": [push_phone.token],
            "title": "Price drop: Dunk Low White Black",
            "body": "€89.00 at Kerbside · EU 42 · was €100.00",
            "data": {"url": f"lowtop://product/{product.id}?sizeKey=42"},
        }
    ]


def test_push_uses_the_language_and_size_system_of_the_user(push_phone, set_prices, gateway):
    push_phone.update_preferences(language="es", sizeSystem="US")
    set_prices(8900)
    assert gateway.messages[0]["body"] == "89,00\xa0€ en Kerbside · US 8.5 · antes 100,00\xa0€"


def test_later_passes_do_not_repeat_a_push(push_phone, set_prices, retry_delivery, gateway):
    set_prices(8900)
    retry_delivery(2)
    assert len(gateway.messages) == 1


def test_alert_without_a_token_or_address_is_delivered_in_the_app(phone, set_prices):
    phone.create_alert()
    set_prices(8900)
    assert (list_statuses(phone), phone.get_alert()["state"]) == (["in_app"], "active")


def test_push_alert_without_a_token_uses_the_address(phone, set_prices, mail_server):
    phone.set_email()
    phone.create_alert()
    set_prices(8900)
    assert [message["To"] for message in mail_server.messages] == ["ana@example.com"]


def test_user_who_declined_email_gets_none(phone, set_prices, mail_server):
    phone.set_email()
    phone.create_alert(isEmailDeclined=True)
    set_prices(8900)
    assert (mail_server.messages, list_statuses(phone)) == ([], ["in_app"])


def test_channel_preference_applies_to_existing_alerts(push_phone, set_prices, gateway):
    push_phone.set_email()
    push_phone.update_preferences(channel="email")
    set_prices(8900)
    assert (gateway.messages, push_phone.list_notifications()[0]["sentChannel"]) == ([], "email")


def test_failed_push_waits_for_its_backoff(push_phone, set_prices, run_tasks, gateway, clock):
    gateway.status = 503
    set_prices(8900)
    gateway.status = 202
    clock.advance(seconds=14)
    run_tasks()
    count_during_backoff = len(gateway.messages)
    clock.advance(seconds=1)
    run_tasks()
    assert (count_during_backoff, len(gateway.messages)) == (0, 1)


def test_exhausted_push_falls_back_to_the_address(
    push_phone, set_prices, retry_delivery, gateway, mail_server
):
    push_phone.set_email()
    gateway.status = 503
    set_prices(8900)
    retry_delivery(MAX_PUSH_ATTEMPT_COUNT - 2)
    count_before_last_attempt = len(mail_server.messages)
    retry_delivery()
    assert (count_before_last_attempt, len(mail_server.messages)) == (0, 1)


def test_exhausted_push_without_an_address_waits_for_the_next_registration(
    push_phone, set_prices, retry_delivery, gateway
):
    gateway.status = 503
    set_prices(8900)
    retry_delivery(MAX_PUSH_ATTEMPT_COUNT)
    gateway.status = 202
    retry_delivery()
    assert (list_statuses(push_phone), push_phone.get_alert()["state"]) == (
        ["waiting"],
        "triggered",
    )

    push_phone.register_token()
    retry_delivery()
    assert len(gateway.messages) == 1


def test_alert_that_fires_after_the_token_was_cleared_waits_too(push_phone, set_prices, gateway):
    push_phone.create_alert(size="43", type="restock")
    gateway.invalid_tokens = [push_phone.token]
    set_prices(8900)
    set_prices(10000, size_key="43")
    assert list_statuses(push_phone) == ["waiting", "waiting"]


def test_turning_push_off_ends_the_wait(push_phone, set_prices, run_tasks, gateway):
    gateway.invalid_tokens = [push_phone.token]
    set_prices(8900)
    push_phone.send_request("DELETE", "/push-token")
    run_tasks()
    assert list_statuses(push_phone) == ["in_app"]


def test_token_follows_the_phone_to_its_new_user(push_phone, create_phone, set_prices, gateway):
    create_phone().send_request("PUT", "/push-token", {"token": push_phone.token})
    set_prices(8900)
    assert gateway.messages == []


def test_mail_survives_a_long_smtp_outage(email_phone, set_prices, retry_delivery, mail_server):
    mail_server.is_down = True
    set_prices(8900)
    retry_delivery(12)
    state_during_outage = email_phone.get_alert()["state"]
    mail_server.is_down = False
    retry_delivery(2)
    assert (state_during_outage, len(mail_server.messages)) == ("triggered", 1)


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [("451 try later", "pending"), ("530 log in first", "pending"), ("550 no mailbox", "in_app")],
)
def test_only_a_permanent_refusal_ends_the_retries(
    email_phone, set_prices, mail_server, reply, expected_status
):
    mail_server.replies["RCPT"] = reply
    set_prices(8900)
    assert list_statuses(email_phone) == [expected_status]


def test_failing_row_does_not_stop_the_others(create_phone, set_prices, monkeypatch):
    phones = [create_phone(), create_phone()]
    for phone in phones:
        phone.create_alert()
    errors = [ValueError("first row")]
    find_current_offer = delivery.find_current_offer

    def fail_once(*arguments):
        if errors:
            raise errors.pop()
        return find_current_offer(*arguments)

    monkeypatch.setattr(delivery, "find_current_offer", fail_once)
    set_prices(8900)
    assert sorted(list_statuses(phone) for phone in phones) == [["in_app"], ["pending"]]


def test_notifications_are_deleted_after_90_days(push_phone, set_prices, run_tasks, clock):
    set_prices(8900)
    clock.advance(days=91)
    run_tasks()
    assert push_phone.list_notifications() == []
