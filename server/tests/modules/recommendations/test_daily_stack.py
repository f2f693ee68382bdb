from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest


def test_stack_is_empty_without_choices(client, device_headers, catalog):
    catalog.add_products(3)

    stack = client.get("/recommendations", headers=device_headers).json()

    assert (stack["items"], stack["hasChoices"]) == ([], False)


def test_stack_requires_a_user(client):
    assert client.get("/recommendations").status_code == 401


def test_stack_has_twenty_distinct_products(phone, catalog):
    catalog.add_products(30)

    product_ids = phone.list_product_ids()

    assert len(product_ids) == len(set(product_ids)) == 20


def test_stack_has_every_candidate_when_there_are_fewer_than_twenty(phone, catalog):
    products = catalog.add_products(7)

    assert set(phone.list_product_ids()) == {product.id for product in products}


def test_rare_size_is_found_beyond_the_first_sample(phone, catalog):
    catalog.add_products(300, size_key="44")
    products = catalog.add_products(5)

    assert set(phone.list_product_ids()) == {product.id for product in products}


def test_brands_match_without_case(create_phone, catalog):
    product = catalog.add_product(brand="ASICS")

    assert create_phone(brands=["Asics", "Puma", "Vans"]).list_product_ids() == [product.id]


def test_clothing_stack_uses_the_clothing_size(create_phone, catalog):
    hoodie = catalog.add_product(category="clothing", size_chart_id="clothing", size_key="M")
    catalog.add_product(category="clothing", size_chart_id="clothing", size_key="XL")

    assert create_phone(category="clothing", clothingSize="M").list_product_ids() == [hoodie.id]


def test_stack_is_stable_during_the_day(phone, catalog, clock):
    catalog.add_products(10)
    first_cards = phone.list_cards()

    catalog.add_products(30)
    clock.advance(hours=10)

    assert phone.list_cards() == first_cards


def test_concurrent_first_requests_return_one_stack(phone, catalog):
    catalog.add_products(30)

    with ThreadPoolExecutor(4) as executor:
        stacks = list(executor.map(lambda _: phone.list_cards(), range(4)))

    assert stacks == [stacks[0]] * 4


def test_date_changes_at_midnight_in_the_users_time_zone(create_phone, clock):
    phone = create_phone(timeZone="America/New_York")

    clock.now = datetime(2027, 3, 11, 4, 59, tzinfo=UTC)
    assert phone.get_stack()["date"] == "2027-03-10"
    clock.advance(minutes=1)
    assert phone.get_stack()["date"] == "2027-03-11"


def test_empty_stack_fills_when_offers_arrive(phone, catalog):
    assert phone.list_cards() == []

    product = catalog.add_product()

    assert phone.list_product_ids() == [product.id]


def test_card_shows_the_current_best_price(phone, catalog, factory):
    product = catalog.add_product()
    phone.get_stack()

    catalog.set_price(product, 80_00, shop=factory.create_shop("norte"))

    offer = phone.list_cards()[0]["product"]["bestOffer"]
    assert (offer["priceCents"], offer["shop"]["slug"]) == (80_00, "norte")


def test_unanswered_card_is_left_out_once_sold_out(phone, catalog):
    product = catalog.add_product()
    phone.get_stack()

    catalog.set_price(product, 100_00, "sold_out")

    assert phone.list_cards() == []


def test_liked_card_stays_without_a_price_once_sold_out(phone, catalog):
    product = catalog.add_product()
    phone.set_reaction(phone.list_cards()[0], "like")

    catalog.set_price(product, 100_00, "sold_out")

    [card] = phone.list_cards()
    assert (card["reaction"], card["product"]["bestOffer"]) == ("like", None)


def test_changed_choices_replace_only_the_unanswered_cards(phone, catalog):
    catalog.add_products(25)
    catalog.add_products(25, brand="Vans")
    answered_card = phone.list_cards()[0]
    phone.set_reaction(answered_card, "like")

    phone.set_preferences(brands=["Vans", "adidas", "Puma"])

    first_card, *other_cards = phone.list_cards()
    assert first_card["id"] == answered_card["id"]
    assert [card["product"]["brand"] for card in other_cards] == ["Vans"] * 19


def test_price_drop_card_has_the_shops_previous_price(phone, catalog):
    catalog.set_price(catalog.add_product(), 75_00)

    [card] = phone.list_cards()

    assert card["reason"] == "price_drop"
    assert card["priceDrop"] == {"oldPriceCents": 100_00, "dropPct": 25, "isToday": True}


def test_price_drop_is_no_longer_the_reason_once_it_ends(phone, catalog):
    product = catalog.add_product()
    catalog.set_price(product, 75_00)
    phone.get_stack()

    catalog.set_price(product, 100_00)

    [card] = phone.list_cards()
    assert (card["reason"], card["priceDrop"]) == ("followed_brand", None)


def test_restock_is_a_reason(phone, catalog):
    product = catalog.add_product()
    catalog.set_price(product, 100_00, "sold_out")
    catalog.set_price(product, 100_00)

    assert phone.list_cards()[0]["reason"] == "restock"


@pytest.mark.parametrize(
    ("day_offset", "expected_reason"),
    [(-15, "followed_brand"), (-14, "release"), (30, "release"), (31, "followed_brand")],
)
def test_release_is_a_reason_near_its_date(phone, catalog, clock, day_offset, expected_reason):
    catalog.add_product(release_date=clock.now.date() + timedelta(days=day_offset))

    assert phone.list_cards()[0]["reason"] == expected_reason


@pytest.mark.parametrize(
    ("interest", "expected_reason"),
    [("deals", "price_drop"), ("releases", "release"), ("restocks", "restock")],
)
def test_main_interest_takes_most_of_the_stack(
    create_phone, catalog, clock, interest, expected_reason
):
    catalog.add_products(200)
    catalog.add_products(13, release_date=clock.now.date())
    for product in catalog.add_products(13):
        catalog.set_price(product, 90_00)
    for product in catalog.add_products(13):
        catalog.set_price(product, 100_00, "sold_out")
        catalog.set_price(product, 100_00)

    reasons = [card["reason"] for card in create_phone(interest=interest).list_cards()]

    assert reasons.count(expected_reason) > 10
