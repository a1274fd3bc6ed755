"""The `beltround` command."""

import json
import logging.config
from datetime import UTC, datetime

import typer
import uvicorn

from beltround.accounts.commands import commands as account_commands
from beltround.alerts.messenger import create_messenger
from beltround.api import build_openapi_document
from beltround.core.database import Database
from beltround.core.logs import LOG_CONFIG
from beltround.core.migrations import SERVER_DIRECTORY, upgrade_schema
from beltround.core.settings import DatabaseSettings, Settings, load_settings
from beltround.sync.restore import skip_lost_numbers
from beltround.worker import create_worker

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
# Longer than Caddy's and nginx's, so that a proxy never reuses a connection as it closes.
KEEP_ALIVE_SECONDS = 130
# uvicorn kills a process that does not answer, and serialising a large bundle holds the GIL.
HEALTH_CHECK_TIMEOUT_SECONDS = 60

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(account_commands)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the schema of the database at DATABASE_URL up to date."""
    upgrade_schema(Database(load_settings(DatabaseSettings)).engine)


@cli.command("finish-restore")
def finish_restore() -> None:
    """Run after restoring a backup and migrating it, before the API starts."""
    with Database(load_settings(DatabaseSettings)).sessions.begin() as session:
        skip_lost_numbers(session, datetime.now(UTC))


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
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        server_header=False,
        log_config=LOG_CONFIG,
        access_log=False,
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
    logging.config.dictConfig(LOG_CONFIG)
    logging.captureWarnings(True)
    celery = create_worker(settings, create_messenger(settings))
    celery.start(["--quiet", command, "--loglevel=WARNING"])
