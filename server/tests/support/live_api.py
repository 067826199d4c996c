"""Helpers for tests and benchmarks that talk to real server processes."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import httpx2

from tests.support.traveler import Traveler
from waylark.core.clock import SystemClock

WAYLARK_COMMAND = str(Path(sys.executable).with_name("waylark"))
PASSWORD = "correct horse battery"


def wait_until(get_result, timeout_seconds=30, interval_seconds=0.05):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition still false after {timeout_seconds} s")
        time.sleep(interval_seconds)
    return result


def is_api_ready(api_url):
    try:
        return httpx2.get(f"{api_url}/ready").is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_production_api(stack, worker_count=1):
    """Run `waylark api`, without fakes, on the database and port of `stack`."""
    arguments = ["api", f"--port={stack.environment['API_PORT']}", f"--workers={worker_count}"]
    with subprocess.Popen([WAYLARK_COMMAND, *arguments], env=os.environ | stack.environment) as api:
        try:
            wait_until(lambda: is_api_ready(stack.api_url), timeout_seconds=60)
            yield api
        finally:
            api.terminate()


def sign_up_traveler(client):
    credentials = {"email": f"sam{uuid4().hex[:10]}@example.com", "password": PASSWORD}
    response = client.post("/auth/sign-up", json=credentials | {"displayName": "Sam Okafor"})
    session = response.raise_for_status().json()
    return Traveler(client, SystemClock(), session["token"], session["account"])
