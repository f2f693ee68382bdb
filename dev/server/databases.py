"""Creating, copying and dropping databases on the server that DATABASE_URL names."""

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from lowtop.shared.database import CONNECT_TIMEOUT_SECONDS

Connection = psycopg.Connection[TupleRow]


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def list_databases(connection: Connection) -> list[str]:
    """Return the names, oldest first."""
    return [name for (name,) in connection.execute("SELECT datname FROM pg_database ORDER BY oid")]


def create_database(connection: Connection, name: str, template: str = "template1") -> None:
    connection.execute(
        sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(
            sql.Identifier(name), sql.Identifier(template)
        )
    )


def rename_database(connection: Connection, name: str, new_name: str) -> None:
    connection.execute(
        sql.SQL("ALTER DATABASE {} RENAME TO {}").format(
            sql.Identifier(name), sql.Identifier(new_name)
        )
    )


def drop_database(connection: Connection, name: str) -> None:
    # WITH (FORCE) is refused while an autovacuum worker, which this role cannot end, is connected.
    connection.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = %s AND usename = current_user",
        [name],
    )
    connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))
