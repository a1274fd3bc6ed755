"""The demo mine's stations, about 20,000 rollers, and the faults that are open on them."""

from typing import NamedTuple

from beltround.idlers.log_models import FaultSeverity, FaultType
from beltround.idlers.models import RollerSlot, StationPosition
from dev.idler_register import (
    CARRY_PART,
    DEEP_TROUGH,
    FLAT,
    FLAT_RETURN_PART,
    IMPACT_PART,
    POLYMER_PART,
    SHORT_CARRY_PART,
    TROUGH,
    VEE,
    VEE_RETURN_PART,
    StationRange,
)

CARRY, RETURN, IMPACT = StationPosition.CARRY, StationPosition.RETURN, StationPosition.IMPACT

# By conveyor code.
STATION_RANGES = {
    "CV-101": [
        StationRange(IMPACT, range(1, 13), 2.0, 0.4, DEEP_TROUGH, IMPACT_PART),
        StationRange(CARRY, range(1, 414), 8.0, 1.0, DEEP_TROUGH, SHORT_CARRY_PART),
        StationRange(RETURN, range(1, 140), 3.5, 3.0, VEE, VEE_RETURN_PART),
    ],
    "CV-204": [
        StationRange(IMPACT, range(1, 4), 0.2, 0.3, TROUGH, IMPACT_PART),
        StationRange(CARRY, range(1, 2601), 1.2, 1.2, TROUGH, CARRY_PART),
        StationRange(RETURN, range(1, 1040), 3.0, 3.0, FLAT, FLAT_RETURN_PART),
    ],
    "CV-310": [
        StationRange(IMPACT, range(1, 9), 1.0, 0.4, TROUGH, IMPACT_PART),
        StationRange(CARRY, range(1, 801), 4.8, 1.2, TROUGH, CARRY_PART),
        StationRange(CARRY, range(801, 1048), 964.8, 1.2, TROUGH, POLYMER_PART),
        StationRange(RETURN, range(1, 420), 3.0, 3.0, VEE, VEE_RETURN_PART),
    ],
    "CV-402": [
        StationRange(IMPACT, range(1, 11), 1.0, 0.4, TROUGH, IMPACT_PART),
        StationRange(CARRY, range(1, 1397), 6.0, 1.2, TROUGH, CARRY_PART),
        StationRange(RETURN, range(1, 560), 3.0, 3.0, FLAT, FLAT_RETURN_PART),
    ],
}

# Stations that wear out any roller, by conveyor code.
BAD_STATION_CODES = {
    "CV-204": {"C-1410", "C-1411"},
    "CV-310": {"C-0160"},
    "CV-402": {"C-0215"},
}

FAULT_COMMENTS = {
    FaultType.SEIZED: "Flat spot worn through, hot to approach.",
    FaultType.NOISY: "Squeals under load.",
    FaultType.SHELL_WORN: "Shell thin at the outer end.",
    FaultType.BEARING_FAILURE: "Rumbling, with play in the shaft.",
    FaultType.MISALIGNED: "Frame skewed, pushing the belt off centre.",
    FaultType.OTHER: "Build-up on the shell.",
}


class OpenFault(NamedTuple):
    station_code: str
    slot: RollerSlot
    type: FaultType
    severity: FaultSeverity
    age_hours: int


MINOR, REPAIR, CRITICAL = FaultSeverity.MINOR, FaultSeverity.NEEDS_REPAIR, FaultSeverity.CRITICAL

OPEN_FAULTS = {
    "CV-101": [
        OpenFault("I-0004", RollerSlot.CENTRE, FaultType.SHELL_WORN, REPAIR, 30),
        OpenFault("C-0002", RollerSlot.INNER_LEFT, FaultType.NOISY, MINOR, 75),
        OpenFault("R-0096", RollerSlot.RIGHT, FaultType.OTHER, MINOR, 200),
    ],
    "CV-204": [
        OpenFault("C-0486", RollerSlot.RIGHT, FaultType.SHELL_WORN, REPAIR, 220),
        OpenFault("C-0932", RollerSlot.CENTRE, FaultType.SEIZED, CRITICAL, 2),
        OpenFault("C-0933", RollerSlot.LEFT, FaultType.NOISY, REPAIR, 26),
        OpenFault("R-0612", RollerSlot.SINGLE, FaultType.MISALIGNED, MINOR, 98),
        OpenFault("C-1904", RollerSlot.CENTRE, FaultType.BEARING_FAILURE, REPAIR, 121),
    ],
    "CV-310": [
        OpenFault("C-0844", RollerSlot.CENTRE, FaultType.BEARING_FAILURE, REPAIR, 50),
        OpenFault("C-0902", RollerSlot.LEFT, FaultType.SEIZED, REPAIR, 51),
        OpenFault("C-1011", RollerSlot.CENTRE, FaultType.NOISY, MINOR, 52),
    ],
    "CV-402": [OpenFault("C-0215", RollerSlot.RIGHT, FaultType.MISALIGNED, REPAIR, 170)],
}
