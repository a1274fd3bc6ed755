"""The Celery worker and beat, on Celery's in-memory broker."""

from contextlib import contextmanager

import pytest
from celery.beat import Scheduler
from celery.contrib.testing.worker import start_worker

from beltround.alerts.delivery import BATCH_SIZE
from beltround.alerts.messenger import create_messenger
from beltround.alerts.queue import DELIVER_ALERTS_TASK
from beltround.worker import create_worker
from tests.support.api import sign_in_as, start_client
from tests.support.environment import find_unused_port, wait_until
from tests.support.records import create_event


@pytest.fixture
def celery(worker_settings):
    return create_worker(worker_settings, create_messenger(worker_settings))


@contextmanager
def run_worker(celery):
    celery.conf.broker_transport_options = {"polling_interval": 0.02}
    celery.control.purge()
    with start_worker(celery, perform_ping_check=False):
        yield


def run_beat_once(celery):
    scheduler = Scheduler(celery)
    scheduler.apply_entry(scheduler.schedule[DELIVER_ALERTS_TASK])


def wait_for_alerts(reader):
    """Return the reader's events once all of their alerts are sent."""
    wait_until(lambda: all(event["notifiedAt"] for event in reader.list_items("/me/events")))
    return reader.list_items("/me/events")


def create_events_without_broker(settings, site, event_count):
    with start_client(settings, broker_url=f"redis://127.0.0.1:{find_unused_port()}") as client:
        technician = sign_in_as(client, site, "technician")
        for _ in range(event_count):
            create_event(technician, "critical")


def test_commit_wakes_the_worker_without_beat(celery, technician, inbox):
    with run_worker(celery):
        create_event(technician, "critical")
        wait_for_alerts(technician)
    assert len(inbox.messages) == 4


def test_record_accepted_while_the_broker_is_down_alerts_afterwards(
    celery, settings, site, technician
):
    create_events_without_broker(settings, site, 1)
    with run_worker(celery):
        run_beat_once(celery)
        [event] = wait_for_alerts(technician)
    assert event["alert"]["sentCount"] == 8


def test_one_run_drains_a_backlog_of_several_batches(celery, settings, site, technician, inbox):
    event_count = BATCH_SIZE // 2
    create_events_without_broker(settings, site, event_count)
    with run_worker(celery):
        run_beat_once(celery)
        wait_for_alerts(technician)
    assert len(inbox.messages) == event_count * 4
