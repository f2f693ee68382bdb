import pytest

from lowtop.modules.alerts.evaluation import evaluate_alerts
from lowtop.shared.settings import Settings
from tests.modules.auth.support import Phone


@pytest.fixture
def setting_overrides():
    """Override or parametrize this fixture to change settings."""
    return {}


@pytest.fixture
def settings(settings, setting_overrides):
    values = settings.model_dump() | {"smtp_url": "smtp://127.0.0.1:1"}
    return Settings(**values | setting_overrides)


@pytest.fixture
def phone(client, context):
    return Phone(client, context)


@pytest.fixture
def other_phone(client, context):
    return Phone(client, context)


@pytest.fixture
def shop(factory):
    return factory.create_shop()


@pytest.fixture
def product(factory, shop):
    product = factory.create_product()
    factory.set_offer(product, shop, {"42": 10000})
    return product


@pytest.fixture
def add_user_data(factory, shop, product):
    """Return a function that gives a phone's user a row in every user table."""

    def add_rows(phone):
        choices = {"category": "sneakers", "brands": ["Nike", "Puma", "Vans"], "size": "42"}
        phone.fetch_json("PATCH", "/preferences", choices)
        phone.save_products([product])
        phone.register_push_token(f"push-{phone.device_id[:8]}")
        phone.create_alert(product, isEmailDeclined=True)
        phone.fetch_json("GET", "/recommendations")
        factory.set_offer(product, shop, {"42": 8000}, on_batch=[evaluate_alerts])

    return add_rows
