"""Product search: exact codes first, then whole-word matches, then prefix matches."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Subquery, Text, bindparam, cast, literal_column, select, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.identifiers import (
    list_embedded_codes,
    normalize_barcode,
    normalize_style_code,
)
from lowtop.modules.catalog.models import Barcode, Category, Product, ProductStyleCode
from lowtop.modules.catalog.search_query import (
    build_text_queries,
    list_fallback_queries,
    parse_search,
)
from lowtop.modules.offers.best_offers import build_ranking_parameters, list_priced_products
from lowtop.modules.offers.ranking import ZERO, Query, build_preferred_size_keys, select_best_offer
from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import Gender, SizePreference
from lowtop.shared.schemas import Page, get_next_cursor

# Two screens of the result grid.
PAGE_SIZE = 12
# How deep a shopper can page, and how many matches the size filter examines.
MAX_RESULT_COUNT = 1000
# How many of the most popular products are tried for each row before the text index is used.
POPULAR_PRODUCTS_PER_ROW = 60

_COLUMNS = (Product.id, Product.size_chart_id, Product.shop_count, Product.category, Product.gender)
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

# A source of matches, with the values of its parameters.
MatchSet = tuple[Subquery, dict[str, Any]]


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

    def find_product_ids(match_sets: Iterable[MatchSet]) -> list[UUID]:
        product_ids: dict[UUID, None] = {}
        for source, source_parameters in match_sets:
            statement = _select_matches(
                source,
                has_category=request.category is not None,
                has_gender=source_parameters.get("gender") is not None,
                is_available_only=request.is_available_only,
            )
            matches = session.connection().scalars(statement, parameters | source_parameters)
            product_ids.update(dict.fromkeys(matches))
            if len(product_ids) >= row_limit:
                break
        return list(product_ids)

    results = map(find_product_ids, _list_interpretations(session, request.text))
    fetched_ids = next(filter(None, results), [])[request.offset : row_limit]
    return Page(
        items=list_priced_products(
            session, fetched_ids[:PAGE_SIZE], charts, request.size, request.country, now
        ),
        next_cursor=get_next_cursor(request.offset, PAGE_SIZE, len(fetched_ids)),
    )


def _list_interpretations(session: Session, text: str) -> Iterator[Iterable[MatchSet]]:
    """Yield readings of `text`, strictest first, each as its sets of matches in ranking order."""
    if not text.strip():
        yield [(ALL_PRODUCTS, {})]
        return
    search = parse_search(session, text)
    yield chain(
        _list_code_matches([normalize_style_code(text)]),
        _list_text_matches(build_text_queries(search.words), search.gender),
    )
    yield _list_code_matches(list_embedded_codes(text))
    for text_query in list_fallback_queries(session, search.words):
        yield _list_text_matches([text_query], search.gender)


def _list_code_matches(codes: list[str]) -> Iterator[MatchSet]:
    for code in codes:
        if any(character.isdigit() for character in code):
            yield CODE_MATCHES, {"style_code": code, "barcode": normalize_barcode(code)}


def _list_text_matches(text_queries: list[str], named_gender: Gender | None) -> Iterator[MatchSet]:
    """`named_gender` ranks first but excludes nothing, since unisex shoes are stored as men's."""
    for gender in dict.fromkeys([named_gender, None]):
        for text_query in text_queries:
            yield POPULAR_TEXT_MATCHES, {"tsquery": text_query, "gender": gender}
            yield ALL_TEXT_MATCHES, {"tsquery": text_query, "gender": gender}


@cache
def _select_matches(
    source: Subquery, has_category: bool, has_gender: bool, is_available_only: bool
) -> Query:
    matches = select(source.c.id, source.c.size_chart_id, source.c.shop_count).order_by(
        source.c.shop_count.desc(), source.c.id.desc()
    )
    if has_category:
        matches = matches.where(source.c.category == bindparam("category"))
    if has_gender:
        matches = matches.where(source.c.gender == bindparam("gender"))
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
