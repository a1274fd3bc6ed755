"""Who may call each operation, and how to build a valid request for it."""

from collections.abc import Callable
from enum import Enum, auto
from functools import cached_property
from string import Formatter
from typing import NamedTuple
from uuid import uuid4

from tests.support import analytics, idlers, records, registers
from tests.support.templates import build_content, build_edit

ROLES = ("technician", "planner", "admin")


class Audience(Enum):
    ANYONE = auto()
    ALL_ROLES = auto()
    REVIEWERS = auto()
    ADMINS = auto()

    @property
    def roles(self):
        return {Audience.REVIEWERS: ROLES[1:], Audience.ADMINS: ROLES[2:]}.get(self, ROLES)


class Scope(Enum):
    SITE = auto()
    """The request names a site or one of its rows."""
    CALLER = auto()
    """The request names nothing that belongs to a site."""


class SiteResources:
    """The rows of one site, by the name of their path parameter. Each is created on first use."""

    version = 1

    def __init__(self, author, admin):
        self.author, self.admin, self.site = author, admin, author.site
        self.user_id = self.site.users["secondTechnician"].id
        self.roller_id = self.site.roller_ids[idlers.ROLLER_KEY]

    def __getattr__(self, name):
        return getattr(self.site, name)

    def fill_path(self, path):
        names = [name for _text, name, _format, _conversion in Formatter().parse(path) if name]
        return path.format(**{name: getattr(self, name) for name in names})

    @cached_property
    def inspection_id(self):
        return records.submit_inspection(self.author)["id"]

    @cached_property
    def event_id(self):
        return records.create_event(self.author)["id"]

    @cached_property
    def photo_id(self):
        photo_id = records.upload_photo(self.author)
        records.create_event(self.author, photoIds=[photo_id])
        return photo_id

    @cached_property
    def station_id(self):
        return idlers.get_roller(self.admin)["stationId"]

    @cached_property
    def part_id(self):
        return registers.find_part(self.admin, idlers.PART_NUMBER)["id"]

    @cached_property
    def replacement_id(self):
        return idlers.log_replacement(self.author)["id"]

    @cached_property
    def recipient_id(self):
        return self.admin.list_items(f"/sites/{self.site_id}/alert-recipients")[0]["id"]

    @cached_property
    def alert_test_id(self):
        return self.admin.post(f"/sites/{self.site_id}/alert-tests", {}).json()["id"]


class Rule(NamedTuple):
    audience: Audience
    build_arguments: Callable[[SiteResources], dict] = lambda _resources: {}
    scope: Scope = Scope.SITE


def send_json(body):
    """`body` is a JSON value, or a function that builds one from the site's resources."""
    return lambda resources: {"json": body(resources) if callable(body) else body}


def send_site_id(resources):
    return {"params": {"siteId": resources.site_id}}


def send_photo(_resources):
    return {"data": {"id": str(uuid4())}, "files": {"file": records.encode_image((8, 8))}}


def send_register(_resources):
    return {"files": {"file": registers.build_csv()}}


def build_invitation(_resources):
    return {"name": "Invited", "email": f"{uuid4().hex}@example.com", "role": "planner"}


ANYONE, ALL_ROLES, REVIEWERS, ADMINS = Audience
SITE = {"name": "Port", "timezone": "UTC"}
CONVEYOR = {"code": "CV-900", "name": "Reclaim"}
RECIPIENT = {"name": "Gatehouse", "email": "gatehouse@example.com"}
NOTE = {"note": "Done"}

