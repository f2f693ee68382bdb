from datetime import timedelta

from sqlalchemy import delete

from lowtop.modules.deals.models import Deal
from lowtop.shared.clock import get_madrid_date
from lowtop.shared.tasks import Task, TaskContext

DEAL_RETENTION = timedelta(days=14)


def delete_expired_deals(context: TaskContext) -> None:
    cutoff_date = get_madrid_date(context.clock()) - DEAL_RETENTION
    with context.session_factory.begin() as session:
        session.connection().execute(delete(Deal).where(Deal.deal_date < cutoff_date))


TASKS = [Task(delete_expired_deals, interval_seconds=60 * 60)]
