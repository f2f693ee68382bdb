"""Ingest locks an alert, then its user through the foreign key of the notification it inserts."""

from concurrent.futures import ThreadPoolExecutor
from time import monotonic

import pytest
from sqlalchemy import select, text

from lowtop.modules.alerts.models import Alert
from lowtop.modules.users.models import User

TIMEOUT_SECONDS = 10
IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def wait_until_blocking(session):
    deadline = monotonic() + TIMEOUT_SECONDS
    while not session.scalar(IS_BLOCKING_QUERY):
        assert monotonic() < deadline, "no transaction waits for the session"


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/merge"), ("DELETE", "/me")])
def test_request_does_not_deadlock_with_a_firing_alert(phone, session, product, method, path):
    phone.create_alert(product)
    if path == "/auth/merge":
        phone.start_session()
    user_id = session.scalar(select(Alert.user_id).with_for_update(key_share=True))
    foreign_key_lock = (
        select(User.id)
        .filter_by(id=user_id)
        .with_for_update(read=True, key_share=True, nowait=True)
    )

    with ThreadPoolExecutor(1) as executor, session:
        request = executor.submit(phone.send_request, method, path)
        wait_until_blocking(session)
        session.execute(foreign_key_lock)

    assert request.result().is_success
