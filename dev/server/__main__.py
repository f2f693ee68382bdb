from datetime import datetime
from typing import Annotated

import psycopg
import structlog
import typer
import uvicorn
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from lowtop.cli import exit_with_error
from lowtop.shared.clock import get_system_time
from lowtop.shared.logs import configure_logging
from lowtop.shared.settings import DatabaseSettings, Settings
from lowtop.shared.tasks import open_task_context
from lowtop.worker import run_worker

from .app import create_dev_app
from .clock import AdjustableClock
from .databases import connect_to_server, create_database, drop_database, list_databases
from .e2e import serve_tests
from .seed import seed_database

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

StandInUrl = Annotated[str, typer.Option(envvar="STAND_IN_URL")]


def hide_info_logs() -> None:
    """The terminal is shared with Expo, and a line for each request would bury its output."""
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))


def check_database_url() -> None:
    """Parse DATABASE_URL with both libraries that read it, and exit if either refuses it."""
    try:
        database_url = DatabaseSettings().database_url
        make_url(database_url)
        conninfo_to_dict(database_url)
    except (ValueError, ArgumentError, psycopg.ProgrammingError):
        exit_with_error(
            "DATABASE_URL is invalid: write it as postgresql://user:password@host:5432/name."
        )


@commands.command("prepare")
def prepare_database(stand_in_url: StandInUrl, reset: bool = False) -> None:
    """Create, migrate and seed the database. With --reset, drop it first."""
    hide_info_logs()
    database_url = DatabaseSettings().database_url
    name = make_url(database_url).database or "lowtop"
    with connect_to_server(database_url) as connection:
        if reset:
            drop_database(connection, name)
        if name not in list_databases(connection):
            typer.echo(f"Creating the database {name} with 90 days of demo prices.")
            create_database(connection, name)
    seed_database(database_url, stand_in_url, get_system_time())


@commands.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the API with its /dev routes."""
    hide_info_logs()
    app = create_dev_app(Settings(), AdjustableClock())
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=1)


@commands.command("worker")
def start_worker() -> None:
    """Run the worker."""
    hide_info_logs()
    with open_task_context() as context:
        run_worker(context)


@commands.command("serve-tests")
def serve_test_api(stand_in_url: StandInUrl, now: str) -> None:
    """Run the API for one Playwright worker, with its clock starting at the ISO instant NOW."""
    serve_tests(stand_in_url, datetime.fromisoformat(now))


configure_logging()
check_database_url()
try:
    commands(prog_name="python -m dev.server")
except psycopg.OperationalError as error:
    reason = str(error).splitlines()[0].rpartition("failed: ")[2]
    exit_with_error(
        f"Cannot connect to PostgreSQL ({reason}): start it, or set DATABASE_URL to a role that "
        "may create databases."
    )
except psycopg.errors.InsufficientPrivilege:
    exit_with_error("The role in DATABASE_URL needs CREATEDB: run `ALTER ROLE <role> CREATEDB`.")
