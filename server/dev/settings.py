"""Settings with development defaults. Environment variables override them."""

import os
from pathlib import Path

from beltround.core.database import parse_database_url
from beltround.core.migrations import SERVER_DIRECTORY
from beltround.core.settings import Settings, load_settings

DEFAULT_DATABASE_URL = "postgresql:///beltround_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_data_directory(database_url: str) -> Path:
    """Return a directory of this database's own, so that several stacks can run side by side."""
    return SERVER_DIRECTORY / ".data" / (parse_database_url(database_url).database or "default")


def build_broker_url(database_url: str) -> str:
    """Use the database as Celery's broker, so that development needs PostgreSQL alone."""
    return "sqla+" + parse_database_url(database_url).render_as_string(hide_password=False)


def load_dev_settings() -> Settings:
    database_url = get_database_url()
    defaults = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "development-only-key-that-signs-nothing-real",
        "PUBLIC_URL": "http://localhost:8000",
        "BROKER_URL": build_broker_url(database_url),
        "MEDIA_DIRECTORY": str(get_data_directory(database_url) / "media"),
        # A phone reaches the development server over plain HTTP.
        "AUTHLIB_INSECURE_TRANSPORT": "1",
    }
    os.environ.update({name: os.environ.get(name) or value for name, value in defaults.items()})
    return load_settings(Settings)
