"""A site's unclosed findings, as every technician may see them: no author, comment or photo."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from beltround.core.schemas import Id, Schema
from beltround.events.models import EventModel, EventPriority
from beltround.events.repeat_matching import match_open_findings
from beltround.idlers.models import IdlerStationModel, StationPosition


class OpenFinding(Schema):
    """The unclosed events that share a question, an answer and a station."""

    conveyor_id: Id
    template_id: Id
    question_id: str
    question_section: str | None
    question_text: str
    choice_label: str
    priority: EventPriority
    station_code: str | None
    station_position: StationPosition | None
    reported_at: datetime
    """When the server received the first of them."""
    report_count: int


_GROUP_COLUMNS = [
    EventModel.conveyor_id,
    EventModel.template_id,
    EventModel.question_id,
    EventModel.question_section,
    EventModel.question_text,
    EventModel.choice_label,
    EventModel.priority,
    IdlerStationModel.code.label("station_code"),
    IdlerStationModel.position.label("station_position"),
]


def list_open_findings(session: Session, site_id: int) -> list[OpenFinding]:
    reported_at = func.min(EventModel.created_at).label("reported_at")
    rows = session.execute(
        select(*_GROUP_COLUMNS, reported_at, func.count().label("report_count"))
        .outerjoin_from(EventModel, IdlerStationModel)
        .where(EventModel.site_id == site_id, match_open_findings(EventModel))
        .group_by(*_GROUP_COLUMNS)
        .order_by(reported_at)
    )
    return [OpenFinding.model_validate(row) for row in rows]
