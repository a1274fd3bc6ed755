"""Wakes a worker after a transaction that created deliveries."""

import logging
from concurrent.futures import ThreadPoolExecutor
from threading import Event

from celery import Celery
from sqlalchemy import event
from sqlalchemy.orm import Session

from beltround.core.database import Database

logger = logging.getLogger(__name__)

DELIVER_ALERTS_TASK = "beltround.deliver_due_alerts"

_HAS_DELIVERIES_KEY = "has_new_deliveries"


def enqueue_after_commit(session: Session) -> None:
    session.info[_HAS_DELIVERIES_KEY] = True


class AlertQueue:
    """Publishes from its own thread, so a slow or absent broker never delays a request.

    A lost message only delays the alerts until beat's next run.
    """

    def __init__(self, celery: Celery, database: Database) -> None:
        self._celery = celery
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="alert-queue")
        self._is_publish_waiting = Event()
        event.listen(database.sessions, "after_commit", self._handle_commit)

    def close(self) -> None:
        self._executor.shutdown()
        self._celery.close()

    def _handle_commit(self, session: Session) -> None:
        # The task takes every due delivery, so a message that is waiting covers this commit too.
        if session.info.pop(_HAS_DELIVERIES_KEY, False) and not self._is_publish_waiting.is_set():
            self._is_publish_waiting.set()
            self._executor.submit(self._publish_task)

    def _publish_task(self) -> None:
        self._is_publish_waiting.clear()
        try:
            self._celery.send_task(DELIVER_ALERTS_TASK)
        except Exception as error:
            logger.warning("Could not enqueue %s: %s", DELIVER_ALERTS_TASK, error)
