from sqlalchemy.orm import Session

from lowtop.modules.offers.changes import ChangeBatch


def record_deals(session: Session, batch: ChangeBatch) -> None:
    pass
