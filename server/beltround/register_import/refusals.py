"""The errors with which an import stops."""

from collections.abc import Sequence
from typing import Any

from beltround.core.errors import ApiError, ErrorCode
from beltround.register_import.limits import MAX_ROW_COUNT
from beltround.register_import.schemas import FileLayout, ImportQuestion


class ImportRefusedError(ApiError):
    """`members` are the fields that `RegisterImportProblem` adds to a problem document."""

    def __init__(self, code: ErrorCode, detail: str, **members: Any) -> None:
        super().__init__(code, detail)
        self.members = members


def build_question(
    question: ImportQuestion,
    detail: str,
    options: Sequence[str] = (),
    layout: FileLayout | None = None,
) -> ImportRefusedError:
    return ImportRefusedError(
        ErrorCode.REGISTER_AMBIGUOUS, detail, question=question, options=options, layout=layout
    )


def build_unreadable_error(detail: str) -> ApiError:
    return ApiError(ErrorCode.REGISTER_UNREADABLE, detail)


def build_row_limit_error() -> ApiError:
    detail = f"This file has more than {MAX_ROW_COUNT:,} rows, which is the limit. Split it."
    return ApiError(ErrorCode.REGISTER_TOO_LARGE, detail)
