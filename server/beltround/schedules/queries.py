"""Reads the templates that phones offer, with when each was done."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select

from beltround.inspection_templates.models import TemplateModel, TemplateVersionModel
from beltround.inspections.models import InspectionModel
from beltround.sites.models import ConveyorModel


def select_last_done_at(*filters: ColumnElement[bool]) -> ScalarSelect[datetime]:
    """Return a column for a query on `TemplateModel`."""
    return (
        select(func.max(InspectionModel.done_at))
        .where(InspectionModel.template_id == TemplateModel.id, *filters)
        .scalar_subquery()
    )


def select_active_templates(site_id: int) -> Select[*tuple[Any, ...]]:
    return (
        select(
            TemplateModel.id.label("template_id"),
            TemplateVersionModel.name.label("template_name"),
            TemplateModel.conveyor_id,
            ConveyorModel.code.label("conveyor_code"),
            ConveyorModel.name.label("conveyor_name"),
            TemplateModel.interval_days,
            TemplateModel.scheduled_at,
            select_last_done_at().label("last_done_at"),
        )
        .join_from(TemplateModel, ConveyorModel)
        .join_from(TemplateModel, TemplateVersionModel)
        .where(
            TemplateModel.site_id == site_id,
            TemplateVersionModel.version == TemplateModel.current_version,
            TemplateModel.retired_at.is_(None),
            ConveyorModel.archived_at.is_(None),
        )
        .order_by(ConveyorModel.code, TemplateModel.id)
    )
