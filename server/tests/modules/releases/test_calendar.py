from datetime import date

import pytest

from lowtop.modules.releases.service import PAGE_SIZE

TODAY = date(2027, 3, 10)


@pytest.fixture
def get_releases(client):
    return lambda **parameters: client.get("/releases", params=parameters).raise_for_status().json()


def test_calendar_runs_from_today_in_date_order(factory, get_releases):
    for release_date in (date(2027, 4, 1), date(2027, 3, 9), TODAY, None):
        factory.create_product(release_date=release_date)

    dates = [release["releaseDate"] for release in get_releases()["items"]]

    assert dates == ["2027-03-10", "2027-04-01"]


def test_release_names_the_listing_shops_that_ship_to_the_country(factory, get_releases):
    product = factory.create_product(release_date=TODAY)
    factory.set_offer(product, factory.create_shop("norte"), {"42": 12000})
    factory.set_offer(product, factory.create_shop("kerbside"), {"42": (9000, "sold_out")})
    factory.set_offer(product, factory.create_shop("atelier", ships_to=["FR"]), {"42": 8000})

    [release] = get_releases(country="ES")["items"]

    assert [shop["slug"] for shop in release["shops"]] == ["kerbside", "norte"]
    assert release["product"]["bestOffer"]["priceCents"] == 12000


def test_release_without_a_shop_is_listed(factory, get_releases):
    factory.create_product(release_date=TODAY)

    [release] = get_releases()["items"]

    assert (release["shops"], release["product"]["bestOffer"]) == ([], None)


def test_merged_duplicate_is_left_out(factory, get_releases):
    factory.create_product(release_date=TODAY, merged_into_id=factory.create_product().id)

    assert get_releases()["items"] == []


def test_calendar_is_paged(factory, get_releases):
    for _ in range(PAGE_SIZE + 1):
        factory.create_product(release_date=TODAY)

    last_page = get_releases(cursor=get_releases()["nextCursor"])

    assert (len(last_page["items"]), last_page["nextCursor"]) == (1, None)
