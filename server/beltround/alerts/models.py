from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, PrimaryKey


class Channel(StrEnum):
    SMS = auto()
    EMAIL = auto()


class DeliveryStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    NOT_CONFIGURED = auto()
    FAILED = auto()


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
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[int] = mapped_column(ForeignKey("events.id"))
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
