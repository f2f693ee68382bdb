"""A loopback push gateway that records what it accepts."""

import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        message = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status = self.server.status
        if status < 300:
            self.server.messages.append(message)
        self.server.before_reply(message)
        # A killed worker is gone before the reply.
        with suppress(ConnectionError):
            self.send_response(status)
            self.end_headers()
            self.wfile.write(json.dumps({"invalidTokens": self.server.invalid_tokens}).encode())

    def log_message(self, *_arguments):
        pass


class PushGateway(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), GatewayHandler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}/send"
        self.status = 202
        self.invalid_tokens = []
        self.before_reply = lambda _message: None
        self.messages = []
