"""Opens a feed file and streams its rows with the reader for the shop's format."""

import codecs
import gzip
import io
import zlib
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import IO, cast

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.readers.columns import build_column_map
from lowtop.modules.ingest.readers.delimited import read_delimited
from lowtop.modules.ingest.readers.google_xml import read_google_xml
from lowtop.modules.ingest.readers.rows import FeedRow
from lowtop.modules.ingest.readers.shopify import read_shopify
from lowtop.shared.tables import GZIP_SIGNATURE

ZIP_SIGNATURE = b"PK\x03\x04"
PROGRESS_ROW_INTERVAL = 5000

# Receives the bytes read so far and the size of the file.
ProgressCallback = Callable[[int, int], None]


@dataclass(frozen=True)
class ReaderSettings:
    feed_format: str
    encoding: str | None = None
    columns: Mapping[str, str] = field(default_factory=dict)
    site_url: str | None = None


def read_feed(
    path: Path, settings: ReaderSettings, on_progress: ProgressCallback | None = None
) -> Iterator[FeedRow]:
    """Yield the rows of the file at `path`, or raise `FeedRefusedError`."""
    try:
        with path.open("rb") as file:
            file_size = path.stat().st_size
            rows = _read_rows(_open_content(file), settings)
            for row_index, row in enumerate(rows):
                if on_progress and row_index % PROGRESS_ROW_INTERVAL == 0:
                    on_progress(file.tell(), file_size)
                yield row
        if on_progress:
            on_progress(file_size, file_size)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise FeedRefusedError(f"The gzip file is truncated or corrupt: {error}.") from error
    except OSError as error:
        raise FeedRefusedError(f"Cannot read {path}: {error.strerror}.") from error
    except UnicodeError as error:
        raise FeedRefusedError(
            f"The feed is not valid {settings.encoding or 'UTF-8'}. Set the shop's `encoding` to "
            'that of the file, such as "cp1252" or "utf-16".'
        ) from error


def _open_content(file: IO[bytes]) -> IO[bytes]:
    """Return the decompressed content, after checking its size against the limit."""
    signature = file.read(4)
    file.seek(0)
    if signature == ZIP_SIGNATURE:
        raise FeedRefusedError(
            "The feed is a ZIP archive or a spreadsheet. Supply plain or gzip-compressed text."
        )
    if signature.startswith(GZIP_SIGNATURE):
        content = cast(IO[bytes], gzip.GzipFile(fileobj=file))
        while content.read(1024**2) and content.tell() <= limits.MAX_FEED_BYTES:
            pass
    else:
        content = file
        content.seek(0, io.SEEK_END)
    if content.tell() > limits.MAX_FEED_BYTES:
        raise FeedRefusedError(
            f"The feed exceeds the limit of {limits.MAX_FEED_BYTES:,} bytes after decompression."
        )
    if content.tell() == 0:
        raise FeedRefusedError("The feed is empty.")
    content.seek(0)
    return content


def _read_rows(content: IO[bytes], settings: ReaderSettings) -> Iterator[FeedRow]:
    is_utf8 = codecs.lookup(settings.encoding or "utf-8").name.startswith("utf-8")
    if settings.feed_format == "google" and _is_xml(content):
        column_map = build_column_map("google", settings.columns)
        return read_google_xml(content, column_map, None if is_utf8 else settings.encoding)

    encoding = _detect_unicode_encoding(content) if is_utf8 else settings.encoding
    text = io.TextIOWrapper(content, encoding, newline="")
    if settings.feed_format != "shopify":
        column_map = build_column_map(settings.feed_format, settings.columns)
        return read_delimited(text, column_map, settings.columns)
    if not settings.site_url:
        raise FeedRefusedError("A Shopify feed has no links. Set the shop's `site_url`.")
    return read_shopify(text, settings.site_url)


def _detect_unicode_encoding(content: IO[bytes]) -> str:
    """Excel saves "Unicode text" as UTF-16 with a byte order mark."""
    prefix = content.read(2)
    content.seek(0)
    return "utf-16" if prefix in (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE) else "utf-8-sig"


def _is_xml(content: IO[bytes]) -> bool:
    prefix = content.read(1024)
    content.seek(0)
    return prefix.lstrip(codecs.BOM_UTF8 + codecs.BOM_UTF16 + b"\0 \t\r\n").startswith(b"<")
