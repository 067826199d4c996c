"""Checks a flight's times against the distance between its airports."""

from datetime import date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

from waylark.core.airports import Airport, calculate_distance_km

TYPICAL_SPEED_KM_PER_HOUR = 820
MAX_SPEED_KM_PER_HOUR = 1150
MIN_SPEED_KM_PER_HOUR = 600
TYPICAL_GROUND_TIME = timedelta(minutes=35)
MIN_GROUND_TIME = timedelta(minutes=8)
MAX_GROUND_TIME = timedelta(minutes=85)
DAY_OFFSETS = (0, 1, 2, -1)


def infer_arrival_date(
    origin: Airport, destination: Airport, departure: datetime, arrival_time: time
) -> date:
    """Return the arrival date that gives the most typical duration. `departure` is naive."""
    hours = calculate_distance_km(origin, destination) / TYPICAL_SPEED_KM_PER_HOUR
    typical_duration = timedelta(hours=hours) + TYPICAL_GROUND_TIME

    def calculate_error(day: date) -> tuple[bool, timedelta]:
        arrival = datetime.combine(day, arrival_time)
        duration = _calculate_duration(origin, destination, departure, arrival)
        return duration <= timedelta(), abs(duration - typical_duration)

    days = (departure.date() + timedelta(days=offset) for offset in DAY_OFFSETS)
    return min(days, key=calculate_error)


def is_plausible_flight(
    origin: Airport, destination: Airport, departure: datetime, arrival: datetime
) -> bool:
    """Return True when a nonstop flight can take the time between the two naive local times."""
    distance_km = calculate_distance_km(origin, destination)
    min_duration = timedelta(hours=distance_km / MAX_SPEED_KM_PER_HOUR) + MIN_GROUND_TIME
    max_duration = timedelta(hours=distance_km / MIN_SPEED_KM_PER_HOUR) + MAX_GROUND_TIME
    return (
        min_duration <= _calculate_duration(origin, destination, departure, arrival) <= max_duration
    )


def _calculate_duration(
    origin: Airport, destination: Airport, departure: datetime, arrival: datetime
) -> timedelta:
    origin_offset = _load_timezone(origin.timezone).utcoffset(departure) or timedelta()
    destination_offset = _load_timezone(destination.timezone).utcoffset(arrival) or timedelta()
    return (arrival - destination_offset) - (departure - origin_offset)


@cache
def _load_timezone(name: str) -> ZoneInfo:
    # ZoneInfo keeps only its last 8 zones, and reads any other from its file again.
    return ZoneInfo(name)
