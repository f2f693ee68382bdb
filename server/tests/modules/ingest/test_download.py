import json
import threading
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qs, urlsplit

import httpx
import pytest

from lowtop.modules.ingest import download, limits
from lowtop.modules.ingest.download import CacheValidators, DownloadError, download_feed

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)


@pytest.fixture
def fetch_feed(shop_server, tmp_path):
    def fetch_text(feed_format="google"):
        url = f"{shop_server.url}/feed?key=secret"
        download_feed(url, feed_format, CacheValidators(), tmp_path / "feed", NOW)
        return (tmp_path / "feed").read_text()

    return fetch_text


def build_page(request, product_count):
    query = parse_qs(urlsplit(request.path).query)
    limit, page = int(query["limit"][0]), int(query["page"][0])
    products = [{"id": index} for index in range(product_count)][(page - 1) * limit :][:limit]
    return 200, {}, json.dumps({"products": products})


def test_every_shopify_page_is_fetched(shop_server, fetch_feed):
    shop_server.respond = lambda request: build_page(request, 251)

    assert len(json.loads(fetch_feed("shopify"))["products"]) == 251


def test_server_that_ignores_paging_is_read_once(shop_server, fetch_feed):
    shop_server.respond = lambda request: (200, {}, '{"products": [{"id": 1}]}')

    assert json.loads(fetch_feed("shopify")) == {"products": [{"id": 1}]}


def test_briefly_rate_limited_page_is_retried(shop_server, fetch_feed):
    shop_server.respond = lambda request: (
        (429, {"Retry-After": "0"}, "")
        if len(shop_server.requests) == 2
        else build_page(request, 251)
    )

    assert len(json.loads(fetch_feed("shopify"))["products"]) == 251


def test_failed_page_fails_the_whole_download(shop_server, fetch_feed):
    shop_server.respond = lambda request: (
        (500, {}, "") if "page=2" in request.path else build_page(request, 251)
    )

    with pytest.raises(DownloadError, match="HTTP 500"):
        fetch_feed("shopify")


def test_redirect_is_followed(shop_server, fetch_feed):
    shop_server.respond = lambda request: (
        (200, {}, "moved") if request.path == "/new" else (301, {"Location": "/new"}, "")
    )

    assert fetch_feed() == "moved"


def test_truncated_body_fails_without_revealing_the_url(shop_server, fetch_feed):
    shop_server.respond = lambda request: (200, {"Content-Length": 100}, "title")

    with pytest.raises(DownloadError, match="download failed") as caught:
        fetch_feed()
    assert "secret" not in str(caught.value)


def test_silent_server_times_out(shop_server, fetch_feed, monkeypatch):
    monkeypatch.setattr(download, "REQUEST_TIMEOUT", httpx.Timeout(0.05))
    release = threading.Event()
    shop_server.respond = lambda request: release.wait(10) and (200, {}, "")

    with pytest.raises(DownloadError, match="timed out"):
        fetch_feed()
    release.set()


def test_total_duration_is_limited(shop_server, fetch_feed, monkeypatch):
    monkeypatch.setattr(download, "DOWNLOAD_TIMEOUT", timedelta(0))
    shop_server.respond = lambda request: (200, {}, "title")

    with pytest.raises(DownloadError, match="took longer"):
        fetch_feed()


def test_size_is_limited(shop_server, fetch_feed, monkeypatch):
    monkeypatch.setattr(limits, "MAX_FEED_BYTES", 10)
    shop_server.respond = lambda request: (200, {}, "a" * 11)

    with pytest.raises(DownloadError, match="limit of 10 bytes"):
        fetch_feed()


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("120", timedelta(minutes=2)),
        ("Wed, 10 Mar 2027 13:00:00 GMT", timedelta(hours=1)),
        ("Wed, 10 Mar 2027 11:00:00 GMT", timedelta(0)),
        ("9" * 30, timedelta(hours=24)),
        ("soon", None),
    ],
)
def test_retry_after_is_seconds_or_a_date(value, expected):
    assert download.parse_retry_after(value, NOW) == expected
