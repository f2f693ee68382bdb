"""The injected clock and the service's reference time zone."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]

MADRID = ZoneInfo("Europe/Madrid")


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_madrid_date(instant: datetime) -> date:
    return instant.astimezone(MADRID).date()
