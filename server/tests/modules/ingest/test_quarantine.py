import pytest

from lowtop.modules.ingest.quarantine import accept_quarantined_price, list_quarantined_prices
from lowtop.shared.errors import NotFoundError
from tests.modules.ingest.support import build_row, list_issues


@pytest.fixture
def quarantined_price(feeds, shop, session):
    """Size 42 fell from 100 to 10."""
    feeds.ingest(shop, build_row())
    feeds.ingest(shop, build_row(price="10"))
    [price] = list_quarantined_prices(session)
    return price


@pytest.mark.parametrize(
    ("price", "expected_count"), [("19.99", 1), ("20.00", 0), ("500.00", 0), ("500.01", 1)]
)
def test_price_beyond_a_factor_of_five_is_quarantined(feeds, shop, price, expected_count):
    feeds.ingest(shop, build_row())

    assert feeds.ingest(shop, build_row(price=price)).quarantined_count == expected_count


def test_quarantined_size_is_hidden_without_history(feeds, shop, quarantined_price):
    assert (feeds.get_prices(shop), len(feeds.list_changes())) == ({}, 1)


def test_new_offer_is_checked_against_the_converted_median(feeds, factory):
    factory.set_rates(SEK=10)
    feeds.ingest(factory.create_shop(currency="SEK"), build_row(price="1000"))

    report = feeds.ingest(factory.create_shop(), build_row(), build_row(size="43", price="1000"))

    assert list_issues(report) == [(3, "quarantined_price")]


def test_prices_without_a_rate_are_no_reference(feeds, factory):
    feeds.ingest(factory.create_shop(currency="SEK"), build_row(price="1000"))

    assert feeds.ingest(factory.create_shop(), build_row()).quarantined_count == 0


def test_repeated_feed_keeps_the_same_entry(feeds, shop, session, quarantined_price):
    feeds.ingest(shop, build_row(price="10"))

    assert [price.id for price in list_quarantined_prices(session)] == [quarantined_price.id]


def test_corrected_feed_ends_the_quarantine_without_history(
    feeds, shop, session, quarantined_price
):
    report = feeds.ingest(shop, build_row())

    assert (feeds.get_prices(shop), report.changed_count) == ({"42": 10000}, 0)
    assert list_quarantined_prices(session) == []


def test_omitted_quarantined_size_is_sold_out(feeds, shop, quarantined_price):
    feeds.ingest(shop, build_row(size="43"))

    assert ("42", 10000, "sold_out") in feeds.list_changes()


def test_accepted_price_enters_the_history(feeds, session, clock, quarantined_price):
    accept_quarantined_price(session, quarantined_price.id, clock())
    session.commit()

    assert feeds.list_changes()[-1] == ("42", 1000, "in_stock")


def test_accepted_price_passes_the_next_feed(feeds, shop, session, clock, quarantined_price):
    accept_quarantined_price(session, quarantined_price.id, clock())
    session.commit()

    feeds.ingest(shop, build_row(price="10"))

    assert feeds.get_prices(shop) == {"42": 1000}


def test_accepting_a_new_offers_price_creates_the_offer(feeds, shop, factory, session, clock):
    feeds.ingest(factory.create_shop(), build_row())
    feeds.ingest(shop, build_row(price="900"))

    accept_quarantined_price(session, list_quarantined_prices(session)[0].id, clock())
    session.commit()

    assert (feeds.get_prices(shop), feeds.get_product().shop_count) == ({"42": 90000}, 2)


def test_price_that_has_changed_cannot_be_accepted(feeds, shop, session, clock, quarantined_price):
    feeds.ingest(shop, build_row(price="1"))

    with pytest.raises(NotFoundError):
        accept_quarantined_price(session, quarantined_price.id, clock())
