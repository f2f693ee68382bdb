import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy.orm import Session

from lowtop.main import create_app
from lowtop.shared.settings import Settings
from lowtop.shared.tasks import open_task_context
from tests.clock import FakeClock
from tests.database import clear_tables, create_temporary_database
from tests.factories import Factory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=100)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url):
    """Override this fixture in a test module to change a setting."""
    return Settings(
        database_url=database_url,
        secret_key="0123456789abcdef" * 4,
        public_url="https://lowtop.example",
    )


@pytest.fixture
def context(settings, clock):
    """What tasks receive. The tables are empty, except for the bundled size charts."""
    with open_task_context(settings, clock) as task_context:
        with task_context.session_factory.begin() as session:
            clear_tables(session)
        yield task_context


@pytest.fixture
def session(context):
    """Commit to make a write visible to `client` and to tasks."""
    with Session(context.session_factory.kw["bind"]) as database_session:
        yield database_session


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def app(context):
    return create_app(context.settings, context.clock)


@pytest.fixture
def client(app):
    with TestClient(app, base_url="https://lowtop.example") as test_client:
        yield test_client


@pytest.fixture
def device_headers(factory):
    """The headers of a phone that the server has not seen."""
    return factory.create_device_headers()
