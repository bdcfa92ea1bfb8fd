import json
import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import psutil
import requests

from relay.settings import SERVER_DIRECTORY


@dataclass
class RunningRelay:
    url: str
    process: subprocess.Popen
    log_path: Path

    def list_workers(self):
        return psutil.Process(self.process.pid).children()

    def list_serving_pids(self, route):
        """Return the ids of the workers that have logged a request to `route`."""
        lines = self.log_path.read_text().splitlines()
        entries = [
            json.loads(line) for line in lines if line.startswith("{") and line.endswith("}")
        ]
        return {entry["pid"] for entry in entries if entry.get("route") == route}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} s.")
        time.sleep(0.05)


@contextmanager
def run_module(arguments, environment, log_path):
    """Run `python -m` in its own process group, and kill the group on exit."""
    with log_path.open("a") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_gunicorn(environment, log_path, worker_count):
    """Run the production entry, and wait until each worker has served a request."""
    address = f"127.0.0.1:{find_free_port()}"
    arguments = ["gunicorn", "--bind", address, "--workers", str(worker_count)]
    with run_module(arguments, environment, log_path) as process:
        relay = RunningRelay(f"http://{address}", process, log_path)

        def is_ready():
            assert process.poll() is None, log_path.read_text()
            with suppress(requests.RequestException):
                requests.get(f"{relay.url}/health", timeout=5)
            return len(relay.list_serving_pids("/health")) == worker_count

        wait_until(is_ready)
        yield relay
