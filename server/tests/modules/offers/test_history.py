import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import func, select

from lowtop.modules.offers.history import HISTORY_DAY_COUNT, compute_daily_prices
from lowtop.modules.offers.models import OfferSizeChange
from lowtop.modules.offers.tasks import delete_expired_history


@pytest.fixture
def product(factory):
    return factory.create_product()


@pytest.fixture
def replay(factory, product, clock):
    """Apply (value of size 42, days that it lasts) steps at one shop."""
    shop = factory.create_shop()

    def apply_steps(*steps):
        for value, day_count in steps:
            factory.set_offer(product, shop, {"42": value})
            clock.advance(days=day_count)

    return apply_steps


@pytest.fixture
def get_history(client, product):
    def request_history(size_key=None, **parameters):
        detail = client.get(f"/products/{product.id}", params=parameters).json()
        rankings = {size["key"]: size["ranking"] for size in detail["sizes"]}
        return rankings.get(size_key, detail["anySize"])["history"]

    return request_history


def test_history_has_the_lowest_price_of_each_day(replay, get_history):
    replay((10000, 2), (8000, 2), (12000, 1))

    assert get_history()["prices"][-7:] == [None, 10000, 10000, 8000, 8000, 8000, 12000]


def test_days_without_stock_are_gaps(replay, get_history):
    replay((10000, 1), ((10000, "sold_out"), 3), (9000, 0))

    assert get_history()["prices"][-5:] == [10000, 10000, None, None, 9000]


def test_price_set_before_the_window_fills_it(replay, get_history):
    replay((5000, 10), (10000, 120))

    assert get_history()["prices"] == [10000] * HISTORY_DAY_COUNT


def test_history_follows_the_size(factory, product, get_history):
    factory.set_offer(product, factory.create_shop(), {"42": 10000, "43": 7000})

    assert (get_history("42")["lowCents"], get_history()["lowCents"]) == (10000, 7000)


def test_history_follows_the_country(factory, product, get_history):
    factory.set_offer(product, factory.create_shop(ships_to=["FR"]), {"42": 7000})
    factory.set_offer(product, factory.create_shop(ships_to=["ES", "FR"]), {"42": 10000})

    assert get_history(country="ES")["lowCents"] == 10000


def test_statistics_skip_the_gaps(replay, get_history):
    replay((12000, 1), (9000, 1))

    history = get_history()

    assert [history[name] for name in ("lowCents", "averageCents", "highCents")] == [
        9000,
        10000,
        12000,
    ]


@pytest.mark.parametrize(
    ("steps", "expected"),
    [
        ([(10000, 13), (9000, 0)], True),
        ([(10000, 12), (9000, 0)], False),
        ([(10000, 30)], False),
        ([(8000, 10), (10000, 10), (9000, 1)], False),
    ],
    ids=["14 days and moved", "13 days", "never moved", "was lower"],
)
def test_low_is_claimed_only_with_enough_history(replay, get_history, steps, expected):
    replay(*steps)

    assert get_history()["isAtLow"] is expected


def test_retention_deletes_old_changes_and_keeps_the_chart(replay, get_history, context, session):
    replay((5000, 50), (10000, 150), (9000, 1))
    expected_history = get_history()

    delete_expired_history(context)

    assert session.scalar(select(func.count()).select_from(OfferSizeChange)) == 2
    assert get_history() == expected_history


day_indexes = st.integers(0, HISTORY_DAY_COUNT - 1)


@given(st.lists(st.tuples(st.integers(1, 50), day_indexes, day_indexes), min_size=1, max_size=20))
def test_daily_price_is_the_minimum_of_the_periods_that_cover_the_day(raw_periods):
    periods = [(price, min(days), max(days), ["42"]) for price, *days in raw_periods]

    assert compute_daily_prices(periods)["42"] == [
        min((price for price, first, last, _ in periods if first <= day <= last), default=None)
        for day in range(HISTORY_DAY_COUNT)
    ]
