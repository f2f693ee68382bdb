"""A loopback OpenID Connect provider that returns the ID token a test gives it."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

KEY_ID = "test-key"
REFRESH_TOKEN = "provider-refresh-token"


def generate_signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class IdentityServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), IdentityHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.signing_key = generate_signing_key()
        self.reset_state()

    def reset_state(self):
        self.id_token = None
        self.post_status = 200
        self.forms_by_path = {}


class IdentityHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = RSAAlgorithm.to_jwk(self.server.signing_key.public_key(), as_dict=True)
        self.send_json(200, {"keys": [key | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]})

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.forms_by_path[self.path] = dict(parse_qsl(body))
        tokens = {"id_token": self.server.id_token, "refresh_token": REFRESH_TOKEN}
        self.send_json(self.server.post_status, tokens)

    def send_json(self, status, body):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *_arguments):
        pass
