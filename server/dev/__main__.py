"""Run as `python -m dev <command>`."""

import os
from threading import Thread

import typer
import uvicorn
from celery.beat import Service as BeatService

from beltround.core.broker import create_celery
from beltround.core.database import Database
from beltround.core.migrations import upgrade_schema
from beltround.worker import create_worker
from dev.databases import create_database_if_missing, drop_database
from dev.demo.seed import seed_demo_data_once
from dev.fake_messenger import FakeMessenger
from dev.settings import load_dev_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database(demo_data: bool = True) -> None:
    """Create the database if it is missing, migrate it, and seed it if it is empty."""
    settings = load_dev_settings()
    create_database_if_missing(settings.database_url)
    database = Database(settings)
    upgrade_schema(database.engine)
    # Deletes old messages and creates the broker tables, which API and worker would race for.
    create_celery(settings).control.purge()
    if demo_data:
        with database.sessions.begin() as session:
            seed_demo_data_once(session, settings)


@cli.command("api")
def run_api(host: str = "0.0.0.0", port: int = 8000, reload: bool = False) -> None:
    """Serve the API, with the /dev routes."""
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=["beltround", "dev"] if reload else None,
        log_level="warning",
        timeout_graceful_shutdown=3,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the worker and beat. Alerts are recorded at /dev/messages, not sent."""
    settings = load_dev_settings()
    worker = create_worker(settings, FakeMessenger(settings))
    # As a daemon thread, beat cannot outlive the worker or delay its exit.
    Thread(target=BeatService(worker).start, daemon=True).start()
    worker.start(["--quiet", "worker", "--loglevel=WARNING"])


@cli.command("drop")
def drop_named_database() -> None:
    """Drop the database that DATABASE_URL names, with its photos and recorded messages."""
    database_url = os.environ.get("DATABASE_URL")
    if not database_url:
        raise SystemExit("Set DATABASE_URL to the database to drop")
    drop_database(database_url)


if __name__ == "__main__":
    cli()
