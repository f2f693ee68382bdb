from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.shared.database import Base

# The key in `Offer.delivery_costs` of a cost that names no country.
ANY_COUNTRY = "*"


class StockStatus(StrEnum):
    IN_STOCK = "in_stock"
    LOW = "low"
    SOLD_OUT = "sold_out"


class Offer(Base):
    """One shop's listing of one product. Amounts are in the shop's currency."""

    __tablename__ = "offers"
    __table_args__ = (UniqueConstraint("product_id", "shop_id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    shop_id: Mapped[int] = mapped_column(ForeignKey("shops.id", ondelete="CASCADE"), index=True)
    # Country or ANY_COUNTRY to cents, as the feed publishes them.
    delivery_costs: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    created_at: Mapped[datetime]


class OfferSize(Base):
    __tablename__ = "offer_sizes"
    __table_args__ = (
        Index(None, "offer_id", "price_cents", "size_key", postgresql_where=text("is_available")),
    )

    offer_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("offers.id", ondelete="CASCADE"), primary_key=True
    )
    size_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    price_cents: Mapped[int]
    status: Mapped[StockStatus]
    is_preorder: Mapped[bool] = mapped_column(server_default="false")
    url: Mapped[str]
    # The feed's US or UK label, from which ingest derives `size_key` again when the chart changes.
    source_size_label: Mapped[str | None]
    # True while the feed's price for this size is quarantined.
    is_hidden: Mapped[bool] = mapped_column(server_default="false")
    is_available: Mapped[bool] = mapped_column(
        Computed("status::text <> 'sold_out'::text AND NOT is_hidden", persisted=True)
    )


class OfferSizeChange(Base):
    """Price history: a row for each new offer size and each change of its price or status."""

    __tablename__ = "offer_size_changes"
    __table_args__ = (
        Index(
            None,
            "offer_id",
            "size_key",
            "id",
            postgresql_include=["changed_at", "price_cents", "status"],
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # `ChangeBatch.id`.
    batch_id: Mapped[int] = mapped_column(BigInteger, index=True)
    offer_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("offers.id", ondelete="CASCADE"))
    size_key: Mapped[str] = mapped_column(Text(collation="C"))
    changed_at: Mapped[datetime]
    price_cents: Mapped[int]
    status: Mapped[StockStatus]
    # Both are null when the shop lists the size for the first time.
    previous_price_cents: Mapped[int | None]
    previous_status: Mapped[StockStatus | None]
