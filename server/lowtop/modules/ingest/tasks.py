from concurrent.futures import ThreadPoolExecutor

from lowtop.modules.ingest.locking import lock_catalog
from lowtop.modules.ingest.polling import poll_next_shop
from lowtop.modules.ingest.product_fields import find_products_with_outdated_chart, refresh_products
from lowtop.modules.ingest.runs import delete_expired_runs
from lowtop.modules.ingest.schedule import create_missing_states
from lowtop.shared.tasks import Task, TaskContext

POLL_THREAD_COUNT = 4


def poll_due_feeds(context: TaskContext) -> None:
    """Poll every due shop. A slow shop occupies one thread, and the others continue."""
    with context.session_factory.begin() as session:
        create_missing_states(session)
    with ThreadPoolExecutor(POLL_THREAD_COUNT) as executor:
        futures = [executor.submit(_poll_until_idle, context) for _ in range(POLL_THREAD_COUNT)]
    for future in futures:
        future.result()


def assign_imported_charts(context: TaskContext) -> None:
    with context.session_factory.begin() as session:
        if product_ids := find_products_with_outdated_chart(session):
            lock_catalog(session)
            refresh_products(session, product_ids)


def purge_feed_runs(context: TaskContext) -> None:
    with context.session_factory.begin() as session:
        delete_expired_runs(session, context.clock())


def _poll_until_idle(context: TaskContext) -> None:
    while poll_next_shop(context):
        pass


TASKS = (
    Task(assign_imported_charts, interval_seconds=600),
    # Further instances start while earlier ones wait for slow shops.
    Task(poll_due_feeds, interval_seconds=10, max_instances=4),
    Task(purge_feed_runs, interval_seconds=3600),
)
