"""What a change or a cancellation does to plans, trips and their tracking."""

from datetime import date

import pytest

from dev.fakes.price_feed import PriceScript
from tests.support.booking_emails import (
    LATER_RETURN,
    OUTBOUND,
    RETURN,
    attach_as_forward,
    build_flight_cancellation,
    build_flight_change,
    build_flight_email,
    build_hotel_email,
    build_provider_email,
    format_leg,
    quote_as_forward,
)
from tests.support.parsed_plans import describe_legs, describe_trips, list_plans


@pytest.fixture
def watched_traveler(forward_email, pro_traveler, integrations, clock, run_scans):
    """A pro traveler whose forwarded flight has a gate and a price alert."""
    forward_email(build_flight_email(OUTBOUND), user=pro_traveler)
    integrations.price_feed.set_script(list_plans(pro_traveler)[0]["id"], PriceScript(price="2000"))
    status_message = {
        "flight": "DL2354",
        "date": "2027-05-13",
        "dep": {"iata": "BOS", "sched": "2027-05-13T12:10:00Z", "gate": "A7"},
        "arr": {"iata": "ORD", "sched": "2027-05-13T14:55:00Z"},
        "status": "scheduled",
    }
    integrations.flight_status_feed.add_message("DL2354", date(2027, 5, 13), "BOS", status_message)
    clock.advance_time(days=2)
    run_scans()
    assert describe_tracking(pro_traveler) == {"gates": ["A7"], "alerts": ["new"]}
    return pro_traveler


def describe_tracking(traveler):
    changes = traveler.pull_changes()
    return {
        "gates": [status["gate"] for status in changes["flightStatuses"] if "gate" in status],
        "alerts": [alert["status"] for alert in changes["priceAlerts"]],
    }


def test_booking_moved_one_week_takes_its_trip_along(forward_email, traveler):
    forward_email(build_flight_email(OUTBOUND, RETURN))
    plan_ids = [plan["id"] for plan in list_plans(traveler)]
    moved_return = format_leg("ORD-BOS", 27, "DL 1187", "2:00 PM", "5:20 PM")

    forward_email(build_flight_change(format_leg("BOS-ORD", 20), moved_return))

    assert describe_legs(traveler) == ["BOS-ORD 20", "ORD-BOS 27"]
    assert [plan["id"] for plan in list_plans(traveler)] == plan_ids
    assert describe_trips(traveler) == [("Chicago", "2027-05-20", "2027-05-27")]


def test_moved_booking_loses_its_old_gate_and_price_alert(
    forward_email, watched_traveler, integrations
):
    plan_id = list_plans(watched_traveler)[0]["id"]
    integrations.price_feed.set_script(plan_id, PriceScript(price="2400"))

    forward_email(build_flight_change(format_leg("BOS-ORD", 20)), user=watched_traveler)

    assert describe_tracking(watched_traveler) == {"gates": [], "alerts": ["expired"]}


def test_change_that_lists_only_the_return_keeps_the_outbound(forward_email, traveler):
    forward_email(build_flight_email(OUTBOUND, RETURN))

    forward_email(build_flight_change(LATER_RETURN))

    assert describe_legs(traveler) == ["BOS-ORD 13", "ORD-BOS 22"]


def test_total_of_a_change_does_not_replace_the_price(forward_email, traveler):
    forward_email(build_flight_email(OUTBOUND, RETURN))

    forward_email(build_flight_change(LATER_RETURN, total="USD 180.00"))

    assert [plan.get("pricePaid") for plan in list_plans(traveler)] == ["2400.00", None]


@pytest.mark.parametrize("wrap", [attach_as_forward, quote_as_forward])
def test_original_forwarded_after_the_change_keeps_the_change(forward_email, traveler, wrap):
    forward_email(build_flight_change(LATER_RETURN), wrap)

    forward_email(build_flight_email(OUTBOUND, RETURN), wrap)

    assert describe_legs(traveler) == ["BOS-ORD 13", "ORD-BOS 22"]
    assert describe_trips(traveler) == [("Chicago", "2027-05-13", "2027-05-22")]


@pytest.mark.parametrize("step", [1, -1], ids=["in order", "cancellation first"])
def test_cancellation_with_only_a_code_cancels_every_leg(forward_email, traveler, step):
    for email in [build_flight_email(OUTBOUND, RETURN), build_flight_cancellation()][::step]:
        forward_email(email)

    assert [plan["status"] for plan in list_plans(traveler)] == ["cancelled", "cancelled"]


def test_cancellation_stops_the_watch_and_the_tracking(forward_email, watched_traveler):
    forward_email(build_flight_cancellation(), user=watched_traveler)

    changes = watched_traveler.pull_changes()
    assert changes["flightStatuses"] == []
    assert "watching" not in [watch["status"] for watch in changes["priceWatches"]]
    assert "new" not in [alert["status"] for alert in changes["priceAlerts"]]


def test_cancellation_stops_the_deadline_reminder(forward_email, pro_traveler, clock, run_scans):
    forward_email(build_hotel_email("Free cancellation until April 10, 2027."), user=pro_traveler)
    text = "Your booking has been cancelled.\n\nConfirmation number: 88213467\n"
    sender = "Casa do Miradouro <stay@miradouro.example>"

    forward_email(build_provider_email(sender, "Booking cancelled", text, 9), user=pro_traveler)
    clock.advance_time(days=8)
    run_scans()

    assert list_plans(pro_traveler)[0]["status"] == "cancelled"
    assert pro_traveler.list_records("notices") == []
