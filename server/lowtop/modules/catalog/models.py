from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.sizes.schemas import Gender
from lowtop.shared.database import Base


class Category(StrEnum):
    SNEAKERS = "sneakers"
    CLOTHING = "clothing"


class Product(Base):
    """One colourway of one model. Its siblings share brand, `model_key` and gender."""

    __tablename__ = "products"
    __table_args__ = (
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "shop_count", "id"),
        Index(None, "brand", "model_key", "gender", "shop_count"),
        Index(None, "release_date", postgresql_where=text("release_date IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    brand: Mapped[str]
    model: Mapped[str]
    # Empty when no shop names one.
    colourway: Mapped[str]
    # As displayed. `ProductStyleCode` holds every code, for matching.
    style_code: Mapped[str | None]
    category: Mapped[Category]
    gender: Mapped[Gender]
    size_chart_id: Mapped[str]
    image_url: Mapped[str | None]
    release_date: Mapped[date | None]
    # Names of the columns that staff corrected. Ingest does not overwrite them.
    corrected_fields: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # Set on a merged duplicate, so that its old links still open. Always a product that is current.
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("products.id"))
    # Shops that list the product. Ingest maintains it; it orders search results.
    shop_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    model_key: Mapped[str] = mapped_column(Computed("build_model_key(model)", persisted=True))
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("build_search_vector(brand, model, colourway, style_code)", persisted=True),
        deferred=True,
    )


class ProductStyleCode(Base):
    __tablename__ = "product_style_codes"

    # The result of `normalize_style_code`.
    code: Mapped[str] = mapped_column(primary_key=True)
    brand: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )


class Barcode(Base):
    __tablename__ = "barcodes"

    # The 14-digit result of `normalize_barcode`.
    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
    size_key: Mapped[str]
    # The shop whose feed supplied the code.
    shop_id: Mapped[int | None] = mapped_column(ForeignKey("shops.id", ondelete="SET NULL"))


class UnmatchedBarcode(Base):
    """The title of a feed row that matched no product, shown when its barcode is scanned."""

    __tablename__ = "unmatched_barcodes"

    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    title: Mapped[str]


class SearchTerm(Base):
    """Every word of every `Product.search_vector`, maintained by a trigger on `products`."""

    __tablename__ = "search_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
