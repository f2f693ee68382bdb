from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts at 13:00 in Madrid, outside quiet hours. Assign `now` to jump."""

    def __init__(self):
        self.now = datetime(2027, 3, 10, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
