from datetime import date, datetime

import pytest
from sqlalchemy import update

from lowtop.modules.catalog.models import Product


@pytest.fixture
def set_release_date(session):
    def set_release_date(release_date):
        session.execute(update(Product).values(release_date=release_date))
        session.commit()

    return set_release_date


@pytest.fixture
def run_tasks_at(clock, run_tasks):
    def run_tasks_at(instant):
        clock.now = datetime.fromisoformat(instant)
        run_tasks()

    return run_tasks_at


@pytest.fixture
def reminder(phone, set_release_date):
    set_release_date(date(2027, 3, 20))
    phone.set_email()
    return phone.create_alert(type="release", size=None, channel="email")


def test_mail_is_sent_at_nine_in_the_time_zone_of_the_user(
    reminder, phone, run_tasks_at, mail_server
):
    phone.update_preferences(timeZone="America/New_York")
    run_tasks_at("2027-03-20T08:59-04:00")
    count_before_nine = len(mail_server.messages)
    run_tasks_at("2027-03-20T09:00-04:00")
    assert (count_before_nine, len(mail_server.messages)) == (0, 1)


def test_delivered_reminder_stays_triggered(reminder, phone, run_tasks_at, mail_server):
    run_tasks_at("2027-03-20T09:00+01:00")
    run_tasks_at("2027-03-21T09:00+01:00")
    assert (phone.get_alert()["state"], len(mail_server.messages)) == ("triggered", 1)


def test_reminder_follows_a_changed_date(reminder, set_release_date, run_tasks_at, mail_server):
    set_release_date(date(2027, 3, 22))
    run_tasks_at("2027-03-20T09:00+01:00")
    count_on_old_date = len(mail_server.messages)
    run_tasks_at("2027-03-22T09:00+01:00")
    assert (count_on_old_date, len(mail_server.messages)) == (0, 1)


def test_postponement_reactivates_a_fired_reminder(reminder, phone, set_release_date, run_tasks_at):
    run_tasks_at("2027-03-20T09:00+01:00")
    set_release_date(date(2027, 4, 1))
    run_tasks_at("2027-03-20T10:00+01:00")
    assert phone.get_alert()["state"] == "active"


def test_toggling_a_fired_reminder_does_not_repeat_it(reminder, phone, run_tasks_at, mail_server):
    run_tasks_at("2027-03-20T09:00+01:00")
    for state in ("paused", "active"):
        phone.send_request("PATCH", f"/alerts/{reminder['id']}", {"state": state})
    run_tasks_at("2027-03-20T10:00+01:00")
    assert len(mail_server.messages) == 1


def test_push_reminder_is_listed_and_left_to_the_phone(reminder, phone, run_tasks_at, gateway):
    phone.register_token()
    phone.create_alert(type="release", size=None, channel="push")
    run_tasks_at("2027-03-20T09:00+01:00")
    assert (gateway.messages, phone.list_notifications()[0]["status"]) == ([], "in_app")


@pytest.mark.parametrize("release_date", [None, date(2027, 3, 10)])
def test_reminder_needs_a_future_release(phone, set_release_date, release_date):
    set_release_date(release_date)
    assert phone.post_alert(type="release").json()["code"] == "release_not_upcoming"
