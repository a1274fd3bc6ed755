import json
from collections import Counter

from sqlalchemy import select
from websockets.sync.client import connect

from beltround.alerts.models import AlertDeliveryModel
from beltround.events.models import EventModel, EventPriority
from beltround.idlers.log_models import FaultModel, ReplacementModel
from beltround.inspections.models import InspectionModel
from tests.fault_injection.clients import PHOTO
from tests.fault_injection.stack import HOST
from tests.support.oauth import sign_in_over_http
from tests.support.records import submit_inspection

# Killing one of these can lose the fact that a message was handed over.
PARTS_THAT_HAND_OVER = {"worker", "smtp"}


def select_site_rows(column, outcome):
    return select(column).where(column.class_.site_id == outcome.site.site_id)


def test_each_accepted_record_is_stored_once(outcome, run_sql):
    stored_ids = [
        str(record_id)
        for model in (InspectionModel, FaultModel, ReplacementModel)
        for record_id in run_sql(select_site_rows(model.id, outcome))
    ]
    assert sorted(stored_ids) == sorted(record.body["id"] for record in outcome.records)


def test_each_finding_raises_one_event(outcome, run_sql):
    source_ids = run_sql(select_site_rows(EventModel.source_id, outcome))
    expected_counts = Counter({record.body["id"]: record.event_count for record in outcome.records})
    assert Counter(map(str, source_ids)) == expected_counts


def test_each_photo_is_intact(outcome):
    photo_ids = [photo_id for record in outcome.records for photo_id in record.photo_ids]
    assert {outcome.technician.get(f"/photos/{item}").content for item in photo_ids} == {PHOTO}


def test_outage_causes_no_internal_error(outcome):
    assert outcome.statuses <= {200, 201, 503}


def test_each_critical_record_alerts_every_address(outcome, run_sql):
    site = outcome.site
    critical_ids = [record.body["id"] for record in outcome.records if record.is_critical]
    event_ids = run_sql(select(EventModel.id).where(EventModel.source_id.in_(critical_ids)))
    contacts = [*site.recipients, site.users["planner"], site.users["secondPlanner"]]
    addresses = [address for contact in contacts for address in (contact.phone, contact.email)]
    assert event_ids
    assert set(outcome.message_counts) == {(item, to) for item in event_ids for to in addresses}


def test_each_critical_event_is_notified_within_a_minute(outcome, run_sql):
    delays = run_sql(
        select(EventModel.notified_at - EventModel.created_at).where(
            EventModel.site_id == outcome.site.site_id,
            EventModel.priority == EventPriority.CRITICAL,
        )
    )
    assert max(delay.total_seconds() for delay in delays) < 60


def test_alert_repeats_only_when_its_handover_was_interrupted(outcome, database):
    with database.sessions() as session:
        retried_deliveries = session.execute(
            select(AlertDeliveryModel.event_id, AlertDeliveryModel.address).where(
                AlertDeliveryModel.attempt_count > 1
            )
        )
        repeatable = set(retried_deliveries) if outcome.part in PARTS_THAT_HAND_OVER else set()
    for message, count in outcome.message_counts.items():
        assert count <= (2 if message in repeatable else 1), message


def test_live_updates_resume(outcome, stack, site):
    technician = sign_in_over_http(outcome.technician.client, site, "technician")
    with connect(f"ws://{HOST}:{stack.api_port}/ws", proxy=None) as websocket:
        websocket.send(json.dumps({"token": technician.token}))
        assert json.loads(websocket.recv(timeout=10)) == {"type": "ready"}
        inspection = submit_inspection(technician)
        assert json.loads(websocket.recv(timeout=10))["ids"] == [inspection["id"]]
