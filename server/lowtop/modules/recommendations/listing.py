"""A stored stack as the API returns it: the same products all day, at their current prices."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import RowMapping
from sqlalchemy.orm import Session

from lowtop.modules.deals.models import PARTS_PER_MILLION
from lowtop.modules.offers.best_offers import build_best_offer
from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.recommendations.choices import Choices
from lowtop.modules.recommendations.models import Reaction, Reason, RecommendationCard
from lowtop.modules.recommendations.pricing import is_eligible, load_card_offers
from lowtop.modules.recommendations.schemas import CardPriceDrop, FeedCard
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.shared.clock import get_madrid_date


def build_feed_cards(
    session: Session,
    cards: Sequence[RecommendationCard],
    charts: SizeCharts,
    choices: Choices,
    local_date: date,
    now: datetime,
) -> list[FeedCard]:
    """Leave out each unanswered card that can no longer be bought."""
    rows = load_card_offers(session, [card.product_id for card in cards], charts, choices, now)
    rows_by_product_id = {row["id"]: row for row in rows}
    sized_chart_ids = charts.resolve_preference(choices.size).keys()
    feed_cards = []
    for card in cards:
        row = rows_by_product_id[card.product_id]
        if card.reaction == Reaction.NONE and not is_eligible(row, choices):
            continue
        best_offer = build_best_offer(row, charts)
        product = PricedProduct.model_validate(
            {
                **row,
                "best_offer": best_offer,
                "is_size_applied": row["size_chart_id"] in sized_chart_ids,
            }
        )
        feed_cards.append(
            FeedCard(
                id=card.id,
                product_id=card.product_id,
                offer_id=best_offer.offer_id if best_offer else None,
                date=local_date,
                reaction=card.reaction,
                reason=_get_current_reason(card, row),
                product=product,
                price_drop=_build_price_drop(row, now),
            )
        )
    return feed_cards


def _get_current_reason(card: RecommendationCard, row: RowMapping) -> Reason:
    """Return the stored reason, unless it is about a price that no longer holds."""
    has_same_or_lower_price = (
        row["shop_currency"] == card.shop_currency
        and row["shop_price_cents"] <= card.shop_price_cents
    )
    has_ended = {
        Reason.PRICE_DROP: row["deal_date"] is None,
        Reason.CHEAPER_THAN_LAST_SEEN: not has_same_or_lower_price,
    }
    return Reason.FOLLOWED_BRAND if has_ended.get(card.reason) else card.reason


def _build_price_drop(row: RowMapping, now: datetime) -> CardPriceDrop | None:
    if row["deal_date"] is None:
        return None
    return CardPriceDrop(
        old_price_cents=row["old_price_cents"],
        drop_pct=row["drop_ppm"] * 100 / PARTS_PER_MILLION,
        is_today=row["deal_date"] == get_madrid_date(now),
    )
