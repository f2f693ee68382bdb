"""Reader for Google product feeds in RSS or Atom."""

from collections.abc import Iterator
from functools import lru_cache
from typing import IO, Any

from lxml import etree

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.readers.columns import ColumnMap, normalize_column_name
from lowtop.modules.ingest.readers.rows import RawRow

CHUNK_SIZE = 64 * 1024
GOOGLE_NAMESPACE_PREFIX = "{http://base.google.com/ns/"


def read_google_xml(
    stream: IO[bytes], column_map: ColumnMap, encoding: str | None = None
) -> Iterator[RawRow]:
    """Yield one row per `item` or `entry`. The row number is its position in the feed."""
    columns = [
        (field, normalize_column_name(name))
        for field, names in column_map.items()
        for name in reversed(names)
    ]
    for row_number, item in enumerate(_read_items(stream, encoding), start=1):
        values = _read_values(item)
        yield RawRow(
            row_number, **{field: values[name] for field, name in columns if name in values}
        )


def _read_items(stream: IO[bytes], encoding: str | None) -> Iterator[Any]:
    parser = etree.XMLPullParser(
        events=("end",),
        tag=("{*}item", "{*}entry"),
        encoding=encoding,
        resolve_entities=False,
        load_dtd=False,
        no_network=True,
        remove_comments=True,
        remove_pis=True,
    )
    pending_byte_count = 0
    chunk = stream.read(CHUNK_SIZE).lstrip()
    if b"<!ENTITY" in chunk:
        raise FeedRefusedError("The feed declares XML entities, which are not supported.")
    try:
        while chunk:
            parser.feed(chunk)
            pending_byte_count += len(chunk)
            for _, item in parser.read_events():
                pending_byte_count = 0
                yield item
                item.clear()
                while item.getprevious() is not None:
                    del item.getparent()[0]
            if pending_byte_count > limits.MAX_ROW_LENGTH:
                raise FeedRefusedError(
                    f"An XML item exceeds the row limit of {limits.MAX_ROW_LENGTH:,} bytes, "
                    "or the feed has no `item` or `entry` elements."
                )
            chunk = stream.read(CHUNK_SIZE)
        root_name = etree.QName(parser.close()).localname
    except etree.XMLSyntaxError as error:
        raise FeedRefusedError(_describe_syntax_error(error.msg)) from error
    if root_name.lower() == "html":
        raise FeedRefusedError("The feed is an HTML page. Check the shop's `feed_url`.")


def _describe_syntax_error(message: str) -> str:
    if "depth" in message:
        return "The XML exceeds the nesting limit of 256 levels."
    remedy = " Set the shop's `encoding`." if "encoding" in message.lower() else ""
    return f"The feed is not well-formed XML: {message}.{remedy}"


def _read_values(item: Any) -> dict[str, str]:
    """Return the text of each child by name. A `g:` element overrides a plain one."""
    values: dict[str, str] = {}
    shipping_entries: list[str] = []
    for child in item.iterchildren(etree.Element):
        name, is_google = _parse_tag(child.tag)
        if name == "shipping" and len(child):
            parts = _read_values(child)
            shipping_entries.append(
                f"{parts.get('country', '')}:{parts.get('region', '')}::{parts.get('price', '')}"
            )
            continue
        text = child.text
        if not text and name == "link" and child.get("rel", "alternate") == "alternate":
            text = child.get("href")
        if text and (is_google or name not in values):
            values[name] = text.strip()
    if shipping_entries:
        values["shipping"] = ",".join(shipping_entries)
    return values


@lru_cache(maxsize=512)
def _parse_tag(tag: str) -> tuple[str, bool]:
    return normalize_column_name(tag.rpartition("}")[2]), tag.startswith(GOOGLE_NAMESPACE_PREFIX)
