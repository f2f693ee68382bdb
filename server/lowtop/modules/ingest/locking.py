"""The lock that serialises writes to the catalogue."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CATALOG_LOCK_ID = 7_310_001


def lock_catalog(session: Session) -> None:
    """Wait for other ingests and merges, and exclude them until the transaction ends.

    Two shops then cannot create one product twice, and alerts see the other's committed prices.
    Readers are not blocked.
    """
    session.execute(select(func.pg_advisory_xact_lock(CATALOG_LOCK_ID)))
