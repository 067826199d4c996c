"""Fixtures that run the server's real processes. For other settings, call `run_temporary_stack`."""

import httpx2
import pytest

from dev.stack import run_temporary_stack
from waylark.core.settings import Settings


def get_stack_settings(stack):
    """Return the settings for a runtime that shares the stack's database, Redis keys and fakes."""
    return Settings(
        **{
            name.lower(): value
            for name, value in stack.environment.items()
            if name.lower() in Settings.model_fields
        }
    )


@pytest.fixture(scope="module")
def stack():
    """The API, SMTP listener, worker and beat, with data that the module's tests share."""
    with run_temporary_stack() as running_stack:
        yield running_stack


@pytest.fixture
def stack_client(stack):
    with httpx2.Client(base_url=stack.api_url, timeout=30) as client:
        yield client
