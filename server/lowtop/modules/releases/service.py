"""The release calendar: the products whose release date is today or later."""

from datetime import datetime

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.offers.best_offers import list_priced_products
from lowtop.modules.offers.ranking import COUNTRY, NOW, select_shop_offers
from lowtop.modules.releases.schemas import Release
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.shared.clock import get_madrid_date
from lowtop.shared.schemas import Page, get_next_cursor

PAGE_SIZE = 30

_OFFER = select_shop_offers(Product.id, COUNTRY, NOW)
_SHOP = func.json_build_object("slug", _OFFER.c.shop_slug, "name", _OFFER.c.shop_name)
LISTING_SHOPS = (
    select(func.json_agg(aggregate_order_by(_SHOP, func.lower(_OFFER.c.shop_name))))
    .correlate_except(_OFFER)
    .scalar_subquery()
)


def select_upcoming_products(now: datetime) -> Select[Product]:
    return (
        select(Product)
        .where(Product.release_date >= get_madrid_date(now), Product.merged_into_id.is_(None))
        .order_by(Product.release_date, Product.shop_count.desc(), Product.id)
    )


def list_releases(
    session: Session, charts: SizeCharts, country: str, offset: int, now: datetime
) -> Page[Release]:
    statement = (
        select_upcoming_products(now)
        .with_only_columns(Product.id, LISTING_SHOPS.label("shops"))
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    )
    rows = session.connection().execute(statement, {"country": country, "now": now}).all()
    shops_by_product_id = {row.id: row.shops for row in rows[:PAGE_SIZE]}
    products = list_priced_products(
        session, list(shops_by_product_id), charts, SizePreference(), country, now
    )
    releases = [
        Release(
            release_date=product.release_date,
            product=product,
            shops=shops_by_product_id[product.id] or [],
        )
        for product in products
        if product.release_date
    ]
    return Page(items=releases, next_cursor=get_next_cursor(offset, PAGE_SIZE, len(rows)))
