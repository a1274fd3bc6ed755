"""Each part is killed once, with SIGKILL, while the clients upload to a site of their own."""

import re
import time
from collections import Counter
from dataclasses import dataclass

import httpx
import pytest
from sqlalchemy import exists, select

from beltround.alerts.models import AlertDeliveryModel, DeliveryStatus
from dev.checklists import DAILY
from dev.isolated_site import IsolatedSite, create_isolated_site
from tests.fault_injection.clients import CLIENT_COUNT, Clients, Record
from tests.fault_injection.stack import HOST, run_stack
from tests.support.api import UserClient
from tests.support.environment import wait_until
from tests.support.oauth import sign_in_over_http

PARTS = ["api_worker", "api", "worker", "beat", "redis", "postgresql", "smtp"]
OUTAGE_SECONDS = 3
ALERT_TIMEOUT_SECONDS = 90
IS_PENDING = AlertDeliveryModel.status == DeliveryStatus.PENDING


@dataclass(frozen=True)
class Outcome:
    part: str
    site: IsolatedSite
    technician: UserClient
    records: list[Record]
    statuses: set[int]
    message_counts: Counter
    """Received messages, by event id and address."""


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    with run_stack(tmp_path_factory.mktemp("stack")) as stack:
        yield stack


@pytest.fixture(scope="session")
def database(stack):
    return stack.database


@pytest.fixture(scope="session", params=PARTS)
def outcome(stack, request):
    with stack.database.sessions.begin() as session:
        site = create_isolated_site(session, DAILY)
    api_url = f"http://{HOST}:{stack.api_port}"
    with httpx.Client(base_url=api_url, trust_env=False) as client:
        technician = sign_in_over_http(client, site, "technician")
        clients = Clients(api_url, site, technician.headers)
        with clients.run():
            wait_for_records(clients)
            is_being_sent = [IS_PENDING, AlertDeliveryModel.attempt_count > 0]
            wait_until(lambda: has_delivery(stack, *is_being_sent))
            kill_and_restart(stack, request.param)
            wait_for_records(clients)
        wait_until(lambda: not has_delivery(stack, IS_PENDING), ALERT_TIMEOUT_SECONDS)
        records, message_counts = clients.accepted_records, count_new_messages(stack)
        yield Outcome(request.param, site, technician, records, clients.statuses, message_counts)


def wait_for_records(clients):
    expected_count = len(clients.accepted_records) + 4 * CLIENT_COUNT
    wait_until(lambda: len(clients.accepted_records) >= expected_count, timeout_seconds=60)


def has_delivery(stack, *conditions):
    with stack.database.sessions() as session:
        return session.scalar(select(exists().where(*conditions)))


def kill_and_restart(stack, part):
    if part == "api_worker":
        # uvicorn replaces it. The other child is multiprocessing's resource tracker.
        children = stack.processes["api"].list_children()
        next(child for child in children if "--multiprocessing-fork" in child.cmdline()).kill()
        time.sleep(OUTAGE_SECONDS)
        return
    stack.processes[part].kill()
    time.sleep(OUTAGE_SECONDS)
    stack.processes[part].start()
    stack.database.engine.dispose()


def count_new_messages(stack):
    """Take the messages out of the mailbox and the gateway."""
    messages = [(sms.fields["to"], sms.fields["body"]) for sms in stack.sms_gateway.requests]
    for email in stack.mailbox:
        messages.append((email["To"], email.get_payload(0).get_payload(decode=True).decode()))
    stack.sms_gateway.requests.clear()
    stack.mailbox.clear()
    return Counter((int(re.search(r"/events/(\d+)", text)[1]), to) for to, text in messages)
