from beltround.events.models import EventModel
from tests.support.analytics import build_change_out, read_dashboard, replace_roller
from tests.support.api import assert_problem, read_json, run_in_parallel
from tests.support.idlers import ROLLER_KEY, get_past_date, get_roller, list_history, log_fault
from tests.support.locks import start_blocked_request

ROLLER_KEYS = (ROLLER_KEY, "C-0002 left")


def post_change_out(author, body):
    return author.post(f"/sites/{author.site.site_id}/change-outs", body)


def test_replaces_every_roller_on_the_given_day(planner, site):
    body = build_change_out(site, ROLLER_KEYS, replaced_at=get_past_date(2))
    assert read_json(post_change_out(planner, body)) == {"replacedCount": 2, "conflictCount": 0}
    assert {get_roller(planner, key)["installedAt"] for key in ROLLER_KEYS} == {get_past_date(2)}


def test_resolves_the_listed_fault_and_closes_its_event(planner, site):
    fault = log_fault(planner)
    post_change_out(planner, build_change_out(site, resolvedFaultIds=[fault["id"]]))
    assert read_dashboard(planner, "change-out-list")["items"] == []
    assert [event["status"] for event in planner.list_items("/events")] == ["closed"]


def test_fault_that_the_list_did_not_show_stays_open(planner, site):
    body = build_change_out(site, resolvedFaultIds=[log_fault(planner)["id"]])
    later_fault = log_fault(planner)
    post_change_out(planner, body)
    [item] = read_dashboard(planner, "change-out-list")["items"]
    assert [fault["id"] for fault in item["faults"]] == [later_fault["id"]]


def test_roller_without_a_fault_is_preventive(planner, site):
    post_change_out(planner, build_change_out(site))
    assert [log["reason"] for log in list_history(planner)] == ["preventive"]


def test_parallel_resends_store_each_replacement_once(planner, site):
    body = build_change_out(site, ROLLER_KEYS)
    responses = run_in_parallel(*[lambda: post_change_out(planner, body)] * 4)
    assert [read_json(response)["replacedCount"] for response in responses] == [2] * 4
    assert [len(list_history(planner, key)) for key in ROLLER_KEYS] == [1, 1]


def test_does_not_deadlock_with_a_bulk_close(planner, site, database):
    body = build_change_out(site, ROLLER_KEYS)
    for roller_key, roller in reversed(list(zip(ROLLER_KEYS, body["rollers"], strict=True))):
        roller["resolvedFaultIds"] = [log_fault(planner, roller_key)["id"]]
    first_id, second_id = sorted(int(event["id"]) for event in planner.list_items("/events"))
    with database.sessions() as session:
        session.get_one(EventModel, first_id, with_for_update=True)
        with start_blocked_request(session, lambda: post_change_out(planner, body)) as change_out:
            session.get_one(EventModel, second_id, with_for_update={"nowait": True})
    assert read_json(change_out.result())["replacedCount"] == 2


def test_roller_replaced_meanwhile_is_a_conflict(planner, technician, site):
    body = build_change_out(site, ROLLER_KEYS)
    replace_roller(technician, age_days=1)
    assert read_json(post_change_out(planner, body)) == {"replacedCount": 1, "conflictCount": 1}
    assert get_roller(planner)["installedAt"] == get_past_date(1)


def test_invalid_date_names_the_roller_and_stores_nothing(planner, site):
    body = build_change_out(site, ROLLER_KEYS, replaced_at=get_past_date(10))
    body["rollers"][1]["previousInstalledAt"] = get_past_date(5)
    problem = assert_problem(post_change_out(planner, body), 422, "date_before_install")
    assert "CV-101 C-0002 left" in problem["detail"]
    assert list_history(planner) == []


def test_rejects_a_future_date(planner, site):
    body = build_change_out(site, replaced_at=get_past_date(-1))
    assert_problem(post_change_out(planner, body), 422, "date_in_future")


def test_rejects_a_roller_listed_twice(planner, site):
    body = build_change_out(site, [ROLLER_KEY] * 2)
    assert_problem(post_change_out(planner, body), 422, "invalid_input")


def test_rejects_a_roller_of_another_site(planner, other_site):
    assert_problem(post_change_out(planner, build_change_out(other_site)), 404, "not_found")


def test_rejects_more_than_1000_rollers(planner, site):
    response = post_change_out(planner, build_change_out(site, [ROLLER_KEY] * 1001))
    assert "1000" in assert_problem(response, 422, "invalid_input")["detail"]
