"""How answers and prices shape the stacks of later days."""

from random import Random

import pytest


def count_brand(cards, brand):
    return sum(card["product"]["brand"] == brand for card in cards)


def list_models(phone):
    return {card["product"]["model"] for card in phone.list_cards()}


@pytest.mark.parametrize("reaction", ["like", "opened"])
def test_positive_reactions_raise_a_brands_share(phone, catalog, clock, reaction):
    for brand in ("Nike", "adidas", "Puma"):
        catalog.add_products(80, brand=brand)

    puma_counts = []
    for _ in range(4):
        cards = phone.list_cards()
        puma_counts.append(count_brand(cards, "Puma"))
        for card in cards:
            if card["product"]["brand"] == "Puma":
                phone.set_reaction(card, reaction)
        clock.advance(days=1)

    assert puma_counts[0] <= 7
    assert min(puma_counts[1:]) >= 12


def test_liked_brand_becomes_the_reason(phone, catalog, clock):
    catalog.add_product()
    phone.set_reaction(phone.list_cards()[0], "like")

    clock.advance(days=1)
    catalog.add_product()

    assert phone.list_cards()[0]["reason"] == "liked_brand"


def test_two_passes_hide_a_model_for_exactly_fourteen_days(phone, catalog, clock):
    catalog.add_products(2, model="Dunk Low")
    for card in phone.list_cards():
        phone.set_reaction(card, "pass")

    visible_days = []
    for day in range(1, 17):
        clock.advance(days=1)
        catalog.add_product(model="Dunk Low", colourway=f"Colourway {day}")
        if "Dunk Low" in list_models(phone):
            visible_days.append(day)

    assert visible_days == [15, 16]


def test_passes_on_different_days_add_up(phone, catalog, clock):
    for _ in range(2):
        catalog.add_product(model="Dunk Low")
        phone.set_reaction(phone.list_cards()[0], "pass")
        clock.advance(days=3)

    catalog.add_product(model="Dunk Low")
    catalog.add_product(model="Cortez")

    assert list_models(phone) == {"Cortez"}


def test_undone_second_pass_hides_nothing(phone, catalog, clock):
    catalog.add_products(2, model="Dunk Low")
    first_card, second_card = phone.list_cards()
    phone.set_reaction(first_card, "pass")
    phone.set_reaction(second_card, "pass")
    phone.set_reaction(second_card, "none")

    clock.advance(days=1)
    catalog.add_product(model="Dunk Low")

    assert list_models(phone) == {"Dunk Low"}


def test_offer_returns_only_after_fourteen_days(phone, catalog, clock):
    catalog.add_product()

    visible_days = []
    for day in range(17):
        if phone.list_cards():
            visible_days.append(day)
        clock.advance(days=1)

    assert visible_days == [0, 15]


@pytest.mark.parametrize(("price_cents", "expected_count"), [(99_99, 1), (100_01, 0)])
def test_offer_returns_early_only_when_cheaper(phone, catalog, clock, price_cents, expected_count):
    product = catalog.add_product()
    phone.get_stack()

    clock.advance(days=1)
    catalog.set_price(product, price_cents)

    assert len(phone.list_cards()) == expected_count


def test_cheaper_shop_brings_a_product_back(phone, catalog, factory, clock):
    product = catalog.add_product()
    phone.get_stack()

    clock.advance(days=1)
    catalog.set_price(product, 90_00, shop=factory.create_shop())

    assert phone.list_cards()[0]["reason"] == "cheaper_than_last_seen"


def test_exchange_rate_move_does_not_bring_an_offer_back(phone, catalog, factory, clock):
    factory.set_rates(GBP=0.8)
    catalog.add_product(shop=factory.create_shop(currency="GBP"))
    assert len(phone.list_cards()) == 1

    clock.advance(days=1)
    factory.set_rates(GBP=0.9)

    assert phone.list_cards() == []


def test_no_card_is_ever_outside_the_users_choices(phone, catalog, factory, clock):
    random = Random(4)
    shops = {"ES": catalog.shop, "FR": factory.create_shop(ships_to=["FR"])}
    brands = ["Nike", "adidas", "Puma", "Vans"]
    sizes = {"sneakers": ["42", "44"], "clothing": ["M", "XL"]}
    listings = {
        str(product.id): (brand, category, size_key, country)
        for brand in brands
        for category, chart_id in (("sneakers", "nike:men"), ("clothing", "clothing"))
        for size_key in sizes[category]
        for country, shop in shops.items()
        for product in catalog.add_products(
            20, size_key, shop, brand=brand, category=category, size_chart_id=chart_id
        )
    }

    card_count = 0
    for _ in range(24):
        category = random.choice(list(sizes))
        size_key = random.choice(sizes[category])
        country = random.choice(list(shops))
        followed_brands = random.sample(brands, 3)
        size_field = "size" if category == "sneakers" else "clothingSize"
        phone.set_preferences(
            category=category, country=country, brands=followed_brands, **{size_field: size_key}
        )
        cards = [card for card in phone.list_cards() if card["reaction"] == "none"]

        allowed = {(brand, category, size_key, country) for brand in followed_brands}
        assert {listings[card["productId"]] for card in cards} <= allowed
        card_count += len(cards)
        for card in cards[:2]:
            phone.set_reaction(card, random.choice(["like", "pass", "opened"]))
        clock.advance(hours=14)

    assert card_count > 300
