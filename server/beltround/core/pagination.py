"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.orm import Session

from beltround.core.errors import ApiError, ErrorCode
from beltround.core.schemas import Schema

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=500)] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDep = Annotated[PageRequest, Depends(get_page_request)]


class Keyset:
    """A unique sort order. `key_type` is the tuple type that validates a cursor's values."""

    def __init__(
        self, columns: Sequence[SQLColumnExpression[Any]], key_type: Any, *, descending: bool
    ) -> None:
        self._columns: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(columns)
        ]
        self._key_adapter = TypeAdapter(key_type)
        self._descending = descending

    def fetch_page(
        self, session: Session, query: Select[*tuple[Any, ...]], page: PageRequest
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
        """Return one page of `query` and the next cursor. The sort key is appended to each row."""
        if page.cursor:
            key, last_key = tuple_(*self._columns), tuple_(*self._decode_cursor(page.cursor))
            query = query.where(key < last_key if self._descending else key > last_key)
        order = [column.desc() if self._descending else column.asc() for column in self._columns]
        query = query.add_columns(*self._columns).order_by(*order).limit(page.limit + 1)
        rows = session.execute(query).all()
        if len(rows) <= page.limit:
            return rows, None
        next_key = tuple(rows[page.limit - 1][-len(self._columns) :])
        return rows[: page.limit], urlsafe_b64encode(self._key_adapter.dump_json(next_key)).decode()

    def _decode_cursor(self, cursor: str) -> list[SQLColumnExpression[Any]]:
        try:
            values = self._key_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise ApiError(ErrorCode.INVALID_CURSOR) from None
        return [
            literal(value, column.type) for value, column in zip(values, self._columns, strict=True)
        ]
