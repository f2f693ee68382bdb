"""What staff would have entered: journal articles, and releases that no shop lists yet."""

from datetime import datetime, timedelta
from pathlib import Path
from urllib.parse import quote

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from lowtop.modules.admin.corrections import NewRelease, create_release
from lowtop.modules.articles.models import Article
from lowtop.modules.articles.service import create_article
from lowtop.modules.catalog.models import Category, Product
from lowtop.modules.sizes.schemas import Gender
from lowtop.shared.clock import get_madrid_date

ARTICLE_DIRECTORY = Path(__file__).with_name("demo_articles")
# Newest first. Each name is that of a Markdown file and of a cover in the stand-in.
ARTICLE_NAMES = ("real-discount", "sizes", "release-day", "box-label", "buying-abroad", "alerts")
ARTICLE_INTERVAL = timedelta(days=4)

# Days until release, brand, model, colourway, style code, silhouette.
RELEASES = (
    (1, "New Balance", "990v6", "Olive Sand Orange", "M990OS6", "runner"),
    (9, "adidas", "Samba OG", "Purple Cream Gum", "JR0991", "terrace"),
    (23, "Nike", "Dunk High", "Sail Pine Green", "IB7746-133", "highTop"),
)


def seed_content(session: Session, now: datetime, stand_in_url: str) -> None:
    """Add the articles to an empty journal, and keep the releases in the future."""
    artwork_url = f"{stand_in_url}/artwork"
    if not session.scalar(select(exists().select_from(Article))):
        seed_articles(session, now, artwork_url)
    seed_releases(session, now, artwork_url)


def seed_articles(session: Session, now: datetime, artwork_url: str) -> None:
    for index, name in enumerate(ARTICLE_NAMES):
        text = (ARTICLE_DIRECTORY / f"{name}.md").read_text(encoding="utf-8")
        heading, summary, body = text.format(artwork_url=artwork_url).split("\n\n", 2)
        published_at = now - timedelta(days=1) - index * ARTICLE_INTERVAL
        article = create_article(session, heading.removeprefix("# "), published_at)
        article.summary = summary
        article.body = body
        article.cover_url = f"{artwork_url}/{name}.svg"
        article.published_at = published_at


def seed_releases(session: Session, now: datetime, artwork_url: str) -> None:
    today = get_madrid_date(now)
    for day_count, brand, model, colourway, style_code, silhouette in RELEASES:
        release = NewRelease(
            brand=brand,
            model=model,
            colourway=colourway,
            style_code=style_code,
            category=Category.SNEAKERS,
            gender=Gender.MEN,
            release_date=today + timedelta(days=day_count),
            image_url=f"{artwork_url}/{silhouette}/{quote(colourway)}.svg",
        )
        product = session.scalar(select(Product).filter_by(style_code=style_code))
        if product is None:
            create_release(session, release, now)
        elif product.release_date and product.release_date < today:
            product.release_date = release.release_date
