from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, false, true
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, CreatedAt, PrimaryKey


class Role(StrEnum):
    TECHNICIAN = auto()
    PLANNER = auto()
    ADMIN = auto()


class UserModel(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_is_lower_case"),)

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    # Null until the user has set a password.
    password_hash: Mapped[str | None]
    # Whether the current password was set through a link that only the mailbox of `email` received.
    is_email_confirmed: Mapped[bool] = mapped_column(server_default=false())
    is_active: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[CreatedAt]


class SiteMembershipModel(Base):
    __tablename__ = "site_memberships"

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"), primary_key=True, index=True)
    # Not on the account, so that only a site's own administrators decide where its SMS alerts go.
    phone: Mapped[str | None]


class SignInFailureModel(Base):
    __tablename__ = "sign_in_failures"

    id: Mapped[PrimaryKey]
    # A digest, because people sometimes type a password into the email field.
    email_digest: Mapped[str]
    client_address: Mapped[str]
    created_at: Mapped[CreatedAt]
