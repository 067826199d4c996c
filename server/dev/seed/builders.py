from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from dev.seed.context import SeedContext
from waylark.core.airports import Airport, find_airport
from waylark.features.plans.rules import convert_to_instant
from waylark.models.plans import Plan
from waylark.models.trips import Trip


def get_airport(code: str) -> Airport:
    airport = find_airport(code)
    assert airport is not None
    return airport


def get_day(trip: Trip, day_index: int) -> date:
    return trip.start_date + timedelta(days=day_index)


def get_instant(trip: Trip, day_index: int, local_time: str, timezone: str) -> datetime:
    return convert_to_instant(get_day(trip, day_index), time.fromisoformat(local_time), timezone)


def add_flight(
    context: SeedContext, trip: Trip, route: str, departure: datetime, minutes: int, **fields: Any
) -> Plan:
    """`route` is the carrier, the number and both airports, such as "TP 218 BOS LIS"."""
    carrier_code, flight_number, dep_code, arr_code = route.split()
    origin, destination = get_airport(dep_code), get_airport(arr_code)
    start = departure.astimezone(ZoneInfo(origin.timezone))
    end = (departure + timedelta(minutes=minutes)).astimezone(ZoneInfo(destination.timezone))
    return context.add_plan(
        trip,
        "flight",
        f"{origin.city} to {destination.city}",
        carrier_code=carrier_code,
        flight_number=flight_number,
        dep_airport=dep_code,
        arr_airport=arr_code,
        date=start.date(),
        start_time=start.time(),
        timezone=origin.timezone,
        end_date=end.date(),
        end_time=end.time(),
        end_timezone=destination.timezone,
        **fields,
    )


def add_stay(
    context: SeedContext, trip: Trip, name: str, check_in: date, night_count: int, **fields: Any
) -> Plan:
    return context.add_plan(
        trip,
        "hotel",
        name,
        property_name=name,
        date=check_in,
        start_time="15:00",
        end_date=check_in + timedelta(days=night_count),
        end_time="11:00",
        **fields,
    )
