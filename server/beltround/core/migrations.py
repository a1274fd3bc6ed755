"""Runs the Alembic migrations."""

from pathlib import Path

from sqlalchemy import Engine

SERVER_DIRECTORY = Path(__file__).parents[2]


def upgrade_schema(engine: Engine, revision: str = "head") -> None:
    # Imported here, because Alembic would add 12 MiB to each API and worker process.
    from alembic import command
    from alembic.config import Config

    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, revision)
