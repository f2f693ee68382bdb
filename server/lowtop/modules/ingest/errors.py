"""Failures of a whole feed and of a single row."""

from enum import StrEnum


class IssueCode(StrEnum):
    """The reason that a row was rejected, or accepted with a warning."""

    MALFORMED_ROW = "malformed_row"
    MISSING_TITLE = "missing_title"
    MISSING_BRAND = "missing_brand"
    PLACEHOLDER = "placeholder"
    OUT_OF_SCOPE = "out_of_scope"
    NOT_NEW = "not_new"
    INVALID_PRICE = "invalid_price"
    AMBIGUOUS_PRICE = "ambiguous_price"
    WRONG_CURRENCY = "wrong_currency"
    INVALID_AVAILABILITY = "invalid_availability"
    INVALID_LINK = "invalid_link"
    INVALID_SIZE = "invalid_size"
    AMBIGUOUS_SIZE = "ambiguous_size"
    AMBIGUOUS_PRODUCT = "ambiguous_product"

    INVALID_BARCODE = "invalid_barcode"
    BARCODE_CONFLICT = "barcode_conflict"
    INVALID_DATE = "invalid_date"
    DUPLICATE_SIZE = "duplicate_size"
    QUARANTINED_PRICE = "quarantined_price"


class FeedRefusedError(Exception):
    """The feed as a whole is unusable. The message names the cause and the remedy."""


class RowRejectedError(Exception):
    """One row is unusable. The rest of the feed is still ingested."""

    def __init__(self, code: IssueCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def quote_value(value: str) -> str:
    """Return `value` for use in a message: truncated, with control characters escaped."""
    return repr(value if len(value) <= 60 else f"{value[:60]}…")
