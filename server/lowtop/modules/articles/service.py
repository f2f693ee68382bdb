"""Reading the journal, and creating its articles."""

import re
from collections.abc import Sequence
from datetime import datetime
from itertools import count
from math import ceil
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lowtop.modules.articles.images import resolve_image_url
from lowtop.modules.articles.markdown import build_blocks, list_product_references
from lowtop.modules.articles.models import Article
from lowtop.modules.articles.schemas import ArticleSummary, Block
from lowtop.modules.catalog.identifiers import normalize_style_code
from lowtop.modules.catalog.models import Product, ProductStyleCode
from lowtop.modules.offers.best_offers import list_priced_products
from lowtop.modules.sizes.charts import SizeCharts, build_slug
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.shared.errors import NotFoundError
from lowtop.shared.schemas import Page, get_next_cursor

PAGE_SIZE = 20
WORDS_PER_MINUTE = 200
MAX_SLUG_LENGTH = 80
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def list_published_articles(
    session: Session, offset: int, public_url: str, now: datetime
) -> Page[ArticleSummary]:
    articles = session.scalars(
        select(Article)
        .where(Article.published_at <= now)
        .order_by(Article.published_at.desc(), Article.slug)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return Page(
        items=[build_summary(article, public_url) for article in articles[:PAGE_SIZE]],
        next_cursor=get_next_cursor(offset, PAGE_SIZE, len(articles)),
    )


def get_published_article(session: Session, slug: str, now: datetime) -> Article:
    article = session.scalar(
        select(Article).where(Article.slug == slug, Article.published_at <= now)
    )
    if article is None:
        raise NotFoundError("article_not_found", f"No published article has the slug {slug}.")
    return article


def build_summary(article: Article, public_url: str) -> ArticleSummary:
    return ArticleSummary(
        id=article.id,
        slug=article.slug,
        title=article.title,
        summary=article.summary,
        cover_url=resolve_image_url(article.cover_url or "", public_url),
        published_at=article.published_at or article.updated_at,
        reading_minutes=max(1, ceil(len(article.body.split()) / WORDS_PER_MINUTE)),
    )


def build_body(
    session: Session,
    markdown: str,
    *,
    charts: SizeCharts,
    size: SizePreference,
    country: str,
    public_url: str,
    now: datetime,
) -> list[Block]:
    """Return the blocks of `markdown`, with each named product priced for `size` and `country`."""
    product_ids = resolve_references(session, list_product_references(markdown))
    products = list_priced_products(session, list(product_ids.values()), charts, size, country, now)
    return build_blocks(markdown, dict(zip(product_ids, products, strict=True)), public_url)


def resolve_references(session: Session, references: Sequence[str]) -> dict[str, UUID]:
    """Map each style code or product id that is known to its current product."""
    current_id = func.coalesce(Product.merged_into_id, Product.id)
    by_code = session.execute(
        select(ProductStyleCode.code, current_id)
        .join(Product)
        .where(ProductStyleCode.code.in_(map(normalize_style_code, references)))
        # Where two brands share a code, the product with more shops is read last and wins.
        .order_by(Product.shop_count)
    )
    by_id = session.execute(
        select(Product.id, current_id).where(
            Product.id.in_([UUID(text) for text in references if UUID_PATTERN.fullmatch(text)])
        )
    )
    known_ids = {normalize_style_code(str(key)): value for key, value in [*by_code, *by_id]}
    return {
        reference: product_id
        for reference in references
        if (product_id := known_ids.get(normalize_style_code(reference)))
    }


def create_article(session: Session, title: str, now: datetime) -> Article:
    """Add an empty draft whose slug is the title's, numbered when that one is taken."""
    base_slug = build_slug(title)[:MAX_SLUG_LENGTH].strip("-") or "article"
    # Serialises two editors who choose the same title at the same time.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(base_slug))))
    taken = set(session.scalars(select(Article.slug).where(Article.slug.startswith(base_slug))))
    slugs = (base_slug if number == 1 else f"{base_slug}-{number}" for number in count(1))
    slug = next(slug for slug in slugs if slug not in taken)
    article = Article(slug=slug, title=title, summary="", body="", updated_at=now)
    session.add(article)
    session.flush()
    return article
