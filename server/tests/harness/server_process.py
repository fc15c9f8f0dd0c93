"""Runs an ASGI application in a Uvicorn process on a loopback port, and the Celery worker."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 120
UVICORN_FLAGS = ("--no-access-log", "--log-level=error", "--ws-per-message-deflate=false")


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    port: int

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until_listening(server):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while server.process.poll() is None and time.monotonic() < deadline:
        try:
            socket.create_connection(("127.0.0.1", server.port)).close()
        except ConnectionRefusedError:
            time.sleep(0.1)
        else:
            return
    raise RuntimeError(f"The server on port {server.port} did not start; exit code: {server.process.poll()}")


@contextmanager
def run_server_process(environment, application="chalkline.main:app"):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", application, f"--port={port}", *UVICORN_FLAGS]
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env={**os.environ, "FEED_URL": "", **environment})
    try:
        server = ServerProcess(process, port)
        wait_until_listening(server)
        yield server
    finally:
        process.kill()
        process.wait()


@contextmanager
def run_worker_process(environment):
    command = [sys.executable, "-m", "celery", "--quiet", "--app=chalkline.worker", "worker", "--pool=solo"]
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment})
    try:
        yield
    finally:
        process.kill()
        process.wait()
