from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.users.models import Channel
from lowtop.shared.database import Base

# Literal SQL, because ON CONFLICT cannot match a partial index through bound parameters.
IS_UNDELIVERED = text("next_attempt_at IS NOT NULL")


class AlertType(StrEnum):
    PRICE_DROP = "price_drop"
    RESTOCK = "restock"
    RELEASE = "release"


class NotificationStatus(StrEnum):
    PENDING = "pending"
    # Push retries are exhausted and there is no address. A token registration resumes the row.
    WAITING = "waiting"
    SENT = "sent"
    # Listed in the app, and sent nowhere.
    IN_APP = "in_app"


class Notification(Base):
    """A fired alert: its outbox row until delivery, and its entry in the app's list."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "alert_id", unique=True, postgresql_where=IS_UNDELIVERED),
        Index(None, "user_id", "fired_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Not a foreign key: the row outlives a deleted alert.
    alert_id: Mapped[UUID]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    # The offer's size, which an alert for any size does not name.
    size_key: Mapped[str | None]

    # The offer. All null for a release that no shop sells yet.
    shop_name: Mapped[str | None]
    shop_currency: Mapped[str | None]
    # Both prices are converted, so they can exceed the integer range of a shop's price.
    price_cents: Mapped[int | None] = mapped_column(BigInteger)
    # The user's display currency, or `shop_currency` when there is no recent exchange rate.
    currency: Mapped[str | None]
    # A price alert's baseline, in `currency`.
    old_price_cents: Mapped[int | None] = mapped_column(BigInteger)

    # The first and the latest of the firings that this row combines.
    created_at: Mapped[datetime]
    fired_at: Mapped[datetime]

    status: Mapped[NotificationStatus]
    sent_channel: Mapped[Channel | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null once the status is `sent` or `in_app`.
    next_attempt_at: Mapped[datetime | None]

    def finish(self, status: NotificationStatus, channel: Channel | None = None) -> None:
        """Take the row out of the outbox."""
        self.status = status
        self.sent_channel = channel
        self.next_attempt_at = None


class OutgoingMail(Base):
    """A rendered mail in the outbox. It can hold a sign-in link, so sending deletes it."""

    __tablename__ = "outgoing_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


class EmailOptOut(Base):
    """A user whose push alerts never fall back to e-mail."""

    __tablename__ = "email_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
