"""Adds, edits and removes the recipients that an admin enters."""

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.alerts.models import AlertRecipientModel
from beltround.alerts.schemas import AlertRecipient, AlertRecipientInput
from beltround.core.contacts import parse_email, parse_phone
from beltround.core.errors import ApiError, ErrorCode
from beltround.sites.service import get_site


def create_recipient(
    session: Session, user: AuthenticatedUser, site_id: int, body: AlertRecipientInput
) -> AlertRecipient:
    return _store_recipient(session, user, AlertRecipientModel(site_id=site_id), body)


def update_recipient(
    session: Session, user: AuthenticatedUser, recipient_id: int, body: AlertRecipientInput
) -> AlertRecipient:
    return _store_recipient(session, user, _lock_recipient(session, user, recipient_id), body)


def delete_recipient(session: Session, user: AuthenticatedUser, recipient_id: int) -> None:
    """Past deliveries keep their own copy of the name and address."""
    session.delete(_lock_recipient(session, user, recipient_id))


def _lock_recipient(
    session: Session, user: AuthenticatedUser, recipient_id: int
) -> AlertRecipientModel:
    recipient = session.get(AlertRecipientModel, recipient_id, with_for_update=True)
    return user.require_site_row(recipient, "recipient")


def _store_recipient(
    session: Session,
    user: AuthenticatedUser,
    recipient: AlertRecipientModel,
    body: AlertRecipientInput,
) -> AlertRecipient:
    site = get_site(session, user, recipient.site_id)
    if not body.phone and not body.email:
        raise ApiError(ErrorCode.INVALID_INPUT, "Enter a phone number, an email address, or both.")
    recipient.name = body.name
    recipient.phone = parse_phone(body.phone, site.timezone, stored_phone=recipient.phone)
    recipient.email = parse_email(body.email) if body.email else None
    session.add(recipient)
    session.flush()
    return AlertRecipient.model_validate(vars(recipient) | {"source": "entered"})
