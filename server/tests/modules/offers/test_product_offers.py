from uuid import uuid4

import pytest


@pytest.fixture
def product(factory):
    return factory.create_product()


@pytest.fixture
def get_detail(client, product):
    def request_detail(**parameters):
        response = client.get(f"/products/{product.id}", params=parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return request_detail


def list_slugs(detail):
    return [offer["shop"]["slug"] for offer in detail["offers"]]


def get_ranking(detail, size_key):
    return next(size["ranking"] for size in detail["sizes"] if size["key"] == size_key)


def list_ranked_slugs(detail, size_key):
    slugs = {offer["id"]: offer["shop"]["slug"] for offer in detail["offers"]}
    return [slugs[offer_id] for offer_id in get_ranking(detail, size_key)["offerIds"]]


def test_offers_are_ordered_by_cheapest_available_size(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop("a"), {"41": (5000, "sold_out"), "42": 12000})
    factory.set_offer(product, factory.create_shop("b"), {"42": 13000, "43": 11000})

    offers = get_detail()["offers"]

    assert [(o["shop"]["slug"], o["priceCents"]) for o in offers] == [("b", 11000), ("a", 12000)]


def test_equal_prices_are_ordered_by_delivery_cost_with_unpublished_last(
    factory, product, get_detail
):
    factory.set_offer(product, factory.create_shop("unpublished"), {"42": 10000})
    factory.set_offer(product, factory.create_shop("paid"), {"42": 10000}, {"ES": 495})
    factory.set_offer(product, factory.create_shop("zero"), {"42": 10000}, {"*": 0})

    assert list_slugs(get_detail()) == ["zero", "paid", "unpublished"]


def test_equal_prices_and_delivery_costs_are_ordered_by_shop_name(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop("zeta", name="Zeta"), {"42": 10000})
    factory.set_offer(product, factory.create_shop("alpha", name="alpha"), {"42": 10000})

    assert list_slugs(get_detail()) == ["alpha", "zeta"]


@pytest.mark.parametrize(("country", "expected_cents"), [("ES", 300), ("FR", 650)])
def test_delivery_cost_comes_from_the_feed_then_from_the_shop(
    factory, product, get_detail, country, expected_cents
):
    shop = factory.create_shop(ships_to=["ES", "FR"], delivery_costs={"ES": "4", "FR": "6.50"})
    factory.set_offer(product, shop, {"42": 10000}, {"ES": 300})

    assert get_detail(country=country)["offers"][0]["deliveryCents"] == expected_cents


@pytest.mark.parametrize("country", ["GB", "UK", "gb"])
def test_shop_that_does_not_ship_to_the_country_is_absent(factory, product, get_detail, country):
    factory.set_offer(product, factory.create_shop("spain"), {"42": 9000})
    factory.set_offer(
        product, factory.create_shop("uk", currency="GBP", ships_to=["GB"]), {"42": 10000}
    )

    assert list_slugs(get_detail(country=country)) == ["uk"]


def test_sold_out_shop_is_last_for_any_size(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop("sold-out"), {"42": (5000, "sold_out")})
    factory.set_offer(product, factory.create_shop("stocked"), {"42": 10000})

    detail = get_detail()

    assert list_slugs(detail) == ["stocked", "sold-out"]
    assert detail["anySize"]["bestPriceCents"] == 10000


def test_size_ranking_omits_shops_that_sold_the_size_out(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop("a"), {"42": (8000, "sold_out"), "43": 8000})
    factory.set_offer(product, factory.create_shop("b"), {"42": (10000, "low")})

    detail = get_detail()

    assert list_ranked_slugs(detail, "42") == ["b"]
    assert get_ranking(detail, "42")["bestPriceCents"] == 10000


def test_offers_follow_the_requested_size(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop("a"), {"42": 12000, "43": 8000})
    factory.set_offer(product, factory.create_shop("b"), {"42": 10000})

    assert list_slugs(get_detail(sizeSystem="US", size="8.5")) == ["b", "a"]


def test_each_offer_size_has_its_labels_in_every_system(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop(), {"42": 10000})

    size = get_detail()["offers"][0]["sizes"][0]

    assert (size["sizeEU"], size["sizeUS"], size["sizeUK"]) == ("42", "8.5", "7.5")


def test_preferred_size_that_no_shop_lists_is_present_without_a_price(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop(), {"42": 10000})

    assert get_ranking(get_detail(size="44"), "44")["bestPriceCents"] is None


def test_other_currency_is_converted_before_ranking(factory, product, get_detail):
    factory.set_rates(GBP=0.8)
    factory.set_offer(product, factory.create_shop("gbp", currency="GBP"), {"42": 9000}, {"*": 400})
    factory.set_offer(product, factory.create_shop("eur"), {"42": 10000})

    offer = get_detail()["offers"][1]

    assert (offer["priceCents"], offer["currency"], offer["deliveryCents"]) == (11250, "EUR", 500)
    assert (offer["shopPriceCents"], offer["shopCurrency"]) == (9000, "GBP")


def test_conversion_uses_the_minor_unit_of_each_currency(factory, product, get_detail):
    factory.set_rates(JPY=160)
    factory.set_offer(product, factory.create_shop(currency="JPY"), {"42": 16000})

    assert get_detail()["anySize"]["bestPriceCents"] == 10000


def test_offer_with_an_expired_rate_is_last_in_its_own_currency(
    factory, product, get_detail, clock
):
    factory.set_rates(GBP=0.8)
    factory.set_offer(product, factory.create_shop("gbp", currency="GBP"), {"42": 1000})
    factory.set_offer(product, factory.create_shop("eur"), {"42": 10000})
    clock.advance(days=31)

    offers = get_detail()["offers"]

    assert [(o["priceCents"], o["currency"]) for o in offers] == [(10000, "EUR"), (1000, "GBP")]


def test_offer_without_a_rate_is_never_the_best_price(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop(currency="GBP"), {"42": 1000})

    assert get_detail()["anySize"]["bestPriceCents"] is None


def test_stale_shop_is_left_out(factory, product, get_detail, clock):
    factory.set_offer(product, factory.create_shop(stale_after_hours=72), {"42": 10000})
    clock.advance(hours=72)

    assert get_detail()["offers"] == []


def test_colourways_are_priced_in_the_requested_size(factory, product, get_detail):
    shop = factory.create_shop()
    factory.set_offer(product, shop, {"42": 10000})
    factory.set_offer(factory.create_product(colourway="Blue"), shop, {"41": 7000, "42": 9000})
    factory.create_product(model="Dunk High")

    colourways = get_detail(size="42")["colourways"]

    assert [(c["colourway"], c["priceCents"]) for c in colourways] == [
        ("Blue", 9000),
        ("White Black", 10000),
    ]


def test_colourways_are_priced_in_any_size_when_no_size_can_match(factory, product, get_detail):
    factory.set_offer(product, factory.create_shop(), {"42": 10000})

    colourways = get_detail(size="36", sizeGender="kids")["colourways"]

    assert colourways[0]["priceCents"] == 10000


def test_generic_chart_adds_no_unlisted_size_beside_a_listed_match(factory, client):
    product = factory.create_product(brand="Karhu", size_chart_id="generic:men")
    factory.set_offer(product, factory.create_shop(), {"42.5": 10000})

    response = client.get(f"/products/{product.id}", params={"sizeSystem": "US", "size": "9"})

    assert [size["key"] for size in response.json()["sizes"]] == ["42.5"]


def test_colourways_endpoint_prices_another_size(factory, product, client):
    factory.set_offer(product, factory.create_shop(), {"42": 10000, "43": 11000})

    response = client.get(f"/products/{product.id}/colourways", params={"sizeKey": "43"})

    assert response.json()["items"][0]["priceCents"] == 11000


def test_merged_product_answers_as_its_target(factory, product, client):
    duplicate = factory.create_product(merged_into_id=product.id)

    assert client.get(f"/products/{duplicate.id}").json()["id"] == str(product.id)


def test_unknown_product_is_not_found(client):
    response = client.get(f"/products/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "product_not_found")


def test_matching_etag_gives_not_modified(client, product):
    etag = client.get(f"/products/{product.id}").headers["ETag"]

    response = client.get(f"/products/{product.id}", headers={"If-None-Match": etag})

    assert response.status_code == 304
