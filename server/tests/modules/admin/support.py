"""A browser for the console's forms."""

import re

from sqlalchemy import select

from lowtop.modules.notifications.models import OutgoingMail

STAFF_EMAIL = "staff@lowtop.example"


class Console:
    def __init__(self, client, context):
        self.client = client
        self.context = context

    def get(self, path, **options):
        return self.client.get(f"/admin{path}", **options)

    def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="(\w+)"', self.get("/sign-in").text)[1]

    def submit(self, path, files=None, **fields):
        data = {"csrf_token": self.get_csrf_token()} | fields
        return self.client.post(f"/admin{path}", data=data, files=files)

    def list_mails(self):
        with self.context.session_factory() as session:
            return session.scalars(select(OutgoingMail)).all()

    def request_token(self):
        self.submit("/sign-in", email=STAFF_EMAIL)
        return re.search(r"\?token=(\S+)", self.list_mails()[-1].text_body)[1]

    def is_signed_in(self):
        return self.get("/articles").url.path == "/admin/articles"


def get_console_path(response):
    return response.url.path.removeprefix("/admin")
