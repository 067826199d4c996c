"""An activity without a code, in the confirmation of a flight or a stay."""

import pytest

from tests.features.email_parsing.messages import FLIGHT_TEXT, parse_body, render_table

STAY_TEXT = """Hotel Ribeira Azul
Confirmation number: 88213004
Check-in: Thu 14 Oct 2027 15:00
Check-out: Sun 17 Oct 2027 11:00"""
TOUR = "Douro Valley Wine Tour\nFri 15 Oct 2027 at 09:00"


@pytest.fixture(
    params=[f"{FLIGHT_TEXT}\n{{}}", f"{STAY_TEXT}\n{{}}", f"{{}}\n{STAY_TEXT}"],
    ids=["below a flight", "below a stay", "above a stay"],
)
def parse_plans(request):
    def parse_with_main_booking(text):
        return parse_body(render_table(request.param.format(text)), subtype="html").plans

    return parse_with_main_booking


@pytest.mark.parametrize(
    ("text", "title"),
    [
        (f"{TOUR}\n2 adults", "Douro Valley Wine Tour"),
        ("Port Cellar Tour | Fri 15 Oct 2027 | 16:00 | 2 adults", "Port Cellar Tour"),
        ("Activity: Dawn Kayaking\nDate: Fri 15 Oct 2027\nParticipants: 2", "Dawn Kayaking"),
    ],
)
def test_activity_with_a_party_size_is_a_flagged_plan(parse_plans, text, title):
    _, activity = parse_plans(text)

    assert (activity.type, activity.title) == ("activity", title)
    assert "confirmationCode" in activity.review_fields


@pytest.mark.parametrize(
    ("text", "name"),
    [
        (TOUR, "Douro Valley Wine Tour"),
        (f"{TOUR}\n2 adults\nNeed a car? Book now", "Douro Valley Wine Tour"),
        ("Serralves Museum\nThu 14 Oct 2027", "Serralves Museum"),
        ("Serralves Museum\nMon 11 Oct 2027", "Serralves Museum"),
        ("Lisbon by Candlelight\nFri 15 Oct 2027 at 20:30", "Lisbon by Candlelight"),
        ("Your walk on Fri 15 Oct 2027 at 10:00 is confirmed.", "Fri 15 Oct 2027"),
    ],
)
def test_possible_booking_is_named_in_a_flagged_note(parse_plans, text, name):
    [plan] = parse_plans(text)

    assert name in plan.notes
    assert "notes" in plan.review_fields


@pytest.mark.parametrize(
    "text", [f"You may also like\n{TOUR}", f"{TOUR}\nBook now", f"{TOUR}\nfrom EUR 59.00"]
)
def test_advertisement_leaves_no_note(parse_plans, text):
    [plan] = parse_plans(text)

    assert plan.notes is None


@pytest.mark.parametrize(
    "text",
    [
        f"{TOUR}\n2 adults\nAdd to your trip",
        f"{TOUR}\nEUR 59.00 per person\nSee your booking",
        f"{TOUR}\nSmall groups of up to 8 people",
        f"Recommended for you\n{TOUR}\nPort Cellar Tour\nSat 16 Oct 2027 at 16:00\n2 adults",
        "Jazz Festival\nSat 16 Oct 2027\nGet your tickets today",
    ],
)
def test_advertisement_that_resembles_a_booking_gives_no_plan(parse_plans, text):
    assert "activity" not in [plan.type for plan in parse_plans(text)]
