from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import update

from beltround.idlers.log_models import FaultModel
from beltround.idlers.models import IdlerStationModel, PartModel, RollerModel
from beltround.inspection_templates.service import retire_template
from beltround.sites.models import ConveyorModel
from beltround.sync import service
from beltround.sync.schemas import SiteBundle
from tests.support.administration import change_template
from tests.support.api import run_in_parallel
from tests.support.idlers import (
    ROLLER_KEY,
    get_bundle,
    get_roller,
    log_clearance,
    log_fault,
    log_replacement,
    set_archived,
)


@pytest.fixture
def initial_bundle(technician):
    return get_bundle(technician)


@pytest.fixture
def get_changes(technician, initial_bundle):
    return partial(get_bundle, technician, sinceRevision=initial_bundle["revision"])


def list_ids(rows):
    return [row["id"] for row in rows]


def test_matches_its_documented_schema(technician):
    log_clearance(technician, faultId=log_fault(technician)["id"])
    log_replacement(technician, newPartNumber='Ø "152" \\ 🔥')
    bundle = get_bundle(technician)
    assert SiteBundle.model_validate(bundle).model_dump(mode="json") == bundle


def test_holds_only_the_idlers_of_the_site(other_site, site, initial_bundle):
    assert set(list_ids(initial_bundle["rollers"])) == set(map(str, site.roller_ids.values()))
    assert (len(initial_bundle["stations"]), len(initial_bundle["catalogue"])) == (7, 6)


def test_holds_no_rows_when_nothing_changed(get_changes):
    changes = get_changes()
    assert not changes["isFull"]
    assert [name for name, rows in changes.items() if isinstance(rows, list) and rows] == []


def test_one_replaced_roller_costs_2_kb_or_less(technician, site, initial_bundle):
    log = log_replacement(technician)
    path = f"/sites/{site.site_id}/bundle"
    response = technician.get(path, sinceRevision=initial_bundle["revision"])
    assert list_ids(response.json()["rollers"]) == [log["rollerId"]]
    assert list_ids(response.json()["replacements"]) == [log["id"]]
    assert len(response.content) <= 2048


def test_sends_a_fault_again_when_it_is_resolved(technician):
    fault = log_fault(technician)
    log_clearance(technician, faultId=fault["id"])
    [changed_fault] = get_bundle(technician, sinceRevision=fault["revision"])["faults"]
    assert changed_fault["resolvedAt"] is not None


def test_reports_an_archived_roller_as_deleted(site, database, get_changes):
    set_archived(database, site, RollerModel, site.roller_ids[ROLLER_KEY])
    changes = get_changes()
    assert changes["deletedIds"]["rollers"] == [str(site.roller_ids[ROLLER_KEY])]
    assert changes["rollers"] == []


def test_reports_the_rollers_of_an_archived_station(technician, site, database, get_changes):
    station_id = get_roller(technician)["stationId"]
    set_archived(database, site, IdlerStationModel, station_id)
    deleted_ids = get_changes()["deletedIds"]
    assert (deleted_ids["stations"], len(deleted_ids["rollers"])) == ([station_id], 3)


def test_reports_an_archived_part(site, database, initial_bundle, get_changes):
    part_id = initial_bundle["catalogue"][0]["id"]
    set_archived(database, site, PartModel, part_id)
    assert get_changes()["deletedIds"]["catalogue"] == [part_id]


def test_reports_a_retired_template(site, database, get_changes):
    change_template(database, site, retire_template)
    assert get_changes()["deletedIds"]["templates"] == [str(site.template_id)]


@pytest.mark.parametrize("name", ["conveyors", "templates", "stations", "rollers"])
def test_rows_leave_and_return_with_their_conveyor(
    site, database, initial_bundle, get_changes, name
):
    set_archived(database, site, ConveyorModel, site.conveyor_id)
    archived = get_changes()
    set_archived(database, site, ConveyorModel, site.conveyor_id, is_archived=False)
    assert set(archived["deletedIds"][name]) == set(list_ids(initial_bundle[name]))
    assert get_changes(sinceRevision=archived["revision"])[name] == initial_bundle[name]


def test_is_full_for_a_revision_that_the_site_has_not_reached(technician, initial_bundle):
    assert get_bundle(technician, sinceRevision=initial_bundle["revision"] + 1) == initial_bundle


def test_keeps_old_faults_only_while_they_are_open(technician, run_sql):
    open_fault, cleared_fault = log_fault(technician), log_fault(technician)
    log_clearance(technician, faultId=cleared_fault["id"])
    is_logged = FaultModel.id.in_([UUID(open_fault["id"]), UUID(cleared_fault["id"])])
    received_at = datetime.now(UTC) - timedelta(days=181)
    run_sql(update(FaultModel).where(is_logged).values(received_at=received_at))
    assert list_ids(get_bundle(technician)["faults"]) == [open_fault["id"]]


def test_limits_recent_logs_to_the_newest(technician, monkeypatch):
    monkeypatch.setattr(service, "MAX_RECENT_LOG_COUNT", 2)
    logs = [log_clearance(technician) for _ in range(3)]
    assert get_bundle(technician)["faultClearances"] == logs[1:]


def test_loses_no_row_under_concurrent_writes(technician, site, initial_bundle):
    logged_ids, received_ids = set(), set()
    roller_keys = list(site.roller_ids)[:6]
    finished_keys = []

    def write_faults(roller_key):
        try:
            logged_ids.update([log_fault(technician, roller_key)["id"] for _ in range(8)])
        finally:
            finished_keys.append(roller_key)

    def read_changes():
        revision, is_last_read = initial_bundle["revision"], False
        while not is_last_read:
            is_last_read = len(finished_keys) == len(roller_keys)
            changes = get_bundle(technician, sinceRevision=revision)
            received_ids.update(list_ids(changes["faults"]))
            revision = changes["revision"]

    run_in_parallel(read_changes, *[partial(write_faults, key) for key in roller_keys])
    assert len(logged_ids) == 48
    assert received_ids == logged_ids
