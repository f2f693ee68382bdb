"""Loading the stand-in's files through the server's own import and ingest code."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from sqlalchemy import Text, func, select, update
from sqlalchemy.orm import Session

from lowtop.modules.ingest.schemas import FeedRunReport
from lowtop.modules.ingest.service import ingest_feed
from lowtop.modules.shops.config import read_shop_configs
from lowtop.modules.shops.models import Shop
from lowtop.modules.shops.rates import save_rates
from lowtop.modules.shops.rates_file import read_reference_rates
from lowtop.modules.shops.service import save_shop
from lowtop.shared.database import Base

PRIMARY_SHOP_SLUG = "kerbside"

http_client = httpx.Client(trust_env=False, timeout=30)


@contextmanager
def download_file(url: str) -> Iterator[Path]:
    with TemporaryDirectory() as directory:
        path = Path(directory, Path(httpx.URL(url).path).name)
        path.write_bytes(http_client.get(url).raise_for_status().content)
        yield path


def import_shops_and_rates(session: Session, stand_in_url: str, now: datetime) -> None:
    with download_file(f"{stand_in_url}/shops.toml") as path:
        for config in read_shop_configs(path):
            save_shop(session, config)
    with download_file(f"{stand_in_url}/rates.xml") as path:
        save_rates(session, read_reference_rates(path), now)


def ingest_url(session: Session, shop_slug: str, url: str, now: datetime) -> FeedRunReport:
    with download_file(url) as path:
        report = ingest_feed(session, shop_slug, path, now)
    if not report.is_successful:
        raise RuntimeError(f"ingest of {url} was refused: {report.message} {report.issue_counts}")
    return report


def rewrite_stand_in_urls(session: Session, stand_in_url: str) -> None:
    """Point stored links at `stand_in_url`, if the data was seeded under another address."""
    site_url = session.scalar(select(Shop.site_url).where(Shop.slug == PRIMARY_SHOP_SLUG))
    previous_url = site_url and site_url.removesuffix(f"/shops/{PRIMARY_SHOP_SLUG}")
    if not previous_url or previous_url == stand_in_url:
        return
    for table in Base.metadata.sorted_tables:
        for column in table.columns:
            if isinstance(column.type, Text) and column.name.endswith(("url", "body", "markdown")):
                session.execute(
                    update(table)
                    .where(column.contains(previous_url))
                    .values({column: func.replace(column, previous_url, stand_in_url)})
                )
