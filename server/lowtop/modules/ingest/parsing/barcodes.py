"""Parses a barcode as feeds and spreadsheets write it."""

import re

from lowtop.modules.catalog.identifiers import normalize_barcode

_DECORATION = re.compile(r"\.0+$|[\s'\"=-]")


def parse_barcode(value: str) -> str | None:
    """Return the GTIN-14 of the first code in `value`, or None if it is not a valid one."""
    if barcode := normalize_barcode(value):
        return barcode
    digits = _DECORATION.sub("", re.split(r"[,;|]", value[:100])[0].strip())
    # A spreadsheet drops the leading zero of a UPC-A.
    return normalize_barcode(f"0{digits}" if len(digits) == 11 else digits)
