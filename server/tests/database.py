import os
from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

import psycopg
from sqlalchemy import inspect, make_url, text
from sqlalchemy.orm import Session

from lowtop.migration import migrate_database
from lowtop.modules.sizes import models as size_models
from lowtop.shared.database import Base

DEFAULT_DATABASE_URL = "postgresql://lowtop:lowtop@127.0.0.1:5432/lowtop"


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    name = f"lowtop_test_{token_hex(6)}"
    admin_url, url = (
        server_url.set(database=database).render_as_string(hide_password=False)
        for database in ("postgres", name)
    )
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            migrate_database(url)
            yield url
        finally:
            # WITH (FORCE) is refused while an autovacuum worker is connected.
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [name],
            )
            connection.execute(f"DROP DATABASE {name}")


def clear_tables(session: Session) -> None:
    """Empty every table but the size charts. On small tables DELETE is faster than TRUNCATE."""
    chart_tables = {
        mapper.local_table
        for mapper in Base.registry.mappers
        if mapper.class_.__module__ == size_models.__name__
    }
    migrated_names = inspect(session.connection()).get_table_names()
    tables = [
        table
        for table in reversed(Base.metadata.sorted_tables)
        if table.name in migrated_names and table not in chart_tables
    ]
    session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
