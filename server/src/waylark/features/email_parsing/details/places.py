"""Derives each plan's zones, city and title from its airports, stations or address."""

from waylark.features.email_parsing.details.locations import (
    Location,
    create_location,
    locate_airport,
    locate_place,
)
from waylark.features.email_parsing.entities.stations import find_station_city
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName

DEFAULT_TITLES: dict[PlanTypeName, str] = {
    "flight": "Flight",
    "hotel": "Hotel",
    "car": "Rental car",
    "train": "Train",
    "restaurant": "Restaurant",
    "activity": "Activity",
}
MAX_RAIL_LONGITUDE_DELTA = 55


def locate_plan(plan: ParsedPlan) -> Location | None:
    """Set the zones, the city and the title of `plan`, and return where it starts."""
    if plan.type == "flight":
        start, end = locate_airport(plan.dep_airport), locate_airport(plan.arr_airport)
    elif plan.type == "train":
        start, end = _locate_stations(plan.dep_station, plan.arr_station)
    else:
        names = filter(None, (plan.address, plan.pickup_location, plan.property_name))
        start = end = next(filter(None, map(locate_place, names)), None)
    plan.timezone = start.timezone if start else None
    plan.city = end.city if end else None
    if plan.type == "car" and plan.dropoff_location != plan.pickup_location:
        end = locate_place(plan.dropoff_location or "") or end
    plan.end_timezone = end.timezone if end and plan.end_date else None
    plan.title = plan.title or _create_title(plan, start)
    return start


def _locate_stations(*names: str | None) -> tuple[Location | None, Location | None]:
    start, end = (find_station_city(name) if name else None for name in names)
    if start and end and abs(start.longitude - end.longitude) > MAX_RAIL_LONGITUDE_DELTA:
        # One of the names matched a namesake on another continent.
        start = find_station_city(names[0] or "", end.country)
        end = end if start else None
    return (create_location(start) if start else None, create_location(end) if end else None)


def _create_title(plan: ParsedPlan, start: Location | None) -> str:
    origin, destination = start.city if start else None, plan.city
    if plan.type == "train" and (origin == destination or not (origin and destination)):
        origin, destination = plan.dep_station, plan.arr_station
    if plan.type in ("flight", "train") and destination:
        return f"{origin or DEFAULT_TITLES[plan.type]} to {destination}"
    return plan.property_name or plan.company or DEFAULT_TITLES[plan.type]
