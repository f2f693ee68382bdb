"""Bringing a database up to date."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, func, select
from sqlalchemy.orm import Session

from lowtop.modules.sizes.service import import_bundled_charts
from lowtop.shared.database import create_database_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def migrate_database(database_url: str) -> None:
    """Apply the migrations and load the bundled size charts, in one transaction."""
    engine = create_database_engine(database_url, poolclass=NullPool)
    with Session(engine) as session, session.begin():
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrate"))))
        config = Config(ALEMBIC_CONFIG_PATH, attributes={"connection": session.connection()})
        command.upgrade(config, "head")
        import_bundled_charts(session)
