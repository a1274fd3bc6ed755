"""Creates, edits and archives stations."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import ARRAY, Text, any_, func, insert, literal, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.statistics import analyze_after_insert
from beltround.idlers.models import IdlerStationModel, RollerModel, RollerSlot, StationPosition
from beltround.register.fitting import get_fitted_values
from beltround.register.queries import load_station
from beltround.register.schemas import RegisterStation, RollerSetInput, StationCreate, StationInput
from beltround.sites.conveyors import get_conveyor
from beltround.sites.models import ConveyorModel
from beltround.sites.service import advance_revision


def get_station(session: Session, user: AuthenticatedUser, station_id: int) -> IdlerStationModel:
    return user.require_site_row(session.get(IdlerStationModel, station_id), "station")


def add_station(
    session: Session, user: AuthenticatedUser, conveyor_id: int, body: StationCreate
) -> RegisterStation:
    conveyor = get_conveyor(session, user, conveyor_id)
    return load_station(session, insert_stations(session, conveyor, [body], body)[0])


def insert_stations(
    session: Session,
    conveyor: ConveyorModel,
    stations: Sequence[StationInput],
    roller_set: RollerSetInput,
) -> Sequence[int]:
    """Insert stations of one strand, each with the same rollers. Return their ids."""
    scope = {"site_id": conveyor.site_id, "revision": advance_revision(session, conveyor.site_id)}
    require_unused_codes(session, conveyor.id, stations)
    roller_values = scope | get_fitted_values(session, conveyor.site_id, roller_set)
    station_values = [
        scope
        | {"conveyor_id": conveyor.id}
        | station.model_dump(include={"code", "chainage", "position"})
        for station in stations
    ]
    connection = session.connection()
    statement = insert(IdlerStationModel).returning(IdlerStationModel.id)
    station_ids = connection.scalars(statement, station_values).all()
    analyze_after_insert(session, IdlerStationModel, len(station_ids))
    slots = [slot for slot in RollerSlot if slot in roller_set.slots]
    connection.execute(
        # With RETURNING, SQLAlchemy sends many rows in each statement.
        insert(RollerModel).returning(RollerModel.id),
        [
            roller_values | {"station_id": station_id, "slot": slot}
            for station_id in station_ids
            for slot in slots
        ],
    )
    analyze_after_insert(session, RollerModel, len(station_ids) * len(slots))
    return station_ids


def update_station(
    session: Session, user: AuthenticatedUser, station_id: int, body: StationInput
) -> RegisterStation:
    station = get_station(session, user, station_id)
    station.revision = advance_revision(session, station.site_id)
    require_unused_codes(session, station.conveyor_id, [body], station.id)
    station.code, station.chainage, station.position = body.code, body.chainage, body.position
    return load_station(session, station.id)


def set_station_archived(
    session: Session, user: AuthenticatedUser, station_id: int, *, is_archived: bool
) -> RegisterStation:
    station = get_station(session, user, station_id)
    station.revision = advance_revision(session, station.site_id)
    station.archived_at = (station.archived_at or datetime.now(UTC)) if is_archived else None
    return load_station(session, station.id)


def require_unused_codes(
    session: Session,
    conveyor_id: int,
    stations: Sequence[StationInput],
    station_id: int | None = None,
) -> None:
    """`stations` are on one strand. `station_id` may keep its own code."""
    is_return_strand = stations[0].position is StationPosition.RETURN
    codes = literal([station.code.lower() for station in stations], ARRAY(Text))
    other = session.scalar(
        select(IdlerStationModel)
        .where(
            IdlerStationModel.conveyor_id == conveyor_id,
            IdlerStationModel.is_return_strand == is_return_strand,
            func.lower(IdlerStationModel.code) == any_(codes),
            IdlerStationModel.id != station_id,
        )
        .order_by(IdlerStationModel.chainage)
        .limit(1)
    )
    if other:
        strand = "return" if is_return_strand else "carry"
        advice = " It is archived: restore it, or use another code." if other.archived_at else ""
        detail = f"The {strand} side of this conveyor already has a station {other.code}.{advice}"
        raise ApiError(ErrorCode.STATION_CODE_IN_USE, detail)
