"""Finding or creating the account of a verified address or provider identity."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.auth.models import AuthorizationCode, ProviderIdentity
from lowtop.modules.users.models import User


def get_or_create_email_account(session: Session, email: str, now: datetime) -> User:
    session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()


def get_or_create_provider_account(
    session: Session, authorization: AuthorizationCode, now: datetime
) -> User:
    """An identity is keyed by provider and subject; only a verified address links a new one."""
    provider, subject = authorization.provider, authorization.subject
    # Two first sign-ins of one identity would otherwise create an account each.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"{provider}:{subject}"))))
    identity = session.get(ProviderIdentity, (provider, subject))
    if identity is None:
        if authorization.verified_email:
            account = get_or_create_email_account(session, authorization.verified_email, now)
        else:
            account = session.scalars(insert(User).values(created_at=now).returning(User)).one()
        identity = ProviderIdentity(provider=provider, subject=subject, user_id=account.id)
        session.add(identity)
    if authorization.encrypted_refresh_token:
        identity.encrypted_refresh_token = authorization.encrypted_refresh_token
    return session.get_one(User, identity.user_id)
