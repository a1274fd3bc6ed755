"""Group commit: concurrent requests share one transaction and its round trips."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

MAX_BATCH_SIZE = 32
# About twice the event loop iterations between a request's arrival and its call of `submit`.
YIELD_COUNT = 10

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[ItemT, ResultT]):
    """Processes one batch at a time. Items that arrive meanwhile form the next.

    `process_batch` returns one result per item. If it raises, every item gets that error.
    """

    def __init__(
        self, process_batch: Callable[[Sequence[ItemT]], Awaitable[Sequence[ResultT]]]
    ) -> None:
        self._process_batch = process_batch
        self._waiting: list[tuple[ItemT, asyncio.Future[ResultT]]] = []
        self._task: asyncio.Task[None] | None = None

    async def submit(self, item: ItemT) -> ResultT:
        future: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self._waiting.append((item, future))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._process_waiting())
        # Shielded, so that a cancelled request leaves a future that can still take its result.
        return await asyncio.shield(future)

    async def _process_waiting(self) -> None:
        while self._waiting:
            await _yield_to_received_requests()
            batch = self._waiting[:MAX_BATCH_SIZE]
            del self._waiting[:MAX_BATCH_SIZE]
            items, futures = zip(*batch, strict=True)
            try:
                results = await self._process_batch(items)
            except Exception as error:
                for future in futures:
                    future.set_exception(error)
            else:
                for future, result in zip(futures, results, strict=True):
                    future.set_result(result)


async def _yield_to_received_requests() -> None:
    """Let requests that have already arrived join the batch. On an idle loop it takes no time."""
    for _ in range(YIELD_COUNT):
        await asyncio.sleep(0)
