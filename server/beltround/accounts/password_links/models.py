from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from beltround.accounts.models import UserModel
from beltround.core.database import Base, CreatedAt


class LinkPurpose(StrEnum):
    INVITATION = auto()
    RESET = auto()
    FORGOTTEN_PASSWORD = auto()


class PasswordLinkModel(Base):
    """The link's token is its id, signed. The table alone is not enough to build one."""

    __tablename__ = "password_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[LinkPurpose]
    # False when the API or a command also returned the link's URL.
    is_email_only: Mapped[bool] = mapped_column(server_default=false())
    # The administrator to whom the API returned the URL.
    shown_to_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    # Set when the link is used or replaced.
    revoked_at: Mapped[datetime | None]

    user: Mapped[UserModel] = relationship(foreign_keys=user_id)
