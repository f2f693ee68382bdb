import pytest

from lowtop.modules.ingest.duplicates import merge_products
from lowtop.shared.errors import ApiError
from tests.modules.ingest.support import build_barcode, build_row

ROWS = [
    build_row(mpn="AA0001-100", size="42", price="90"),
    build_row(mpn="AA0001-100", size="43", gtin=build_barcode(1)),
    build_row(mpn="BB0002-100", size="42", price="90"),
]


@pytest.fixture
def products(feeds, shop):
    feeds.ingest(shop, *ROWS)
    return feeds.list_products()


@pytest.fixture
def merge_duplicate(context, products):
    def merge_first_into_second():
        with context.session_factory.begin() as session:
            merge_products(session, products[0].id, products[1].id, context.clock())

    return merge_first_into_second


def test_shop_that_lists_both_keeps_the_sizes_of_both(feeds, shop, merge_duplicate):
    merge_duplicate()

    assert (feeds.get_prices(shop), feeds.get_product().shop_count) == (
        {"42": 9000, "43": 10000},
        1,
    )


def test_next_feed_neither_undoes_the_merge_nor_changes_prices(feeds, shop, merge_duplicate):
    merge_duplicate()

    report = feeds.ingest(shop, *ROWS)

    assert (len(feeds.list_products()), report.changed_count) == (1, 0)


def test_barcode_opens_the_remaining_product(client, products, merge_duplicate):
    merge_duplicate()

    assert client.get(f"/barcodes/{build_barcode(1)}").json()["productId"] == str(products[1].id)


@pytest.mark.parametrize(
    ("path", "fields"),
    [("/saved-items", {}), ("/alerts", {"size": "43", "type": "price_drop", "threshold": "any"})],
)
def test_user_data_moves_to_the_remaining_product(
    client, device_headers, products, merge_duplicate, path, fields
):
    client.post(path, json={"productId": str(products[0].id), **fields}, headers=device_headers)

    merge_duplicate()

    items = client.get(path, headers=device_headers).json()["items"]
    assert [item["productId"] for item in items] == [str(products[1].id)]


def test_merged_product_cannot_be_merged_again(merge_duplicate):
    merge_duplicate()

    with pytest.raises(ApiError, match="same product"):
        merge_duplicate()
