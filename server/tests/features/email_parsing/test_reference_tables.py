import pytest

from waylark.core.airlines import find_airline
from waylark.core.airports import calculate_distance_km, find_airport
from waylark.core.cities import find_city


@pytest.mark.parametrize(
    ("code", "city"), [("nrt", "Tokyo"), ("YYZ", "Toronto"), ("VCE", "Venice")]
)
def test_airport_has_the_city_that_it_serves(code, city):
    assert find_airport(code).city == city


def test_renamed_airport_is_found_by_both_codes():
    assert find_airport("PBI").name == find_airport("DJT").name


def test_distance_is_the_great_circle():
    distance_km = calculate_distance_km(find_airport("JFK"), find_airport("LHR"))

    assert distance_km == pytest.approx(5540, abs=15)


def test_airline_is_found_by_its_code():
    assert find_airline("b6").name == "JetBlue"


@pytest.mark.parametrize("name", ["Lisbon", "LISBOA", "Lissabon"])
def test_city_is_found_in_any_language(name):
    assert find_city(name).timezone == "Europe/Lisbon"


def test_country_chooses_between_cities_of_one_name():
    assert find_city("London", "CA").timezone == "America/Toronto"
