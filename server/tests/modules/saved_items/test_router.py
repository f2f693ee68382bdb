from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from lowtop.modules.saved_items.service import move_to_product


@pytest.fixture
def client(client, device_headers):
    client.headers.update(device_headers)
    return client


@pytest.fixture
def product(factory):
    return factory.create_product()


@pytest.fixture
def shop(factory):
    return factory.create_shop()


def save_product(client, product, params=None, **body):
    return client.post("/saved-items", params=params, json={"productId": str(product.id), **body})


def list_items(client, **params):
    return client.get("/saved-items", params=params).json()["items"]


def save_new_products(client, factory, count):
    products = [factory.create_product() for _ in range(count)]
    for product in products:
        save_product(client, product).raise_for_status()
    return products


def build_restore_body(item):
    size_key = item["size"] and item["size"]["key"]
    return {
        "sizeKey": size_key,
        "savedShopPrice": item["savedShopPrice"],
        "savedAt": item["savedAt"],
    }


def test_records_the_best_price(client, factory, product, shop):
    factory.set_offer(product, shop, {"42": 10000, "43": 9000})

    assert save_product(client, product).json()["savedPriceCents"] == 9000


def test_lists_newest_first(client, factory, clock):
    [older] = save_new_products(client, factory, 1)
    clock.advance(minutes=1)
    [newer] = save_new_products(client, factory, 1)

    assert [item["productId"] for item in list_items(client)] == [str(newer.id), str(older.id)]


def test_compares_in_the_saved_size(client, factory, product, shop):
    factory.set_offer(product, shop, {"42": 10000, "43": 9000})
    save_product(client, product, sizeKey="42")

    factory.set_offer(product, shop, {"42": 9500, "43": 5000})

    assert list_items(client)[0]["priceChangeCents"] == -500


def test_resolves_the_size_of_the_query_parameters(client, product):
    response = save_product(client, product, params={"sizeSystem": "US", "size": "8.5"})

    assert response.json()["size"]["key"] == "42"


def test_null_size_key_overrides_the_query_parameters(client, product):
    response = save_product(client, product, params={"size": "42"}, sizeKey=None)

    assert response.json()["size"] is None


def test_exchange_rate_move_is_no_price_change(client, factory, product):
    factory.set_rates(GBP=0.8)
    factory.set_offer(product, factory.create_shop(currency="GBP"), {"42": 8000})
    save_product(client, product)

    factory.set_rates(GBP=1.0)

    [item] = list_items(client)
    assert (item["savedPriceCents"], item["priceChangeCents"]) == (8000, 0)


def test_converts_the_saved_price_for_another_country(client, factory, product):
    factory.set_rates(GBP=0.8)
    factory.set_offer(product, factory.create_shop(ships_to=["ES", "GB"]), {"42": 10000})
    save_product(client, product)

    [item] = list_items(client, country="GB")

    assert (item["savedPriceCents"], item["currency"]) == (8000, "GBP")


def test_sold_out_item_has_no_price_change(client, factory, product, shop):
    factory.set_offer(product, shop, {"42": 10000})
    save_product(client, product)

    factory.set_offer(product, shop, {"42": (10000, "sold_out")})

    [item] = list_items(client)
    assert (item["bestOffer"], item["priceChangeCents"]) == (None, None)


def test_saving_again_keeps_the_first_price(client, factory, product, shop):
    factory.set_offer(product, shop, {"42": 10000})
    save_product(client, product)
    factory.set_offer(product, shop, {"42": 8000})

    save_product(client, product)

    assert [item["savedPriceCents"] for item in list_items(client)] == [10000]


def test_refuses_the_51st_item(client, factory, product):
    save_new_products(client, factory, 50)

    response = save_product(client, product)

    assert (response.status_code, response.json()["code"]) == (409, "saved_items_full")


def test_limit_holds_under_concurrent_requests(client, factory):
    save_new_products(client, factory, 47)
    products = [factory.create_product() for _ in range(12)]

    with ThreadPoolExecutor(len(products)) as executor:
        responses = list(executor.map(lambda product: save_product(client, product), products))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 9
    assert len(list_items(client)) == 50


def test_deletes_an_item(client, product):
    save_product(client, product)

    client.delete(f"/saved-items/{product.id}")

    assert list_items(client) == []


def test_delete_leaves_other_users_items(client, factory, product):
    save_product(client, product)

    client.delete(f"/saved-items/{product.id}", headers=factory.create_device_headers())

    assert len(list_items(client)) == 1


def test_restore_keeps_the_original_price_and_date(client, factory, clock, product, shop):
    factory.set_offer(product, shop, {"42": 10000})
    item = save_product(client, product, sizeKey="42").json()
    clock.advance(days=1)
    factory.set_offer(product, shop, {"42": 8000})
    client.delete(f"/saved-items/{product.id}")

    client.put(f"/saved-items/{product.id}", json=build_restore_body(item))

    assert build_restore_body(list_items(client)[0]) == build_restore_body(item)


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"sizeKey": "4\x002"},
        {"savedShopPrice": {"cents": 2**40, "currency": "EUR"}},
        {"savedShopPrice": {"cents": 100, "currency": "???"}},
        {"savedAt": "0001-01-01T00:00:00+14:00"},
    ],
)
def test_restore_rejects_invalid_fields(client, product, invalid_fields):
    body = {"sizeKey": None, "savedShopPrice": None, "savedAt": "2026-01-01T00:00:00Z"}

    response = client.put(f"/saved-items/{product.id}", json=body | invalid_fields)

    assert response.status_code == 422


def test_unknown_product_is_not_found(client):
    assert client.post("/saved-items", json={"productId": str(uuid4())}).status_code == 404


def test_product_merge_moves_the_item(client, factory, session, product):
    [duplicate] = save_new_products(client, factory, 1)

    move_to_product(session, duplicate.id, product.id)
    session.commit()

    assert [item["productId"] for item in list_items(client)] == [str(product.id)]


def test_product_merge_leaves_one_item_when_both_were_saved(client, factory, session):
    duplicate, target = save_new_products(client, factory, 2)

    move_to_product(session, duplicate.id, target.id)
    session.commit()

    assert [item["productId"] for item in list_items(client)] == [str(target.id)]
