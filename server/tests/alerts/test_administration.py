"""Editing recipients, test alerts and the delivery status that the portal shows."""

import pytest

from tests.support.api import assert_problem, read_json
from tests.support.records import create_event


@pytest.fixture
def recipients_path(site):
    return f"/sites/{site.site_id}/alert-recipients"


@pytest.fixture
def run_alert_test(admin, site, deliver_alerts):
    def run_alert_test(recipient=None, **changed_settings):
        response = admin.post(f"/sites/{site.site_id}/alert-tests", {"recipient": recipient})
        deliver_alerts(**changed_settings)
        return admin.get(f"/alert-tests/{read_json(response, 201)['id']}").json()["deliveries"]

    return run_alert_test


def find_delivery(deliveries, address):
    return next(delivery for delivery in deliveries if delivery["address"] == address)


def test_new_recipient_is_alerted(admin, technician, recipients_path, deliver_alerts, sms_gateway):
    admin.post(recipients_path, {"name": "Gatehouse", "phone": "0491 570 156"})
    create_event(technician, "critical")
    deliver_alerts()
    assert "+61491570156" in sms_gateway.recipients


def test_recipient_needs_a_phone_or_an_email(admin, recipients_path):
    response = admin.post(recipients_path, {"name": "Gatehouse", "phone": " ", "email": ""})
    assert_problem(response, 422, "invalid_input")


def test_edit_can_remove_one_channel(admin, recipients_path):
    recipient = admin.list_items(recipients_path)[0]
    admin.put(f"/alert-recipients/{recipient['id']}", recipient | {"email": None})
    assert admin.list_items(recipients_path)[0] == recipient | {"email": None}


def test_removed_recipient_stays_in_past_deliveries(admin, technician, recipients_path):
    event = create_event(technician, "critical")
    admin.delete(f"/alert-recipients/{admin.list_items(recipients_path)[0]['id']}")
    assert len(admin.list_items(recipients_path)) == 3
    assert len(admin.list_items(f"/events/{event['id']}/deliveries")) == 8


def test_alert_test_reaches_every_recipient(run_alert_test, contacts, inbox, sms_gateway):
    assert {delivery["status"] for delivery in run_alert_test()} == {"sent"}
    assert sorted(inbox.recipients) == sorted(contact.email for contact in contacts)
    assert sms_gateway.requests[0].fields["body"].startswith("Beltround TEST")


def test_alert_test_can_go_to_one_recipient(run_alert_test, planner, inbox):
    run_alert_test({"source": "planner", "id": str(planner.user.id)})
    assert inbox.recipients == [planner.user.email]


def test_alert_test_reports_a_refused_address_after_one_attempt(run_alert_test, contacts, inbox):
    inbox.refused_addresses.add(contacts[0].email)
    delivery = find_delivery(run_alert_test(), contacts[0].email)
    assert (delivery["status"], delivery["failureReason"]) == ("failed", "address_refused")


def test_alert_test_reports_a_timeout(run_alert_test, contacts, sms_gateway):
    sms_gateway.stalled_addresses.add(contacts[0].phone)
    delivery = find_delivery(run_alert_test(alert_timeout_seconds=0.5), contacts[0].phone)
    assert delivery["failureReason"] == "timeout"


def test_alert_test_reports_a_channel_that_is_not_configured(run_alert_test, contacts):
    delivery = find_delivery(run_alert_test(sms_gateway_url=None), contacts[0].phone)
    assert delivery["status"] == "not_configured"


def test_alert_test_needs_a_recipient(admin):
    site = admin.post("/sites", {"name": "New", "timezone": "UTC"}).json()
    assert_problem(admin.post(f"/sites/{site['id']}/alert-tests", {}), 409, "no_recipients")


def test_event_shows_a_delivery_that_is_being_retried(
    technician, planner, contacts, deliver_alerts, sms_gateway
):
    sms_gateway.refused_addresses.add(contacts[0].phone)
    event = create_event(technician, "critical")
    deliver_alerts()
    deliveries = planner.list_items(f"/events/{event['id']}/deliveries")
    delivery = find_delivery(deliveries, contacts[0].phone)
    assert (delivery["status"], delivery["failureReason"]) == ("pending", "message_refused")
