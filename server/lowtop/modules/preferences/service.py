from collections.abc import Mapping
from datetime import datetime

from fastapi.exceptions import RequestValidationError
from sqlalchemy.orm import Session

from lowtop.modules.alerts.baselines import reset_baselines
from lowtop.modules.alerts.service import set_channel
from lowtop.modules.notifications.channels import resume_waiting_notifications
from lowtop.modules.sizes.errors import InvalidSizeError
from lowtop.modules.sizes.schemas import normalize_shoe_size
from lowtop.modules.users.models import User
from lowtop.modules.users.service import lock_user


def update_preferences(
    session: Session, user: User, changes: Mapping[str, object], now: datetime
) -> None:
    """`changes` maps `User` attribute names to values that `Preferences` validated."""
    lock_user(session, user)
    session.refresh(user)
    previous_country, previous_channel = user.country, user.channel
    for name, value in changes.items():
        setattr(user, name, value)
    normalize_size(user)
    session.flush()
    if user.country != previous_country:
        reset_baselines(session, user, now)
    if user.channel != previous_channel:
        set_channel(session, user, user.channel)
        resume_waiting_notifications(session, user, now)


def normalize_size(user: User) -> None:
    """The schema cannot do this: a request can change the size or its system alone."""
    if user.size is None:
        return
    try:
        user.size = normalize_shoe_size(user.size_system, user.size)
    except InvalidSizeError as error:
        detail = {"type": "value_error", "loc": ("body", "size"), "msg": str(error)}
        raise RequestValidationError([detail]) from None
