from sqlalchemy.orm import Session

from lowtop.modules.offers.changes import ChangeBatch


def publish_batch(session: Session, batch: ChangeBatch) -> None:
    pass
