"""Receives notifications on one connection per process and passes them to subscribers."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Protocol

import psycopg
from psycopg import sql
from sqlalchemy import URL

from beltround.core.database import CONNECT_TIMEOUT_SECONDS
from beltround.live.changes import CHANGE_CHANNEL, Change

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
LISTENER_APPLICATION_NAME = "beltround-listener"


class Subscriber(Protocol):
    def receive_change(self, change: Change) -> None: ...

    def request_resync(self) -> None: ...


class ChangeHub:
    def __init__(self, database_url: URL) -> None:
        self._conninfo = database_url.set(drivername="postgresql").render_as_string(False)
        self._subscribers: set[Subscriber] = set()
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        await self._first_attempt_finished.wait()
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, subscriber: Subscriber) -> Iterator[None]:
        self._subscribers.add(subscriber)
        try:
            yield
        finally:
            self._subscribers.remove(subscriber)

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except Exception as error:
                logger.warning("LISTEN failed, reconnecting: %s", error)
            self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection never writes, so only TCP keepalives notice a lost peer.
            keepalives_idle=20,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANGE_CHANNEL)))
            self._first_attempt_finished.set()
            for subscriber in self._subscribers:
                subscriber.request_resync()
            async for notification in connection.notifies():
                change = Change.model_validate_json(notification.payload)
                for subscriber in self._subscribers:
                    subscriber.receive_change(change)
