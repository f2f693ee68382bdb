"""`python -m lowtop`. Commands import the API and the worker late, to keep the others quick."""

import json
from typing import Annotated, NoReturn

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from lowtop.modules.ingest.commands import commands as ingest_commands
from lowtop.modules.shops.commands import commands as shop_commands
from lowtop.modules.sizes.commands import commands as size_commands
from lowtop.shared.errors import InputFileError, list_field_errors
from lowtop.shared.logs import configure_logging
from lowtop.shared.settings import DatabaseSettings, Settings
from lowtop.shared.tasks import open_task_context

MAX_WEBSOCKET_MESSAGE_BYTES = 16_384

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(shop_commands)
app.add_typer(ingest_commands)
app.add_typer(size_commands, name="sizes")


@app.command("migrate")
def run_migrations() -> None:
    """Apply the migrations and load the brand size charts."""
    from lowtop.migration import migrate_database

    migrate_database(DatabaseSettings().database_url)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000, host: str = "127.0.0.1"
) -> None:
    """Run the API."""
    import uvicorn

    from lowtop.main import create_app

    uvicorn.run(
        create_app(Settings()),
        host=host,
        port=port,
        # Uvicorn's access and info logs print query strings, which can hold tokens.
        log_level="warning",
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@app.command("worker")
def start_worker(
    once: Annotated[bool, typer.Option("--once", help="Do all that is due, then exit.")] = False,
) -> None:
    """Poll the shops' feeds and deliver notifications."""
    from lowtop.worker import run_due_tasks, run_worker

    with open_task_context() as context:
        if not once:
            run_worker(context)
        elif not run_due_tasks(context):
            raise typer.Exit(1)


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    from lowtop.main import create_routes

    typer.echo(json.dumps(create_routes().openapi(), indent=2))


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(1)


def main() -> None:
    configure_logging()
    try:
        app(prog_name="python -m lowtop")
    except InputFileError as error:
        exit_with_error(str(error))
    except ValidationError as error:
        if not error.title.endswith("Settings"):
            raise
        problems = [
            f"{item.field.upper()}: {item.message}".removeprefix(": ")
            for item in list_field_errors(error.errors())
        ]
        exit_with_error("Invalid environment. " + "; ".join(problems))
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        exit_with_error(f"The database at DATABASE_URL is unavailable: {reason}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error("The database is not up to date: run `python -m lowtop migrate`.")
