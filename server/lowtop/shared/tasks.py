"""What a module gives to the worker, and what the worker and the commands give to a module."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from lowtop.shared.clock import Clock, get_system_time
from lowtop.shared.database import SessionFactory, create_database_engine, create_session_factory
from lowtop.shared.settings import Settings


@dataclass(frozen=True)
class TaskContext:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory


@dataclass(frozen=True)
class Task:
    """`run` does all of its work that is due, and is safe to run in several processes at once."""

    run: Callable[[TaskContext], object]
    interval_seconds: float
    max_instances: int = 1


@contextmanager
def open_task_context(
    settings: Settings | None = None, clock: Clock = get_system_time
) -> Iterator[TaskContext]:
    """Connect to the database. `settings` defaults to the environment's."""
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url, pool_pre_ping=True, max_overflow=-1)
    try:
        yield TaskContext(settings, clock, create_session_factory(engine))
    finally:
        engine.dispose()
