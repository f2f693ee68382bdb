from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.modules.catalog.models import Category
from lowtop.modules.sizes.schemas import Gender, SizePreference, SizeSystem
from lowtop.shared.countries import DEFAULT_COUNTRY
from lowtop.shared.database import Base


class Interest(StrEnum):
    DEALS = "deals"
    RELEASES = "releases"
    RESTOCKS = "restocks"


class Channel(StrEnum):
    PUSH = "push"
    EMAIL = "email"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class User(Base):
    """An anonymous device (`device_id_hash` is set) or an account (it is null)."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id_hash: Mapped[str | None] = mapped_column(unique=True)
    # Verified and lower-case. Only an account has one.
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    category: Mapped[Category | None]
    interest: Mapped[Interest | None]
    brands: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    size_system: Mapped[SizeSystem] = mapped_column(default=SizeSystem.EU)
    size: Mapped[str | None]
    size_gender: Mapped[Gender] = mapped_column(default=Gender.MEN)
    clothing_size: Mapped[str | None]
    country: Mapped[str] = mapped_column(default=DEFAULT_COUNTRY)
    quiet_hours: Mapped[bool] = mapped_column(default=True)
    daily_offers_notif: Mapped[bool] = mapped_column(default=False)
    channel: Mapped[Channel] = mapped_column(default=Channel.PUSH)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    # An IANA name. It sets the user's local date.
    time_zone: Mapped[str] = mapped_column(default="Europe/Madrid")

    @property
    def size_preference(self) -> SizePreference:
        return SizePreference(
            system=self.size_system,
            value=self.size,
            gender=self.size_gender,
            clothing_size=self.clothing_size,
        )


class AccountSession(Base):
    """One phone's sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "account_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Stored so that a repeated merge returns what the first one did.
    dropped_saved_item_count: Mapped[int] = mapped_column(default=0)
    dropped_alert_count: Mapped[int] = mapped_column(default=0)


class PushRegistration(Base):
    """One phone's push token, and the user who is on that phone now."""

    __tablename__ = "push_registrations"

    device_id_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
