"""Saved items with their current best offer."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import RowMapping, Text, bindparam, select, true
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.service import SUMMARY_COLUMNS
from lowtop.modules.offers.best_offers import build_best_offer
from lowtop.modules.offers.ranking import NOW, build_single_size_keys, select_best_offer
from lowtop.modules.saved_items.models import SavedItem
from lowtop.modules.saved_items.schemas import SavedProduct
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.shared.countries import get_country_currency

BEST_OFFER = select_best_offer(
    SavedItem.product_id, build_single_size_keys(SavedItem.size_key)
).lateral("best_offer")
SAVED_PRICE_RATE = build_rate_expression(
    SavedItem.saved_currency, bindparam("display_currency", type_=Text), NOW
)

SAVED_PRODUCTS_QUERY = (
    select(
        *SUMMARY_COLUMNS,
        BEST_OFFER,
        SavedItem.id.label("saved_item_id"),
        SavedItem.size_key.label("saved_size_key"),
        SavedItem.saved_price_cents,
        SavedItem.saved_currency,
        SavedItem.saved_at,
        build_converted_cents(SavedItem.saved_price_cents, SAVED_PRICE_RATE).label(
            "converted_saved_cents"
        ),
    )
    .join_from(SavedItem, Product)
    .outerjoin(BEST_OFFER, true())
    .where(SavedItem.user_id == bindparam("user_id"))
    .order_by(SavedItem.saved_at.desc(), SavedItem.id)
)


def build_saved_product(row: RowMapping, charts: SizeCharts, currency: str) -> SavedProduct:
    size_key, saved_cents = row["saved_size_key"], row["converted_saved_cents"]
    shop_price = {"cents": row["saved_price_cents"], "currency": row["saved_currency"]}
    best_offer = build_best_offer(row, charts)
    is_comparable = best_offer is not None and saved_cents is not None
    return SavedProduct.model_validate(
        {
            "id": row["saved_item_id"],
            "product_id": row["id"],
            "product": dict(row),
            "size": charts.describe_size(row["size_chart_id"], size_key) if size_key else None,
            "saved_at": row["saved_at"],
            "saved_shop_price": shop_price if row["saved_currency"] else None,
            "saved_price_cents": saved_cents,
            "currency": currency,
            "best_offer": best_offer,
            "price_change_cents": row["price_cents"] - saved_cents if is_comparable else None,
        }
    )


def list_saved_products(
    session: Session,
    user_id: UUID,
    charts: SizeCharts,
    country: str,
    now: datetime,
    product_id: UUID | None = None,
) -> list[SavedProduct]:
    """Return the user's items, newest first, or only the item of `product_id`."""
    query = SAVED_PRODUCTS_QUERY
    if product_id:
        query = query.where(SavedItem.product_id == product_id)
    currency = get_country_currency(country)
    parameters = {"user_id": user_id, "country": country, "display_currency": currency, "now": now}
    rows = session.connection().execute(query, parameters).mappings()
    return [build_saved_product(row, charts, currency) for row in rows]
