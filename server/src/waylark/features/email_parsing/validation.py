"""Stage 6: flags what is missing or implausible."""

from datetime import date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from waylark.core.airports import calculate_distance_km, find_airport
from waylark.features.email_parsing.entities.dates import PAST_TOLERANCE
from waylark.features.email_parsing.layouts.flight_schedule import is_plausible_flight
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field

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
# Within this time of landing, the next flight leaves from the same city.
MAX_CONNECTION_TIME = timedelta(hours=8)
MAX_CONNECTION_DISTANCE_KM = 120
MAX_BOOKING_HORIZON = timedelta(days=3 * 365)


def sort_plans(plans: list[ParsedPlan]) -> list[ParsedPlan]:
    """Sort by date. Within a day the printed order stays, since clock times cross zones."""
    if all(_is_next_flight(previous, plan) for previous, plan in pairwise(plans)):
        return plans
    return sorted(plans, key=lambda plan: plan.date or date.min)


def validate_plans(plans: list[ParsedPlan], sent_on: date | None) -> None:
    for plan in plans:
        for field_name in REQUIRED_FIELDS[plan.type]:
            if getattr(plan, field_name) is None:
                flag_field(plan, field_name)
        if (
            sent_on
            and plan.date
            and not -PAST_TOLERANCE <= plan.date - sent_on <= MAX_BOOKING_HORIZON
        ):
            flag_field(plan, "date")
        _validate_end(plan)
        _validate_flight_duration(plan)
    flights = [plan for plan in plans if plan.type == "flight" and plan.status == "confirmed"]
    for previous, plan in pairwise(flights):
        _validate_connection(previous, plan)


def _is_next_flight(previous: ParsedPlan, plan: ParsedPlan) -> bool:
    """Return True for legs in travel order, whose dates can step back across the date line."""
    if not (previous.arr_airport and previous.date and plan.date):
        return False
    return previous.arr_airport == plan.dep_airport and (previous.date - plan.date).days <= 1


def _get_start(plan: ParsedPlan) -> datetime | None:
    return datetime.combine(plan.date, plan.start_time or time.min) if plan.date else None


def _get_end(plan: ParsedPlan) -> datetime | None:
    return datetime.combine(plan.end_date, plan.end_time or time.max) if plan.end_date else None


def _validate_end(plan: ParsedPlan) -> None:
    """Drop an end that is before the start, since such a plan could not be saved."""
    start, end = _get_start(plan), _get_end(plan)
    if start is None or end is None:
        return
    if plan.timezone and plan.end_timezone:
        start = start.replace(tzinfo=ZoneInfo(plan.timezone))
        end = end.replace(tzinfo=ZoneInfo(plan.end_timezone))
    if end < start:
        plan.end_date = plan.end_time = plan.end_timezone = None
        flag_field(plan, "end_time")


def _validate_flight_duration(plan: ParsedPlan) -> None:
    start, end = _get_start(plan), _get_end(plan)
    origin, destination = find_airport(plan.dep_airport or ""), find_airport(plan.arr_airport or "")
    if not (origin and destination and start and end and plan.end_time):
        return
    if not is_plausible_flight(origin, destination, start, end):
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
