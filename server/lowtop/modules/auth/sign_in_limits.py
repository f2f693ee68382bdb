"""Rate limits that are counted in PostgreSQL, so that they hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lowtop.modules.auth.models import RateLimitCounter
from lowtop.modules.auth.request_limits import RateLimitedError, get_client_key
from lowtop.modules.users.secrets import hash_with_key
from lowtop.shared.dependencies import AppSettings, DbSession, Now
from lowtop.shared.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def count_request(
    session: Session, settings: Settings, limit: RateLimit, key: str, now: datetime
) -> None:
    """Raise `RateLimitedError` when `key` is over `limit`.

    Commits `session`, because a request that fails afterwards must still count.
    """
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    window_end = now + limit.window
    statement = (
        insert(counter)
        .values(
            key_hash=hash_with_key(settings, "rate-limit", f"{limit.name}:{key}"),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[counter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at)
    )
    request_count, expires_at = session.execute(statement).one()
    session.commit()
    if request_count > limit.max_count:
        raise RateLimitedError((expires_at - now).total_seconds())


def limit_sign_in_requests(
    request: Request, session: DbSession, settings: AppSettings, now: Now
) -> None:
    """Count the request against its client address, separately for each route."""
    if max_count := settings.sign_in_requests_per_hour:
        limit = RateLimit(request.scope["route"].name, max_count, timedelta(hours=1))
        count_request(session, settings, limit, get_client_key(request.scope), now)


SignInRateLimit = Depends(limit_sign_in_requests)
