from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lowtop.modules.catalog.models import Category, Product
from lowtop.modules.offers.models import StockStatus
from lowtop.modules.shops.models import Shop
from lowtop.modules.sizes.schemas import Gender
from lowtop.shared.database import Base


class RunStatus(StrEnum):
    SUCCEEDED = "succeeded"
    NOT_MODIFIED = "not_modified"
    # The feed was read and is unusable.
    REFUSED = "refused"
    # The feed could not be downloaded, or the run raised an unexpected error.
    FAILED = "failed"


class FeedRun(Base):
    __tablename__ = "feed_runs"
    __table_args__ = (Index(None, "shop_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    shop_id: Mapped[int] = mapped_column(ForeignKey("shops.id", ondelete="CASCADE"))
    started_at: Mapped[datetime] = mapped_column(index=True)
    status: Mapped[RunStatus]
    message: Mapped[str | None]
    accepted_count: Mapped[int]
    rejected_count: Mapped[int]
    quarantined_count: Mapped[int]
    changed_count: Mapped[int]
    issue_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    # Serialised `FeedRowIssue` objects, at most `MAX_STORED_ISSUE_COUNT`.
    issues: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)

    shop: Mapped[Shop] = relationship(lazy="raise")


class FeedState(Base):
    """The polling schedule of a shop, and what its last successful run established."""

    __tablename__ = "feed_states"

    shop_id: Mapped[int] = mapped_column(
        ForeignKey("shops.id", ondelete="CASCADE"), primary_key=True
    )
    # Null means due. While a worker polls the shop, this is the end of its lease.
    next_poll_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    accepted_count: Mapped[int] = mapped_column(server_default="0")
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    # From this time on, the feed is downloaded without conditions.
    validators_expire_at: Mapped[datetime | None]


class FeedListing(Base):
    """One shop's description of a product. The product's own fields are derived from these."""

    __tablename__ = "feed_listings"

    shop_id: Mapped[int] = mapped_column(
        ForeignKey("shops.id", ondelete="CASCADE"), primary_key=True
    )
    listing_key: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
    brand: Mapped[str]
    model: Mapped[str]
    colourway: Mapped[str]
    style_code: Mapped[str | None]
    gender: Mapped[Gender | None]
    category: Mapped[Category]
    image_url: Mapped[str | None]


class QuarantinedPrice(Base):
    """An implausible price that waits for staff or for the feed. Amounts are the shop's."""

    __tablename__ = "quarantined_prices"
    __table_args__ = (UniqueConstraint("shop_id", "product_id", "size_key"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    shop_id: Mapped[int] = mapped_column(ForeignKey("shops.id", ondelete="CASCADE"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    size_key: Mapped[str] = mapped_column(Text(collation="C"))
    price_cents: Mapped[int]
    # The size's previous price, or the product's median for a new size.
    reference_price_cents: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[StockStatus]
    is_preorder: Mapped[bool]
    url: Mapped[str]
    detected_at: Mapped[datetime]

    shop: Mapped[Shop] = relationship(lazy="raise")
    product: Mapped[Product] = relationship(lazy="raise")
