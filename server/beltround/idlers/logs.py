"""What the three kinds of log share: how they are stored once, and how they are read."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import UserModel
from beltround.core.idempotency import StoredRecord, store_once
from beltround.idlers.log_models import (
    FaultClearanceModel,
    FaultModel,
    ReplacementModel,
    RollerLogModel,
)
from beltround.idlers.log_schemas import FaultClearance, FaultLog, ReplacementLog, RollerLogHeader
from beltround.idlers.models import RollerModel

ModelT = TypeVar("ModelT", bound=RollerLogModel)
LogT = TypeVar("LogT", bound=RollerLogHeader)


@dataclass(frozen=True)
class LogTable(Generic[ModelT, LogT]):
    model: type[ModelT]
    schema: type[LogT]

    def list_logs(self, session: Session, *filters: ColumnElement[bool]) -> list[LogT]:
        """Return logs, oldest first. `filters` must scope them to what the caller may see."""
        rows = session.execute(
            select(
                *self.model.__table__.columns,
                UserModel.id.label("logged_by"),
                UserModel.name.label("logged_by_name"),
            )
            .join(UserModel, UserModel.id == self.model.logged_by_id)
            .where(*filters)
            .order_by(self.model.received_at)
        )
        return [self.schema.model_validate(row._asdict()) for row in rows]

    def store_log_once(
        self,
        session: Session,
        user: AuthenticatedUser,
        log_id: UUID,
        create_log: Callable[[], ModelT | None],
    ) -> StoredRecord[LogT]:
        """`create_log` returns the result of `insert_row`, after applying the log's effects."""

        def find_own_log() -> LogT | None:
            session.flush()
            is_own_log = (self.model.id == log_id) & (self.model.logged_by_id == user.id)
            return next(iter(self.list_logs(session, is_own_log)), None)

        return store_once(find_own_log, lambda: find_own_log() if create_log() else None)

    def insert_row(
        self,
        session: Session,
        user: AuthenticatedUser,
        roller: RollerModel,
        received_at: datetime,
        values: dict[str, Any],
    ) -> ModelT | None:
        """Insert a log of a locked roller. Return None when its id is taken."""
        common_values = {
            "site_id": roller.site_id,
            "roller_id": roller.id,
            "logged_by_id": user.id,
            "received_at": received_at,
            "revision": roller.revision,
        }
        statement = insert(self.model).values(values | common_values).on_conflict_do_nothing()
        return session.scalar(statement.returning(self.model))


FAULTS = LogTable(FaultModel, FaultLog)
FAULT_CLEARANCES = LogTable(FaultClearanceModel, FaultClearance)
REPLACEMENTS = LogTable(ReplacementModel, ReplacementLog)
