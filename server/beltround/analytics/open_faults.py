"""Open faults on rollers in service, by conveyor."""

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from beltround.analytics.locations import IS_OPEN_FAULT, select_faults
from beltround.core.schemas import Id, Schema
from beltround.idlers.log_models import FaultModel, FaultSeverity
from beltround.idlers.models import IdlerStationModel
from beltround.sites.models import ConveyorModel


class FaultCounts(Schema):
    total: int
    critical: int
    needs_repair: int
    minor: int


class ConveyorFaults(Schema):
    conveyor_id: Id
    conveyor_code: str
    conveyor_name: str
    open_faults: FaultCounts | None
    """Null when the conveyor has no idlers in the register."""


_COUNT_COLUMNS = (
    func.count().label("total"),
    *(func.count().filter(FaultModel.severity == item).label(item.value) for item in FaultSeverity),
)
_NO_FAULTS = FaultCounts(total=0, critical=0, needs_repair=0, minor=0)


def count_open_faults(session: Session, site_id: int, conveyor_id: int | None) -> FaultCounts:
    query = select_faults(site_id, *_COUNT_COLUMNS).where(IS_OPEN_FAULT)
    if conveyor_id:
        query = query.where(ConveyorModel.id == conveyor_id)
    return FaultCounts.model_validate(session.execute(query).one())


def list_conveyor_faults(session: Session, site_id: int) -> list[ConveyorFaults]:
    count_rows = session.execute(
        select_faults(site_id, ConveyorModel.id, *_COUNT_COLUMNS)
        .where(IS_OPEN_FAULT)
        .group_by(ConveyorModel.id)
    )
    counts = {row.id: FaultCounts.model_validate(row) for row in count_rows}
    has_stations = exists().where(
        IdlerStationModel.conveyor_id == ConveyorModel.id, IdlerStationModel.archived_at.is_(None)
    )
    conveyors = session.execute(
        select(ConveyorModel, has_stations)
        .where(ConveyorModel.site_id == site_id, ConveyorModel.archived_at.is_(None))
        .order_by(ConveyorModel.code)
    )
    return [
        ConveyorFaults(
            conveyor_id=conveyor.id,
            conveyor_code=conveyor.code,
            conveyor_name=conveyor.name,
            open_faults=counts.get(conveyor.id, _NO_FAULTS) if is_mapped else None,
        )
        for conveyor, is_mapped in conveyors
    ]
