from pathlib import Path

import typer

from lowtop.modules.shops.config import read_shop_configs
from lowtop.modules.shops.rates import save_rates
from lowtop.modules.shops.rates_file import read_reference_rates
from lowtop.modules.shops.service import save_shop
from lowtop.shared.tasks import open_task_context

commands = typer.Typer()
shop_commands = typer.Typer(help="Manage shops.", no_args_is_help=True)
rate_commands = typer.Typer(help="Manage exchange rates.", no_args_is_help=True)
commands.add_typer(shop_commands, name="shops")
commands.add_typer(rate_commands, name="rates")


@shop_commands.command("import")
def import_shops(file: Path) -> None:
    """Create or update shops from a TOML file."""
    configs = read_shop_configs(file)
    with open_task_context() as context, context.session_factory.begin() as session:
        for config in configs:
            save_shop(session, config)
    typer.echo(f"Imported shops: {len(configs)}")


@rate_commands.command("import")
def import_rates(file: Path) -> None:
    """Load exchange rates from an ECB reference-rate file (CSV or XML)."""
    rates = read_reference_rates(file)
    with open_task_context() as context, context.session_factory.begin() as session:
        save_rates(session, rates, context.clock())
    for currency, rate in sorted(rates.items()):
        typer.echo(f"{currency} {rate.units_per_euro.normalize():f} per EUR on {rate.rate_date}")
