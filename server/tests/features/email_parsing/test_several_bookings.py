"""What the samples cannot state: the details of later plans, and the limit on sections."""

from tests.features.email_parsing.messages import load_samples, parse_body, render_table
from waylark.features.email_parsing.limits import MAX_SECTIONS

SAMPLES = load_samples()


def parse_plans(name):
    sample = SAMPLES[f"several_bookings.{name}"]
    body = render_table(sample["body"])
    return parse_body(body, subtype="html", subject=sample["subject"]).plans


def test_each_tour_has_its_own_title():
    titles = [plan.title for plan in parse_plans("two_tours_with_references_last")]

    assert titles == ["Alfama Walking Tour", "Sunset Sailing on the Tagus"]


def test_each_table_has_its_own_restaurant_and_party_size():
    tables = [(plan.title, plan.traveler_count) for plan in parse_plans("two_tables")]

    assert tables == [("Casa Amarela", 2), ("O Marujo", 4)]


def test_each_booking_of_an_itinerary_has_its_own_names():
    _, train, hotel, table = parse_plans("agency_itinerary")

    assert "Oriente" in train.dep_station
    assert (hotel.title, table.title) == ("Hotel Ribeira Azul", "Casa Amarela")


def test_booking_past_the_section_limit_is_flagged():
    body = "\n".join(
        f"Harbour Tour\n{day} Oct 2027 at 09:30\nBooking reference: TG510{day:02}"
        for day in range(1, MAX_SECTIONS + 2)
    )

    parsed_email = parse_body(body, subject="Your tickets")

    assert len(parsed_email.plans) == MAX_SECTIONS
    assert parsed_email.parse_status == "partial"
    assert f"TG510{MAX_SECTIONS + 1}" in parsed_email.plans[0].notes
