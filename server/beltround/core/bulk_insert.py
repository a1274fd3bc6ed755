"""Inserts any number of rows with one statement text, which PostgreSQL prepares once."""

from collections.abc import Iterable, Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from beltround.core.database import Base


def build_bulk_insert(model: type[Base], column_names: Sequence[str]) -> Insert:
    """Return an INSERT to execute with the parameters from `encode_rows`."""
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    return insert(model).from_select(column_names, select(rows))


def encode_rows(rows: Iterable[Mapping[str, object]]) -> dict[str, str]:
    """Nested models are written without their None fields."""
    return {"rows": to_json(list(rows), exclude_none=True).decode()}
