"""Selects the chart for a row's size label, and corrects keys when a product's chart changes."""

from collections import defaultdict

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.ingest.models import FeedListing
from lowtop.modules.offers.models import Offer, OfferSize
from lowtop.modules.shops.models import Shop
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.errors import AmbiguousSizeError, InvalidSizeError
from lowtop.modules.sizes.parser import resolve_feed_size
from lowtop.modules.sizes.schemas import Gender
from lowtop.modules.sizes.service import load_size_charts

_KEY_CHANGES = "unnest(CAST(:old_keys AS text[]), CAST(:new_keys AS text[])) AS key (old, new)"

# A null new key drops the size. Rows are deleted and inserted, since an old key and a new one can
# be equal, and the primary key is checked row by row.
_REKEY_OFFER = text(f"""
    WITH removed AS (
        DELETE FROM offer_sizes WHERE offer_id = :offer_id AND size_key = ANY(:old_keys) RETURNING *
    ),
    moved_history AS (
        UPDATE offer_size_changes SET size_key = key.new FROM {_KEY_CHANGES}
        WHERE offer_id = :offer_id AND size_key = key.old AND key.new IS NOT NULL
    ),
    dropped_history AS (
        DELETE FROM offer_size_changes USING {_KEY_CHANGES}
        WHERE offer_id = :offer_id AND size_key = key.old AND key.new IS NULL
    ),
    moved_barcodes AS (
        UPDATE barcodes SET size_key = key.new FROM {_KEY_CHANGES}
        WHERE product_id = :product_id AND shop_id = :shop_id AND size_key = key.old
            AND key.new IS NOT NULL
    ),
    dropped_barcodes AS (
        DELETE FROM barcodes USING {_KEY_CHANGES}
        WHERE product_id = :product_id AND shop_id = :shop_id AND size_key = key.old
            AND key.new IS NULL
    )
    INSERT INTO offer_sizes
        (offer_id, size_key, price_cents, status, is_preorder, url, is_hidden, source_size_label)
    SELECT offer_id, key.new, price_cents, status, is_preorder, url, is_hidden, source_size_label
    FROM removed JOIN {_KEY_CHANGES} ON key.old = size_key
    WHERE key.new IS NOT NULL
    ORDER BY key.new
    ON CONFLICT DO NOTHING
""")


def select_chart_id(charts: SizeCharts, product_chart_id: str, row_gender: str | None) -> str:
    """A shop can list a unisex shoe in women's sizes, so the row's own adult gender comes first."""
    chart = charts.find_shoe_chart(product_chart_id)
    if chart is None or not row_gender or Gender.KIDS in (row_gender, chart.gender):
        return product_chart_id
    return charts.get_related_chart(chart, Gender(row_gender)).id


def rekey_sizes(session: Session, product: Product) -> None:
    """Resolve the stored feed labels again, with the product's current chart.

    US 8 is EU 41 until a product turns out to be a women's shoe, and EU 39 afterwards. Without
    this step, the shop's next feed would look like a sell-out and a restock.
    """
    charts = load_size_charts(session)
    genders_by_shop = defaultdict(set)
    for shop_id, gender in session.execute(
        select(FeedListing.shop_id, FeedListing.gender).filter_by(product_id=product.id)
    ):
        genders_by_shop[shop_id].add(gender)

    changes_by_offer: dict[tuple[int, int], dict[str, str | None]] = {}
    for offer_id, shop_id, size_system, old_key, label in session.execute(
        select(Offer.id, Shop.id, Shop.size_system, OfferSize.size_key, OfferSize.source_size_label)
        .join_from(Offer, Shop)
        .join(OfferSize)
        .where(Offer.product_id == product.id)
    ):
        # If the shop lists the product under several genders, a label's own is unknown.
        if label is None or len(genders_by_shop[shop_id]) != 1:
            continue
        chart_id = select_chart_id(charts, product.size_chart_id, *genders_by_shop[shop_id])
        new_key: str | None
        try:
            new_key = resolve_feed_size(charts, chart_id, label, size_system)
        except AmbiguousSizeError as error:
            new_key = old_key if old_key in error.candidates else None
        except InvalidSizeError:
            new_key = None
        if new_key != old_key:
            changes_by_offer.setdefault((offer_id, shop_id), {})[old_key] = new_key

    for (offer_id, shop_id), changes in changes_by_offer.items():
        ids = {"offer_id": offer_id, "shop_id": shop_id, "product_id": product.id}
        keys = {"old_keys": list(changes), "new_keys": list(changes.values())}
        session.execute(_REKEY_OFFER, ids | keys)
