"""Reads stations and rollers as the portal shows them."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select, and_, case, distinct, func, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.analytics.locations import IS_IN_SERVICE, select_rollers
from beltround.idlers.models import (
    IdlerStationModel,
    PartModel,
    RollerModel,
    RollerSlot,
    RollerStatus,
)
from beltround.register.schemas import RegisterRoller, RegisterStation, RegisterSummary
from beltround.sites.models import ConveyorModel
from beltround.sites.service import get_site

SLOT_ORDER = case(
    {slot.value: index for index, slot in enumerate(RollerSlot)}, value=RollerModel.slot
)
IS_FITTED_PART = and_(
    PartModel.site_id == RollerModel.site_id, PartModel.part_number == RollerModel.part_number
)


def select_stations() -> Select[*tuple[Any, ...]]:
    return select(IdlerStationModel.__table__, ConveyorModel.code.label("conveyor_code")).join_from(
        IdlerStationModel, ConveyorModel
    )


def select_rollers_in_service(site_id: int, *columns: Any) -> Select[*tuple[Any, ...]]:
    return select_rollers(site_id, *columns).where(IS_IN_SERVICE)


def build_stations(
    session: Session, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[RegisterStation]:
    """Add the rollers to rows of `select_stations`."""
    rollers = defaultdict(list)
    for roller in session.execute(
        select(RollerModel.__table__, PartModel.item_number)
        .outerjoin_from(RollerModel, PartModel, IS_FITTED_PART)
        .where(RollerModel.station_id.in_([row.id for row in rows]))
        .order_by(SLOT_ORDER)
    ):
        rollers[roller.station_id].append(RegisterRoller.model_validate(roller))
    return [
        RegisterStation.model_validate(row._asdict() | {"rollers": rollers[row.id]}) for row in rows
    ]


def load_station(session: Session, station_id: int) -> RegisterStation:
    session.flush()
    row = session.execute(select_stations().where(IdlerStationModel.id == station_id)).one()
    return build_stations(session, [row])[0]


def summarize_register(session: Session, user: AuthenticatedUser, site_id: int) -> RegisterSummary:
    query = select_rollers_in_service(
        get_site(session, user, site_id).id,
        func.count(distinct(ConveyorModel.id)).label("conveyor_count"),
        func.count(distinct(IdlerStationModel.id)).label("station_count"),
        func.count().label("roller_count"),
        func.count().filter(RollerModel.status == RollerStatus.FAULTY).label("faulty_roller_count"),
        func.count().filter(RollerModel.installed_at.is_(None)).label("undated_roller_count"),
    )
    return RegisterSummary.model_validate(session.execute(query).one())
