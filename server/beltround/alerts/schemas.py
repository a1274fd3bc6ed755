from datetime import datetime
from typing import Literal

from beltround.alerts.models import Channel, DeliveryStatus, FailureReason
from beltround.core.contacts import TypedEmail, TypedPhone
from beltround.core.pagination import Page
from beltround.core.schemas import Id, Schema
from beltround.core.text import Name

RecipientSource = Literal["entered", "planner"]


class AlertRecipient(Schema):
    id: Id
    """The id of the entered recipient or of the planner; unique together with `source`."""
    site_id: Id
    source: RecipientSource
    name: str
    phone: str | None
    email: str | None


class AlertRecipientPage(Page[AlertRecipient]):
    pass


class AlertRecipientInput(Schema):
    name: Name
    phone: TypedPhone | None = None
    """As typed. Without a country code, it is read in the site's country."""
    email: TypedEmail | None = None


class AlertDelivery(Schema):
    id: Id
    recipient_index: int
    """Shared by the SMS and the email of one person."""
    recipient_name: str
    channel: Channel
    address: str
    status: DeliveryStatus
    attempt_count: int
    sent_at: datetime | None
    failure_reason: FailureReason | None
    """Of the last attempt. With the status `pending`, the message is being retried."""


class AlertDeliveryPage(Page[AlertDelivery]):
    pass


class AlertRecipientKey(Schema):
    source: RecipientSource
    id: Id


class AlertTestCreate(Schema):
    recipient: AlertRecipientKey | None = None
    """Null means every recipient of the site."""


class AlertTest(Schema):
    id: Id
    created_at: datetime
    deliveries: list[AlertDelivery]
