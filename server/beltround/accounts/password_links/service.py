from collections.abc import Collection
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from beltround.accounts.models import SiteMembershipModel, UserModel
from beltround.accounts.oauth.store import revoke_user_families
from beltround.accounts.password_links.models import LinkPurpose, PasswordLinkModel
from beltround.accounts.password_links.tokens import decode_link_id
from beltround.accounts.passwords import hash_password
from beltround.accounts.sign_in import delete_sign_in_failures
from beltround.alerts.models import AlertDeliveryModel, Channel, DeliveryStatus
from beltround.alerts.queue import enqueue_after_commit
from beltround.core.settings import Settings
from beltround.core.sorting import count_rows

LINK_LIFETIMES = {
    LinkPurpose.INVITATION: timedelta(days=7),
    LinkPurpose.RESET: timedelta(hours=24),
    LinkPurpose.FORGOTTEN_PASSWORD: timedelta(hours=1),
}
# Bounds the mail that a stranger can cause to one address.
MAX_FORGOTTEN_PASSWORD_LINKS_PER_HOUR = 3


def replace_links(session: Session, user: UserModel) -> PasswordLinkModel:
    """Revoke the user's links and create one: an invitation until they have a password."""
    revoke_links(session, user.id)
    purpose = LinkPurpose.RESET if user.password_hash else LinkPurpose.INVITATION
    return _create_link(session, user, purpose)


def schedule_link_email(session: Session, link: PasswordLinkModel) -> None:
    session.add(
        AlertDeliveryModel(
            password_link_id=link.id,
            recipient_index=0,
            recipient_name=link.user.name,
            channel=Channel.EMAIL,
            address=link.user.email,
        )
    )
    enqueue_after_commit(session)


def revoke_links(session: Session, user_id: int) -> None:
    _revoke_matching_links(session, PasswordLinkModel.user_id == user_id)


def revoke_shown_links(session: Session, admin_id: int, site_ids: Collection[int]) -> None:
    """Revoke the links that were shown to `admin_id` and belong to members of `site_ids`."""
    member_ids = select(SiteMembershipModel.user_id).where(
        SiteMembershipModel.site_id.in_(site_ids)
    )
    _revoke_matching_links(
        session,
        PasswordLinkModel.shown_to_id == admin_id,
        PasswordLinkModel.user_id.in_(member_ids),
    )


def _revoke_matching_links(session: Session, *filters: ColumnElement[bool]) -> None:
    """Also stops the retries of their emails."""
    link_ids = session.scalars(
        update(PasswordLinkModel)
        .where(*filters, PasswordLinkModel.revoked_at.is_(None))
        .values(revoked_at=func.now())
        .returning(PasswordLinkModel.id)
    ).all()
    session.execute(
        update(AlertDeliveryModel)
        .where(AlertDeliveryModel.password_link_id.in_(link_ids))
        .where(AlertDeliveryModel.status == DeliveryStatus.PENDING)
        .values(status=DeliveryStatus.FAILED)
    )


def invalidate_links_for_new_site(session: Session, user: UserModel) -> None:
    """Call it when `user` gains a site: an administrator of their other sites may hold a link.

    A user who has no password yet gets a new invitation, by email only.
    """
    if user.password_hash is None and user.is_active:
        _send_by_email_only(session, replace_links(session, user))
    else:
        revoke_links(session, user.id)


def request_forgotten_password_link(session: Session, email: str) -> None:
    """Email a link to an active account. Earlier links stay valid: anyone can make this request."""
    user = session.scalar(
        select(UserModel)
        .where(UserModel.email == email.strip().lower(), UserModel.is_active)
        .with_for_update(key_share=True)
    )
    if user is None:
        return
    recent_links = select(PasswordLinkModel.id).where(
        PasswordLinkModel.user_id == user.id,
        PasswordLinkModel.purpose == LinkPurpose.FORGOTTEN_PASSWORD,
        PasswordLinkModel.created_at > func.now() - timedelta(hours=1),
    )
    if count_rows(session, recent_links) < MAX_FORGOTTEN_PASSWORD_LINKS_PER_HOUR:
        _send_by_email_only(session, _create_link(session, user, LinkPurpose.FORGOTTEN_PASSWORD))


def authenticate_link(session: Session, settings: Settings, token: str) -> PasswordLinkModel | None:
    """Return a usable link with its user locked, so that concurrent uses succeed only once."""
    link_id = decode_link_id(settings, token)
    link = session.get(PasswordLinkModel, link_id) if link_id else None
    if link is None:
        return None
    user = session.get_one(UserModel, link.user_id, with_for_update={"key_share": True})
    session.refresh(link)
    is_usable = link.revoked_at is None and link.expires_at > datetime.now(UTC) and user.is_active
    return link if is_usable else None


def set_password(
    session: Session, user: UserModel, password: str, *, is_email_confirmed: bool
) -> None:
    """Also ends the user's sign-ins, links and sign-in throttle."""
    user.password_hash = hash_password(password)
    user.is_email_confirmed = is_email_confirmed
    revoke_links(session, user.id)
    revoke_user_families(session, user.id)
    delete_sign_in_failures(session, user.email)


def _send_by_email_only(session: Session, link: PasswordLinkModel) -> None:
    link.is_email_only = True
    schedule_link_email(session, link)


def _create_link(session: Session, user: UserModel, purpose: LinkPurpose) -> PasswordLinkModel:
    expires_at = datetime.now(UTC) + LINK_LIFETIMES[purpose]
    link = PasswordLinkModel(user=user, purpose=purpose, expires_at=expires_at)
    session.add(link)
    session.flush()
    return link
