"""Stores the inspections that arrive together in one transaction."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from beltround.accounts.access import authenticate_users
from beltround.accounts.tokens import AccessToken
from beltround.core.batching import Batcher
from beltround.core.database import Database
from beltround.core.idempotency import StoredRecord
from beltround.inspections.schemas import Inspection, InspectionCreate
from beltround.inspections.submission import Submission, submit_inspections


class Upload(NamedTuple):
    token: AccessToken
    body: InspectionCreate
    received_at: datetime


InspectionBatcher = Batcher[Upload, StoredRecord[Inspection]]


def create_inspection_batcher(database: Database) -> InspectionBatcher:
    def store_uploads(uploads: Sequence[Upload]) -> list[StoredRecord[Inspection]]:
        with database.sessions.begin() as session:
            users = authenticate_users(session, [upload.token.family_id for upload in uploads])
            submissions = [
                Submission(user, upload.body, upload.received_at)
                for user, upload in zip(users, uploads, strict=True)
            ]
            return submit_inspections(session, submissions)

    return Batcher(store_uploads)
