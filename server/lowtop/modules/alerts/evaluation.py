"""Firing the alerts that one ingest's changes meet. The statement count is constant."""

from datetime import timedelta

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Insert,
    Integer,
    and_,
    any_,
    bindparam,
    exists,
    func,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.orm import Session, aliased

from lowtop.modules.alerts.baselines import BATCH_BASELINES_UPDATE
from lowtop.modules.alerts.conditions import (
    BECAME_AVAILABLE,
    HAS_IMPROVED,
    build_display_baseline,
    build_price_condition,
    select_changed_offer,
)
from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.alerts.outbox import build_firing_statement
from lowtop.modules.notifications.models import AlertType
from lowtop.modules.offers.changes import ChangeBatch
from lowtop.modules.offers.models import Offer, OfferSize, OfferSizeChange, StockStatus
from lowtop.modules.offers.ranking import (
    NOW,
    Expression,
    build_single_size_keys,
    build_size_filter,
    select_best_offer,
    select_shop_offers,
)
from lowtop.modules.shops.models import Shop
from lowtop.modules.users.models import User

RESTOCK_COOLDOWN = timedelta(hours=6)

BATCH_ID = bindparam("batch_id", type_=BigInteger)
SHOP_ID = bindparam("batch_shop_id", type_=Integer)
OFFER_COLUMN_NAMES = ("size_key", "shop_name", "shop_currency", "price_cents", "currency")
IS_ENABLED = Alert.state != AlertState.PAUSED


def select_alert_groups(alert_type: AlertType, change_filter: ColumnElement[bool]) -> CTE:
    """The alerts that the batch touches, grouped so that each price is looked up once.

    A group carries its changed sizes. PostgreSQL has no statistics on a new `batch_id`, so it would
    run a second look-up of the changes as a scan of the whole batch for each group.
    """
    return (
        select(
            Offer.id.label("offer_id"),
            Offer.product_id,
            build_single_size_keys(Alert.size_key).label("size_keys"),
            User.country,
            func.array_agg(Alert.id).label("alert_ids"),
            func.array_agg(OfferSizeChange.size_key).label("changed_size_keys"),
            func.array_agg(OfferSizeChange.size_key)
            .filter(OfferSizeChange.previous_status.is_not(None))
            .label("previously_listed_size_keys"),
        )
        .join_from(OfferSizeChange, Offer)
        .join(Alert, Alert.product_id == Offer.product_id)
        .join(User)
        .where(
            OfferSizeChange.batch_id == BATCH_ID,
            change_filter,
            or_(Alert.size_key.is_(None), Alert.size_key == OfferSizeChange.size_key),
            Alert.type == alert_type,
            IS_ENABLED,
        )
        .group_by(Offer.id, Alert.size_key, User.country)
        .cte("alert_group")
    )


def build_price_firing() -> Insert:
    shop_currency = select(Shop.currency).where(Shop.id == SHOP_ID).scalar_subquery()
    # A cheap necessary condition, which spares most alerts the best-price look-up.
    may_fire = or_(
        Alert.baseline_currency != shop_currency, OfferSizeChange.price_cents < Alert.baseline_cents
    )
    group = select_alert_groups(AlertType.PRICE_DROP, HAS_IMPROVED & may_fire)
    best = select_best_offer(group.c.product_id, group.c.size_keys, group.c.country).lateral()
    offer = (
        select(func.unnest(group.c.alert_ids).label("alert_id"), group.c.country, best)
        .join_from(group, best, true())
        .where(build_changed_size_condition(group, best.c.offer_id, best.c.size_key))
        .cte("improved_offer")
        .prefix_with("MATERIALIZED")
    )
    matching_alerts = update(Alert).where(
        Alert.id == offer.c.alert_id,
        IS_ENABLED,
        build_price_condition(offer, offer.c.country, NOW),
    )
    return build_firing_statement(
        matching_alerts,
        **{name: offer.c[name] for name in OFFER_COLUMN_NAMES},
        old_price_cents=build_display_baseline(offer.c.currency),
    )


def build_changed_size_condition(
    group: CTE, offer_id: Expression, size_key: Expression
) -> ColumnElement[bool]:
    return and_(offer_id == group.c.offer_id, size_key == any_(group.c.changed_size_keys))


def build_other_stock_condition(group: CTE) -> ColumnElement[bool]:
    """Whether the size is in stock in the group's country, apart from the group's changes."""
    offer = select_shop_offers(group.c.product_id, group.c.country, NOW)
    size = aliased(OfferSize)
    return exists(
        select(size.offer_id)
        .join_from(offer, size, size.offer_id == offer.c.offer_id)
        .where(
            build_size_filter(size.size_key, group.c.size_keys),
            # Not `is_available`: a quarantined size is not a sold-out one.
            size.status != StockStatus.SOLD_OUT,
            ~build_changed_size_condition(group, size.offer_id, size.size_key),
        )
        .correlate_except(offer, size)
    )


def build_restock_firing() -> Insert:
    group = select_alert_groups(AlertType.RESTOCK, BECAME_AVAILABLE)
    is_restock = and_(
        build_changed_size_condition(group, OfferSize.offer_id, OfferSize.size_key),
        or_(
            OfferSize.size_key == any_(group.c.previously_listed_size_keys),
            ~build_other_stock_condition(group),
        ),
    )
    restocked = select_changed_offer(
        group.c.product_id, group.c.size_keys, group.c.country, is_restock
    ).lateral()
    offer = (
        select(func.unnest(group.c.alert_ids).label("alert_id"), restocked)
        .join_from(group, restocked, true())
        .cte("restocked_offer")
        .prefix_with("MATERIALIZED")
    )
    matching_alerts = update(Alert).where(
        Alert.id == offer.c.alert_id,
        IS_ENABLED,
        or_(Alert.last_delivered_at.is_(None), Alert.last_delivered_at <= NOW - RESTOCK_COOLDOWN),
    )
    return build_firing_statement(
        matching_alerts, **{name: offer.c[name] for name in OFFER_COLUMN_NAMES}
    )


PRICE_FIRING = build_price_firing()
RESTOCK_FIRING = build_restock_firing()


def evaluate_alerts(session: Session, batch: ChangeBatch) -> None:
    """Call inside the transaction that wrote `batch`, so that the outbox commits with it."""
    session.flush()
    connection = session.connection()
    parameters = {"batch_id": batch.id, "batch_shop_id": batch.shop_id, "now": batch.occurred_at}
    connection.execute(PRICE_FIRING, parameters)
    if not batch.is_first_ingest:
        connection.execute(RESTOCK_FIRING, parameters)
    connection.execute(BATCH_BASELINES_UPDATE, parameters)
