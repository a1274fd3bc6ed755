import json
from datetime import date, datetime

import pytest

from beltround.core.dates import get_site_date
from beltround.core.migrations import SERVER_DIRECTORY
from beltround.idlers.rules import calculate_service_life, find_date_error, get_roller_status

CASES = json.loads((SERVER_DIRECTORY.parent / "test" / "idlerRuleCases.json").read_text())


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", CASES[rule_name], ids=lambda case: case["name"])


def parse_dates(case, *names):
    return [case[name] and date.fromisoformat(case[name]) for name in names]


@parametrize_cases("serviceLife")
def test_service_life(case):
    dates = parse_dates(case, "installedAt", "replacedAt")
    service_life = calculate_service_life(*dates, case["ratedLifeDays"])
    assert service_life == (case["serviceDays"], case["premature"])


@parametrize_cases("replacementDate")
def test_replacement_date(case):
    assert (
        find_date_error(*parse_dates(case, "installedAt", "replacedAt", "today")) == case["error"]
    )


@parametrize_cases("siteDate")
def test_site_date(case):
    site_date = get_site_date(datetime.fromisoformat(case["instant"]), case["timezone"])
    assert site_date.isoformat() == case["date"]


@parametrize_cases("rollerStatus")
def test_roller_status(case):
    status = get_roller_status(
        has_open_fault=case["hasOpenFault"], has_replacement=case["hasReplacement"]
    )
    assert status == case["status"]
