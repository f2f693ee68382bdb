"""Alerts with the prices at which they fire."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from lowtop.modules.alerts.conditions import (
    ALERT_DROP_PERCENTAGE,
    DROP_PERCENTAGES,
    build_display_baseline,
    build_max_price,
)
from lowtop.modules.alerts.models import Alert, Threshold
from lowtop.modules.alerts.schemas import AlertOptions, AlertResponse, Baseline, ThresholdPrice
from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.offers.best_offers import build_best_offer
from lowtop.modules.offers.history import build_past_low_expression
from lowtop.modules.offers.ranking import (
    COUNTRY,
    NOW,
    Query,
    build_single_size_keys,
    select_best_offer,
)
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.users.models import User
from lowtop.shared.countries import get_country_currency

DISPLAY_BASELINE = build_display_baseline(bindparam("currency", type_=Text))
ALERTS_QUERY = (
    select(Alert, Product, build_max_price(DISPLAY_BASELINE, ALERT_DROP_PERCENTAGE))
    .join(Product)
    .where(Alert.user_id == bindparam("user_id"))
    .order_by(Alert.created_at.desc(), Alert.id)
    # Baselines are written by SQL statements, which loaded objects do not see.
    .execution_options(populate_existing=True)
)


def build_options_query() -> Query:
    product_id = bindparam("product_id", type_=Uuid)
    size_keys = build_single_size_keys(bindparam("size_key", type_=Text))
    offer = select_best_offer(product_id, size_keys).subquery()
    max_prices = {
        threshold: build_max_price(offer.c.price_cents, DROP_PERCENTAGES.get(threshold, 0))
        for threshold in Threshold
    }
    past_low = build_past_low_expression(product_id, size_keys, COUNTRY, NOW)
    max_prices[Threshold.LOW90] = func.least(max_prices[Threshold.LOW90], past_low)
    return select(
        offer,
        bindparam("size_chart_id", type_=Text).label("size_chart_id"),
        *(price.label(threshold.value) for threshold, price in max_prices.items()),
    )


OPTIONS_QUERY = build_options_query()


def list_alerts(
    session: Session, user: User, charts: SizeCharts, now: datetime, alert_id: UUID | None = None
) -> list[AlertResponse]:
    """Return the user's alerts, newest first, or only the one with `alert_id`."""
    currency = get_country_currency(user.country)
    query = ALERTS_QUERY.where(Alert.id == alert_id) if alert_id else ALERTS_QUERY
    rows = session.execute(query, {"user_id": user.id, "currency": currency, "now": now})
    return [
        AlertResponse(
            id=alert.id,
            product_id=product.id,
            product=ProductSummary.model_validate(product),
            size=alert.size_key,
            size_labels=(
                charts.describe_size(product.size_chart_id, alert.size_key)
                if alert.size_key
                else None
            ),
            type=alert.type,
            threshold=alert.threshold,
            channel=alert.channel,
            state=alert.state,
            baseline=build_baseline(alert),
            max_price_cents=max_price_cents,
            currency=currency,
            is_converted=alert.baseline_currency not in (None, currency),
            created_at=alert.created_at,
            last_fired_at=alert.last_fired_at,
        )
        for alert, product, max_price_cents in rows
    ]


def build_baseline(alert: Alert) -> Baseline | None:
    if alert.baseline_cents is None or alert.baseline_currency is None:
        return None
    return Baseline(
        cents=alert.baseline_cents, currency=alert.baseline_currency, is_rearmed=alert.is_rearmed
    )


def load_alert_options(
    session: Session,
    product: Product,
    size_key: str | None,
    country: str,
    charts: SizeCharts,
    now: datetime,
) -> AlertOptions:
    parameters = {
        "product_id": product.id,
        "size_chart_id": product.size_chart_id,
        "size_key": size_key,
        "country": country,
        "now": now,
    }
    row = session.connection().execute(OPTIONS_QUERY, parameters).mappings().first()
    if row is None:
        return AlertOptions(best_offer=None, thresholds=[])
    return AlertOptions(
        best_offer=build_best_offer(row, charts),
        thresholds=[
            ThresholdPrice(threshold=threshold, max_price_cents=row[threshold.value])
            for threshold in Threshold
        ],
    )
