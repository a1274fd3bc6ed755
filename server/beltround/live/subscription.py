"""The messages that one authenticated WebSocket client receives."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from datetime import UTC, datetime
from time import monotonic
from typing import Any

from starlette.concurrency import run_in_threadpool

from beltround.accounts.access import REVIEWER_ROLES, AuthenticatedUser
from beltround.accounts.caller import Caller
from beltround.core.errors import ApiError, ErrorCode
from beltround.live.changes import Change, Entity

# Past this backlog, a slow client is told to refetch everything instead.
MAX_PENDING_CHANGE_COUNT = 500


class Subscription:
    def __init__(self, caller: Caller, heartbeat_seconds: float) -> None:
        self._caller = caller
        self._heartbeat_seconds = heartbeat_seconds
        self._user: AuthenticatedUser | None = None
        self._pending_changes: list[Change] = []
        self._needs_resync = False
        self._has_work = asyncio.Event()

    def receive_change(self, change: Change) -> None:
        if not self._can_receive(change):
            change = _redact_change(change)
            if not self._can_receive(change) or change in self._pending_changes:
                return
        if len(self._pending_changes) >= MAX_PENDING_CHANGE_COUNT:
            self.request_resync()
            return
        self._pending_changes.append(change)
        self._has_work.set()

    def request_resync(self) -> None:
        self._pending_changes = []
        self._needs_resync = True
        self._has_work.set()

    async def stream_messages(self) -> AsyncIterator[dict[str, Any]]:
        """Yield messages until the token expires or the user loses access; then raise `ApiError`.

        The user is loaded again before each batch, so a removed site takes effect at once.
        """
        await self._reload_user()
        yield {"type": "ready"}
        next_heartbeat_time = monotonic() + self._heartbeat_seconds
        while True:
            await self._wait_for_work(next_heartbeat_time - monotonic())
            changes, self._pending_changes = self._pending_changes, []
            await self._reload_user()
            if self._needs_resync:
                self._needs_resync = False
                yield {"type": "resync"}
            for change in filter(self._can_receive, changes):
                yield {"type": "changed", **change.model_dump(mode="json", exclude={"author_id"})}
            if monotonic() >= next_heartbeat_time:
                next_heartbeat_time = monotonic() + self._heartbeat_seconds
                yield {"type": "heartbeat"}

    async def _wait_for_work(self, timeout_seconds: float) -> None:
        with suppress(TimeoutError):
            async with asyncio.timeout(min(timeout_seconds, self._get_seconds_until_expiry())):
                await self._has_work.wait()
        self._has_work.clear()

    async def _reload_user(self) -> None:
        if self._get_seconds_until_expiry() <= 0:
            raise ApiError(ErrorCode.UNAUTHENTICATED)
        self._user = await run_in_threadpool(self._load_user)

    def _load_user(self) -> AuthenticatedUser:
        with self._caller.begin() as (_session, user):
            return user

    def _get_seconds_until_expiry(self) -> float:
        return (self._caller.token.expires_at - datetime.now(UTC)).total_seconds()

    def _can_receive(self, change: Change) -> bool:
        user = self._user
        if user is None or change.site_id not in user.site_ids:
            return False
        return user.role in REVIEWER_ROLES or change.author_id in (None, user.id)


def _redact_change(change: Change) -> Change:
    """Another author's record may change due dates and open findings, which everyone sees."""
    site_id = change.site_id
    return Change(
        entity=Entity.INSPECTION_STATUS, site_id=site_id, ids=[str(site_id)], author_id=None
    )
