"""Accepts the clearance of a fault that was fixed without a new roller."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import build_not_found_error
from beltround.core.idempotency import StoredRecord
from beltround.idlers.faults import find_roller_faults, resolve_faults
from beltround.idlers.log_models import FaultClearanceModel, FaultModel
from beltround.idlers.log_schemas import FaultClearance, FaultClearanceCreate
from beltround.idlers.logs import FAULT_CLEARANCES
from beltround.idlers.rollers import lock_roller, update_roller_status


def submit_clearance(
    session: Session, user: AuthenticatedUser, body: FaultClearanceCreate, received_at: datetime
) -> StoredRecord[FaultClearance]:
    def create_clearance() -> FaultClearanceModel | None:
        roller = lock_roller(session, user, body.roller_id or _get_roller_id(session, user, body))
        faults = find_roller_faults(session, roller, [body.fault_id])
        values = dict(body) | {"fault_id": body.fault_id if faults else None}
        clearance = FAULT_CLEARANCES.insert_row(session, user, roller, received_at, values)
        if clearance:
            for fault in faults:
                fault.clearance_id = fault.clearance_id or clearance.id
            resolve_faults(session, faults, clearance, f"Fault cleared: {clearance.note}")
            update_roller_status(session, roller)
        return clearance

    return FAULT_CLEARANCES.store_log_once(session, user, body.id, create_clearance)


def _get_roller_id(session: Session, user: AuthenticatedUser, body: FaultClearanceCreate) -> int:
    roller_id = session.scalar(
        select(FaultModel.roller_id).where(
            FaultModel.id == body.fault_id, user.restrict_to_sites(FaultModel.site_id)
        )
    )
    if roller_id is None:
        raise build_not_found_error("fault")
    return roller_id
