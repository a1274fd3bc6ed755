from beltround.core.schemas import Id, Schema
from beltround.idlers.log_schemas import FaultClearance, FaultLog, ReplacementLog
from beltround.idlers.schemas import IdlerStation, Part, Roller
from beltround.inspection_templates.schemas import Template
from beltround.sites.schemas import Conveyor


class DeletedIds(Schema):
    conveyors: list[Id]
    templates: list[Id]
    stations: list[Id]
    rollers: list[Id]
    catalogue: list[Id]


class SiteBundle(Schema):
    revision: int
    is_full: bool
    """True when the bundle replaces the phone's copy; false when it holds only changes."""
    conveyors: list[Conveyor]
    templates: list[Template]
    stations: list[IdlerStation]
    rollers: list[Roller]
    catalogue: list[Part]
    faults: list[FaultLog]
    fault_clearances: list[FaultClearance]
    replacements: list[ReplacementLog]
    deleted_ids: DeletedIds
