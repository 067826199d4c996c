"""The content of the iOS live activity and of the Android ongoing notification."""

from datetime import datetime, timedelta

from waylark.features.flights.flight_view import (
    LATE_THRESHOLD,
    FlightEnd,
    FlightView,
    format_duration,
)
from waylark.features.flights.schedule import get_stale_time
from waylark.features.flights.schemas import (
    ActivityTone,
    LiveActivityContent,
    LiveActivityEnd,
    LiveActivityStage,
)
from waylark.models.flights import FlightPhase
from waylark.models.plans import Plan

LEAD_TIME = timedelta(hours=4)
LINGER_TIME = timedelta(minutes=30)


def convert_to_milliseconds(time: datetime) -> int:
    return round(time.timestamp() * 1000)


def build_live_activity_content(
    view: FlightView, connection: Plan | None, now: datetime
) -> LiveActivityContent | None:
    """The result is valid for the whole flight, so that a phone can show it without a network."""
    if view.departure.scheduled is None:
        return None
    stale_at = get_stale_time(view)
    is_stale = stale_at is not None and stale_at <= now
    seat_caption = f"Seat {view.plan.seat}"[:24] if view.plan.seat else ""
    return LiveActivityContent(
        plan_id=view.plan.id,
        flight=view.name,
        caption="No recent update" if is_stale else seat_caption,
        departure=build_end(view, view.departure, describe_departure(view)),
        arrival=build_end(view, view.arrival, describe_arrival(view)),
        stages=build_stages(view, connection, now),
        starts_at_ms=convert_to_milliseconds(
            min(view.departs_at, view.departure.scheduled) - LEAD_TIME
        ),
        ends_at_ms=convert_to_milliseconds(get_live_activity_end(view)),
        has_boarded=view.has_departed or view.phase is FlightPhase.BOARDING,
        is_finished=view.phase in (FlightPhase.LANDED, FlightPhase.CANCELLED),
    )


def get_live_activity_end(view: FlightView) -> datetime:
    if view.phase is FlightPhase.CANCELLED:
        return view.departs_at + LINGER_TIME
    checked_at = view.flight.checked_at or view.arrives_at
    # The feed outranks the estimate: a flight can land before it, or still be flying after it.
    select_time = min if view.phase is FlightPhase.LANDED else max
    return select_time(view.arrives_at, checked_at) + LINGER_TIME


def build_end(view: FlightView, end: FlightEnd, note: str) -> LiveActivityEnd:
    utc_offset = (end.expected or view.departs_at).astimezone(end.timezone).utcoffset()
    return LiveActivityEnd(
        airport=end.airport_code or "--",
        time_ms=convert_to_milliseconds(end.expected) if end.expected else None,
        utc_offset_minutes=(utc_offset or timedelta(0)) // timedelta(minutes=1),
        note=" · ".join(filter(None, [note, end.terminal and f"Terminal {end.terminal}"])),
        tone=get_tone(view, end),
    )


def get_tone(view: FlightView, end: FlightEnd) -> ActivityTone:
    if view.phase is None:
        return "neutral"
    is_disrupted = view.phase is FlightPhase.CANCELLED or (view.is_diverted and end is view.arrival)
    is_late = end.delay >= LATE_THRESHOLD or view.has_untimed_delay
    return "danger" if is_disrupted or is_late else "success"


def describe_punctuality(view: FlightView, end: FlightEnd) -> str:
    if view.phase is None:
        return "Scheduled"
    if view.phase is FlightPhase.CANCELLED:
        return "Cancelled"
    if view.has_untimed_delay:
        return "Delayed"
    return f"{format_duration(end.delay)} late" if end.delay >= LATE_THRESHOLD else "On time"


def describe_departure(view: FlightView) -> str:
    if view.has_departed:
        return "Departed"
    punctuality = describe_punctuality(view, view.departure)
    if punctuality == "On time" and view.flight.previous_gate:
        return "New gate"
    return punctuality


def describe_arrival(view: FlightView) -> str:
    return "Diverted" if view.is_diverted else describe_punctuality(view, view.arrival)


def build_stages(
    view: FlightView, connection: Plan | None, now: datetime
) -> list[LiveActivityStage]:
    arrival = view.arrival
    if view.phase is FlightPhase.CANCELLED:
        return [LiveActivityStage(label="Flight cancelled", summary="Cancelled", tone="danger")]

    final_stage = LiveActivityStage(
        label="Due to land", summary="Due", tone="neutral", gate=arrival.gate, is_arrival=True
    )
    if view.phase is FlightPhase.LANDED:
        final_stage.label, final_stage.summary = describe_landing(view, connection)
        return [final_stage]

    stages = [] if view.has_departed else [build_departure_stage(view, now)]
    if arrival.expected:
        airborne_stage = LiveActivityStage(
            label="Diverted · Lands in" if view.is_diverted else "Lands in",
            summary="Diverted" if view.is_diverted else "In flight",
            tone="danger" if view.is_diverted else "neutral",
            until_ms=convert_to_milliseconds(arrival.expected),
            has_countdown=True,
            gate=arrival.gate,
            is_airborne=True,
            is_arrival=True,
        )
        stages.append(airborne_stage)
    elif view.is_diverted:
        final_stage.label, final_stage.summary = "Flight diverted", "Diverted"
    else:
        final_stage.label = final_stage.summary = "Departed"
    return [*stages, final_stage]


def build_departure_stage(view: FlightView, now: datetime) -> LiveActivityStage:
    is_boarding = view.phase is FlightPhase.BOARDING
    stage = LiveActivityStage(
        label="Boarding · Departs in" if is_boarding else "Departs in",
        summary="Boarding" if is_boarding else describe_departure(view),
        tone="neutral",
        until_ms=convert_to_milliseconds(view.departs_at),
        has_countdown=True,
        gate=view.departure.gate,
    )
    stale_at = get_stale_time(view)
    if stale_at and view.departs_at <= now < stale_at:
        # The flight is overdue but known to be on the ground, so it must not count to landing.
        stage.label = "Boarding" if is_boarding else "Waiting to depart"
        stage.until_ms, stage.has_countdown = convert_to_milliseconds(stale_at), False
    return stage


def describe_landing(view: FlightView, connection: Plan | None) -> tuple[str, str]:
    """Return the stage's label and summary."""
    if connection and connection.arr_airport and not view.is_diverted:
        return f"Connect to {connection.arr_airport}", "Connecting"
    return (f"Landed in {view.arrival.city}" if view.arrival.city else "Landed"), "Landed"
