"""Paged lists whose client chooses the sort column."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Any, Generic, NamedTuple, TypeVar

from pydantic import Field
from sqlalchemy import Row, Select, SQLColumnExpression, Text, func
from sqlalchemy.orm import Session

from beltround.core.pagination import Keyset, Page, PageRequest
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
        keyset = Keyset(
            [key.column for key in self.keys],
            tuple.__class_getitem__(tuple(key.value_type for key in self.keys)),
            descending=self.direction is SortDirection.DESC,
        )
        return keyset.fetch_page(session, query, page)

    def sort_query(self, query: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        is_descending = self.direction is SortDirection.DESC
        return query.order_by(
            *(key.column.desc() if is_descending else key.column.asc() for key in self.keys)
        )


def count_rows(session: Session, query: Select[*tuple[Any, ...]]) -> int:
    return session.scalars(query.with_only_columns(func.count(), maintain_column_froms=True)).one()
