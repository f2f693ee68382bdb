from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.shared.database import Base


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # Derived from the first title and then fixed, so that links to the article keep working.
    slug: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    summary: Mapped[str]
    # Markdown.
    body: Mapped[str]
    # An http(s) URL, or a path that `images.save_image` returned.
    cover_url: Mapped[str | None]
    # Null for a draft. In the future for a scheduled article.
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]
    # Increases on each save, so that a stale editor form cannot overwrite a newer text.
    revision: Mapped[int] = mapped_column(server_default="0")
