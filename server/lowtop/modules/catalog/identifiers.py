"""Canonical forms of barcodes and style codes."""

import re

BARCODE_LENGTH = 14
BARCODE_PATTERN = re.compile(r"[0-9]{12,14}")
DIGIT_VALUES = bytes.maketrans(b"0123456789", bytes(range(10)))
STYLE_CODE_SEPARATORS = re.compile(r"[\s._\-‐-―−]+")
STYLE_CODE_WORD = re.compile(r"[A-Za-z0-9]*[0-9]{3}[A-Za-z0-9]*(?:-[A-Za-z0-9]{2,4}\b)?")
MIN_STYLE_CODE_LENGTH = 6


def normalize_barcode(text: str) -> str | None:
    """Return the GTIN-14 of a UPC-A, EAN-13 or GTIN-14, or None when `text` is not a valid one."""
    if not BARCODE_PATTERN.fullmatch(text):
        return None
    code = text.zfill(BARCODE_LENGTH)
    digits = code.encode().translate(DIGIT_VALUES)
    weighted_sum = 3 * sum(digits[::2]) + sum(digits[1::2])
    # An all-zero code has a valid check digit, but feeds write it for "none".
    return code if weighted_sum and weighted_sum % 10 == 0 else None


def normalize_style_code(text: str) -> str:
    return STYLE_CODE_SEPARATORS.sub("", text).upper()


def list_embedded_codes(text: str) -> list[str]:
    """Return the normalised words of a title or link that can be a style code or barcode."""
    codes = map(normalize_style_code, STYLE_CODE_WORD.findall(text))
    return [code for code in codes if len(code) >= MIN_STYLE_CODE_LENGTH]
