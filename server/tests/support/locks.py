"""Interleaves a request with a transaction that the test holds open."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from tests.support.environment import wait_until

_IS_BLOCKING = text("""
    SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))
""")


@contextmanager
def start_blocked_request(session, send_request):
    """Yield the request's future once it waits for `session`, or has finished. Then commit."""
    with ThreadPoolExecutor() as executor:
        future = executor.submit(send_request)
        try:
            wait_until(lambda: future.done() or session.scalar(_IS_BLOCKING))
            yield future
            session.commit()
        finally:
            session.rollback()
