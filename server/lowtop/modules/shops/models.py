from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.sizes.schemas import SizeSystem
from lowtop.shared.database import Base


class FeedFormat(StrEnum):
    GOOGLE = "google"
    AWIN = "awin"
    SHOPIFY = "shopify"
    CSV = "csv"


class Shop(Base):
    __tablename__ = "shops"

    id: Mapped[int] = mapped_column(primary_key=True)
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # The currency of every price and delivery cost that is stored for this shop.
    currency: Mapped[str]
    size_system: Mapped[SizeSystem]
    feed_format: Mapped[FeedFormat]
    feed_url: Mapped[str | None]
    site_url: Mapped[str | None]
    locale: Mapped[str | None]
    encoding: Mapped[str | None]
    # Field name to the feed's column name.
    columns: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    poll_interval_minutes: Mapped[int]
    stale_after_hours: Mapped[int]
    # Null until the first successful ingest.
    last_success_at: Mapped[datetime | None]
    # `last_success_at` plus `stale_after_hours`. Past it, the shop's offers are left out.
    fresh_until: Mapped[datetime | None]


class ShopDestination(Base):
    """A country that a shop ships to."""

    __tablename__ = "shop_destinations"

    country: Mapped[str] = mapped_column(primary_key=True)
    shop_id: Mapped[int] = mapped_column(
        ForeignKey("shops.id", ondelete="CASCADE"), primary_key=True
    )
    display_currency: Mapped[str]
    # Applies to offers whose feed rows publish no delivery cost.
    delivery_cents: Mapped[int | None]


class ExchangeRate(Base):
    """The latest rate of one ordered currency pair."""

    __tablename__ = "exchange_rates"

    source_currency: Mapped[str] = mapped_column(primary_key=True)
    target_currency: Mapped[str] = mapped_column(primary_key=True)
    # Target minor units per source minor unit.
    rate: Mapped[Decimal]
    rate_date: Mapped[date]
