"""Sorts a query, and pages it by keyset."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property
from typing import Annotated, Any, Generic, NamedTuple, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Label, Row, Select, SQLColumnExpression, Text, Tuple, func, literal, tuple_
from sqlalchemy.orm import Session

from beltround.core.errors import ApiError, ErrorCode
from beltround.core.pagination import Page, PageRequest
from beltround.core.schemas import MAX_INTEGER, STORABLE_TEXT, Id, Timestamp

ItemT = TypeVar("ItemT")

# Keeps a cursor under its length limit, even when JSON escapes every character.
TEXT_KEY_LENGTH = 40


class SortDirection(StrEnum):
    ASC = auto()
    DESC = auto()


class CountedPage(Page[ItemT], Generic[ItemT]):
    total_count: int
    """Rows that match the filters, on all pages."""


class SortKey(NamedTuple):
    """A non-null expression, and the type that validates its value in a cursor."""

    column: SQLColumnExpression[Any]
    value_type: Any


def build_text_key(column: SQLColumnExpression[str]) -> SortKey:
    prefix = func.left(func.lower(column), TEXT_KEY_LENGTH, type_=Text)
    return SortKey(prefix, Annotated[str, Field(max_length=TEXT_KEY_LENGTH), STORABLE_TEXT])


def build_integer_key(column: SQLColumnExpression[int]) -> SortKey:
    return SortKey(column, Annotated[int, Field(ge=-MAX_INTEGER, le=MAX_INTEGER)])


def build_timestamp_key(column: SQLColumnExpression[Any]) -> SortKey:
    return SortKey(column, Timestamp)


def build_id_key(column: SQLColumnExpression[int]) -> SortKey:
    return SortKey(column, Id)


@dataclass(frozen=True)
class SortOrder:
    """The last of `keys` must be unique."""

    keys: Sequence[SortKey]
    direction: SortDirection = SortDirection.ASC

    def fetch_page(
        self, session: Session, query: Select[*tuple[Any, ...]], page: PageRequest
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
        """Return one page of `query` and the next cursor. The sort key is appended to each row."""
        columns: list[Label[Any]] = [
            key.column.label(f"sort_key_{index}") for index, key in enumerate(self.keys)
        ]
        if page.cursor:
            row_key, last_key = tuple_(*columns), self._decode_cursor(page.cursor, columns)
            is_descending = self.direction is SortDirection.DESC
            query = query.where(row_key < last_key if is_descending else row_key > last_key)
        query = query.add_columns(*columns).order_by(*map(self._apply_direction, columns))
        rows = session.execute(query.limit(page.limit + 1)).all()
        if len(rows) <= page.limit:
            return rows, None
        next_key = tuple(rows[page.limit - 1][-len(columns) :])
        return rows[: page.limit], urlsafe_b64encode(self._key_adapter.dump_json(next_key)).decode()

    def sort_query(self, query: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        return query.order_by(*(self._apply_direction(key.column) for key in self.keys))

    def _apply_direction(self, column: SQLColumnExpression[Any]) -> SQLColumnExpression[Any]:
        return column.desc() if self.direction is SortDirection.DESC else column.asc()

    @cached_property
    def _key_adapter(self) -> TypeAdapter[Any]:
        key_type: Any = tuple.__class_getitem__(tuple(key.value_type for key in self.keys))
        return TypeAdapter(key_type)

    def _decode_cursor(self, cursor: str, columns: Sequence[Label[Any]]) -> Tuple:
        try:
            values = self._key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise ApiError(ErrorCode.INVALID_CURSOR) from None
        return tuple_(
            *(literal(value, column.type) for value, column in zip(values, columns, strict=True))
        )


def count_rows(session: Session, query: Select[*tuple[Any, ...]]) -> int:
    return session.scalars(query.with_only_columns(func.count(), maintain_column_froms=True)).one()
