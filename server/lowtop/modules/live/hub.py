"""Fans PostgreSQL notifications out to the WebSocket connections of one API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
import structlog
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import SQLAlchemyError

from lowtop.modules.live.publisher import CHANNEL
from lowtop.modules.offers.models import Offer, OfferSizeChange
from lowtop.shared.database import CONNECT_TIMEOUT_SECONDS
from lowtop.shared.dependencies import AppContext

logger = structlog.get_logger()

MAX_SUBSCRIPTION_COUNT = 10_000
KEEPALIVE_IDLE_SECONDS = 30

CHANGED_PRODUCTS_QUERY = (
    select(Offer.product_id)
    .distinct()
    .join_from(OfferSizeChange, Offer)
    .where(
        OfferSizeChange.batch_id == bindparam("batch_id"),
        Offer.product_id == any_(bindparam("product_ids", type_=ARRAY(Uuid))),
    )
)


class HubUnavailableError(Exception):
    """Changes cannot be reported now. The client reconnects and then refetches."""


class Subscription:
    """Changes accumulate in a set, so a slow client cannot grow a queue."""

    def __init__(self) -> None:
        self.product_ids: set[UUID] = set()
        self._changed_ids: set[UUID] = set()
        self._is_interrupted = False
        self._wake_event = asyncio.Event()

    def add_changes(self, product_ids: set[UUID]) -> None:
        self._changed_ids |= self.product_ids & product_ids
        if self._changed_ids:
            self._wake_event.set()

    def interrupt(self) -> None:
        self._is_interrupted = True
        self._wake_event.set()

    async def wait_for_changes(self) -> set[UUID]:
        await self._wake_event.wait()
        if self._is_interrupted:
            raise HubUnavailableError("The LISTEN connection was lost.")
        self._wake_event.clear()
        changed_ids, self._changed_ids = self._changed_ids, set()
        return changed_ids


class LiveHub:
    """Holds one LISTEN connection, opened for the first subscriber and again after a failure."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._subscriptions: set[Subscription] = set()
        self._connect_lock = asyncio.Lock()
        self._listener: asyncio.Task[None] | None = None

    @asynccontextmanager
    async def subscribe(self) -> AsyncIterator[Subscription]:
        if len(self._subscriptions) >= MAX_SUBSCRIPTION_COUNT:
            raise HubUnavailableError(f"This process has {MAX_SUBSCRIPTION_COUNT} subscriptions.")
        async with self._connect_lock:
            if self._listener is None:
                self._listener = asyncio.create_task(self._forward_changes(await self._connect()))
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.discard(subscription)

    async def aclose(self) -> None:
        if listener := self._listener:
            listener.cancel()
            await asyncio.wait([listener])

    async def _connect(self) -> psycopg.AsyncConnection:
        try:
            connection = await psycopg.AsyncConnection.connect(
                self._context.settings.database_url,
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_IDLE_SECONDS,
            )
            await connection.execute(f"LISTEN {CHANNEL}")
        except psycopg.OperationalError as error:
            raise HubUnavailableError("The database is unavailable.") from error
        return connection

    async def _forward_changes(self, connection: psycopg.AsyncConnection) -> None:
        try:
            async for notification in connection.notifies():
                await self._dispatch_batch(int(notification.payload))
        except (psycopg.Error, SQLAlchemyError) as error:
            logger.warning("live_listener_failed", error_type=type(error).__name__)
        finally:
            self._listener = None
            for subscription in self._subscriptions:
                subscription.interrupt()
            await connection.close()

    async def _dispatch_batch(self, batch_id: int) -> None:
        product_ids = {
            product_id
            for subscription in self._subscriptions
            for product_id in subscription.product_ids
        }
        if not product_ids:
            return
        async with self._context.database_semaphore:
            changed_ids = await run_in_threadpool(self._find_changed_ids, batch_id, product_ids)
        for subscription in self._subscriptions:
            subscription.add_changes(changed_ids)

    def _find_changed_ids(self, batch_id: int, product_ids: set[UUID]) -> set[UUID]:
        parameters = {"batch_id": batch_id, "product_ids": list(product_ids)}
        with self._context.read_session_factory() as session:
            return set(session.scalars(CHANGED_PRODUCTS_QUERY, parameters))
