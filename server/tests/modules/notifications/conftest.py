import pytest

from tests.mail_server import MailServer, run_server


@pytest.fixture
def mail_server():
    with run_server(MailServer()) as server:
        yield server
