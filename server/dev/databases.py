"""Creates and drops whole databases."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql

from beltround.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from dev.settings import get_data_directory


def create_database_if_missing(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, name):
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, name):
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[tuple[psycopg.Connection, str]]:
    """Yield a connection to the maintenance database, and the name of the URL's database."""
    url = parse_database_url(database_url)
    if not url.database:
        raise SystemExit("DATABASE_URL must name a database")
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            server_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL ({reason})"
        ) from None
    with connection:
        yield connection, url.database
