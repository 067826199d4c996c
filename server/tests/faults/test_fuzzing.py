import subprocess
import sys
from pathlib import Path

from dev.stack_settings import SERVER_DIRECTORY
from tests.support.live_api import sign_up_traveler

# These end the session that every other request needs, so they run last and alone.
SESSION_ENDING_OPERATIONS = "^(sign_out|delete_account)$"


def run_schemathesis(api_url, token, working_directory, *options):
    return subprocess.run(
        [
            Path(sys.executable).with_name("schemathesis"),
            "run",
            SERVER_DIRECTORY / "openapi.json",
            f"--url={api_url}",
            f"--header=Authorization: Bearer {token}",
            "--checks=not_a_server_error",
            "--mode=all",
            "--max-examples=100",
            "--generation-allow-x00=true",
            "--phases=coverage,fuzzing",
            "--suppress-health-check=all",
            "--seed=1",
            *options,
        ],
        cwd=working_directory,
        capture_output=True,
        text=True,
        timeout=900,
    )


def test_generated_requests_cause_no_server_error(stack, stack_client, tmp_path):
    token = sign_up_traveler(stack_client).token

    for option in ("--exclude-operation-id-regex", "--include-operation-id-regex"):
        result = run_schemathesis(stack.api_url, token, tmp_path, option, SESSION_ENDING_OPERATIONS)

        assert result.returncode == 0, result.stdout[-8000:] + result.stderr
