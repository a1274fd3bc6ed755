from base64 import urlsafe_b64encode

import pytest

from tests.support.api import assert_problem
from tests.support.idlers import ROLLER_KEY, log_fault
from tests.support.records import submit_inspection

INVALID_KEYS = [
    b"{}",
    b'["2026-01-08T00:00:00Z"]',
    b'["0001-01-01T00:00:00+10:00","1"]',
    b'["2026-01-08T00:00:00Z","99999999999999999999"]',
    b'["\\u0000","1"]',
]
INVALID_CURSORS = ["x", "é", "\x00", *(urlsafe_b64encode(key).decode() for key in INVALID_KEYS)]


@pytest.mark.parametrize("path", ["/events", "/me/inspections", "/sites/{}/alert-recipients"])
@pytest.mark.parametrize("cursor", INVALID_CURSORS)
def test_rejects_invalid_cursor(admin, site, path, cursor):
    assert_problem(admin.get(path.format(site.site_id), cursor=cursor), 422, "invalid_cursor")


@pytest.mark.parametrize(
    "params",
    [{"limit": 0}, {"limit": 201}, {"siteId": "abc"}, {"siteId": "9" * 30}, {"status": "done"}],
)
def test_rejects_invalid_list_parameter(planner, params):
    assert_problem(planner.get("/events", **params), 422, "invalid_input")


def test_empty_list_has_no_cursor(planner):
    assert planner.get("/events").json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    "path",
    [
        "/events",
        "/me/inspections",
        "/rollers/{roller_id}/history",
        "/sites/{site_id}/alert-recipients",
        "/sites/{site_id}/stations",
    ],
)
def test_pages_add_up_to_the_whole_list(admin, site, path):
    for _ in range(2):
        submit_inspection(admin)
        log_fault(admin)
    path = path.format(site_id=site.site_id, roller_id=site.roller_ids[ROLLER_KEY])
    assert [item for [item] in admin.list_pages(path, limit=1)] == admin.list_items(path)
