from sqlalchemy.orm import Session

from lowtop.modules.offers.changes import ChangeBatch


def evaluate_alerts(session: Session, batch: ChangeBatch) -> None:
    pass