TABLE = {
    "GET /health": Rule(ANYONE, scope=Scope.CALLER),
    "GET /me": Rule(ALL_ROLES, scope=Scope.CALLER),
    "POST /photos": Rule(ALL_ROLES, send_photo, Scope.CALLER),
    "GET /photos/{photo_id}": Rule(ALL_ROLES),
    "GET /sites/{site_id}/bundle": Rule(ALL_ROLES),
    # Inspections
    "POST /inspections": Rule(ALL_ROLES, send_json(records.build_inspection)),
    "GET /me/inspections": Rule(ALL_ROLES, send_site_id),
    "GET /inspections/{inspection_id}": Rule(ALL_ROLES),
    "GET /sites/{site_id}/inspections": Rule(REVIEWERS),
    "GET /sites/{site_id}/inspections/export": Rule(REVIEWERS),
    # Idlers
    "POST /faults": Rule(ALL_ROLES, send_json(idlers.build_fault)),
    "POST /fault-clearances": Rule(ALL_ROLES, send_json(idlers.build_clearance)),
    "POST /replacements": Rule(ALL_ROLES, send_json(idlers.build_replacement)),
    "GET /rollers/{roller_id}/history": Rule(ALL_ROLES),
    # Register and catalogue
    "GET /sites/{site_id}/register": Rule(REVIEWERS),
    "GET /sites/{site_id}/register/export": Rule(REVIEWERS),
    "GET /sites/{site_id}/register/template": Rule(ADMINS),
    "POST /sites/{site_id}/register-imports": Rule(ADMINS, send_register),
    "GET /sites/{site_id}/stations": Rule(REVIEWERS),
    "POST /conveyors/{conveyor_id}/stations": Rule(ADMINS, send_json(registers.STATION)),
    "POST /conveyors/{conveyor_id}/station-ranges": Rule(ADMINS, send_json(registers.RANGE)),
    "GET /stations/{station_id}": Rule(REVIEWERS),
    "PUT /stations/{station_id}": Rule(ADMINS, send_json(registers.STATION)),
    "POST /stations/{station_id}/archive": Rule(ADMINS),
    "POST /stations/{station_id}/restore": Rule(ADMINS),
    "POST /stations/{station_id}/rollers": Rule(ADMINS, send_json(registers.ROLLER)),
    "GET /rollers/{roller_id}": Rule(REVIEWERS),
    "PUT /rollers/{roller_id}": Rule(ADMINS, send_json(registers.ROLLER)),
    "POST /rollers/{roller_id}/archive": Rule(ADMINS),
    "POST /rollers/{roller_id}/restore": Rule(ADMINS),
    "GET /sites/{site_id}/replacement-conflicts": Rule(REVIEWERS),
    "POST /replacements/{replacement_id}/confirm": Rule(REVIEWERS),
    "POST /replacements/{replacement_id}/void": Rule(REVIEWERS),
    "GET /sites/{site_id}/parts": Rule(REVIEWERS),
    "GET /sites/{site_id}/unknown-parts": Rule(ADMINS),
    "POST /sites/{site_id}/parts": Rule(ADMINS, send_json(registers.PART)),
    "PUT /parts/{part_id}": Rule(ADMINS, send_json(registers.PART)),
    "POST /parts/{part_id}/matches": Rule(ADMINS, send_json({"partNumber": "RS152"})),
    "POST /parts/{part_id}/archive": Rule(ADMINS),
    "POST /parts/{part_id}/restore": Rule(ADMINS),
    # Events
    "GET /me/events": Rule(ALL_ROLES, send_site_id),
    "GET /events/{event_id}": Rule(ALL_ROLES),
    "GET /events": Rule(REVIEWERS, send_site_id),
    "GET /events/counts": Rule(REVIEWERS, send_site_id),
    "GET /events/{event_id}/deliveries": Rule(REVIEWERS),
    "POST /events/{event_id}/acknowledge": Rule(REVIEWERS),
    "POST /events/{event_id}/close": Rule(REVIEWERS, send_json(NOTE)),
    "POST /events/bulk-close": Rule(
        REVIEWERS, send_json(lambda resources: NOTE | {"eventIds": [resources.event_id]})
    ),
    "GET /sites/{site_id}/events": Rule(REVIEWERS),
    "GET /sites/{site_id}/events/export": Rule(REVIEWERS),
    # Sites and conveyors
    "GET /sites": Rule(REVIEWERS, scope=Scope.CALLER),
    "GET /timezones": Rule(ADMINS, scope=Scope.CALLER),
    "POST /sites": Rule(ADMINS, send_json(SITE), Scope.CALLER),
    "PUT /sites/{site_id}": Rule(ADMINS, send_json(SITE)),
    "POST /sites/{site_id}/archive": Rule(ADMINS),
    "POST /sites/{site_id}/restore": Rule(ADMINS),
    "GET /sites/{site_id}/setup-progress": Rule(ADMINS),
    "GET /sites/{site_id}/conveyors": Rule(REVIEWERS),
    "POST /sites/{site_id}/conveyors": Rule(ADMINS, send_json(CONVEYOR)),
    "PUT /conveyors/{conveyor_id}": Rule(ADMINS, send_json(CONVEYOR)),
    "POST /conveyors/{conveyor_id}/archive": Rule(ADMINS),
    "POST /conveyors/{conveyor_id}/restore": Rule(ADMINS),
    # Templates
    "GET /starter-checklist": Rule(ADMINS, scope=Scope.CALLER),
    "GET /sites/{site_id}/templates": Rule(ADMINS),
    "POST /templates": Rule(
        ADMINS,
        send_json(
            lambda resources: {"conveyorId": resources.conveyor_id, "content": build_content()}
        ),
    ),
    "GET /templates/{template_id}": Rule(ADMINS),
    "PUT /templates/{template_id}/draft": Rule(ADMINS, send_json(build_edit())),
    "DELETE /templates/{template_id}/draft": Rule(ADMINS),
    "POST /templates/{template_id}/versions": Rule(ADMINS, send_json(build_edit())),
    "GET /templates/{template_id}/versions/{version}": Rule(ADMINS),
    "POST /templates/{template_id}/retire": Rule(ADMINS),
    "POST /templates/{template_id}/restore": Rule(ADMINS),
    "POST /templates/{template_id}/copies": Rule(
        ADMINS, send_json(lambda resources: {"conveyorIds": [resources.conveyor_id]})
    ),
    # Due dates and open findings
    "PUT /templates/{template_id}/interval": Rule(ADMINS, send_json({"intervalDays": 7})),
    "GET /sites/{site_id}/inspection-status": Rule(ALL_ROLES),
    "GET /sites/{site_id}/schedule": Rule(REVIEWERS),
    "GET /events/{event_id}/repeats": Rule(REVIEWERS),
    # Reports
    "GET /inspections/{inspection_id}/report": Rule(ALL_ROLES),
    "GET /conveyors/{conveyor_id}/station-labels": Rule(REVIEWERS),
    "GET /conveyors/{conveyor_id}/station-labels/summary": Rule(REVIEWERS),
    # Users
    "GET /sites/{site_id}/users": Rule(ADMINS),
    "POST /sites/{site_id}/users": Rule(ADMINS, send_json(build_invitation)),
    "PUT /sites/{site_id}/users/{user_id}": Rule(ADMINS, send_json({"siteIds": []})),
    "POST /sites/{site_id}/users/{user_id}/deactivate": Rule(ADMINS),
    "POST /sites/{site_id}/users/{user_id}/reactivate": Rule(ADMINS),
    "POST /sites/{site_id}/users/{user_id}/password-links": Rule(ADMINS),
    # Alerts
    "GET /sites/{site_id}/alert-recipients": Rule(ADMINS),
    "POST /sites/{site_id}/alert-recipients": Rule(ADMINS, send_json(RECIPIENT)),
    "PUT /alert-recipients/{recipient_id}": Rule(ADMINS, send_json(RECIPIENT)),
    "DELETE /alert-recipients/{recipient_id}": Rule(ADMINS),
    "POST /sites/{site_id}/alert-tests": Rule(ADMINS, send_json({})),
    "GET /alert-tests/{alert_test_id}": Rule(ADMINS),
    # Analytics
    "GET /sites/{site_id}/overview": Rule(REVIEWERS),
    "GET /sites/{site_id}/idler-health": Rule(REVIEWERS),
    "GET /sites/{site_id}/idler-health/high-rate-stations": Rule(REVIEWERS),
    "GET /sites/{site_id}/idler-health/replacements": Rule(REVIEWERS),
    "GET /sites/{site_id}/idler-health/replacements/export": Rule(REVIEWERS),
    "GET /sites/{site_id}/idler-health/faults": Rule(REVIEWERS),
    "GET /sites/{site_id}/part-life": Rule(REVIEWERS),
    "GET /sites/{site_id}/change-out-list": Rule(REVIEWERS),
    "GET /sites/{site_id}/change-out-list/export": Rule(REVIEWERS),
    "POST /sites/{site_id}/change-outs": Rule(REVIEWERS, send_json(analytics.build_change_out)),
}
