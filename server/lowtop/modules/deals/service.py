"""Deriving deals from price changes."""

from sqlalchemy import BigInteger, cast, delete, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.deals.models import PARTS_PER_MILLION, Deal
from lowtop.modules.offers.changes import ChangeBatch
from lowtop.modules.offers.models import Offer, OfferSizeChange, StockStatus
from lowtop.shared.clock import get_madrid_date


def record_deals(session: Session, batch: ChangeBatch) -> None:
    """End the deals that `batch` supersedes, and start one for each price that fell in it."""
    if batch.is_first_ingest:
        return
    _delete_ended_deals(session, batch)
    _insert_new_deals(session, batch)


def _delete_ended_deals(session: Session, batch: ChangeBatch) -> None:
    session.connection().execute(
        delete(Deal).where(
            OfferSizeChange.batch_id == batch.id,
            OfferSizeChange.offer_id == Deal.offer_id,
            OfferSizeChange.size_key == Deal.size_key,
            or_(
                OfferSizeChange.price_cents != Deal.new_price_cents,
                OfferSizeChange.status == StockStatus.SOLD_OUT,
            ),
        )
    )


def _insert_new_deals(session: Session, batch: ChangeBatch) -> None:
    old_price = OfferSizeChange.previous_price_cents
    new_price = OfferSizeChange.price_cents
    falls = (
        select(
            OfferSizeChange.offer_id,
            OfferSizeChange.size_key,
            literal(get_madrid_date(batch.occurred_at)).label("deal_date"),
            old_price.label("old_price_cents"),
            new_price.label("new_price_cents"),
            (cast(old_price - new_price, BigInteger) * PARTS_PER_MILLION // old_price).label(
                "drop_ppm"
            ),
            Offer.shop_id,
            Product.category,
            Product.size_chart_id,
        )
        .join_from(OfferSizeChange, Offer)
        .join(Product)
        .where(
            OfferSizeChange.batch_id == batch.id,
            new_price < old_price,
            # Nobody could pay the price of a sold-out size, before the change or after it.
            OfferSizeChange.previous_status != StockStatus.SOLD_OUT,
            OfferSizeChange.status != StockStatus.SOLD_OUT,
        )
    )
    session.connection().execute(
        insert(Deal).from_select(falls.selected_columns.keys(), falls).on_conflict_do_nothing()
    )
