"""Converting an article's Markdown into the blocks that the app and the preview draw.

No HTML is produced or interpreted. `[[CW2288-111]]` names a product by style code or id.
"""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from itertools import count, repeat
from typing import Literal

from markdown_it import MarkdownIt
from markdown_it.token import Token

from lowtop.modules.articles.images import HTTP_URL, resolve_image_url
from lowtop.modules.articles.schemas import (
    Block,
    DividerBlock,
    ImageBlock,
    ListItemBlock,
    ProductBlock,
    TextBlock,
    TextSpan,
)
from lowtop.modules.offers.schemas import PricedProduct

PRODUCT_REFERENCE = re.compile(r"\[\[([^\[\]\n]{1,60})\]\]")
BULLET = "•"

_PARSER = MarkdownIt("commonmark", {"html": False})

TextType = Literal["heading", "subheading", "paragraph", "quote"]


def list_product_references(markdown: str) -> list[str]:
    """Return each distinct reference in order. Code spans and code blocks hold none."""
    texts = [
        child.content
        for token in _PARSER.parse(markdown)
        for child in token.children or []
        if child.type == "text"
    ]
    return list(dict.fromkeys(PRODUCT_REFERENCE.findall("\n".join(texts))))


def build_blocks(
    markdown: str, products: Mapping[str, PricedProduct], public_url: str
) -> list[Block]:
    """`products` maps a reference to its product. Any other reference stays text."""
    builder = _BlockBuilder(products, public_url)
    for token in _PARSER.parse(markdown):
        builder.add_token(token)
    return builder.blocks


@dataclass
class _BlockBuilder:
    """Reads the parser's flat token stream, so that deep nesting needs no recursion."""

    products: Mapping[str, PricedProduct]
    public_url: str
    blocks: list[Block] = field(default_factory=list)
    # The images and product cards that follow the text being read.
    attachments: list[Block] = field(default_factory=list)
    # One entry for each open heading or quote, after the default.
    text_types: list[TextType] = field(default_factory=lambda: ["paragraph"])
    # One entry for each open list.
    marker_iterators: list[Iterator[str]] = field(default_factory=list)
    marker: str = ""

    def add_token(self, token: Token) -> None:
        match token.type:
            case "heading_open":
                self.text_types.append("heading" if token.tag in ("h1", "h2") else "subheading")
            case "blockquote_open":
                self.text_types.append("quote")
            case "heading_close" | "blockquote_close":
                self.text_types.pop()
            case "bullet_list_open":
                self.marker_iterators.append(repeat(BULLET))
            case "ordered_list_open":
                numbers = count(int(token.attrs.get("start", 1)))
                self.marker_iterators.append(f"{number}." for number in numbers)
            case "bullet_list_close" | "ordered_list_close":
                self.marker_iterators.pop()
            case "list_item_open":
                self.marker = next(self.marker_iterators[-1])
            case "inline":
                self._add_inline(token)
            case "fence" | "code_block":
                self._add_text([TextSpan(text=token.content.rstrip(), is_code=True)])
            case "hr":
                self.blocks.append(DividerBlock())
        # A list stays in one piece: the attachments of its items follow its last item.
        if not self.marker_iterators:
            self.blocks += self.attachments
            self.attachments = []

    def _add_inline(self, inline: Token) -> None:
        reference = PRODUCT_REFERENCE.fullmatch(inline.content)
        is_plain_paragraph = self.text_types == ["paragraph"] and not self.marker_iterators
        if reference and reference[1] in self.products and is_plain_paragraph:
            self.blocks.append(ProductBlock(product=self.products[reference[1]]))
        else:
            self._add_text(self._read_spans(inline))

    def _add_text(self, spans: list[TextSpan]) -> None:
        if not any(span.text.strip() for span in spans):
            return
        if self.marker_iterators:
            depth = len(self.marker_iterators) - 1
            self.blocks.append(ListItemBlock(depth=depth, marker=self.marker, spans=spans))
            self.marker = ""
        else:
            self.blocks.append(TextBlock(type=self.text_types[-1], spans=spans))

    def _read_spans(self, inline: Token) -> list[TextSpan]:
        spans: list[TextSpan] = []
        styles = [TextSpan(text="")]
        for token in inline.children or []:
            style = styles[-1]
            match token.type:
                case "strong_open" | "em_open" | "link_open":
                    styles.append(_apply_style(token, style))
                case "strong_close" | "em_close" | "link_close":
                    styles.pop()
                case "text":
                    spans += self._split_references(token.content, style)
                case "code_inline":
                    spans.append(style.model_copy(update={"text": token.content, "is_code": True}))
                case "softbreak" | "hardbreak":
                    text = " " if token.type == "softbreak" else "\n"
                    spans.append(style.model_copy(update={"text": text}))
                case "image":
                    self._attach_image(str(token.attrs["src"]), token.content)
        return [span for span in spans if span.text]

    def _split_references(self, text: str, style: TextSpan) -> list[TextSpan]:
        spans = []
        # `split` alternates plain text and the content of a reference.
        for index, part in enumerate(PRODUCT_REFERENCE.split(text)):
            product = self.products.get(part) if index % 2 else None
            if product is None:
                spans.append(style.model_copy(update={"text": part}))
                continue
            name = f"{product.brand} {product.model}"
            spans.append(style.model_copy(update={"text": name, "product_id": product.id}))
            card = ProductBlock(product=product)
            if card not in self.attachments and card not in self.blocks:
                self.attachments.append(card)
        return spans

    def _attach_image(self, source: str, description: str) -> None:
        if url := resolve_image_url(source, self.public_url):
            self.attachments.append(ImageBlock(url=url, description=description))


def _apply_style(token: Token, style: TextSpan) -> TextSpan:
    if token.type == "link_open":
        url = str(token.attrs["href"])
        return style.model_copy(update={"url": url if HTTP_URL.fullmatch(url) else None})
    return style.model_copy(update={"is_bold" if token.tag == "strong" else "is_italic": True})
