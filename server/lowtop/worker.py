"""The background worker. APScheduler only triggers tasks; what is due is stored in rows."""

import logging
import signal
from threading import Event

import structlog
from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from lowtop.modules.alerts.tasks import TASKS as ALERT_TASKS
from lowtop.modules.auth.tasks import TASKS as AUTH_TASKS
from lowtop.modules.deals.tasks import TASKS as DEAL_TASKS
from lowtop.modules.ingest.tasks import TASKS as INGEST_TASKS
from lowtop.modules.offers.tasks import TASKS as OFFER_TASKS
from lowtop.modules.recommendations.tasks import TASKS as RECOMMENDATION_TASKS
from lowtop.shared.clock import get_system_time
from lowtop.shared.tasks import Task, TaskContext

logger = structlog.get_logger()

# Ingest comes first, so that one pass also delivers the alerts that its feeds fire.
TASKS = (*INGEST_TASKS, *ALERT_TASKS, *DEAL_TASKS, *OFFER_TASKS, *RECOMMENDATION_TASKS, *AUTH_TASKS)


def run_task(task: Task, context: TaskContext) -> bool:
    """Return whether the task succeeded. A failure is logged and stops no other task."""
    try:
        task.run(context)
    except Exception:
        logger.exception("task_failed", task=task.run.__name__)
        return False
    return True


def run_due_tasks(context: TaskContext) -> bool:
    """Run every task once, and return whether all succeeded."""
    results = [run_task(task, context) for task in TASKS]
    return all(results)


def run_worker(context: TaskContext) -> None:
    """Run the tasks until SIGINT or SIGTERM, then wait for those in progress."""
    # One thread for each task instance, so that a slow task delays no other.
    executor = ThreadPoolExecutor(sum(task.max_instances for task in TASKS))
    scheduler = BackgroundScheduler(executors={"default": executor}, timezone="UTC")
    for task in TASKS:
        scheduler.add_job(
            run_task,
            "interval",
            args=(task, context),
            name=task.run.__name__,
            seconds=task.interval_seconds,
            max_instances=task.max_instances,
            next_run_time=get_system_time(),
            misfire_grace_time=None,
            coalesce=True,
        )
    # A task that outlasts its interval is normal, and APScheduler warns about each skipped run.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_arguments: stop_event.set())
    scheduler.start()
    logger.info("worker_started")
    stop_event.wait()
    scheduler.shutdown()
