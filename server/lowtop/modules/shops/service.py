from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from lowtop.modules.shops.config import ShopConfig
from lowtop.modules.shops.models import Shop, ShopDestination
from lowtop.shared.countries import get_country_currency
from lowtop.shared.errors import InputFileError
from lowtop.shared.money import convert_to_cents


def find_shop(session: Session, slug: str) -> Shop | None:
    return session.scalar(select(Shop).where(Shop.slug == slug))


def save_shop(session: Session, config: ShopConfig) -> Shop:
    """Create the shop that has `config.slug`, or replace its settings."""
    shop = find_shop(session, config.slug) or Shop()
    if shop.last_success_at and shop.currency != config.currency:
        raise InputFileError(
            f"shop {config.slug!r} has prices in {shop.currency}, so its currency cannot become "
            f"{config.currency}; add it again under a new slug"
        )
    for name, value in config.model_dump(exclude={"ships_to", "delivery_costs"}).items():
        setattr(shop, name, value)
    if shop.last_success_at:
        record_feed_success(shop, shop.last_success_at)
    session.add(shop)
    session.flush()

    delivery_cents = {
        country: convert_to_cents(cost, config.currency)
        for country, cost in config.delivery_costs.items()
    }
    session.execute(delete(ShopDestination).where(ShopDestination.shop_id == shop.id))
    session.add_all(
        ShopDestination(
            shop_id=shop.id,
            country=country,
            display_currency=get_country_currency(country),
            delivery_cents=delivery_cents.get(country),
        )
        for country in set(config.ships_to)
    )
    session.flush()
    return shop


def record_feed_success(shop: Shop, succeeded_at: datetime) -> None:
    shop.last_success_at = succeeded_at
    shop.fresh_until = succeeded_at + timedelta(hours=shop.stale_after_hours)
