import pytest
from sqlalchemy import func, update

from beltround.idlers.log_models import FaultModel
from tests.support.analytics import read_dashboard
from tests.support.idlers import ROLLER_KEY, log_clearance, log_fault


def test_counts_fault_types_most_frequent_first(planner):
    for fault_type in ("noisy", "seized", "seized"):
        log_fault(planner, type=fault_type)
    assert read_dashboard(planner, "idler-health")["faultTypes"] == [
        {"type": "seized", "faultCount": 2},
        {"type": "noisy", "faultCount": 1},
    ]


@pytest.mark.parametrize(("received_at", "expected_count"), [("15:59Z", 0), ("16:00Z", 1)])
def test_period_starts_at_midnight_in_the_site_timezone(
    planner, run_sql, received_at, expected_count
):
    is_fault = FaultModel.id == log_fault(planner)["id"]
    run_sql(update(FaultModel).where(is_fault).values(received_at=f"2026-01-07T{received_at}"))
    health = read_dashboard(planner, "idler-health", **{"from": "2026-01-08"})
    assert len(health["faultTypes"]) == expected_count


def test_counts_only_open_faults_by_severity(planner):
    log_fault(planner, severity="critical")
    log_fault(planner, severity="minor")
    log_clearance(planner, faultId=log_fault(planner)["id"])
    expected = {"total": 2, "critical": 1, "needsRepair": 0, "minor": 1}
    assert read_dashboard(planner, "idler-health")["openFaults"] == expected


def test_fault_of_an_archived_roller_is_not_counted_as_open(planner, update_roller):
    log_fault(planner)
    update_roller(ROLLER_KEY, archived_at=func.now())
    assert read_dashboard(planner, "idler-health")["openFaults"]["total"] == 0


def test_lists_the_open_faults(planner):
    open_fault = log_fault(planner)
    log_clearance(planner, faultId=log_fault(planner)["id"])
    page = read_dashboard(planner, "idler-health/faults", openOnly=True)
    assert [row["id"] for row in page["items"]] == [open_fault["id"]]


def test_lists_the_faults_of_one_type(planner):
    noisy_fault = log_fault(planner, type="noisy")
    log_fault(planner)
    page = read_dashboard(planner, "idler-health/faults", type="noisy")
    assert [row["id"] for row in page["items"]] == [noisy_fault["id"]]
