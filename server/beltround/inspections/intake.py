"""Stores the new inspections that arrive together in one transaction."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from beltround.accounts.access import authenticate_users
from beltround.accounts.caller import Caller
from beltround.core.batching import Batcher
from beltround.core.database import Database
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.idempotency import StoredRecord
from beltround.inspections.schemas import Inspection, InspectionCreate
from beltround.inspections.submission import Submission, create_inspections, submit_inspection


class Upload(NamedTuple):
    caller: Caller
    body: InspectionCreate
    received_at: datetime


class InspectionIntake:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._batcher = Batcher(self._commit_batch)

    async def store_upload(self, upload: Upload) -> StoredRecord[Inspection]:
        try:
            return StoredRecord(await self._batcher.submit(upload), is_created=True)
        except (ApiError, DBAPIError):
            # One resend or refusal rolls its batch back. Unbatched, each gets its own response.
            return await run_in_threadpool(_store_unbatched, upload)

    async def _commit_batch(self, uploads: Sequence[Upload]) -> list[Inspection]:
        async with self._database.batch_sessions.begin() as session:
            return await session.run_sync(_create_batch, uploads)


def _create_batch(session: Session, uploads: Sequence[Upload]) -> list[Inspection]:
    users = authenticate_users(session, [upload.caller.token.family_id for upload in uploads])
    submissions = [
        Submission(user, upload.body, upload.received_at)
        for user, upload in zip(users, uploads, strict=True)
    ]
    inspections = create_inspections(session, submissions)
    if inspections is None:
        raise ApiError(ErrorCode.ID_CONFLICT)
    return inspections


def _store_unbatched(upload: Upload) -> StoredRecord[Inspection]:
    with upload.caller.begin() as (session, user):
        return submit_inspection(session, Submission(user, upload.body, upload.received_at))
