import json
import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

import httpx2
import pytest
import redis
from sqlalchemy import make_url

from dev.databases import has_database
from dev.stack import find_free_ports, run_temporary_stack
from dev.stack_settings import SERVER_DIRECTORY, StackError

COMMAND = [sys.executable, "-m", "dev", "--temporary", "--only", "api"]


def run_command(**environment):
    return subprocess.run(
        COMMAND, cwd=SERVER_DIRECTORY, env=os.environ | environment, capture_output=True, text=True
    )


def test_unreachable_postgresql_gives_one_line():
    [closed_port] = find_free_ports(1)

    result = run_command(DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/postgres")

    [line] = result.stderr.splitlines()
    assert line.startswith("Start PostgreSQL")


def test_unreachable_redis_gives_one_line():
    [closed_port] = find_free_ports(1)

    result = run_command(REDIS_URL=f"redis://127.0.0.1:{closed_port}")

    [line] = result.stderr.splitlines()
    assert line.startswith("Start Redis")


def test_sigterm_stops_the_api_and_deletes_temporary_data():
    with subprocess.Popen(COMMAND, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as process:
        addresses = json.loads(process.stdout.readline())
        environment = addresses["environment"]
        redis_client = redis.Redis.from_url(environment["REDIS_URL"])
        redis_key = f"{environment['REDIS_KEY_PREFIX']}:example"
        redis_client.set(redis_key, "1")

        process.send_signal(signal.SIGTERM)

    assert not has_database(make_url(environment["DATABASE_URL"]).database)
    assert not redis_client.exists(redis_key)
    assert not Path(environment["STORAGE_DIRECTORY"]).exists()
    with pytest.raises(httpx2.ConnectError):
        httpx2.get(f"{addresses['apiUrl']}/health")


def test_exited_process_is_reported_by_name():
    with run_temporary_stack(["beat"]) as stack:
        stack.processes["beat"].kill()
        stack.processes["beat"].wait()

        with pytest.raises(StackError, match="beat process exited"):
            stack.check_processes()


def test_port_in_use_names_its_variable():
    with (
        run_temporary_stack([]) as stack,
        socket.create_server(("127.0.0.1", stack.smtp_port)),
        pytest.raises(StackError, match="SMTP_PORT"),
    ):
        stack.start_processes("smtp")
