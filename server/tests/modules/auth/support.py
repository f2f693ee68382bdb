import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Barrier
from uuid import uuid4

from sqlalchemy import delete, select

from lowtop.modules.notifications.models import OutgoingMail
from lowtop.shared.database import Base

EMAIL = "alex@example.com"


@dataclass
class SignInMail:
    url: str
    token: str
    code: str


def parse_sign_in_mail(text):
    url, token = re.search(r"(https://\S+token=(\S+))", text).groups()
    return SignInMail(url, token, re.search(r"^\d{6}$", text, re.MULTILINE).group())


def get_error(response):
    return response.status_code, response.json()["code"]


def dump_database(context):
    """Return the text of every row outside the size charts."""
    tables = [table for table in Base.metadata.sorted_tables if not table.name.startswith("size")]
    with context.session_factory() as session:
        return str([session.execute(select(table)).all() for table in tables])


def run_concurrently(*calls):
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


class Phone:
    """Sends the requests that the app sends, with its own device id and tokens."""

    def __init__(self, client, context):
        self.client = client
        self.context = context
        self.device_id = str(uuid4())
        self.tokens = None

    @property
    def headers(self):
        bearer = {"Authorization": f"Bearer {self.tokens['accessToken']}"} if self.tokens else {}
        return {"X-Device-Id": self.device_id, **bearer}

    def send_request(self, method, path, body=None):
        return self.client.request(method, path, json=body, headers=self.headers)

    def fetch_json(self, method, path, body=None):
        return self.send_request(method, path, body).raise_for_status().json()

    def request_mail(self, email=EMAIL):
        """Ask for a sign-in mail and take it from the outbox."""
        self.fetch_json("POST", "/auth/email-link", {"email": email})
        with self.context.session_factory.begin() as session:
            text = session.scalar(delete(OutgoingMail).returning(OutgoingMail.text_body))
        return parse_sign_in_mail(text)

    def redeem_grant(self, **grant):
        return self.send_request("POST", "/auth/token", grant)

    def start_session(self, email=EMAIL):
        self.tokens = self.redeem_grant(token=self.request_mail(email).token).json()

    def merge_device(self):
        return self.fetch_json("POST", "/auth/merge")

    def sign_in(self, email=EMAIL):
        self.start_session(email)
        return self.merge_device()

    def sign_out(self):
        device_id = str(uuid4())
        self.send_request("POST", "/auth/sign-out", {"newDeviceId": device_id}).raise_for_status()
        self.device_id, self.tokens = device_id, None

    def save_products(self, products):
        """Save each product a second after the previous one."""
        for product in products:
            self.context.clock.advance(seconds=1)
            self.fetch_json("POST", "/saved-items", {"productId": str(product.id)})

    def create_alert(self, product, **fields):
        body = {"productId": str(product.id), "size": "42", "type": "price_drop", **fields}
        return self.fetch_json("POST", "/alerts", body)

    def register_push_token(self, token):
        self.send_request("PUT", "/push-token", {"token": token}).raise_for_status()

    def list_items(self, path):
        return self.fetch_json("GET", path)["items"]

    def list_saved_ids(self):
        return sorted(item["productId"] for item in self.list_items("/saved-items"))


def list_ids(products):
    return sorted(str(product.id) for product in products)
