"""A production stack on loopback: its own PostgreSQL cluster, Redis and SMTP server."""

import os
import shutil
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from mailbox import Maildir
from pathlib import Path
from tempfile import TemporaryDirectory

from beltround.core.database import Database
from beltround.core.migrations import upgrade_schema
from beltround.core.settings import Settings
from tests.support.environment import build_settings, find_unused_port
from tests.support.message_servers import SmsGatewayServer, run_sms_gateway
from tests.support.processes import ServerProcess, build_api_process, build_beltround_process

HOST = "127.0.0.1"
API_WORKER_COUNT = 2


@dataclass(frozen=True)
class Stack:
    settings: Settings
    database: Database
    api_port: int
    processes: dict[str, ServerProcess]
    mailbox: Maildir
    sms_gateway: SmsGatewayServer


@contextmanager
def run_stack(directory):
    """Logs, photos and received mail go to `directory`."""
    with ExitStack() as exit_stack:
        start = exit_stack.enter_context
        postgresql_port, redis_port, smtp_port, api_port = (find_unused_port() for _ in range(4))
        mailbox = Maildir(directory / "mail")
        sms_gateway = start(run_sms_gateway())
        cluster_directory = Path(start(TemporaryDirectory(prefix="beltround-cluster-")))
        processes = {
            "postgresql": start(_build_postgresql(cluster_directory, directory, postgresql_port)),
            "redis": start(_build_redis(directory, redis_port)),
            "smtp": start(_build_smtp_server(directory, smtp_port)),
        }
        database_url = f"postgresql://beltround@{HOST}:{postgresql_port}/postgres"
        settings = build_settings(database_url, directory / "media").model_copy(
            update={
                "broker_url": f"redis://{HOST}:{redis_port}",
                "smtp_host": HOST,
                "smtp_port": smtp_port,
                "smtp_security": "none",
                "smtp_sender": "Beltround <alerts@example.com>",
                "sms_gateway_url": sms_gateway.url,
            }
        )
        database = Database(settings)
        exit_stack.callback(database.engine.dispose)
        upgrade_schema(database.engine)
        processes |= {
            "worker": start(build_beltround_process(settings, directory, "worker")),
            "beat": start(build_beltround_process(settings, directory, "beat")),
            "api": start(build_api_process(settings, directory, api_port, API_WORKER_COUNT)),
        }
        yield Stack(settings, database, api_port, processes, mailbox, sms_gateway)


def _build_postgresql(cluster_directory, log_directory, port):
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    options = {"cwd": cluster_directory}
    # PostgreSQL refuses to run as root.
    if os.geteuid() == 0:
        shutil.chown(cluster_directory, "nobody")
        options["user"] = "nobody"
    initdb = [binary_directory / "initdb", "--username=beltround", "--auth=trust", "--no-sync"]
    initdb += ["--encoding=UTF8", cluster_directory]
    subprocess.run(initdb, check=True, stdout=subprocess.DEVNULL, **options)

    def is_ready():
        command = [binary_directory / "pg_isready", "--quiet", f"--host={HOST}", f"--port={port}"]
        return subprocess.call(command) == 0

    command = [binary_directory / "postgres", "-D", cluster_directory, f"--port={port}"]
    command += [f"--listen_addresses={HOST}", "--unix_socket_directories="]
    return ServerProcess(command, log_directory / "postgresql.log", is_ready, **options)


def _build_redis(directory, port):
    # Without persistence, so that a kill loses every queued task.
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    log_path = directory / "redis.log"
    return ServerProcess(command, log_path, lambda: _is_listening(port), cwd=directory)


def _build_smtp_server(directory, port):
    command = [sys.executable, "-m", "aiosmtpd", "--nosetuid", f"--listen={HOST}:{port}"]
    command += ["--class=aiosmtpd.handlers.Mailbox", directory / "mail"]
    return ServerProcess(command, directory / "smtp.log", lambda: _is_listening(port))


def _is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0
