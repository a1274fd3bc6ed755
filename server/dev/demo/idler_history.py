"""Maps a demo conveyor's idlers, with 18 months of faults and replacements."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import insert

from beltround.core.dates import get_site_today
from beltround.idlers.faults import submit_fault
from beltround.idlers.log_models import (
    FaultSeverity,
    FaultType,
    ReplacementModel,
    ReplacementReason,
)
from beltround.idlers.log_schemas import FaultCreate, ReplacementCreate
from beltround.idlers.replacements import describe_ended_life, submit_replacement
from beltround.sites.models import ConveyorModel
from beltround.sites.service import advance_revision
from dev.demo.generator import SITE_LATITUDE, SITE_LONGITUDE, RecordGenerator
from dev.demo.idler_layouts import BAD_STATION_CODES, FAULT_COMMENTS, OPEN_FAULTS, STATION_RANGES
from dev.demo.roller_lives import EndedLife, get_life_distribution, simulate_lives
from dev.factories import DEFAULT_TIMEZONE
from dev.idler_register import NewRoller, NewStation, add_stations

# These go through the same code as a phone's logs. The rest are inserted in bulk, for speed.
REPORTED_FAULT_SHARE = 0.02
# Of the stations. Their old records are lost, so all of their rollers start without a date.
UNDATED_STATION_SHARE = 0.12
FAULT_LEAD_TIME = timedelta(hours=20)
FAULT_TYPE_WEIGHTS = dict(zip(FaultType, [18, 34, 20, 22, 4, 2], strict=True))
SEVERITY_WEIGHTS = dict(zip(FaultSeverity, [40, 55, 5], strict=True))
PHOTO_COUNTS = dict(zip(FaultSeverity, [0, 0, 2], strict=True))

RollerLife = tuple[NewRoller, EndedLife]


class IdlerHistory(RecordGenerator):
    def add_idlers(self, conveyor: ConveyorModel) -> None:
        ranges = STATION_RANGES[conveyor.code]
        stations = [station for item in ranges for station in item.build_stations()]
        bulk_lives, reported_lives = self._simulate_rollers(conveyor, stations)
        add_stations(self._session, conveyor, stations)
        revision = advance_revision(self._session, conveyor.site_id)
        scope = {"site_id": conveyor.site_id, "revision": revision, "applied_revision": revision}
        self._session.connection().execute(
            insert(ReplacementModel).returning(ReplacementModel.id),
            [scope | self._build_replacement_row(roller, life) for roller, life in bulk_lives],
        )
        for roller, life in reported_lives:
            self._submit_fault_and_replacement(roller, life)
        rollers = {(item.code, roller.slot): roller for item in stations for roller in item.rollers}
        for fault in OPEN_FAULTS[conveyor.code]:
            logged_at = datetime.now(UTC) - timedelta(hours=fault.age_hours)
            roller, photo_count = rollers[fault[:2]], PHOTO_COUNTS[fault.severity]
            self._submit_fault(roller, fault.type, fault.severity, logged_at, photo_count)

    def _simulate_rollers(
        self, conveyor: ConveyorModel, stations: list[NewStation]
    ) -> tuple[list[RollerLife], list[RollerLife]]:
        """Return the lives to insert and to submit. Leave each roller as the former leave it."""
        today = get_site_today(DEFAULT_TIMEZONE)
        bulk_lives: list[RollerLife] = []
        reported_lives: list[RollerLife] = []
        for station in stations:
            is_bad_station = station.code in BAD_STATION_CODES.get(conveyor.code, ())
            is_undated = self._random.random() < UNDATED_STATION_SHARE
            for roller in station.rollers:
                distribution = get_life_distribution(roller.part, is_bad_station=is_bad_station)
                lives, roller.installed_at = simulate_lives(
                    self._random, distribution, today, is_first_date_unknown=is_undated
                )
                if lives and (is_bad_station or self._random.random() < REPORTED_FAULT_SHARE):
                    roller.installed_at = lives[-1].installed_at
                    reported_lives.append((roller, lives.pop()))
                roller.has_replacement = bool(lives)
                bulk_lives += [(roller, life) for life in lives]
        return bulk_lives, reported_lives

    def _build_replacement_row(self, roller: NewRoller, life: EndedLife) -> dict[str, Any]:
        logged_at = self._choose_shift_time(life.replaced_at)
        return describe_ended_life(roller.part, life.installed_at, life.replaced_at) | {
            "id": self._generate_id(),
            "roller_id": roller.id,
            "logged_by_id": self._technician.id,
            "logged_at": logged_at,
            "received_at": logged_at,
            "reason": life.reason,
            "resolved_fault_ids": [],
            "replaced_at": life.replaced_at,
            "new_part_number": roller.part.part_number,
            "is_unknown_part": False,
            "has_conflict": False,
        }

    def _submit_fault_and_replacement(self, roller: NewRoller, life: EndedLife) -> None:
        logged_at = self._choose_shift_time(life.replaced_at)
        [fault_type] = self._random.choices(list(FaultType), list(FAULT_TYPE_WEIGHTS.values()))
        [severity] = self._random.choices(list(FaultSeverity), list(SEVERITY_WEIGHTS.values()))
        body = ReplacementCreate(
            id=self._generate_id(),
            roller_id=roller.id,
            reason=ReplacementReason.FAULT,
            fault_id=self._submit_fault(roller, fault_type, severity, logged_at - FAULT_LEAD_TIME),
            new_part_number=roller.part.part_number,
            replaced_at=life.replaced_at,
            previous_installed_at=life.installed_at,
            logged_at=logged_at,
        )
        submit_replacement(self._session, self._technician, body, logged_at)

    def _submit_fault(
        self,
        roller: NewRoller,
        fault_type: FaultType,
        severity: FaultSeverity,
        logged_at: datetime,
        photo_count: int = 0,
    ) -> UUID:
        body = FaultCreate(
            id=self._generate_id(),
            roller_id=roller.id,
            type=fault_type,
            severity=severity,
            comment=FAULT_COMMENTS[fault_type],
            photo_ids=[self._upload_photo() for _ in range(photo_count)],
            logged_at=logged_at,
            lat=SITE_LATITUDE,
            lng=SITE_LONGITUDE,
        )
        submit_fault(self._session, self._technician, body, logged_at)
        return body.id

    def _choose_shift_time(self, day: date) -> datetime:
        shift_time = time(self._random.randint(7, 16), self._random.randint(0, 59))
        return datetime.combine(day, shift_time, ZoneInfo(DEFAULT_TIMEZONE))
