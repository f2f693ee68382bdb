from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from rich.console import Console
from rich.progress import Progress

from lowtop.modules.ingest.download import CacheValidators
from lowtop.modules.ingest.duplicates import merge_products
from lowtop.modules.ingest.polling import poll_shop
from lowtop.modules.ingest.quarantine import accept_quarantined_price, list_quarantined_prices
from lowtop.modules.ingest.readers.feed_file import ProgressCallback
from lowtop.modules.ingest.runs import get_feed_run, list_feed_runs
from lowtop.modules.ingest.schemas import FeedRunReport
from lowtop.modules.ingest.service import get_shop, ingest_feed
from lowtop.shared.errors import ApiError, InputFileError
from lowtop.shared.money import format_cents
from lowtop.shared.tasks import TaskContext, open_task_context

MAX_BIGINT = 2**63 - 1

RowId = Annotated[int, typer.Argument(min=1, max=MAX_BIGINT)]
Limit = Annotated[int, typer.Option(min=1, max=100_000)]

commands = typer.Typer()
feed_commands = typer.Typer(help="Ingest feeds and inspect their runs.", no_args_is_help=True)
quarantine_commands = typer.Typer(help="Review implausible prices.", no_args_is_help=True)
product_commands = typer.Typer(help="Manage products.", no_args_is_help=True)
commands.add_typer(feed_commands, name="feeds")
commands.add_typer(quarantine_commands, name="quarantine")
commands.add_typer(product_commands, name="products")


@feed_commands.command("ingest")
def ingest_shop_feed(
    slug: str,
    file: Annotated[Path | None, typer.Argument(help="Defaults to the shop's feed_url.")] = None,
    as_json: Annotated[bool, typer.Option("--json", help="Print the report as JSON.")] = False,
    force: Annotated[
        bool, typer.Option("--force", help="Accept a feed that lost over half of its rows.")
    ] = False,
) -> None:
    """Ingest a shop's feed. Exits with status 1 if the feed is refused."""
    with _open_context() as context, _show_progress() as on_progress:
        if file:
            with context.session_factory.begin() as session:
                now = context.clock()
                report = ingest_feed(session, slug, file, now, force=force, on_progress=on_progress)
        else:
            with context.session_factory() as session:
                shop = get_shop(session, slug)
            if not shop.feed_url:
                raise InputFileError(f"Shop {slug!r} has no feed_url. Set one, or pass a file.")
            report = poll_shop(
                context, shop, CacheValidators(), force=force, on_progress=on_progress
            )
    typer.echo(report.model_dump_json() if as_json else _format_report(report))
    if not report.is_successful:
        typer.echo(f"Feed {report.status}: {report.message}", err=True)
        raise typer.Exit(1)


@feed_commands.command("runs")
def print_runs(slug: Annotated[str | None, typer.Argument()] = None, limit: Limit = 20) -> None:
    """List the latest runs, of one shop or of all."""
    with _open_context() as context, context.session_factory() as session:
        for run in list_feed_runs(session, get_shop(session, slug).id if slug else None, limit):
            typer.echo(
                f"{run.id}\t{run.started_at:%Y-%m-%d %H:%M} UTC\t{run.shop.slug}\t{run.status}\t"
                f"{run.accepted_count} accepted\t{run.rejected_count} rejected\t{run.message or ''}"
            )


@feed_commands.command("report")
def print_run_report(run_id: RowId) -> None:
    """Show the counts and the reported rows of a run."""
    with _open_context() as context, context.session_factory() as session:
        typer.echo(_format_report(FeedRunReport.model_validate(get_feed_run(session, run_id))))


@quarantine_commands.command("list")
def print_quarantined_prices(limit: Limit = 200) -> None:
    """List the prices that wait for review."""
    with _open_context() as context, context.session_factory() as session:
        for item in list_quarantined_prices(session, limit):
            product, currency = item.product, item.shop.currency
            typer.echo(
                f"{item.id}\t{item.shop.slug}\t{product.brand} {product.model} {product.colourway}"
                f"\t{item.size_key}\t{format_cents(item.price_cents, currency, 'en')}"
                f"\texpected about {format_cents(item.reference_price_cents, currency, 'en')}"
            )


@quarantine_commands.command("accept")
def accept_price(quarantine_id: RowId) -> None:
    """Publish a quarantined price."""
    with _open_context() as context, context.session_factory.begin() as session:
        accept_quarantined_price(session, quarantine_id, context.clock())
    typer.echo(f"Accepted quarantined price {quarantine_id}.")


@product_commands.command("merge")
def merge_duplicate(source_id: UUID, target_id: UUID) -> None:
    """Merge the duplicate SOURCE_ID into TARGET_ID, keeping saved items and alerts."""
    with _open_context() as context, context.session_factory.begin() as session:
        merge_products(session, source_id, target_id, context.clock())
    typer.echo(f"Merged {source_id} into {target_id}.")


@contextmanager
def _open_context() -> Iterator[TaskContext]:
    """Turn an expected failure into the error that the command line prints."""
    try:
        with open_task_context() as context:
            yield context
    except ApiError as error:
        raise InputFileError(error.message) from error


@contextmanager
def _show_progress() -> Iterator[ProgressCallback]:
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task("Fetching", total=None)

        def update_progress(read_bytes: int, total_bytes: int) -> None:
            description = "Reading" if read_bytes < total_bytes else "Merging"
            progress.update(
                task_id, description=description, completed=read_bytes, total=total_bytes
            )

        yield update_progress


def _format_report(report: FeedRunReport) -> str:
    lines = [
        f"row {issue.row_number}: {'rejected' if issue.is_rejected else 'warning'} "
        f"({issue.code}): {issue.message}"
        for issue in report.issues
    ]
    if omitted_count := sum(report.issue_counts.values()) - len(report.issues):
        lines.append(f"… and {omitted_count} more")
    summary = report.model_dump(exclude={"issues", "issue_counts"}, exclude_none=True)
    lines += [f"{name}: {value}" for name, value in summary.items()]
    lines += [f"  {code}: {count}" for code, count in report.issue_counts.items()]
    return "\n".join(lines)
