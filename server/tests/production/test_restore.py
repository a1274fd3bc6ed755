import pytest

from beltround.sync.restore import skip_lost_numbers
from tests.support.idlers import get_bundle, log_fault


@pytest.fixture
def finish_restore(database):
    def finish_restore():
        with database.sessions.begin() as session:
            skip_lost_numbers(session)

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
