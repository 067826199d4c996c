"""Turns a plan into calendar events."""

import datetime as dt
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from waylark.core.airports import find_airport
from waylark.models.plans import PlanStatus, PlanType

HANDOVER_DURATION = dt.timedelta(minutes=30)
DEFAULT_DURATION = dt.timedelta(hours=1)
ONE_DAY = dt.timedelta(days=1)
# A stay or a rental is two short events, so that it does not block the days between them.
HANDOVER_LABELS = {PlanType.HOTEL: ("Check in", "Check out"), PlanType.CAR: ("Pick up", "Return")}


class FeedPlan(NamedTuple):
    """The only columns of a plan that the feed reads. Notes can hold a price or a code too."""

    id: UUID
    revision: int
    updated_at: dt.datetime
    type: PlanType
    status: PlanStatus
    title: str
    date: dt.date
    start_time: dt.time | None
    end_date: dt.date | None
    end_time: dt.time | None
    starts_at: dt.datetime
    ends_at: dt.datetime
    address: str | None
    phone_number: str | None
    seat: str | None
    carrier_code: str | None
    flight_number: str | None
    dep_airport: str | None
    arr_airport: str | None
    room_type: str | None
    car_class: str | None
    pickup_location: str | None
    dropoff_location: str | None
    operator_name: str | None
    train_number: str | None
    dep_station: str | None
    arr_station: str | None
    coach_number: str | None


@dataclass(frozen=True)
class CalendarEvent:
    uid: str
    summary: str
    location: str | None
    # UTC instants, or dates for an all-day event. `end` is exclusive.
    start: dt.date
    end: dt.date


def build_events(plan: FeedPlan) -> list[CalendarEvent]:
    if plan.type in HANDOVER_LABELS:
        return build_handover_events(plan)
    flight_name = get_flight_name(plan)
    has_flight_name = not flight_name or flight_name in plan.title
    summary = plan.title if has_flight_name else f"{plan.title} ({flight_name})"
    return [CalendarEvent(str(plan.id), summary, get_location(plan), *get_period(plan))]


def get_period(plan: FeedPlan) -> tuple[dt.date, dt.date]:
    last_date = max(plan.date, plan.end_date or plan.date)
    if plan.start_time is None:
        return plan.date, last_date + ONE_DAY
    has_end = plan.end_time is not None or last_date > plan.date
    if has_end and plan.ends_at > plan.starts_at:
        return plan.starts_at, plan.ends_at
    return plan.starts_at, plan.starts_at + DEFAULT_DURATION


def build_handover_events(plan: FeedPlan) -> list[CalendarEvent]:
    start_label, end_label = HANDOVER_LABELS[plan.type]
    location = get_location(plan)
    period = get_handover_period(plan.date, plan.start_time, plan.starts_at)
    events = [CalendarEvent(str(plan.id), f"{start_label}: {plan.title}", location, *period)]
    if plan.end_date or plan.end_time:
        location = plan.dropoff_location or location
        period = get_handover_period(plan.end_date or plan.date, plan.end_time, plan.ends_at)
        events.append(
            CalendarEvent(f"{plan.id}-end", f"{end_label}: {plan.title}", location, *period)
        )
    return events


def get_handover_period(
    date: dt.date, time: dt.time | None, instant: dt.datetime
) -> tuple[dt.date, dt.date]:
    return (date, date + ONE_DAY) if time is None else (instant, instant + HANDOVER_DURATION)


def get_flight_name(plan: FeedPlan) -> str:
    return join_parts(" ", plan.carrier_code, plan.flight_number) if plan.flight_number else ""


def get_location(plan: FeedPlan) -> str | None:
    if airport := plan.dep_airport and find_airport(plan.dep_airport):
        return f"{airport.name} ({airport.code})"
    return plan.address or plan.pickup_location or plan.dep_station or plan.dep_airport


def describe_plan(plan: FeedPlan) -> str:
    """Name the local times of a journey, because a calendar app shows both in one zone."""
    origin = plan.dep_airport or plan.dep_station
    destination = plan.arr_airport or plan.arr_station
    return join_parts(
        "\n",
        join_parts(" ", plan.operator_name, plan.train_number),
        origin and f"Departs {origin}{format_local_time(plan.start_time)}",
        destination and f"Arrives {destination}{format_local_time(plan.end_time)}",
        plan.coach_number and f"Coach {plan.coach_number}",
        plan.seat and f"Seat {plan.seat}",
        plan.room_type,
        plan.car_class,
        plan.phone_number and f"Phone {plan.phone_number}",
    )


def format_local_time(time: dt.time | None) -> str:
    return f" at {time:%H:%M} local time" if time else ""


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))
