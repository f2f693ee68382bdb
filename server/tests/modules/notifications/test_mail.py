from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select

from lowtop.modules.notifications.layout import Content
from lowtop.modules.notifications.mail import queue_mail, send_queued_mails
from lowtop.modules.notifications.models import OutgoingMail
from lowtop.modules.users.models import Language


@pytest.fixture(autouse=True)
def queued_mail(context, session, clock, mail_server):
    context.settings.smtp_url = SecretStr(mail_server.url)
    content = Content(Language.SPANISH, title="Tu código", heading="Hola", code="123456")
    queue_mail(session, "ana@example.com", content, clock.now, clock.now + timedelta(minutes=15))
    session.commit()


def count_queued_mails(session):
    return session.scalar(select(func.count(OutgoingMail.id)))


def test_sent_mail_leaves_no_copy(context, session, mail_server):
    send_queued_mails(context)
    assert [message["Subject"] for message in mail_server.messages] == ["Tu código"]
    assert count_queued_mails(session) == 0


def test_mail_is_retried_after_an_outage(context, clock, mail_server):
    mail_server.is_down = True
    send_queued_mails(context)
    mail_server.is_down = False
    clock.advance(minutes=1)
    send_queued_mails(context)
    assert len(mail_server.messages) == 1


def test_expired_mail_is_deleted_unsent(context, session, clock, mail_server):
    clock.advance(minutes=15)
    send_queued_mails(context)
    assert (mail_server.messages, count_queued_mails(session)) == ([], 0)


def test_credentials_are_not_sent_without_tls(context, mail_server):
    context.settings.smtp_url = SecretStr(mail_server.url.replace("//", "//user:secret@"))
    send_queued_mails(context)
    assert mail_server.commands == ["EHLO"]
