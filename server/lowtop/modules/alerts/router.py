from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from lowtop.modules.alerts import listing, service
from lowtop.modules.alerts.models import Alert
from lowtop.modules.alerts.pages import router as pages_router
from lowtop.modules.alerts.schemas import (
    AlertChanges,
    AlertInput,
    AlertList,
    AlertOptions,
    AlertResponse,
    DeletedAlert,
)
from lowtop.modules.catalog.service import get_product
from lowtop.modules.sizes.dependencies import Charts
from lowtop.modules.users.dependencies import CurrentUser
from lowtop.shared.countries import DEFAULT_COUNTRY, CountryCode
from lowtop.shared.dependencies import DbSession, Now, ReadSession
from lowtop.shared.schemas import SizeKey

router = APIRouter(tags=["alerts"])
router.include_router(pages_router)


@router.get("/products/{product_id}/alert-options")
def get_alert_options(
    product_id: UUID,
    charts: Charts,
    session: ReadSession,
    now: Now,
    size: SizeKey | None = None,
    country: CountryCode = DEFAULT_COUNTRY,
) -> AlertOptions:
    """The price at which each threshold would fire, for an alert that is created now."""
    product = get_product(session, product_id)
    return listing.load_alert_options(session, product, size, country, charts, now)


@router.get("/alerts")
def list_alerts(charts: Charts, user: CurrentUser, session: DbSession, now: Now) -> AlertList:
    items = listing.list_alerts(session, user, charts, now)
    return AlertList(items=items, limit=service.MAX_ALERT_COUNT)


@router.post("/alerts", status_code=HTTPStatus.CREATED)
def create_alert(
    values: AlertInput, charts: Charts, user: CurrentUser, session: DbSession, now: Now
) -> AlertResponse:
    """An alert with the same product, size and type is updated and activated instead."""
    alert = service.save_alert(session, user, values, charts, now)
    return listing.list_alerts(session, user, charts, now, alert.id)[0]


@router.post("/alerts/restore", status_code=HTTPStatus.CREATED)
def restore_alert(
    values: DeletedAlert, charts: Charts, user: CurrentUser, session: DbSession, now: Now
) -> AlertResponse:
    """Undo a deletion."""
    alert = service.restore_alert(session, user, values, now)
    return listing.list_alerts(session, user, charts, now, alert.id)[0]


@router.put("/alerts/{alert_id}")
def replace_alert(
    alert_id: UUID,
    values: AlertInput,
    charts: Charts,
    user: CurrentUser,
    session: DbSession,
    now: Now,
) -> AlertResponse:
    """The result has a new baseline, and another id when its product, size or type changed."""
    old_alert = service.get_alert(session, user, alert_id)
    alert = service.replace_alert(session, user, old_alert, values, charts, now)
    return listing.list_alerts(session, user, charts, now, alert.id)[0]


@router.patch("/alerts/{alert_id}")
def update_alert(
    alert_id: UUID,
    changes: AlertChanges,
    charts: Charts,
    user: CurrentUser,
    session: DbSession,
    now: Now,
) -> AlertResponse:
    alert = service.get_alert(session, user, alert_id)
    service.set_alert_paused(session, user, alert, changes.state == "paused", now)
    return listing.list_alerts(session, user, charts, now, alert.id)[0]


@router.delete("/alerts/{alert_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_alert(alert_id: UUID, user: CurrentUser, session: DbSession) -> None:
    alert = service.get_alert(session, user, alert_id)
    service.delete_alerts(session, Alert.id == alert.id)
