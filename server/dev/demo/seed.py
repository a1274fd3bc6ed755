"""The demo sites, users, conveyors, templates, idlers and recipients."""

import json
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role, UserModel
from beltround.accounts.passwords import hash_password
from beltround.alerts.models import AlertRecipientModel
from beltround.core.dates import get_site_today
from beltround.core.migrations import SERVER_DIRECTORY
from beltround.core.settings import Settings
from beltround.sites.models import SiteModel
from beltround.sites.service import create_conveyor
from dev.checklists import DAILY, GUARDS, SHUTDOWN, WEEKLY, Checklist
from dev.demo.event_history import add_event_history
from dev.demo.generator import HISTORY_DAYS
from dev.demo.idler_history import IdlerHistory
from dev.demo.inspection_history import InspectionHistory
from dev.factories import add_site, add_template, add_user
from dev.idler_register import add_catalogue

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"

# Australia reserves these mobile numbers for fiction.
USER_PHONES = {
    Role.TECHNICIAN: "+61491570156",
    Role.PLANNER: "+61491570157",
    Role.ADMIN: "+61491570158",
}
RECIPIENTS = [
    ("Control Room", "+61491570159", "control.room@example.com"),
    ("Shift Supervisor", "+61491570110", "shift.supervisor@example.com"),
    ("Maintenance Lead", "+61491570313", "maintenance.lead@example.com"),
]


@dataclass(frozen=True)
class DemoConveyor:
    code: str
    name: str
    checklists: list[Checklist]
    days_since_last_inspection: int


CONVEYORS = [
    DemoConveyor("CV-101", "Primary crusher discharge", [WEEKLY, SHUTDOWN], 0),
    DemoConveyor("CV-204", "Overland to stockyard", [WEEKLY, GUARDS], 9),
    DemoConveyor("CV-310", "Stockyard stacker feed", [WEEKLY, DAILY], 1),
    DemoConveyor("CV-402", "Train load-out", [WEEKLY, GUARDS], 3),
]
INTERVAL_DAYS = {DAILY.name: 1, WEEKLY.name: 7, GUARDS.name: 28, SHUTDOWN.name: 91}


def seed_demo_data_once(session: Session, settings: Settings) -> None:
    """Leave a database that has any user as it is."""
    if session.scalar(select(UserModel.id).limit(1)):
        return
    mine = add_site(session, "Red Gorge Mine")
    mine.observation_start_date = get_site_today(mine.timezone) - timedelta(HISTORY_DAYS)
    quarry = add_site(session, "Saltbush Quarry", "Australia/Adelaide")
    users = _add_users(session, [mine, quarry])
    session.add_all(
        AlertRecipientModel(site_id=mine.id, name=name, phone=phone, email=email)
        for name, phone, email in RECIPIENTS
    )

    technician = users[Role.TECHNICIAN]
    history = InspectionHistory(session, technician, settings.media_directory, seed=101)
    idler_history = IdlerHistory(session, technician, settings.media_directory, seed=932)
    add_catalogue(session, mine.id)
    for definition in CONVEYORS:
        conveyor = create_conveyor(session, mine.id, definition.code, definition.name)
        idler_history.add_idlers(conveyor)
        for checklist in definition.checklists:
            template = add_template(session, conveyor, checklist)
            template.interval_days = INTERVAL_DAYS[checklist.name]
            template.scheduled_at -= timedelta(days=HISTORY_DAYS)
            history.add_inspections(
                template,
                checklist,
                interval_days=template.interval_days,
                offset_days=definition.days_since_last_inspection,
            )
    add_event_history(session, users[Role.PLANNER].id)


def _add_users(session: Session, sites: list[SiteModel]) -> dict[Role, AuthenticatedUser]:
    users = {}
    for account in json.loads(ACCOUNTS_PATH.read_text()):
        role = Role(account["role"])
        user = UserModel(
            name=f"Demo {role.title()}",
            email=account["email"],
            role=role,
            password_hash=hash_password(account["password"]),
        )
        add_user(session, user, sites, USER_PHONES[role])
        users[role] = AuthenticatedUser(user.id, role, frozenset(site.id for site in sites))
    return users
