import pytest
from sqlalchemy import update

from beltround.events.models import EventModel
from beltround.sites.models import ConveyorModel
from tests.support.environment import PUBLIC_URL
from tests.support.idlers import get_roller, log_fault
from tests.support.records import create_event


@pytest.fixture
def deliver_event(technician, run_sql, deliver_alerts):
    def deliver_event(**event_values):
        event = create_event(technician, "critical", comment="Smoke at the tail")
        if event_values:
            run_sql(
                update(EventModel).where(EventModel.id == int(event["id"])).values(event_values)
            )
        deliver_alerts()
        return f"{PUBLIC_URL}/portal/events/{event['id']}"

    return deliver_event


def get_body(inbox, subtype):
    return inbox.messages[0].get_body(subtype).get_content()


def test_sms_says_what_where_and_who(deliver_event, sms_gateway):
    event_url = deliver_event()
    assert sms_gateway.requests[0].fields["body"] == (
        "Beltround CRITICAL: Belt tracking: Rubbing on structure. CV-101, Test Site. "
        f"Logged by Test Technician. {event_url}"
    )


def test_long_title_is_shortened_and_keeps_the_link(deliver_event, sms_gateway):
    event_url = deliver_event(title="x" * 1000)
    body = sms_gateway.requests[0].fields["body"]
    assert len(body) < 300
    assert body.endswith(event_url)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_says_what_where_and_who(deliver_event, inbox, subtype):
    event_url = deliver_event()
    expected_texts = [
        "Belt tracking: Rubbing on structure",
        "Smoke at the tail",
        "CV-101 · Primary crusher discharge",
        "Test Technician · 8 Jan 2026, 08:30 site time",
        event_url,
    ]
    assert [text for text in expected_texts if text not in get_body(inbox, subtype)] == []


def test_email_omits_a_conveyor_name_that_repeats_the_code(deliver_event, inbox, site, run_sql):
    run_sql(update(ConveyorModel).where(ConveyorModel.id == site.conveyor_id).values(name="CV-101"))
    deliver_event()
    assert "Conveyor: CV-101" in get_body(inbox, "plain").splitlines()


def test_markup_stays_text(deliver_event, inbox):
    deliver_event(title="<b>Hot</b>", comment="<script>{{ 7 * 7 }}</script>")
    assert "&lt;b&gt;Hot&lt;/b&gt;" in get_body(inbox, "html")
    assert "&lt;script&gt;{{ 7 * 7 }}" in get_body(inbox, "html")
    assert "<script>{{ 7 * 7 }}</script>" in get_body(inbox, "plain")


@pytest.mark.parametrize(
    "title",
    [
        "Hot\r\nBcc: other@example.com",
        "Hot\u2028Bcc: other@example.com",
        "=?utf-8?q?Hot=0D=0ABcc:_other@example.com?=",
    ],
)
def test_title_cannot_add_a_header(deliver_event, inbox, contacts, title):
    deliver_event(title=title)
    assert sorted(inbox.recipients) == sorted(contact.email for contact in contacts)
    assert inbox.messages[0]["Bcc"] is None
    assert "other@example.com" in inbox.messages[0]["Subject"]


def test_subject_keeps_non_ascii_text(deliver_event, inbox):
    deliver_event(title="Protección dañada 🔥")
    assert inbox.messages[0]["Subject"] == "Critical: Protección dañada 🔥 (CV-101, Test Site)"


def test_fault_alert_names_the_station_and_chainage(technician, deliver_alerts, sms_gateway, inbox):
    log_fault(technician, severity="critical")
    deliver_alerts()
    expected_text = "Centre roller seized. CV-101, C-0001 (carry) at 1.2 m, Test Site."
    assert expected_text in sms_gateway.requests[0].fields["body"]
    assert "Station: C-0001 (carry) at 1.2 m" in get_body(inbox, "plain")
    assert "Roller: Centre · RS-152-530-6306" in get_body(inbox, "plain")


def test_alert_names_the_station_of_an_answer(technician, deliver_alerts, sms_gateway, inbox):
    create_event(technician, "critical", stationId=get_roller(technician)["stationId"])
    deliver_alerts()
    assert "CV-101, C-0001 (carry) at 1.2 m" in sms_gateway.requests[0].fields["body"]
    assert "Station: C-0001 (carry) at 1.2 m" in get_body(inbox, "plain")
