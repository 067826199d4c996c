"""What a first confirmation adds."""

import pytest

from tests.support.booking_emails import (
    OUTBOUND,
    RETURN,
    attach_as_forward,
    build_flight_email,
    build_hotel_email,
    build_provider_email,
    format_leg,
    quote_as_forward,
)
from tests.support.parsed_plans import describe_trips, list_plans


@pytest.mark.parametrize("wrap", [attach_as_forward, quote_as_forward])
def test_hotel_confirmation_gives_a_trip_with_one_plan(forward_email, traveler, wrap):
    forward_email(build_hotel_email(), wrap)

    [plan] = list_plans(traveler)
    assert describe_trips(traveler) == [("Lisbon", "2027-05-14", "2027-05-18")]
    assert (plan["type"], plan["title"], plan["source"]) == ("hotel", "Casa do Miradouro", "email")
    assert (plan["confirmationCode"], plan["pricePaid"]) == ("88213467", "612.00")
    [email] = traveler.list_records("inboundEmails")
    assert (email["parseStatus"], email["planIds"]) == ("parsed", [plan["id"]])


def test_import_is_confirmed_by_a_push(forward_email, traveler, integrations):
    push_id = traveler.register_device()

    forward_email(build_hotel_email())

    [push] = integrations.push_sender.list_pushes(push_id)
    assert (push["title"], push["body"]) == ("Added to Lisbon", "Casa do Miradouro")


def test_pasted_text_is_imported(traveler, run_tasks):
    traveler.send_request("POST", "/imports", json={"text": build_hotel_email().get_content()})
    run_tasks()

    assert [plan["title"] for plan in list_plans(traveler)] == ["Casa do Miradouro"]


def test_round_trip_with_connections_counts_the_price_once(forward_email, traveler):
    legs = [
        format_leg("BOS-MSP", 13, "DL 101", "6:00 AM", "8:10 AM"),
        format_leg("MSP-SEA", 13, "DL 102", "9:30 AM", "11:20 AM"),
        format_leg("SEA-MSP", 20, "DL 103", "7:00 AM", "12:25 PM"),
        format_leg("MSP-BOS", 20, "DL 104", "2:00 PM", "5:50 PM"),
    ]

    forward_email(build_flight_email(*legs, total="USD 3,200.00"))

    assert describe_trips(traveler) == [("Seattle", "2027-05-13", "2027-05-20")]
    assert [plan.get("pricePaid") for plan in list_plans(traveler)] == ["3200.00", None, None, None]


def test_legs_repeated_per_passenger_set_the_traveler_count(forward_email, traveler):
    sections = [f"Passenger: {name}\n{OUTBOUND}\n{RETURN}" for name in ("Sam Okafor", "Mia Tanaka")]

    forward_email(build_flight_email(*sections))

    assert [plan["travelerCount"] for plan in list_plans(traveler)] == [2, 2]


def test_free_cancellation_sets_a_deadline_in_the_property_zone(forward_email, traveler):
    forward_email(build_hotel_email("Free cancellation until May 12, 2027 at 6:00 PM."))

    [plan] = list_plans(traveler)
    assert (plan["status"], plan["freeCancelUntil"]) == ("confirmed", "2027-05-12T17:00:00Z")


def test_morning_departure_arrives_in_the_same_afternoon(forward_email, traveler):
    forward_email(build_flight_email(format_leg("ORD-BOS", 13, "DL 9", "11:10 AM", "1:45 PM")))

    [plan] = list_plans(traveler)
    assert (plan["startTime"], plan["endTime"], plan["endDate"]) == ("11:10", "13:45", plan["date"])


def test_carrier_missing_from_the_airline_table_is_saved(forward_email, traveler):
    leg = format_leg("BOS-ORD", 13, "Q9 412")

    forward_email(build_flight_email(leg, sender="Quill Air <fly@quill.example>"))

    [plan] = list_plans(traveler)
    assert (plan["carrierCode"], plan["flightNumber"]) == ("Q9", "412")


def test_ambiguous_date_is_partial(forward_email, traveler):
    forward_email(build_hotel_email(check_in="05/06/2027", check_out="06/06/2027"))

    assert traveler.list_records("inboundEmails")[0]["parseStatus"] == "partial"
    assert "date" in list_plans(traveler)[0]["reviewFields"]


def test_message_that_is_not_a_booking_creates_no_plan(forward_email, traveler):
    text = "Fly from Boston to Chicago from $59. Book by May 13, 2027."

    forward_email(build_provider_email("deals@delta.example", "Spring sale", text))

    changes = traveler.pull_changes()
    assert changes["plans"] == changes["trips"] == []
    assert [notice["kind"] for notice in changes["notices"]] == ["import_failed"]
