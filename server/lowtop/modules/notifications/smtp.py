"""Sending mail over SMTP."""

import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from urllib.parse import unquote, urlsplit
from uuid import UUID

from lowtop.modules.notifications.retries import (
    SEND_TIMEOUT_SECONDS,
    DeliveryError,
    RecipientRefusedError,
)
from lowtop.shared.settings import Settings

# The default line length folds a long List-Unsubscribe URL into unusable encoded words.
MESSAGE_POLICY = policy.SMTP.clone(max_line_length=998)
BODY_POLICY = policy.SMTP
MIN_PERMANENT_CODE = 500
# Authentication and TLS requirements: faults of SMTP_URL, not of the recipient.
CONFIGURATION_ERROR_CODES = range(530, 539)


@dataclass(frozen=True)
class Mail:
    # The Message-ID's local part. A repeated send has the same one.
    id: UUID
    recipient: str
    subject: str
    text_body: str
    html_body: str
    unsubscribe_url: str | None = None


def build_message(mail: Mail, sender: str, now: datetime) -> EmailMessage:
    message = EmailMessage(BODY_POLICY)
    message.set_content(mail.text_body, cte="quoted-printable")
    message.add_alternative(mail.html_body, subtype="html", cte="quoted-printable")
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = format_datetime(now)
    message["Auto-Submitted"] = "auto-generated"
    message.policy = MESSAGE_POLICY
    message["Message-ID"] = f"<{mail.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    if mail.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{mail.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message


def open_connection(smtp_url: str) -> smtplib.SMTP:
    """`smtps://` uses implicit TLS. `smtp://` with credentials requires STARTTLS."""
    url = urlsplit(smtp_url)
    host = url.hostname or ""
    if url.scheme == "smtps":
        connection: smtplib.SMTP = smtplib.SMTP_SSL(
            host,
            url.port or 465,
            timeout=SEND_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    else:
        connection = smtplib.SMTP(host, url.port or 587, timeout=SEND_TIMEOUT_SECONDS)
    try:
        if url.username:
            if url.scheme != "smtps":
                connection.starttls(context=ssl.create_default_context())
            connection.login(unquote(url.username), unquote(url.password or ""))
    except OSError:
        connection.close()
        raise
    return connection


def convert_error(error: OSError) -> DeliveryError:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        code = min(code for code, _reply in error.recipients.values())
    elif isinstance(error, smtplib.SMTPDataError):
        code = error.smtp_code
    else:
        return DeliveryError(f"SMTP failed with {type(error).__name__}")
    is_permanent = code >= MIN_PERMANENT_CODE and code not in CONFIGURATION_ERROR_CODES
    return (RecipientRefusedError if is_permanent else DeliveryError)(f"SMTP replied {code}")


class SmtpSender:
    """Connects at the first mail, and reuses the connection until `close`."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.connection: smtplib.SMTP | None = None

    def send_mail(self, mail: Mail, now: datetime) -> None:
        """Raise DeliveryError unless the server accepts `mail`."""
        if self.settings.smtp_url is None:
            raise DeliveryError("SMTP_URL is not set")
        message = build_message(mail, self.settings.mail_from, now)
        try:
            if self.connection is None:
                self.connection = open_connection(self.settings.smtp_url.get_secret_value())
            self.connection.send_message(message)
        except OSError as error:
            self.close()
            raise convert_error(error) from error

    def close(self) -> None:
        if self.connection is not None:
            with suppress(OSError):
                self.connection.quit()
            self.connection.close()
            self.connection = None
