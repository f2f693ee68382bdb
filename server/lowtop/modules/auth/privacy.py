"""Export and deletion of everything that is stored about one user."""

from datetime import datetime, timedelta
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import Session

from lowtop.modules.alerts.models import Alert
from lowtop.modules.auth.models import AppleRevocation, EmailLink, ProviderIdentity
from lowtop.modules.auth.schemas import DataExport, ExportedRows
from lowtop.modules.catalog.models import Product
from lowtop.modules.notifications.models import EmailOptOut, Notification, OutgoingMail
from lowtop.modules.preferences.schemas import Preferences
from lowtop.modules.recommendations.models import RecommendationCard, RecommendationStack
from lowtop.modules.saved_items.models import SavedItem
from lowtop.modules.users.models import AccountSession, PushRegistration, User
from lowtop.modules.users.service import lock_user

REVOCATION_RETRY_PERIOD = timedelta(days=7)
PRODUCT_COLUMNS = (Product.brand, Product.model, Product.colourway, Product.style_code)


def export_rows(session: Session, query: Select[*tuple[Any, ...]]) -> ExportedRows:
    return [
        {to_camel(name): value for name, value in row.items() if name != "user_id"}
        for row in session.execute(query).mappings()
    ]


def export_product_rows(
    session: Session, user: User, model: type[SavedItem | Alert | Notification]
) -> ExportedRows:
    query = select(*PRODUCT_COLUMNS, model.__table__).join_from(model, Product)
    return export_rows(session, query.where(model.user_id == user.id).order_by(*PRODUCT_COLUMNS))


def export_user_data(session: Session, user: User, now: datetime) -> DataExport:
    """Credentials and their hashes are left out."""
    stack, card = RecommendationStack, RecommendationCard
    cards = (
        select(stack.local_date, *PRODUCT_COLUMNS, card.reason, card.reaction)
        .join_from(card, stack)
        .join_from(card, Product)
        .where(stack.user_id == user.id)
        .order_by(stack.local_date, card.position)
    )
    identities = select(ProviderIdentity.provider, ProviderIdentity.subject)
    sessions = select(AccountSession.created_at, AccountSession.expires_at)
    push_count = select(func.count()).where(PushRegistration.user_id == user.id)
    return DataExport(
        exported_at=now,
        created_at=user.created_at,
        email=user.email,
        preferences=Preferences.model_validate(user),
        saved_items=export_product_rows(session, user, SavedItem),
        alerts=export_product_rows(session, user, Alert),
        notifications=export_product_rows(session, user, Notification),
        for_you_cards=export_rows(session, cards),
        identities=export_rows(session, identities.filter_by(user_id=user.id)),
        sessions=export_rows(session, sessions.filter_by(user_id=user.id)),
        push_registration_count=session.scalars(push_count).one(),
        is_email_opted_out=session.get(EmailOptOut, user.id) is not None,
    )


def delete_user(session: Session, user: User, now: datetime) -> None:
    """Every row that belongs to the user cascades, the sessions of all its phones included."""
    lock_user(session, user)
    refresh_tokens = session.scalars(
        select(ProviderIdentity.encrypted_refresh_token).filter_by(user_id=user.id)
    )
    session.add_all(
        AppleRevocation(
            encrypted_refresh_token=refresh_token,
            next_attempt_at=now,
            expires_at=now + REVOCATION_RETRY_PERIOD,
        )
        for refresh_token in refresh_tokens
        if refresh_token
    )
    if user.email:
        session.execute(delete(EmailLink).filter_by(email=user.email))
        session.execute(delete(OutgoingMail).filter_by(recipient=user.email))
    # Ingest locks an alert before its user. The cascade would use the opposite order and deadlock.
    session.execute(select(Alert.id).filter_by(user_id=user.id).with_for_update())
    session.delete(user)
