"""Who is calling, and which rows they may see."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, any_, bindparam, func, select
from sqlalchemy.orm import Session

from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.accounts.oauth.models import TokenFamilyModel
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error

ALL_ROLES = frozenset(Role)
# Roles that see every record of their sites, not only their own.
REVIEWER_ROLES = frozenset({Role.PLANNER, Role.ADMIN})
ADMIN_ROLES = frozenset({Role.ADMIN})


class SiteRow(Protocol):
    @property
    def site_id(self) -> int: ...


SiteRowT = TypeVar("SiteRowT", bound=SiteRow)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: int
    role: Role
    site_ids: frozenset[int]

    def require_site_row(self, row: SiteRowT | None, subject: str) -> SiteRowT:
        """Return `row`, or raise the 404 for `subject` if it is None or of another site."""
        if row is None or row.site_id not in self.site_ids:
            raise build_not_found_error(subject)
        return row

    def restrict_to_sites(
        self, site_column: SQLColumnExpression[int], site_id: int | None = None
    ) -> ColumnElement[bool]:
        """Return a filter for the user's sites, or for `site_id`, which must be one of them."""
        if site_id is None:
            return site_column.in_(self.site_ids)
        if site_id not in self.site_ids:
            raise build_not_found_error("site")
        return site_column == site_id

    def restrict_to_readable_records(
        self, site_column: SQLColumnExpression[int], author_column: SQLColumnExpression[int]
    ) -> ColumnElement[bool]:
        site_filter = self.restrict_to_sites(site_column)
        if self.role in REVIEWER_ROLES:
            return site_filter
        return and_(site_filter, author_column == self.id)


_SELECT_USERS = (
    select(
        TokenFamilyModel.id.label("family_id"),
        UserModel.id,
        UserModel.role,
        func.array(
            select(SiteMembershipModel.site_id)
            .where(SiteMembershipModel.user_id == UserModel.id)
            .scalar_subquery()
        ).label("site_ids"),
    )
    .join_from(UserModel, TokenFamilyModel)
    .where(
        TokenFamilyModel.id == any_(bindparam("family_ids")),
        TokenFamilyModel.revoked_at.is_(None),
        UserModel.is_active,
    )
)


def authenticate_users(session: Session, family_ids: Sequence[UUID]) -> list[AuthenticatedUser]:
    """Load the current role and sites of each token family's user. Nothing here is cached."""
    rows = session.connection().execute(_SELECT_USERS, {"family_ids": list(family_ids)})
    users = {
        row.family_id: AuthenticatedUser(row.id, row.role, frozenset(row.site_ids)) for row in rows
    }
    if users.keys() != set(family_ids):
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return [users[family_id] for family_id in family_ids]
