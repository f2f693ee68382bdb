"""Alerts behind the real ingest, where a feed can repeat, fail or omit a row."""

import pytest

from lowtop.modules.ingest.service import ingest_feed

HEADER = "title,brand,style_code,size,price,availability,link,category"


@pytest.fixture
def ingest_rows(context, clock, tmp_path, factory, product, run_tasks):
    """Ingest a feed of {size: price} for the product, or an empty file for None."""
    shop = factory.create_shop("feed-shop", feed_format="csv")

    def ingest_rows(prices):
        rows = [
            f"Nike Dunk Low,Nike,{product.style_code},{size},{price},in stock,"
            "https://shop.example/dunk,shoes"
            for size, price in (prices or {}).items()
        ]
        path = tmp_path / "feed.csv"
        path.write_text("\n".join([HEADER, *rows]) if prices else "")
        clock.advance(minutes=1)
        with context.session_factory.begin() as session:
            ingest_feed(session, shop.slug, path, clock.now)
        run_tasks()

    return ingest_rows


@pytest.fixture(autouse=True)
def both_alerts(phone, ingest_rows):
    ingest_rows({44: "100.00", 45: "100.00", 46: "100.00"})
    phone.create_alert(size="44")
    phone.create_alert(size="44", type="restock")


def list_notified_types(phone):
    return [item["type"] for item in phone.list_notifications()]


def test_repeated_feed_notifies_once(phone, ingest_rows):
    for _ in range(2):
        ingest_rows({44: "90.00", 45: "100.00", 46: "100.00"})
    assert list_notified_types(phone) == ["price_drop"]


def test_empty_download_is_neither_a_drop_nor_a_restock(phone, ingest_rows):
    ingest_rows(None)
    ingest_rows({44: "100.00", 45: "100.00", 46: "100.00"})
    assert list_notified_types(phone) == []


@pytest.mark.parametrize("bad_price", ["0.00", "1.00"], ids=["rejected", "quarantined"])
def test_bad_row_is_neither_a_drop_nor_a_restock(phone, ingest_rows, bad_price):
    ingest_rows({44: bad_price, 45: "100.00", 46: "100.00"})
    ingest_rows({44: "100.00", 45: "100.00", 46: "100.00"})
    assert list_notified_types(phone) == []


def test_row_that_vanishes_and_returns_is_a_restock(phone, ingest_rows):
    ingest_rows({45: "100.00", 46: "100.00"})
    ingest_rows({44: "100.00", 45: "100.00", 46: "100.00"})
    assert list_notified_types(phone) == ["restock"]
