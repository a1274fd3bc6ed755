"""Builds the complete `Event` that every route and alert shows."""

from typing import Any

from sqlalchemy import Row, Select, and_, func, select, true
from sqlalchemy.orm import Session, aliased

from beltround.accounts.models import UserModel
from beltround.alerts.models import AlertDeliveryModel, DeliveryStatus
from beltround.events.models import EventModel, EventPriority, EventSourceType
from beltround.events.schemas import (
    AlertState,
    Event,
    EventAlert,
    EventFault,
    EventInspection,
    EventStation,
)
from beltround.idlers.log_models import FaultModel
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.inspection_templates.models import TemplateVersionModel
from beltround.inspections.models import InspectionModel
from beltround.sites.models import ConveyorModel

EventRow = Row[*tuple[Any, ...]]


def select_events() -> Select[*tuple[Any, ...]]:
    """Return an unscoped query, whose rows `build_event` takes."""
    author, acknowledger, closer = aliased(UserModel), aliased(UserModel), aliased(UserModel)
    status = AlertDeliveryModel.status
    deliveries = (
        select(
            func.count().label("delivery_count"),
            func.count(AlertDeliveryModel.recipient_index.distinct()).label("recipient_count"),
            func.count().filter(status == DeliveryStatus.SENT).label("sent_count"),
            func.count().filter(status == DeliveryStatus.PENDING).label("pending_count"),
        )
        .where(AlertDeliveryModel.event_id == EventModel.id)
        .lateral()
    )
    is_source_inspection = and_(
        EventModel.source_type == EventSourceType.INSPECTION_ANSWER,
        EventModel.source_id == InspectionModel.id,
    )
    is_source_fault = and_(
        EventModel.source_type == EventSourceType.FAULT, EventModel.source_id == FaultModel.id
    )
    return (
        select(
            *EventModel.__table__.columns,
            *deliveries.columns,
            ConveyorModel.code.label("conveyor_code"),
            ConveyorModel.name.label("conveyor_name"),
            author.name.label("logged_by_name"),
            acknowledger.name.label("acknowledged_by_name"),
            closer.name.label("closed_by_name"),
            TemplateVersionModel.name.label("template_name"),
            IdlerStationModel.code,
            IdlerStationModel.chainage,
            IdlerStationModel.position,
            RollerModel.slot,
            FaultModel.roller_id,
            FaultModel.part_number,
            FaultModel.type,
            FaultModel.severity,
            FaultModel.resolved_at.is_(None).label("is_open"),
        )
        .join_from(EventModel, ConveyorModel)
        .join(author, author.id == EventModel.logged_by_id)
        .outerjoin(acknowledger, acknowledger.id == EventModel.acknowledged_by_id)
        .outerjoin(closer, closer.id == EventModel.closed_by_id)
        .outerjoin(InspectionModel, is_source_inspection)
        .outerjoin_from(InspectionModel, TemplateVersionModel)
        .outerjoin_from(EventModel, IdlerStationModel)
        .outerjoin_from(EventModel, FaultModel, is_source_fault)
        .outerjoin_from(FaultModel, RollerModel)
        .join_from(EventModel, deliveries, true())
    )


def build_event(row: EventRow) -> Event:
    values = row._asdict()
    alert = EventAlert.model_validate(values | {"state": _get_alert_state(row)})
    station = inspection = fault = None
    if row.station_id is not None:
        station = EventStation.model_validate(values | {"id": row.station_id})
    if row.source_type is EventSourceType.INSPECTION_ANSWER:
        inspection = EventInspection.model_validate(values | {"id": row.source_id})
    else:
        fault = EventFault.model_validate(values | {"id": row.source_id})
    parts = {"alert": alert, "station": station, "inspection": inspection, "fault": fault}
    return Event.model_validate(values | parts)


def load_event(session: Session, event_id: int) -> Event:
    """Load an event that the caller has already been authorised to see."""
    return build_event(session.execute(select_events().where(EventModel.id == event_id)).one())


def _get_alert_state(row: EventRow) -> AlertState:
    if row.priority is not EventPriority.CRITICAL:
        return AlertState.NOT_REQUIRED
    if row.notified_at:
        return AlertState.SENT
    return AlertState.PENDING if row.pending_count else AlertState.NOT_ALERTED
