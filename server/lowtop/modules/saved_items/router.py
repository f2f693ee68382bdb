from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from lowtop.modules.catalog.service import get_product
from lowtop.modules.saved_items import service
from lowtop.modules.saved_items.listing import list_saved_products
from lowtop.modules.saved_items.schemas import (
    NewSavedItem,
    RemovedSavedItem,
    SavedProduct,
    SavedProductPage,
)
from lowtop.modules.sizes.dependencies import Charts, RequestedSize
from lowtop.modules.users.dependencies import CurrentUser
from lowtop.shared.countries import CountryCode
from lowtop.shared.dependencies import DbSession, Now

router = APIRouter(prefix="/saved-items", tags=["saved_items"])


@router.get("")
def list_saved_items(
    session: DbSession,
    user: CurrentUser,
    charts: Charts,
    now: Now,
    country: CountryCode | None = None,
) -> SavedProductPage:
    """Each item is priced in the size that it was saved in. `country` defaults to the user's."""
    items = list_saved_products(session, user.id, charts, country or user.country, now)
    return SavedProductPage(items=items)


@router.post("", status_code=HTTPStatus.CREATED)
def create_saved_item(
    body: NewSavedItem,
    session: DbSession,
    user: CurrentUser,
    charts: Charts,
    size: RequestedSize,
    now: Now,
    country: CountryCode | None = None,
) -> SavedProduct:
    """Saving a product again changes nothing. A full list answers 409 `saved_items_full`."""
    country = country or user.country
    product = get_product(session, body.product_id)
    size_key = body.size_key
    if "size_key" not in body.model_fields_set:
        preferred_keys = charts.resolve_preference(size).get(product.size_chart_id)
        size_key = preferred_keys[0] if preferred_keys else None
    price = service.find_best_shop_price(session, product.id, size_key, country, now)
    service.add_item(session, user, product.id, size_key, price, now)
    return list_saved_products(session, user.id, charts, country, now, product.id)[0]


@router.put("/{product_id}", status_code=HTTPStatus.NO_CONTENT)
def restore_saved_item(
    product_id: UUID, body: RemovedSavedItem, session: DbSession, user: CurrentUser, now: Now
) -> None:
    """Undo a deletion, keeping the item's original price and date."""
    product = get_product(session, product_id)
    saved_at = min(body.saved_at, now)
    service.add_item(session, user, product.id, body.size_key, body.saved_shop_price, saved_at)


@router.delete("/{product_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_saved_item(product_id: UUID, session: DbSession, user: CurrentUser) -> None:
    service.remove_item(session, user, product_id)
