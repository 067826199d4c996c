"""Builds the wheel and runs it in a new environment outside the checkout."""

import os
import subprocess
import sys
import zipfile
from contextlib import ExitStack

import httpx2
import pytest

from dev.databases import create_temporary_database
from dev.stack import run_temporary_stack
from dev.stack_settings import SERVER_DIRECTORY
from tests.faults.emails import build_hotel_email, send_email
from tests.support.live_api import is_api_ready, sign_up_traveler, wait_until

# Production checks SPF, so this resolver authorizes the loopback address without a network.
RESOLVER_SOURCE = """
class LoopbackResolver:
    def resolve_records(self, name, record_type):
        return ["v=spf1 ip4:127.0.0.1 -all"] if record_type == "TXT" else []
"""


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture
def installed_command(wheel_path, tmp_path):
    subprocess.run([sys.executable, "-m", "venv", tmp_path / "venv"], check=True)
    subprocess.run([tmp_path / "venv/bin/pip", "install", "--quiet", wheel_path], check=True)
    return tmp_path / "venv/bin/waylark"


def test_wheel_holds_only_the_package(wheel_path):
    directories = {name.split("/")[0] for name in zipfile.ZipFile(wheel_path).namelist()}

    assert {name for name in directories if not name.endswith(".dist-info")} == {"waylark"}


def test_installed_wheel_migrates_and_imports_a_forwarded_email(installed_command, tmp_path):
    (tmp_path / "loopback_resolver.py").write_text(RESOLVER_SOURCE)
    with ExitStack() as cleanup:
        stack = cleanup.enter_context(run_temporary_stack(process_names=[]))
        environment = os.environ | stack.environment
        environment["DATABASE_URL"] = cleanup.enter_context(create_temporary_database())
        environment["PYTHONPATH"] = str(tmp_path)
        environment["DNS_RESOLVER"] = "loopback_resolver:LoopbackResolver"
        subprocess.run([installed_command, "migrate"], env=environment, cwd=tmp_path, check=True)
        for command in ("smtp", "worker", "beat", f"api --port={environment['API_PORT']}"):
            arguments = [installed_command, *command.split()]
            process = cleanup.enter_context(
                subprocess.Popen(arguments, env=environment, cwd=tmp_path)
            )
            cleanup.callback(process.terminate)
        wait_until(lambda: is_api_ready(stack.api_url), timeout_seconds=60)
        traveler = sign_up_traveler(cleanup.enter_context(httpx2.Client(base_url=stack.api_url)))

        send_email(stack.smtp_port, build_hotel_email(traveler, "88213"))

        plans = wait_until(lambda: traveler.list_records("plans"), timeout_seconds=60)
        assert [plan["confirmationCode"] for plan in plans] == ["88213"]
