import pytest
from sqlalchemy import func, select

from lowtop.modules.deals.models import Deal
from lowtop.modules.deals.tasks import delete_expired_deals
from tests.modules.ingest.support import Feeds, build_row


@pytest.fixture
def feeds(context, tmp_path):
    return Feeds(context, tmp_path)


def test_fall_is_a_deal_with_its_percentage(product, shop, publish_prices, get_deals):
    publish_prices(product, shop, {"42": 15000}, {"42": 8995})

    [deal] = get_deals()["items"]

    assert (deal["oldPriceCents"], deal["newPriceCents"], deal["dropPct"]) == (15000, 8995, 40.03)


def test_second_fall_is_measured_from_the_previous_price(product, shop, publish_prices, list_falls):
    publish_prices(product, shop, {"42": 10000}, {"42": 9000}, {"42": 8000})

    assert list_falls() == [(9000, 8000)]


@pytest.mark.parametrize(
    "history",
    [
        pytest.param([{"42": 10000}, {"42": 11000}], id="rise"),
        pytest.param([{"42": 10000}, {"43": 5000}], id="cheaper new size"),
        pytest.param([{"42": (10000, "sold_out")}, {"42": 8000}], id="back at a lower price"),
        pytest.param([{"42": 10000}, {"42": (8000, "sold_out")}], id="fall while selling out"),
        pytest.param([{"42": 10000}, {"42": 8000}, {"42": 10000}], id="price returned"),
        pytest.param([{"42": 10000}, {"42": 8000}, {"42": 9000}], id="price partly returned"),
        pytest.param(
            [{"42": 10000}, {"42": 8000}, {"42": (8000, "sold_out")}, {"42": 8000}],
            id="restocked after selling out",
        ),
    ],
)
def test_history_leaves_no_deal(product, shop, publish_prices, list_falls, history):
    publish_prices(product, shop, *history)

    assert list_falls() == []


def test_deal_survives_a_change_to_low_stock(product, shop, publish_prices, list_falls):
    publish_prices(product, shop, {"42": 10000}, {"42": 8000}, {"42": (8000, "low")})

    assert list_falls() == [(10000, 8000)]


def test_cheaper_second_shop_is_no_deal(factory, product, shop, publish_prices, list_falls):
    publish_prices(product, shop, {"42": 10000})
    publish_prices(product, factory.create_shop(), {"42": 8000})

    assert list_falls() == []


def test_list_price_is_no_deal(feeds, shop, list_falls):
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="150.00 EUR", sale_price="100.00 EUR"))

    assert list_falls() == []


def test_exchange_rate_move_is_no_deal(factory, feeds, list_falls):
    shop = factory.create_shop(currency="GBP")
    factory.set_rates(GBP=0.8)
    feeds.ingest(shop, build_row(price="100.00 GBP"))

    factory.set_rates(GBP=1)
    feeds.ingest(shop, build_row(price="100.00 GBP"))

    assert list_falls() == []


def test_quarantined_size_leaves_the_list(feeds, shop, list_falls):
    for price in ("100", "80", "1"):
        feeds.ingest(shop, build_row(price=price))

    assert list_falls() == []


def test_hidden_size_gives_way_to_the_next_largest_fall(feeds, shop, list_falls):
    for price_of_42, price_of_43 in (("100", "100"), ("50", "90"), ("1", "90")):
        feeds.ingest(shop, build_row(price=price_of_42), build_row(size="43", price=price_of_43))

    assert list_falls() == [(10000, 9000)]


@pytest.mark.parametrize(("day_count", "expected_count"), [(14, 1), (15, 0)])
def test_deals_are_kept_for_two_weeks(
    context, clock, session, product, shop, publish_prices, day_count, expected_count
):
    publish_prices(product, shop, {"42": 10000}, {"42": 8000})
    clock.advance(days=day_count)

    delete_expired_deals(context)

    assert session.scalar(select(func.count()).select_from(Deal)) == expected_count
