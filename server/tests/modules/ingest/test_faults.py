import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from lowtop.modules.ingest.pipeline import offers
from lowtop.modules.ingest.service import ingest_feed
from tests.modules.ingest.support import build_row, format_feed

NEW_ROWS = [build_row(price="90"), build_row(mpn="DD1391-100", size="43")]

# Stops after the last write, with the transaction open.
PAUSED_INGEST = """
import sys
from datetime import UTC, datetime
from pathlib import Path
from sqlalchemy.orm import Session
from lowtop.modules.ingest.service import ingest_feed
from lowtop.shared.database import create_database_engine

with Session(create_database_engine(sys.argv[1])) as session, session.begin():
    report = ingest_feed(session, "kerbside", Path(sys.argv[2]), datetime.now(UTC))
    print(report.changed_count, flush=True)
    sys.stdin.read()
"""


@pytest.fixture
def feed_path(tmp_path):
    path = tmp_path / "new.csv"
    path.write_text(format_feed(NEW_ROWS))
    return path


def assert_unchanged_and_recoverable(feeds, shop):
    assert (feeds.get_prices(shop), len(feeds.list_products())) == ({"42": 10000}, 1)
    assert feeds.ingest(shop, *NEW_ROWS).changed_count == 2


def ingest_concurrently(context, slugs, feed_path):
    """Hold each run after it has read the feed, so that all reach the merge together."""
    barrier = threading.Barrier(len(slugs), timeout=20)

    def wait_when_read(read_bytes, total_bytes):
        barrier.wait()

    def ingest_shop(slug):
        with context.session_factory.begin() as session:
            return ingest_feed(
                session, slug, feed_path, context.clock(), on_progress=wait_when_read
            )

    with ThreadPoolExecutor(len(slugs)) as executor:
        return list(executor.map(ingest_shop, slugs))


def test_killed_ingest_changes_nothing(feeds, shop, database_url, feed_path):
    feeds.ingest(shop, build_row())
    command = [sys.executable, "-c", PAUSED_INGEST, database_url, str(feed_path)]

    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as process:
        assert process.stdout.readline().strip() == b"2"
        process.kill()

    assert_unchanged_and_recoverable(feeds, shop)


def test_dropped_connection_changes_nothing(feeds, shop, monkeypatch):
    feeds.ingest(shop, build_row())

    def drop_connection(session, batch):
        session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with monkeypatch.context() as patch:
        patch.setattr(offers, "publish_batch", drop_connection)
        with pytest.raises(OperationalError):
            feeds.ingest(shop, *NEW_ROWS)

    assert_unchanged_and_recoverable(feeds, shop)


def test_feed_that_breaks_halfway_changes_nothing(feeds, shop):
    feeds.ingest(shop, build_row())

    report = feeds.ingest_text(shop, format_feed(NEW_ROWS) + '"unclosed\nquote\n')

    assert report.status == "refused"
    assert_unchanged_and_recoverable(feeds, shop)


def test_two_workers_on_one_shop_apply_the_feed_once(feeds, shop, context, feed_path):
    feeds.ingest(shop, build_row())

    reports = ingest_concurrently(context, [shop.slug, shop.slug], feed_path)

    assert sorted(report.changed_count for report in reports) == [0, 2]


def test_two_shops_at_once_create_each_product_once(feeds, shop, factory, context, feed_path):
    ingest_concurrently(context, [shop.slug, factory.create_shop().slug], feed_path)

    assert [product.shop_count for product in feeds.list_products()] == [2, 2]


def test_older_feed_does_not_overwrite_a_newer_one(feeds, shop, session, clock, feed_path):
    def ingest_newer_feed(read_bytes, total_bytes):
        clock.advance(minutes=1)
        feeds.ingest(shop, build_row(price="120"))

    report = ingest_feed(session, shop.slug, feed_path, clock(), on_progress=ingest_newer_feed)
    session.commit()

    assert (report.status, feeds.get_prices(shop)) == ("refused", {"42": 12000})
