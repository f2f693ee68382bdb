"""The product page's response."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Barcode, Product
from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.offers.colourways import list_colourways
from lowtop.modules.offers.history import (
    DailyPrices,
    get_history_start_date,
    load_daily_prices,
    merge_daily_prices,
    summarize_history,
)
from lowtop.modules.offers.schemas import (
    ProductBarcode,
    ProductDetail,
    ProductSize,
    Ranking,
    ShopOffer,
)
from lowtop.modules.offers.shop_offers import OfferSizeRow, load_ranked_offers
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.modules.sizes.values import ONE_SIZE
from lowtop.shared.countries import get_country_currency

BARCODES_QUERY = (
    select(Barcode.code, Barcode.size_key)
    .where(Barcode.product_id == bindparam("product_id"))
    .order_by(Barcode.code)
)


def build_product_detail(
    session: Session,
    product: Product,
    charts: SizeCharts,
    size: SizePreference,
    size_key: str | None,
    country: str,
    now: datetime,
) -> ProductDetail:
    chart_id = product.size_chart_id
    currency = get_country_currency(country)

    ranked = load_ranked_offers(session, product.id, chart_id, charts, country, currency, now)
    daily_prices = load_daily_prices(session, product.id, country, now)
    barcodes = [
        ProductBarcode(code=code, size_key=barcode_size_key)
        for code, barcode_size_key in session.connection().execute(
            BARCODES_QUERY, {"product_id": product.id}
        )
    ]
    size_keys = ranked.size_keys | {barcode.size_key for barcode in barcodes}
    preferred_keys = _resolve_preferred_keys(charts, chart_id, size, size_keys)
    # A size that cannot match, such as an adult's on a children's shoe, selects any size.
    selected_keys = [size_key] if size_key else preferred_keys or None
    size_keys.update(preferred_keys or ())
    sizes = []
    for key in charts.sort_size_keys(chart_id, size_keys):
        rows = ranked.available_rows_by_size.get(key, [])
        ranking = _build_ranking([str(row.offer_id) for row in rows], rows, daily_prices.get(key))
        sizes.append(ProductSize(**vars(charts.describe_size(chart_id, key)), ranking=ranking))

    return ProductDetail(
        **vars(ProductSummary.model_validate(product)),
        country=country,
        currency=currency,
        offers=_sort_for_sizes(ranked.offers, ranked.available_rows, selected_keys or []),
        any_size=_build_ranking(
            [offer.id for offer in ranked.offers],
            ranked.available_rows,
            merge_daily_prices(list(daily_prices.values())),
        ),
        sizes=sizes,
        preferred_size_keys=preferred_keys,
        selected_size_keys=selected_keys,
        history_start_date=get_history_start_date(now),
        colourways=list_colourways(session, product, selected_keys, country, now),
        barcodes=barcodes,
    )


def _build_ranking(
    offer_ids: list[str], available_rows: Sequence[OfferSizeRow], daily_prices: DailyPrices | None
) -> Ranking:
    best_price_cents = available_rows[0].price_cents if available_rows else None
    return Ranking(
        offer_ids=offer_ids,
        best_price_cents=best_price_cents,
        history=summarize_history(daily_prices, best_price_cents),
    )


def _sort_for_sizes(
    offers: list[ShopOffer], available_rows: Sequence[OfferSizeRow], size_keys: Sequence[str]
) -> list[ShopOffer]:
    """Put the offers that have one of `size_keys` first, in that size's ranking order."""
    offers_by_id = {offer.id: offer for offer in offers}
    leading_ids = [str(row.offer_id) for row in available_rows if row.size_key in size_keys]
    return [offers_by_id[offer_id] for offer_id in dict.fromkeys([*leading_ids, *offers_by_id])]


def _resolve_preferred_keys(
    charts: SizeCharts, chart_id: str, size: SizePreference, listed_keys: set[str]
) -> list[str] | None:
    """Resolve `size`, without the alternatives that would only add unlisted sizes to the picker."""
    keys = charts.resolve_preference(size).get(chart_id)
    if not keys:
        return keys
    if ONE_SIZE in keys:
        return [key for key in keys if (key == ONE_SIZE) == (ONE_SIZE in listed_keys)]
    chart = charts.find_shoe_chart(chart_id)
    if chart and chart.is_generic:
        # One US or UK label spans the halves and the thirds of different brands.
        return [key for key in keys if key in listed_keys] or keys[:1]
    return keys
