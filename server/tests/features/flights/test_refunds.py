from datetime import UTC, datetime, time, timedelta

import pytest

from waylark.features.flights.flight_view import build_flight_view
from waylark.features.flights.refunds import find_refund_notices
from waylark.models.flights import FlightPhase, TrackedFlight
from waylark.models.plans import Plan

DEPARTURE = datetime(2027, 5, 13, 14, tzinfo=UTC)


def list_notices(route, phase="delayed", *, delay=0, shift=0, notice_days=0):
    """`route` is "carrier origin destination". Returns (rule, amount) pairs."""
    carrier_code, dep_airport, arr_airport = route.split()
    plan = Plan(
        dep_airport=dep_airport,
        arr_airport=arr_airport,
        timezone="UTC",
        start_time=time(14),
        end_time=time(18),
        starts_at=DEPARTURE,
        ends_at=DEPARTURE + timedelta(hours=4),
    )
    flight = TrackedFlight(
        carrier_code=carrier_code,
        dep_airport=dep_airport,
        status=FlightPhase(phase),
        sched_dep=DEPARTURE + timedelta(minutes=shift),
        est_dep=DEPARTURE + timedelta(minutes=shift + delay),
        announced_at=DEPARTURE - timedelta(days=notice_days),
    )
    notices = find_refund_notices(build_flight_view(plan, flight))
    return [(notice.rule, notice.amount) for notice in notices]


@pytest.mark.parametrize(
    ("route", "changes", "is_due"),
    [
        ("DL BOS ORD", {"delay": 179}, False),
        ("DL BOS ORD", {"delay": 180}, True),
        ("DL BOS ORD", {"shift": 120, "delay": 60}, True),
        ("DL BOS ORD", {"shift": -180}, True),
        ("DL BOS SJU", {"delay": 180}, True),
        ("DL BOS CUN", {"delay": 359}, False),
        ("DL BOS CUN", {"delay": 360}, True),
        ("DL BOS ORD", {"phase": "cancelled"}, True),
        ("DL BOS ORD", {"phase": "departed", "delay": 240}, False),
        ("JL HND CTS", {"phase": "cancelled"}, False),
    ],
)
def test_us_refund_thresholds(route, changes, is_due):
    assert list_notices(route, **changes) == ([("us_dot", None)] if is_due else [])


@pytest.mark.parametrize(
    ("route", "delay", "expected"),
    [
        ("TP LIS MAD", 179, []),
        ("TP LIS MAD", 180, [("eu261", "250")]),
        ("TP LIS CPH", 180, [("eu261", "400")]),
        ("AY HEL LPA", 240, [("eu261", "400")]),
        ("TP BOS LIS", 200, [("eu261", "300")]),
        ("TP BOS LIS", 240, [("eu261", "600")]),
        ("DL BOS LIS", 240, []),
        ("DL LIS BOS", 240, [("eu261", "600")]),
        ("BA LHR EDI", 180, [("uk261", "220")]),
        ("BA LHR ATH", 180, [("uk261", "350")]),
        ("BA BOS LHR", 200, [("uk261", "260")]),
        ("BA BOS LHR", 250, [("uk261", "520")]),
        ("DL BOS LHR", 250, []),
        ("BA CDG LHR", 180, [("eu261", "250"), ("uk261", "220")]),
    ],
)
def test_compensation_by_scope_distance_and_lateness(route, delay, expected):
    assert list_notices(route, delay=delay) == expected


@pytest.mark.parametrize(("notice_days", "amount"), [(13, "250"), (14, None)])
def test_eu_cancellation_with_two_weeks_notice_is_only_a_refund(notice_days, amount):
    assert list_notices("TP LIS MAD", "cancelled", notice_days=notice_days) == [("eu261", amount)]


def test_schedule_change_with_two_weeks_notice_earns_no_compensation():
    assert list_notices("TP LIS MAD", "scheduled", shift=240, notice_days=30) == []


def test_changes_that_add_up_reach_the_status_and_the_push(get_status, send_message, list_pushes):
    send_message(shift=120)

    send_message("delayed", shift=120, delay=60)

    notice = {"rule": "us_dot", "reason": "late_arrival", "thresholdHours": 3}
    assert get_status()["refundNotices"] == [notice]
    assert list_pushes()[-1][1].endswith("You may be entitled to a refund.")
