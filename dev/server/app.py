"""The real API, with CORS for the browser preview and control routes under /dev."""

from decimal import Decimal
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Annotated

from fastapi import APIRouter, Body, FastAPI, HTTPException
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AwareDatetime
from sqlalchemy import select

from lowtop.main import create_app
from lowtop.modules.alerts.models import Alert
from lowtop.modules.catalog.models import Product
from lowtop.modules.ingest.schemas import FeedRunReport
from lowtop.modules.ingest.service import ingest_feed
from lowtop.modules.ingest.tasks import TASKS as INGEST_TASKS
from lowtop.modules.shops.config import ShopConfig
from lowtop.modules.shops.rates import save_rates
from lowtop.modules.shops.rates_file import ReferenceRate
from lowtop.modules.shops.service import find_shop, save_shop
from lowtop.modules.users.models import User
from lowtop.shared.clock import get_madrid_date
from lowtop.shared.dependencies import AppSettings, DbSession, Now, ReadSession
from lowtop.shared.schemas import ApiModel
from lowtop.shared.settings import Settings
from lowtop.shared.tasks import open_task_context
from lowtop.worker import TASKS

from .clock import AdjustableClock
from .stand_in import ingest_url

PREVIEW_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost)(:\d+)?"


class AlertTarget(ApiModel):
    style_code: str | None
    size_key: str | None
    type: str
    country: str


class FeedUpload(ApiModel):
    shop: ShopConfig
    feed: str


def create_control_router(clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.put("/clock")
    def set_clock(now: Annotated[AwareDatetime, Body(embed=True)]) -> None:
        clock.set_time(now)

    @router.post("/ingest/{slug}")
    def ingest_shop(slug: str, session: DbSession, now: Now) -> FeedRunReport:
        shop = find_shop(session, slug)
        if shop is None or shop.feed_url is None:
            raise HTTPException(404, f"no shop with slug={slug!r} and a feed_url")
        return ingest_url(session, slug, shop.feed_url, now)

    @router.post("/feeds")
    def ingest_text(upload: FeedUpload, session: DbSession, now: Now) -> FeedRunReport:
        """Create a shop that the stand-in does not have, and ingest one feed for it."""
        save_shop(session, upload.shop)
        with NamedTemporaryFile() as file:
            file.write(upload.feed.encode())
            file.flush()
            return ingest_feed(session, upload.shop.slug, Path(file.name), now)

    @router.put("/rates")
    def set_rates(units_per_euro: dict[str, Decimal], session: DbSession, now: Now) -> None:
        rates = {
            currency: ReferenceRate(units, get_madrid_date(now))
            for currency, units in units_per_euro.items()
        }
        save_rates(session, rates, now)

    @router.post("/tasks")
    def run_tasks(settings: AppSettings) -> None:
        """Run each worker task once, except the polling of feeds."""
        with open_task_context(settings, clock) as context:
            for task in TASKS:
                if task not in INGEST_TASKS:
                    task.run(context)

    @router.get("/newest-alert")
    def get_newest_alert(session: ReadSession) -> AlertTarget | None:
        row = session.execute(
            select(Product.style_code, Alert.size_key, Alert.type, User.country)
            .join_from(Alert, Product)
            .join_from(Alert, User)
            .where(Alert.type != "release", Alert.state != "paused")
            .order_by(Alert.created_at.desc())
        ).first()
        return AlertTarget(**row._mapping) if row else None

    return router


def create_dev_app(settings: Settings, clock: AdjustableClock) -> FastAPI:
    app = create_app(settings, clock)
    app.include_router(create_control_router(clock), include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
