"""Setting the baseline of price alerts to the current best price."""

from datetime import datetime

from sqlalchemy import ColumnElement, TextClause, Update, bindparam, select, true, update
from sqlalchemy.orm import Session

from lowtop.modules.alerts.conditions import ALERT_SIZE_KEYS
from lowtop.modules.alerts.models import LACKS_BASELINE, Alert
from lowtop.modules.alerts.outbox import dismiss_notifications
from lowtop.modules.offers.models import Offer, OfferSizeChange
from lowtop.modules.offers.ranking import select_best_offer
from lowtop.modules.users.models import User

BEST_OFFER = select_best_offer(Alert.product_id, ALERT_SIZE_KEYS, User.country).lateral()


def build_baseline_update(*filters: ColumnElement[bool] | TextClause) -> Update:
    """Give each alert that lacks a baseline and matches `filters` the best price, if any."""
    price = (
        select(Alert.id, BEST_OFFER.c.shop_price_cents, BEST_OFFER.c.shop_currency)
        .join_from(Alert, User)
        .join(BEST_OFFER, true())
        .where(LACKS_BASELINE, *filters)
        .correlate(None)
        .subquery()
    )
    return (
        update(Alert)
        .where(Alert.id == price.c.id, LACKS_BASELINE)
        .values(baseline_cents=price.c.shop_price_cents, baseline_currency=price.c.shop_currency)
    )


ALL_BASELINES_UPDATE = build_baseline_update()
USER_BASELINES_UPDATE = build_baseline_update(Alert.user_id == bindparam("owner_id"))
BATCH_BASELINES_UPDATE = build_baseline_update(
    Alert.product_id.in_(
        select(Offer.product_id)
        .join(OfferSizeChange)
        .where(OfferSizeChange.batch_id == bindparam("batch_id"))
    )
)


def set_missing_baselines(session: Session, user: User, now: datetime) -> None:
    session.flush()
    session.connection().execute(USER_BASELINES_UPDATE, {"owner_id": user.id, "now": now})


def reset_baselines(session: Session, user: User, now: datetime) -> None:
    """Restart every price alert of `user` from the best price in `user.country`."""
    is_price_alert = (Alert.user_id == user.id) & Alert.threshold.is_not(None)
    dismiss_notifications(session, is_price_alert)
    session.execute(
        update(Alert)
        .where(is_price_alert)
        .values(baseline_cents=None, baseline_currency=None, is_rearmed=False)
    )
    set_missing_baselines(session, user, now)
