from datetime import datetime, timedelta, timezone

import pytest

from tests.features.email_parsing.messages import FLIGHT_TEXT, SENT_AT, parse_body

STAY_TEXT = """Hotel: Casa Azul
Booking number: 48291736
Check-in: 14 October 2027 from 15:00
Check-out: 19 October 2027
"""


def parse_stay(extra_text, **options):
    return parse_body(STAY_TEXT + extra_text, **options).plans[0]


@pytest.mark.parametrize(
    ("policy", "expected"),
    [
        ("Free cancellation until 11 October 2027 at 23:59", datetime(2027, 10, 11, 23, 59)),
        ("Free cancellation until 11 October", datetime(2027, 10, 11)),
        ("Cancel for free up to 48 hours before arrival", datetime(2027, 10, 12, 15)),
        ("Free cancellation until 6 PM on the day of arrival", datetime(2027, 10, 14, 18)),
        (
            "Free cancellation before 11 Oct 2027 18:00 CEST",
            datetime(2027, 10, 11, 18, tzinfo=timezone(timedelta(hours=2))),
        ),
    ],
)
def test_free_cancellation_gives_its_earliest_deadline(policy, expected):
    plan = parse_stay(policy)

    assert (plan.status, plan.refundable, plan.free_cancel_until) == ("confirmed", True, expected)


def test_non_refundable_rate_has_no_deadline():
    plan = parse_stay("Cancellation policy: non-refundable from 1 October 2027")

    assert (plan.refundable, plan.free_cancel_until) == (False, None)


def test_condition_about_cancelling_is_not_a_cancellation():
    assert parse_stay("If your booking is cancelled, we refund the deposit.").status == "confirmed"


@pytest.mark.parametrize(
    ("address", "city", "zone"),
    [
        ("Rua de Madrid 24, 1200-194 Lisboa, Portugal", "Lisbon", "Europe/Lisbon"),
        ("12 Main Street, Paris, TX 75460", "Paris", "America/Chicago"),
        ("100 Pine Street, Portland, ME 04101", "Portland", "America/New_York"),
        ("Calle Colón 3, 46004 Valencia", "Valencia", "Europe/Madrid"),
        ("Seestraße 99, 4830 Hallstatt, Austria", "Hallstatt", "Europe/Vienna"),
    ],
)
def test_address_gives_the_city_and_its_zone(address, city, zone):
    plan = parse_stay(f"Address: {address}")

    assert (plan.address, plan.city, plan.timezone) == (address, city, zone)


def test_stay_without_a_place_has_no_zone():
    assert parse_stay("").timezone is None


def test_dollar_price_in_australia_is_flagged():
    plan = parse_stay("Address: 5 George Street, Sydney, Australia\nTotal: $900.00")

    assert (plan.currency, plan.review_fields) == ("AUD", ["currency"])


def test_total_is_preferred_to_its_parts():
    plan = parse_stay(
        "Price per night: EUR 200\nSubtotal: EUR 1,000\nTotal: EUR 1,120\nTax: EUR 120"
    )

    assert plan.price_paid == 1120


def test_change_fee_is_not_the_price():
    plan = parse_stay("Change fee: EUR 180\nTotal: EUR 180", subject="Your booking has changed")

    assert plan.price_paid is None


def test_night_count_that_contradicts_the_dates_is_flagged():
    assert parse_stay("3 nights").review_fields == ["endDate"]


def test_booking_time_is_the_sent_time_of_the_confirmation():
    assert parse_stay("").booked_at == SENT_AT


def test_legs_repeated_for_each_passenger_set_the_traveler_count():
    text = f"Passenger: Sam Okafor\n{FLIGHT_TEXT}\nPassenger: Mia Tanaka\n{FLIGHT_TEXT}"

    assert [plan.traveler_count for plan in parse_body(text).plans] == [2]


def test_carrier_outside_the_airline_table_is_kept():
    assert parse_body(FLIGHT_TEXT.replace("TP 218", "Z9 218")).plans[0].carrier_code == "Z9"


def test_duration_that_does_not_suit_the_distance_is_flagged():
    parsed_email = parse_body(FLIGHT_TEXT.replace("06:00", "14 Oct 2027 16:00"))

    assert parsed_email.plans[0].review_fields == ["startTime", "endTime"]


def test_city_with_several_airports_is_flagged():
    parsed_email = parse_body(FLIGHT_TEXT.replace("Lisbon (LIS)", "London"))

    assert parsed_email.plans[0].review_fields == ["arrAirport"]


def test_word_that_contains_a_currency_code_does_not_set_the_currency():
    assert parse_stay("Total: $900.00\nHOTELS AND CARS").currency == "USD"
