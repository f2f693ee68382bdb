import re
from uuid import uuid4

import pytest
from sqlalchemy import update

from lowtop.modules.catalog.models import Product


@pytest.fixture(autouse=True)
def email_alert(phone):
    phone.set_email()
    phone.update_preferences(channel="email")
    phone.create_alert()


@pytest.fixture
def mail(set_prices, mail_server):
    set_prices(8900)
    return mail_server.messages[0]


@pytest.fixture
def unsubscribe_url(mail):
    return mail["List-Unsubscribe"].strip("<>")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_parts_have_the_price_and_the_shop_link(mail, product, subtype):
    content = mail.get_body((subtype,)).get_content()
    assert "€89.00" in content
    assert f"https://kerbside.example/{product.id}" in content


def test_message_id_is_the_notification_id(mail, phone):
    assert mail["Message-ID"] == f"<{phone.list_notifications()[0]['id']}@localhost>"


def test_unsubscribe_header_is_unfolded_on_the_wire(mail, mail_server):
    assert re.search(
        rb"\r\nList-Unsubscribe: <https://lowtop\.example/unsubscribe/[\w/-]+>\r\n"
        rb"List-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n",
        mail_server.raw_messages[0],
    )


def test_feed_text_stays_text(session, set_prices, mail_server):
    session.execute(update(Product).values(model="<b>Dunk</b>\r\nBcc: x@example.com"))
    session.commit()
    set_prices(8900)
    [mail] = mail_server.messages
    assert mail["Bcc"] is None
    assert "&lt;b&gt;Dunk" in mail.get_body(("html",)).get_content()


def test_app_link_leads_to_a_page_that_opens_the_product(mail, client, product):
    url = re.search(r"Open in Lowtop: (\S+)", mail.get_body(("plain",)).get_content())[1]
    assert f'href="lowtop://product/{product.id}?sizeKey=42"' in client.get(url).text


def test_one_click_unsubscribe_stops_mail_and_keeps_the_alert(
    client, unsubscribe_url, set_prices, phone
):
    client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"}).raise_for_status()
    set_prices(8000)
    assert [item["status"] for item in phone.list_notifications()] == ["in_app", "sent"]


def test_opening_the_unsubscribe_page_changes_nothing(client, unsubscribe_url, phone):
    client.get(unsubscribe_url).raise_for_status()
    assert phone.get_alert()["channel"] == "email"


def test_choosing_email_again_resubscribes(client, unsubscribe_url, phone, set_prices, mail_server):
    client.post(unsubscribe_url)
    phone.update_preferences(channel="email")
    set_prices(8000)
    assert len(mail_server.messages) == 2


def test_unsubscribe_with_a_wrong_signature_is_refused(client, unsubscribe_url, phone):
    response = client.post(f"{unsubscribe_url.rpartition('/')[0]}/{uuid4().hex}é")
    assert (response.status_code, phone.get_alert()["channel"]) == (404, "email")
