"""The declarative base, the engine and the session factory."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from sqlalchemy import (
    URL,
    BigInteger,
    DateTime,
    Enum,
    Identity,
    MetaData,
    Text,
    create_engine,
    func,
    make_url,
)
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from beltround.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
_ENGINE_OPTIONS: dict[str, Any] = {
    "max_overflow": 0,
    "hide_parameters": True,
    "connect_args": {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        # On a large site, compiling a query takes longer than running it.
        "options": "-c timezone=UTC -c jit=off",
    },
}

PrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
CreatedAt = Annotated[datetime, mapped_column(server_default=func.now())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """The connection pools. `with database.sessions.begin() as session` is one transaction."""

    def __init__(self, settings: DatabaseSettings) -> None:
        url = parse_database_url(settings.database_url)
        self.engine = create_engine(url, pool_size=settings.database_pool_size, **_ENGINE_OPTIONS)
        self.sessions: sessionmaker[Session] = sessionmaker(self.engine, expire_on_commit=False)
        # For group commits. They run on the event loop: a thread would compete with it for the GIL.
        self.batch_engine = create_async_engine(url, pool_size=1, **_ENGINE_OPTIONS)
        # With `sessions` as the base, its listeners also receive the events of these sessions.
        self.batch_sessions = async_sessionmaker(
            self.batch_engine, sync_session_class=self.sessions
        )
