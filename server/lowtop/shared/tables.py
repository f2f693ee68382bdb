"""Reading an operator's small CSV file as spreadsheets and people save it."""

import csv
import gzip
import io
import zlib
from collections.abc import Collection
from pathlib import Path

from lowtop.shared.errors import InputFileError

DELIMITERS = ",;\t|"
GZIP_SIGNATURE = b"\x1f\x8b"
MAX_FILE_CHARACTERS = 20_000_000
MAX_TITLE_LINE_COUNT = 20


def read_text_file(path: Path) -> str:
    """Return the UTF-8 text of a plain or gzipped file, with line ends normalised."""
    try:
        with path.open("rb") as file:
            source = gzip.GzipFile(fileobj=file) if file.peek(2)[:2] == GZIP_SIGNATURE else file
            text = io.TextIOWrapper(source, "utf-8-sig").read(MAX_FILE_CHARACTERS + 1)
    except UnicodeDecodeError:
        raise InputFileError(f"{path.name} is not UTF-8 text; save it as UTF-8") from None
    except (OSError, EOFError, zlib.error) as error:
        raise InputFileError(f"{path.name} cannot be read: {error}") from None
    if len(text) > MAX_FILE_CHARACTERS:
        raise InputFileError(f"{path.name} is longer than {MAX_FILE_CHARACTERS:,} characters")
    if "\0" in text:
        raise InputFileError(f"{path.name} contains NUL bytes; save it as UTF-8 text")
    return text


def read_delimited_rows(
    path: Path, required_columns: Collection[str]
) -> list[tuple[int, dict[str, str]]]:
    """Return (line number, trimmed cells by lower-case column name) for each non-blank row.

    The header is the first line that has every name in `required_columns` under some delimiter.
    """
    lines = read_text_file(path).split("\n")
    try:
        header_index, delimiter, columns = _find_header(path, lines, required_columns)
        reader = csv.reader(lines[header_index + 1 :], delimiter=delimiter, skipinitialspace=True)
        rows = [(header_index + 1 + reader.line_num, cells) for cells in reader]
    except csv.Error as error:
        raise InputFileError(f"{path.name} is not valid CSV: {error}") from None
    return [
        (line_number, _name_cells(path, line_number, columns, cells))
        for line_number, cells in rows
        if any(cell.strip() for cell in cells)
    ]


def _find_header(
    path: Path, lines: list[str], required_columns: Collection[str]
) -> tuple[int, str, list[str]]:
    for index, line in enumerate(lines[: MAX_TITLE_LINE_COUNT + 1]):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            columns = [cell.strip().lower() for cell in cells]
            if len(columns) > 1 and set(required_columns) <= set(columns):
                repeated = sorted({name for name in columns if name and columns.count(name) > 1})
                if repeated:
                    raise InputFileError(f"{path.name} repeats the columns: {', '.join(repeated)}")
                return index, delimiter, columns
    raise InputFileError(
        f"{path.name} has no header row with the columns: {', '.join(required_columns)}"
    )


def _name_cells(
    path: Path, line_number: int, columns: list[str], cells: list[str]
) -> dict[str, str]:
    values = [cell.strip() for cell in cells] + [""] * len(columns)
    last_column_index = max(index for index, name in enumerate(columns) if name)
    if any(values[last_column_index + 1 :]):
        raise InputFileError(
            f"{path.name}, line {line_number}: more cells than the header has columns; "
            "quote values that contain the delimiter"
        )
    return {name: value for name, value in zip(columns, values, strict=False) if name}
