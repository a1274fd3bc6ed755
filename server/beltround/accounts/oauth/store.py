"""Stores, redeems and revokes authorization codes and refresh tokens."""

from datetime import UTC, datetime, timedelta
from secrets import token_urlsafe

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from beltround.accounts.oauth.models import (
    AuthorizationCodeModel,
    RefreshTokenModel,
    TokenFamilyModel,
)
from beltround.accounts.tokens import compute_digest


def revoke_family(family: TokenFamilyModel) -> None:
    family.revoked_at = family.revoked_at or datetime.now(UTC)


def revoke_user_families(session: Session, user_id: int) -> None:
    """End every sign-in of the user."""
    session.execute(
        update(TokenFamilyModel)
        .where(TokenFamilyModel.user_id == user_id, TokenFamilyModel.revoked_at.is_(None))
        .values(revoked_at=func.now())
    )


def authenticate_code(session: Session, code: str, client_id: str) -> AuthorizationCodeModel | None:
    """Return the code if it can be redeemed. A second use revokes the tokens of the first."""
    stored_code = session.get(AuthorizationCodeModel, compute_digest(code), with_for_update=True)
    if stored_code is None or stored_code.family.client_id != client_id:
        return None
    if stored_code.used_at:
        revoke_family(stored_code.family)
    return stored_code if _is_usable(stored_code) else None


def issue_refresh_token(
    session: Session, family: TokenFamilyModel, parent_id: int | None, lifetime: timedelta
) -> str:
    token = token_urlsafe(32)
    session.add(
        RefreshTokenModel(
            digest=compute_digest(token),
            family=family,
            parent_id=parent_id,
            expires_at=datetime.now(UTC) + lifetime,
        )
    )
    return token


def find_refresh_token(session: Session, token: str) -> RefreshTokenModel | None:
    return session.scalar(
        select(RefreshTokenModel).where(RefreshTokenModel.digest == compute_digest(token))
    )


def authenticate_refresh_token(session: Session, token: str) -> RefreshTokenModel | None:
    """Return the token if it can be exchanged.

    A token stays valid until one of its successors is used, so a lost response signs nobody out.
    Presenting it after that means that it was copied, and revokes the family.
    """
    stored_token = find_refresh_token(session, token)
    if stored_token is None:
        return None
    family = session.get_one(TokenFamilyModel, stored_token.family_id, with_for_update=True)
    if family.last_used_token_id not in (stored_token.id, stored_token.parent_id):
        revoke_family(family)
    return stored_token if _is_usable(stored_token) else None


def delete_expired_credentials(session: Session) -> None:
    for model in (AuthorizationCodeModel, RefreshTokenModel):
        session.execute(delete(model).where(model.expires_at < func.now()))


def _is_usable(credential: AuthorizationCodeModel | RefreshTokenModel) -> bool:
    family = credential.family
    is_expired = credential.expires_at <= datetime.now(UTC)
    return not is_expired and family.revoked_at is None and family.user.is_active
