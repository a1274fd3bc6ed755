"""The wording of an alert: what, where, who, and a link to the event."""

from dataclasses import dataclass

from beltround.alerts.email import Email
from beltround.core.dates import format_day_and_time
from beltround.core.text import collapse_whitespace
from beltround.events.schemas import Event, EventStation
from beltround.idlers.labels import format_chainage, format_slot
from beltround.sites.labels import describe_conveyor
from beltround.sites.models import SiteModel
from beltround.web.rendering import render_template

MAX_TITLE_LENGTH = 120


@dataclass(frozen=True)
class AlertContent:
    sms_body: str
    email: Email


def build_alert_content(event: Event, site: SiteModel, public_url: str) -> AlertContent:
    event_url = f"{public_url}/portal/events/{event.id}"
    station = [describe_station(event.station)] if event.station else []
    location = ", ".join([event.conveyor_code, *station, site.name])
    title = _shorten_title(event.title)
    context = {
        "event": event,
        "event_url": event_url,
        "site_name": site.name,
        "details": _list_details(event, site),
    }
    summary = f"Beltround CRITICAL: {title}. {location}. Logged by {event.logged_by_name}."
    return AlertContent(
        sms_body=f"{collapse_whitespace(summary)} {event_url}",
        email=Email(
            subject=collapse_whitespace(f"Critical: {title} ({location})"),
            text=render_template("alert_email.txt", **context),
            html=render_template("alert_email.html", **context),
        ),
    )


def _list_details(event: Event, site: SiteModel) -> list[tuple[str, str]]:
    conveyor = describe_conveyor(event.conveyor_code, event.conveyor_name)
    details = [("Site", site.name), ("Conveyor", conveyor)]
    if event.station:
        details.append(("Station", describe_station(event.station)))
    if fault := event.fault:
        details.append(("Roller", f"{format_slot(fault.slot)} · {fault.part_number}"))
    if inspection := event.inspection:
        details += [
            ("Inspection", inspection.template_name),
            ("Question", inspection.question_text),
            ("Answer", inspection.choice_label),
        ]
    if event.lat is not None and event.lng is not None:
        details.append(("Location", f"{event.lat:.5f}, {event.lng:.5f}"))
    logged_at = format_day_and_time(event.logged_at, site.timezone)
    details.append(("Logged by", f"{event.logged_by_name} · {logged_at} site time"))
    return details


def describe_station(station: EventStation) -> str:
    """Name the position too, because a carry and a return station may share a code."""
    return f"{station.code} ({station.position}) at {format_chainage(station.chainage)}"


def _shorten_title(title: str) -> str:
    # ASCII dots: one character outside GSM-7 halves the capacity of an SMS.
    return title if len(title) <= MAX_TITLE_LENGTH else title[: MAX_TITLE_LENGTH - 3] + "..."
