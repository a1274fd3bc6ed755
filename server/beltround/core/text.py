"""Field types and filters for text that users type."""

from collections.abc import Sequence
from typing import Annotated, Any

from fastapi import Query
from pydantic import AfterValidator, StringConstraints
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true

from beltround.core.schemas import STORABLE_TEXT


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _validate_not_blank(text: str) -> str:
    if not text:
        raise ValueError("It cannot be blank")
    return text


SINGLE_LINE = AfterValidator(collapse_whitespace)
NOT_BLANK = AfterValidator(_validate_not_blank)

Name = Annotated[str, StringConstraints(max_length=100), STORABLE_TEXT, SINGLE_LINE, NOT_BLANK]
SearchQuery = Annotated[
    str, Query(max_length=200, description="Every word must occur in the row."), STORABLE_TEXT
]


def build_search_filter(
    search: str, columns: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[bool]:
    """Match rows whose `columns` together contain each word of `search`, in any case."""
    row_text = func.concat_ws(" ", *columns)
    return and_(true(), *(row_text.icontains(word, autoescape=True) for word in search.split()))
