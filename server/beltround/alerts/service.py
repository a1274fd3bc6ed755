"""A site's alert recipients: those that an admin entered, then its active planners."""

from sqlalchemy import bindparam, literal, select, union_all
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import Role, SiteMembershipModel, UserModel
from beltround.alerts.models import AlertRecipientModel
from beltround.alerts.schemas import AlertRecipient, AlertRecipientPage, RecipientSource
from beltround.core.pagination import Keyset, PageRequest
from beltround.core.schemas import Id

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
        UserModel.phone,
        UserModel.email,
    )
    .join_from(UserModel, SiteMembershipModel)
    .where(UserModel.role == Role.PLANNER, UserModel.is_active),
).subquery()
_SORT_COLUMNS = [_recipients.c.source, _recipients.c.id]
_ENTERED_FIRST = Keyset(_SORT_COLUMNS, tuple[RecipientSource, Id], descending=False)
_SELECT_SITE_RECIPIENTS = (
    select(_recipients)
    .where(_recipients.c.site_id == bindparam("site_id"))
    .order_by(*_SORT_COLUMNS)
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
