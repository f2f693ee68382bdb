from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.notifications.models import AlertType
from lowtop.modules.users.models import Channel
from lowtop.shared.database import Base

# Literal SQL, so that prepared statements can use the partial index.
LACKS_BASELINE = text("threshold IS NOT NULL AND baseline_cents IS NULL")


class Threshold(StrEnum):
    ANY = "any"
    PCT5 = "pct5"
    PCT10 = "pct10"
    PCT20 = "pct20"
    LOW90 = "low90"


class AlertState(StrEnum):
    ACTIVE = "active"
    TRIGGERED = "triggered"
    PAUSED = "paused"


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint(
            "user_id", "product_id", "size_key", "type", postgresql_nulls_not_distinct=True
        ),
        Index(None, "product_id", "size_key"),
        Index("ix_alerts_lacks_baseline", "product_id", postgresql_where=LACKS_BASELINE),
        # Free space in each page lets firing update a row without writing to the indexes.
        {"postgresql_with": {"fillfactor": 85}},
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    # Null for any size.
    size_key: Mapped[str | None] = mapped_column(Text(collation="C"))
    type: Mapped[AlertType]
    # Set for a price alert only.
    threshold: Mapped[Threshold | None]
    channel: Mapped[Channel]
    state: Mapped[AlertState]

    # A price alert's reference, in its shop's currency. Null while no offer has been available.
    # It moves at delivery, not at firing, so a withdrawn notification leaves it as it was.
    baseline_cents: Mapped[int | None]
    baseline_currency: Mapped[str | None]
    # The baseline is the last delivered price, so the threshold's percentage is already met.
    is_rearmed: Mapped[bool] = mapped_column(server_default="false")

    created_at: Mapped[datetime]
    last_fired_at: Mapped[datetime | None]
    last_delivered_at: Mapped[datetime | None]
