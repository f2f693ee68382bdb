from datetime import datetime, timedelta

from lowtop.shared.clock import get_system_time


class AdjustableClock:
    """A `Clock` that runs at normal speed from the last instant that it was set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - get_system_time()
