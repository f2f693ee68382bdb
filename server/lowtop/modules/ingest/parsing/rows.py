"""Turns a shop's raw rows into typed records for the staging tables."""

import json
import re
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import lru_cache
from typing import NamedTuple

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import IssueCode, RowRejectedError, quote_value
from lowtop.modules.ingest.parsing.barcodes import parse_barcode
from lowtop.modules.ingest.parsing.dates import parse_date, parse_period
from lowtop.modules.ingest.parsing.delivery import parse_delivery_costs
from lowtop.modules.ingest.parsing.listings import Listing, parse_listing
from lowtop.modules.ingest.parsing.prices import check_currency, parse_price
from lowtop.modules.ingest.parsing.size_labels import SizeKind, parse_size_label
from lowtop.modules.ingest.parsing.stock import parse_availability
from lowtop.modules.ingest.parsing.style_codes import remove_size_suffix
from lowtop.modules.ingest.parsing.text import clean_text, parse_url
from lowtop.modules.ingest.readers.rows import FeedRow, MalformedRow, RawRow

_NOT_NEW = re.compile(r"\s*(used|refurbished|pre-?owned|second[ -]hand)", re.IGNORECASE)
_DIGIT = re.compile(r"\d")


class ParsedRow(NamedTuple):
    """A rejected row has no price. It keeps what identifies it, so that it is not sold out."""

    row_number: int
    listing_key: int | None
    barcode: str | None
    url: str | None
    size_label: str = ""
    status: str | None = None
    is_preorder: bool = False
    price_cents: int | None = None
    delivery_costs: str | None = None
    release_date: date | None = None
    rejected_title: str | None = None


class ParsedIssue(NamedTuple):
    row_number: int
    is_rejected: bool
    code: str
    message: str


@dataclass
class ParsedChunk:
    listings: dict[int, Listing] = field(default_factory=dict)
    rows: list[ParsedRow] = field(default_factory=list)
    issues: list[ParsedIssue] = field(default_factory=list)

    def add_issue(
        self, row_number: int, code: IssueCode, message: str, *, is_rejected: bool = False
    ) -> None:
        self.issues.append(ParsedIssue(row_number, is_rejected, code.value, message))


