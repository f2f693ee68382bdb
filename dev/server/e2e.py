"""The API of one Playwright worker.

Each line on stdin restarts the API on a fresh copy of the demo data, and is answered on stdout
with the API's URL. End of input stops the API and drops its databases, so they are also
dropped when the worker is killed.
"""

import socket
import sys
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from datetime import datetime, timedelta
from pathlib import Path
from secrets import token_hex
from tempfile import TemporaryDirectory
from threading import Thread

import uvicorn

from lowtop.shared.settings import DatabaseSettings, Settings

from .app import create_dev_app
from .clock import AdjustableClock
from .databases import connect_to_server, create_database, drop_database, replace_database_name
from .template import copy_template

FEED_AGE = timedelta(minutes=12)


@contextmanager
def serve_in_thread(settings: Settings, listener: socket.socket, now: datetime) -> Iterator[None]:
    clock = AdjustableClock()
    app = create_dev_app(settings, clock)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=1))
    # Uvicorn closes the socket that it gets, and the port must outlive a restart.
    thread = Thread(target=server.run, args=([listener.dup()],))
    thread.start()
    try:
        while not server.started:
            if not thread.is_alive():
                raise RuntimeError("the API failed during startup")
            time.sleep(0.01)
        clock.set_time(now)
        yield
    finally:
        server.should_exit = True
        thread.join()


def serve_tests(stand_in_url: str, now: datetime) -> None:
    database_url = DatabaseSettings().database_url
    test_name = f"lowtop_e2e_{token_hex(4)}"
    base_name = f"{test_name}_base"
    with ExitStack() as resources:
        connection = resources.enter_context(connect_to_server(database_url))
        resources.callback(drop_database, connection, base_name)
        resources.callback(drop_database, connection, test_name)
        listener = resources.enter_context(socket.create_server(("127.0.0.1", 0)))
        settings = Settings(
            database_url=replace_database_name(database_url, test_name),
            public_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
            upload_directory=Path(resources.enter_context(TemporaryDirectory())),
        )
        copy_template(connection, database_url, base_name, stand_in_url, now - FEED_AGE)

        running_api = resources.enter_context(ExitStack())
        for _line in sys.stdin:
            running_api.close()
            drop_database(connection, test_name)
            create_database(connection, test_name, base_name)
            running_api.enter_context(serve_in_thread(settings, listener, now))
            print(settings.public_url, flush=True)
