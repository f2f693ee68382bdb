from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.orm import Session

from lowtop.modules.users.models import User


def update_preferences(
    session: Session, user: User, changes: Mapping[str, object], now: datetime
) -> None:
    """`changes` maps `User` attribute names to validated values."""
    for name, value in changes.items():
        setattr(user, name, value)
    session.flush()
