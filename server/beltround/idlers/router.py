from datetime import UTC, datetime

from fastapi import APIRouter, Response

from beltround.accounts.caller import CallerDep
from beltround.core.idempotency import describe_idempotent_route
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id
from beltround.idlers.clearances import submit_clearance
from beltround.idlers.faults import submit_fault
from beltround.idlers.history import list_roller_history
from beltround.idlers.log_schemas import (
    FaultClearance,
    FaultClearanceCreate,
    FaultCreate,
    FaultLog,
    ReplacementCreate,
    ReplacementLog,
    RollerLogPage,
)
from beltround.idlers.replacements import submit_replacement
from beltround.sites.lock_timeout import limit_lock_wait

router = APIRouter(tags=["idlers"])


@router.post("/faults", **describe_idempotent_route(FaultLog))
def create_fault(body: FaultCreate, caller: CallerDep) -> Response:
    with caller.begin() as (session, user), limit_lock_wait(session):
        return submit_fault(session, user, body, datetime.now(UTC)).build_response()


@router.post("/fault-clearances", **describe_idempotent_route(FaultClearance))
def create_fault_clearance(body: FaultClearanceCreate, caller: CallerDep) -> Response:
    with caller.begin() as (session, user), limit_lock_wait(session):
        return submit_clearance(session, user, body, datetime.now(UTC)).build_response()


@router.post("/replacements", **describe_idempotent_route(ReplacementLog))
def create_replacement(body: ReplacementCreate, caller: CallerDep) -> Response:
    with caller.begin() as (session, user), limit_lock_wait(session):
        return submit_replacement(session, user, body, datetime.now(UTC)).build_response()


@router.get("/rollers/{roller_id}/history")
def list_roller_logs(roller_id: Id, caller: CallerDep, page: PageRequestDep) -> RollerLogPage:
    with caller.begin() as (session, user):
        return list_roller_history(session, user, roller_id, page)
