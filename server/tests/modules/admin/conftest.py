import pytest
from pydantic import SecretStr

from lowtop.modules.admin.security import COOKIE_NAME, create_staff_session
from tests.modules.admin.support import STAFF_EMAIL, Console
from tests.modules.ingest.support import Feeds


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(
        update={
            "staff_emails": [STAFF_EMAIL],
            "smtp_url": SecretStr("smtp://127.0.0.1:1"),
            "upload_directory": tmp_path / "uploads",
        }
    )


@pytest.fixture
def visitor(client, context):
    """A browser that has not signed in."""
    return Console(client, context)


@pytest.fixture
def console(visitor, context):
    with context.session_factory.begin() as session:
        token = create_staff_session(session, STAFF_EMAIL, context.clock())
    visitor.client.cookies.set(COOKIE_NAME, token, "lowtop.example", "/admin")
    return visitor


@pytest.fixture
def feeds(context, tmp_path):
    return Feeds(context, tmp_path)


@pytest.fixture
def shop(factory):
    return factory.create_shop("kerbside")
