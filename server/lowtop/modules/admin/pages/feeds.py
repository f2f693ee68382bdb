from typing import Annotated

from fastapi import APIRouter, Path, Request, Response
from sqlalchemy import func, select

from lowtop.modules.admin.rendering import PAGE_SIZE, Notice, Offset, redirect_to, render_page
from lowtop.modules.ingest import quarantine, runs
from lowtop.modules.ingest.models import FeedRun, RunStatus
from lowtop.modules.shops.models import Shop
from lowtop.shared.dependencies import DbSession, Now
from lowtop.shared.errors import NotFoundError

router = APIRouter()

ShopId = Annotated[int, Path(ge=1, lt=2**31)]
RowId = Annotated[int, Path(ge=1, lt=2**63)]


@router.get("/feeds")
def show_shops(request: Request, session: DbSession, now: Now) -> Response:
    """Every shop with its latest run. The shops that need attention come first."""
    latest_run_id = select(func.max(FeedRun.id)).where(FeedRun.shop_id == Shop.id).correlate(Shop)
    is_fresh = func.coalesce(Shop.fresh_until > now, False)
    has_failed = FeedRun.status.in_([RunStatus.REFUSED, RunStatus.FAILED])
    rows = session.execute(
        select(Shop, FeedRun, is_fresh)
        .outerjoin(FeedRun, FeedRun.id == latest_run_id.scalar_subquery())
        .order_by(is_fresh, has_failed.desc(), FeedRun.rejected_count == 0, func.lower(Shop.name))
    ).all()
    return render_page(request, "feeds.html", rows=rows)


@router.get("/feeds/{shop_id}")
def show_shop_runs(
    shop_id: ShopId, request: Request, session: DbSession, offset: Offset = 0
) -> Response:
    shop = session.get(Shop, shop_id)
    if shop is None:
        raise NotFoundError("shop_not_found", "This shop does not exist.")
    feed_runs = runs.list_feed_runs(session, shop_id, PAGE_SIZE + 1, offset)
    return render_page(request, "feed_runs.html", shop=shop, runs=feed_runs, offset=offset)


@router.get("/feeds/runs/{run_id}")
def show_run(run_id: RowId, request: Request, session: DbSession, offset: Offset = 0) -> Response:
    run = runs.get_feed_run(session, run_id)
    issues = runs.list_row_issues(session, run_id, PAGE_SIZE + 1, offset)
    return render_page(request, "feed_run.html", run=run, issues=issues, offset=offset)


@router.get("/quarantine")
def show_quarantine(request: Request, session: DbSession, offset: Offset = 0) -> Response:
    prices = quarantine.list_quarantined_prices(session, PAGE_SIZE + 1, offset)
    return render_page(request, "quarantine.html", prices=prices, offset=offset)


@router.post("/quarantine/{quarantine_id}/accept")
def accept_price(quarantine_id: RowId, session: DbSession, now: Now) -> Response:
    quarantine.accept_quarantined_price(session, quarantine_id, now)
    return redirect_to("/quarantine", Notice.PRICE_ACCEPTED)
