from datetime import timedelta

from sqlalchemy import delete

from lowtop.modules.notifications.mail import send_queued_mails
from lowtop.modules.notifications.models import Notification
from lowtop.shared.tasks import Task, TaskContext

NOTIFICATION_RETENTION = timedelta(days=90)


def delete_old_notifications(context: TaskContext) -> None:
    cutoff = context.clock() - NOTIFICATION_RETENTION
    with context.session_factory.begin() as session:
        session.connection().execute(
            delete(Notification).where(
                Notification.fired_at < cutoff, Notification.next_attempt_at.is_(None)
            )
        )


TASKS = [
    Task(send_queued_mails, interval_seconds=1, max_instances=2),
    Task(delete_old_notifications, interval_seconds=24 * 60 * 60),
]
