"""The daily stack and its reactions."""

from datetime import date, datetime
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.recommendations.candidates import find_candidates
from lowtop.modules.recommendations.choices import Choices, get_choices, hash_choices
from lowtop.modules.recommendations.history import load_history
from lowtop.modules.recommendations.listing import build_feed_cards
from lowtop.modules.recommendations.models import Reaction, RecommendationCard, RecommendationStack
from lowtop.modules.recommendations.schemas import DailyStack
from lowtop.modules.recommendations.selection import (
    STACK_SIZE,
    compute_brand_weights,
    select_candidates,
)
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.users.models import User
from lowtop.modules.users.service import lock_user
from lowtop.shared.countries import get_country_currency
from lowtop.shared.errors import NotFoundError


def get_daily_stack(session: Session, user: User, charts: SizeCharts, now: datetime) -> DailyStack:
    """Return today's stack. Fill it first if it has no cards, or if the choices have changed."""
    today = now.astimezone(ZoneInfo(user.time_zone)).date()
    choices = get_choices(user)
    if choices is None:
        return DailyStack(items=[], date=today, has_choices=False)

    cards = _list_cards(session, user, today, choices)
    if not cards:
        lock_user(session, user)
        # Another request may have filled the stack while this one waited for the lock.
        cards = _list_cards(session, user, today, choices) or _fill_stack(
            session, user, charts, choices, today, now
        )
    items = build_feed_cards(session, cards, charts, choices, today, now)
    return DailyStack(items=items, date=today, has_choices=True)


def set_reaction(session: Session, user: User, card_id: UUID, reaction: Reaction) -> None:
    updated_id = session.connection().scalar(
        update(RecommendationCard)
        .where(
            RecommendationCard.id == card_id,
            RecommendationCard.stack_id == RecommendationStack.id,
            RecommendationStack.user_id == user.id,
        )
        .values(reaction=reaction)
        .returning(RecommendationCard.id)
    )
    if updated_id is None:
        raise NotFoundError("card_not_found", f"The user has no card with the id {card_id}.")


def move_to_user(session: Session, source_user_id: UUID, target_user_id: UUID) -> None:
    """Move the source's stacks to the target, except on the dates for which the target has one."""
    target_dates = select(RecommendationStack.local_date).filter_by(user_id=target_user_id)
    session.connection().execute(
        update(RecommendationStack)
        .where(
            RecommendationStack.user_id == source_user_id,
            RecommendationStack.local_date.not_in(target_dates.correlate(None)),
        )
        .values(user_id=target_user_id)
    )


def _list_cards(
    session: Session, user: User, today: date, choices: Choices
) -> list[RecommendationCard]:
    """Return today's cards, or none when they were selected for other choices."""
    statement = (
        select(RecommendationCard)
        .join(RecommendationStack)
        .filter_by(user_id=user.id, local_date=today, choices_hash=hash_choices(choices))
        .order_by(RecommendationCard.position)
    )
    return list(session.scalars(statement))


def _save_stack(session: Session, user: User, today: date, choices: Choices) -> int:
    values = {"choices_hash": hash_choices(choices)}
    statement = (
        insert(RecommendationStack)
        .values(user_id=user.id, local_date=today, **values)
        .on_conflict_do_update(index_elements=["user_id", "local_date"], set_=values)
        .returning(RecommendationStack.id)
    )
    return session.scalars(statement).one()


def _fill_stack(
    session: Session, user: User, charts: SizeCharts, choices: Choices, today: date, now: datetime
) -> list[RecommendationCard]:
    """Keep today's answered cards, and select the others again."""
    stack_id = _save_stack(session, user, today, choices)
    session.execute(delete(RecommendationCard).filter_by(stack_id=stack_id, reaction=Reaction.NONE))
    answered_cards = _list_cards(session, user, today, choices)

    random = Random(f"{user.id}:{today}")
    history = load_history(session, user.id, today, get_country_currency(choices.country), now)
    brand_weights = compute_brand_weights(choices.brands, history.positive_counts)
    candidates = find_candidates(
        session,
        charts,
        choices,
        history,
        brand_weights,
        start_id=UUID(int=random.getrandbits(128)),
        excluded_ids=[card.product_id for card in answered_cards],
        now=now,
    )
    selected = select_candidates(
        candidates, brand_weights, choices.interest, STACK_SIZE - len(answered_cards), random
    )

    first_position = answered_cards[-1].position + 1 if answered_cards else 0
    new_cards = [
        RecommendationCard(
            stack_id=stack_id,
            position=position,
            product_id=candidate.product_id,
            shop_price_cents=candidate.shop_price_cents,
            shop_currency=candidate.shop_currency,
            reason=candidate.reason,
        )
        for position, candidate in enumerate(selected, first_position)
    ]
    session.add_all(new_cards)
    session.flush()
    return answered_cards + new_cards
