"""After a restore, ids and revisions no longer fit in 32 bits."""

from datetime import timedelta

import pytest

from beltround.core.database import Database
from beltround.core.migrations import upgrade_schema
from beltround.sync.restore import RESTORE_EPOCH, skip_lost_numbers
from dev.checklists import DAILY
from dev.databases import create_database_if_missing
from dev.isolated_site import create_isolated_site
from tests.support.analytics import read_dashboard
from tests.support.api import read_json, sign_in_as, start_client
from tests.support.environment import build_settings, reserve_database_url
from tests.support.idlers import get_bundle, log_fault, log_replacement
from tests.support.records import create_event
from tests.support.registers import import_register


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        settings = build_settings(database_url, tmp_path_factory.mktemp("media"))
        database = Database(settings)
        upgrade_schema(database.engine)
        database.engine.dispose()
        with start_client(settings) as client:
            yield client


@pytest.fixture
def admin(client):
    restored_at = RESTORE_EPOCH + timedelta(days=3650)
    with client.app.state.database.sessions.begin() as session:
        skip_lost_numbers(session, restored_at)
        site = create_isolated_site(session, DAILY)
        skip_lost_numbers(session, restored_at)
    return sign_in_as(client, site, "admin")


def test_critical_events_are_paged(admin):
    event_ids = [create_event(admin, "critical")["id"] for _ in range(2)]
    pages = admin.list_pages("/events", limit=1)
    assert [event["id"] for [event] in pages] == event_ids[::-1]


def test_replacement_reaches_the_incremental_bundle(admin):
    fault = log_fault(admin)
    log = log_replacement(admin, reason="fault", faultId=fault["id"])
    bundle = get_bundle(admin, sinceRevision=fault["revision"])
    assert [roller["id"] for roller in bundle["rollers"]] == [log["rollerId"]]


def test_replacement_reaches_the_heat_strip(admin):
    log_replacement(admin)
    [strip] = read_dashboard(admin, "idler-health", conveyorId=admin.site.conveyor_id)["heatStrips"]
    assert sum(section["replacementCount"] for section in strip["sections"]) == 1


def test_imported_rollers_are_counted(admin):
    path = f"/sites/{admin.site.site_id}/register"
    roller_count = read_json(admin.get(path))["rollerCount"]
    added_count = import_register(admin)["counts"]["roller"]["added"]
    assert read_json(admin.get(path))["rollerCount"] == roller_count + added_count > roller_count
