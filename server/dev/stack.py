"""Runs the server's processes as children, for development, tests and benchmarks."""

import os
import shutil
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from dev import databases
from dev.stack_settings import SERVER_DIRECTORY, StackError, StackSettings

PROCESS_NAMES = ("api", "smtp", "worker", "beat")
PORT_VARIABLES = {"api": "API_PORT", "smtp": "SMTP_PORT"}
LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.1

DEV_DATABASE_NAME = "waylark_dev"
DEV_REDIS_KEY_PREFIX = "waylark-dev"
DEV_STORAGE_DIRECTORY = SERVER_DIRECTORY / ".data"
SHARED_ENVIRONMENT = {
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "FORWARDING_DOMAIN": "in.waylark.example",
    "SMTP_HOST": LOOPBACK_HOST,
    "LOG_LEVEL": os.environ.get("LOG_LEVEL", "WARNING"),
}


class Stack:
    """Server processes that share one database, Redis key prefix and storage directory."""

    def __init__(self, environment: Mapping[str, str]) -> None:
        self.environment = {**SHARED_ENVIRONMENT, **environment}
        self.api_url = self.environment["PUBLIC_URL"]
        self.smtp_port = int(self.environment["SMTP_PORT"])
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def seed_database(self) -> None:
        if self._spawn_process("seed").wait() != 0:
            raise StackError("Seeding the database failed; its traceback is above.")

    def start_processes(self, *names: str) -> None:
        """Start the named processes, and return once those with a port accept connections."""
        ports = {
            name: int(self.environment[variable])
            for name, variable in PORT_VARIABLES.items()
            if name in names
        }
        for name, port in ports.items():
            if _is_port_open(port):
                raise StackError(f"Port {port} is in use. Free it, or set {PORT_VARIABLES[name]}.")
        for name in names:
            self.processes[name] = self._spawn_process(name)
        for port in ports.values():
            self._wait_for_port(port)

    def stop_processes(self, *names: str) -> None:
        """Stop the named processes with SIGTERM, and with SIGKILL after a timeout."""
        processes = [self.processes.pop(name) for name in names]
        for process in processes:
            process.terminate()
        for process in processes:
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()
                process.wait()

    def kill_process(self, name: str) -> None:
        """Send SIGKILL, which simulates a crash."""
        self.processes[name].kill()
        self.stop_processes(name)

    def check_processes(self) -> None:
        for name, process in self.processes.items():
            if process.poll() is not None:
                raise StackError(f"The {name} process exited with status {process.returncode}.")

    @contextmanager
    def run_processes(self, names: Sequence[str]) -> Iterator[None]:
        try:
            self.start_processes(*names)
            yield
        finally:
            self.stop_processes(*self.processes)

    def _spawn_process(self, name: str) -> subprocess.Popen[bytes]:
        return subprocess.Popen(
            [sys.executable, "-m", "dev.processes", name],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **self.environment},
            stdin=subprocess.DEVNULL,
            # File descriptor 2: the parent's stdout is reserved for the stack's addresses.
            stdout=2,
        )

    def _wait_for_port(self, port: int) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not _is_port_open(port):
            self.check_processes()
            if time.monotonic() > deadline:
                raise StackError(f"Port {port} did not open within {START_TIMEOUT_SECONDS} s.")
            time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_temporary_stack(
    process_names: Sequence[str] = PROCESS_NAMES, environment: Mapping[str, str] | None = None
) -> Iterator[Stack]:
    """Run a stack on free ports with an empty, migrated database, and delete its data on exit.

    `environment` overrides the variables that the processes read their settings from.
    """
    databases.check_redis()
    key_prefix = f"waylark-test-{uuid4().hex}"
    with ExitStack() as cleanup:
        database_url = cleanup.enter_context(databases.create_temporary_database())
        storage_directory = cleanup.enter_context(TemporaryDirectory(prefix="waylark-"))
        cleanup.callback(databases.delete_redis_keys, key_prefix)
        databases.apply_migrations(database_url)
        api_port, smtp_port = find_free_ports(2)
        stack = Stack(
            {
                "DATABASE_URL": database_url,
                "REDIS_URL": StackSettings().redis_url,
                "REDIS_KEY_PREFIX": key_prefix,
                "STORAGE_DIRECTORY": storage_directory,
                "PUBLIC_URL": f"http://{LOOPBACK_HOST}:{api_port}",
                "API_HOST": LOOPBACK_HOST,
                "API_PORT": str(api_port),
                "SMTP_PORT": str(smtp_port),
                **(environment or {}),
            }
        )
        cleanup.enter_context(stack.run_processes(process_names))
        yield stack


@contextmanager
def run_dev_stack(process_names: Sequence[str], public_host: str) -> Iterator[Stack]:
    """Run the stack whose data persists between runs. Its first run seeds the database."""
    databases.check_redis()
    settings = StackSettings()
    stack = Stack(
        {
            "DATABASE_URL": databases.get_database_url(DEV_DATABASE_NAME),
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": DEV_REDIS_KEY_PREFIX,
            "STORAGE_DIRECTORY": str(DEV_STORAGE_DIRECTORY),
            "PUBLIC_URL": f"http://{public_host}:{settings.api_port}",
            "API_HOST": LOOPBACK_HOST if public_host == LOOPBACK_HOST else "0.0.0.0",
            "API_PORT": str(settings.api_port),
            "SMTP_PORT": str(settings.smtp_port),
        }
    )
    _prepare_dev_database(stack)
    with stack.run_processes(process_names):
        yield stack


def delete_dev_data() -> None:
    databases.check_redis()
    databases.drop_database(DEV_DATABASE_NAME)
    databases.delete_redis_keys(DEV_REDIS_KEY_PREFIX)
    shutil.rmtree(DEV_STORAGE_DIRECTORY, ignore_errors=True)


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as cleanup:
        listeners = [
            cleanup.enter_context(socket.create_server((LOOPBACK_HOST, 0)))
            for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def _prepare_dev_database(stack: Stack) -> None:
    Path(stack.environment["STORAGE_DIRECTORY"]).mkdir(exist_ok=True)
    if databases.has_database(DEV_DATABASE_NAME):
        databases.apply_migrations(stack.environment["DATABASE_URL"])
        return
    databases.create_database(DEV_DATABASE_NAME)
    try:
        databases.apply_migrations(stack.environment["DATABASE_URL"])
        stack.seed_database()
    except BaseException:
        # The next run would take a partly seeded database for a complete one.
        delete_dev_data()
        raise


def _is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0
