from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.shared.database import Base

MAX_SAVED_ITEM_COUNT = 50


class SavedItem(Base):
    __tablename__ = "saved_items"
    __table_args__ = (UniqueConstraint("user_id", "product_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
    # The size in which prices are compared. Null: any size.
    size_key: Mapped[str | None]
    # The best price at `saved_at`, in its shop's currency. Both are null when there was no offer.
    saved_price_cents: Mapped[int | None]
    saved_currency: Mapped[str | None]
    saved_at: Mapped[datetime]
