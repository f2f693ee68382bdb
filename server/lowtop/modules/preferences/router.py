from fastapi import APIRouter

from lowtop.modules.preferences import service
from lowtop.modules.preferences.schemas import Preferences
from lowtop.modules.users.dependencies import CurrentUser
from lowtop.shared.dependencies import DbSession, Now

router = APIRouter(tags=["preferences"])


@router.get("/preferences")
def get_preferences(user: CurrentUser) -> Preferences:
    return Preferences.model_validate(user)


@router.patch("/preferences")
def update_preferences(
    changes: Preferences, user: CurrentUser, session: DbSession, now: Now
) -> Preferences:
    service.update_preferences(
        session, user, changes.model_dump(exclude_unset=True, by_alias=False), now
    )
    return Preferences.model_validate(user)
