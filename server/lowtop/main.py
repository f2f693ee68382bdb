"""The API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Literal

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy import text

from lowtop.modules.admin.app import mount_console
from lowtop.modules.alerts.router import router as alerts_router
from lowtop.modules.articles.router import router as articles_router
from lowtop.modules.auth.request_limits import add_request_limits
from lowtop.modules.auth.router import router as auth_router
from lowtop.modules.catalog.router import router as catalog_router
from lowtop.modules.deals.router import router as deals_router
from lowtop.modules.live.router import router as live_router
from lowtop.modules.notifications.router import router as notifications_router
from lowtop.modules.offers.router import router as offers_router
from lowtop.modules.preferences.router import router as preferences_router
from lowtop.modules.recommendations.router import router as recommendations_router
from lowtop.modules.releases.router import router as releases_router
from lowtop.modules.saved_items.router import router as saved_items_router
from lowtop.modules.sizes.router import router as sizes_router
from lowtop.shared.clock import Clock, get_system_time
from lowtop.shared.dependencies import AppContext, ReadSession
from lowtop.shared.errors import ErrorBody, add_error_handlers
from lowtop.shared.logs import RequestLogMiddleware
from lowtop.shared.schemas import ApiModel
from lowtop.shared.settings import Settings

health_router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@health_router.get("/health")
def get_health(session: ReadSession) -> Health:
    """Answer after one database round trip."""
    session.connection().execute(text("SELECT 1"))
    return Health()


ROUTERS = (
    health_router,
    catalog_router,
    offers_router,
    deals_router,
    saved_items_router,
    sizes_router,
    preferences_router,
    alerts_router,
    notifications_router,
    live_router,
    recommendations_router,
    releases_router,
    articles_router,
    auth_router,
)


@asynccontextmanager
async def close_context_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.context.close()


def create_routes() -> FastAPI:
    """Return the application without its resources, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Lowtop API",
        version="1.0.0",
        lifespan=close_context_on_shutdown,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "Client error"}},
        # These pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, clock: Clock = get_system_time) -> FastAPI:
    app = create_routes()
    app.state.context = AppContext(settings, clock)
    mount_console(app)
    add_error_handlers(app)
    add_request_limits(app)
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=4)
    app.add_middleware(RequestLogMiddleware)
    return app
