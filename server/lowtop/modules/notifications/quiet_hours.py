"""Quiet hours, by the wall clock in Madrid. Both daylight-saving changes fall inside them."""

from datetime import datetime, time

from lowtop.shared.clock import MADRID

QUIET_START = time(23)
QUIET_END = time(8)


def is_quiet_time(instant: datetime) -> bool:
    return not QUIET_END <= instant.astimezone(MADRID).time() < QUIET_START
