"""Adding alerts' notifications to the outbox, and taking them out unsent.

Every transaction locks an alert before its notification.
"""

from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Insert,
    Update,
    Uuid,
    any_,
    case,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.notifications.models import (
    IS_UNDELIVERED,
    AlertType,
    Notification,
    NotificationStatus,
)
from lowtop.modules.offers.ranking import NOW


def build_firing_statement(matching_alerts: Update, **offer_values: ColumnElement[Any]) -> Insert:
    """Mark the alerts as triggered and write their notifications, in one statement.

    `offer_values` maps `Notification` columns to expressions. An alert that has an undelivered
    notification updates it instead. The conditions belong in the WHERE clause of `matching_alerts`,
    which PostgreSQL evaluates again after it has waited for a delivery in progress.
    """
    fired = (
        matching_alerts.values(state=AlertState.TRIGGERED, last_fired_at=NOW)
        .returning(
            Alert.id.label("alert_id"),
            Alert.user_id,
            Alert.product_id,
            Alert.type,
            *(value.label(name) for name, value in offer_values.items()),
        )
        .cte("fired")
    )
    statement = insert(Notification).from_select(
        [*fired.c.keys(), "status", "created_at", "fired_at", "next_attempt_at"],
        select(fired, literal(NotificationStatus.PENDING.value), NOW, NOW, NOW),
    )
    return statement.on_conflict_do_update(
        index_elements=[Notification.alert_id],
        index_where=IS_UNDELIVERED,
        set_={
            **{name: statement.excluded[name] for name in [*offer_values, "fired_at"]},
            # Ingests can commit out of order, and the recheck reads the changes since `created_at`.
            "created_at": func.least(Notification.created_at, statement.excluded.created_at),
        },
    )


def dismiss_notifications(session: Session, alert_filter: ColumnElement[bool]) -> None:
    """Keep the matching alerts' undelivered notifications in the app's list, and send none."""
    is_rearming = (Alert.state == AlertState.TRIGGERED) & (Alert.type != AlertType.RELEASE)
    alert_ids = session.scalars(
        update(Alert)
        .where(alert_filter)
        .values(state=case((is_rearming, AlertState.ACTIVE.value), else_=Alert.state))
        .returning(Alert.id)
    ).all()
    session.execute(
        update(Notification)
        .where(Notification.alert_id == any_(literal(alert_ids, ARRAY(Uuid))), IS_UNDELIVERED)
        .values(status=NotificationStatus.IN_APP, next_attempt_at=None)
    )
