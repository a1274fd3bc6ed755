"""A site with its own users and recipients, so that tests can run in parallel."""

from functools import cache
from itertools import count
from secrets import token_urlsafe

from sqlalchemy.orm import Session

from beltround.accounts.models import Role, UserModel
from beltround.accounts.passwords import hash_password
from beltround.alerts.models import AlertRecipientModel
from beltround.core.schemas import Id, Schema
from beltround.sites.service import create_conveyor
from dev.checklists import Checklist
from dev.factories import add_site, add_template, add_user
from dev.isolated_idlers import add_test_idlers

USER_DEFINITIONS = {
    "technician": ("Test Technician", Role.TECHNICIAN),
    "secondTechnician": ("Second Technician", Role.TECHNICIAN),
    "planner": ("Test Planner", Role.PLANNER),
    "secondPlanner": ("Second Planner", Role.PLANNER),
    "admin": ("Test Admin", Role.ADMIN),
}
RECIPIENT_NAMES = ("Control Room", "Shift Supervisor")
PHONE_NUMBERS_PER_SITE = 10


class IsolatedUser(Schema):
    id: Id
    name: str
    email: str
    phone: str
    password: str


class IsolatedRecipient(Schema):
    name: str
    phone: str
    email: str


class IsolatedSite(Schema):
    site_id: Id
    site_name: str
    conveyor_id: Id
    template_id: Id
    roller_ids: dict[str, Id]
    """By keys such as "C-0001 centre"."""
    users: dict[str, IsolatedUser]
    recipients: list[IsolatedRecipient]
    """The entered recipients. The two planners are alerted as well."""


def create_isolated_site(
    session: Session, checklist: Checklist, extra_station_count: int = 0
) -> IsolatedSite:
    site = add_site(session, "Test Site")
    conveyor = create_conveyor(session, site.id, "CV-101", "Primary crusher discharge")
    template = add_template(session, conveyor, checklist)
    phone_indexes = count(site.id * PHONE_NUMBERS_PER_SITE)

    def build_contact(name: str) -> dict[str, str]:
        email = f"{name.lower().replace(' ', '.')}.{site.id}@example.com"
        return {"name": name, "email": email, "phone": _build_phone_number(next(phone_indexes))}

    password, password_hash = _generate_password()
    users = {}
    for key, (name, role) in USER_DEFINITIONS.items():
        contact = build_contact(name)
        user = UserModel(name=name, email=contact["email"], role=role, password_hash=password_hash)
        add_user(session, user, [site], contact["phone"])
        users[key] = IsolatedUser(**contact, id=user.id, password=password)
    recipients = [build_contact(name) for name in RECIPIENT_NAMES]
    session.add_all(AlertRecipientModel(**contact, site_id=site.id) for contact in recipients)
    return IsolatedSite(
        site_id=site.id,
        site_name=site.name,
        conveyor_id=conveyor.id,
        template_id=template.id,
        roller_ids=add_test_idlers(session, site, conveyor, extra_station_count),
        users=users,
        recipients=recipients,
    )


@cache
def _generate_password() -> tuple[str, str]:
    """Return one password and its hash per process, because hashing is slow."""
    password = token_urlsafe(12)
    return password, hash_password(password)


def _build_phone_number(index: int) -> str:
    """Return a number in 555-0100 to 555-0199, which North America reserves for fiction."""
    area_index, line_index = divmod(index, 100)
    return f"+1{200 + area_index % 800}55501{line_index:02d}"
