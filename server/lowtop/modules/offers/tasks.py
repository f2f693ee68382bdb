from datetime import timedelta

from sqlalchemy import delete, exists
from sqlalchemy.orm import aliased

from lowtop.modules.offers.history import HISTORY_DAY_COUNT
from lowtop.modules.offers.models import OfferSizeChange
from lowtop.shared.tasks import Task, TaskContext

HISTORY_RETENTION = timedelta(days=HISTORY_DAY_COUNT + 10)


def delete_expired_history(context: TaskContext) -> None:
    """Delete each change that another one superseded before the retention period began."""
    cutoff = context.clock() - HISTORY_RETENTION
    later = aliased(OfferSizeChange)
    is_superseded = exists().where(
        later.offer_id == OfferSizeChange.offer_id,
        later.size_key == OfferSizeChange.size_key,
        later.id > OfferSizeChange.id,
        later.changed_at < cutoff,
    )
    with context.session_factory.begin() as session:
        session.connection().execute(
            delete(OfferSizeChange).where(OfferSizeChange.changed_at < cutoff, is_superseded)
        )


TASKS = [Task(delete_expired_history, interval_seconds=24 * 60 * 60)]
