"""Ports and API subprocesses on the loopback interface."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: dict[str, str]) -> dict[str, str]:
    """Return this process's environment plus `settings`, whose keys are `Settings` fields."""
    return os.environ | {name.upper(): value for name, value in settings.items()}


def wait_until_healthy(process: subprocess.Popen[bytes], base_url: str, log_path: Path) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx.Client(trust_env=False) as client:
        while process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                if client.get(f"{base_url}/health").is_success:
                    return
            time.sleep(0.1)
    raise RuntimeError(f"The API at {base_url} did not start:\n{log_path.read_text()}")


@contextmanager
def run_api_process(
    settings: dict[str, str], log_path: Path, *uvicorn_arguments: str
) -> Iterator[str]:
    """Run one Uvicorn worker and yield its base URL."""
    port = find_free_port()
    address_arguments = ["--host", LOOPBACK_HOST, "--port", str(port)]
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *address_arguments, *uvicorn_arguments],
            env=build_environment(settings),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        base_url = f"http://{LOOPBACK_HOST}:{port}"
        wait_until_healthy(process, base_url, log_path)
        yield base_url
    finally:
        process.terminate()
        process.wait()
