"""Merges a duplicate product into the one that stays."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from lowtop.modules.alerts import service as alert_service
from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.service import get_product
from lowtop.modules.ingest.locking import lock_catalog
from lowtop.modules.ingest.product_fields import refresh_products, update_shop_counts
from lowtop.modules.ingest.size_keys import rekey_sizes
from lowtop.modules.saved_items import service as saved_item_service
from lowtop.shared.errors import ApiError

_MOVE_STATEMENTS = (
    # A shop that lists both products keeps the target's offer, with the sizes of both.
    """
    WITH moved AS (
        UPDATE offer_sizes SET offer_id = target.id
        FROM offers AS source JOIN offers AS target USING (shop_id)
        WHERE source.product_id = :source_id AND target.product_id = :target_id
            AND offer_id = source.id
            AND size_key NOT IN (SELECT size_key FROM offer_sizes WHERE offer_id = target.id)
        RETURNING source.id AS source_offer_id, target.id AS target_offer_id, size_key
    )
    UPDATE offer_size_changes SET offer_id = target_offer_id
    FROM moved WHERE offer_id = source_offer_id AND offer_size_changes.size_key = moved.size_key
    """,
    """
    DELETE FROM offers WHERE product_id = :source_id
        AND shop_id IN (SELECT shop_id FROM offers WHERE product_id = :target_id)
    """,
    *(
        f"UPDATE {table} SET product_id = :target_id WHERE product_id = :source_id"
        for table in ("offers", "barcodes", "product_style_codes", "feed_listings")
    ),
    # The shop's next feed quarantines the price again, under the target.
    "DELETE FROM quarantined_prices WHERE product_id = :source_id",
    """
    UPDATE products SET release_date = (SELECT release_date FROM products WHERE id = :source_id)
    WHERE id = :target_id AND release_date IS NULL AND 'release_date' <> ALL (corrected_fields)
    """,
    "UPDATE products SET merged_into_id = :target_id WHERE :source_id IN (id, merged_into_id)",
)


def merge_products(session: Session, source_id: UUID, target_id: UUID, now: datetime) -> Product:
    """Merge `source_id` into `target_id` at the request of staff, and return the target."""
    lock_catalog(session)
    source, target = get_product(session, source_id), get_product(session, target_id)
    if source.id == target.id:
        raise ApiError(HTTPStatus.CONFLICT, "same_product", "Both ids are of the same product.")
    move_product_data(session, source.id, target.id)
    session.expire(source)
    refresh_products(session, [target.id])
    return target


def move_product_data(session: Session, source_id: UUID, target_id: UUID) -> None:
    """Move offers, history, identifiers, saved items and alerts. Requires the catalogue lock."""
    saved_item_service.move_to_product(session, source_id, target_id)
    alert_service.move_to_product(session, source_id, target_id)
    session.flush()
    for statement in _MOVE_STATEMENTS:
        session.execute(text(statement), {"source_id": source_id, "target_id": target_id})
    update_shop_counts(session, [source_id, target_id])
    rekey_sizes(session, session.get_one(Product, target_id, populate_existing=True))
