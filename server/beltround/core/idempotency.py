"""Stores records that carry a client-generated id, so that a resend is harmless."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from fastapi import Response

from beltround.core.errors import ApiError, ErrorCode
from beltround.core.schemas import Schema

RecordT = TypeVar("RecordT", bound=Schema)


@dataclass(frozen=True)
class StoredRecord(Generic[RecordT]):
    record: RecordT
    is_created: bool

    def build_response(self) -> Response:
        status = 201 if self.is_created else 200
        return Response(self.record.model_dump_json(), status, media_type="application/json")


def store_once(
    find_own_record: Callable[[], RecordT | None], insert_record: Callable[[], RecordT | None]
) -> StoredRecord[RecordT]:
    """Return the author's stored record, or else validate and insert the new one.

    `insert_record` uses `ON CONFLICT DO NOTHING` as its first write, and returns None when the id
    is taken: by a concurrent resend, which PostgreSQL waits for, or by another author.
    """
    if record := find_own_record():
        return StoredRecord(record, is_created=False)
    if record := insert_record():
        return StoredRecord(record, is_created=True)
    if record := find_own_record():
        return StoredRecord(record, is_created=False)
    raise ApiError(ErrorCode.ID_CONFLICT)


def describe_idempotent_route(schema: type[Schema]) -> dict[str, Any]:
    """Return the route arguments that document 201 for a new id and 200 for a duplicate."""
    return {
        "status_code": 201,
        "response_model": schema,
        "responses": {200: {"model": schema, "description": "The id was already stored"}},
    }
