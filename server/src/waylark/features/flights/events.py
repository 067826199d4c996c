"""Decides which changes a traveler is told about, and in which words."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta

from pydantic import BaseModel

from waylark.features.flights.flight_view import (
    LATE_THRESHOLD,
    FlightEnd,
    FlightView,
    format_duration,
    subtract_times,
)
from waylark.models.flights import FlightEventKind, FlightPhase

# Replaced with `local_time`, so that the app can use the phone's 12- or 24-hour clock.
TIME_PLACEHOLDER = "{time}"
NO_DELAY = timedelta(0)


class NotifiedValues(BaseModel):
    """What the traveler was last told. A schedule of None means the booked time."""

    sched_dep: datetime | None = None
    sched_arr: datetime | None = None
    dep_delay: timedelta = NO_DELAY
    arr_delay: timedelta = NO_DELAY
    has_untimed_delay: bool = False
    gate: str | None = None
    is_cancelled: bool = False
    diversion_airport: str | None = None


@dataclass(frozen=True)
class FlightChange:
    kind: FlightEventKind
    old_value: str | None
    new_value: str
    title: str
    body: str
    local_time: time | None = None
    is_recovery: bool = False


def detect_changes(view: FlightView, notified: NotifiedValues) -> list[FlightChange]:
    """Return the changes since `notified`, and record them in it."""
    if view.phase is None:
        return []
    if view.phase is FlightPhase.CANCELLED:
        changes = [detect_cancellation(view, notified)]
    elif view.is_diverted:
        changes = [detect_diversion(view, notified)]
    elif view.phase is FlightPhase.LANDED:
        changes = []
    elif view.has_departed:
        changes = [detect_arrival_delay(view, notified)]
    else:
        changes = [
            detect_reinstatement(view, notified),
            detect_schedule_change(view, notified),
            detect_untimed_delay(view, notified),
            detect_departure_delay(view, notified),
            detect_gate_change(view, notified),
        ]
    return [change for change in changes if change]


def detect_cancellation(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    if notified.is_cancelled:
        return None
    notified.is_cancelled = True
    body = f"{view.name_with_destination} won’t fly. Contact the airline to rebook."
    return FlightChange(
        FlightEventKind.CANCELLATION, "scheduled", "cancelled", "Flight cancelled", body
    )


def detect_reinstatement(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    if not notified.is_cancelled:
        return None
    notified.is_cancelled = False
    return FlightChange(
        FlightEventKind.SCHEDULE_CHANGE,
        "cancelled",
        "scheduled",
        "No longer cancelled",
        f"{view.name_with_destination} is back on the schedule.",
        is_recovery=True,
    )


def detect_diversion(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    airport_code = view.arrival.airport_code or ""
    if notified.diversion_airport == airport_code:
        return None
    notified.diversion_airport = airport_code
    is_known = airport_code not in ("", view.plan.arr_airport)
    return FlightChange(
        FlightEventKind.DIVERSION,
        view.plan.arr_airport,
        airport_code if is_known else "diverted",
        f"Diverted to {view.arrival.city}" if is_known else "Flight diverted",
        f"{view.name} is landing at another airport.",
    )


def detect_schedule_change(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    departure, arrival = view.departure, view.arrival
    notified.sched_dep = notified.sched_dep or departure.booked or departure.scheduled
    notified.sched_arr = notified.sched_arr or arrival.booked or arrival.scheduled
    ends = (("departs", departure, notified.sched_dep), ("lands", arrival, notified.sched_arr))
    for verb, end, old_time in ends:
        shift = subtract_times(end.scheduled, old_time)
        if old_time and end.scheduled and abs(shift) >= LATE_THRESHOLD:
            notified.sched_dep, notified.sched_arr = departure.scheduled, arrival.scheduled
            notified.dep_delay = notified.arr_delay = NO_DELAY
            new_time = end.scheduled.astimezone(end.timezone)
            return FlightChange(
                FlightEventKind.SCHEDULE_CHANGE,
                old_time.isoformat(),
                end.scheduled.isoformat(),
                f"Now {verb} {format_duration(shift)} {'later' if shift > NO_DELAY else 'earlier'}",
                f"{view.name_with_destination} {verb} {new_time:%b} {new_time.day} "
                f"at {TIME_PLACEHOLDER}.",
                new_time.time(),
            )
    return None


def detect_untimed_delay(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    was_delayed = notified.has_untimed_delay
    notified.has_untimed_delay = view.has_untimed_delay
    if notified.has_untimed_delay and not was_delayed:
        body = f"{view.name_with_destination} has no new departure time yet."
        return FlightChange(FlightEventKind.DELAY, "scheduled", "delayed", "Delayed", body)
    if was_delayed and not notified.has_untimed_delay and view.departure.delay < LATE_THRESHOLD:
        body = f"{view.name_with_destination} is no longer delayed."
        return FlightChange(
            FlightEventKind.DELAY, "delayed", "scheduled", "Back on time", body, is_recovery=True
        )
    return None


def detect_departure_delay(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    change = compare_delay(view, view.departure, notified.dep_delay)
    if change:
        notified.dep_delay = max(view.departure.delay, NO_DELAY)
        notified.arr_delay = max(view.arrival.delay, NO_DELAY)
    return change


def detect_arrival_delay(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    change = compare_delay(view, view.arrival, notified.arr_delay)
    if change:
        notified.arr_delay = max(view.arrival.delay, NO_DELAY)
    return change


def compare_delay(view: FlightView, end: FlightEnd, old_delay: timedelta) -> FlightChange | None:
    delay = max(end.delay, NO_DELAY)
    is_back_on_time = delay == NO_DELAY < old_delay
    is_significant = abs(delay - old_delay) >= LATE_THRESHOLD or is_back_on_time
    if not (end.scheduled and end.expected and is_significant):
        return None
    if is_back_on_time:
        title = "Back on time"
    elif delay < old_delay:
        title = f"Delay down to {format_duration(delay)}"
    elif view.has_departed:
        title = f"Landing {format_duration(delay)} late"
    else:
        title = f"Delayed {format_duration(delay)}"
    return FlightChange(
        FlightEventKind.DELAY,
        (end.scheduled + old_delay).isoformat(),
        end.expected.isoformat(),
        title,
        f"{view.name} now {'lands' if view.has_departed else 'departs'} at {TIME_PLACEHOLDER}.",
        end.expected.astimezone(end.timezone).time(),
        is_recovery=delay < old_delay,
    )


def detect_gate_change(view: FlightView, notified: NotifiedValues) -> FlightChange | None:
    old_gate, gate, terminal = notified.gate, view.departure.gate, view.departure.terminal
    if gate is None or gate == old_gate:
        return None
    notified.gate = gate
    subject = view.name_with_destination + (f", Terminal {terminal}." if terminal else ".")
    if old_gate is None:
        title, body = f"Gate {gate} assigned", subject
    else:
        title, body = f"Gate changed to {gate}", f"{subject} It was {old_gate}."
    return FlightChange(FlightEventKind.GATE_CHANGE, old_gate, gate, title, body)
