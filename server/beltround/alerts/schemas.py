from typing import Literal

from beltround.core.pagination import Page
from beltround.core.schemas import Id, Schema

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
