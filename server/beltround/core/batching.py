"""Group commit: concurrent requests share one transaction and its round trips."""

import asyncio
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from starlette.concurrency import run_in_threadpool

MAX_BATCH_SIZE = 32

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[ItemT, ResultT]):
    """Processes one batch at a time. Items that arrive meanwhile form the next, so none idles.

    `process_batch` runs in a worker thread, returns one result per item, and must have no effect
    when it raises. A failed batch is processed again item by item, so each gets its own error.
    """

    def __init__(self, process_batch: Callable[[Sequence[ItemT]], Sequence[ResultT]]) -> None:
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
        while batch := self._waiting[:MAX_BATCH_SIZE]:
            del self._waiting[:MAX_BATCH_SIZE]
            await self._settle_futures(batch)

    async def _settle_futures(self, batch: Sequence[tuple[ItemT, asyncio.Future[ResultT]]]) -> None:
        items, futures = zip(*batch, strict=True)
        try:
            results = await run_in_threadpool(self._process_batch, items)
        except Exception as error:
            if len(batch) == 1:
                futures[0].set_exception(error)
            else:
                await asyncio.gather(*(self._settle_futures([entry]) for entry in batch))
            return
        for future, result in zip(futures, results, strict=True):
            future.set_result(result)
