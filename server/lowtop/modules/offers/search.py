"""Product search: exact codes first, then whole-word matches, then prefix matches."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Text, bindparam, cast, literal_column, select, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from lowtop.modules.catalog.identifiers import normalize_barcode, normalize_style_code
from lowtop.modules.catalog.models import Barcode, Category, Product, ProductStyleCode
from lowtop.modules.catalog.search_query import build_text_query
from lowtop.modules.offers.best_offers import build_ranking_parameters, list_priced_products
from lowtop.modules.offers.ranking import Query, build_preferred_size_keys, select_best_offer
from lowtop.modules.offers.schemas import PricedProduct
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.shared.schemas import Page, get_next_cursor

# Two screens of the result grid.
PAGE_SIZE = 12
# How deep a shopper can page, and how many matches the size filter examines.
MAX_RESULT_COUNT = 1000

_PRODUCT_IDS_BY_CODE = (
    select(ProductStyleCode.product_id)
    .where(ProductStyleCode.code == bindparam("style_code"))
    .union_all(select(Barcode.product_id).where(Barcode.code == bindparam("barcode")))
)
HAS_CODE = Product.id.in_(_PRODUCT_IDS_BY_CODE)
MATCHES_TEXT = Product.search_vector.bool_op("@@")(cast(bindparam("tsquery", type_=Text), TSQUERY))
IS_ANY_PRODUCT = true()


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
    for condition, condition_parameters in _list_match_tiers(session, request.text):
        statement = _select_matches(condition, bool(request.category), request.is_available_only)
        matches = session.connection().scalars(statement, parameters | condition_parameters)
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


def _list_match_tiers(
    session: Session, text: str
) -> Iterator[tuple[ColumnElement[bool], dict[str, Any]]]:
    """Yield the conditions in ranking order, each with its parameters."""
    if not text.strip():
        yield IS_ANY_PRODUCT, {}
        return
    code = normalize_style_code(text)
    if any(character.isdigit() for character in code):
        yield HAS_CODE, {"style_code": code, "barcode": normalize_barcode(code)}
    if text_query := build_text_query(session, text):
        yield MATCHES_TEXT, {"tsquery": text_query.whole_words}
        yield MATCHES_TEXT, {"tsquery": text_query.prefixes}


@cache
def _select_matches(
    condition: ColumnElement[bool], has_category: bool, is_available_only: bool
) -> Query:
    row_limit = bindparam("row_limit", type_=Integer)
    matches = (
        select(Product.id, Product.size_chart_id, Product.shop_count)
        .where(condition, Product.merged_into_id.is_(None))
        .order_by(Product.shop_count.desc(), Product.id.desc())
    )
    if has_category:
        matches = matches.where(Product.category == bindparam("category"))
    if not is_available_only:
        return matches.limit(row_limit)

    match = matches.limit(literal_column(str(MAX_RESULT_COUNT))).subquery()
    best_offer = select_best_offer(
        match.c.id, build_preferred_size_keys(match.c.size_chart_id)
    ).lateral()
    return (
        select(match.c.id)
        .join_from(match, best_offer, true())
        .order_by(match.c.shop_count.desc(), match.c.id.desc())
        .limit(row_limit)
    )
