from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class ChangeBatch:
    """The `OfferSizeChange` rows that one transaction wrote for one shop."""

    id: int
    shop_id: int
    occurred_at: datetime
    # The shop had no successful ingest before this one.
    is_first_ingest: bool = False
