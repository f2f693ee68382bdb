import pytest
from sqlalchemy import func, select

from lowtop.modules.users.models import User
from lowtop.shared.database import Base
from lowtop.shared.redaction import redact_personal_data
from tests.modules.auth.support import EMAIL, dump_database, get_error

EXPORT_FIELDS_BY_TABLE = {
    "account_sessions": "sessions",
    "alerts": "alerts",
    "email_opt_outs": "isEmailOptedOut",
    "notifications": "notifications",
    "provider_identities": "identities",
    "push_registrations": "pushRegistrationCount",
    "recommendation_stacks": "forYouCards",
    "saved_items": "savedItems",
}


def test_export_covers_every_table_that_belongs_to_a_user():
    table_names = {table.name for table in Base.metadata.tables.values() if "user_id" in table.c}

    assert table_names == set(EXPORT_FIELDS_BY_TABLE)


def test_export_holds_the_rows_of_an_account(phone, add_user_data):
    phone.sign_in()
    add_user_data(phone)

    export = phone.fetch_json("GET", "/me/export")

    empty_fields = [field for field in EXPORT_FIELDS_BY_TABLE.values() if not export[field]]
    assert (export["email"], empty_fields) == (EMAIL, ["identities"])


def test_anonymous_export_names_the_saved_products(phone, product):
    phone.save_products([product])

    (item,) = phone.fetch_json("GET", "/me/export")["savedItems"]

    assert (item["brand"], item["model"], item["savedPriceCents"]) == ("Nike", "Dunk Low", 10000)


def test_deleting_an_account_leaves_no_trace(phone, add_user_data, context):
    add_user_data(phone)
    phone.sign_in()
    phone.fetch_json("POST", "/auth/email-link", {"email": EMAIL})

    phone.send_request("DELETE", "/me")

    dump = dump_database(context)
    assert EMAIL not in dump
    assert phone.tokens["account"]["id"] not in dump


def test_deleting_an_account_signs_out_its_other_phones(phone, other_phone):
    phone.sign_in()
    other_phone.sign_in()

    phone.send_request("DELETE", "/me")

    assert get_error(other_phone.send_request("GET", "/preferences")) == (401, "session_ended")


def test_anonymous_user_can_delete_its_data(phone, add_user_data, session):
    add_user_data(phone)

    phone.send_request("DELETE", "/me")

    assert session.scalar(select(func.count(User.id))) == 0


def test_logs_of_a_sign_in_hold_no_personal_data(phone, client, capfd):
    mail = phone.request_mail()
    client.get(mail.url)
    phone.tokens = phone.redeem_grant(token=mail.token).json()
    phone.merge_device()

    log = "".join(capfd.readouterr())
    tokens = (mail.token, phone.tokens["accessToken"], phone.tokens["refreshToken"])
    assert "/auth/merge" in log
    assert [value for value in (EMAIL, phone.device_id, *tokens) if value in log] == []


@pytest.mark.parametrize(
    "secret",
    [
        EMAIL,
        "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f",
        "eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl",
        "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk",
    ],
)
def test_traceback_is_redacted(secret):
    event = redact_personal_data(None, "error", {"exception": f"ValueError: bad '{secret}' here"})

    assert event == {"exception": "ValueError: bad '[redacted]' here"}
