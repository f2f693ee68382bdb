from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.catalog.models import Product
from lowtop.modules.offers.models import OfferSizeChange
from lowtop.shared.database import Base


class Reaction(StrEnum):
    NONE = "none"
    LIKE = "like"
    PASS = "pass"
    OPENED = "opened"


class Reason(StrEnum):
    PRICE_DROP = "price_drop"
    CHEAPER_THAN_LAST_SEEN = "cheaper_than_last_seen"
    RELEASE = "release"
    RESTOCK = "restock"
    LIKED_BRAND = "liked_brand"
    FOLLOWED_BRAND = "followed_brand"


class RecommendationStack(Base):
    """One user's cards for one date in that user's time zone."""

    __tablename__ = "recommendation_stacks"
    __table_args__ = (UniqueConstraint("user_id", "local_date"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    local_date: Mapped[date] = mapped_column(index=True)
    # The result of `hash_choices` when the stack was last filled.
    choices_hash: Mapped[str]


class RecommendationCard(Base):
    __tablename__ = "recommendation_cards"
    __table_args__ = (UniqueConstraint("stack_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    stack_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("recommendation_stacks.id", ondelete="CASCADE")
    )
    position: Mapped[int] = mapped_column(SmallInteger)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
    # The best price when the card was selected. The product returns early only below it.
    shop_price_cents: Mapped[int]
    shop_currency: Mapped[str]
    reason: Mapped[Reason]
    reaction: Mapped[Reaction] = mapped_column(default=Reaction.NONE)


# A query uses the partial index only when it repeats this predicate literally.
WAS_SOLD_OUT_SQL = "previous_status::text = 'sold_out'::text"

# Only the queries in `sources` read these two indexes.
Index("ix_products_brand_sample", func.lower(Product.brand), Product.category, Product.id)
Index(
    "ix_offer_size_changes_restocks",
    OfferSizeChange.changed_at,
    postgresql_where=text(WAS_SOLD_OUT_SQL),
)
