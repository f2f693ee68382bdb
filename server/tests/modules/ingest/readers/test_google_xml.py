import pytest

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.errors import FeedRefusedError

NAMESPACE = 'xmlns:g="http://base.google.com/ns/1.0"'


def build_rss(item):
    return f"<rss {NAMESPACE}><channel><title>Shop</title><item>{item}</item></channel></rss>"


RSS = build_rss("<g:title>Añil &amp; Co</g:title><g:link>https://shop.example/1</g:link>")


@pytest.mark.parametrize(
    "content",
    [
        RSS,
        f'\n<?xml version="1.0"?>{RSS}',
        f"\ufeff{RSS}",
        RSS.encode("utf-16"),
        f'<?xml version="1.0" encoding="ISO-8859-1"?>{RSS}'.encode("latin-1"),
        build_rss("<title><![CDATA[Añil & Co]]></title><link>\n https://shop.example/1 </link>"),
        '<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Añil &amp; Co</title>'
        '<link rel="edit" href="x"/><link href="https://shop.example/1"/></entry></feed>',
    ],
)
def test_rss_and_atom_forms_give_the_same_row(read_content, content):
    [row] = read_content(content)

    assert (row.title, row.link) == ("Añil & Co", "https://shop.example/1")


def test_shipping_price_is_not_the_items_price(read_content):
    shipping = "<g:shipping><g:country>ES</g:country><g:price>4 EUR</g:price></g:shipping>"

    [row] = read_content(build_rss(f"<g:price>100 EUR</g:price>{shipping}"))

    assert (row.price, row.delivery) == ("100 EUR", "ES:::4 EUR")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (RSS[:-10], "not well-formed"),
        ("<html><body>Maintenance</body></html>", "HTML page"),
        ('<!DOCTYPE rss [<!ENTITY a "b">]>' + build_rss("<title>&a;</title>"), "entities"),
        (build_rss("<a>" * 300 + "</a>" * 300), "nesting limit"),
        (build_rss("<a/>" * limits.MAX_ROW_LENGTH), "row limit"),
        (RSS.encode("latin-1"), "`encoding`"),
    ],
    ids=["truncated", "html", "entity", "nesting", "length", "encoding"],
)
def test_unusable_xml_is_refused_with_its_cause(read_content, content, expected):
    with pytest.raises(FeedRefusedError, match=expected):
        read_content(content)


def test_entity_declared_after_the_first_chunk_is_not_expanded(read_content, tmp_path):
    local_path = tmp_path / "local.txt"
    local_path.write_text("local text")
    doctype = f'<!DOCTYPE rss [{" " * 100_000}<!ENTITY a SYSTEM "{local_path.as_uri()}">]>'

    [row] = read_content(doctype + build_rss("<title>Samba&a;</title>"))

    assert row.title == "Samba"
