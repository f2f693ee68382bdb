import json

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from lowtop.modules.ingest.commands import commands
from lowtop.modules.ingest.models import FeedRun
from tests.modules.ingest.support import build_row, build_rows, format_feed


@pytest.fixture
def run_command(context):
    environment = {
        "DATABASE_URL": context.settings.database_url,
        "SECRET_KEY": context.settings.secret_key.get_secret_value(),
    }
    return lambda *arguments: CliRunner().invoke(commands, [*map(str, arguments)], env=environment)


@pytest.fixture
def feed_path(tmp_path):
    path = tmp_path / "feed.csv"
    path.write_text(format_feed([build_row(), build_row(size="43", price="0.00")]))
    return path


def test_ingest_prints_counts_and_reasons_by_row(run_command, shop, feed_path):
    lines = run_command("feeds", "ingest", shop.slug, feed_path).stdout.splitlines()

    assert "row 3: rejected (invalid_price): The price is zero." in lines
    assert {"acceptedCount: 1", "rejectedCount: 1"} <= set(lines)


def test_ingest_prints_json(run_command, shop, feed_path):
    report = json.loads(run_command("feeds", "ingest", shop.slug, feed_path, "--json").stdout)

    assert (report["acceptedCount"], report["issues"][0]["rowNumber"]) == (1, 3)


def test_ingest_without_a_file_downloads_the_feed(run_command, feeds, factory, shop_server):
    shop = factory.create_shop(feed_url=shop_server.url)
    shop_server.respond = lambda request: (200, {}, format_feed([build_row()]))

    run_command("feeds", "ingest", shop.slug)

    assert feeds.get_prices(shop) == {"42": 10000}


def test_refused_feed_exits_with_status_1(run_command, shop, tmp_path):
    result = run_command("feeds", "ingest", shop.slug, tmp_path / "missing.csv")

    assert (result.exit_code, "No such file" in result.stderr) == (1, True)


def test_unknown_shop_is_named(run_command, feed_path):
    assert "'nowhere'" in str(run_command("feeds", "ingest", "nowhere", feed_path).exception)


def test_runs_lists_a_refusal_with_its_reason(run_command, feeds, shop):
    feeds.ingest(shop)

    assert (
        "refused\t0 accepted\t0 rejected\tThe feed is empty." in run_command("feeds", "runs").stdout
    )


def test_report_shows_the_rows_of_a_past_run(run_command, feeds, shop):
    feeds.ingest(shop, build_row(price="0"))
    [run_id] = feeds.select_all(select(FeedRun.id))

    assert "row 2: rejected" in run_command("feeds", "report", run_id).stdout


def test_listed_quarantined_price_can_be_accepted(run_command, feeds, shop):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="10"))

    run_command("quarantine", "accept", run_command("quarantine", "list").stdout.split()[0])

    assert feeds.get_prices(shop) == {"42": 1000}


def test_products_can_be_merged(run_command, feeds, shop):
    feeds.ingest(shop, *build_rows(2))
    source, target = feeds.list_products()

    run_command("products", "merge", source.id, target.id)

    assert feeds.get_product().id == target.id
