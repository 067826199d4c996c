"""PostgreSQL and Redis instances that belong to one test, which may therefore crash them."""

import os
import shutil
import subprocess
from pathlib import Path

from dev.stack import find_free_ports
from tests.support.live_api import wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


class PrivatePostgres:
    def __init__(self, directory):
        self.directory = directory
        (self.port,) = find_free_ports(1)
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        if POSTGRES_USER:
            shutil.chown(directory, POSTGRES_USER)
        self.run_program("initdb", "--username=postgres", "--auth=trust", "--no-sync")

    def run_program(self, name, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [Path(binary_directory) / name, "-D", self.directory, *arguments],
            user=POSTGRES_USER,
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
            check=True,
        )

    def start_server(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_program("pg_ctl", "start", "--wait", "-o", options)

    def kill_server(self):
        self.run_program("pg_ctl", "stop", "--mode=immediate")


class PrivateRedis:
    """It keeps nothing on disk, so a restart loses every queued task."""

    def __init__(self):
        (self.port,) = find_free_ports(1)
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start_server(self):
        arguments = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(["redis-server", *arguments], stdout=subprocess.DEVNULL)
        ping = ["redis-cli", "-p", str(self.port), "ping"]
        wait_until(lambda: subprocess.run(ping, capture_output=True).returncode == 0)

    def kill_server(self):
        self.process.kill()
        self.process.wait()
