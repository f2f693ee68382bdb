"""A notification as a push message and as a mail, in the user's language and size system."""

from dataclasses import dataclass
from urllib.parse import urlencode

from lowtop.modules.alerts.links import APP_URL_PREFIX, build_product_path, build_unsubscribe_url
from lowtop.modules.alerts.texts import TEXTS
from lowtop.modules.catalog.models import Product
from lowtop.modules.notifications.layout import (
    Content,
    Link,
    ProductCard,
    render_html,
    render_text,
)
from lowtop.modules.notifications.models import Notification
from lowtop.modules.notifications.push import PushMessage
from lowtop.modules.notifications.smtp import Mail
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.schemas import SizeSystem
from lowtop.modules.users.models import User
from lowtop.shared.money import format_cents
from lowtop.shared.settings import Settings


@dataclass(frozen=True)
class AlertMessage:
    notification: Notification
    product: Product
    user: User
    charts: SizeCharts
    shop_url: str | None


def format_product_name(product: Product) -> str:
    return f"{product.model} {product.colourway}".strip()


def format_price(message: AlertMessage, cents: int | None) -> str | None:
    notification = message.notification
    if cents is None or notification.currency is None:
        return None
    price = format_cents(cents, notification.currency, message.user.language)
    return price if notification.currency == notification.shop_currency else f"≈\u00a0{price}"


def format_size(message: AlertMessage) -> str | None:
    if message.notification.size_key is None:
        return None
    size = message.charts.describe_size(
        message.product.size_chart_id, message.notification.size_key
    )
    system = message.user.size_system
    value = {SizeSystem.EU: size.size_eu, SizeSystem.US: size.size_us, SizeSystem.UK: size.size_uk}
    prefix = "≈\u00a0" if size.is_approximate and system != SizeSystem.EU else ""
    return size.label or f"{prefix}{system} {value[system]}"


def format_drop_percentage(notification: Notification) -> str | None:
    """Round down, so that the mail never overstates a drop."""
    if not notification.old_price_cents or notification.price_cents is None:
        return None
    drop_cents = notification.old_price_cents - notification.price_cents
    percentage = drop_cents * 100 // notification.old_price_cents
    return f"−{percentage}%" if percentage > 0 else None


def join_parts(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))


def build_push_message(message: AlertMessage) -> PushMessage:
    notification, texts = message.notification, TEXTS[message.user.language]
    price = format_price(message, notification.price_cents)
    old_price = format_price(message, notification.old_price_cents)
    return PushMessage(
        id=notification.id,
        title=texts.titles[notification.type].format(name=format_product_name(message.product)),
        body=join_parts(
            texts.offer.format(price=price, shop=notification.shop_name)
            if price
            else texts.no_offer,
            format_size(message),
            old_price and texts.old_price.format(price=old_price),
        ),
        url=APP_URL_PREFIX + build_product_path(message.product.id, notification.size_key),
    )


def build_mail(message: AlertMessage, recipient: str, settings: Settings) -> Mail:
    notification, product, user = message.notification, message.product, message.user
    texts = TEXTS[user.language]
    name = format_product_name(product)
    price = format_price(message, notification.price_cents)
    # Mail clients remove links with a custom scheme, so this one leads to a landing page.
    path = build_product_path(product.id, notification.size_key)
    language_query = ("&" if "?" in path else "?") + urlencode({"language": user.language})
    app_link = Link(texts.open_app, f"{settings.public_url}/open/{path}{language_query}")
    shop_link = (
        Link(texts.buy.format(shop=notification.shop_name), message.shop_url)
        if message.shop_url
        else None
    )
    unsubscribe_url = build_unsubscribe_url(settings, user.id)
    content = Content(
        language=user.language,
        title=join_parts(texts.titles[notification.type].format(name=name), price),
        heading=texts.headings[notification.type],
        product=ProductCard(
            brand=product.brand,
            name=name,
            image_url=product.image_url,
            detail=join_parts(format_size(message), notification.shop_name or texts.no_offer),
            price=price,
            old_price=format_price(message, notification.old_price_cents),
            badge=format_drop_percentage(notification),
        ),
        action=shop_link or app_link,
        secondary_action=app_link if shop_link else None,
        footnotes=[texts.reason, texts.commission],
        unsubscribe=Link(texts.unsubscribe, unsubscribe_url),
    )
    return Mail(
        id=notification.id,
        recipient=recipient,
        subject=content.title,
        text_body=render_text(content),
        html_body=render_html(content),
        unsubscribe_url=unsubscribe_url,
    )
