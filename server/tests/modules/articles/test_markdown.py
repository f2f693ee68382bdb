from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtop.modules.articles.markdown import build_blocks, list_product_references
from lowtop.modules.offers.schemas import PricedProduct

DUNK = PricedProduct.model_construct(id=uuid4(), brand="Nike", model="Dunk Low")
UPLOAD_PATH = f"/uploads/{'a' * 32}.webp"


def parse_markdown(markdown):
    return build_blocks(markdown, {"DD1391-100": DUNK}, "https://lowtop.example")


def list_types(markdown):
    return [block.type for block in parse_markdown(markdown)]


def get_text(block):
    return "".join(span.text for span in block.spans)


def test_block_types():
    assert list_types("## A\n\n### B\n\nC\n\n> D\n\n- E\n\n---") == [
        "heading",
        "subheading",
        "paragraph",
        "quote",
        "listItem",
        "divider",
    ]


def test_nested_emphasis_combines():
    [block] = parse_markdown("**bold *both***")

    styles = [(span.text, span.is_bold, span.is_italic) for span in block.spans]

    assert styles == [("bold ", True, False), ("both", True, True)]


def test_list_items_carry_depth_and_marker():
    blocks = parse_markdown("3. a\n   - b\n\n   c\n4. d")

    items = [(block.depth, block.marker, get_text(block)) for block in blocks]

    assert items == [(0, "3.", "a"), (1, "•", "b"), (0, "", "c"), (0, "4.", "d")]


@pytest.mark.parametrize("html", ["<script>alert(1)</script>", "a <b onclick='x'>b</b>"])
def test_raw_html_stays_text(html):
    assert [get_text(block) for block in parse_markdown(html)] == [html]


@pytest.mark.parametrize(
    ("target", "expected"),
    [
        ("https://shop.example/a", "https://shop.example/a"),
        ("javascript:alert(1)", None),
        ("lowtop://saved", None),
        ("//shop.example", None),
        ("mailto:a@shop.example", None),
    ],
)
def test_only_http_links_are_kept(target, expected):
    [block] = parse_markdown(f"[text]({target})")

    assert {span.url for span in block.spans} == {expected}


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        (UPLOAD_PATH, [f"https://lowtop.example{UPLOAD_PATH}"]),
        ("https://shop.example/a.png", ["https://shop.example/a.png"]),
        ("/admin/sign-out", []),
        ("data:image/png;base64,AAAA", []),
    ],
)
def test_image_is_an_upload_or_an_http_url(source, expected):
    assert [block.url for block in parse_markdown(f"![a]({source})")] == expected


def test_reference_on_its_own_line_is_a_card():
    assert list_types("[[DD1391-100]]") == ["product"]


def test_reference_in_a_sentence_becomes_the_name_and_a_card():
    paragraph, card = parse_markdown("Try the [[DD1391-100]].")

    assert (get_text(paragraph), card.product) == ("Try the Nike Dunk Low.", DUNK)


def test_product_named_twice_has_one_card():
    assert list_types("A [[DD1391-100]]\n\nB [[DD1391-100]]").count("product") == 1


def test_card_follows_the_whole_list():
    assert list_types("- [[DD1391-100]]\n- b") == ["listItem", "listItem", "product"]


def test_unknown_reference_shows_its_code():
    assert [get_text(block) for block in parse_markdown("[[XX-1]]")] == ["XX-1"]


def test_code_holds_no_reference():
    assert list_product_references("`[[A]]` [[B]]\n\n    [[C]]") == ["B"]


@pytest.mark.parametrize(
    "markdown",
    ["*" * 5000 + "a" + "*" * 5000, "> " * 5000, "- " * 5000 + "a"],
    ids=["emphasis", "quotes", "lists"],
)
def test_deep_nesting_is_converted(markdown):
    assert all(block.spans for block in parse_markdown(markdown))


FRAGMENTS = ["\n", "\n\n", "# ", "- ", "1. ", "> ", "*", "`", "[", "](", ")", "!", "<", ">", "a"]
FRAGMENTS += ["    ", "[[DD1391-100]]", "https://a.example", "javascript:x", "\\", "&amp;"]


@given(st.lists(st.sampled_from(FRAGMENTS), max_size=30).map("".join))
def test_any_text_gives_only_http_urls(markdown):
    blocks = parse_markdown(markdown)

    parts = blocks + [span for block in blocks for span in getattr(block, "spans", [])]
    urls = [part.url for part in parts if getattr(part, "url", None)]

    assert all(url.startswith("https://") for url in urls)
