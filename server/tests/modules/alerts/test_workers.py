import os
import subprocess
import sys
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from threading import Barrier, Event

import pytest
from sqlalchemy import select

import lowtop
from lowtop.modules.alerts.delivery import deliver_notifications
from lowtop.modules.notifications.models import Notification

USER_COUNT = 10
TIMEOUT_SECONDS = 60
WORKER_SCRIPT = """
import sys
from datetime import datetime
from lowtop.modules.alerts.delivery import deliver_notifications
from lowtop.shared.tasks import open_task_context

with open_task_context(clock=lambda: datetime.fromisoformat(sys.argv[1])) as context:
    deliver_notifications(context)
"""


@pytest.fixture
def full_outbox(create_phone, ingest):
    for _ in range(USER_COUNT):
        phone = create_phone()
        phone.register_token()
        phone.create_alert()
    ingest({"42": 9000})


def count_sends(gateway):
    """Return how often each notification id was sent, most often first."""
    return sorted(Counter(message["id"] for message in gateway.messages).values(), reverse=True)


def test_two_workers_send_each_notification_once(full_outbox, context, gateway):
    both_sending = Barrier(2, timeout=TIMEOUT_SECONDS)
    overlap_event = Event()

    def hold_first_sends(_message):
        if not overlap_event.is_set():
            both_sending.wait()
            overlap_event.set()

    gateway.before_reply = hold_first_sends
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(deliver_notifications, [context, context]))
    assert overlap_event.is_set()
    assert count_sends(gateway) == [1] * USER_COUNT


def test_killed_worker_repeats_only_the_send_in_flight(full_outbox, context, gateway, session):
    environment = {
        **os.environ,
        "DATABASE_URL": context.settings.database_url,
        "SECRET_KEY": context.settings.secret_key.get_secret_value(),
        "PUSH_GATEWAY_URL": gateway.url,
    }

    def kill_during_fourth_send(_message):
        if len(gateway.messages) == 4:
            worker.kill()
            worker.wait()

    gateway.before_reply = kill_during_fourth_send
    worker = subprocess.Popen(
        [sys.executable, "-c", WORKER_SCRIPT, context.clock().isoformat()],
        cwd=Path(lowtop.__file__).parent.parent,
        env=environment,
    )
    worker.wait(TIMEOUT_SECONDS)
    # Blocks until PostgreSQL has released the dead worker's locks.
    session.execute(select(Notification.id).with_for_update())
    session.rollback()

    deliver_notifications(context)
    assert count_sends(gateway) == [2] + [1] * (USER_COUNT - 1)


def test_drop_ingested_during_a_send_gets_its_own_notification(phone, ingest, context, gateway):
    phone.register_token()
    phone.create_alert()
    ingest({"42": 9000})
    with ThreadPoolExecutor(1) as executor:
        gateway.before_reply = lambda _message: executor.submit(ingest, {"42": 8000})
        deliver_notifications(context)
    gateway.before_reply = lambda _message: None
    deliver_notifications(context)
    assert phone.list_notified_prices() == [9000, 8000]
