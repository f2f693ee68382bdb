"""The statements behind the Deals list.

A page is read in index order and stops at its last row, so its cost depends on the page size and
on how selective the filters are, not on the size of the catalogue.
"""

from typing import Any

from sqlalchemy import (
    BigInteger,
    BindParameter,
    Boolean,
    ColumnElement,
    Date,
    Integer,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    not_,
    or_,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.service import SUMMARY_COLUMNS
from lowtop.modules.deals.models import Deal
from lowtop.modules.offers.models import Offer, OfferSize
from lowtop.modules.offers.ranking import COUNTRY, NOW, ONE, SIZE_KEYS_BY_CHART, Query
from lowtop.modules.shops.models import Shop, ShopDestination
from lowtop.modules.shops.rates import build_converted_cents, build_rate_expression

PAGE_SIZE = 20


def _select_parameter(parameter: BindParameter[Any]) -> ColumnElement[Any]:
    """Hide a value from the planner, so that one cached plan serves every request.

    Planning for given values takes longer than running, and misjudges a day that is newer than the
    table's statistics.
    """
    return cast(select(parameter).scalar_subquery(), parameter.type)


CATEGORIES = _select_parameter(bindparam("categories", type_=ARRAY(Text)))
IS_SIZE_FILTERED = _select_parameter(bindparam("is_size_filtered", type_=Boolean))
REQUESTED_SIZE_KEYS = _select_parameter(SIZE_KEYS_BY_CHART)
DEAL_DATE = _select_parameter(bindparam("deal_date", type_=Date))
CURSOR = tuple_(
    _select_parameter(bindparam("cursor_drop_ppm", type_=Integer)),
    _select_parameter(bindparam("cursor_offer_id", type_=BigInteger)),
)


def _select_shop_ids() -> ColumnElement[Any]:
    """The shops that ship to the country and are not stale, or NULL when there is none."""
    shop_ids = (
        select(func.array_agg(Shop.id))
        .join(ShopDestination)
        .where(ShopDestination.country == COUNTRY, Shop.fresh_until > NOW)
        .correlate(None)
    )
    return cast(shop_ids.scalar_subquery(), ARRAY(Integer))


def _build_shop_filter() -> ColumnElement[bool]:
    # The first condition is evaluated once, and skips the scan when no shop qualifies.
    return and_(_select_shop_ids().is_not(None), Deal.shop_id == any_(_select_shop_ids()))


def _build_size_match(deal: type[Deal]) -> ColumnElement[bool]:
    """Whether the deal is in the requested size; NULL when no size is requested for its chart."""
    return REQUESTED_SIZE_KEYS.op("->")(deal.size_chart_id).bool_op("?")(deal.size_key)


def _build_size_filter(deal: type[Deal]) -> ColumnElement[bool]:
    return or_(not_(IS_SIZE_FILTERED), _build_size_match(deal).is_not(False))


def _build_availability_filter(deal: type[Deal]) -> ColumnElement[bool]:
    """A quarantined price hides a size without a recorded change, so this is tested on reading."""
    is_available = select(
        and_(OfferSize.is_available, OfferSize.price_cents == deal.new_price_cents)
    ).where(OfferSize.offer_id == deal.offer_id, OfferSize.size_key == deal.size_key)
    return is_available.correlate_except(OfferSize).scalar_subquery()


def _build_visibility_filter(deal: type[Deal]) -> ColumnElement[bool]:
    """For the deals of one offer. `+ 0` keeps their look-up on the primary key."""
    is_of_the_day = deal.deal_date + literal_column("0") == DEAL_DATE
    return and_(is_of_the_day, _build_size_filter(deal), _build_availability_filter(deal))


def _select_page_keys() -> Select[int, int]:
    """The offers of one page, each with its largest fall among the sizes that can be bought."""
    sibling = aliased(Deal)
    is_largest_fall = (
        select(sibling.drop_ppm == Deal.drop_ppm)
        .where(
            sibling.offer_id == Deal.offer_id,
            _build_visibility_filter(sibling),
        )
        .order_by(sibling.drop_ppm.desc())
        .limit(ONE)
        .correlate(Deal)
    )
    return (
        select(Deal.drop_ppm, Deal.offer_id)
        .where(
            Deal.deal_date == DEAL_DATE,
            tuple_(Deal.drop_ppm, Deal.offer_id) < CURSOR,
            cast(Deal.category, Text) == any_(CATEGORIES),
            _build_shop_filter(),
            _build_size_filter(Deal),
        )
        .group_by(Deal.drop_ppm, Deal.offer_id)
        .having(is_largest_fall.scalar_subquery())
        .order_by(Deal.drop_ppm.desc(), Deal.offer_id.desc())
        .limit(literal_column(str(PAGE_SIZE + 1)))
    )


def _select_page() -> Query:
    page = _select_page_keys().subquery("page")
    deal = aliased(Deal)
    fall = (
        select(
            deal.old_price_cents,
            deal.new_price_cents,
            func.array_agg(deal.size_key).label("size_keys"),
        )
        .where(
            deal.offer_id == page.c.offer_id,
            deal.drop_ppm == page.c.drop_ppm,
            _build_visibility_filter(deal),
        )
        .group_by(deal.old_price_cents, deal.new_price_cents)
        .order_by(func.bool_or(_build_size_match(deal)).desc(), deal.new_price_cents)
        .limit(ONE)
        .lateral("fall")
    )
    listing = (
        select(
            *SUMMARY_COLUMNS,
            Shop.slug.label("shop_slug"),
            Shop.name.label("shop_name"),
            Shop.currency.label("shop_currency"),
            ShopDestination.display_currency,
            build_rate_expression(Shop.currency, ShopDestination.display_currency, NOW).label(
                "rate"
            ),
        )
        .join_from(Offer, Product)
        .join_from(Offer, Shop)
        .join(ShopDestination)
        .where(Offer.id == page.c.offer_id, ShopDestination.country == COUNTRY)
        .limit(ONE)
        .lateral("listing")
    )
    return (
        select(
            page,
            fall,
            listing,
            build_converted_cents(fall.c.old_price_cents, listing.c.rate).label("old_converted"),
            build_converted_cents(fall.c.new_price_cents, listing.c.rate).label("new_converted"),
        )
        .join_from(page, fall, true())
        .join(listing, true())
        .order_by(page.c.drop_ppm.desc(), page.c.offer_id.desc())
    )


LATEST_DATE_QUERY = (
    select(Deal.deal_date)
    .where(Deal.deal_date <= DEAL_DATE, _build_shop_filter(), _build_availability_filter(Deal))
    .order_by(Deal.deal_date.desc())
    .limit(ONE)
)
PAGE_QUERY = _select_page()
