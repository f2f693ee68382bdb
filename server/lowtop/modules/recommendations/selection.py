"""Selecting and ordering a stack from its candidates. No I/O."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from random import Random
from uuid import UUID

from lowtop.modules.recommendations.history import ModelId
from lowtop.modules.recommendations.models import Reason
from lowtop.modules.users.models import Interest

STACK_SIZE = 20

# A brand's weight is 1 plus this bonus times its share of the user's positive reactions.
MAX_BRAND_BONUS = 4
# Added to the share's denominator, so that a first like does not earn the whole bonus.
PRIOR_REACTION_COUNT = 4
INTEREST_WEIGHT = 5

INTEREST_REASONS: dict[Interest | None, set[Reason]] = {
    Interest.DEALS: {Reason.PRICE_DROP, Reason.CHEAPER_THAN_LAST_SEEN},
    Interest.RELEASES: {Reason.RELEASE},
    Interest.RESTOCKS: {Reason.RESTOCK},
    None: set(),
}


@dataclass(frozen=True)
class Candidate:
    product_id: UUID
    model_id: ModelId
    reason: Reason
    shop_price_cents: int
    shop_currency: str

    @property
    def brand(self) -> str:
        return self.model_id[0]


def compute_brand_weights(brands: Iterable[str], positive_counts: Counter[str]) -> dict[str, float]:
    counts = {brand: positive_counts[brand] for brand in brands}
    total_count = sum(counts.values()) + PRIOR_REACTION_COUNT
    return {brand: 1 + MAX_BRAND_BONUS * count / total_count for brand, count in counts.items()}


def select_candidates(
    candidates: Iterable[Candidate],
    brand_weights: Mapping[str, float],
    interest: Interest | None,
    card_count: int,
    random: Random,
) -> list[Candidate]:
    """Return up to `card_count` candidates in display order.

    Positions are apportioned by highest averages (Sainte-Laguë): first to a brand, then to a reason
    within it. The mix therefore follows the weights on every day, and `random` only breaks ties.
    """
    shuffled = sorted(candidates, key=lambda candidate: candidate.product_id)
    random.shuffle(shuffled)
    remaining = defaultdict(list)
    for candidate in shuffled:
        remaining[candidate.brand].append(candidate)

    brand_counts: Counter[str] = Counter()
    reason_counts: Counter[Reason] = Counter()
    model_counts: Counter[ModelId] = Counter()

    def get_brand_priority(brand: str) -> float:
        return brand_weights[brand] / (2 * brand_counts[brand] + 1)

    def get_candidate_priority(candidate: Candidate) -> float:
        weight = INTEREST_WEIGHT if candidate.reason in INTEREST_REASONS[interest] else 1
        reason_priority = weight / (2 * reason_counts[candidate.reason] + 1)
        return reason_priority / (2 * model_counts[candidate.model_id] + 1)

    selected: list[Candidate] = []
    while remaining and len(selected) < card_count:
        brand = max(remaining, key=get_brand_priority)
        candidate = max(remaining[brand], key=get_candidate_priority)
        remaining[brand].remove(candidate)
        if not remaining[brand]:
            del remaining[brand]
        selected.append(candidate)
        brand_counts[brand] += 1
        reason_counts[candidate.reason] += 1
        model_counts[candidate.model_id] += 1
    return selected
