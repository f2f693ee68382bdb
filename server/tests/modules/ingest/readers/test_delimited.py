import gzip

import pytest

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.readers.rows import MalformedRow

HEADER = "title,price,sale_price,link\n"
FEED = HEADER + "Gazelle Añil,100,80,https://shop.example/1\n"


@pytest.mark.parametrize(
    "content",
    [
        FEED,
        FEED.replace(",", "\t"),
        FEED.replace(",", ";"),
        FEED.replace(",", "|"),
        FEED.replace(",", ", "),
        FEED.replace("\n", "\r\n"),
        FEED.replace("\n", "\r"),
        FEED.replace(HEADER, "TITLE, Price ,Sale Price,g:link\n"),
        f"\ufeff{FEED}",
        f"sep=,\nMarch export\n\n{FEED}\n,,,\n  \n",
        FEED.rstrip(),
        FEED.encode("utf-16"),
        gzip.compress(FEED.encode(), mtime=0),
    ],
)
def test_saved_forms_give_the_same_row(read_content, content):
    [row] = read_content(content)

    assert (row.title, row.price, row.sale_price) == ("Gazelle Añil", "100", "80")


def test_row_number_is_the_line_on_which_the_row_starts(read_content):
    rows = read_content(f'Export\n{HEADER}"Two\nlines",1,,a\n\nNext,1,,b\n')

    assert [row.row_number for row in rows] == [3, 6]


def test_awin_barcode_comes_from_the_first_column_with_a_value(read_content):
    content = "product_name,search_price,aw_deep_link,product_GTIN,ean,upc\nSamba,1,a,,123,456\n"

    assert read_content(content, "awin")[0].barcode == "123"


def test_repeated_shipping_columns_are_joined(read_content):
    content = "title,price,link,shipping(country:price),shipping\nSamba,1,a,ES:4 EUR,FR:::5 EUR\n"

    assert read_content(content)[0].delivery == "ES:4 EUR,FR:::5 EUR"


def test_columns_setting_maps_other_headers(read_content):
    columns = {"title": "Artículo", "price": "PVP"}

    [row] = read_content("Artículo;PVP;link\nSamba;119,95;a\n", "csv", columns=columns)

    assert (row.title, row.price) == ("Samba", "119,95")


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_encoding_setting_is_used(read_content, encoding):
    assert read_content(FEED.encode(encoding), encoding=encoding)[0].title == "Gazelle Añil"


def test_export_that_omits_empty_trailing_values_is_not_truncated(read_content):
    assert len(read_content("title,link,price,sale_price\nSamba,a,100\nGazelle,b,90")) == 2


def test_row_with_surplus_values_is_malformed(read_content):
    [row] = read_content(HEADER + "Samba,119,95,,https://shop.example/1\n")

    assert isinstance(row, MalformedRow)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("", "empty"),
        ("\n\n", "empty"),
        ("title,cost,link\nSamba,1,a\n", "no column 'price'.*`columns`"),
        (FEED.encode("cp1252"), "`encoding`"),
        (FEED.encode("utf-16-le"), "`encoding`"),
        (gzip.compress(FEED.encode(), mtime=0)[:-12], "truncated"),
        (b"PK\x03\x04", "ZIP"),
        (HEADER + '"Samba,1,,a\nGazelle,1,,b\n', "line 2 opens a quote"),
        (HEADER + 'Samba,1,,"a\nGazelle,1,,b\n', "line 2 opens a quote"),
        (FEED + "Samba,12", "truncated.*line 3"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(read_content, content, expected):
    with pytest.raises(FeedRefusedError, match=expected):
        read_content(content)


def test_unknown_field_in_columns_is_refused(read_content):
    with pytest.raises(FeedRefusedError, match="unknown fields: cost"):
        read_content(FEED, "csv", columns={"cost": "price"})


def test_overlong_line_is_refused(read_content):
    with pytest.raises(FeedRefusedError, match="Line 2 exceeds the row limit"):
        read_content(HEADER + "a" * (limits.MAX_ROW_LENGTH + 1))


def test_decompressed_size_is_limited(read_content, monkeypatch):
    monkeypatch.setattr(limits, "MAX_FEED_BYTES", 10_000)

    with pytest.raises(FeedRefusedError, match="10,000 bytes after decompression"):
        read_content(gzip.compress(FEED.encode() + b"\n" * 20_000))
