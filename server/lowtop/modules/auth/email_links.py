"""Sign-in by e-mail. One mail holds a link and a code; using either one ends both."""

from datetime import datetime, timedelta
from hmac import compare_digest
from http import HTTPStatus
from secrets import randbelow

from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtop.modules.auth.models import EmailLink, LinkPurpose
from lowtop.modules.auth.sign_in_limits import RateLimit, count_request
from lowtop.modules.auth.texts import TEXTS
from lowtop.modules.notifications.layout import Content, Link
from lowtop.modules.notifications.mail import queue_mail
from lowtop.modules.users.models import Language
from lowtop.modules.users.secrets import generate_token, hash_token, hash_with_key
from lowtop.shared.errors import ApiError
from lowtop.shared.settings import Settings

APP_LINK_PATH = "/auth/email-link"
LINK_LIFETIME = timedelta(minutes=15)
CODE_LENGTH = 6
MAX_FAILED_ATTEMPT_COUNT = 5
MAIL_LIMITS = (
    RateLimit("mails-per-address-burst", 5, LINK_LIFETIME),
    RateLimit("mails-per-address-daily", 30, timedelta(days=1)),
)
# Each new mail allows more attempts, so their total needs a limit of its own.
CODE_ATTEMPT_LIMIT = RateLimit("code-attempts-per-address", 30, timedelta(days=1))


class EmailLinkError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, code, message)


def hash_code(settings: Settings, email: str, code: str) -> str:
    return hash_with_key(settings, "email-code", f"{email}:{code}")


def send_email_link(
    session: Session,
    settings: Settings,
    email: str,
    now: datetime,
    purpose: LinkPurpose = LinkPurpose.APP,
    link_path: str = APP_LINK_PATH,
    language: Language = Language.ENGLISH,
) -> None:
    """Queue the mail. Earlier links stay valid, because mail can arrive late or out of order."""
    for limit in MAIL_LIMITS:
        count_request(session, settings, limit, f"{purpose}:{email}", now)
    token = generate_token()
    code = str(randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    expires_at = now + LINK_LIFETIME
    session.add(
        EmailLink(
            token_hash=hash_token(token),
            code_hash=hash_code(settings, email, code),
            email=email,
            purpose=purpose,
            expires_at=expires_at,
        )
    )
    texts = TEXTS[language]
    title = texts.app_title if purpose == LinkPurpose.APP else texts.staff_title
    content = Content(
        language=language,
        title=title,
        heading=title,
        paragraphs=[texts.mail_intro.format(minutes=LINK_LIFETIME // timedelta(minutes=1))],
        action=Link(texts.mail_action, f"{settings.public_url}{link_path}?token={token}"),
        code_label=texts.code_label,
        code=code,
        footnotes=[texts.mail_footnote],
    )
    queue_mail(session, email, content, now, expires_at)


def redeem_link_token(
    session: Session,
    token: str,
    purpose: LinkPurpose,
    now: datetime,
    expected_email: str | None = None,
) -> str:
    """Consume the link of `token` and return its address."""
    link = session.scalar(
        select(EmailLink).filter_by(token_hash=hash_token(token), purpose=purpose).with_for_update()
    )
    if link is None:
        raise EmailLinkError("link_invalid", "token is unknown.")
    if expected_email not in (None, link.email):
        raise EmailLinkError("link_email_mismatch", "token was not mailed to expectedEmail.")
    return consume_link(link, now)


def redeem_link_code(
    session: Session, settings: Settings, email: str, code: str, purpose: LinkPurpose, now: datetime
) -> str:
    """Consume the link that was mailed to `email` with `code`, and return the address."""
    count_request(session, settings, CODE_ATTEMPT_LIMIT, f"{purpose}:{email}", now)
    links = session.scalars(
        select(EmailLink)
        .filter_by(email=email, purpose=purpose)
        .order_by(EmailLink.expires_at.desc(), EmailLink.token_hash)
        .with_for_update()
    ).all()
    code_hash = hash_code(settings, email, code)
    for link in links:
        is_open = link.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
        if is_open and compare_digest(link.code_hash, code_hash):
            return consume_link(link, now)

    for link in links:
        link.failed_attempt_count += 1
    # The error below rolls the request's transaction back, and the attempt must still count.
    session.commit()
    # A used link must not affect the response, which would reveal that the address has an account.
    attempt_counts = [link.failed_attempt_count for link in links if not link.is_used]
    if attempt_counts and min(attempt_counts) >= MAX_FAILED_ATTEMPT_COUNT:
        raise EmailLinkError("code_attempts_exceeded", "Too many wrong codes; request a new mail.")
    raise EmailLinkError("code_invalid", "code does not match a mail sent to this address.")


def consume_link(link: EmailLink, now: datetime) -> str:
    if link.is_used:
        raise EmailLinkError("link_used", "The link or its code was already used.")
    if link.expires_at <= now:
        raise EmailLinkError("link_expired", "The link and its code have expired.")
    link.is_used = True
    return link.email
