from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from beltround.accounts.models import Role
from beltround.alerts.models import DeliveryStatus
from beltround.core.contacts import TypedEmail, TypedPhone
from beltround.core.pagination import Page
from beltround.core.schemas import Id, Schema
from beltround.core.text import Name

SiteIds = Annotated[list[Id], Field(max_length=1000)]


class UserStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class UserDetails(Schema):
    name: Name
    email: TypedEmail
    phone: TypedPhone | None = None
    """As typed. Without a country code, it is read in the country of the path's site."""
    role: Role


class UserInvite(UserDetails):
    site_ids: SiteIds = Field(default_factory=list)
    """Sites besides the one in the path."""


class UserUpdate(Schema):
    details: UserDetails | None = None
    """Null leaves them unchanged. Unless `isManageable`, only `phone` may differ.

    The phone is stored for the sites that the user joins and, if it differs from the one of the
    path's site, for all of `siteIds`.
    """
    site_ids: SiteIds
    """The caller's sites that the user belongs to. Other memberships are kept."""


class SiteUser(Schema):
    id: Id
    name: str
    email: str
    phone: str | None
    """The one that the path's site stores."""
    role: Role
    status: UserStatus
    site_ids: list[Id]
    """Only those that the caller belongs to."""
    is_manageable: bool
    """Whether the user has sites, and all of them are the caller's."""
    link_expires_at: datetime | None
    """Of the newest password link that has not been used or replaced."""
    link_email_status: DeliveryStatus | None


class SiteUserPage(Page[SiteUser]):
    pass


class PasswordLink(Schema):
    url: str
    expires_at: datetime


class Invitation(Schema):
    user: SiteUser
    password_link: PasswordLink | None
    """Null when the email already had an account, which has joined the sites."""
