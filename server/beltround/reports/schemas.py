from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import Query

from beltround.core.schemas import STORABLE_TEXT, Schema
from beltround.idlers.models import StationPosition
from beltround.inspections.schemas import InspectionDetail
from beltround.photos.schemas import PhotoSize
from beltround.reports.sheet_layouts import SheetFormat

MAX_CODE_LENGTH = 100


@dataclass(frozen=True)
class LabelQuery:
    from_station: Annotated[
        str,
        Query(alias="fromStation", max_length=MAX_CODE_LENGTH, description="Empty for the tail."),
        STORABLE_TEXT,
    ] = ""
    to_station: Annotated[
        str,
        Query(alias="toStation", max_length=MAX_CODE_LENGTH, description="Empty for the head."),
        STORABLE_TEXT,
    ] = ""
    position: StationPosition | None = None
    includes_stations: Annotated[bool, Query(alias="includeStations")] = True
    includes_conveyor: Annotated[bool, Query(alias="includeConveyor")] = True
    sheet: SheetFormat = SheetFormat.A4_SMALL
    used_label_count: Annotated[
        int, Query(alias="usedLabelCount", ge=0, description="Left blank on the first sheet.")
    ] = 0


class Label(Schema):
    link: str
    heading: str
    code: str
    description: str
    site_name: str


class LabelPreview(Label):
    qr_code_svg: str


class LabelSummary(Schema):
    label_count: int
    sheet_count: int
    first_label: LabelPreview
    last_label: LabelPreview


@dataclass(frozen=True)
class InspectionReport:
    inspection: InspectionDetail
    site_name: str
    timezone: str
    printed_at: datetime
    photo_paths: dict[UUID, dict[PhotoSize, Path]]
    """The files need not exist."""
