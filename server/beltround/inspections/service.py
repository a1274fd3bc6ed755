"""Reads stored inspections."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import UserModel
from beltround.core.errors import build_not_found_error
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortDirection, SortKey, SortOrder, build_timestamp_key
from beltround.events.models import EventModel, EventSourceType
from beltround.inspection_templates.models import TemplateVersionModel
from beltround.inspections.models import InspectionModel
from beltround.inspections.schemas import Answer, InspectionDetail, InspectionSummaryPage
from beltround.inspections.stations import build_answer_details
from beltround.sites.models import ConveyorModel

NEWEST_FIRST = SortOrder(
    [build_timestamp_key(InspectionModel.submitted_at), SortKey(InspectionModel.id, UUID)],
    SortDirection.DESC,
)


def list_own_inspections(
    session: Session, user: AuthenticatedUser, site_id: int | None, page: PageRequest
) -> InspectionSummaryPage:
    query = select_summaries().where(
        user.restrict_to_sites(InspectionModel.site_id, site_id),
        InspectionModel.technician_id == user.id,
    )
    rows, next_cursor = NEWEST_FIRST.fetch_page(session, query, page)
    return InspectionSummaryPage(items=rows, next_cursor=next_cursor)


def get_inspection(
    session: Session, user: AuthenticatedUser, inspection_id: UUID
) -> InspectionDetail:
    query = (
        select_summaries()
        .add_columns(InspectionModel.answers, TemplateVersionModel.questions)
        .where(
            InspectionModel.id == inspection_id,
            user.restrict_to_readable_records(
                InspectionModel.site_id, InspectionModel.technician_id
            ),
        )
    )
    row = session.execute(query).mappings().first()
    if row is None:
        raise build_not_found_error("inspection")
    events = session.scalars(
        select(EventModel)
        .where(
            EventModel.source_id == inspection_id,
            EventModel.source_type == EventSourceType.INSPECTION_ANSWER,
        )
        .order_by(EventModel.id)
    ).all()
    answers = build_answer_details(
        session, [Answer.model_validate(item) for item in row["answers"]]
    )
    return InspectionDetail.model_validate({**row, "answers": answers, "events": events})


def select_summaries() -> Select[*tuple[Any, ...]]:
    return (
        select(
            *(column for column in InspectionModel.__table__.columns if column.key != "answers"),
            TemplateVersionModel.name.label("template_name"),
            ConveyorModel.code.label("conveyor_code"),
            ConveyorModel.name.label("conveyor_name"),
            UserModel.name.label("technician_name"),
        )
        .join_from(InspectionModel, TemplateVersionModel)
        .join_from(InspectionModel, ConveyorModel)
        .join_from(InspectionModel, UserModel)
    )
