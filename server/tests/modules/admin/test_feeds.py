import re

import pytest

from tests.modules.ingest.support import build_row


def find_path(page, pattern):
    return re.search(f'"/admin({pattern})"', page.text)[1]


def test_run_shows_its_rejected_rows_as_text(console, feeds, shop):
    feeds.ingest(shop, build_row(), build_row(size="43", price="<b>free</b>"))

    run_path = find_path(console.get(f"/feeds/{shop.id}"), r"/feeds/runs/\d+")

    assert "&lt;b&gt;free&lt;/b&gt;" in console.get(run_path).text


def test_shop_without_a_successful_run_is_listed_first(console, factory, feeds, shop):
    feeds.ingest(shop, build_row())
    factory.create_shop("zapatos")

    page = console.get("/feeds").text

    assert page.index("Zapatos") < page.index("Kerbside")


def test_accepted_price_goes_live(console, feeds, shop):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="10"))

    console.submit(find_path(console.get("/quarantine"), r"/quarantine/\d+/accept"))

    assert feeds.get_prices(shop) == {"42": 1000}


def test_price_that_the_feed_corrected_cannot_be_accepted(console):
    assert console.submit("/quarantine/1/accept").status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/feeds/999", 404),
        (f"/feeds/{2**31}", 400),
        (f"/feeds/runs/{2**63}", 400),
        ("/quarantine?offset=-1", 400),
        ("/products?query=%00", 400),
        ("/unknown", 404),
    ],
)
def test_bad_address_gives_an_error_page(console, path, expected_status):
    response = console.get(path)

    assert (response.status_code, "<h1>" in response.text) == (expected_status, True)
