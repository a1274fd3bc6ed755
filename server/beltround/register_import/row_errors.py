"""Collects the errors of a file's rows."""

from bisect import insort

from beltround.core.errors import ErrorCode
from beltround.register_import.limits import MAX_LISTED_ROW_COUNT
from beltround.register_import.refusals import ImportRefusedError
from beltround.register_import.schemas import FileLayout, RegisterField, RowError


class RowErrors:
    """Counts every error, and keeps the first ones."""

    def __init__(self, layout: FileLayout) -> None:
        self._layout = layout
        self._columns = {column.field: column for column in layout.columns if column.field}
        self._errors: list[RowError] = []
        self._count = 0

    def add_error(
        self, row: int, field: RegisterField | None, value: str | None, message: str
    ) -> None:
        self._count += 1
        if len(self._errors) == MAX_LISTED_ROW_COUNT:
            if row >= self._errors[-1].row:
                return
            self._errors.pop()
        column = self._columns.get(field) if field else None
        error = RowError(
            row=row,
            column=column and column.header,
            column_letter=column and column.letter,
            value=value or None,
            message=message,
        )
        insort(self._errors, error, key=lambda item: item.row)

    def raise_if_any(self) -> None:
        if not self._errors:
            return
        first = self._errors[0]
        location = f"row {first.row}" + (f", {first.column}" if first.column else "")
        summary = f"{self._count:,} errors, the first" if self._count > 1 else "an error"
        raise ImportRefusedError(
            ErrorCode.REGISTER_INVALID,
            f"Nothing was imported. The file has {summary} in {location}: {first.message}",
            errors=self._errors,
            error_count=self._count,
            layout=self._layout,
        )
