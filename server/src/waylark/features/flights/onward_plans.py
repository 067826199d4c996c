"""The plans that follow a flight: its connection, and those that a disruption puts at risk."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from waylark.core.airports import calculate_distance_km, find_airport
from waylark.features.flights.flight_view import LATE_THRESHOLD, FlightView
from waylark.features.flights.schemas import AffectedPlan
from waylark.models.flights import FlightPhase
from waylark.models.plans import Plan, PlanType

# The time from landing that a traveler needs to reach each type of plan.
TRANSFER_TIMES = {
    PlanType.FLIGHT: timedelta(minutes=60),
    PlanType.TRAIN: timedelta(minutes=60),
    PlanType.CAR: timedelta(minutes=30),
    PlanType.RESTAURANT: timedelta(minutes=90),
    PlanType.ACTIVITY: timedelta(minutes=90),
}
MAX_LAYOVER = timedelta(hours=12)
SAME_CITY_DISTANCE_KM = 100


@dataclass(frozen=True)
class OnwardPlan:
    plan: Plan
    # For a flight with live data, its expected departure.
    expected_start: datetime


def get_onward_period(view: FlightView) -> tuple[datetime, datetime]:
    """Return the range of booked start times in which a plan can depend on the flight."""
    return view.plan.ends_at, max(view.plan.ends_at, view.arrives_at) + MAX_LAYOVER


def select_onward_plans(view: FlightView, trip_plans: Sequence[OnwardPlan]) -> list[OnwardPlan]:
    period_start, period_end = get_onward_period(view)
    return [
        onward
        for onward in trip_plans
        if onward.plan.id != view.plan.id
        and period_start <= onward.plan.starts_at <= period_end
        and (onward.plan.type is not PlanType.FLIGHT or is_onward_flight(view.plan, onward.plan))
    ]


def is_onward_flight(plan: Plan, later_plan: Plan) -> bool:
    """In a shared trip, a flight from another city is a companion's."""
    arrival = find_airport(plan.arr_airport or "")
    departure = find_airport(later_plan.dep_airport or "")
    if arrival is None or departure is None:
        return False
    return calculate_distance_km(arrival, departure) <= SAME_CITY_DISTANCE_KM


def find_connection(view: FlightView, onward_plans: Sequence[OnwardPlan]) -> Plan | None:
    flights = (onward.plan for onward in onward_plans if onward.plan.type is PlanType.FLIGHT)
    # The return leg of a day trip is not a connection.
    return next((plan for plan in flights if plan.arr_airport != view.plan.dep_airport), None)


def find_affected_plans(view: FlightView, onward_plans: Sequence[OnwardPlan]) -> list[AffectedPlan]:
    if view.phase is FlightPhase.CANCELLED or view.is_diverted:
        return [
            AffectedPlan(plan_id=onward.plan.id, starts_at=onward.plan.starts_at)
            for onward in onward_plans
        ]
    if max(view.arrival.shift, view.arrival.delay) < LATE_THRESHOLD:
        return []
    return [
        AffectedPlan(
            plan_id=onward.plan.id,
            starts_at=onward.plan.starts_at,
            margin_minutes=margin // timedelta(minutes=1),
        )
        for onward in onward_plans
        if (margin := onward.expected_start - view.arrives_at) < TRANSFER_TIMES[onward.plan.type]
    ]
