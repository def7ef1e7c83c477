"""Runs the development entry in a child process, for the benchmarks."""

import os
import socket
import subprocess
import sys
from typing import Self

import httpx2
from tenacity import retry, stop_after_delay, wait_fixed

from dev.databases import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


class ApiProcess:
    def __init__(self, database_url: str) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.environment = {
            **os.environ,
            "DATABASE_URL": database_url,
            "UVICORN_HOST": LOOPBACK_HOST,
            "UVICORN_PORT": str(self.port),
            "UVICORN_LOG_LEVEL": "error",
        }

    def __enter__(self) -> Self:
        try:
            self.start_process()
        except httpx2.HTTPError:
            self.kill_process()
            raise
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill_process()

    def start_process(self) -> None:
        command = [sys.executable, "-m", "uvicorn", "dev.main:app"]
        self.process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=self.environment)
        self.wait_until_healthy()

    def kill_process(self) -> None:
        self.process.kill()
        self.process.wait()

    @retry(stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS), wait=wait_fixed(0.2), reraise=True)
    def wait_until_healthy(self) -> None:
        httpx2.get(f"{self.url}/health", trust_env=False).raise_for_status()
