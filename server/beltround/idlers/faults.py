"""Accepts faults, and resolves them for clearances and replacements."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.idempotency import StoredRecord
from beltround.events.creation import EventSource, Finding, create_events
from beltround.events.models import EventPriority, EventSourceType
from beltround.events.transitions import lock_fault_events, mark_closed
from beltround.idlers.labels import format_fault_title
from beltround.idlers.log_models import FaultModel, FaultSeverity, RollerLogModel
from beltround.idlers.log_schemas import FaultCreate, FaultLog
from beltround.idlers.logs import FAULTS
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.idlers.rollers import lock_roller, update_roller_status
from beltround.photos.service import attach_photos

EVENT_PRIORITIES = {
    FaultSeverity.NEEDS_REPAIR: EventPriority.CORRECTIVE,
    FaultSeverity.CRITICAL: EventPriority.CRITICAL,
}


def submit_fault(
    session: Session, user: AuthenticatedUser, body: FaultCreate, received_at: datetime
) -> StoredRecord[FaultLog]:
    def create_fault() -> FaultModel | None:
        roller = lock_roller(session, user, body.roller_id)
        values = dict(body) | {"part_number": roller.part_number}
        fault = FAULTS.insert_row(session, user, roller, received_at, values)
        if fault:
            attach_photos(session, user, roller.site_id, body.photo_ids)
            update_roller_status(session, roller)
            _create_fault_event(session, roller, fault)
        return fault

    return FAULTS.store_log_once(session, user, body.id, create_fault)


def find_roller_faults(
    session: Session, roller: RollerModel, fault_ids: Collection[UUID | None]
) -> Sequence[FaultModel]:
    """Leave out ids that the server lacks, or that belong to another roller."""
    return session.scalars(
        select(FaultModel)
        .where(FaultModel.roller_id == roller.id, FaultModel.id.in_(fault_ids))
        .order_by(FaultModel.received_at)
        # A row that was loaded before the site's lock may be stale.
        .execution_options(populate_existing=True)
    ).all()


def resolve_faults(
    session: Session, faults: Sequence[FaultModel], log: RollerLogModel, closing_note: str
) -> list[int]:
    """Resolve the faults of a locked roller by `log`. Return the ids of the events it closed."""
    for fault in faults:
        fault.resolved_at = fault.resolved_at or log.received_at
        fault.revision = log.revision
    events = lock_fault_events(session, log.site_id, [fault.id for fault in faults])
    for event in events:
        mark_closed(session, event, log.logged_by_id, closing_note, log.received_at)
    return [event.id for event in events]


def _create_fault_event(session: Session, roller: RollerModel, fault: FaultModel) -> None:
    if fault.severity not in EVENT_PRIORITIES:
        return
    station = session.get_one(IdlerStationModel, roller.station_id)
    source = EventSource(
        source_type=EventSourceType.FAULT,
        source_id=fault.id,
        site_id=fault.site_id,
        conveyor_id=station.conveyor_id,
        logged_by_id=fault.logged_by_id,
        logged_at=fault.logged_at,
        created_at=fault.received_at,
        lat=fault.lat,
        lng=fault.lng,
    )
    finding = Finding(
        priority=EVENT_PRIORITIES[fault.severity],
        title=format_fault_title(roller.slot, fault.type),
        comment=fault.comment,
        photo_ids=fault.photo_ids,
        station_id=station.id,
    )
    create_events(session, [(source, finding)])
