"""A product and its sibling colourways, each with its best price."""

from datetime import datetime

from sqlalchemy import Text, bindparam, literal_column, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.offers.ranking import select_best_offer
from lowtop.modules.offers.schemas import Colourway

MAX_SIBLING_COUNT = 15

_COLUMNS = (Product.id, Product.colourway, Product.image_url)
_SIBLINGS = (
    select(*_COLUMNS)
    .where(
        Product.brand == bindparam("brand"),
        Product.model_key == bindparam("model_key"),
        Product.gender == bindparam("gender"),
        Product.merged_into_id.is_(None),
    )
    .order_by(Product.shop_count.desc())
    .limit(literal_column(str(MAX_SIBLING_COUNT)))
    .union(select(*_COLUMNS).where(Product.id == bindparam("product_id")))
    .subquery()
)
_BEST_OFFER = select_best_offer(_SIBLINGS.c.id, bindparam("size_keys", type_=ARRAY(Text))).lateral()

COLOURWAYS_QUERY = (
    select(
        _SIBLINGS,
        _BEST_OFFER.c.price_cents,
        (_BEST_OFFER.c.currency != _BEST_OFFER.c.shop_currency).is_(true()).label("is_converted"),
    )
    .outerjoin_from(_SIBLINGS, _BEST_OFFER, true())
    .order_by(_SIBLINGS.c.colourway, _SIBLINGS.c.id)
)


def list_colourways(
    session: Session, product: Product, size_keys: list[str] | None, country: str, now: datetime
) -> list[Colourway]:
    parameters = {
        "product_id": product.id,
        "brand": product.brand,
        "model_key": product.model_key,
        "gender": product.gender,
        "size_keys": size_keys,
        "country": country,
        "now": now,
    }
    rows = session.connection().execute(COLOURWAYS_QUERY, parameters)
    return [Colourway.model_validate(row._asdict()) for row in rows]
