"""An acknowledged message survives lost tasks, killed workers and an overloaded machine."""

from contextlib import suppress
from unittest.mock import Mock

import pytest

from tests.support.booking_emails import attach_as_forward, build_hotel_email
from waylark.features.email_import import tasks


@pytest.fixture(autouse=True)
def queue_booking(send_message, traveler, address):
    send_message(attach_as_forward(build_hotel_email(), traveler.email, address))


@pytest.fixture
def kill_workers(monkeypatch, clock, run_scans):
    """Run a scan `scan_count` times, while each attempt dies in the function `step_name`."""

    def run_killed_attempts(step_name, scan_count, **interval):
        with monkeypatch.context() as patch:
            patch.setattr(tasks, step_name, Mock(side_effect=SystemExit))
            for _ in range(scan_count):
                with suppress(SystemExit):
                    run_scans()
                clock.advance_time(**interval)

    return run_killed_attempts


def get_email(traveler):
    [email] = traveler.list_records("inboundEmails")
    return email


def test_scan_recovers_a_message_that_was_never_enqueued(runtime, clock, run_scans, traveler):
    runtime.task_queue.tasks.clear()

    clock.advance_time(minutes=1)
    run_scans()

    assert get_email(traveler)["parseStatus"] == "parsed"


def test_task_delivered_twice_imports_once(runtime, run_tasks, traveler):
    runtime.task_queue.tasks *= 2

    run_tasks()

    assert get_email(traveler)["outcome"] == "added"


@pytest.mark.parametrize("step_name", ["parse_email", "complete_import"])
def test_booking_is_imported_after_an_hour_of_killed_workers(
    kill_workers, clock, run_scans, traveler, step_name
):
    kill_workers(step_name, scan_count=30, minutes=2)

    clock.advance_time(hours=1)
    run_scans()

    assert [plan["title"] for plan in traveler.list_records("plans")] == ["Casa do Miradouro"]


def test_message_that_crashes_every_attempt_fails(kill_workers, traveler):
    kill_workers("parse_email", scan_count=tasks.MAX_ATTEMPT_COUNT + 1, hours=2)

    assert get_email(traveler)["failure"] == "unreadable"


def test_timeout_of_a_starved_worker_is_retried(monkeypatch, clock, run_scans, traveler):
    with monkeypatch.context() as patch:
        patch.setattr(tasks, "PARSE_TIMEOUT_SECONDS", 0)
        run_scans()

    clock.advance_time(minutes=1)
    run_scans()

    assert get_email(traveler)["parseStatus"] == "parsed"


def test_timeout_past_the_cpu_limit_fails(monkeypatch, run_tasks, traveler):
    monkeypatch.setattr(tasks, "PARSE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(tasks, "MAX_RETRIED_CPU_SECONDS", 0)

    run_tasks()

    assert get_email(traveler)["failure"] == "timed_out"
