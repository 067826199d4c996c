"""A booking that the traveler already has is not added again."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.booking_emails import (
    OUTBOUND,
    RETURN,
    attach_as_forward,
    build_flight_email,
    build_pass,
    format_leg,
    quote_as_forward,
)
from tests.support.parsed_plans import describe_legs, describe_trips, list_plans
from waylark.features.email_import.tasks import import_message


def test_same_email_twice_changes_nothing(forward_email, traveler):
    forward_email(build_flight_email(OUTBOUND, RETURN))
    expected = list_plans(traveler)

    forward_email(build_flight_email(OUTBOUND, RETURN), quote_as_forward)

    assert len(expected) == 2
    assert list_plans(traveler) == expected


def test_two_messages_processed_at_once_create_no_duplicate(
    send_message, traveler, address, runtime
):
    for _ in range(4):
        original = build_flight_email(OUTBOUND, RETURN)
        send_message(attach_as_forward(original, traveler.email, address))
    email_ids = [email["id"] for email in traveler.list_records("inboundEmails")]

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda email_id: import_message(runtime, email_id), email_ids))

    assert describe_legs(traveler) == ["BOS-ORD 13", "ORD-BOS 20"]
    assert len(describe_trips(traveler)) == 1


def test_flight_added_by_hand_gains_its_code_and_price(forward_email, traveler, trip_id):
    plan_id = traveler.create_flight(trip_id)

    forward_email(build_flight_email(OUTBOUND))

    [plan] = list_plans(traveler)
    assert (plan["id"], plan["confirmationCode"], plan["pricePaid"]) == (
        plan_id,
        "GH4T9Z",
        "2400.00",
    )


def test_two_flight_numbers_on_one_route_and_day_are_two_plans(forward_email, traveler):
    forward_email(build_flight_email(OUTBOUND))

    forward_email(build_flight_email(format_leg("BOS-ORD", 13, "DL 871", "4:00 PM", "5:45 PM")))

    assert [plan["flightNumber"] for plan in list_plans(traveler)] == ["2354", "871"]


@pytest.mark.parametrize(
    ("file_name", "subtype", "content", "expected_kind"),
    [
        ("ticket.pdf", "pdf", b"%PDF-1.7\n%%EOF\n", "ticket"),
        ("pass.pkpass", "vnd.apple.pkpass", build_pass(), "boarding_pass"),
    ],
    ids=["pdf", "pkpass"],
)
def test_document_is_attached_once(
    forward_email, traveler, file_name, subtype, content, expected_kind
):
    email = build_flight_email(OUTBOUND, RETURN)
    email.add_attachment(content, "application", subtype, filename=file_name)

    forward_email(email)
    forward_email(email)

    [attachment] = traveler.list_records("attachments")
    download = traveler.send_request("GET", f"/attachments/{attachment['id']}/content")
    assert attachment["planId"] == list_plans(traveler)[0]["id"]
    assert (attachment["kind"], download.content) == (expected_kind, content)
