"""Deletes credentials that can no longer be used.

Photos are never deleted: a record that names one can wait on a phone for any length of time.
"""

from datetime import timedelta

from sqlalchemy import delete, exists, func, or_, select
from sqlalchemy.orm import Session

from beltround.accounts.oauth.models import (
    AuthorizationCodeModel,
    RefreshTokenModel,
    TokenFamilyModel,
)
from beltround.accounts.oauth.store import delete_expired_credentials
from beltround.accounts.password_links.models import LinkPurpose, PasswordLinkModel
from beltround.accounts.sign_in import delete_expired_sign_in_failures
from beltround.alerts.models import AlertDeliveryModel

# Longer than an access token's lifetime, and than the retries of a link's email.
RETENTION_PERIOD = timedelta(days=7)


def delete_expired_rows(session: Session) -> None:
    delete_expired_credentials(session)
    delete_expired_sign_in_failures(session)
    _delete_token_families_without_credentials(session)
    _delete_expired_password_links(session)


def _delete_token_families_without_credentials(session: Session) -> None:
    session.execute(
        delete(TokenFamilyModel).where(
            TokenFamilyModel.created_at < func.now() - RETENTION_PERIOD,
            ~exists().where(RefreshTokenModel.family_id == TokenFamilyModel.id),
            ~exists().where(AuthorizationCodeModel.family_id == TokenFamilyModel.id),
        )
    )


def _delete_expired_password_links(session: Session) -> None:
    """Keep an unanswered invitation, because the portal shows that it has expired."""
    link_ids = select(PasswordLinkModel.id).where(
        PasswordLinkModel.expires_at < func.now() - RETENTION_PERIOD,
        or_(
            PasswordLinkModel.purpose != LinkPurpose.INVITATION,
            PasswordLinkModel.revoked_at.is_not(None),
        ),
    )
    session.execute(
        delete(AlertDeliveryModel).where(AlertDeliveryModel.password_link_id.in_(link_ids))
    )
    session.execute(delete(PasswordLinkModel).where(PasswordLinkModel.id.in_(link_ids)))
