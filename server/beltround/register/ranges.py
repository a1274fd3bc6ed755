"""Generates evenly spaced, consecutively numbered stations."""

import re

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode
from beltround.register.schemas import (
    MAX_CHAINAGE,
    StationInput,
    StationRangeCreate,
    StationRangeSummary,
)
from beltround.register.stations import insert_stations, require_unused_codes
from beltround.sites.conveyors import get_conveyor

MAX_RANGE_STATION_COUNT = 10_000

_NUMBERED_CODE = re.compile(r"(?P<prefix>.*?)(?P<number>[0-9]+)(?P<suffix>[^0-9]*)")


def add_station_range(
    session: Session,
    user: AuthenticatedUser,
    conveyor_id: int,
    body: StationRangeCreate,
    *,
    is_dry_run: bool,
) -> StationRangeSummary:
    conveyor = get_conveyor(session, user, conveyor_id)
    codes = generate_codes(body.first_code, body.last_code)
    chainages = [body.first_chainage + index * body.spacing for index in range(len(codes))]
    if chainages[-1] > MAX_CHAINAGE:
        detail = f"This range would end beyond {MAX_CHAINAGE:,} m. Check the spacing."
        raise ApiError(ErrorCode.INVALID_RANGE, detail)
    stations = [
        StationInput(code=code, chainage=chainage, position=body.position)
        for code, chainage in zip(codes, chainages, strict=True)
    ]
    if is_dry_run:
        require_unused_codes(session, conveyor.id, stations)
    else:
        insert_stations(session, conveyor, stations, body)
    return StationRangeSummary(
        station_count=len(stations),
        roller_count=len(stations) * len(body.slots),
        last_code=stations[-1].code,
        last_chainage=stations[-1].chainage,
    )


def generate_codes(first_code: str, last_code: str) -> list[str]:
    """Count up the last number in the code, padded as in `first_code`."""
    first, last = _NUMBERED_CODE.fullmatch(first_code), _NUMBERED_CODE.fullmatch(last_code)
    if not (first and last) or first.group("prefix", "suffix") != last.group("prefix", "suffix"):
        raise ApiError(ErrorCode.INVALID_RANGE)
    first_number, last_number = int(first["number"]), int(last["number"])
    if last_number < first_number:
        raise ApiError(ErrorCode.INVALID_RANGE, "The last code comes before the first.")
    if last_number - first_number >= MAX_RANGE_STATION_COUNT:
        detail = f"A range can have {MAX_RANGE_STATION_COUNT:,} stations at most."
        raise ApiError(ErrorCode.INVALID_RANGE, detail)
    return [
        f"{first['prefix']}{number:0{len(first['number'])}d}{first['suffix']}"
        for number in range(first_number, last_number + 1)
    ]
