"""Announces changes to every API process, through PostgreSQL NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Text, bindparam, event, func, select
from sqlalchemy.orm import Session

from beltround.core.schemas import Id, Schema

CHANGE_CHANNEL = "beltround_changes"
# Keeps a notification of UUIDs under PostgreSQL's limit of 8,000 bytes.
MAX_IDS_PER_NOTIFICATION = 100

_PAYLOADS_KEY = "change_payloads"
# One payload per line, because psycopg escapes an array's elements in Python, which is slow.
_PAYLOAD_LINES = func.unnest(func.string_to_array(bindparam("payloads", type_=Text), "\n"))
_NOTIFY = select(func.pg_notify(CHANGE_CHANNEL, _PAYLOAD_LINES))


class Entity(StrEnum):
    EVENT = auto()
    INSPECTION = auto()
    BUNDLE = auto()
    INSPECTION_STATUS = auto()


class Change(Schema):
    entity: Entity
    site_id: Id
    ids: list[str]
    author_id: Id | None
    """The one technician who may receive it. Null means every member of the site."""


def publish_change(
    session: Session,
    entity: Entity,
    site_id: int,
    ids: Sequence[int | UUID],
    *,
    author_id: int | None,
) -> None:
    """Announce the change if, and when, the session's transaction commits."""
    payloads = session.info.setdefault(_PAYLOADS_KEY, [])
    for start_index in range(0, len(ids), MAX_IDS_PER_NOTIFICATION):
        batch = [str(item) for item in ids[start_index : start_index + MAX_IDS_PER_NOTIFICATION]]
        change = Change(entity=entity, site_id=site_id, ids=batch, author_id=author_id)
        payloads.append(change.model_dump_json())


@event.listens_for(Session, "before_commit")
def _send_notifications(session: Session) -> None:
    if payloads := session.info.pop(_PAYLOADS_KEY, None):
        session.connection().execute(_NOTIFY, {"payloads": "\n".join(payloads)})
