from datetime import timedelta

from sqlalchemy import delete

from lowtop.modules.recommendations.history import HISTORY_RETENTION
from lowtop.modules.recommendations.models import RecommendationStack
from lowtop.shared.tasks import Task, TaskContext


def delete_expired_stacks(context: TaskContext) -> None:
    # A user's local date can be one day behind the UTC date.
    cutoff_date = context.clock().date() - HISTORY_RETENTION - timedelta(days=1)
    with context.session_factory.begin() as session:
        session.connection().execute(
            delete(RecommendationStack).where(RecommendationStack.local_date < cutoff_date)
        )


TASKS = [Task(delete_expired_stacks, interval_seconds=24 * 60 * 60)]
