"""FastAPI dependencies that every module uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from anyio import Semaphore
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from lowtop.shared.clock import Clock
from lowtop.shared.database import create_database_engine, create_session_factory
from lowtop.shared.settings import Settings


class AppContext:
    """The resources of one API process, stored as `app.state.context`."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        pool_size = settings.database_pool_size
        self.engine = create_database_engine(settings.database_url, pool_size=pool_size)
        self.read_engine = create_database_engine(
            settings.database_url, pool_size=pool_size, isolation_level="AUTOCOMMIT"
        )
        self.session_factory = create_session_factory(self.engine)
        self.read_session_factory = create_session_factory(self.read_engine)
        # Requests wait here, not in the pool. Waiting in the pool blocks a worker thread, and under
        # load the requests that hold the connections would find no thread to finish on.
        self.database_semaphore = Semaphore(pool_size, fast_acquire=True)

    def close(self) -> None:
        self.engine.dispose()
        self.read_engine.dispose()


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_context(connection).settings


async def get_now(connection: HTTPConnection) -> datetime:
    return get_context(connection).clock()


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Commit before the response is sent, or roll back when the route raises."""
    context = get_context(connection)
    async with context.database_semaphore:
        session = context.session_factory()
        try:
            yield session
            await run_in_threadpool(session.commit)
        finally:
            if session.in_transaction():
                await run_in_threadpool(session.close)


async def open_read_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Autocommit: no BEGIN or COMMIT round trips, and closing does no I/O."""
    context = get_context(connection)
    async with context.database_semaphore:
        with context.read_session_factory() as session:
            yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
Now = Annotated[datetime, Depends(get_now)]
# A route uses one of these two, never both: each holds a unit of `database_semaphore`.
DbSession = Annotated[Session, Depends(open_transaction, scope="function")]
ReadSession = Annotated[Session, Depends(open_read_session, scope="function")]
