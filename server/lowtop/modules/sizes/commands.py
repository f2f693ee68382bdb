from pathlib import Path
from typing import Annotated

import typer

from lowtop.modules.sizes.service import import_chart_file
from lowtop.shared.tasks import open_task_context

commands = typer.Typer(help="Manage size charts.", no_args_is_help=True)


@commands.command("import")
def import_sizes(
    file: Path,
    should_replace: Annotated[
        bool, typer.Option("--replace", help="Delete the other rows of the charts in the file.")
    ] = False,
) -> None:
    """Add or update size chart rows from a CSV file with brand, gender, eu, us, uk and cm."""
    with open_task_context() as context, context.session_factory.begin() as session:
        row_counts = import_chart_file(session, file, should_replace)
    for chart_id, row_count in sorted(row_counts.items()):
        typer.echo(f"Imported rows of {chart_id}: {row_count}")
