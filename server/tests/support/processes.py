"""Runs the `beltround` command, and other servers, as child processes."""

import json
import os
import subprocess
import sysconfig
from contextlib import suppress
from pathlib import Path

import httpx
import psutil

from tests.support.environment import wait_until

BELTROUND_COMMAND = Path(sysconfig.get_path("scripts"), "beltround")


class ServerProcess:
    """A child process that can be killed and started again. Its output goes to `log_path`."""

    def __init__(self, command, log_path, is_ready=lambda: True, **popen_options):
        self.command = command
        self.log_path = log_path
        self.is_ready = is_ready
        self.popen_options = popen_options

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception):
        self.process.terminate()
        with suppress(subprocess.TimeoutExpired):
            self.process.wait(timeout=15)
        self.kill()

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, **self.popen_options
            )
        wait_until(lambda: self.process.poll() is not None or self.is_ready(), timeout_seconds=90)
        assert self.process.poll() is None, self.log_path.read_text()

    def list_children(self):
        return psutil.Process(self.process.pid).children(recursive=True)

    def kill(self):
        """Send SIGKILL to the process and its descendants."""
        if self.process.poll() is not None:
            return
        # Suspended first, so that it starts no replacement for a killed child.
        psutil.Process(self.process.pid).suspend()
        for child in self.list_children():
            with suppress(psutil.NoSuchProcess):
                child.kill()
                wait_until(lambda child=child: child.status() == psutil.STATUS_ZOMBIE)
        self.process.kill()
        self.process.wait()

    def read_log_entries(self):
        """Parse the complete lines of the output as JSON."""
        return [json.loads(line) for line in self.log_path.read_text().split("\n")[:-1]]


def build_beltround_process(settings, log_directory, *arguments, is_ready=lambda: True):
    """The process sees `settings` and none of the caller's environment variables but `PG*`."""
    values = settings.model_dump(exclude_defaults=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    environment = {name.upper(): str(value) for name, value in values.items()}
    environment |= {name: value for name, value in os.environ.items() if name.startswith("PG")}
    log_path = log_directory / f"{arguments[0]}.log"
    return ServerProcess([BELTROUND_COMMAND, *arguments], log_path, is_ready, env=environment)


def build_api_process(settings, log_directory, port, worker_count=1):
    arguments = ["api", f"--port={port}", f"--workers={worker_count}"]
    return build_beltround_process(
        settings, log_directory, *arguments, is_ready=lambda: is_api_healthy(port)
    )


def is_api_healthy(port):
    with suppress(httpx.TransportError):
        url = f"http://127.0.0.1:{port}/health"
        # Plain HTTP, so loading the CA bundle on every poll would only cost time.
        return httpx.get(url, trust_env=False, verify=False).is_success
    return False
