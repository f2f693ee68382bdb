"""Every offer of one product, ranked for each size."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from lowtop.modules.offers.models import OfferSize, StockStatus
from lowtop.modules.offers.ranking import COUNTRY, NOW, build_ranking_order, select_shop_offers
from lowtop.modules.offers.schemas import ShopOffer, SizeStock
from lowtop.modules.shops.rates import build_converted_cents
from lowtop.modules.shops.schemas import ShopSummary
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizeLabels

_OFFER = select_shop_offers(bindparam("product_id", type_=Uuid), COUNTRY, NOW)

OFFERS_QUERY = select(
    _OFFER.c.offer_id,
    _OFFER.c.shop_slug,
    _OFFER.c.shop_name,
    _OFFER.c.shop_currency,
    _OFFER.c.checked_at,
    func.coalesce(
        build_converted_cents(_OFFER.c.shop_delivery_cents, _OFFER.c.rate),
        _OFFER.c.shop_delivery_cents,
    ).label("delivery_cents"),
)

OFFER_SIZES_QUERY = (
    select(
        OfferSize.offer_id,
        OfferSize.size_key,
        OfferSize.status,
        OfferSize.is_preorder,
        build_converted_cents(OfferSize.price_cents, _OFFER.c.rate),
        OfferSize.price_cents,
        OfferSize.url,
    )
    .join_from(_OFFER, OfferSize, OfferSize.offer_id == _OFFER.c.offer_id)
    .where(~OfferSize.is_hidden)
    .order_by(
        OfferSize.is_available.desc(),
        *build_ranking_order(_OFFER, OfferSize.price_cents),
        OfferSize.size_key,
    )
)


class OfferSizeRow(NamedTuple):
    offer_id: int
    size_key: str
    status: StockStatus
    is_preorder: bool
    # In the display currency; None without a recent exchange rate.
    price_cents: int | None
    shop_price_cents: int
    url: str


@dataclass(frozen=True)
class RankedOffers:
    # In any-size order.
    offers: list[ShopOffer]
    # The available rows in ranking order, over all sizes and for each size.
    available_rows: list[OfferSizeRow]
    available_rows_by_size: dict[str, list[OfferSizeRow]]
    size_keys: set[str]


def load_ranked_offers(
    session: Session,
    product_id: UUID,
    size_chart_id: str,
    charts: SizeCharts,
    country: str,
    currency: str,
    now: datetime,
) -> RankedOffers:
    connection = session.connection()
    parameters = {"product_id": product_id, "country": country, "now": now}
    shops = {row.offer_id: row for row in connection.execute(OFFERS_QUERY, parameters)}
    # An ingest can commit between the two statements, so a size's offer may be missing.
    rows = [
        OfferSizeRow._make(row)
        for row in connection.execute(OFFER_SIZES_QUERY, parameters).all()
        if row[0] in shops
    ]

    size_keys = charts.sort_size_keys(size_chart_id, {row.size_key for row in rows})
    labels = {size_key: charts.describe_size(size_chart_id, size_key) for size_key in size_keys}
    available_rows = [row for row in rows if row.status != StockStatus.SOLD_OUT]
    available_rows_by_size = defaultdict(list)
    for row in available_rows:
        available_rows_by_size[row.size_key].append(row)
    rows_by_offer: dict[int, dict[str, OfferSizeRow]] = defaultdict(dict)
    for row in rows:
        rows_by_offer[row.offer_id][row.size_key] = row

    offers = [
        _build_shop_offer(shops[offer_id], rows_by_size, labels, currency)
        for offer_id, rows_by_size in rows_by_offer.items()
    ]
    return RankedOffers(offers, available_rows, available_rows_by_size, set(size_keys))


def _build_shop_offer(
    shop: Row[*tuple[Any, ...]],
    rows_by_size: dict[str, OfferSizeRow],
    labels: dict[str, SizeLabels],
    currency: str,
) -> ShopOffer:
    """`rows_by_size` is in ranking order, and `labels` in chart order."""
    cheapest = next(iter(rows_by_size.values()))
    sizes: list[SizeStock] = [
        {
            "key": size_key,
            "size_eu": size.size_eu,
            "size_us": size.size_us,
            "size_uk": size.size_uk,
            "status": row.status,
            "is_preorder": row.is_preorder,
            "price_cents": row.price_cents or row.shop_price_cents,
            "shop_price_cents": row.shop_price_cents,
            "affiliate_url": None if row.url == cheapest.url else row.url,
        }
        for size_key, size in labels.items()
        if (row := rows_by_size.get(size_key))
    ]
    return ShopOffer(
        id=str(cheapest.offer_id),
        shop=ShopSummary(slug=shop.shop_slug, name=shop.shop_name),
        status=cheapest.status,
        is_preorder=cheapest.is_preorder,
        price_cents=cheapest.price_cents or cheapest.shop_price_cents,
        currency=currency if cheapest.price_cents else shop.shop_currency,
        shop_price_cents=cheapest.shop_price_cents,
        shop_currency=shop.shop_currency,
        delivery_cents=shop.delivery_cents,
        affiliate_url=cheapest.url,
        updated_at=shop.checked_at,
        sizes=sizes,
    )
