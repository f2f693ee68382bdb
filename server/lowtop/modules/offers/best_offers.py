"""Products with their best offer, for lists."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Uuid, any_, bindparam, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.service import SUMMARY_COLUMNS
from lowtop.modules.offers.ranking import build_preferred_size_keys, select_best_offer
from lowtop.modules.offers.schemas import BestOffer, PricedProduct
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizePreference

BEST_OFFER = select_best_offer(
    Product.id, build_preferred_size_keys(Product.size_chart_id)
).lateral("best_offer")

PRICED_PRODUCTS_QUERY = (
    select(*SUMMARY_COLUMNS, BEST_OFFER)
    .outerjoin_from(Product, BEST_OFFER, true())
    .where(Product.id == any_(bindparam("product_ids", type_=ARRAY(Uuid))))
)


def build_ranking_parameters(
    charts: SizeCharts, size: SizePreference, country: str, now: datetime
) -> dict[str, Any]:
    """Return the values of the bound parameters in `ranking`."""
    return {"country": country, "now": now, "size_keys_by_chart": charts.resolve_preference(size)}


def build_best_offer(row: RowMapping, charts: SizeCharts) -> BestOffer | None:
    """`row` has the columns of `select_best_offer` and the product's `size_chart_id`."""
    if row["offer_id"] is None:
        return None
    return BestOffer.model_validate(
        {
            **row,
            "offer_id": str(row["offer_id"]),
            "shop": {"slug": row["shop_slug"], "name": row["shop_name"]},
            "size": charts.describe_size(row["size_chart_id"], row["size_key"]),
            "affiliate_url": row["url"],
        }
    )


def list_priced_products(
    session: Session,
    product_ids: Sequence[UUID],
    charts: SizeCharts,
    size: SizePreference,
    country: str,
    now: datetime,
) -> list[PricedProduct]:
    """Return the products in the order of `product_ids`, priced in the user's size and country."""
    parameters = build_ranking_parameters(charts, size, country, now)
    rows = session.connection().execute(
        PRICED_PRODUCTS_QUERY, {**parameters, "product_ids": list(product_ids)}
    )
    products = {
        row["id"]: PricedProduct.model_validate(
            {
                **row,
                "best_offer": build_best_offer(row, charts),
                "is_size_applied": row["size_chart_id"] in parameters["size_keys_by_chart"],
            }
        )
        for row in rows.mappings()
    }
    return [products[product_id] for product_id in product_ids if product_id in products]
