"""Chooses the labels of a conveyor."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.orm import Session

from beltround.core.errors import ApiError, ErrorCode
from beltround.idlers.labels import format_chainage
from beltround.idlers.models import IdlerStationModel
from beltround.reports.links import build_conveyor_link, build_station_link
from beltround.reports.qr_codes import encode_qr_code
from beltround.reports.schemas import Label, LabelPreview, LabelQuery, LabelSummary
from beltround.reports.sheet_layouts import SHEET_LAYOUTS
from beltround.sites.models import ConveyorModel, SiteModel

MAX_STATION_COUNT = 5000


def list_labels(session: Session, conveyor: ConveyorModel, query: LabelQuery) -> list[Label]:
    """Return at least one label: the conveyor's own, then the stations in walking order."""
    _validate_request(conveyor, query)
    site = session.get_one(SiteModel, conveyor.site_id)
    labels = []
    if query.includes_conveyor:
        labels.append(
            Label(
                link=build_conveyor_link(site.id, conveyor.id),
                heading="Conveyor",
                code=conveyor.code,
                description="" if conveyor.name == conveyor.code else conveyor.name,
                site_name=site.name,
            )
        )
    if query.includes_stations:
        labels.extend(
            Label(
                link=build_station_link(site.id, station.id),
                heading=conveyor.code,
                code=station.code,
                description=f"{station.position.capitalize()}\n{format_chainage(station.chainage)}",
                site_name=site.name,
            )
            for station in _list_stations(session, conveyor, query)
        )
    if not labels:
        raise ApiError(ErrorCode.INVALID_INPUT, "There are no labels to print for this choice.")
    return labels


def summarize_labels(labels: Sequence[Label], query: LabelQuery) -> LabelSummary:
    return LabelSummary(
        label_count=len(labels),
        sheet_count=SHEET_LAYOUTS[query.sheet].count_sheets(query.used_label_count + len(labels)),
        first_label=_build_preview(labels[0]),
        last_label=_build_preview(labels[-1]),
    )


def _build_preview(label: Label) -> LabelPreview:
    return LabelPreview(**dict(label), qr_code_svg=encode_qr_code(label.link).to_svg(scale=4))


def _validate_request(conveyor: ConveyorModel, query: LabelQuery) -> None:
    if conveyor.archived_at:
        detail = f"{conveyor.code} is archived, so phones cannot open its labels."
        raise ApiError(ErrorCode.INVALID_INPUT, detail)
    labels_per_sheet = SHEET_LAYOUTS[query.sheet].labels_per_sheet
    if query.used_label_count >= labels_per_sheet:
        detail = f"This sheet has {labels_per_sheet} labels, so fewer than that can be used."
        raise ApiError(ErrorCode.INVALID_INPUT, detail)


def _list_stations(
    session: Session, conveyor: ConveyorModel, query: LabelQuery
) -> Sequence[Row[*tuple[Any, ...]]]:
    filters: list[ColumnElement[bool]] = [
        IdlerStationModel.conveyor_id == conveyor.id,
        IdlerStationModel.archived_at.is_(None),
    ]
    if query.position:
        filters.append(IdlerStationModel.position == query.position)

    def list_chainages(code: str) -> Sequence[float]:
        """A carry and a return station may share `code`."""
        has_code = func.lower(IdlerStationModel.code) == func.lower(code)
        found = session.scalars(select(IdlerStationModel.chainage).where(*filters, has_code)).all()
        if not found:
            subject = f"{query.position} station" if query.position else "station"
            raise ApiError(ErrorCode.INVALID_INPUT, f"{conveyor.code} has no {subject} “{code}”.")
        return found

    from_code, to_code = query.from_station.strip(), query.to_station.strip()
    start = min(list_chainages(from_code)) if from_code else float("-inf")
    end = max(list_chainages(to_code)) if to_code else float("inf")
    if start > end:
        detail = f"“{from_code}” comes after “{to_code}”. Stations run from tail to head."
        raise ApiError(ErrorCode.INVALID_INPUT, detail)

    stations = session.execute(
        select(IdlerStationModel.__table__)
        .where(*filters, IdlerStationModel.chainage.between(start, end))
        .order_by(IdlerStationModel.chainage, IdlerStationModel.position, IdlerStationModel.id)
        .limit(MAX_STATION_COUNT + 1)
    ).all()
    if len(stations) > MAX_STATION_COUNT:
        detail = f"One file holds up to {MAX_STATION_COUNT:,} stations. Choose a shorter range."
        raise ApiError(ErrorCode.INVALID_INPUT, detail)
    return stations
