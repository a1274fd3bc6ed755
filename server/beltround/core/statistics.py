"""Keeps PostgreSQL's planner statistics current after a bulk insert."""

from sqlalchemy import text
from sqlalchemy.orm import Session

from beltround.core.database import Base

MIN_BULK_ROW_COUNT = 1000


def analyze_after_insert(session: Session, model: type[Base], inserted_row_count: int) -> None:
    """Until autovacuum runs, joins and foreign key checks could otherwise take quadratic time."""
    if inserted_row_count >= MIN_BULK_ROW_COUNT:
        session.execute(text(f"ANALYZE {model.__tablename__}"))
