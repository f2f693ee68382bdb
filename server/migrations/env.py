from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, NullPool

import lowtop.modules
from lowtop.shared.database import Base, create_database_engine
from lowtop.shared.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


for models_path in sorted(Path(lowtop.modules.__path__[0]).glob("*/models.py")):
    import_module(f"lowtop.modules.{models_path.parent.name}.models")

if given_connection := context.config.attributes.get("connection"):
    run_migrations(given_connection)
else:
    engine = create_database_engine(DatabaseSettings().database_url, poolclass=NullPool)
    with engine.connect() as new_connection:
        run_migrations(new_connection)
