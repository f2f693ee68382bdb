"""Product search: exact codes first, then whole-word matches, then prefix matches."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Subquery, Text, bindparam, cast, literal_column, select, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.identifiers import normalize_barcode, normalize_style_code
from lowtop.modules.catalog.models import Barcode, Category, Product, ProductStyleCode
from lowtop.modules.catalog.search_query import build_text_queries
from lowtop.modules.offers.best_offers import build_ranking_parameters, list_priced_products
from lowtop.modules.offers.ranking import ZERO, Query, build_preferred_size_keys, select_best_offer
from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.shared.schemas import Page, get_next_cursor

# Two screens of the result grid.
PAGE_SIZE = 12
# How deep a shopper can page, and how many matches the size filter examines.
MAX_RESULT_COUNT = 1000
# How many of the most popular products are tried for each row before the text index is used.
POPULAR_PRODUCTS_PER_ROW = 60

_COLUMNS = (Product.id, Product.size_chart_id, Product.shop_count, Product.category)
_ROW_LIMIT = bindparam("row_limit", type_=Integer)
_IS_CURRENT = Product.merged_into_id.is_(None)
_TSQUERY = cast(bindparam("tsquery", type_=Text), TSQUERY)
_PRODUCT_IDS_BY_CODE = (
    select(ProductStyleCode.product_id)
    .where(ProductStyleCode.code == bindparam("style_code"))
    .union_all(select(Barcode.product_id).where(Barcode.code == bindparam("barcode")))
)
_POPULAR = (
    select(*_COLUMNS, Product.search_vector)
    .where(_IS_CURRENT)
    .order_by(Product.shop_count.desc(), Product.id.desc())
    .limit(_ROW_LIMIT * POPULAR_PRODUCTS_PER_ROW)
    .subquery()
)

ALL_PRODUCTS = select(*_COLUMNS).where(_IS_CURRENT).subquery()
CODE_MATCHES = select(*_COLUMNS).where(_IS_CURRENT, Product.id.in_(_PRODUCT_IDS_BY_CODE)).subquery()
# A common word fills a page from the popular products, and a rare one has few index entries. The
# planner cannot tell which a query is, and reads the whole table when it guesses wrong, so both
# plans are fixed (by LIMIT and OFFSET) and tried in turn.
POPULAR_TEXT_MATCHES = (
    select(_POPULAR).where(_POPULAR.c.search_vector.bool_op("@@")(_TSQUERY)).subquery()
)
ALL_TEXT_MATCHES = (
    select(*_COLUMNS)
    .where(_IS_CURRENT, Product.search_vector.bool_op("@@")(_TSQUERY))
    .offset(ZERO)
    .subquery()
)


@dataclass(frozen=True)
class SearchRequest:
    text: str
    category: Category | None
    is_available_only: bool
    size: SizePreference
    country: str
    offset: int


def search_products(
    session: Session, request: SearchRequest, charts: SizeCharts, now: datetime
) -> Page[PricedProduct]:
    """An empty `request.text` lists the products that most shops carry."""
    row_limit = min(request.offset + PAGE_SIZE + 1, MAX_RESULT_COUNT)
    parameters = {
        **build_ranking_parameters(charts, request.size, request.country, now),
        "category": request.category,
        "row_limit": row_limit,
    }
    product_ids: dict[UUID, None] = {}
    for source, source_parameters in _list_match_sources(session, request.text):
        statement = _select_matches(source, bool(request.category), request.is_available_only)
        matches = session.connection().scalars(statement, parameters | source_parameters)
        product_ids.update(dict.fromkeys(matches))
        if len(product_ids) >= row_limit:
            break

    fetched_ids = list(product_ids)[request.offset : row_limit]
    return Page(
        items=list_priced_products(
            session, fetched_ids[:PAGE_SIZE], charts, request.size, request.country, now
        ),
        next_cursor=get_next_cursor(request.offset, PAGE_SIZE, len(fetched_ids)),
    )


def _list_match_sources(session: Session, text: str) -> Iterator[tuple[Subquery, dict[str, Any]]]:
    """Yield the sets of matches in ranking order, each with its parameters."""
    if not text.strip():
        yield ALL_PRODUCTS, {}
        return
    code = normalize_style_code(text)
    if any(character.isdigit() for character in code):
        yield CODE_MATCHES, {"style_code": code, "barcode": normalize_barcode(code)}
    for text_query in build_text_queries(session, text):
        yield POPULAR_TEXT_MATCHES, {"tsquery": text_query}
        yield ALL_TEXT_MATCHES, {"tsquery": text_query}


@cache
def _select_matches(source: Subquery, has_category: bool, is_available_only: bool) -> Query:
    matches = select(source.c.id, source.c.size_chart_id, source.c.shop_count).order_by(
        source.c.shop_count.desc(), source.c.id.desc()
    )
    if has_category:
        matches = matches.where(source.c.category == bindparam("category"))
    if not is_available_only:
        return matches.limit(_ROW_LIMIT)

    match = matches.limit(literal_column(str(MAX_RESULT_COUNT))).subquery()
    best_offer = select_best_offer(
        match.c.id, build_preferred_size_keys(match.c.size_chart_id)
    ).lateral()
    return (
        select(match.c.id)
        .join_from(match, best_offer, true())
        .order_by(match.c.shop_count.desc(), match.c.id.desc())
        .limit(_ROW_LIMIT)
    )
