from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from beltround.sites.models import SiteModel
from beltround.sync.restore import RESTORE_EPOCH, skip_lost_numbers
from tests.support.idlers import get_bundle, log_fault


@pytest.fixture
def finish_restore(database):
    def finish_restore(hour=0):
        with database.sessions.begin() as session:
            skip_lost_numbers(session, RESTORE_EPOCH + timedelta(hours=hour))

    return finish_restore


def test_phone_with_a_lost_revision_gets_a_full_bundle(technician, finish_restore):
    lost_revision = get_bundle(technician)["revision"] + 1
    finish_restore()
    log_fault(technician)
    log_fault(technician)
    assert get_bundle(technician, sinceRevision=lost_revision)["isFull"]


def test_refresh_is_incremental_again_after_the_full_bundle(technician, finish_restore):
    finish_restore()
    revision = get_bundle(technician)["revision"]
    log_fault(technician)
    assert not get_bundle(technician, sinceRevision=revision)["isFull"]


def test_new_rollers_take_none_of_the_lost_ids(site, create_site, finish_restore):
    last_lost_id = max(site.roller_ids.values()) + 500_000
    finish_restore()
    assert min(create_site().roller_ids.values()) > last_lost_id


def test_second_restore_of_one_backup_gives_a_full_bundle_again(
    technician, site, finish_restore, run_sql
):
    backup_revision = get_bundle(technician)["revision"]
    finish_restore(hour=1)
    log_fault(technician)
    lost_revision = get_bundle(technician)["revision"]
    run_sql(update(SiteModel).filter_by(id=site.site_id).values(revision=backup_revision))
    finish_restore(hour=2)
    log_fault(technician)
    assert get_bundle(technician, sinceRevision=lost_revision)["isFull"]


def test_second_restore_of_one_backup_repeats_no_id(site, create_site, finish_restore, run_sql):
    finish_restore(hour=1)
    last_lost_id = max(create_site().roller_ids.values()) + 500_000
    run_sql(select(func.setval("rollers_id_seq", max(site.roller_ids.values()))))
    finish_restore(hour=2)
    assert min(create_site().roller_ids.values()) > last_lost_id
