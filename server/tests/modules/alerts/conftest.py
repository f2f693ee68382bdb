from uuid import UUID

import pytest
from sqlalchemy import update

from lowtop.modules.alerts.evaluation import evaluate_alerts
from lowtop.modules.alerts.tasks import TASKS
from lowtop.modules.users.models import User
from lowtop.modules.users.service import hash_device_id
from tests.mail_server import MailServer, run_server
from tests.push_gateway import PushGateway


class Phone:
    """One user's requests about the default product."""

    def __init__(self, client, context, headers, product):
        self.client, self.context, self.headers, self.product = client, context, headers, product
        self.token = f"token-{headers['X-Device-Id']}"

    def send_request(self, method, path, body=None):
        return self.client.request(method, path, json=body, headers=self.headers)

    def post_alert(self, **fields):
        body = {"productId": str(self.product.id), "size": "42", "type": "price_drop"}
        return self.send_request("POST", "/alerts", body | fields)

    def create_alert(self, **fields):
        return self.post_alert(**fields).raise_for_status().json()

    def list_alerts(self):
        return self.send_request("GET", "/alerts").json()["items"]

    def get_alert(self):
        [alert] = self.list_alerts()
        return alert

    def list_notifications(self):
        return self.send_request("GET", "/notifications").json()["items"]

    def list_notified_prices(self):
        """Oldest first."""
        return [item["priceCents"] for item in reversed(self.list_notifications())]

    def update_preferences(self, **changes):
        self.send_request("PATCH", "/preferences", changes).raise_for_status()

    def register_token(self):
        self.send_request("PUT", "/push-token", {"token": self.token}).raise_for_status()

    def set_email(self, email="ana@example.com"):
        """Give the user a verified address without a sign-in."""
        self.update_preferences()
        device_id_hash = hash_device_id(UUID(self.headers["X-Device-Id"]))
        with self.context.session_factory.begin() as session:
            session.execute(
                update(User).filter_by(device_id_hash=device_id_hash).values(email=email)
            )


@pytest.fixture
def gateway():
    with run_server(PushGateway()) as server:
        yield server


@pytest.fixture
def mail_server():
    with run_server(MailServer()) as server:
        yield server


@pytest.fixture
def settings(settings, gateway, mail_server):
    changes = {"push_gateway_url": gateway.url, "smtp_url": mail_server.url}
    return type(settings)(**dict(settings) | changes)


@pytest.fixture
def shop(factory):
    return factory.create_shop("kerbside", ships_to=["ES", "FR"])


@pytest.fixture
def product(factory, shop):
    """On sale at 100 euros in size 42, and sold out in 43."""
    product = factory.create_product()
    factory.set_offer(product, shop, {"42": 10000, "43": (10000, "sold_out")})
    return product


@pytest.fixture
def create_phone(client, context, factory, product):
    return lambda: Phone(client, context, factory.create_device_headers(), product)


@pytest.fixture
def phone(create_phone):
    return create_phone()


@pytest.fixture
def run_tasks(context):
    def run_tasks():
        for task in TASKS:
            task.run(context)

    return run_tasks


@pytest.fixture
def ingest(factory, clock, product, shop):
    """Change the product's sizes at a shop one minute later, without running the worker."""

    def ingest(sizes, shop=shop):
        clock.advance(minutes=1)
        factory.set_offer(product, shop, sizes, on_batch=[evaluate_alerts])

    return ingest


@pytest.fixture
def set_prices(ingest, run_tasks, shop):
    """Ingest each value for size 42 in turn, and run the worker after each."""

    def set_prices(*values, shop=shop, size_key="42"):
        for value in values:
            ingest({size_key: value}, shop)
            run_tasks()

    return set_prices
