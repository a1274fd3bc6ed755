"""The conveyor and period that every idler health figure is filtered by."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select, true

from beltround.core.periods import PeriodDep
from beltround.core.schemas import Id
from beltround.idlers.log_models import FaultModel, ReplacementModel
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.idlers.rollers import IS_EFFECTIVE_REPLACEMENT
from beltround.sites.models import SiteModel

ConveyorIdQuery = Annotated[Id | None, Query(alias="conveyorId")]


@dataclass
class HealthScope:
    period: PeriodDep
    conveyor_id: ConveyorIdQuery = None

    def build_replacement_filter(self, site: SiteModel) -> ColumnElement[bool]:
        first_day, last_day = self.period.first_day, self.period.last_day
        return and_(
            ReplacementModel.site_id == site.id,
            IS_EFFECTIVE_REPLACEMENT,
            ReplacementModel.replaced_at >= first_day if first_day else true(),
            ReplacementModel.replaced_at <= last_day if last_day else true(),
            self._build_conveyor_filter(ReplacementModel.roller_id),
        )

    def build_fault_filter(self, site: SiteModel) -> ColumnElement[bool]:
        return and_(
            FaultModel.site_id == site.id,
            self.period.build_filter(FaultModel.received_at, site.timezone),
            self._build_conveyor_filter(FaultModel.roller_id),
        )

    def _build_conveyor_filter(self, roller_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
        if self.conveyor_id is None:
            return true()
        return roller_id.in_(
            select(RollerModel.id)
            .join(IdlerStationModel)
            .where(IdlerStationModel.conveyor_id == self.conveyor_id)
            .correlate(None)
        )


HealthScopeDep = Annotated[HealthScope, Depends()]
