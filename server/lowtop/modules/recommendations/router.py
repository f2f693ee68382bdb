from uuid import UUID

from fastapi import APIRouter

from lowtop.modules.recommendations import service
from lowtop.modules.recommendations.schemas import CardReaction, DailyStack
from lowtop.modules.sizes.dependencies import Charts
from lowtop.modules.users.dependencies import CurrentUser
from lowtop.shared.dependencies import DbSession, Now

router = APIRouter(tags=["recommendations"])


@router.get("/recommendations")
def get_daily_stack(charts: Charts, user: CurrentUser, session: DbSession, now: Now) -> DailyStack:
    """Today's cards in display order, answered ones included."""
    return service.get_daily_stack(session, user, charts, now)


@router.put("/recommendations/{card_id}/reaction")
def set_card_reaction(
    card_id: UUID, body: CardReaction, user: CurrentUser, session: DbSession
) -> CardReaction:
    """Idempotent. It also accepts a card of an earlier day, whose answer waited offline."""
    service.set_reaction(session, user, card_id, body.reaction)
    return body
