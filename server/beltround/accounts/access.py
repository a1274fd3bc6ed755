"""Who is calling, and which rows they may see."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, func, select
from sqlalchemy.orm import Session

from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.accounts.oauth.models import TokenFamilyModel
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error

ALL_ROLES = frozenset(Role)
# Roles that see every record of their sites, not only their own.
REVIEWER_ROLES = frozenset({Role.PLANNER, Role.ADMIN})
ADMIN_ROLES = frozenset({Role.ADMIN})


@dataclass(frozen=True)
class AuthenticatedUser:
    id: int
    role: Role
    site_ids: frozenset[int]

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


_SELECT_USER = (
    select(
        UserModel.id,
        UserModel.role,
        func.array(
            select(SiteMembershipModel.site_id)
            .where(SiteMembershipModel.user_id == UserModel.id)
            .scalar_subquery()
        ).label("site_ids"),
    )
    .join(TokenFamilyModel)
    .where(
        TokenFamilyModel.id == bindparam("family_id"),
        TokenFamilyModel.revoked_at.is_(None),
        UserModel.is_active,
    )
)


def authenticate_user(session: Session, family_id: UUID) -> AuthenticatedUser:
    """Load the current role and sites of a token family's user. Nothing here is cached."""
    row = session.connection().execute(_SELECT_USER, {"family_id": family_id}).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return AuthenticatedUser(row.id, row.role, frozenset(row.site_ids))
