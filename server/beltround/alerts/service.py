"""A site's alert recipients: those that an admin entered, then its active planners."""

from sqlalchemy import bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.alerts.models import AlertRecipientModel
from beltround.alerts.schemas import AlertRecipient, AlertRecipientPage, RecipientSource
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortKey, SortOrder, build_id_key

_recipients = union_all(
    select(
        literal("entered").label("source"),
        AlertRecipientModel.id,
        AlertRecipientModel.site_id,
        AlertRecipientModel.name,
        AlertRecipientModel.phone,
        AlertRecipientModel.email,
    ),
    select(
        literal("planner"),
        UserModel.id,
        SiteMembershipModel.site_id,
        UserModel.name,
        SiteMembershipModel.phone,
        UserModel.email,
    )
    .join_from(UserModel, SiteMembershipModel)
    .where(UserModel.role == Role.PLANNER, UserModel.is_active),
).subquery()
_ENTERED_FIRST = SortOrder(
    [SortKey(_recipients.c.source, RecipientSource), build_id_key(_recipients.c.id)]
)
_SELECT_SITE_RECIPIENTS = _ENTERED_FIRST.sort_query(
    select(_recipients).where(_recipients.c.site_id == bindparam("site_id"))
)


def list_alert_recipients(
    session: Session, user: AuthenticatedUser, site_id: int, page: PageRequest
) -> AlertRecipientPage:
    query = select(_recipients).where(user.restrict_to_sites(_recipients.c.site_id, site_id))
    rows, next_cursor = _ENTERED_FIRST.fetch_page(session, query, page)
    return AlertRecipientPage(items=rows, next_cursor=next_cursor)


def load_all_recipients(session: Session, site_id: int) -> list[AlertRecipient]:
    rows = session.connection().execute(_SELECT_SITE_RECIPIENTS, {"site_id": site_id})
    return [AlertRecipient.model_validate(row) for row in rows]
