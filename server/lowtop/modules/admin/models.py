from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lowtop.shared.database import Base


class StaffSession(Base):
    """A signed-in browser. The token is the value of its cookie."""

    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str]
    expires_at: Mapped[datetime]
