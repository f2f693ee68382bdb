from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtop.modules.offers.changes import ChangeBatch

CHANNEL = "offer_changes"


def publish_batch(session: Session, batch: ChangeBatch) -> None:
    """Send `batch.id` to every API process. PostgreSQL delivers it on commit, and only then."""
    session.execute(select(func.pg_notify(CHANNEL, str(batch.id))))
