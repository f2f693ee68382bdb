"""Converting an article's Markdown into the blocks that the app and the preview draw.

No HTML is produced or interpreted. `[[CW2288-111]]` names a product by style code or id.
"""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Literal

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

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
    builder.add_nodes(SyntaxTreeNode(_PARSER.parse(markdown)).children, _Container())
    return builder.blocks


@dataclass
class _Container:
    """The quote or list item around a node."""

    text_type: TextType = "paragraph"
    list_depth: int | None = None
    marker: str = ""


@dataclass
class _BlockBuilder:
    products: Mapping[str, PricedProduct]
    public_url: str
    blocks: list[Block] = field(default_factory=list)
    # The images and product cards that follow the text being read.
    attachments: list[Block] = field(default_factory=list)

    def add_nodes(self, nodes: Sequence[SyntaxTreeNode], container: _Container) -> None:
        for node in nodes:
            match node.type:
                case "heading":
                    is_major = node.tag in ("h1", "h2")
                    self._add_inline(node, _Container("heading" if is_major else "subheading"))
                case "paragraph":
                    self._add_inline(node, container)
                case "blockquote":
                    self.add_nodes(node.children, _Container("quote"))
                case "bullet_list" | "ordered_list":
                    self._add_list(node, container)
                case "fence" | "code_block":
                    self._add_text([TextSpan(text=node.content.rstrip(), is_code=True)], container)
                case "hr":
                    self.blocks.append(DividerBlock())
            # A list stays in one piece: the attachments of its items follow its last item.
            if container.list_depth is None:
                self.blocks += self.attachments
                self.attachments = []

    def _add_list(self, node: SyntaxTreeNode, container: _Container) -> None:
        depth = 0 if container.list_depth is None else container.list_depth + 1
        for number, item in enumerate(node.children, start=int(node.attrs.get("start", 1))):
            marker = f"{number}." if node.type == "ordered_list" else BULLET
            self.add_nodes(item.children, _Container(list_depth=depth, marker=marker))

    def _add_inline(self, node: SyntaxTreeNode, container: _Container) -> None:
        [inline] = node.children
        reference = PRODUCT_REFERENCE.fullmatch(inline.content)
        if reference and reference[1] in self.products and container == _Container():
            self.blocks.append(ProductBlock(product=self.products[reference[1]]))
        else:
            self._add_text(self._read_spans(inline), container)

    def _add_text(self, spans: list[TextSpan], container: _Container) -> None:
        if not any(span.text.strip() for span in spans):
            return
        if container.list_depth is None:
            self.blocks.append(TextBlock(type=container.text_type, spans=spans))
        else:
            depth, marker = container.list_depth, container.marker
            self.blocks.append(ListItemBlock(depth=depth, marker=marker, spans=spans))
            container.marker = ""

    def _read_spans(self, inline: SyntaxTreeNode) -> list[TextSpan]:
        spans: list[TextSpan] = []
        pending = [(node, TextSpan(text="")) for node in reversed(inline.children)]
        while pending:
            node, style = pending.pop()
            match node.type:
                case "text":
                    spans += self._split_references(node.content, style)
                case "code_inline":
                    spans.append(style.model_copy(update={"text": node.content, "is_code": True}))
                case "softbreak" | "hardbreak":
                    text = " " if node.type == "softbreak" else "\n"
                    spans.append(style.model_copy(update={"text": text}))
                case "image":
                    self._attach_image(str(node.attrs["src"]), node.content)
                case _:
                    child_style = _apply_style(node, style)
                    pending += [(child, child_style) for child in reversed(node.children)]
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


def _apply_style(node: SyntaxTreeNode, style: TextSpan) -> TextSpan:
    if node.type == "link":
        url = str(node.attrs["href"])
        return style.model_copy(update={"url": url if HTTP_URL.fullmatch(url) else None})
    return style.model_copy(update={"is_bold" if node.type == "strong" else "is_italic": True})
