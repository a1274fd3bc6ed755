"""The stations that answers name. An archived station still counts: a phone may not know yet."""

from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from beltround.core.errors import ApiError, ErrorCode
from beltround.idlers.models import IdlerStationModel
from beltround.inspections.answers import SelectedChoice
from beltround.inspections.schemas import Answer, AnswerDetail, InspectionCreate

StationsById = Mapping[int, IdlerStationModel]

_SELECT_STATIONS = select(IdlerStationModel).where(IdlerStationModel.id == any_(bindparam("ids")))


def load_named_stations(session: Session, answers: Iterable[Answer]) -> StationsById:
    """Execute one statement, or none when no answer names a station."""
    ids = [answer.station_id for answer in answers if answer.station_id]
    if not ids:
        return {}
    return {station.id: station for station in session.scalars(_SELECT_STATIONS, {"ids": ids})}


def validate_stations(
    body: InspectionCreate, findings: Sequence[SelectedChoice], stations: StationsById
) -> None:
    """`findings` are the corrective and critical choices of `body`."""
    questions_by_id = {finding.question.id: finding.question for finding in findings}
    for answer in body.answers:
        if answer.station_id is None:
            continue
        question = questions_by_id.get(answer.question_id)
        if question is None:
            detail = "Only a corrective or critical answer can name a station."
            raise ApiError(ErrorCode.INVALID_ANSWER, detail)
        station = stations.get(answer.station_id)
        if station is None or station.conveyor_id != body.conveyor_id:
            detail = f"The station in question {question.order} is not on this conveyor."
            raise ApiError(ErrorCode.INVALID_ANSWER, detail)


def build_answer_details(session: Session, answers: Sequence[Answer]) -> list[AnswerDetail]:
    stations = load_named_stations(session, answers)
    return [
        AnswerDetail.model_validate(
            vars(answer) | {"station": stations[answer.station_id] if answer.station_id else None}
        )
        for answer in answers
    ]
