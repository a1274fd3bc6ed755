"""Interleaves a request with a transaction that the test holds open."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import text

from beltround.sites import lock_timeout
from beltround.sites.service import lock_site
from tests.support.environment import wait_until

_IS_BLOCKING = text("""
    SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))
""")


@contextmanager
def hold_site_lock(database, site):
    """Hold the lock that an import or change-out takes, with a shortened timeout for requests."""
    with (
        patch.object(lock_timeout, "LOCK_TIMEOUT_MILLISECONDS", 200),
        database.sessions.begin() as session,
    ):
        lock_site(session, site.site_id)
        yield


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
