"""Stage 6: derives each plan's title and zones, and flags what is missing or implausible."""

from datetime import date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from waylark.core.airports import calculate_distance_km, find_airport
from waylark.features.email_parsing.details.locations import Location, create_location, locate_place
from waylark.features.email_parsing.entities.dates import PAST_TOLERANCE
from waylark.features.email_parsing.entities.stations import find_station_city
from waylark.features.email_parsing.layouts.drafts import flag_field
from waylark.features.email_parsing.layouts.flight_schedule import is_plausible_flight
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName

REQUIRED_FIELDS: dict[PlanTypeName, tuple[str, ...]] = {
    "flight": (
        "confirmation_code",
        "start_time",
        "carrier_code",
        "flight_number",
        "dep_airport",
        "arr_airport",
    ),
    "hotel": ("confirmation_code", "end_date", "property_name"),
    "car": ("confirmation_code", "start_time", "end_date", "pickup_location"),
    "train": ("confirmation_code", "start_time", "dep_station", "arr_station"),
    "restaurant": ("start_time", "title"),
    "activity": ("confirmation_code", "title"),
}
DEFAULT_TITLES: dict[PlanTypeName, str] = {
    "flight": "Flight",
    "hotel": "Hotel",
    "car": "Rental car",
    "train": "Train",
    "restaurant": "Restaurant",
    "activity": "Activity",
}
# Within this time of landing, the next flight leaves from the same city.
MAX_CONNECTION_TIME = timedelta(hours=8)
MAX_CONNECTION_DISTANCE_KM = 120
MAX_RAIL_LONGITUDE_DELTA = 55
MAX_BOOKING_HORIZON = timedelta(days=3 * 365)


def sort_plans(plans: list[ParsedPlan]) -> list[ParsedPlan]:
    """Sort by date. Within a day the printed order stays, since clock times cross zones."""
    if all(plan.type == "flight" for plan in plans) and _are_flights_connected(plans):
        return plans
    return sorted(plans, key=lambda plan: plan.date or date.min)


def locate_plan(plan: ParsedPlan) -> Location | None:
    """Set the zones and the city of `plan`, and return where it starts."""
    if plan.type == "flight":
        start, end = _locate_airport(plan.dep_airport), _locate_airport(plan.arr_airport)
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
    return start


def validate_plans(plans: list[ParsedPlan], sent_on: date | None) -> None:
    for plan in plans:
        for field_name in REQUIRED_FIELDS[plan.type]:
            if getattr(plan, field_name) is None:
                flag_field(plan, field_name)
        if (
            sent_on
            and plan.date
            and not sent_on - PAST_TOLERANCE <= plan.date <= sent_on + MAX_BOOKING_HORIZON
        ):
            flag_field(plan, "date")
        _validate_end(plan)
        plan.title = plan.title or _create_title(plan)
    flights = [plan for plan in plans if plan.type == "flight" and plan.status == "confirmed"]
    for previous, plan in pairwise(flights):
        _validate_connection(previous, plan)


def _are_flights_connected(plans: list[ParsedPlan]) -> bool:
    """Return True for legs in travel order, whose dates can step back across the date line."""
    return all(
        first.arr_airport == second.dep_airport
        and second.date
        and first.date
        and (first.date - second.date).days <= 1
        for first, second in pairwise(plans)
    )


def _locate_airport(code: str | None) -> Location | None:
    airport = find_airport(code or "")
    return Location(airport.city, airport.country, airport.timezone) if airport else None


def _locate_stations(*names: str | None) -> tuple[Location | None, Location | None]:
    start, end = (find_station_city(name) if name else None for name in names)
    if start and end and abs(start.longitude - end.longitude) > MAX_RAIL_LONGITUDE_DELTA:
        # One of the names matched a namesake on another continent.
        start = find_station_city(names[0] or "", end.country)
        end = end if start else None
    return (create_location(start) if start else None, create_location(end) if end else None)


def _get_start(plan: ParsedPlan) -> datetime | None:
    return datetime.combine(plan.date, plan.start_time or time.min) if plan.date else None


def _get_end(plan: ParsedPlan) -> datetime | None:
    return datetime.combine(plan.end_date, plan.end_time or time.max) if plan.end_date else None


def _validate_end(plan: ParsedPlan) -> None:
    start, end = _get_start(plan), _get_end(plan)
    if start is None or end is None:
        return
    start_zone, end_zone = (
        ZoneInfo(name or "UTC")
        for name in (plan.timezone, plan.end_timezone if plan.timezone else None)
    )
    if plan.end_timezone is None:
        end_zone = start_zone
    origin, destination = find_airport(plan.dep_airport or ""), find_airport(plan.arr_airport or "")
    if end.replace(tzinfo=end_zone) < start.replace(tzinfo=start_zone):
        # A plan that ends before it starts could not be saved.
        plan.end_date = plan.end_time = plan.end_timezone = None
        flag_field(plan, "end_time")
    elif (
        origin
        and destination
        and plan.end_time
        and not is_plausible_flight(origin, destination, start, end)
    ):
        flag_field(plan, "start_time")
        flag_field(plan, "end_time")


def _validate_connection(previous: ParsedPlan, plan: ParsedPlan) -> None:
    landing, takeoff = _get_end(previous), _get_start(plan)
    arrival, origin = find_airport(previous.arr_airport or ""), find_airport(plan.dep_airport or "")
    if not (landing and takeoff and arrival and origin and previous.end_time):
        return
    is_same_city = calculate_distance_km(arrival, origin) <= MAX_CONNECTION_DISTANCE_KM
    if is_same_city and takeoff < landing:
        flag_field(plan, "date")
    elif not is_same_city and takeoff - landing < MAX_CONNECTION_TIME:
        flag_field(plan, "dep_airport")


def _create_title(plan: ParsedPlan) -> str:
    if plan.type in ("flight", "train") and plan.city:
        return f"{DEFAULT_TITLES[plan.type]} to {plan.city}"
    if plan.type == "train" and plan.arr_station:
        return f"Train to {plan.arr_station}"
    return plan.property_name or plan.company or DEFAULT_TITLES[plan.type]
