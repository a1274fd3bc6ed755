from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, update
from sqlalchemy.exc import OperationalError

from beltround.alerts.delivery import MAX_ATTEMPT_COUNT, claim_due_deliveries, get_retry_delay
from beltround.alerts.models import AlertDeliveryModel, AlertRecipientModel
from tests.support.api import run_in_parallel
from tests.support.environment import find_unused_port, wait_until
from tests.support.idlers import build_fault
from tests.support.locks import hold_site_lock
from tests.support.records import create_event

MAKE_ALL_DUE = update(AlertDeliveryModel).values(next_attempt_at=func.now())


@pytest.fixture
def get_event(technician):
    """Raise a critical event; return a function that reads its current state."""
    event_id = create_event(technician, "critical")["id"]
    return lambda: technician.get(f"/events/{event_id}").json()


@pytest.fixture
def assert_each_contact_alerted_once(inbox, sms_gateway, contacts):
    def assert_each_contact_alerted_once():
        assert sorted(inbox.recipients) == sorted(contact.email for contact in contacts)
        assert sorted(sms_gateway.recipients) == sorted(contact.phone for contact in contacts)

    return assert_each_contact_alerted_once


@pytest.fixture(params=["email", "sms"])
def destination(request, inbox, sms_gateway, contacts):
    """A message server, and the first recipient's address on it."""
    if request.param == "email":
        return inbox, contacts[0].email
    return sms_gateway, contacts[0].phone


def get_progress(event):
    return event["alert"]["state"], event["alert"]["sentCount"], event["notifiedAt"] is not None


def test_sends_one_sms_and_one_email_per_recipient(
    get_event, deliver_alerts, assert_each_contact_alerted_once
):
    deliver_alerts()
    assert_each_contact_alerted_once()
    assert get_progress(get_event()) == ("sent", 8, True)


def test_corrective_event_sends_nothing(technician, deliver_alerts, inbox, sms_gateway):
    create_event(technician, "corrective")
    deliver_alerts()
    assert inbox.recipients == sms_gateway.recipients == []


def test_refusal_leaves_notified_at_empty(get_event, deliver_alerts, destination):
    server, address = destination
    server.refused_addresses.add(address)
    deliver_alerts()
    assert get_progress(get_event()) == ("pending", 7, False)


def test_refused_delivery_waits_for_its_backoff(get_event, deliver_alerts, destination):
    server, address = destination
    server.refused_addresses.add(address)
    deliver_alerts()
    server.refused_addresses.clear()
    deliver_alerts()
    assert address not in server.recipients


@pytest.mark.parametrize("failure", ["refused_addresses", "stalled_addresses"])
def test_retry_sends_only_the_failed_delivery(
    get_event, deliver_alerts, destination, run_sql, assert_each_contact_alerted_once, failure
):
    server, address = destination
    getattr(server, failure).add(address)
    deliver_alerts(alert_timeout_seconds=2)
    getattr(server, failure).clear()
    run_sql(MAKE_ALL_DUE)
    deliver_alerts()
    assert_each_contact_alerted_once()
    assert get_progress(get_event()) == ("sent", 8, True)


def test_stalled_address_delays_no_other(get_event, deliver_alerts, sms_gateway, contacts):
    sms_gateway.stalled_addresses.add(contacts[0].phone)
    with ThreadPoolExecutor() as executor:
        batch = executor.submit(deliver_alerts)
        wait_until(lambda: get_event()["alert"]["sentCount"] == 7)
        assert not batch.done()
        sms_gateway.is_stopping.set()


def test_accepted_email_counts_as_sent_when_quit_stalls(get_event, deliver_alerts, inbox):
    inbox.stalls_on_quit = True
    deliver_alerts()
    assert get_progress(get_event()) == ("sent", 8, True)


def test_recovers_after_both_servers_were_down(
    get_event, deliver_alerts, run_sql, assert_each_contact_alerted_once
):
    port = find_unused_port()
    deliver_alerts(smtp_port=port, sms_gateway_url=f"http://127.0.0.1:{port}")
    assert get_progress(get_event()) == ("pending", 0, False)
    run_sql(MAKE_ALL_DUE)
    deliver_alerts()
    assert_each_contact_alerted_once()


def test_parallel_workers_send_each_delivery_once(
    get_event, deliver_alerts, assert_each_contact_alerted_once
):
    run_in_parallel(*[deliver_alerts] * 4)
    assert_each_contact_alerted_once()


def test_claim_of_a_dead_worker_is_taken_over_when_it_lapses(
    get_event, deliver_alerts, database, run_sql
):
    with database.sessions.begin() as session:
        claim_due_deliveries(session)
    deliver_alerts()
    assert get_progress(get_event()) == ("pending", 0, False)
    run_sql(MAKE_ALL_DUE)
    deliver_alerts()
    assert get_progress(get_event()) == ("sent", 8, True)


@pytest.mark.parametrize("setting_name", ["smtp_host", "sms_gateway_url"])
def test_unconfigured_channel_shows_as_not_alerted(get_event, deliver_alerts, setting_name):
    deliver_alerts(**{setting_name: None})
    assert get_progress(get_event()) == ("not_alerted", 4, False)


def test_last_failed_attempt_shows_as_not_alerted(get_event, deliver_alerts, destination, run_sql):
    server, address = destination
    server.refused_addresses.add(address)
    run_sql(update(AlertDeliveryModel).values(attempt_count=MAX_ATTEMPT_COUNT - 1))
    deliver_alerts()
    assert get_progress(get_event()) == ("not_alerted", 7, False)


@pytest.mark.parametrize(
    "address", ["a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "no-domain"]
)
def test_malformed_address_reaches_nobody(
    technician, site, run_sql, deliver_alerts, inbox, address
):
    statement = update(AlertRecipientModel).where(AlertRecipientModel.site_id == site.site_id)
    run_sql(statement.values(email=address))
    create_event(technician, "critical")
    deliver_alerts()
    assert set(inbox.recipients) == {site.users[key].email for key in ("planner", "secondPlanner")}


def test_retry_delay_doubles_from_5_seconds_to_10_minutes():
    delays = [get_retry_delay(count).total_seconds() for count in (1, 2, 3, 8, MAX_ATTEMPT_COUNT)]
    assert delays == [5, 10, 20, 600, 600]


def test_success_is_recorded_after_a_database_outage(get_event, deliver_alerts, monkeypatch):
    errors = [OperationalError("UPDATE", None, ConnectionResetError())]

    def fail_once(*_arguments):
        if errors:
            raise errors.pop()

    monkeypatch.setattr("beltround.alerts.delivery.publish_event_change", fail_once)
    deliver_alerts()
    assert get_progress(get_event()) == ("sent", 8, True)


def test_critical_fault_sent_during_an_import_is_alerted_once_after_its_retry(
    technician, site, database, deliver_alerts, assert_each_contact_alerted_once
):
    fault = build_fault(site, severity="critical")
    with hold_site_lock(database, site):
        assert technician.post("/faults", fault).status_code == 503
    assert technician.post("/faults", fault).status_code == 201
    deliver_alerts()
    assert_each_contact_alerted_once()


def test_critical_inspection_is_alerted_while_an_import_runs(
    technician, site, database, deliver_alerts, assert_each_contact_alerted_once
):
    with hold_site_lock(database, site):
        create_event(technician, "critical")
        deliver_alerts()
    assert_each_contact_alerted_once()
