"""Builds the Celery application that the worker and beat run."""

from datetime import timedelta

from celery import Celery

from beltround.accounts import cleanup
from beltround.alerts.delivery import BATCH_SIZE, claim_due_deliveries, send_deliveries
from beltround.alerts.messenger import Messenger
from beltround.alerts.queue import DELIVER_ALERTS_TASK
from beltround.core.broker import create_celery
from beltround.core.database import Database
from beltround.core.settings import Settings

DELETE_EXPIRED_ROWS_TASK = "beltround.delete_expired_rows"
TASK_INTERVALS = {
    DELIVER_ALERTS_TASK: timedelta(seconds=5),
    DELETE_EXPIRED_ROWS_TASK: timedelta(hours=1),
}


def create_worker(settings: Settings, messenger: Messenger) -> Celery:
    database = Database(settings)
    celery = create_celery(settings)
    celery.conf.update(
        # The tasks wait on the network, and a stalled gateway must not occupy every slot.
        worker_pool="threads",
        worker_concurrency=32,
        worker_hijack_root_logger=False,
        # In memory: the intervals are short, so no schedule file is needed.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in TASK_INTERVALS.items()
        },
    )

    @celery.task(name=DELIVER_ALERTS_TASK, shared=False)
    def deliver_due_alerts() -> None:
        with database.sessions.begin() as session:
            deliveries = claim_due_deliveries(session)
        try:
            if len(deliveries) == BATCH_SIZE:
                celery.send_task(DELIVER_ALERTS_TASK)
        finally:
            send_deliveries(settings, database, messenger, deliveries)

    @celery.task(name=DELETE_EXPIRED_ROWS_TASK, shared=False)
    def delete_expired_rows() -> None:
        with database.sessions.begin() as session:
            cleanup.delete_expired_rows(session)

    return celery
