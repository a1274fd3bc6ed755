"""Where a roller is, and whether it is still in service."""

from typing import Any

from sqlalchemy import Select, and_, func, select

from beltround.core.schemas import Id, Schema
from beltround.idlers.log_models import FaultModel
from beltround.idlers.models import IdlerStationModel, RollerModel, RollerSlot, StationPosition
from beltround.sites.models import ConveyorModel

AnySelect = Select[*tuple[Any, ...]]

IS_STATION_IN_SERVICE = and_(
    IdlerStationModel.archived_at.is_(None), ConveyorModel.archived_at.is_(None)
)
IS_IN_SERVICE = and_(RollerModel.archived_at.is_(None), IS_STATION_IN_SERVICE)
IS_OPEN_FAULT = and_(FaultModel.resolved_at.is_(None), IS_IN_SERVICE)
# Null while in service: LEAST ignores nulls.
LEFT_SERVICE_AT = func.least(
    RollerModel.archived_at, IdlerStationModel.archived_at, ConveyorModel.archived_at
)

STATION_LOCATION_COLUMNS = (
    IdlerStationModel.conveyor_id,
    ConveyorModel.code.label("conveyor_code"),
    IdlerStationModel.id.label("station_id"),
    IdlerStationModel.code.label("station_code"),
    IdlerStationModel.chainage,
    IdlerStationModel.position,
)
ROLLER_LOCATION_COLUMNS = (
    *STATION_LOCATION_COLUMNS,
    RollerModel.id.label("roller_id"),
    RollerModel.slot,
)


class StationLocation(Schema):
    conveyor_id: Id
    conveyor_code: str
    station_id: Id
    station_code: str
    chainage: float
    position: StationPosition


class RollerLocation(StationLocation):
    roller_id: Id
    slot: RollerSlot


def select_rollers(site_id: int, *columns: Any) -> AnySelect:
    """Select from a site's rollers, archived ones too, joined to their stations and conveyors."""
    return _select_located_rollers(columns).where(RollerModel.site_id == site_id)


def select_faults(site_id: int, *columns: Any) -> AnySelect:
    query = _select_located_rollers(columns).join_from(RollerModel, FaultModel)
    return query.where(FaultModel.site_id == site_id)


def _select_located_rollers(columns: tuple[Any, ...]) -> AnySelect:
    return (
        select(*columns)
        .join_from(RollerModel, IdlerStationModel)
        .join_from(IdlerStationModel, ConveyorModel)
    )
