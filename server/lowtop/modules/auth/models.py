from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lowtop.shared.database import Base


class LinkPurpose(StrEnum):
    APP = "app"
    STAFF = "staff"


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class EmailLink(Base):
    """The hashes of the link token and the code in one sign-in mail."""

    __tablename__ = "email_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[LinkPurpose]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    is_used: Mapped[bool] = mapped_column(default=False)


class ProviderIdentity(Base):
    __tablename__ = "provider_identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Apple only, which requires revoking it when the account is deleted.
    encrypted_refresh_token: Mapped[str | None]


class AuthorizationRequest(Base):
    """A provider sign-in that waits for the provider's callback."""

    __tablename__ = "authorization_requests"

    state_hash: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[Provider]
    nonce: Mapped[str]
    # The OAuth parameters that the app sent.
    app_redirect_url: Mapped[str]
    app_state: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class AuthorizationCode(Base):
    """A verified identity that waits for the app to present the code and its PKCE verifier."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    provider: Mapped[Provider]
    subject: Mapped[str]
    verified_email: Mapped[str | None]
    encrypted_refresh_token: Mapped[str | None]
    expires_at: Mapped[datetime]


class AppleRevocation(Base):
    """The refresh token of a deleted account, until Apple has revoked it."""

    __tablename__ = "apple_revocations"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    encrypted_refresh_token: Mapped[str]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The requests of one key in a window that began with the first of them."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
