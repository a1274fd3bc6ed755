"""Rules that the phone applies too. Both test suites read `test/idlerRuleCases.json`."""

from datetime import date
from typing import NamedTuple

from beltround.core.errors import ErrorCode
from beltround.idlers.models import RollerStatus


class ServiceLife(NamedTuple):
    service_days: int | None
    premature: bool


def calculate_service_life(
    installed_at: date | None, replaced_at: date, rated_life_days: int
) -> ServiceLife:
    if installed_at is None:
        return ServiceLife(service_days=None, premature=False)
    service_days = (replaced_at - installed_at).days
    return ServiceLife(service_days, premature=2 * service_days < rated_life_days)


def find_date_error(installed_at: date | None, replaced_at: date, today: date) -> ErrorCode | None:
    if installed_at is not None and replaced_at < installed_at:
        return ErrorCode.DATE_BEFORE_INSTALL
    return ErrorCode.DATE_IN_FUTURE if replaced_at > today else None


def get_roller_status(*, has_open_fault: bool, has_replacement: bool) -> RollerStatus:
    if has_open_fault:
        return RollerStatus.FAULTY
    return RollerStatus.REPLACED if has_replacement else RollerStatus.OK
