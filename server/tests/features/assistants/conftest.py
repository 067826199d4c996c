import pytest

from tests.support.assistant import Assistant
from tests.support.traveler import PLAN_DEFAULTS, TRIP_DEFAULTS


@pytest.fixture
def assistant(traveler):
    return Assistant(traveler)


@pytest.fixture
def reading_assistant(traveler):
    return Assistant(traveler, can_read_trips=True)


@pytest.fixture
def saved_trip(assistant):
    """A trip with one activity, created by `assistant`."""
    return assistant.call_tool("create_trip", trip=TRIP_DEFAULTS, plans=[PLAN_DEFAULTS])


@pytest.fixture
def saved_plan_id(saved_trip):
    return saved_trip["plans"][0]["id"]
