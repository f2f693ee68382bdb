"""The record of feed runs."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, joinedload

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.models import FeedRun
from lowtop.modules.ingest.schemas import FeedRowIssue, FeedRunReport
from lowtop.shared.errors import NotFoundError

RUN_RETENTION = timedelta(days=30)


def record_feed_run(session: Session, shop_id: int, now: datetime, report: FeedRunReport) -> None:
    issues = [
        issue.model_dump(mode="json") for issue in report.issues[: limits.MAX_STORED_ISSUE_COUNT]
    ]
    columns = report.model_dump(by_alias=False, exclude={"issues"})
    session.add(FeedRun(shop_id=shop_id, started_at=now, issues=issues, **columns))
    session.flush()


def list_feed_runs(
    session: Session, shop_id: int | None = None, limit: int = 50, offset: int = 0
) -> list[FeedRun]:
    """Return runs with their shop, newest first."""
    statement = select(FeedRun).options(joinedload(FeedRun.shop)).order_by(FeedRun.id.desc())
    if shop_id is not None:
        statement = statement.where(FeedRun.shop_id == shop_id)
    return list(session.scalars(statement.limit(limit).offset(offset)))


def get_feed_run(session: Session, run_id: int) -> FeedRun:
    run = session.scalar(select(FeedRun).options(joinedload(FeedRun.shop)).filter_by(id=run_id))
    if run is None:
        raise NotFoundError("feed_run_not_found", f"No feed run has the id {run_id}.")
    return run


def list_row_issues(
    session: Session, run_id: int, limit: int = 200, offset: int = 0
) -> list[FeedRowIssue]:
    """Return the run's rejected rows, then its warnings, each in row order."""
    issues = get_feed_run(session, run_id).issues[offset : offset + limit]
    return [FeedRowIssue.model_validate(issue) for issue in issues]


def delete_expired_runs(session: Session, now: datetime) -> None:
    """Delete the runs older than `RUN_RETENTION`, except each shop's latest."""
    latest_ids = select(func.max(FeedRun.id)).group_by(FeedRun.shop_id)
    session.execute(
        delete(FeedRun).where(
            FeedRun.started_at < now - RUN_RETENTION, FeedRun.id.not_in(latest_ids)
        )
    )
