"""Creating, changing and deleting a user's alerts."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.orm import Session, aliased

from lowtop.modules.alerts.baselines import set_missing_baselines
from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.alerts.outbox import dismiss_notifications
from lowtop.modules.alerts.reminders import is_reminder_due, is_reminder_upcoming
from lowtop.modules.alerts.schemas import AlertInput, DeletedAlert
from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.service import get_product
from lowtop.modules.notifications.channels import set_email_opt_out
from lowtop.modules.notifications.models import AlertType, Notification
from lowtop.modules.offers.models import Offer, OfferSize
from lowtop.modules.sizes.charts import CLOTHING_CHART_ID, SizeCharts
from lowtop.modules.sizes.values import parse_letter_size
from lowtop.modules.users.models import Channel, User
from lowtop.modules.users.service import lock_user
from lowtop.shared.errors import ApiError, NotFoundError

MAX_ALERT_COUNT = 200


def get_alert(session: Session, user: User, alert_id: UUID) -> Alert:
    """Return the user's alert, locked. Raise NotFoundError otherwise."""
    lock_user(session, user)
    alert = session.scalar(select(Alert).filter_by(id=alert_id, user_id=user.id).with_for_update())
    if alert is None:
        raise NotFoundError("alert_not_found", f"The user has no alert with the id {alert_id}.")
    return alert


def save_alert(
    session: Session, user: User, values: AlertInput, charts: SizeCharts, now: datetime
) -> Alert:
    """Create the alert, or restart the user's alert for the same product, size and type."""
    product = get_product(session, values.product_id)
    check_size(session, user, product, values.size, charts)
    if values.type == AlertType.RELEASE and not is_reminder_upcoming(
        product.release_date, user.time_zone, now
    ):
        message = f"Product {product.id} has no future release date."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "release_not_upcoming", message)
    if values.channel == Channel.EMAIL and user.email is None:
        message = "The email channel needs an account with a verified address."
        raise ApiError(HTTPStatus.CONFLICT, "email_required", message)

    alert = write_alert(session, user, product, values, now)
    if values.channel == Channel.EMAIL or values.is_email_declined:
        set_email_opt_out(session, user, is_opted_out=values.channel != Channel.EMAIL)
    set_missing_baselines(session, user, now)
    return alert


def replace_alert(
    session: Session,
    user: User,
    alert: Alert,
    values: AlertInput,
    charts: SizeCharts,
    now: datetime,
) -> Alert:
    """Edit `alert`. A new product, size or type gives an alert with another id."""
    if (alert.product_id, alert.size_key, alert.type) != (
        values.product_id,
        values.size,
        values.type,
    ):
        delete_alerts(session, Alert.id == alert.id)
    return save_alert(session, user, values, charts, now)


def restore_alert(session: Session, user: User, values: DeletedAlert, now: datetime) -> Alert:
    """Undo a deletion. Unlike creation, this keeps the baseline, cooldown and paused state."""
    alert = write_alert(session, user, get_product(session, values.product_id), values, now)
    alert.created_at = min(max(values.created_at, user.created_at), now)
    if values.last_fired_at:
        alert.last_fired_at = min(max(values.last_fired_at, alert.created_at), now)
        alert.last_delivered_at = alert.last_fired_at
    if values.baseline and alert.threshold:
        alert.baseline_cents = values.baseline.cents
        alert.baseline_currency = values.baseline.currency
        alert.is_rearmed = values.baseline.is_rearmed
    set_alert_paused(session, user, alert, values.state == AlertState.PAUSED, now)
    set_missing_baselines(session, user, now)
    return alert


def set_alert_paused(
    session: Session, user: User, alert: Alert, is_paused: bool, now: datetime
) -> None:
    if is_paused:
        dismiss_notifications(session, Alert.id == alert.id)
        alert.state = AlertState.PAUSED
    elif alert.type == AlertType.RELEASE:
        # A reminder whose time has passed must not fire when it is turned on again.
        release_date = get_product(session, alert.product_id).release_date
        is_due = is_reminder_due(release_date, user.time_zone, now)
        alert.state = AlertState.TRIGGERED if is_due else AlertState.ACTIVE
    elif alert.state == AlertState.PAUSED:
        alert.state = AlertState.ACTIVE
    session.flush()


def delete_alerts(session: Session, alert_filter: ColumnElement[bool]) -> None:
    dismiss_notifications(session, alert_filter)
    session.execute(delete(Alert).where(alert_filter))


def get_default_channel(user: User) -> Channel:
    """The preferred channel, or push without an address: a preference can outlive a sign-in."""
    return user.channel if user.email else Channel.PUSH


def set_channel(session: Session, user: User, channel: Channel) -> None:
    """Make `channel` the user's preference and the channel of all of their alerts."""
    user.channel = channel
    session.flush()
    session.execute(
        update(Alert).where(Alert.user_id == user.id).values(channel=get_default_channel(user))
    )
    if channel == Channel.EMAIL:
        set_email_opt_out(session, user, is_opted_out=False)


def move_to_product(session: Session, source_id: UUID, target_id: UUID) -> None:
    """Move alerts to the product that `source_id` is merged into, without creating duplicates."""
    other = aliased(Alert)
    has_duplicate = exists().where(
        other.product_id == target_id,
        other.user_id == Alert.user_id,
        other.type == Alert.type,
        other.size_key.is_not_distinct_from(Alert.size_key),
    )
    delete_alerts(session, (Alert.product_id == source_id) & has_duplicate)
    for model in (Alert, Notification):
        session.execute(
            update(model).where(model.product_id == source_id).values(product_id=target_id)
        )


def write_alert(
    session: Session, user: User, product: Product, values: AlertInput, now: datetime
) -> Alert:
    """Insert or overwrite the alert as active and without a baseline."""
    lock_user(session, user)
    key = {"user_id": user.id, "product_id": product.id, "size_key": values.size}
    alert = session.scalar(select(Alert).filter_by(**key, type=values.type).with_for_update())
    if alert is None:
        check_alert_limit(session, user)
        alert = Alert(**key, type=values.type, created_at=now)
        session.add(alert)
    else:
        dismiss_notifications(session, Alert.id == alert.id)
    alert.threshold = values.threshold
    alert.channel = values.channel or get_default_channel(user)
    alert.state = AlertState.ACTIVE
    alert.baseline_cents = alert.baseline_currency = None
    alert.is_rearmed = False
    session.flush()
    return alert


def check_alert_limit(session: Session, user: User) -> None:
    alert_count = session.scalars(select(func.count()).where(Alert.user_id == user.id)).one()
    if alert_count >= MAX_ALERT_COUNT:
        message = f"A user can have at most {MAX_ALERT_COUNT} alerts."
        raise ApiError(HTTPStatus.CONFLICT, "alert_limit_reached", message)


def check_size(
    session: Session, user: User, product: Product, size_key: str | None, charts: SizeCharts
) -> None:
    """Refuse a key that no offer could have, because its alert would never fire."""
    chart_id = product.size_chart_id
    if (
        size_key is None
        or charts.describe_size(chart_id, size_key).label is None
        or (chart_id == CLOTHING_CHART_ID and parse_letter_size(size_key) == size_key)
        or size_key in charts.resolve_preference(user.size_preference).get(chart_id, [])
    ):
        return
    listed_sizes = select(OfferSize).join(Offer).where(Offer.product_id == product.id)
    if not session.scalar(select(listed_sizes.where(OfferSize.size_key == size_key).exists())):
        message = f"{size_key!r} is not a size key of product {product.id}."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "unknown_size", message)
