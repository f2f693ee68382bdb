from datetime import timedelta

import structlog
from cryptography.fernet import InvalidToken
from sqlalchemy import delete, select

from lowtop.modules.auth.models import (
    AppleRevocation,
    AuthorizationCode,
    AuthorizationRequest,
    EmailLink,
    RateLimitCounter,
)
from lowtop.modules.auth.providers.apple import create_apple_provider, create_refresh_token_cipher
from lowtop.modules.auth.providers.base import ProviderError
from lowtop.modules.users.models import AccountSession
from lowtop.shared.tasks import Task, TaskContext

logger = structlog.get_logger()

# An old link is kept for a day, so that it is reported as expired or used, not as unknown.
EMAIL_LINK_RETENTION = timedelta(days=1)
REVOCATION_RETRY_DELAY = timedelta(hours=1)
EXPIRING_MODELS = (
    AccountSession,
    AppleRevocation,
    AuthorizationCode,
    AuthorizationRequest,
    RateLimitCounter,
)


def delete_expired_sign_in_rows(context: TaskContext) -> None:
    now = context.clock()
    with context.session_factory.begin() as session:
        session.execute(delete(EmailLink).where(EmailLink.expires_at <= now - EMAIL_LINK_RETENTION))
        for model in EXPIRING_MODELS:
            session.execute(delete(model).where(model.expires_at <= now))


def revoke_apple_tokens(context: TaskContext) -> None:
    apple = create_apple_provider(context.settings)
    if apple is None:
        return
    cipher, now = create_refresh_token_cipher(context.settings), context.clock()
    claim_query = (
        select(AppleRevocation)
        .where(AppleRevocation.next_attempt_at <= now)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        with context.session_factory.begin() as session:
            revocation = session.scalar(claim_query)
            if revocation is None:
                return
            try:
                refresh_token = cipher.decrypt(revocation.encrypted_refresh_token).decode()
                apple.revoke_refresh_token(refresh_token, context.clock())
            except (InvalidToken, ProviderError) as error:
                logger.warning("apple_revocation_failed", reason=repr(error))
                revocation.next_attempt_at = now + REVOCATION_RETRY_DELAY
            else:
                session.delete(revocation)


TASKS = [
    Task(revoke_apple_tokens, interval_seconds=60),
    Task(delete_expired_sign_in_rows, interval_seconds=15 * 60),
]
