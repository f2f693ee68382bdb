"""Reads and validates a CSV file of size charts."""

import re
from decimal import Decimal
from pathlib import Path

from lowtop.modules.sizes.chart import GENERIC_SLUG
from lowtop.modules.sizes.charts import CLOTHING_CHART_ID, build_slug
from lowtop.modules.sizes.errors import InvalidSizeError
from lowtop.modules.sizes.models import SizeChartRow
from lowtop.modules.sizes.schemas import Gender
from lowtop.modules.sizes.values import (
    get_sort_key,
    normalize_eu_size,
    normalize_letter_size,
    normalize_us_uk_size,
)
from lowtop.shared.errors import InputFileError
from lowtop.shared.tables import read_delimited_rows

REQUIRED_COLUMNS = ("brand", "gender", "eu", "us", "uk")
MAX_BRAND_LENGTH = 60
MAX_ROW_COUNT = 5000
MAX_REPORTED_ERROR_COUNT = 10

_GENDER_BY_SLUG = {
    **dict.fromkeys(["men", "mens", "men-s", "male", "unisex"], Gender.MEN),
    **dict.fromkeys(["women", "womens", "women-s", "female"], Gender.WOMEN),
    **dict.fromkeys(["kids", "children", "youth", "grade-school"], Gender.KIDS),
}
_LENGTH = re.compile(r"([0-9]{1,2}(?:[.,][0-9]{1,3})?)\s*(?:cm)?", re.IGNORECASE)
_CLOTHING_RANGE = re.compile(r"[0-9]{1,3}(?:[-–/][0-9]{1,3})?")
_FIRST_AMBIGUOUS_KIDS_SIZE = 8


def read_chart_file(path: Path, is_bundled: bool) -> list[SizeChartRow]:
    """Return the rows of `path`, or raise InputFileError that lists the invalid lines."""
    file_rows = read_delimited_rows(path, REQUIRED_COLUMNS)
    if not 0 < len(file_rows) <= MAX_ROW_COUNT:
        raise InputFileError(f"{path.name} must have from 1 to {MAX_ROW_COUNT} rows")
    rows_by_id: dict[tuple[str, str], SizeChartRow] = {}
    errors = []
    for line_number, cells in file_rows:
        try:
            row = _parse_row(cells, is_bundled)
            first_row = rows_by_id.setdefault((row.chart_id, row.size_key), row)
            if (first_row.us, first_row.uk, first_row.cm) != (row.us, row.uk, row.cm):
                raise InvalidSizeError(f"{row.chart_id} has size {row.size_key} twice")
        except InvalidSizeError as error:
            errors.append(f"line {line_number}: {str(error)[:200]}")
    if errors:
        heading = f"{path.name} was not imported; invalid rows: {len(errors)}"
        raise InputFileError("\n".join([heading, *errors[:MAX_REPORTED_ERROR_COUNT]]))
    return list(rows_by_id.values())


def _parse_row(cells: dict[str, str], is_bundled: bool) -> SizeChartRow:
    # `Converse other` names the brand's default chart, beside those of its product lines.
    brand = " ".join(cells["brand"].split()).removesuffix(" other")
    slug = build_slug(brand)
    if not slug or slug == GENERIC_SLUG or len(brand) > MAX_BRAND_LENGTH or not brand.isprintable():
        raise InvalidSizeError(
            f"brand {brand!r} must be a name of up to {MAX_BRAND_LENGTH} characters, not 'generic'"
        )
    gender = _GENDER_BY_SLUG.get(build_slug(cells["gender"]))
    if gender is None:
        raise InvalidSizeError(f"gender {cells['gender']!r} is not men, women or kids")
    if is_clothing := bool(cells.get("letter")) or slug == CLOTHING_CHART_ID:
        slug = slug if slug == CLOTHING_CHART_ID else f"{CLOTHING_CHART_ID}.{slug}"
        size_key = normalize_letter_size(cells.get("letter", ""))
        eu, us, uk = (_parse_clothing_range(cells[column]) for column in ("eu", "us", "uk"))
    else:
        size_key = eu = normalize_eu_size(cells["eu"])
        us, uk = _parse_us_size(cells["us"], gender), normalize_us_uk_size(cells["uk"])
    return SizeChartRow(
        chart_id=f"{slug}:{gender}",
        size_key=size_key,
        brand=brand,
        is_clothing=is_clothing,
        eu=eu,
        us=us,
        uk=uk,
        cm=None if is_clothing else _parse_length(cells.get("cm", "")),
        is_bundled=is_bundled,
    )


def _parse_us_size(text: str, gender: Gender) -> str:
    """Children's US sizes always carry `C` or `Y`, and adults' never do."""
    value = normalize_us_uk_size(text)
    has_suffix = not value[-1].isdigit()
    if gender != Gender.KIDS and has_suffix:
        raise InvalidSizeError(f"US size {text!r} belongs in a chart with gender kids")
    if gender != Gender.KIDS or has_suffix:
        return value
    if get_sort_key(value)[1] >= _FIRST_AMBIGUOUS_KIDS_SIZE:
        raise InvalidSizeError(f"children's US size {text!r} needs the suffix C or Y")
    return f"{value}Y"


def _parse_clothing_range(text: str) -> str:
    compact_text = "".join(text.split())
    if not _CLOTHING_RANGE.fullmatch(compact_text):
        raise InvalidSizeError(f"{text!r} is not a clothing size such as 38 or 38-40")
    return re.sub("[-/]", "–", compact_text)


def _parse_length(text: str) -> str | None:
    if not text:
        return None
    match = _LENGTH.fullmatch(text)
    if match is None:
        raise InvalidSizeError(f"cm {text!r} is not a length such as 26.5")
    return f"{Decimal(match[1].replace(',', '.')).normalize():f}"
