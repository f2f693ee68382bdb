from sqlalchemy.orm import Mapped, mapped_column

from lowtop.shared.database import Base


class SizeChartRow(Base):
    """One size of one chart. `chart_id` is the brand's slug and the gender: `nike:men`."""

    __tablename__ = "size_chart_rows"

    chart_id: Mapped[str] = mapped_column(primary_key=True)
    size_key: Mapped[str] = mapped_column(primary_key=True)
    brand: Mapped[str]
    is_clothing: Mapped[bool]
    eu: Mapped[str]
    us: Mapped[str]
    uk: Mapped[str]
    cm: Mapped[str | None]
    is_bundled: Mapped[bool]
