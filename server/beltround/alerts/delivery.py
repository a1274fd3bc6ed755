"""Sends due deliveries and records the results."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from beltround.alerts.content import AlertContent
from beltround.alerts.failures import classify_failure
from beltround.alerts.messages import load_contents
from beltround.alerts.messenger import ChannelNotConfiguredError, Messenger
from beltround.alerts.models import AlertDeliveryModel, Channel, DeliveryStatus
from beltround.core.database import Database
from beltround.core.logs import redact_link_tokens
from beltround.core.settings import Settings
from beltround.events.models import EventModel
from beltround.events.transitions import publish_event_change

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
# Longer than the longest send, so a claim lapses only when its worker has died.
CLAIM_DURATION = timedelta(seconds=30)
RECORD_RETRY_DELAY_SECONDS = 1
INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 600
# About 24 hours of retries.
MAX_ATTEMPT_COUNT = 150


def get_retry_delay(attempt_count: int) -> timedelta:
    seconds = INITIAL_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY_SECONDS))


def claim_due_deliveries(session: Session) -> Sequence[AlertDeliveryModel]:
    """Postpone a batch by `CLAIM_DURATION`, so that no other worker takes it after the commit."""
    deliveries = session.scalars(
        select(AlertDeliveryModel)
        .where(
            AlertDeliveryModel.status == DeliveryStatus.PENDING,
            AlertDeliveryModel.next_attempt_at <= func.now(),
        )
        .order_by(AlertDeliveryModel.attempt_count, AlertDeliveryModel.id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    claim_expires_at = datetime.now(UTC) + CLAIM_DURATION
    for delivery in deliveries:
        delivery.attempt_count += 1
        delivery.next_attempt_at = claim_expires_at
    return deliveries


def send_deliveries(
    settings: Settings,
    database: Database,
    messenger: Messenger,
    deliveries: Sequence[AlertDeliveryModel],
) -> None:
    """Send claimed deliveries concurrently, so that a slow address delays no other."""
    with database.sessions.begin() as session:
        contents = load_contents(session, settings, deliveries)

    async def deliver(delivery: AlertDeliveryModel) -> None:
        error = await _attempt_delivery(settings, messenger, delivery, contents[delivery.id])
        try:
            await _record_attempt_with_retry(database, delivery, error)
        except Exception:
            # Raising would cancel the batch's other sends.
            logger.exception("Could not record the result of delivery %s", delivery.id)

    async def deliver_all() -> None:
        await asyncio.gather(*map(deliver, deliveries))

    asyncio.run(deliver_all())


async def _attempt_delivery(
    settings: Settings, messenger: Messenger, delivery: AlertDeliveryModel, content: AlertContent
) -> Exception | None:
    try:
        async with asyncio.timeout(settings.alert_timeout_seconds):
            if delivery.channel is Channel.SMS:
                await messenger.send_sms(delivery.address, content.sms_body)
            else:
                await messenger.send_email(delivery.address, content.email)
    except Exception as error:
        logger.warning("Delivery %s by %s failed: %r", delivery.id, delivery.channel, error)
        return error
    return None


async def _record_attempt_with_retry(
    database: Database, claimed_delivery: AlertDeliveryModel, error: Exception | None
) -> None:
    """Retry while the claim lasts: a success that is not recorded is sent again."""
    while True:
        try:
            return await asyncio.to_thread(_record_attempt, database, claimed_delivery, error)
        except OperationalError:
            if datetime.now(UTC) >= claimed_delivery.next_attempt_at:
                raise
            await asyncio.sleep(RECORD_RETRY_DELAY_SECONDS)


def _record_attempt(
    database: Database, claimed_delivery: AlertDeliveryModel, error: Exception | None
) -> None:
    with database.sessions.begin() as session:
        # The lock orders an event's results, so that the last success sees all the others.
        event_id = claimed_delivery.event_id
        event = session.get_one(EventModel, event_id, with_for_update=True) if event_id else None
        delivery = session.get_one(AlertDeliveryModel, claimed_delivery.id)
        if delivery.status is not DeliveryStatus.PENDING:
            return
        _apply_result(delivery, error)
        if event is None or delivery.status is DeliveryStatus.PENDING:
            return
        has_unsent_delivery = exists().where(
            AlertDeliveryModel.event_id == event.id,
            AlertDeliveryModel.status != DeliveryStatus.SENT,
        )
        if not session.scalar(select(has_unsent_delivery)):
            event.notified_at = delivery.sent_at
        publish_event_change(session, event)


def _apply_result(delivery: AlertDeliveryModel, error: Exception | None) -> None:
    now = datetime.now(UTC)
    delivery.last_error = redact_link_tokens(repr(error)) if error else None
    delivery.failure_reason = classify_failure(error) if error else None
    if error is None:
        delivery.status = DeliveryStatus.SENT
        delivery.sent_at = now
    elif isinstance(error, ChannelNotConfiguredError):
        delivery.status = DeliveryStatus.NOT_CONFIGURED
    elif delivery.alert_test_id or delivery.attempt_count >= MAX_ATTEMPT_COUNT:
        delivery.status = DeliveryStatus.FAILED
    else:
        delivery.next_attempt_at = now + get_retry_delay(delivery.attempt_count)
