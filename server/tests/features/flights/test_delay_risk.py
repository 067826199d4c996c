from datetime import date, time

import pytest

from waylark.features.flights.delay_risk import estimate_delay_risk
from waylark.models.plans import Plan

DEFAULTS = {
    "carrier_code": "DL",
    "dep_airport": "BOS",
    "arr_airport": "SLC",
    "date": date(2027, 10, 5),
    "start_time": time(6),
}


def estimate_risk(**fields):
    return estimate_delay_risk(Plan(**DEFAULTS | fields))


def test_autumn_morning_flight_has_a_low_rate():
    risk = estimate_risk()

    assert risk.percent < 10
    assert risk.reason == "Morning departures run late less often than average."


def test_summer_evening_flight_to_newark_has_a_high_rate():
    risk = estimate_risk(
        carrier_code="AA", arr_airport="EWR", date=date(2027, 7, 9), start_time=time(18)
    )

    assert risk.percent > 40
    assert risk.reason.endswith("run late more often than average.")


@pytest.mark.parametrize(
    "fields",
    [
        {"carrier_code": "TP"},
        {"dep_airport": "LIS"},
        {"arr_airport": "LIS"},
        {"arr_airport": None},
        {"start_time": None},
    ],
)
def test_flight_outside_the_data_has_no_rate(fields):
    assert estimate_risk(**fields) is None


def test_both_codes_of_a_renamed_airport_have_the_same_rate():
    assert estimate_risk(arr_airport="DJT").percent == estimate_risk(arr_airport="PBI").percent
