import socket
import time
from contextlib import contextmanager
from uuid import uuid4

from beltround.core.database import parse_database_url
from beltround.core.settings import Settings
from dev.databases import drop_database
from dev.settings import get_database_url

PUBLIC_URL = "https://beltround.example.com"


@contextmanager
def reserve_database_url():
    """Yield the URL of a database that does not exist yet, and drop it afterwards."""
    url = parse_database_url(get_database_url()).set(database=f"beltround_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def build_settings(database_url, media_directory):
    # Passing every default overrides the environment, which may name a real mail server.
    defaults = dict(Settings.model_construct())
    return Settings(
        **defaults,
        database_url=database_url,
        secret_key=uuid4().hex,
        public_url=PUBLIC_URL,
        broker_url="memory://",
        media_directory=media_directory,
    )


def find_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(get_result, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within {timeout_seconds} s"
        time.sleep(0.02)
    return result
