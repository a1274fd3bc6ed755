"""Response bodies that may be too large for memory."""

from collections.abc import Callable, Mapping
from contextlib import ExitStack
from functools import partial
from tempfile import SpooledTemporaryFile
from typing import IO

from fastapi.responses import StreamingResponse
from starlette.types import Receive, Scope, Send

from beltround.core.body_limit import MEGABYTE


class SpooledResponse(StreamingResponse):
    """Has `write_body` fill a temporary file at once, and sends that file later.

    The route's transaction ends before the body is sent, so a slow client holds no connection.
    """

    def __init__(
        self,
        write_body: Callable[[IO[bytes]], None],
        media_type: str,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        with ExitStack() as stack:
            file = stack.enter_context(SpooledTemporaryFile(max_size=MEGABYTE))
            write_body(file)
            file.seek(0)
            self._exit_stack = stack.pop_all()
        chunks = iter(partial(file.read, MEGABYTE), b"")
        super().__init__(chunks, headers=headers, media_type=media_type)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with self._exit_stack:
            await super().__call__(scope, receive, send)
