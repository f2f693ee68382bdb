"""What a user's earlier stacks mean for the next one."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, literal, select
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.recommendations.models import Reaction, RecommendationCard, RecommendationStack
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression

HISTORY_RETENTION = timedelta(days=60)
# A product that was shown, or a model that was passed, on day 0 is left out through day 14.
EXCLUSION_PERIOD = timedelta(days=14)
PASS_COUNT_TO_HIDE = 2

# The lower-case brand and `Product.model_key`.
ModelId = tuple[str, str]


@dataclass(frozen=True)
class History:
    # Likes and opened shops, by lower-case brand.
    positive_counts: Counter[str]
    hidden_models: set[ModelId]
    # The lowest price of each product shown within EXCLUSION_PERIOD, converted at today's rate.
    # Zero when it has no rate, so that no price counts as lower.
    shown_prices: dict[UUID, int]


def list_reactions(session: Session, user_id: UUID, since: date = date.min) -> list[Row[Any]]:
    """Return the user's answered cards, oldest first."""
    statement = (
        select(
            RecommendationStack.local_date,
            RecommendationCard.product_id,
            Product.brand,
            Product.model,
            Product.model_key,
            RecommendationCard.reaction,
        )
        .join_from(RecommendationStack, RecommendationCard)
        .join(Product)
        .where(
            RecommendationStack.user_id == user_id,
            RecommendationStack.local_date >= since,
            RecommendationCard.reaction != Reaction.NONE,
        )
        .order_by(RecommendationStack.local_date, RecommendationCard.position)
    )
    return list(session.execute(statement))


def find_hidden_models(passes: Iterable[tuple[ModelId, date]], today: date) -> set[ModelId]:
    pass_dates = defaultdict(list)
    for model_id, pass_date in passes:
        pass_dates[model_id].append(pass_date)
    return {
        model_id
        for model_id, dates in pass_dates.items()
        if len(dates) >= PASS_COUNT_TO_HIDE and today - max(dates) <= EXCLUSION_PERIOD
    }


def load_history(
    session: Session, user_id: UUID, today: date, currency: str, now: datetime
) -> History:
    reactions = list_reactions(session, user_id, since=today - HISTORY_RETENTION)
    passes = [
        ((row.brand.lower(), row.model_key), row.local_date)
        for row in reactions
        if row.reaction == Reaction.PASS
    ]
    return History(
        positive_counts=Counter(
            row.brand.lower() for row in reactions if row.reaction != Reaction.PASS
        ),
        hidden_models=find_hidden_models(passes, today),
        shown_prices=_load_shown_prices(session, user_id, today, currency, now),
    )


def _load_shown_prices(
    session: Session, user_id: UUID, today: date, currency: str, now: datetime
) -> dict[UUID, int]:
    rate = build_rate_expression(RecommendationCard.shop_currency, literal(currency), literal(now))
    price_cents = build_converted_cents(RecommendationCard.shop_price_cents, rate)
    statement = (
        select(RecommendationCard.product_id, func.min(func.coalesce(price_cents, 0)))
        .join(RecommendationStack)
        .where(
            RecommendationStack.user_id == user_id,
            RecommendationStack.local_date >= today - EXCLUSION_PERIOD,
        )
        .group_by(RecommendationCard.product_id)
    )
    return dict(session.execute(statement).all())
