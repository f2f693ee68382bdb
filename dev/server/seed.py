"""The demo data: 90 days of the stand-in's feeds, replayed through the real ingest."""

from datetime import date, datetime, time

from pydantic import BaseModel, TypeAdapter
from rich.console import Console
from rich.progress import track
from sqlalchemy import select, text

from lowtop.migration import migrate_database
from lowtop.modules.shops.models import Shop
from lowtop.modules.shops.service import record_feed_success
from lowtop.shared.clock import MADRID
from lowtop.shared.database import SessionFactory, create_database_engine, create_session_factory

from .demo_content import seed_content
from .stand_in import http_client, import_shops_and_rates, ingest_url, rewrite_stand_in_urls

FEED_PUBLICATION_TIME = time(5, tzinfo=MADRID)
RUNS_PER_ANALYZE = 100


class DatedFeed(BaseModel):
    shop: str
    date: date
    url: str


def replay_feeds(session_factory: SessionFactory, stand_in_url: str, now: datetime) -> None:
    """Ingest the feeds that each shop published after its last successful run."""
    response = http_client.get(f"{stand_in_url}/feed-history").raise_for_status()
    history = TypeAdapter(list[DatedFeed]).validate_json(response.content)
    with session_factory() as session:
        last_success_times = {
            shop.slug: shop.last_success_at for shop in session.scalars(select(Shop))
        }
    runs = []
    for feed in history:
        published_at = min(datetime.combine(feed.date, FEED_PUBLICATION_TIME), now)
        last_success_at = last_success_times[feed.shop]
        if last_success_at is None or last_success_at < published_at:
            runs.append((feed, published_at))

    progress = track(runs, "Replaying feeds", console=Console(stderr=True), transient=True)
    for run_number, (feed, published_at) in enumerate(progress, start=1):
        with session_factory.begin() as session:
            session.execute(text("SET LOCAL synchronous_commit = off"))
            ingest_url(session, feed.shop, feed.url, published_at)
            # The tables grow faster than autovacuum refreshes the planner's statistics.
            if run_number % RUNS_PER_ANALYZE == 0:
                session.execute(text("ANALYZE"))

    with session_factory.begin() as session:
        # Each shop's current feed equals the last one that was replayed.
        demo_slugs = {feed.shop for feed in history}
        for shop in session.scalars(select(Shop).where(Shop.slug.in_(demo_slugs))):
            record_feed_success(shop, now)
        session.execute(text("ANALYZE"))


def seed_database(database_url: str, stand_in_url: str, now: datetime) -> None:
    """Migrate the database and add the demo data that it lacks. A repeated call adds nothing."""
    migrate_database(database_url)
    engine = create_database_engine(database_url)
    session_factory = create_session_factory(engine)
    try:
        with session_factory.begin() as session:
            rewrite_stand_in_urls(session, stand_in_url)
            import_shops_and_rates(session, stand_in_url, now)
        replay_feeds(session_factory, stand_in_url, now)
        with session_factory.begin() as session:
            seed_content(session, now, stand_in_url)
    finally:
        engine.dispose()
