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
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from beltround.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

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
    """One connection pool. `with database.sessions.begin() as session` is one transaction."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(
            parse_database_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        )
        self.sessions: sessionmaker[Session] = sessionmaker(self.engine, expire_on_commit=False)
