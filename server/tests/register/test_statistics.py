"""PostgreSQL plans with the size of a large register as soon as it is stored."""

from sqlalchemy import text

from dev.bench.registers import generate_register_csv
from tests.support.registers import RANGE, import_register


def estimate_roller_count(run_sql, site):
    query = f"EXPLAIN (FORMAT JSON) SELECT FROM rollers WHERE site_id = {site.site_id}"
    [[explanation]] = run_sql(text(query))
    return explanation["Plan"]["Plan Rows"]


def test_estimate_includes_an_import(admin, site, run_sql):
    import_register(admin, generate_register_csv(3000))
    assert estimate_roller_count(run_sql, site) > 2000


def test_estimate_includes_a_range(admin, site, run_sql):
    body = RANGE | {"firstCode": "C-1001", "lastCode": "C-2000"}
    assert admin.post(f"/conveyors/{site.conveyor_id}/station-ranges", body).is_success
    assert estimate_roller_count(run_sql, site) > 2000
