from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.traveler import PLAN_DEFAULTS


def create_leg(traveler, trip_id, departure, arrival):
    fields = dict(zip(("date", "startTime", "timezone"), departure.split(), strict=True))
    fields |= dict(zip(("endDate", "endTime", "endTimezone"), arrival.split(), strict=True))
    return traveler.get_record("plans", traveler.create_flight(trip_id, **fields))


@pytest.mark.parametrize(
    ("departure", "arrival", "expected_minutes"),
    [
        ("2027-03-10 17:30 Asia/Tokyo", "2027-03-10 09:25 America/Los_Angeles", 8 * 60 + 55),
        ("2027-06-10 00:30 Asia/Tokyo", "2027-06-09 18:40 America/Los_Angeles", 10 * 60 + 10),
        ("2027-10-30 21:40 Europe/Zurich", "2027-10-31 07:55 Europe/Vienna", 11 * 60 + 15),
    ],
)
def test_duration_comes_from_instants(traveler, trip_id, departure, arrival, expected_minutes):
    plan = create_leg(traveler, trip_id, departure, arrival)

    duration = datetime.fromisoformat(plan["endsAt"]) - datetime.fromisoformat(plan["startsAt"])
    assert duration == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize("timezone", ["Europe/Kyiv", "Europe/Kiev", "Asia/Kathmandu"])
def test_time_and_zone_read_back_as_entered(traveler, trip_id, timezone):
    plan_id = traveler.create_plan(trip_id, startTime="23:30", timezone=timezone)

    plan = traveler.get_record("plans", plan_id)
    assert (plan["startTime"], plan["timezone"]) == ("23:30", timezone)


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"date": "2027-02-31"}, "date"),
        ({"startTime": "25:99"}, "startTime"),
        ({"startTime": "10:00", "endTime": "09:00"}, "endTime"),
        ({"endDate": "2027-05-01"}, "endDate"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
        ({"title": "  "}, "title"),
        ({"title": None}, "title"),
        ({"notes": "a\x00b"}, "notes"),
        ({"pricePaid": "12"}, "currency"),
        ({"pricePaid": "-1", "currency": "EUR"}, "pricePaid"),
        ({"pricePaid": "12", "currency": "EURO"}, "currency"),
        ({"depAirport": "Boston"}, "depAirport"),
        ({"titel": "Misspelled"}, "titel"),
    ],
)
def test_invalid_field_is_refused_by_name(traveler, trip_id, fields, expected_path):
    fields = PLAN_DEFAULTS | {"tripId": trip_id} | fields

    response = traveler.send_mutation("plans", "create", uuid4(), fields)

    assert response.status_code == 422
    assert [field["path"] for field in response.json()["fields"]] == [expected_path]


def test_codes_typed_loosely_are_normalized(traveler, trip_id):
    plan_id = traveler.create_flight(
        trip_id, carrierCode=" dl", flightNumber="0042", depAirport="bos ", currency="usd"
    )

    plan = traveler.get_record("plans", plan_id)
    actual = (plan["carrierCode"], plan["flightNumber"], plan["depAirport"], plan["currency"])
    assert actual == ("DL", "42", "BOS", "USD")


def test_price_is_a_decimal_string(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id, pricePaid="1284.4", currency="USD")

    assert traveler.get_record("plans", plan_id)["pricePaid"] == "1284.40"


def test_plan_more_than_two_years_from_its_trip_is_refused(traveler, trip_id):
    fields = PLAN_DEFAULTS | {"tripId": trip_id, "date": "2030-05-14"}

    response = traveler.send_mutation("plans", "create", uuid4(), fields)

    assert response.json()["code"] == "trip_too_long"


def test_plan_past_the_trip_limit_is_refused(traveler, trip_id, monkeypatch):
    monkeypatch.setattr("waylark.features.trips.limits.MAX_PLAN_COUNT", 1)
    traveler.create_plan(trip_id)

    response = traveler.send_mutation(
        "plans", "create", uuid4(), PLAN_DEFAULTS | {"tripId": trip_id}
    )

    assert response.json()["code"] == "too_many_plans"
