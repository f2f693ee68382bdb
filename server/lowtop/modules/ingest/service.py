"""Ingests one feed file of one shop."""

from datetime import datetime, timedelta
from pathlib import Path
from urllib.parse import urlsplit

from sqlalchemy.orm import Session

from lowtop.modules.ingest.download import CacheValidators
from lowtop.modules.ingest.errors import FeedRefusedError
from lowtop.modules.ingest.locking import lock_catalog
from lowtop.modules.ingest.models import FeedState, RunStatus
from lowtop.modules.ingest.parsing.rows import RowParser
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.pipeline.merge import merge_staged_feed
from lowtop.modules.ingest.pipeline.staging import create_run_tables, drop_run_tables, stage_feed
from lowtop.modules.ingest.readers.feed_file import ProgressCallback, ReaderSettings, read_feed
from lowtop.modules.ingest.runs import record_feed_run
from lowtop.modules.ingest.schedule import lock_feed_state
from lowtop.modules.ingest.schemas import FeedRunReport
from lowtop.modules.shops.models import Shop
from lowtop.modules.shops.service import find_shop
from lowtop.shared.errors import NotFoundError

# An unchanged feed is still read this often, so that changed settings and charts take effect.
VALIDATOR_LIFETIME = timedelta(hours=24)


def get_shop(session: Session, slug: str) -> Shop:
    shop = find_shop(session, slug)
    if shop is None:
        raise NotFoundError("shop_not_found", f"No shop has the slug {slug!r}.")
    return shop


def ingest_feed(
    session: Session,
    shop_slug: str,
    feed_path: Path,
    now: datetime,
    *,
    force: bool = False,
    validators: CacheValidators | None = None,
    on_progress: ProgressCallback | None = None,
) -> FeedRunReport:
    """Ingest `feed_path` in the caller's transaction, and record the run.

    A refused feed changes nothing but the list of runs. `force` accepts a feed that has lost more
    than half of its rows. `validators` are those of the download that wrote the file.
    """
    context = RunContext(session, get_shop(session, shop_slug), now)
    with session.begin_nested() as savepoint:
        try:
            report = _run_pipeline(context, feed_path, force, validators, on_progress)
        except FeedRefusedError as error:
            report = FeedRunReport(status=RunStatus.REFUSED, message=str(error))
        if not report.is_successful:
            savepoint.rollback()
    record_feed_run(session, context.shop.id, now, report)
    return report


def _run_pipeline(
    context: RunContext,
    feed_path: Path,
    force: bool,
    validators: CacheValidators | None,
    on_progress: ProgressCallback | None,
) -> FeedRunReport:
    session, shop = context.session, context.shop
    site_url = shop.site_url or (shop.feed_url and _get_origin(shop.feed_url))
    settings = ReaderSettings(shop.feed_format, shop.encoding, shop.columns, site_url)
    parser = RowParser(shop.name, shop.currency, shop.locale, context.now)
    create_run_tables(context)
    row_count = stage_feed(context, read_feed(feed_path, settings, on_progress), parser)

    _lock_for_merge(context)
    state = session.get(FeedState, shop.id, populate_existing=True)
    baseline_count = 0 if force or state is None else state.accepted_count
    report = merge_staged_feed(context, row_count, baseline_count)
    drop_run_tables(context)

    state = lock_feed_state(session, shop.id)
    validators = validators or CacheValidators()
    state.accepted_count = report.accepted_count
    state.etag, state.last_modified = validators.etag, validators.last_modified
    expiry = context.now + VALIDATOR_LIFETIME
    state.validators_expire_at = min(expiry, parser.next_price_change_at or expiry)
    return report


def _get_origin(url: str) -> str:
    """Return the scheme, host and port of `url`, without its credentials."""
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc.rpartition('@')[2]}"


def _lock_for_merge(context: RunContext) -> None:
    """Take the catalogue lock, and refuse the feed if a later run of the shop finished first."""
    shop = context.shop
    previous_success_at = shop.last_success_at
    lock_catalog(context.session)
    context.session.refresh(shop)
    success_at = shop.last_success_at
    if success_at and success_at != previous_success_at and success_at > context.now:
        raise FeedRefusedError("A newer feed of this shop was ingested while this one was read.")
