"""The ECB's euro reference-rate files: the daily or historical CSV, and the XML."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal
from pathlib import Path

from babel.numbers import is_currency
from lxml import etree

from lowtop.shared.errors import InputFileError
from lowtop.shared.money import normalize_currency
from lowtop.shared.tables import read_delimited_rows, read_text_file

# Day-first and month-first dates with slashes are left out: they cannot be told apart.
DATE_FORMATS = ("%Y-%m-%d", "%d %B %Y", "%d %b %Y", "%d-%b-%y", "%d-%b-%Y", "%d.%m.%Y", "%Y/%m/%d")
RATE_PATTERN = re.compile(r"[0-9]{1,9}([.,][0-9]{1,12})?")
MISSING_RATES = ("", "N/A")


@dataclass(frozen=True)
class ReferenceRate:
    units_per_euro: Decimal
    rate_date: date


@dataclass(frozen=True)
class RateCell:
    line_number: int
    date_text: str
    currency: str
    rate_text: str


def read_reference_rates(path: Path) -> dict[str, ReferenceRate]:
    """Return the latest rate of each currency in the file."""
    text = read_text_file(path).lstrip()
    cells = _read_xml_cells(path, text) if text.startswith("<") else _read_csv_cells(path)
    rates: dict[str, ReferenceRate] = {}
    for cell in cells:
        if cell.rate_text.upper() in MISSING_RATES or cell.currency.upper() == "EUR":
            continue
        try:
            currency = normalize_currency(cell.currency)
            rate = ReferenceRate(_parse_rate(cell.rate_text), _parse_date(cell.date_text))
        except ValueError as error:
            raise InputFileError(f"{path.name}, line {cell.line_number}: {error}") from None
        if currency not in rates or rate.rate_date > rates[currency].rate_date:
            rates[currency] = rate
    if not rates:
        raise InputFileError(f"{path.name} has no exchange rates")
    return rates


def _read_csv_cells(path: Path) -> Iterator[RateCell]:
    for line_number, row in read_delimited_rows(path, ["date"]):
        date_text = row.pop("date")
        for column, rate_text in row.items():
            if is_currency(column.upper()):
                yield RateCell(line_number, date_text, column, rate_text)


def _read_xml_cells(path: Path, text: str) -> Iterator[RateCell]:
    try:
        root = etree.fromstring(text.encode(), etree.XMLParser(resolve_entities=False))
    except etree.XMLSyntaxError as error:
        raise InputFileError(f"{path.name} is not valid XML: {error.msg}") from None
    for cube in root.iterfind(".//{*}Cube[@currency]"):
        date_text = cube.getparent().get("time", "")
        yield RateCell(cube.sourceline, date_text, cube.get("currency"), cube.get("rate", ""))


def _parse_rate(text: str) -> Decimal:
    """The format has no thousands separator, so a comma is a decimal comma."""
    if RATE_PATTERN.fullmatch(text) and (rate := Decimal(text.replace(",", "."))):
        return rate
    raise ValueError(f"rate {text!r} is not a positive number such as 0.8531")


def _parse_date(text: str) -> date:
    for date_format in DATE_FORMATS:
        try:
            return datetime.strptime(text, date_format).replace(tzinfo=UTC).date()
        except ValueError:
            continue
    raise ValueError(f"date {text!r} is ambiguous or invalid; write it as YYYY-MM-DD")
