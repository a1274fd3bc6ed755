"""Response bodies that may be too large for memory.

A route writes the whole body inside its transaction. It is sent afterwards, so a slow client holds
no database connection.
"""

from collections.abc import AsyncIterator
from functools import partial
from tempfile import SpooledTemporaryFile
from typing import IO, Annotated

from fastapi import Depends
from fastapi.responses import StreamingResponse

from beltround.core.body_limit import MEGABYTE


async def open_spool() -> AsyncIterator[IO[bytes]]:
    """FastAPI closes the file after it has sent the response."""
    with SpooledTemporaryFile(max_size=MEGABYTE) as spool:
        yield spool


def build_spooled_response(spool: IO[bytes], media_type: str) -> StreamingResponse:
    spool.seek(0)
    return StreamingResponse(iter(partial(spool.read, MEGABYTE), b""), media_type=media_type)


SpoolDep = Annotated[IO[bytes], Depends(open_spool)]
