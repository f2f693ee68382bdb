import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from tests.modules.ingest.support import Feeds


@pytest.fixture
def feeds(context, tmp_path):
    return Feeds(context, tmp_path)


@pytest.fixture
def shop(factory):
    return factory.create_shop("kerbside")


class ShopRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        status, headers, body = self.server.respond(self)
        self.send_response(status)
        for name, value in ({"Content-Length": len(body.encode())} | headers).items():
            self.send_header(name, value)
        # A client that timed out has closed the connection.
        with suppress(ConnectionError):
            self.end_headers()
            self.wfile.write(body.encode())

    def log_message(self, *arguments):
        pass


@pytest.fixture
def shop_server():
    """Assign `respond`: a function from a request to (status, headers, body)."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ShopRequestHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.requests = []
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()
