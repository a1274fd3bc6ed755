from enum import StrEnum, auto
from typing import Literal

from fastapi import UploadFile
from pydantic import Field

from beltround.core.problems import Problem
from beltround.core.schemas import Schema
from beltround.register_import.limits import MAX_COLUMN_COUNT


class RegisterField(StrEnum):
    """The columns of a register file, in the order of an export. A value is its header."""

    CONVEYOR = auto()
    STATION = auto()
    CHAINAGE_M = auto()
    POSITION = auto()
    SLOT = auto()
    PART_NUMBER = auto()
    ITEM_NUMBER = auto()
    DIAMETER_MM = auto()
    LENGTH_MM = auto()
    BEARING = auto()
    RATED_LIFE_DAYS = auto()
    INSTALLED_AT = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class DecimalMark(StrEnum):
    POINT = auto()
    COMMA = auto()


class ImportAnswers(Schema):
    """Answers to the questions of an earlier attempt with the same file."""

    sheet: str | None = None
    columns: list[RegisterField | Literal["ignored"]] = Field([], max_length=MAX_COLUMN_COUNT)
    """What each column holds, from the left."""
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None


class RegisterUpload(ImportAnswers):
    file: UploadFile


class ImportQuestion(StrEnum):
    SHEET = auto()
    COLUMNS = auto()
    DATE_ORDER = auto()
    DECIMAL_MARK = auto()


class FileColumn(Schema):
    letter: str
    header: str
    field: RegisterField | None
    samples: list[str]


class FileLayout(Schema):
    sheet: str | None
    """Null for delimited text."""
    header_row: int
    columns: list[FileColumn]


class RowError(Schema):
    row: int
    """As a spreadsheet numbers it."""
    column: str | None
    """The header, as the file spells it."""
    column_letter: str | None
    value: str | None
    message: str


class RegisterImportProblem(Problem):
    errors: list[RowError] = Field([])
    """The first 200, in row order."""
    error_count: int = 0
    question: ImportQuestion | None = None
    options: list[str] = Field([])
    """The sheet names, or the ambiguous value, that `question` is about."""
    layout: FileLayout | None = None


class ImportSubject(StrEnum):
    CONVEYOR = auto()
    PART = auto()
    STATION = auto()
    ROLLER = auto()


class ImportAction(StrEnum):
    ADDED = auto()
    CHANGED = auto()
    UNCHANGED = auto()
    KEPT = auto()
    """The file differs from a replacement that was logged in the field, which stands."""
    ARCHIVED = auto()
    """The row is archived, or belongs to something that is, and stays as it is."""


class ActionCounts(Schema):
    added: int = 0
    changed: int = 0
    unchanged: int = 0
    kept: int = 0
    archived: int = 0


class ImportCounts(Schema):
    conveyor: ActionCounts
    part: ActionCounts
    station: ActionCounts
    roller: ActionCounts


class ValueDifference(Schema):
    field: RegisterField
    stored_value: str | None
    file_value: str | None


class PreviewItem(Schema):
    subject: ImportSubject
    action: ImportAction
    row: int
    name: str
    differences: list[ValueDifference]


class RegisterImport(Schema):
    is_dry_run: bool
    counts: ImportCounts
    preview: list[PreviewItem]
    """The first 100 of each subject and action, other than `unchanged`."""
    layout: FileLayout
    note_rows: list[int]
    """The first 200 rows that were left out as headings, notes or totals."""
