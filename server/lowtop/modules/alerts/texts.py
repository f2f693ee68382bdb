"""The wording of alert messages and of the pages that they link to."""

from dataclasses import dataclass

from lowtop.modules.notifications.models import AlertType
from lowtop.modules.users.models import Language


@dataclass(frozen=True)
class Texts:
    headings: dict[AlertType, str]
    titles: dict[AlertType, str]
    offer: str
    old_price: str
    no_offer: str
    buy: str
    open_app: str
    open_app_hint: str
    reason: str
    commission: str
    unsubscribe: str
    unsubscribe_heading: str
    unsubscribe_hint: str
    unsubscribed_heading: str
    unsubscribed_hint: str
    invalid_link_heading: str
    invalid_link_hint: str


TEXTS = {
    Language.ENGLISH: Texts(
        headings={
            AlertType.PRICE_DROP: "The price has dropped",
            AlertType.RESTOCK: "It’s back in stock",
            AlertType.RELEASE: "Release day is here",
        },
        titles={
            AlertType.PRICE_DROP: "Price drop: {name}",
            AlertType.RESTOCK: "Back in stock: {name}",
            AlertType.RELEASE: "Release day: {name}",
        },
        offer="{price} at {shop}",
        old_price="was {price}",
        no_offer="No shop has it in stock yet",
        buy="Buy at {shop}",
        open_app="Open in Lowtop",
        open_app_hint="Open this page on the phone that has Lowtop to compare every shop.",
        reason="You set this alert in Lowtop. Prices and stock can change at any moment.",
        commission="Shop links may earn us a commission. That never changes what you pay.",
        unsubscribe="Stop alert e-mails",
        unsubscribe_heading="Stop alert e-mails?",
        unsubscribe_hint="Your alerts stay on. You’ll get them in the app instead.",
        unsubscribed_heading="No more alert e-mails",
        unsubscribed_hint="Your alerts now arrive in the app. You can switch back in Account.",
        invalid_link_heading="This link doesn’t work",
        invalid_link_hint="Use the link in your latest alert, or change the channel in Account.",
    ),
    Language.SPANISH: Texts(
        headings={
            AlertType.PRICE_DROP: "Ha bajado de precio",
            AlertType.RESTOCK: "Vuelve a estar disponible",
            AlertType.RELEASE: "Llegó el día del lanzamiento",
        },
        titles={
            AlertType.PRICE_DROP: "Baja de precio: {name}",
            AlertType.RESTOCK: "De nuevo en stock: {name}",
            AlertType.RELEASE: "Día de lanzamiento: {name}",
        },
        offer="{price} en {shop}",
        old_price="antes {price}",
        no_offer="Ninguna tienda tiene stock todavía",
        buy="Comprar en {shop}",
        open_app="Abrir en Lowtop",
        open_app_hint="Abre esta página en el móvil donde tienes Lowtop para comparar tiendas.",
        reason="Creaste esta alerta en Lowtop. El precio y el stock pueden cambiar.",
        commission="Los enlaces a tiendas pueden darnos una comisión. Tú pagas lo mismo.",
        unsubscribe="Dejar de recibir alertas por correo",
        unsubscribe_heading="¿Dejar de recibir alertas por correo?",
        unsubscribe_hint="Tus alertas siguen activas. Las recibirás en la app.",
        unsubscribed_heading="No recibirás más alertas por correo",
        unsubscribed_hint="Tus alertas llegarán a la app. Puedes volver al correo desde Cuenta.",
        invalid_link_heading="Este enlace no funciona",
        invalid_link_hint="Usa el enlace de tu última alerta o cambia el canal en Cuenta.",
    ),
}
