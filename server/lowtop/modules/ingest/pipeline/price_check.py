"""Moves implausible prices from `size_updates` to the quarantine."""

from sqlalchemy import Uuid, bindparam, column, func, select, table, update

from lowtop.modules.ingest.errors import IssueCode
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.offers.models import Offer, OfferSize
from lowtop.modules.shops.models import Shop
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression
from lowtop.shared.money import get_minor_unit_scale

MAX_PRICE_RATIO = 5

_size_updates = table(
    "size_updates",
    column("product_id", Uuid),
    column("previous_price_cents"),
    column("reference_price_cents"),
)
_is_new_size = _size_updates.c.previous_price_cents.is_(None)
_new_products = select(_size_updates.c.product_id).where(_is_new_size).distinct().subquery()
# OFFSET 0 keeps the rate look-up at one per offer.
_offers = (
    select(
        Offer.id,
        Offer.product_id,
        build_rate_expression(Shop.currency, bindparam("currency"), bindparam("now")).label("rate"),
    )
    .join_from(Offer, Shop)
    .join(_new_products, _new_products.c.product_id == Offer.product_id)
    .offset(0)
    .subquery()
)
_medians = (
    select(
        _offers.c.product_id,
        func.percentile_cont(0.5)
        .within_group(build_converted_cents(OfferSize.price_cents, _offers.c.rate))
        .label("price_cents"),
    )
    .join_from(_offers, OfferSize, OfferSize.offer_id == _offers.c.id)
    .group_by(_offers.c.product_id)
    .subquery()
)
_SET_MEDIAN_REFERENCES = (
    update(_size_updates)
    .where(_is_new_size, _size_updates.c.product_id == _medians.c.product_id)
    .values(reference_price_cents=_medians.c.price_cents)
)

_IS_IMPLAUSIBLE = f"""(
    price_cents::bigint * {MAX_PRICE_RATIO} < reference_price_cents
    OR price_cents > reference_price_cents * {MAX_PRICE_RATIO}
)"""

# A changed price gets a new row, so that staff cannot accept one that they have not seen.
_DELETE_OUTDATED = f"""
    DELETE FROM quarantined_prices
    WHERE shop_id = :shop_id AND (product_id, size_key, price_cents) NOT IN (
        SELECT product_id, size_key, price_cents FROM size_updates WHERE {_IS_IMPLAUSIBLE}
    )
"""

_QUARANTINE = f"""
    WITH implausible AS (DELETE FROM size_updates WHERE {_IS_IMPLAUSIBLE} RETURNING *),
    hidden AS (
        UPDATE offer_sizes SET is_hidden = true
        FROM implausible JOIN offers USING (product_id)
        WHERE offers.shop_id = :shop_id AND offer_id = offers.id
            AND offer_sizes.size_key = implausible.size_key AND NOT offer_sizes.is_hidden
    ),
    quarantined AS (
        INSERT INTO quarantined_prices (
            shop_id, product_id, size_key, price_cents, reference_price_cents, status, is_preorder,
            url, detected_at
        )
        SELECT
            :shop_id, product_id, size_key, price_cents, reference_price_cents, status, is_preorder,
            url, :now
        FROM implausible
        ON CONFLICT (shop_id, product_id, size_key) DO UPDATE
        SET status = excluded.status, is_preorder = excluded.is_preorder, url = excluded.url
    )
    INSERT INTO staged_issues
    SELECT row_number, false, '{IssueCode.QUARANTINED_PRICE}',
        format(
            'Price %s differs from %s %s by more than a factor of {MAX_PRICE_RATIO}. '
                'The size is hidden until the price is accepted or corrected.',
            trim_scale(price_cents::numeric / :scale),
            CASE WHEN previous_price_cents IS NULL
                THEN 'the product''s median' ELSE 'the previous price' END,
            trim_scale(reference_price_cents::numeric / :scale)
        )
    FROM implausible
"""


def quarantine_implausible_prices(context: RunContext) -> int:
    """Hide each size whose price is too far from its reference, and return their count."""
    currency = context.shop.currency
    context.session.execute(_SET_MEDIAN_REFERENCES, {"currency": currency, "now": context.now})
    context.execute(_DELETE_OUTDATED)
    return context.execute(_QUARANTINE, scale=get_minor_unit_scale(currency)).rowcount
