from uuid import UUID

from sqlalchemy.orm import Session


def move_to_product(session: Session, source_id: UUID, target_id: UUID) -> None:
    pass
