"""The definition of "best price". Every price that is shown or tested is composed from here.

Each argument is a SQL expression: a bound parameter, or a column of the enclosing query when the
result is used through `.lateral()`. Building a statement costs more than running it, so callers on
a hot path build theirs once, from the parameters below.
"""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.sql.selectable import LateralFromClause

from lowtop.modules.offers.models import ANY_COUNTRY, Offer, OfferSize
from lowtop.modules.shops.models import Shop, ShopDestination
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression

Expression = SQLColumnExpression[Any]
Query = Select[*tuple[Any, ...]]

COUNTRY = bindparam("country", type_=Text)
NOW = bindparam("now", type_=DateTime(timezone=True))
# The result of `SizeCharts.resolve_preference`.
SIZE_KEYS_BY_CHART = bindparam("size_keys_by_chart", type_=JSONB)

ONE = literal_column("1", Integer)
ZERO = literal_column("0", Integer)


def build_preferred_size_keys(size_chart_id: Expression) -> ColumnElement[Any]:
    """The user's size keys in a chart, as `size_keys` for the functions below."""
    json_array = SIZE_KEYS_BY_CHART.op("->")(size_chart_id)
    # As a subquery it runs once for each product, not once for each of its offer sizes.
    size_keys = select(func.convert_json_to_text_array(json_array)).correlate_except(None)
    return cast(size_keys.scalar_subquery(), ARRAY(Text))


def build_single_size_keys(size_key: Expression) -> ColumnElement[Any]:
    """One nullable size key, as `size_keys` for the functions below."""
    return func.string_to_array(size_key, literal_column("''"), type_=ARRAY(Text))


def build_size_filter(size_key: Expression, size_keys: Expression) -> ColumnElement[bool]:
    """`size_keys` is a text array, or NULL for any size."""
    return or_(size_keys.is_(None), size_key == any_(size_keys))


def select_shop_offers(
    product_id: Expression, country: Expression, now: SQLColumnExpression[datetime]
) -> LateralFromClause:
    """The product's offers from shops that ship to `country` and are not stale."""
    offer_cost = func.coalesce(
        Offer.delivery_costs.op("->>")(country),
        Offer.delivery_costs.op("->>")(literal_column(f"'{ANY_COUNTRY}'")),
    )
    return (
        select(
            Offer.id.label("offer_id"),
            Shop.id.label("shop_id"),
            Shop.slug.label("shop_slug"),
            Shop.name.label("shop_name"),
            Shop.currency.label("shop_currency"),
            Shop.last_success_at.label("checked_at"),
            ShopDestination.display_currency.label("currency"),
            build_rate_expression(Shop.currency, ShopDestination.display_currency, now).label(
                "rate"
            ),
            func.coalesce(
                cast(offer_cost, ShopDestination.delivery_cents.type),
                ShopDestination.delivery_cents,
            ).label("shop_delivery_cents"),
        )
        .join_from(Offer, Shop)
        .join(ShopDestination)
        .where(
            Offer.product_id == product_id,
            ShopDestination.country == country,
            Shop.fresh_until > now,
        )
        .correlate_except(Offer, Shop, ShopDestination)
        # OFFSET 0 stops PostgreSQL from inlining the subquery and repeating the rate look-up.
        .offset(ZERO)
        .lateral()
    )


def build_ranking_order(
    offer: LateralFromClause, shop_price_cents: Expression
) -> list[ColumnElement[Any]]:
    """Price (no rate last), then delivery cost (unpublished last), then shop name."""
    return [
        build_converted_cents(shop_price_cents, offer.c.rate).nulls_last(),
        build_converted_cents(offer.c.shop_delivery_cents, offer.c.rate).nulls_last(),
        func.lower(offer.c.shop_name),
        offer.c.shop_id,
    ]


def select_best_offer(
    product_id: Expression,
    size_keys: Expression,
    country: Expression = COUNTRY,
    now: SQLColumnExpression[datetime] = NOW,
) -> Query:
    """At most one row: the best available offer size, and how many shops have one.

    `price_cents`, `delivery_cents` and `currency` are in the country's display currency, and the
    `shop_` columns in the shop's own.
    """
    offer = select_shop_offers(product_id, country, now)
    size = (
        select(OfferSize)
        .where(
            OfferSize.offer_id == offer.c.offer_id,
            OfferSize.is_available,
            build_size_filter(OfferSize.size_key, size_keys),
        )
        .order_by(OfferSize.price_cents, OfferSize.size_key)
        .limit(ONE)
        .correlate_except(OfferSize)
        .lateral()
    )
    return (
        select(
            offer.c.offer_id,
            offer.c.shop_id,
            offer.c.shop_slug,
            offer.c.shop_name,
            offer.c.shop_currency,
            offer.c.currency,
            size.c.size_key,
            size.c.status,
            size.c.is_preorder,
            size.c.url,
            size.c.price_cents.label("shop_price_cents"),
            build_converted_cents(size.c.price_cents, offer.c.rate).label("price_cents"),
            build_converted_cents(offer.c.shop_delivery_cents, offer.c.rate).label(
                "delivery_cents"
            ),
            func.count().over().label("shop_count"),
        )
        .join_from(offer, size, true())
        .where(offer.c.rate.is_not(None))
        .order_by(*build_ranking_order(offer, size.c.price_cents))
        .limit(ONE)
        .correlate_except(offer, size)
    )
