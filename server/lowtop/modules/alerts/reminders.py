"""Release reminders, due at 09:00 in the user's time zone on the product's release date."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, literal, select, update
from sqlalchemy.orm import Session

from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.alerts.outbox import build_firing_statement, dismiss_notifications
from lowtop.modules.catalog.models import Product
from lowtop.modules.notifications.models import AlertType, Notification
from lowtop.modules.users.models import Channel, User
from lowtop.shared.tasks import TaskContext

REMINDER_TIME = time(9)
MAX_UTC_OFFSET = timedelta(days=1)

IS_REMINDER = and_(
    Alert.type == AlertType.RELEASE, Alert.product_id == Product.id, Alert.user_id == User.id
)


def is_reminder_upcoming(release_date: date | None, time_zone: str, now: datetime) -> bool:
    if release_date is None:
        return False
    return datetime.combine(release_date, REMINDER_TIME, ZoneInfo(time_zone)) > now


def is_reminder_due(release_date: date | None, time_zone: str, now: datetime) -> bool:
    return release_date is not None and not is_reminder_upcoming(release_date, time_zone, now)


def list_reminder_groups(
    session: Session, now: datetime, *filters: ColumnElement[bool]
) -> Iterator[tuple[bool, ColumnElement[bool]]]:
    """Yield (is due, filter) for each release date and time zone of the matching reminders.

    The times are computed here, because PostgreSQL can lack a zone that Python accepted.
    """
    groups = select(Product.release_date, User.time_zone).where(IS_REMINDER, *filters).distinct()
    for release_date, time_zone in session.execute(groups).all():
        is_in_group = and_(Product.release_date == release_date, User.time_zone == time_zone)
        yield (
            is_reminder_due(release_date, time_zone, now),
            and_(IS_REMINDER, is_in_group, *filters),
        )


def fire_due_reminders(session: Session, now: datetime) -> None:
    is_active = Alert.state == AlertState.ACTIVE
    is_near = Product.release_date <= (now + MAX_UTC_OFFSET).date()
    for is_due, group_filter in list_reminder_groups(session, now, is_active, is_near):
        if not is_due:
            continue
        statement = build_firing_statement(
            update(Alert).where(group_filter), size_key=Alert.size_key.expression
        )
        fired_ids = session.connection().scalars(
            statement.returning(Notification.alert_id), {"now": now}
        )
        is_fired = Alert.id == any_(literal(fired_ids.all(), ARRAY(Uuid)))
        # The phone shows a push reminder itself, as a local notification.
        dismiss_notifications(session, is_fired & (Alert.channel == Channel.PUSH))


def reactivate_postponed_reminders(session: Session, now: datetime) -> None:
    has_fired = Alert.state == AlertState.TRIGGERED
    is_near = Product.release_date >= (now - MAX_UTC_OFFSET).date()
    for is_due, group_filter in list_reminder_groups(session, now, has_fired, is_near):
        if not is_due:
            session.connection().execute(
                update(Alert).where(group_filter).values(state=AlertState.ACTIVE)
            )


def update_release_reminders(context: TaskContext) -> None:
    now = context.clock()
    with context.session_factory.begin() as session:
        fire_due_reminders(session, now)
        reactivate_postponed_reminders(session, now)
