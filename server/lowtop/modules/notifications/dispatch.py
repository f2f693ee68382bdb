"""One delivery attempt of a notification: choosing the channel, sending, and the next state."""

from collections.abc import Callable
from datetime import datetime

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtop.modules.notifications.channels import delete_push_tokens, list_push_tokens
from lowtop.modules.notifications.models import EmailOptOut, Notification, NotificationStatus
from lowtop.modules.notifications.push import PushMessage, PushSender
from lowtop.modules.notifications.retries import (
    DeliveryError,
    RecipientRefusedError,
    get_retry_delay,
)
from lowtop.modules.notifications.smtp import Mail, SmtpSender
from lowtop.modules.users.models import Channel, User
from lowtop.shared.settings import Settings

logger = structlog.get_logger()

# With the backoff, about one hour.
MAX_PUSH_ATTEMPT_COUNT = 9


class Dispatcher:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.push_sender = PushSender(settings.push_gateway_url)
        self.smtp_sender = SmtpSender(settings)

    def dispatch_notification(
        self,
        session: Session,
        notification: Notification,
        user: User,
        channel: Channel,
        push_message: PushMessage,
        build_mail: Callable[[str], Mail],
        now: datetime,
    ) -> None:
        """Send on `channel`, else on the other one, and store the outcome in `notification`."""
        address = self.find_address(session, user, channel)
        prefers_email = channel == Channel.EMAIL and address is not None
        can_push = self.settings.push_gateway_url is not None and not prefers_email
        tokens = list_push_tokens(session, user) if can_push else []
        try:
            if tokens and self.attempt_push(session, notification, push_message, tokens):
                notification.finish(NotificationStatus.SENT, Channel.PUSH)
            elif address is not None:
                self.smtp_sender.send_mail(build_mail(address), now)
                notification.finish(NotificationStatus.SENT, Channel.EMAIL)
            elif tokens or (can_push and has_lost_push_token(session, notification)):
                notification.status = NotificationStatus.WAITING
            else:
                notification.finish(NotificationStatus.IN_APP)
        except DeliveryError as error:
            logger.warning("send_failed", notification_id=str(notification.id), reason=str(error))
            if isinstance(error, RecipientRefusedError):
                notification.finish(NotificationStatus.IN_APP)
            else:
                notification.attempt_count += 1
                notification.next_attempt_at = now + get_retry_delay(notification.attempt_count)

    def find_address(self, session: Session, user: User, channel: Channel) -> str | None:
        if self.settings.smtp_url is None or user.email is None:
            return None
        if channel == Channel.PUSH and session.get(EmailOptOut, user.id) is not None:
            return None
        return user.email

    def attempt_push(
        self, session: Session, notification: Notification, message: PushMessage, tokens: list[str]
    ) -> bool:
        """Return False once every token is cleared. Raise DeliveryError while retries remain."""
        try:
            invalid_tokens = self.push_sender.send_push(message, tokens)
        except DeliveryError as error:
            if notification.attempt_count + 1 < MAX_PUSH_ATTEMPT_COUNT:
                raise
            logger.warning("push_exhausted", notification_id=str(message.id), reason=str(error))
            invalid_tokens = set(tokens)
        if invalid_tokens:
            delete_push_tokens(session, invalid_tokens)
        return len(invalid_tokens) < len(tokens)

    def close(self) -> None:
        self.push_sender.close()
        self.smtp_sender.close()


def has_lost_push_token(session: Session, notification: Notification) -> bool:
    """Whether the user has no token because failures cleared it, and not by choice."""
    waiting_rows = select(Notification).filter_by(
        user_id=notification.user_id, status=NotificationStatus.WAITING
    )
    return notification.attempt_count > 0 or bool(session.scalar(select(waiting_rows.exists())))
