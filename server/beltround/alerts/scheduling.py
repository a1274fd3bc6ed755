"""Creates the deliveries of critical events."""

from collections.abc import Sequence

from sqlalchemy import insert
from sqlalchemy.orm import Session

from beltround.alerts.models import AlertDeliveryModel, Channel
from beltround.alerts.queue import enqueue_after_commit
from beltround.alerts.schemas import AlertRecipient
from beltround.alerts.service import load_all_recipients

_INSERT_DELIVERIES = insert(AlertDeliveryModel)


def schedule_alerts(session: Session, site_id: int, event_ids: Sequence[int]) -> None:
    """Create one delivery per event and distinct address, in the events' transaction."""
    if not event_ids:
        return
    destinations = _list_destinations(load_all_recipients(session, site_id))
    deliveries = [
        destination | {"event_id": event_id}
        for event_id in event_ids
        for destination in destinations
    ]
    _insert_deliveries(session, deliveries)


def schedule_alert_test(
    session: Session, alert_test_id: int, recipients: Sequence[AlertRecipient]
) -> None:
    cause = {"alert_test_id": alert_test_id}
    _insert_deliveries(session, [item | cause for item in _list_destinations(recipients)])


def _insert_deliveries(session: Session, deliveries: Sequence[dict[str, object]]) -> None:
    if deliveries:
        session.connection().execute(_INSERT_DELIVERIES, deliveries)
        enqueue_after_commit(session)


def _list_destinations(recipients: Sequence[AlertRecipient]) -> list[dict[str, object]]:
    destinations_by_address: dict[str, dict[str, object]] = {}
    for index, recipient in enumerate(recipients):
        for channel, address in ((Channel.SMS, recipient.phone), (Channel.EMAIL, recipient.email)):
            if address and address.lower() not in destinations_by_address:
                destinations_by_address[address.lower()] = {
                    "recipient_index": index,
                    "recipient_name": recipient.name,
                    "channel": channel,
                    "address": address,
                }
    return list(destinations_by_address.values())
