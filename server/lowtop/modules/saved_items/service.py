from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, delete, select, update
from sqlalchemy.orm import Session

from lowtop.modules.offers.ranking import build_single_size_keys, select_best_offer
from lowtop.modules.saved_items.models import MAX_SAVED_ITEM_COUNT, SavedItem
from lowtop.modules.saved_items.schemas import ShopPrice
from lowtop.modules.users.models import User
from lowtop.modules.users.service import lock_user
from lowtop.shared.errors import ApiError

BEST_OFFER_QUERY = select_best_offer(
    bindparam("product_id", type_=Uuid), build_single_size_keys(bindparam("size_key", type_=Text))
)


def find_best_shop_price(
    session: Session, product_id: UUID, size_key: str | None, country: str, now: datetime
) -> ShopPrice | None:
    parameters = {"product_id": product_id, "size_key": size_key, "country": country, "now": now}
    offer = session.connection().execute(BEST_OFFER_QUERY, parameters).first()
    return ShopPrice(cents=offer.shop_price_cents, currency=offer.shop_currency) if offer else None


def add_item(
    session: Session,
    user: User,
    product_id: UUID,
    size_key: str | None,
    price: ShopPrice | None,
    saved_at: datetime,
) -> None:
    """Leave an existing item of `product_id` as it is. Raise a 409 when the list is full."""
    lock_user(session, user)
    saved_ids = session.scalars(select(SavedItem.product_id).filter_by(user_id=user.id)).all()
    if product_id in saved_ids:
        return
    if len(saved_ids) >= MAX_SAVED_ITEM_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "saved_items_full",
            f"Saved is full ({MAX_SAVED_ITEM_COUNT}). Remove one first.",
        )
    session.add(
        SavedItem(
            user_id=user.id,
            product_id=product_id,
            size_key=size_key,
            saved_price_cents=price.cents if price else None,
            saved_currency=price.currency if price else None,
            saved_at=saved_at,
        )
    )
    session.flush()


def remove_item(session: Session, user: User, product_id: UUID) -> None:
    session.execute(delete(SavedItem).filter_by(user_id=user.id, product_id=product_id))


def move_to_product(session: Session, source_id: UUID, target_id: UUID) -> None:
    """Follow a product merge. A user who saved both products keeps the item of `target_id`."""
    target_user_ids = select(SavedItem.user_id).filter_by(product_id=target_id).correlate(None)
    session.execute(
        delete(SavedItem).where(
            SavedItem.product_id == source_id, SavedItem.user_id.in_(target_user_ids)
        )
    )
    session.execute(update(SavedItem).filter_by(product_id=source_id).values(product_id=target_id))
