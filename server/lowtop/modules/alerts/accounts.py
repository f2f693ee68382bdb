"""What sign-in and sign-out do to a user's alerts."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from lowtop.modules.alerts.baselines import reset_baselines
from lowtop.modules.alerts.models import Alert, AlertState
from lowtop.modules.alerts.service import MAX_ALERT_COUNT, delete_alerts, get_default_channel
from lowtop.modules.notifications.channels import resume_waiting_notifications
from lowtop.modules.notifications.models import Notification
from lowtop.modules.users.models import Channel, PushRegistration, User


def merge_alerts(session: Session, source: User, target: User, now: datetime) -> int:
    """Move the alerts, notifications and push tokens of `source` to `target`.

    Of two duplicates, an enabled alert wins over a paused one, then the newer wins. Return how
    many alerts the limit dropped.
    """
    if source.country != target.country:
        source.country = target.country
        reset_baselines(session, source, now)
    alerts = session.scalars(
        select(Alert)
        .where(Alert.user_id.in_([source.id, target.id]))
        .order_by(
            Alert.state == AlertState.PAUSED, Alert.created_at.desc(), Alert.user_id == source.id
        )
        .with_for_update()
    ).all()
    ids_by_key = {}
    for alert in alerts:
        key = (alert.product_id, alert.size_key, alert.type)
        if key not in ids_by_key:
            ids_by_key[key] = alert.id
    kept_ids = list(ids_by_key.values())[:MAX_ALERT_COUNT]
    delete_alerts(session, Alert.id.in_({alert.id for alert in alerts}.difference(kept_ids)))
    session.execute(
        update(Alert)
        .where(Alert.user_id == source.id)
        .values(user_id=target.id, channel=get_default_channel(target))
    )
    for model in (Notification, PushRegistration):
        session.execute(update(model).where(model.user_id == source.id).values(user_id=target.id))
    resume_waiting_notifications(session, target, now)
    return len(ids_by_key) - len(kept_ids)


def copy_paused_alerts(session: Session, source: User, target: User) -> None:
    """Copy the alerts to the new anonymous user `target`, paused so that none arrives twice."""
    session.add_all(
        Alert(
            user_id=target.id,
            product_id=alert.product_id,
            size_key=alert.size_key,
            type=alert.type,
            threshold=alert.threshold,
            channel=Channel.PUSH,
            state=AlertState.PAUSED,
            baseline_cents=alert.baseline_cents,
            baseline_currency=alert.baseline_currency,
            is_rearmed=alert.is_rearmed,
            created_at=alert.created_at,
        )
        for alert in session.scalars(select(Alert).where(Alert.user_id == source.id)).all()
    )
    session.flush()
