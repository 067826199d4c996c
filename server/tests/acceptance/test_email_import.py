"""Email import from end to end: real SMTP, the real parser, and what the phone then pulls."""

import smtplib
from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest

from dev.fakes.price_feed import PriceScript
from tests.support.booking_emails import (
    attach_as_forward,
    build_flight_cancellation,
    build_flight_change,
    build_flight_email,
    build_hotel_email,
    build_pass,
    build_provider_email,
    format_leg,
    quote_as_forward,
)
from tests.support.mail import build_message
from tests.support.parsed_plans import describe_legs, describe_trips, list_plans
from waylark.features.email_import.tasks import import_message

OUTBOUND = format_leg("BOS-ORD", 13)
RETURN = format_leg("ORD-BOS", 20, "DL 1187", "2:00 PM", "5:20 PM")
LATER_RETURN = format_leg("ORD-BOS", 22, "DL 1187", "2:00 PM", "5:20 PM")


@pytest.fixture
def address(traveler):
    return traveler.account["forwardingAddress"]


@pytest.fixture
def forward_email(send_message, run_tasks, traveler):
    def send_forward(original, wrap=attach_as_forward, *, user=traveler, sender=None):
        address, sender = user.account["forwardingAddress"], sender or user.email
        send_message(wrap(original, sender, address), sender, [address])
        run_tasks()

    return send_forward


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


def test_same_email_twice_changes_nothing(forward_email, traveler):
    forward_email(build_flight_email(OUTBOUND, RETURN))
    expected = list_plans(traveler)

    forward_email(build_flight_email(OUTBOUND, RETURN), quote_as_forward)

    assert len(expected) == 2
    assert list_plans(traveler) == expected


def test_legs_repeated_per_passenger_set_the_traveler_count(forward_email, traveler):
    sections = [f"Passenger: {name}\n{OUTBOUND}\n{RETURN}" for name in ("Sam Okafor", "Mia Tanaka")]

    forward_email(build_flight_email(*sections))

    assert [plan["travelerCount"] for plan in list_plans(traveler)] == [2, 2]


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


def test_joining_a_shared_trip_says_who_can_see_it(forward_email, traveler, trip_id, add_companion):
    add_companion(trip_id)

    forward_email(build_hotel_email())

    assert list_plans(traveler)[0]["tripId"] == trip_id
    [notice] = traveler.list_records("notices")
    assert notice["body"] == "Mia Tanaka can see Casa do Miradouro."


def test_booking_never_joins_another_users_trip(forward_email, traveler, trip_id, add_companion):
    companion = add_companion(trip_id)

    forward_email(build_hotel_email(), user=companion)

    assert list_plans(traveler) == []
    [notice] = companion.list_records("notices")
    assert (notice["kind"], notice["subjectId"]) == ("move_suggestion", trip_id)
    assert notice["tripId"] == list_plans(companion)[0]["tripId"]


def test_unlisted_sender_gives_one_grouped_notice(forward_email, traveler):
    for _ in range(2):
        forward_email(build_hotel_email(), sender="sam@work.example")

    changes = traveler.pull_changes()
    assert changes["plans"] == changes["inboundEmails"] == []
    [notice] = changes["notices"]
    assert (notice["kind"], notice["senderEmail"]) == ("unlisted_sender", "sam@work.example")
    assert notice["occurrenceCount"] == 2


def test_allowing_a_sender_clears_its_notice_and_accepts_its_mail(forward_email, traveler):
    forward_email(build_hotel_email(), sender="sam@work.example")

    traveler.send_request("POST", "/forwarding/senders", json={"email": "sam@work.example"})
    forward_email(build_hotel_email(), sender="sam@work.example")

    assert (len(list_plans(traveler)), traveler.list_records("notices")) == (1, [])


def test_listed_from_that_fails_authentication_is_dropped(forward_email, traveler, integrations):
    integrations.dns_resolver.set_records("example.com", "TXT", ["v=spf1 ip4:192.0.2.1 -all"])

    forward_email(build_hotel_email())

    changes = traveler.pull_changes()
    assert changes["plans"] == changes["inboundEmails"] == []
    [notice] = changes["notices"]
    assert notice["title"] == "We couldn’t verify that this came from you"


def test_dns_timeout_is_retried(forward_email, traveler, integrations):
    integrations.dns_resolver.set_unreachable("example.com")
    with pytest.raises(smtplib.SMTPDataError) as refusal:
        forward_email(build_hotel_email())

    integrations.dns_resolver.set_unreachable("example.com", is_unreachable=False)
    forward_email(build_hotel_email())

    assert refusal.value.smtp_code == 451
    assert (len(list_plans(traveler)), traveler.list_records("notices")) == (1, [])


@pytest.mark.parametrize(("spf_record", "expected_count"), [("v=spf1 +all", 1), ("v=spf1 -all", 0)])
def test_gmail_automatic_forward_needs_an_spf_pass(
    send_message, run_tasks, traveler, address, integrations, spf_record, expected_count
):
    traveler.send_request("POST", "/forwarding/senders", json={"email": "sam@gmail.com"})
    integrations.dns_resolver.set_records("gmail.com", "TXT", [spf_record])

    send_message(build_hotel_email(), f"sam+caf_={address.replace('@', '=')}@gmail.com")
    run_tasks()

    assert len(list_plans(traveler)) == expected_count


def test_gmail_setup_confirmation_becomes_a_notice(send_message, traveler, address):
    sender = "forwarding-noreply@google.com"
    link = "https://mail-settings.google.com/mail/vf-%5BANGjdJ-example%5D-token"
    subject = "(#481516234) Gmail Forwarding Confirmation - Receive Mail from sam@gmail.com"
    text = f"To cancel: https://mail-settings.google.com/mail/uf-token\n\nTo confirm:\n{link}\n"

    send_message(build_message(sender, address, subject, text), sender)

    [notice] = traveler.list_records("notices")
    assert (notice["kind"], notice["linkUrl"]) == ("forwarding_setup", link)
    assert notice["senderEmail"] == "sam@gmail.com"
    assert "481516234" in notice["body"]
