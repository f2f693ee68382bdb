"""Finding the products that a stack may contain, each with its reason."""

from collections.abc import Collection, Mapping
from datetime import datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import RowMapping
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Category
from lowtop.modules.recommendations import sources
from lowtop.modules.recommendations.choices import Choices
from lowtop.modules.recommendations.history import History
from lowtop.modules.recommendations.models import Reason
from lowtop.modules.recommendations.pricing import is_eligible, load_card_offers
from lowtop.modules.recommendations.selection import INTEREST_REASONS, STACK_SIZE, Candidate
from lowtop.modules.sizes.charts import SizeCharts

# A larger sample is priced only when the previous one leaves too few candidates, as a rare size
# does. The last size bounds the cost of a stack, whatever the size of the catalogue.
SAMPLE_SIZES = (100, 500, 2500)
MIN_CANDIDATE_COUNT = 2 * STACK_SIZE


def find_candidates(
    session: Session,
    charts: SizeCharts,
    choices: Choices,
    history: History,
    brand_weights: Mapping[str, float],
    start_id: UUID,
    excluded_ids: Collection[UUID],
    now: datetime,
) -> list[Candidate]:
    size_keys = _list_size_keys(charts, choices)
    product_ids = sources.list_event_product_ids(session, choices, size_keys, now)
    visited_ids = set(excluded_ids)
    candidates: list[Candidate] = []
    for sample_size in SAMPLE_SIZES:
        product_ids |= sources.sample_product_ids(
            session, choices, brand_weights, start_id, sample_size
        )
        rows = load_card_offers(session, product_ids - visited_ids, charts, choices, now)
        visited_ids |= product_ids
        candidates += filter(None, (_build_candidate(row, choices, history) for row in rows))
        if len(candidates) >= MIN_CANDIDATE_COUNT:
            break
    return candidates


def _list_size_keys(charts: SizeCharts, choices: Choices) -> list[str] | None:
    """Return the user's size in every chart, or None when the category has no size preference."""
    size = choices.size
    if not (size.value if choices.category == Category.SNEAKERS else size.clothing_size):
        return None
    return list(set(chain.from_iterable(charts.resolve_preference(size).values())))


def _build_candidate(row: RowMapping, choices: Choices, history: History) -> Candidate | None:
    model_id = (row["brand"].lower(), row["model_key"])
    if not is_eligible(row, choices) or model_id in history.hidden_models:
        return None
    shown_price_cents = history.shown_prices.get(row["id"])
    if shown_price_cents is not None and row["price_cents"] >= shown_price_cents:
        return None
    return Candidate(
        product_id=row["id"],
        model_id=model_id,
        reason=_get_reason(row, choices, history),
        shop_price_cents=row["shop_price_cents"],
        shop_currency=row["shop_currency"],
    )


def _get_reason(row: RowMapping, choices: Choices, history: History) -> Reason:
    """Return the reason that matches the main interest, else the first that applies."""
    conditions = {
        Reason.PRICE_DROP: row["deal_date"] is not None,
        Reason.CHEAPER_THAN_LAST_SEEN: row["id"] in history.shown_prices,
        Reason.RELEASE: row["is_release"],
        Reason.RESTOCK: row["is_restocked"],
        Reason.LIKED_BRAND: row["brand"].lower() in history.positive_counts,
        Reason.FOLLOWED_BRAND: True,
    }
    reasons = [reason for reason, applies in conditions.items() if applies]
    interest_reasons = INTEREST_REASONS[choices.interest]
    return next((reason for reason in reasons if reason in interest_reasons), reasons[0])
