"""Parses the ISO 8601 dates and periods of a feed."""

import re
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache

_DATE = re.compile(r"\d{4}-\d\d-\d\d")


@lru_cache(maxsize=4096)
def parse_date(value: str) -> date | None:
    """Return the year-first date that `value` starts with, or None."""
    try:
        return date.fromisoformat(value.strip()[:10].replace("/", "-"))
    except ValueError:
        return None


@lru_cache(maxsize=4096)
def parse_period(value: str) -> tuple[datetime, datetime] | None:
    """Parse `start/end` into a half-open interval, or return None if it is not one.

    A time without an offset is UTC, and an end without a time includes that whole day.
    """
    try:
        start_text, end_text = (part.strip() for part in value.split("/"))
        start, end = _parse_timestamp(start_text), _parse_timestamp(end_text)
        return start, end + timedelta(days=1) if _DATE.fullmatch(end_text) else end
    except (ValueError, OverflowError):
        return None


def _parse_timestamp(text: str) -> datetime:
    timestamp = datetime.fromisoformat(text)
    return timestamp.astimezone(UTC) if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