@dataclass
class RowParser:
    shop_name: str
    currency: str
    locale: str | None
    now: datetime
    # The next start or end of a sale period: the same file gives other prices from then on.
    next_price_change_at: datetime | None = None

    def parse_row(self, row: FeedRow, chunk: ParsedChunk) -> None:
        """Append the records of `row` to `chunk`."""
        if isinstance(row, MalformedRow):
            _add_malformed_row(row, chunk)
            return
        if len("".join(row[1:])) > limits.MAX_ROW_VALUES_LENGTH:
            message = f"The row's values exceed {limits.MAX_ROW_VALUES_LENGTH:,} characters."
            _add_malformed_row(
                MalformedRow(row.row_number, message, [row.barcode, row.link]), chunk
            )
            return
        barcode = _parse_row_barcode(row, chunk)
        if _NOT_NEW.match(row.condition):
            message = f"The condition is {quote_value(row.condition)}; only new items are listed."
            chunk.add_issue(row.row_number, IssueCode.NOT_NEW, message, is_rejected=True)
            return
        url = parse_url(row.link)
        size_label, size_kind = parse_size_label(row.size, row.size_system)
        listing_key = status = None
        try:
            listing = self._parse_listing(row, size_kind)
            listing_key = listing.listing_key
            chunk.listings.setdefault(listing_key, listing)
            availability = parse_availability(row.availability, row.in_stock, row.quantity)
            status = availability.status
            price_cents = self._parse_price(row, chunk)
            if url is None:
                message = f"Link {quote_value(row.link)} is not an http(s) URL."
                raise RowRejectedError(IssueCode.INVALID_LINK, message)
        except RowRejectedError as error:
            chunk.add_issue(row.row_number, error.code, error.message, is_rejected=True)
            title = clean_text(row.title)[: limits.MAX_NAME_LENGTH] or None
            rejected_row = ParsedRow(
                row.row_number, listing_key, barcode, url, size_label, status, rejected_title=title
            )
            chunk.rows.append(rejected_row)
            return
        chunk.rows.append(
            ParsedRow(
                row.row_number,
                listing_key,
                barcode,
                url,
                size_label,
                status,
                availability.is_preorder,
                price_cents,
                _serialize_delivery_costs(row.delivery, self.currency, self.locale),
                _parse_release_date(row, chunk) if availability.is_preorder else None,
            )
        )

    def _parse_listing(self, row: RawRow, size_kind: SizeKind) -> Listing:
        size = row.size.strip()
        return parse_listing(
            self.shop_name,
            remove_size_suffix(row.title, size, is_title=True),
            row.brand,
            remove_size_suffix(row.style_code, size),
            remove_size_suffix(row.sku, size),
            row.colourway,
            row.gender,
            row.age_group,
            row.category,
            row.product_type,
            row.tags,
            row.image,
            row.group_id,
            size_kind,
        )

    def _parse_price(self, row: RawRow, chunk: ParsedChunk) -> int:
        """Return the sale price while it applies, else the regular price."""
        if row.currency:
            check_currency(row.currency, self.currency)
        price = parse_price(row.price, self.currency, self.locale)
        if price == 0:
            raise RowRejectedError(IssueCode.INVALID_PRICE, "The price is zero.")
        # Feed templates write the currency even if there is no sale price.
        if not row.sale_price or not _DIGIT.search(row.sale_price):
            return price
        sale_price = parse_price(row.sale_price, self.currency, self.locale)
        return sale_price if 0 < sale_price < price and self._is_sale_active(row, chunk) else price

    def _is_sale_active(self, row: RawRow, chunk: ParsedChunk) -> bool:
        if not row.sale_period or not clean_text(row.sale_period).strip("/ "):
            return True
        period = parse_period(row.sale_period)
        if period is None:
            message = (
                f"Sale period {quote_value(row.sale_period)} is not ISO 8601 `start/end`; "
                "the regular price is used."
            )
            chunk.add_issue(row.row_number, IssueCode.INVALID_DATE, message)
            return False
        for boundary in period:
            if boundary > self.now:
                self.next_price_change_at = min(boundary, self.next_price_change_at or boundary)
        return period[0] <= self.now < period[1]


def _parse_row_barcode(row: RawRow, chunk: ParsedChunk) -> str | None:
    if not row.barcode:
        return None
    barcode = parse_barcode(row.barcode)
    if barcode is None and clean_text(row.barcode).strip("0"):
        cause = (
            "was rounded by a spreadsheet; format the column as text"
            if "E+" in row.barcode.upper()
            else "is not 12 to 14 digits with a valid check digit"
        )
        message = f"Barcode {quote_value(row.barcode)} {cause}. It is ignored."
        chunk.add_issue(row.row_number, IssueCode.INVALID_BARCODE, message)
    return barcode


def _parse_release_date(row: RawRow, chunk: ParsedChunk) -> date | None:
    release_date = parse_date(row.availability_date)
    if release_date is None and clean_text(row.availability_date):
        message = (
            f"Availability date {quote_value(row.availability_date)} is not YYYY-MM-DD. "
            "It is ignored."
        )
        chunk.add_issue(row.row_number, IssueCode.INVALID_DATE, message)
    return release_date


def _add_malformed_row(row: MalformedRow, chunk: ParsedChunk) -> None:
    barcode = next(filter(None, map(parse_barcode, row.values)), None)
    urls: list[str | None] = [*filter(None, map(parse_url, row.values))]
    # The link cannot be told from the image URLs, so each is staged.
    chunk.rows += [ParsedRow(row.row_number, None, barcode, url) for url in urls[:5] or [None]]
    chunk.add_issue(row.row_number, IssueCode.MALFORMED_ROW, row.message, is_rejected=True)


@lru_cache(maxsize=1024)
def _serialize_delivery_costs(value: str, currency: str, locale: str | None) -> str | None:
    costs = parse_delivery_costs(value, currency, locale)
    return json.dumps(costs, separators=(",", ":"), sort_keys=True) if costs else None
