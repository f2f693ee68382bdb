"""The seeded database that end-to-end tests copy. It is rebuilt when one of its inputs changes."""

import hashlib
import os
from datetime import datetime
from pathlib import Path

from sqlalchemy import NullPool, text
from sqlalchemy.orm import Session

from lowtop.shared.database import create_database_engine

from .databases import (
    Connection,
    create_database,
    drop_database,
    list_databases,
    rename_database,
    replace_database_name,
)
from .seed import seed_database
from .stand_in import rewrite_stand_in_urls

REPOSITORY_ROOT = Path(__file__).parents[2]
TEMPLATE_PREFIX = "lowtop_template_"
INPUT_PATTERNS = (
    "server/migrations/versions/*.py",
    "server/lowtop/modules/sizes/*.csv",
    "dev/server/seed.py",
    "dev/server/demo_*",
    "dev/server/demo_*/*.md",
    "dev/stand-in/catalog/*.ts",
    "dev/stand-in/shops/*.ts",
)
# E2E_IGNORE_INGEST_CHANGES leaves these out, to save a seed after each edit of them.
INGEST_PATTERNS = ("server/lowtop/modules/ingest/**/*.py", "server/lowtop/modules/deals/*.py")
RETAINED_TEMPLATE_COUNT = 2


def compute_template_name(now: datetime) -> str:
    digest = hashlib.sha256(now.isoformat().encode())
    ingest_patterns = () if os.environ.get("E2E_IGNORE_INGEST_CHANGES") else INGEST_PATTERNS
    for pattern in (*INPUT_PATTERNS, *ingest_patterns):
        for path in sorted(REPOSITORY_ROOT.glob(pattern)):
            if path.is_file():
                digest.update(path.read_bytes())
    return TEMPLATE_PREFIX + digest.hexdigest()[:12]


def drop_old_templates(connection: Connection) -> None:
    names = [name for name in list_databases(connection) if name.startswith(TEMPLATE_PREFIX)]
    for name in names[:-RETAINED_TEMPLATE_COUNT]:
        drop_database(connection, name)


def compact_database(database_url: str) -> None:
    """Remove dead rows, since the time of a copy is proportional to the size on disk."""
    engine = create_database_engine(database_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text("VACUUM FULL"))


def copy_template(
    connection: Connection, database_url: str, name: str, stand_in_url: str, now: datetime
) -> None:
    """Create the database `name` with the demo data as of `now`, linked to `stand_in_url`."""
    connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [TEMPLATE_PREFIX])
    try:
        template_name = compute_template_name(now)
        if template_name not in list_databases(connection):
            partial_name = f"{TEMPLATE_PREFIX}partial"
            partial_url = replace_database_name(database_url, partial_name)
            drop_database(connection, partial_name)
            drop_old_templates(connection)
            create_database(connection, partial_name)
            seed_database(partial_url, stand_in_url, now)
            compact_database(partial_url)
            rename_database(connection, partial_name, template_name)
        create_database(connection, name, template_name)
    finally:
        connection.execute("SELECT pg_advisory_unlock(hashtext(%s))", [TEMPLATE_PREFIX])

    engine = create_database_engine(replace_database_name(database_url, name), poolclass=NullPool)
    with Session(engine) as session, session.begin():
        rewrite_stand_in_urls(session, stand_in_url)
