"""Bounds how long a phone's request holds a pooled connection while its site is locked."""

from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import LockNotAvailable
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from beltround.core.errors import ApiError, ErrorCode

LOCK_TIMEOUT_MILLISECONDS = 3000


@contextmanager
def limit_lock_wait(session: Session) -> Iterator[None]:
    """Set `lock_timeout` for the rest of the transaction, and raise `site_busy` if it expires."""
    is_local = True
    session.execute(
        select(func.set_config("lock_timeout", str(LOCK_TIMEOUT_MILLISECONDS), is_local))
    )
    try:
        yield
    except OperationalError as error:
        if isinstance(error.orig, LockNotAvailable):
            raise ApiError(ErrorCode.SITE_BUSY) from error
        raise
