"""The default flight is DL 2354, BOS 10:00 (14:00Z) to ORD 11:50 (16:50Z) on 13 May 2027."""

from datetime import UTC, date, datetime, timedelta

import pytest

from waylark.features.flights.service import request_poll

DEPARTURE = datetime(2027, 5, 13, 14, tzinfo=UTC)
ARRIVAL = datetime(2027, 5, 13, 16, 50, tzinfo=UTC)
FLIGHT_KEY = ("DL2354", date(2027, 5, 13), "BOS")


@pytest.fixture
def set_time(clock):
    """Set the clock relative to the booked departure, such as `set_time(hours=-2)`."""

    def set_offset(**offset):
        clock.now = DEPARTURE + timedelta(**offset)

    return set_offset


@pytest.fixture
def clock(clock):
    clock.now = DEPARTURE - timedelta(hours=3)
    return clock


@pytest.fixture
def feed(integrations):
    return integrations.flight_status_feed


@pytest.fixture
def run_polls(runtime, run_tasks):
    def trigger_polls():
        runtime.task_queue.enqueue_task("flights.poll_due")
        runtime.task_queue.enqueue_task("flights.sync_live_activities")
        run_tasks()

    return trigger_polls


@pytest.fixture
def build_message():
    """`shift` moves the schedule and `delay` sets the estimates, both in minutes."""

    def build_feed_message(
        status="scheduled", *, shift=0, delay=None, dep=None, arr=None, **fields
    ):
        def build_end(airport_code, booked_time):
            scheduled = booked_time + timedelta(minutes=shift)
            estimated = None if delay is None else scheduled + timedelta(minutes=delay)
            return {
                "iata": airport_code,
                "sched": scheduled.isoformat(),
                "est": estimated and estimated.isoformat(),
            }

        return {
            "flight": "DL2354",
            "date": "2027-05-13",
            "dep": build_end("BOS", DEPARTURE) | (dep or {}),
            "arr": build_end("ORD", ARRIVAL) | (arr or {}),
            "status": status,
        } | fields

    return build_feed_message


@pytest.fixture
def send_message(runtime, feed, run_tasks, build_message):
    """Add a message to the default flight's feed, and poll that flight."""

    def deliver_message(*arguments, **fields):
        feed.add_message(*FLIGHT_KEY, build_message(*arguments, **fields))
        with runtime.begin_transaction() as transaction:
            request_poll(transaction, *FLIGHT_KEY)
        run_tasks()

    return deliver_message


@pytest.fixture
def plan_id(traveler, trip_id):
    return traveler.create_flight(trip_id, confirmationCode="GH4T9Z")


@pytest.fixture
def list_pushes(integrations, traveler):
    """The pushes to the default traveler's device, as (title, body)."""
    push_id = traveler.register_device()
    return lambda: [
        (push["title"], push["body"]) for push in integrations.push_sender.list_pushes(push_id)
    ]


@pytest.fixture
def get_status(traveler, plan_id):
    def find_status(member=traveler):
        statuses = member.list_records("flightStatuses")
        return next((status for status in statuses if status["planId"] == plan_id), None)

    return find_status
