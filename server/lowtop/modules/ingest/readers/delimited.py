"""Reader for comma-, tab-, semicolon- and pipe-separated feeds."""

import csv
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from itertools import islice
from operator import itemgetter
from typing import NamedTuple, TextIO

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import FeedRefusedError, quote_value
from lowtop.modules.ingest.readers.columns import REQUIRED_FIELDS, ColumnMap, normalize_column_name
from lowtop.modules.ingest.readers.rows import FIELD_NAMES, FeedRow, MalformedRow, RawRow
from lowtop.shared.tables import DELIMITERS

csv.field_size_limit(limits.MAX_ROW_LENGTH)


class _Header(NamedTuple):
    line_number: int
    line: str
    delimiter: str
    column_count: int
    column_indexes: dict[str, list[int]]


@dataclass
class _LineReader:
    stream: TextIO
    last_line: str = ""
    is_exhausted: bool = False

    def __iter__(self) -> Iterator[str]:
        max_length = limits.MAX_ROW_LENGTH
        line_number = 0
        while line := self.stream.readline(max_length + 1):
            line_number += 1
            if len(line) > max_length:
                raise FeedRefusedError(
                    f"Line {line_number} exceeds the row limit of {max_length:,} characters."
                )
            self.last_line = line
            yield line
        self.is_exhausted = True


def read_delimited(
    stream: TextIO, column_map: ColumnMap, configured_fields: Collection[str] = ()
) -> Iterator[FeedRow]:
    """Yield the rows below the header. The row number is the line on which a row starts."""
    line_reader = _LineReader(stream)
    lines = iter(line_reader)
    header = _find_header(lines, column_map, {*REQUIRED_FIELDS, *configured_fields})
    column_count = header.column_count
    indexes = header.column_indexes
    # Each row is extended with an empty value, for absent columns, and with its row number.
    get_values = itemgetter(
        column_count + 1, *(indexes.get(field, [column_count])[0] for field in FIELD_NAMES)
    )
    delivery_indexes = indexes.get("delivery", [])
    fallbacks = [(first, other) for first, *others in indexes.values() for other in others]

    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True)
    last_line_number = header.line_number
    has_short_row = False
    try:
        for values in reader:
            row_number = last_line_number + 1
            last_line_number = header.line_number + reader.line_num
            if not any(values):
                continue
            # `csv` reads past the end of the file only while it is inside a quote.
            if len(values) != column_count or line_reader.is_exhausted:
                if last_line_number > row_number or line_reader.is_exhausted:
                    raise FeedRefusedError(
                        f"The row on line {row_number} opens a quote that is not closed. "
                        "Close it, or escape it as two quotes."
                    )
                if any(values[column_count:]):
                    message = (
                        f"The row has {len(values)} values and the header has {column_count}. "
                        f"Quote values that contain {header.delimiter!r}."
                    )
                    yield MalformedRow(row_number, message, values)
                    continue
                if 1 < len(values) < column_count:
                    # Some exports omit empty trailing values, but not only in the last row.
                    if not has_short_row and not line_reader.last_line.endswith(("\n", "\r")):
                        raise FeedRefusedError(
                            f"The feed is truncated: it ends within the row on line {row_number}."
                        )
                    has_short_row = True
                values = (values + [""] * column_count)[:column_count]
            if len(delivery_indexes) > 1:
                values[delivery_indexes[0]] = ",".join(
                    values[index] for index in delivery_indexes if values[index]
                )
            for first, other in fallbacks:
                values[first] = values[first] or values[other]
            yield RawRow._make(get_values([*values, "", row_number]))
    except csv.Error as error:
        raise FeedRefusedError(
            f"The row on line {last_line_number + 1} is not valid delimited text: {error}."
        ) from error


def _find_header(lines: Iterator[str], column_map: ColumnMap, required_fields: set[str]) -> _Header:
    """Consume `lines` up to the first that names every required column, with any delimiter."""
    candidates: list[_Header] = []
    for line_number, line in enumerate(islice(lines, limits.MAX_HEADER_LINE_NUMBER), start=1):
        if not line.strip():
            continue
        for delimiter in DELIMITERS:
            header = _parse_header(line_number, line, delimiter, column_map)
            if required_fields <= header.column_indexes.keys():
                return header
            candidates.append(header)
    if not candidates:
        raise FeedRefusedError("The feed is empty.")
    closest = max(candidates, key=lambda header: len(header.column_indexes))
    if "\0" in closest.line:
        raise FeedRefusedError(
            'The feed contains NUL bytes. If it is UTF-16, set the shop\'s `encoding` to "utf-16".'
        )
    missing_columns = ", ".join(
        f"{column_map[field][0]!r} (field {field})"
        for field in sorted(required_fields - closest.column_indexes.keys())
    )
    raise FeedRefusedError(
        f"The header on line {closest.line_number}, {quote_value(closest.line.strip())}, has no "
        f"column {missing_columns}. Check the shop's `feed_format`, or map the field in `columns`."
    )


def _parse_header(line_number: int, line: str, delimiter: str, column_map: ColumnMap) -> _Header:
    cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
    names = [normalize_column_name(cell) for cell in cells]
    column_indexes = {
        field: [
            index
            for column in map(normalize_column_name, columns)
            for index, name in enumerate(names)
            if name == column
        ]
        for field, columns in column_map.items()
    }
    present_indexes = {field: indexes for field, indexes in column_indexes.items() if indexes}
    return _Header(line_number, line, delimiter, len(names), present_indexes)
