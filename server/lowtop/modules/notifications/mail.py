"""The outbox of mail that needs no recheck and ignores quiet hours, such as sign-in links."""

from contextlib import closing
from datetime import datetime

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtop.modules.notifications.layout import Content, render_html, render_text
from lowtop.modules.notifications.models import OutgoingMail
from lowtop.modules.notifications.retries import (
    DeliveryError,
    RecipientRefusedError,
    get_retry_delay,
)
from lowtop.modules.notifications.smtp import Mail, SmtpSender
from lowtop.shared.tasks import TaskContext

logger = structlog.get_logger()


def queue_mail(
    session: Session, recipient: str, content: Content, now: datetime, expires_at: datetime
) -> None:
    """Add a mail to the caller's transaction. The worker retries it until `expires_at`."""
    session.add(
        OutgoingMail(
            recipient=recipient,
            subject=content.title,
            text_body=render_text(content),
            html_body=render_html(content),
            expires_at=expires_at,
            next_attempt_at=now,
        )
    )


def send_queued_mails(context: TaskContext) -> None:
    """Send each due mail in its own transaction, whose row lock is the claim."""
    with closing(SmtpSender(context.settings)) as sender:
        while True:
            now = context.clock()
            with context.session_factory.begin() as session:
                row = session.scalar(
                    select(OutgoingMail)
                    .where(OutgoingMail.next_attempt_at <= now)
                    .order_by(OutgoingMail.next_attempt_at)
                    .limit(1)
                    .with_for_update(skip_locked=True)
                )
                if row is None:
                    return
                attempt_mail(session, sender, row, now)


def attempt_mail(session: Session, sender: SmtpSender, row: OutgoingMail, now: datetime) -> None:
    if now >= row.expires_at:
        logger.warning("mail_expired", mail_id=str(row.id))
        session.delete(row)
        return
    try:
        sender.send_mail(
            Mail(row.id, row.recipient, row.subject, row.text_body, row.html_body), now
        )
    except DeliveryError as error:
        logger.warning("mail_failed", mail_id=str(row.id), reason=str(error))
        if not isinstance(error, RecipientRefusedError):
            row.attempt_count += 1
            row.next_attempt_at = min(now + get_retry_delay(row.attempt_count), row.expires_at)
            return
    session.delete(row)
