import threading

import pytest
from sqlalchemy import select

from lowtop.modules.ingest import polling
from lowtop.modules.ingest.models import FeedRun
from lowtop.modules.ingest.schedule import LEASE_DURATION, claim_due_shop, create_missing_states
from lowtop.modules.ingest.tasks import poll_due_feeds, purge_feed_runs
from lowtop.modules.shops.models import Shop
from tests.modules.ingest.support import build_row, format_feed

FEED = format_feed([build_row()])


@pytest.fixture
def shop(factory, shop_server):
    shop_server.respond = lambda request: (200, {}, FEED)
    return factory.create_shop("kerbside", feed_url=f"{shop_server.url}/kerbside")


@pytest.fixture
def poll_after(context, clock, feeds):
    """Advance the clock, run the task, and return the status of every run so far."""

    def run_task(**duration):
        clock.advance(**duration)
        poll_due_feeds(context)
        return feeds.select_all(select(FeedRun.status).order_by(FeedRun.id))

    return run_task


def serve_with_etag(shop_server, body):
    shop_server.respond = lambda request: (
        (304, {}, "") if request.headers["If-None-Match"] == '"1"' else (200, {"ETag": '"1"'}, body)
    )


def test_due_shop_is_ingested(feeds, shop, poll_after):
    poll_after()

    assert feeds.get_prices(shop) == {"42": 10000}


def test_shop_without_feed_url_is_not_polled(factory, poll_after):
    factory.create_shop()

    assert poll_after() == []


def test_shop_is_polled_once_per_interval(shop, poll_after):
    run_counts = [len(poll_after(minutes=minutes)) for minutes in (0, 59, 1)]

    assert run_counts == [1, 1, 2]


def test_unmodified_feed_keeps_the_shop_fresh(feeds, shop, shop_server, clock, poll_after):
    serve_with_etag(shop_server, FEED)
    poll_after()

    assert poll_after(hours=1) == ["succeeded", "not_modified"]
    assert feeds.select_all(select(Shop.last_success_at)) == [clock()]


def test_refused_feed_is_not_excused_by_its_etag(shop, shop_server, poll_after):
    serve_with_etag(shop_server, "")
    poll_after()

    assert poll_after(hours=1) == ["refused", "refused"]


def test_sale_ends_on_time_in_an_unmodified_feed(feeds, shop, shop_server, poll_after):
    period = "2027-03-01T00:00Z/2027-03-10T12:30Z"
    row = build_row(sale_price="80", sale_price_effective_date=period)
    serve_with_etag(shop_server, format_feed([row]))
    poll_after()

    poll_after(minutes=30)

    assert [price for _, price, _ in feeds.list_changes()] == [8000, 10000]


@pytest.mark.parametrize("response", [(500, {}, ""), (200, {}, "")])
def test_failed_download_between_equal_feeds_changes_nothing(
    feeds, shop, shop_server, poll_after, response
):
    for next_response in [(200, {}, FEED), response, (200, {}, FEED)]:
        shop_server.respond = lambda request, result=next_response: result
        poll_after(hours=1)

    assert feeds.list_changes() == [("42", 10000, "in_stock")]


def test_failures_back_off_exponentially(shop, shop_server, poll_after):
    shop_server.respond = lambda request: (500, {}, "")

    run_counts = [len(poll_after(minutes=minutes)) for minutes in (0, 2, 2, 2)]

    assert run_counts == [1, 2, 2, 3]


def test_retry_after_postpones_the_next_poll(shop, shop_server, poll_after):
    shop_server.respond = lambda request: (429, {"Retry-After": "7200"}, "")

    run_counts = [len(poll_after(minutes=minutes)) for minutes in (0, 119, 1)]

    assert run_counts == [1, 1, 2]


def test_slow_shop_does_not_delay_another(shop, shop_server, factory, poll_after, monkeypatch):
    factory.create_shop("quick", feed_url=f"{shop_server.url}/quick")
    is_other_done = threading.Event()
    monkeypatch.setattr(polling.logger, "info", lambda *args, **fields: is_other_done.set())
    shop_server.respond = lambda request: (
        (200, {}, FEED) if request.path == "/quick" or is_other_done.wait(20) else (500, {}, "")
    )

    assert poll_after() == ["succeeded", "succeeded"]


def test_unexpected_error_is_recorded_as_a_failed_run(shop, poll_after, monkeypatch):
    monkeypatch.setattr(polling, "ingest_feed", lambda *args, **options: 1 / 0)

    assert poll_after() == ["failed"]


def test_claimed_shop_is_skipped_by_another_worker(shop, context, session, clock):
    create_missing_states(session)
    session.commit()
    claim_due_shop(session, clock())

    with context.session_factory() as other_session:
        assert claim_due_shop(other_session, clock()) is None


def test_shop_of_a_dead_worker_is_polled_when_its_lease_ends(shop, session, clock, poll_after):
    create_missing_states(session)
    claim_due_shop(session, clock())
    session.commit()

    assert [poll_after(), poll_after(seconds=LEASE_DURATION.total_seconds())] == [[], ["succeeded"]]


def test_old_runs_are_purged_except_the_latest(feeds, shop, context, clock):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop)
    clock.advance(days=31)

    purge_feed_runs(context)

    assert feeds.select_all(select(FeedRun.status)) == ["refused"]
