"""Whether a fired alert is still true at delivery time, and at which price."""

from datetime import datetime

from sqlalchemy import ColumnElement, DateTime, RowMapping, bindparam, exists, null, select, true
from sqlalchemy.orm import Session

from lowtop.modules.alerts.conditions import (
    ALERT_SIZE_KEYS,
    BECAME_AVAILABLE,
    HAS_IMPROVED,
    build_display_baseline,
    build_price_condition,
    select_changed_offer,
)
from lowtop.modules.alerts.models import Alert
from lowtop.modules.notifications.models import AlertType, Notification
from lowtop.modules.offers.models import OfferSize, OfferSizeChange
from lowtop.modules.offers.ranking import COUNTRY, Query, select_best_offer

FIRST_FIRED_AT = bindparam("first_fired_at", type_=DateTime(timezone=True))


def select_offer_changed_since_firing(change_filter: ColumnElement[bool]) -> Query:
    is_changed = (
        exists()
        .where(
            OfferSizeChange.offer_id == OfferSize.offer_id,
            OfferSizeChange.size_key == OfferSize.size_key,
            OfferSizeChange.changed_at >= FIRST_FIRED_AT,
            change_filter,
        )
        .correlate_except(OfferSizeChange)
    )
    return select_changed_offer(Alert.product_id, ALERT_SIZE_KEYS, COUNTRY, is_changed)


BEST_OFFER = select_best_offer(Alert.product_id, ALERT_SIZE_KEYS).lateral()
RESTOCKED_OFFER = select_offer_changed_since_firing(BECAME_AVAILABLE).lateral()
IMPROVED_OFFER = select_offer_changed_since_firing(HAS_IMPROVED).lateral()
IS_CLAIMED_ALERT = Alert.id == bindparam("alert_id")
NO_OLD_PRICE = null().label("old_price_cents")

OFFER_QUERIES = {
    AlertType.PRICE_DROP: (
        select(BEST_OFFER, build_display_baseline(BEST_OFFER.c.currency).label("old_price_cents"))
        .join_from(Alert, BEST_OFFER, true())
        .join(IMPROVED_OFFER, true())
        .where(
            IS_CLAIMED_ALERT,
            build_price_condition(BEST_OFFER, COUNTRY, FIRST_FIRED_AT),
            # The best offer alone can meet the threshold through an exchange-rate move.
            build_price_condition(IMPROVED_OFFER, COUNTRY, FIRST_FIRED_AT),
        )
    ),
    AlertType.RESTOCK: (
        select(RESTOCKED_OFFER, NO_OLD_PRICE)
        .join_from(Alert, RESTOCKED_OFFER, true())
        .where(IS_CLAIMED_ALERT)
    ),
    AlertType.RELEASE: (
        select(BEST_OFFER, NO_OLD_PRICE)
        .join_from(Alert, BEST_OFFER, true())
        .where(IS_CLAIMED_ALERT)
    ),
}


def find_current_offer(
    session: Session, notification: Notification, country: str, now: datetime
) -> RowMapping | None:
    """Return the offer to announce, or None when no offer meets the alert any more."""
    query = OFFER_QUERIES[notification.type]
    parameters = {
        "alert_id": notification.alert_id,
        "country": country,
        "now": now,
        "first_fired_at": notification.created_at,
    }
    return session.connection().execute(query, parameters).mappings().first()
