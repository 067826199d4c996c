"""Invented booking emails, and the ways in which a traveler's mail app forwards them."""

import io
import json
import zipfile
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime

from tests.support.mail import build_message

BOOKING_DATE = datetime(2027, 3, 1, 10, tzinfo=UTC)
AIRPORT_CITIES = {"BOS": "Boston", "ORD": "Chicago", "SEA": "Seattle", "MSP": "Minneapolis"}


def format_leg(route, day, flight="DL 2354", departs="8:10 AM", arrives="9:55 AM"):
    origin, destination = route.split("-")
    return (
        f"{datetime(2027, 5, day):%a, %b} {day}, 2027\n"
        f"Flight {flight}\n"
        f"Depart: {AIRPORT_CITIES[origin]} ({origin}) {departs}\n"
        f"Arrive: {AIRPORT_CITIES[destination]} ({destination}) {arrives}\n"
    )


OUTBOUND = format_leg("BOS-ORD", 13)
RETURN = format_leg("ORD-BOS", 20, "DL 1187", "2:00 PM", "5:20 PM")
LATER_RETURN = format_leg("ORD-BOS", 22, "DL 1187", "2:00 PM", "5:20 PM")


def build_provider_email(sender, subject, text, days_after_booking=0):
    message = build_message(sender, "traveler@example.com", subject, text)
    message["Date"] = format_datetime(BOOKING_DATE + timedelta(days=days_after_booking))
    return message


def build_flight_email(*legs, total="USD 2,400.00", sender="Delta Air Lines <fly@delta.example>"):
    text = "Thanks for booking with us.\n\nConfirmation number: GH4T9Z\n\n" + "\n".join(legs)
    return build_provider_email(sender, "Your flight confirmation", f"{text}\nTotal: {total}\n")


def build_flight_change(*legs, total=None):
    text = "Your flight has changed. This is your new itinerary.\n\nConfirmation number: GH4T9Z\n\n"
    text += "\n".join(legs) + (f"\nTotal: {total}\n" if total else "")
    sender = "Delta Air Lines <fly@delta.example>"
    return build_provider_email(sender, "Your itinerary has changed", text, days_after_booking=5)


def build_flight_cancellation():
    text = "Your booking has been cancelled.\n\nConfirmation number: GH4T9Z\n"
    sender = "Delta Air Lines <fly@delta.example>"
    return build_provider_email(sender, "Your booking is cancelled", text, days_after_booking=9)


def build_hotel_email(
    policy="", check_in="Friday, May 14, 2027", check_out="Tuesday, May 18, 2027"
):
    text = (
        "Your reservation is confirmed.\n\n"
        "Hotel: Casa do Miradouro\n"
        "Address: Rua das Flores 12, 1200-195 Lisbon, Portugal\n"
        "Confirmation number: 88213467\n"
        f"Check-in: {check_in}, from 3:00 PM\n"
        f"Check-out: {check_out}, until 11:00 AM\n"
        "Room type: Double, river view\n"
        f"Total price: EUR 612.00\n\n{policy}\n"
    )
    sender = "Casa do Miradouro <stay@miradouro.example>"
    return build_provider_email(sender, "Your reservation at Casa do Miradouro", text)


def attach_as_forward(original, sender, recipient):
    message = build_message(sender, recipient, f"Fwd: {original['Subject']}", "")
    message.add_attachment(original)
    return message


def quote_as_forward(original, sender, recipient):
    date = original["Date"].datetime
    text = (
        "---------- Forwarded message ---------\n"
        f"From: {original['From']}\n"
        f"Date: {date:%a, %b} {date.day}, {date:%Y at %I:%M %p}\n"
        f"Subject: {original['Subject']}\n"
        f"To: <{sender}>\n\n\n{original.get_content()}"
    )
    return build_message(sender, recipient, f"Fwd: {original['Subject']}", text)


def build_pass():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w") as archive:
        archive.writestr("pass.json", json.dumps({"formatVersion": 1, "boardingPass": {}}))
    return content.getvalue()
