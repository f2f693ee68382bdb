"""Downloads a shop's feed and ingests it. No transaction is open during the download."""

from pathlib import Path
from tempfile import TemporaryDirectory

import structlog

from lowtop.modules.ingest.download import CacheValidators, DownloadError, download_feed
from lowtop.modules.ingest.models import RunStatus
from lowtop.modules.ingest.readers.feed_file import ProgressCallback
from lowtop.modules.ingest.runs import record_feed_run
from lowtop.modules.ingest.schedule import claim_due_shop, schedule_next_poll
from lowtop.modules.ingest.schemas import FeedRunReport
from lowtop.modules.ingest.service import ingest_feed
from lowtop.modules.shops.models import Shop
from lowtop.modules.shops.service import record_feed_success
from lowtop.shared.tasks import TaskContext

logger = structlog.get_logger()


def poll_next_shop(context: TaskContext) -> bool:
    """Poll one due shop, and return whether there was one."""
    now = context.clock()
    with context.session_factory.begin() as session:
        claimed = claim_due_shop(session, now)
    if claimed is None:
        return False
    shop, state = claimed
    validators = CacheValidators()
    if state.validators_expire_at and now < state.validators_expire_at:
        validators = CacheValidators(state.etag, state.last_modified)
    try:
        report = poll_shop(context, shop, validators)
    except Exception as error:
        # A defect that one feed triggers must not stop the other shops.
        logger.exception("feed_run_crashed", shop=shop.slug)
        message = f"Unexpected {type(error).__name__}; see the worker's log."
        report = _record_failure(context, shop, DownloadError(message))
    logger.info("feed_polled", shop=shop.slug, **report.model_dump(mode="json", exclude={"issues"}))
    return True


def poll_shop(
    context: TaskContext,
    shop: Shop,
    validators: CacheValidators,
    *,
    force: bool = False,
    on_progress: ProgressCallback | None = None,
) -> FeedRunReport:
    """Ingest the feed at the shop's `feed_url`, and schedule the next poll."""
    with TemporaryDirectory(prefix="lowtop-feed-") as directory:
        path = Path(directory, "feed")
        try:
            new_validators = download_feed(
                shop.feed_url or "", shop.feed_format, validators, path, context.clock()
            )
        except DownloadError as error:
            return _record_failure(context, shop, error)

        now = context.clock()
        with context.session_factory.begin() as session:
            if new_validators is None:
                report = FeedRunReport(status=RunStatus.NOT_MODIFIED)
                record_feed_success(session.get_one(Shop, shop.id), now)
                record_feed_run(session, shop.id, now, report)
            else:
                report = ingest_feed(
                    session,
                    shop.slug,
                    path,
                    now,
                    force=force,
                    validators=new_validators,
                    on_progress=on_progress,
                )
            schedule_next_poll(session, shop, now, is_successful=report.is_successful)
        return report


def _record_failure(context: TaskContext, shop: Shop, error: DownloadError) -> FeedRunReport:
    now = context.clock()
    report = FeedRunReport(status=RunStatus.FAILED, message=str(error))
    with context.session_factory.begin() as session:
        record_feed_run(session, shop.id, now, report)
        schedule_next_poll(session, shop, now, is_successful=False, retry_after=error.retry_after)
    return report
