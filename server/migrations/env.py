"""Alembic's entry point, for `upgrade_schema` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from beltround.core.database import Database
from beltround.core.settings import DatabaseSettings, load_settings
from beltround.models import metadata


def is_managed_name(name: str | None, _type: object, _parent_names: object) -> bool:
    # Celery's database transport keeps its own tables in a development database.
    return not (name or "").startswith("kombu_")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with Database(load_settings(DatabaseSettings)).engine.begin() as new_connection:
        run_migrations(new_connection)
