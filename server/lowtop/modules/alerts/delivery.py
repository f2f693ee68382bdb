"""Delivering the outbox of fired alerts.

Each notification has its own transaction, whose row locks are the claim. Another worker skips the
row, and a worker that dies releases it unchanged.
"""

from contextlib import closing
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import Boolean, RowMapping, and_, bindparam, select
from sqlalchemy.orm import Session

from lowtop.modules.alerts.messages import AlertMessage, build_mail, build_push_message
from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.alerts.recheck import find_current_offer
from lowtop.modules.alerts.reminders import is_reminder_due
from lowtop.modules.catalog.models import Product
from lowtop.modules.notifications.dispatch import Dispatcher
from lowtop.modules.notifications.models import (
    IS_UNDELIVERED,
    AlertType,
    Notification,
    NotificationStatus,
)
from lowtop.modules.notifications.quiet_hours import is_quiet_time
from lowtop.modules.notifications.retries import get_retry_delay
from lowtop.modules.offers.ranking import NOW
from lowtop.modules.sizes.service import load_size_charts
from lowtop.modules.users.models import User
from lowtop.shared.tasks import TaskContext

logger = structlog.get_logger()

# Quiet hours are tested here and never stored, so turning them off releases what is held.
IS_DUE = and_(
    IS_UNDELIVERED,
    Notification.status == NotificationStatus.PENDING,
    Notification.next_attempt_at <= NOW,
    ~and_(User.quiet_hours, bindparam("is_quiet_time", type_=Boolean)),
)
DUE_IDS_QUERY = (
    select(Notification.id).join(User).where(IS_DUE).order_by(Notification.next_attempt_at)
)
CLAIM_QUERY = (
    select(Alert, Notification, User, Product)
    .join_from(Notification, Alert, Alert.id == Notification.alert_id)
    .join(User, User.id == Notification.user_id)
    .join(Product, Product.id == Notification.product_id)
    .where(Notification.id == bindparam("notification_id"), IS_DUE)
    .with_for_update(of=[Alert, Notification], skip_locked=True)
)


def build_due_parameters(now: datetime) -> dict[str, object]:
    return {"now": now, "is_quiet_time": is_quiet_time(now)}


def deliver_notifications(context: TaskContext) -> None:
    with context.session_factory() as session:
        due_ids = session.scalars(DUE_IDS_QUERY, build_due_parameters(context.clock())).all()
    with closing(Dispatcher(context.settings)) as dispatcher:
        for notification_id in due_ids:
            try:
                with context.session_factory.begin() as session:
                    deliver_notification(session, dispatcher, notification_id, context.clock())
            except Exception:
                # One row that always fails must not stop the rows behind it.
                logger.exception("delivery_failed", notification_id=str(notification_id))
                postpone_notification(context, notification_id)


def postpone_notification(context: TaskContext, notification_id: UUID) -> None:
    with context.session_factory.begin() as session:
        notification = session.get(Notification, notification_id, with_for_update=True)
        if notification and notification.next_attempt_at:
            notification.attempt_count += 1
            delay = get_retry_delay(notification.attempt_count)
            notification.next_attempt_at = context.clock() + delay


def deliver_notification(
    session: Session, dispatcher: Dispatcher, notification_id: UUID, now: datetime
) -> None:
    parameters = {"notification_id": notification_id, **build_due_parameters(now)}
    claimed_row = session.execute(CLAIM_QUERY, parameters).first()
    if claimed_row is None:
        return
    alert, notification, user, product = claimed_row

    offer = find_current_offer(session, notification, user.country, now)
    is_still_true = (
        is_reminder_due(product.release_date, user.time_zone, now)
        if alert.type == AlertType.RELEASE
        else offer is not None
    )
    if not is_still_true:
        session.delete(notification)
        alert.state = AlertState.ACTIVE
        alert.last_fired_at = alert.last_delivered_at
        return
    if offer is not None:
        copy_offer(notification, offer)

    shop_url = offer["url"] if offer else None
    message = AlertMessage(notification, product, user, load_size_charts(session), shop_url)
    dispatcher.dispatch_notification(
        session,
        notification,
        user,
        alert.channel,
        build_push_message(message),
        lambda recipient: build_mail(message, recipient, dispatcher.settings),
        now,
    )
    if notification.next_attempt_at is None:
        record_delivery(alert, offer, now)


def copy_offer(notification: Notification, offer: RowMapping) -> None:
    notification.size_key = offer["size_key"]
    notification.shop_name = offer["shop_name"]
    notification.shop_currency = offer["shop_currency"]
    notification.price_cents = offer["price_cents"]
    notification.currency = offer["currency"]
    notification.old_price_cents = offer["old_price_cents"]


def record_delivery(alert: Alert, offer: RowMapping | None, now: datetime) -> None:
    alert.last_delivered_at = now
    if alert.type != AlertType.RELEASE:
        alert.state = AlertState.ACTIVE
    if alert.type == AlertType.PRICE_DROP and offer is not None:
        alert.baseline_cents = offer["shop_price_cents"]
        alert.baseline_currency = offer["shop_currency"]
        alert.is_rearmed = True
