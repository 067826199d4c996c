from datetime import UTC, datetime, timedelta, timezone

import pytest

from tests.features.email_parsing.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    RECEIVED_AT,
    SENT_AT,
    create_message,
    parse_body,
    parse_message,
    summarize_plans,
)
from waylark.features.email_parsing.pipeline import parse_pasted_text

SENDER = "TAP Air Portugal <tickets@tap.example>"
HEADERS = {
    "gmail": "---------- Forwarded message ---------\n"
    f"From: {SENDER}\nDate: Tue, Aug 24, 2027 at 9:15 AM\nSubject: Your trip\nTo: <me@example.com>",
    "outlook": f"From: {SENDER}\nSent: Tuesday, August 24, 2027 9:15 AM\n"
    "To: Me\nSubject: Your trip",
    "outlook_mailto": "From: TAP [mailto:tickets@tap.example]\nSent: 24 August 2027 09:15\n"
    "To: me@example.com\nSubject: Your trip",
    "yahoo": f"----- Forwarded Message ----- From: {SENDER}To: me@example.com"
    "Sent: Tuesday, August 24, 2027, 09:15:00 AM UTCSubject: Your trip",
    "thunderbird": "-------- Forwarded Message --------\nSubject: \tYour trip\n"
    f"Date: \tTue, 24 Aug 2027 09:15:00 +0000\nFrom: \t{SENDER}\nTo: \tme@example.com",
    "german": f"Von: {SENDER}\nGesendet: Dienstag, 24. August 2027 09:15\n"
    "An: Ich\nBetreff: Your trip",
    "french": f"De : {SENDER}\nDate : mar. 24 août 2027 à 09:15\nObjet : Your trip\nÀ : moi",
    "portuguese": f"De: {SENDER}\nData: ter., 24 de ago. de 2027 às 09:15\nAssunto: Your trip",
    "swedish": f"Från: {SENDER}\nSkickat: den 24 augusti 2027 09:15\nTill: Jag\nÄmne: Your trip",
    "attribution": f"On 24/08/2027 09:15, {SENDER} wrote:",
}
ORIGINAL_SENT_AT = datetime(2027, 8, 24, 9, 15, tzinfo=UTC)


def parse_forward(header, body=FLIGHT_TEXT):
    return parse_body(f"See you there!\n\n{header}\n\n{body}", subject="Fwd: Your trip")


def attach_message(inner):
    outer = create_message("Forwarding this.", subject="Fwd: Your booking", sent_at=RECEIVED_AT)
    outer.add_attachment(inner)
    return outer


@pytest.mark.parametrize("client", HEADERS)
def test_inline_forward_gives_the_original_sender_date_and_subject(client):
    parsed_email = parse_forward(HEADERS[client])

    assert (parsed_email.sender, parsed_email.sent_at, parsed_email.subject) == (
        "tickets@tap.example",
        ORIGINAL_SENT_AT,
        "Your trip",
    )


@pytest.mark.parametrize("client", HEADERS)
def test_inline_forward_gives_the_plans(client):
    assert summarize_plans(parse_forward(HEADERS[client])) == [FLIGHT_SUMMARY]


def test_quoted_forward_keeps_the_zone_of_its_date():
    header = f"Begin forwarded message:\n\nFrom: {SENDER}\nSubject: Your trip\n"
    text = f"{header}Date: 24 August 2027 at 11:15:00 CEST\nTo: me@example.com\n\n{FLIGHT_TEXT}"
    quoted = "\n".join(f"> {line}" for line in text.splitlines())

    parsed_email = parse_body(quoted, subject="Fwd: Your trip")

    assert parsed_email.sent_at.tzinfo == timezone(timedelta(hours=2))
    assert summarize_plans(parsed_email) == [FLIGHT_SUMMARY]


def test_forward_of_a_forward_uses_the_innermost_header():
    outer = "From: Lena <lena@example.com>\nDate: 30 Aug 2027 10:00\nSubject: Fwd: Your trip"

    parsed_email = parse_forward(f"{outer}\n\nHere it is, Dana.\n\n{HEADERS['gmail']}")

    assert (parsed_email.sender, parsed_email.sent_at) == ("tickets@tap.example", ORIGINAL_SENT_AT)


def test_booking_above_a_quoted_request_is_read():
    request = "From: Me <me@example.com>\nDate: 20 Aug 2027 10:00\nSubject: Flights?\n\nAny seats?"

    parsed_email = parse_forward(HEADERS["gmail"], f"{FLIGHT_TEXT}\n\n{request}")

    assert summarize_plans(parsed_email) == [FLIGHT_SUMMARY]


def test_itinerary_with_from_to_and_date_is_not_a_forward_header():
    body = "Booking reference: K7Q2PL\nFlight TP 218\nFrom: Boston\nTo: Lisbon\n"

    parsed_email = parse_body(f"{body}Date: 13 Oct 2027\nDeparts 18:30, arrives 06:00")

    assert (parsed_email.plans[0].dep_airport, parsed_email.sent_at) == ("BOS", SENT_AT)


def test_forward_without_a_header_has_no_original_date():
    assert parse_body(FLIGHT_TEXT, subject="Fwd: Your trip").sent_at is None


def test_attached_forward_gives_the_original_date():
    message = attach_message(attach_message(create_message(FLIGHT_TEXT)))

    parsed_email = parse_message(message)

    assert (parsed_email.sent_at, summarize_plans(parsed_email)) == (SENT_AT, [FLIGHT_SUMMARY])


def test_each_attached_message_adds_its_plans():
    message = attach_message(create_message(FLIGHT_TEXT))
    hotel = "Hotel: Casa Azul\nBooking number: 48291736\nCheck-in: 14 Oct\nCheck-out: 19 Oct"
    message.add_attachment(create_message(hotel))

    assert [plan.title for plan in parse_message(message).plans] == [
        "Boston to Lisbon",
        "Casa Azul",
    ]


def test_pasted_text_gives_the_plans():
    assert summarize_plans(parse_pasted_text(FLIGHT_TEXT, RECEIVED_AT)) == [FLIGHT_SUMMARY]


def test_failed_forward_keeps_its_text_for_the_traveler():
    parsed_email = parse_forward(HEADERS["gmail"], "Our lounges have a new menu.")

    assert (parsed_email.failure_reason, parsed_email.text) == (
        "not_a_booking",
        "Our lounges have a new menu.",
    )
