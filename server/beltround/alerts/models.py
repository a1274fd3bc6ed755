from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, CreatedAt, PrimaryKey


class Channel(StrEnum):
    SMS = auto()
    EMAIL = auto()


class DeliveryStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    NOT_CONFIGURED = auto()
    FAILED = auto()


class FailureReason(StrEnum):
    TIMEOUT = auto()
    UNREACHABLE = auto()
    CREDENTIALS_REFUSED = auto()
    ADDRESS_REFUSED = auto()
    MESSAGE_REFUSED = auto()
    OTHER = auto()


class AlertTestModel(Base):
    __tablename__ = "alert_tests"

    id: Mapped[PrimaryKey]
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"))
    requested_by_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]


class AlertRecipientModel(Base):
    """A recipient that an admin entered. A site's active planners are recipients too."""

    __tablename__ = "alert_recipients"

    id: Mapped[PrimaryKey]
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]


class AlertDeliveryModel(Base):
    """One message to one address. These rows, not the broker, record what is still to send."""

    __tablename__ = "alert_deliveries"
    __table_args__ = (
        UniqueConstraint("event_id", "channel", "address"),
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint(
            "num_nonnulls(event_id, alert_test_id, password_link_id) = 1", name="has_one_cause"
        ),
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[int | None] = mapped_column(ForeignKey("events.id"))
    alert_test_id: Mapped[int | None] = mapped_column(ForeignKey("alert_tests.id"), index=True)
    password_link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("password_links.id"), index=True
    )
    # Shared by the SMS and the email of one person, within one event.
    recipient_index: Mapped[int]
    recipient_name: Mapped[str]
    channel: Mapped[Channel]
    address: Mapped[str]
    status: Mapped[DeliveryStatus] = mapped_column(server_default=DeliveryStatus.PENDING.value)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    sent_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    failure_reason: Mapped[FailureReason | None]
