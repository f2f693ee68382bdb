"""Release reminders, due at 09:00 in the user's time zone on the product's release date."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.orm import Session

from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.alerts.outbox import build_firing_statement
from lowtop.modules.catalog.models import Product
from lowtop.modules.notifications.models import AlertType
from lowtop.modules.users.models import User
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


def fire_release_reminders(context: TaskContext) -> None:
    """Fire the due reminders, and reactivate the fired ones whose release was postponed."""
    now = context.clock()
    with context.session_factory.begin() as session:
        connection = session.connection()
        for is_due, group_filter in list_reminder_groups(
            session,
            now,
            Alert.state == AlertState.ACTIVE,
            Product.release_date <= (now + MAX_UTC_OFFSET).date(),
        ):
            if is_due:
                matching_alerts = update(Alert).where(group_filter)
                statement = build_firing_statement(
                    matching_alerts, size_key=Alert.size_key.expression
                )
                connection.execute(statement, {"now": now})
        for is_due, group_filter in list_reminder_groups(
            session,
            now,
            Alert.state == AlertState.TRIGGERED,
            Product.release_date >= (now - MAX_UTC_OFFSET).date(),
        ):
            if not is_due:
                connection.execute(
                    update(Alert).where(group_filter).values(state=AlertState.ACTIVE)
                )
