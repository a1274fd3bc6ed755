"""Authorization codes and refresh tokens are stored as SHA-256 digests."""

from datetime import datetime
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin, ClientMixin, TokenMixin
from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beltround.accounts.models import UserModel
from beltround.core.database import Base, CreatedAt, PrimaryKey


class TokenFamilyModel(Base):
    """One sign-in, and every token that descends from it."""

    __tablename__ = "token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    client_id: Mapped[str]
    scope: Mapped[str]
    last_used_token_id: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[CreatedAt]
    revoked_at: Mapped[datetime | None]

    user: Mapped[UserModel] = relationship()


class AuthorizationCodeModel(Base, AuthorizationCodeMixin):
    __tablename__ = "authorization_codes"

    digest: Mapped[str] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(ForeignKey("token_families.id"))
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    code_challenge_method: Mapped[str]
    nonce: Mapped[str | None]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]

    family: Mapped[TokenFamilyModel] = relationship()

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return self.family.scope


class RefreshTokenModel(Base, TokenMixin):
    __tablename__ = "refresh_tokens"

    id: Mapped[PrimaryKey]
    digest: Mapped[str] = mapped_column(unique=True)
    family_id: Mapped[UUID] = mapped_column(ForeignKey("token_families.id"))
    # The token that was exchanged for this one. Not a foreign key: it expires first.
    parent_id: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime]

    family: Mapped[TokenFamilyModel] = relationship()

    def check_client(self, client: ClientMixin) -> bool:
        return self.family.client_id == client.get_client_id()

    def get_scope(self) -> str:
        return self.family.scope
