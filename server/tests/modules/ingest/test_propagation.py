"""Deals and alerts as they follow from real feeds."""

import pytest
from sqlalchemy import select

from lowtop.modules.deals.models import Deal
from lowtop.modules.notifications.models import Notification
from tests.modules.ingest.support import build_row


@pytest.fixture
def create_alert(feeds, shop, client, device_headers):
    """Sizes 42 and 43 are on sale at 100."""
    feeds.ingest(shop, build_row(), build_row(size="43"))

    def post_alert(**fields):
        body = {"productId": str(feeds.get_product().id), "size": "42", **fields}
        client.post("/alerts", json=body, headers=device_headers).raise_for_status()

    return post_alert


@pytest.mark.parametrize(
    ("prices", "expected_count"), [(["89"], 1), (["100"], 0), (["10"], 0), (["900", "100"], 0)]
)
def test_only_a_plausible_fall_gives_a_deal_and_an_alert(
    feeds, shop, create_alert, prices, expected_count
):
    create_alert(type="price_drop", threshold="any")

    for price in prices:
        feeds.ingest(shop, build_row(price=price))

    counts = [len(feeds.select_all(select(model))) for model in (Deal, Notification)]
    assert counts == [expected_count, expected_count]


@pytest.mark.parametrize(
    ("interim_rows", "expected_count"),
    [([], 1), ([build_row(price="0")], 0), ([build_row(price="1")], 0), ([build_row(size="")], 0)],
    ids=["omitted", "rejected", "quarantined", "unknown-size"],
)
def test_only_a_size_that_was_sold_out_gives_a_restock(
    feeds, shop, create_alert, interim_rows, expected_count
):
    create_alert(type="restock")

    feeds.ingest(shop, build_row(size="43"), *interim_rows)
    feeds.ingest(shop, build_row(size="43"), build_row())

    assert len(feeds.select_all(select(Notification))) == expected_count


def test_deal_follows_the_products_size_chart(feeds, shop, factory):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="80"))

    feeds.ingest(factory.create_shop(), build_row(gender="female"))

    assert feeds.select_all(select(Deal.size_chart_id)) == ["nike:women"]
