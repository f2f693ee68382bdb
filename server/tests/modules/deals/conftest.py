import pytest

from lowtop.modules.deals.service import record_deals


@pytest.fixture
def shop(factory):
    return factory.create_shop("kerbside")


@pytest.fixture
def product(factory):
    return factory.create_product()


@pytest.fixture
def publish_prices(factory):
    """Record one ingest for each `sizes` mapping, in order."""

    def publish(product, shop, *size_mappings):
        for sizes in size_mappings:
            factory.set_offer(product, shop, sizes, on_batch=[record_deals])

    return publish


@pytest.fixture
def get_deals(client):
    return lambda **parameters: client.get("/deals", params=parameters).raise_for_status().json()


@pytest.fixture
def list_falls(get_deals):
    """The (old price, new price) of each item."""
    return lambda **parameters: [
        (item["oldPriceCents"], item["newPriceCents"]) for item in get_deals(**parameters)["items"]
    ]
