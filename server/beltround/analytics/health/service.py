"""Assembles the idler health dashboard."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from beltround.analytics.health.early_failures import EarlyFailures, get_early_failures
from beltround.analytics.health.heat_strip import HeatStrip, list_heat_strips
from beltround.analytics.health.scope import HealthScope
from beltround.analytics.open_faults import FaultCounts, count_open_faults
from beltround.core.schemas import Schema
from beltround.idlers.log_models import FaultModel, FaultType
from beltround.sites.models import SiteModel


class FaultTypeCount(Schema):
    type: FaultType
    fault_count: int


class IdlerHealth(Schema):
    roller_count: int
    """Rollers in service."""
    open_faults: FaultCounts
    """Open now, whatever the period."""
    early_failures: EarlyFailures
    fault_types: list[FaultTypeCount]
    """Faults received in the period, most frequent first."""
    heat_strips: list[HeatStrip]


def get_idler_health(
    session: Session, site: SiteModel, scope: HealthScope, today: date
) -> IdlerHealth:
    heat_strips = list_heat_strips(session, site, scope, today)
    fault_types = session.execute(
        select(FaultModel.type, func.count().label("fault_count"))
        .where(scope.build_fault_filter(site))
        .group_by(FaultModel.type)
        .order_by(func.count().desc(), FaultModel.type)
    ).all()
    return IdlerHealth(
        roller_count=sum(item.roller_count for strip in heat_strips for item in strip.sections),
        open_faults=count_open_faults(session, site.id, scope.conveyor_id),
        early_failures=get_early_failures(session, site, scope, today),
        fault_types=fault_types,
        heat_strips=heat_strips,
    )
