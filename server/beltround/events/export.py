"""A site's events as CSV."""

from collections.abc import Callable

from fastapi import Response
from sqlalchemy.orm import Session

from beltround.core.csv_export import Cell, build_csv_response
from beltround.events.queries import build_event, select_events
from beltround.events.schemas import AlertState, Event
from beltround.events.site_list import EventListQuery
from beltround.idlers.labels import format_slot
from beltround.sites.models import SiteModel

ALERT_LABELS = {
    AlertState.NOT_REQUIRED: None,
    AlertState.PENDING: "Sending",
    AlertState.SENT: "Sent",
    AlertState.NOT_ALERTED: "Not alerted",
}
COLUMNS: dict[str, Callable[[Event], Cell]] = {
    "Event": lambda event: event.id,
    "Raised": lambda event: event.created_at,
    "Priority": lambda event: event.priority.capitalize(),
    "Status": lambda event: event.status.capitalize(),
    "Title": lambda event: event.title,
    "Conveyor": lambda event: event.conveyor_code,
    "Conveyor name": lambda event: event.conveyor_name,
    "Station": lambda event: event.station.code if event.station else None,
    "Position": lambda event: event.station.position.capitalize() if event.station else None,
    "Chainage (m)": lambda event: event.station.chainage if event.station else None,
    "Slot": lambda event: format_slot(event.fault.slot) if event.fault else None,
    "Part number": lambda event: event.fault.part_number if event.fault else None,
    "Template": lambda event: event.inspection.template_name if event.inspection else None,
    "Question": lambda event: event.inspection.question_text if event.inspection else None,
    "Answer": lambda event: event.inspection.choice_label if event.inspection else None,
    "Comment": lambda event: event.comment,
    "Photos": lambda event: len(event.photo_ids),
    "Logged by": lambda event: event.logged_by_name,
    "Logged": lambda event: event.logged_at,
    "Latitude": lambda event: event.lat,
    "Longitude": lambda event: event.lng,
    "Alerts": lambda event: ALERT_LABELS[event.alert.state],
    "Acknowledged by": lambda event: event.acknowledged_by_name,
    "Acknowledged": lambda event: event.acknowledged_at,
    "Closed by": lambda event: event.closed_by_name,
    "Closed": lambda event: event.closed_at,
    "Closing note": lambda event: event.closed_note,
}


def export_events(session: Session, site: SiteModel, list_query: EventListQuery) -> Response:
    query = list_query.build_order().sort_query(list_query.apply_filters(select_events(), site))
    rows = session.execute(query, execution_options={"yield_per": 1000})
    return build_csv_response("events", COLUMNS, map(build_event, rows), site.timezone)
