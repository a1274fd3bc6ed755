"""The delivery status of each message, as users read it."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.alerts.models import AlertDeliveryModel
from beltround.alerts.schemas import AlertDelivery, AlertDeliveryPage
from beltround.events.service import get_event


def list_deliveries(session: Session, condition: ColumnElement[bool]) -> list[AlertDelivery]:
    deliveries = session.scalars(
        select(AlertDeliveryModel)
        .where(condition)
        .order_by(AlertDeliveryModel.recipient_index, AlertDeliveryModel.id)
    )
    return [AlertDelivery.model_validate(delivery) for delivery in deliveries]


def list_event_deliveries(
    session: Session, user: AuthenticatedUser, event_id: int
) -> AlertDeliveryPage:
    condition = AlertDeliveryModel.event_id == get_event(session, user, event_id).id
    return AlertDeliveryPage(items=list_deliveries(session, condition), next_cursor=None)
