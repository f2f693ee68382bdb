from lowtop.modules.alerts.baselines import ALL_BASELINES_UPDATE
from lowtop.modules.alerts.delivery import deliver_notifications
from lowtop.modules.alerts.reminders import update_release_reminders
from lowtop.modules.notifications.tasks import TASKS as NOTIFICATION_TASKS
from lowtop.shared.tasks import Task, TaskContext


def set_first_baselines(context: TaskContext) -> None:
    """Cover prices that appear without a change: a shop recovers, or a rate is imported."""
    with context.session_factory.begin() as session:
        session.connection().execute(ALL_BASELINES_UPDATE, {"now": context.clock()})


TASKS = [
    *NOTIFICATION_TASKS,
    Task(set_first_baselines, interval_seconds=60),
    Task(update_release_reminders, interval_seconds=30),
    Task(deliver_notifications, interval_seconds=2, max_instances=4),
]
