import json
from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text

from lowtop.main import create_app
from lowtop.modules.live.publisher import publish_batch


@pytest.fixture
def product(factory):
    return factory.create_product()


@contextmanager
def subscribe_to_products(client, *products):
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"productIds": [str(product.id) for product in products]})
        assert websocket.receive_json()["type"] == "subscribed"
        yield websocket


def change_price(factory, product, *after_publish):
    callbacks = [publish_batch, *after_publish]
    factory.set_offer(product, factory.create_shop(), {"42": 9000}, on_batch=callbacks)


def build_change_event(product):
    return {"type": "changed", "productIds": [str(product.id)]}


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def terminate_listener(session):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )


def test_reports_a_change_to_every_api_instance(client, context, factory, product):
    with (
        TestClient(create_app(context.settings, context.clock)) as other_client,
        subscribe_to_products(client, product) as first,
        subscribe_to_products(other_client, product) as second,
    ):
        change_price(factory, product)

        assert first.receive_json() == second.receive_json() == build_change_event(product)


def test_omits_products_without_a_subscription(client, factory, product):
    with subscribe_to_products(client, product) as websocket:
        change_price(factory, factory.create_product())
        change_price(factory, product)

        assert websocket.receive_json() == build_change_event(product)


def test_omits_a_rolled_back_change(client, factory, product):
    def fail_ingest(_session, _batch):
        raise RuntimeError("The ingest failed after publishing.")

    rolled_back_product = factory.create_product()
    with subscribe_to_products(client, rolled_back_product, product) as websocket:
        with pytest.raises(RuntimeError):
            change_price(factory, rolled_back_product, fail_ingest)
        change_price(factory, product)

        assert websocket.receive_json() == build_change_event(product)


def test_closes_when_the_listen_connection_drops(client, session, product):
    with subscribe_to_products(client, product) as websocket:
        terminate_listener(session)

        assert receive_close_code(websocket) == 1013


def test_listens_again_for_a_client_that_reconnects(client, session, factory, product):
    with subscribe_to_products(client, product) as websocket:
        terminate_listener(session)
        receive_close_code(websocket)

    with subscribe_to_products(client, product) as websocket:
        change_price(factory, product)

        assert websocket.receive_json() == build_change_event(product)


@pytest.mark.parametrize(
    "message",
    ["", '{"productIds": ["1"]}', json.dumps({"productIds": [str(uuid4()) for _ in range(101)]})],
    ids=["empty", "invalid id", "too many ids"],
)
def test_closes_on_an_invalid_message(client, message):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == 1008
