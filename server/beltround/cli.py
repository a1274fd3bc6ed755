"""The `beltround` command."""

import json

import typer
import uvicorn

from beltround.accounts.commands import commands as account_commands
from beltround.alerts.messenger import create_messenger
from beltround.api import build_openapi_document
from beltround.core.database import Database
from beltround.core.migrations import SERVER_DIRECTORY, upgrade_schema
from beltround.core.settings import DatabaseSettings, Settings, load_settings
from beltround.worker import create_worker

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(account_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the schema of the database at DATABASE_URL up to date."""
    upgrade_schema(Database(load_settings(DatabaseSettings)).engine)


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API."""
    # Fails here once, rather than in each process that uvicorn would keep restarting.
    load_settings(Settings)
    uvicorn.run(
        "beltround.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@cli.command("worker")
def run_worker() -> None:
    """Deliver alerts."""
    _run_celery_command("worker")


@cli.command("beat")
def run_beat() -> None:
    """Schedule alert retries and clean-up. Run one per deployment."""
    _run_celery_command("beat")


@cli.command("export-openapi")
def export_openapi() -> None:
    """Write server/openapi.json."""
    document = json.dumps(build_openapi_document(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", newline="\n")


def _run_celery_command(command: str) -> None:
    settings = load_settings(Settings)
    create_worker(settings, create_messenger(settings)).start([command, "--loglevel=WARNING"])
