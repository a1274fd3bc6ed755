"""Defines repeats: unclosed events from the same question on the same conveyor."""

from sqlalchemy import ColumnElement, Label, and_, case, func, literal, or_, select
from sqlalchemy.orm import aliased

from beltround.events.models import EventModel, EventStatus

# One fewer than a bulk close takes, which leaves room for the event itself.
MAX_REPEAT_COUNT = 199


def match_open_findings(event: type[EventModel]) -> ColumnElement[bool]:
    # The status is inlined, so that a prepared statement can use the partial index.
    closed_status = literal(EventStatus.CLOSED.value, literal_execute=True)
    return and_(event.status != closed_status, event.question_id.is_not(None))


def match_repeats(event: type[EventModel], repeat: type[EventModel]) -> ColumnElement[bool]:
    """Within a template a question is known by its id; across templates, by its wording."""
    is_same_question = or_(
        and_(repeat.template_id == event.template_id, repeat.question_id == event.question_id),
        and_(
            repeat.template_id != event.template_id,
            repeat.question_text == event.question_text,
            repeat.question_section.is_not_distinct_from(event.question_section),
        ),
    )
    return and_(
        repeat.conveyor_id == event.conveyor_id,
        repeat.id != event.id,
        match_open_findings(repeat),
        is_same_question,
    )


def build_repeat_count() -> Label[int]:
    """Return the column that fills `Event.repeat_count`, for a query on `EventModel`."""
    repeat = aliased(EventModel)
    repeat_ids = (
        select(repeat.id)
        .where(match_repeats(EventModel, repeat))
        .limit(MAX_REPEAT_COUNT)
        .correlate(EventModel)
    )
    repeat_count = func.cardinality(func.array(repeat_ids.scalar_subquery()))
    return case((match_open_findings(EventModel), repeat_count), else_=0).label("repeat_count")
