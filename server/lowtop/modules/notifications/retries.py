"""Delivery failures and the backoff between attempts."""

from datetime import timedelta

FIRST_RETRY_DELAY_SECONDS = 15
MAX_RETRY_DELAY_SECONDS = 30 * 60
SEND_TIMEOUT_SECONDS = 10


class DeliveryError(Exception):
    """A send failed and can be retried. The message holds no address, token or credential."""


class RecipientRefusedError(DeliveryError):
    """The mail server refused this recipient or message permanently."""


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failures: 15 seconds, doubling up to 30 minutes."""
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
