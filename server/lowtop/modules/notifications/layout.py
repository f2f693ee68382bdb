"""The one layout of every mail, and of the web pages that a mail links to."""

from collections.abc import Sequence
from dataclasses import dataclass

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from lowtop.modules.users.models import Language

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

templates = Environment(
    loader=PackageLoader(__package__),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class Link:
    label: str
    url: str


@dataclass(frozen=True)
class ProductCard:
    brand: str
    name: str
    image_url: str | None
    detail: str
    price: str | None = None
    old_price: str | None = None
    badge: str | None = None


@dataclass(frozen=True)
class Content:
    """Plain text only; the layout escapes it. The parts appear in the order of these fields."""

    language: Language
    # A mail's subject, or a page's title.
    title: str
    heading: str
    paragraphs: Sequence[str] = ()
    product: ProductCard | None = None
    action: Link | None = None
    # For a page only: a button that posts to the page's own URL.
    submit_label: str | None = None
    secondary_action: Link | None = None
    code_label: str | None = None
    code: str | None = None
    footnotes: Sequence[str] = ()
    unsubscribe: Link | None = None


def render_html(content: Content) -> str:
    return templates.get_template("layout.html").render(vars(content))


def render_text(content: Content) -> str:
    return templates.get_template("layout.txt").render(vars(content))


def build_page_response(content: Content, status_code: int = 200) -> HTMLResponse:
    return HTMLResponse(render_html(content), status_code, PAGE_HEADERS)
