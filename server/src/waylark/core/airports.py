"""Airports by IATA code, from the `airportsdata` package."""

import csv
import math
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

import airportsdata

# `airportsdata` names the municipality of the runway; travelers name the city that it serves.
SERVED_CITIES_PATH = Path(__file__).parent / "data" / "airport_cities.csv"
# Tickets issued before and after a change of code are both in circulation.
RENAMED_CODES = (("PBI", "DJT"),)
EARTH_RADIUS_KM = 6371.0
# The United States and its territories, which have country codes of their own.
US_COUNTRIES = frozenset({"US", "PR", "VI", "GU", "AS", "MP"})


@dataclass(frozen=True, slots=True)
class Airport:
    code: str
    name: str
    city: str
    country: str
    latitude: float
    longitude: float
    timezone: str


@cache
def _load_airports() -> dict[str, Airport]:
    with SERVED_CITIES_PATH.open(encoding="utf-8") as file:
        served_cities = {row["code"]: row["city"] for row in csv.DictReader(file)}
    airports = {
        code: Airport(
            code=code,
            name=row["name"],
            city=served_cities.get(code) or row["city"] or row["name"],
            country=row["country"],
            latitude=row["lat"],
            longitude=row["lon"],
            timezone=row["tz"],
        )
        for code, row in airportsdata.load("IATA").items()
    }
    for codes in RENAMED_CODES:
        airport = next(airports[code] for code in codes if code in airports)
        airports.update({code: replace(airport, code=code) for code in codes})
    return airports


def find_airport(code: str) -> Airport | None:
    return _load_airports().get(code.strip().upper())


def find_airport_timezone(code: str | None) -> str | None:
    airport = find_airport(code or "")
    return airport.timezone if airport else None


def list_airports() -> list[Airport]:
    return list(_load_airports().values())


def calculate_distance_km(origin: Airport, destination: Airport) -> float:
    """Return the great-circle distance, by the haversine formula."""
    origin_latitude = math.radians(origin.latitude)
    destination_latitude = math.radians(destination.latitude)
    longitude_delta = math.radians(destination.longitude - origin.longitude)
    haversine = (
        math.sin((destination_latitude - origin_latitude) / 2) ** 2
        + math.cos(origin_latitude)
        * math.cos(destination_latitude)
        * math.sin(longitude_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))
