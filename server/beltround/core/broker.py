"""The Celery configuration that the API and the worker share."""

from celery import Celery

from beltround.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 2


def create_celery(settings: Settings) -> Celery:
    celery = Celery("beltround", broker=settings.broker_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_timeout=BROKER_TIMEOUT_SECONDS,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
    )
    return celery
