from datetime import date

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.catalog.models import Category
from lowtop.shared.database import Base

PARTS_PER_MILLION = 1_000_000


class Deal(Base):
    """The latest price change of an offer size, when it was a fall and is still in force."""

    __tablename__ = "deals"
    __table_args__ = (
        ForeignKeyConstraint(
            ["offer_id", "size_key"],
            ["offer_sizes.offer_id", "offer_sizes.size_key"],
            ondelete="CASCADE",
            onupdate="CASCADE",
        ),
        Index(
            None,
            "deal_date",
            "drop_ppm",
            "offer_id",
            postgresql_include=["shop_id", "category", "size_chart_id", "size_key"],
        ),
    )

    offer_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    size_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # The Europe/Madrid date of the fall.
    deal_date: Mapped[date]
    # Both prices are in the shop's currency.
    old_price_cents: Mapped[int]
    new_price_cents: Mapped[int]
    # The fall in parts per million of the old price.
    drop_ppm: Mapped[int]
    # Copied from the offer and its product, so that the list is filtered inside the index.
    shop_id: Mapped[int]
    category: Mapped[Category]
    size_chart_id: Mapped[str]
