"""A tracked flight as it applies to one plan."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from waylark.core.airports import find_airport, find_airport_timezone
from waylark.models.flights import FlightFacts, FlightPhase, TrackedFlight
from waylark.models.plans import Plan

LATE_THRESHOLD = timedelta(minutes=15)
AFTER_TAKEOFF = (FlightPhase.DEPARTED, FlightPhase.DIVERTED, FlightPhase.LANDED)


@dataclass(frozen=True)
class FlightEnd:
    """The departure or the arrival. `scheduled` is the booked time until the feed gives one."""

    airport_code: str | None
    timezone: ZoneInfo
    booked: datetime | None
    scheduled: datetime | None
    estimated: datetime | None
    terminal: str | None
    gate: str | None

    @property
    def expected(self) -> datetime | None:
        return self.estimated or self.scheduled

    @property
    def delay(self) -> timedelta:
        """Negative when early."""
        return subtract_times(self.expected, self.scheduled)

    @property
    def shift(self) -> timedelta:
        """The delay and all schedule changes together."""
        return subtract_times(self.expected, self.booked)

    @property
    def city(self) -> str | None:
        airport = find_airport(self.airport_code or "")
        return airport.city if airport else self.airport_code


@dataclass(frozen=True)
class FlightView:
    plan: Plan
    flight: TrackedFlight
    departure: FlightEnd
    arrival: FlightEnd
    is_diverted: bool

    @property
    def phase(self) -> FlightPhase | None:
        return self.flight.status

    @property
    def has_departed(self) -> bool:
        return self.phase in AFTER_TAKEOFF

    @property
    def has_untimed_delay(self) -> bool:
        return self.phase is FlightPhase.DELAYED and self.departure.estimated is None

    @property
    def departs_at(self) -> datetime:
        return self.departure.expected or self.plan.starts_at

    @property
    def arrives_at(self) -> datetime:
        return self.arrival.expected or max(self.plan.ends_at, self.departs_at)

    @property
    def name(self) -> str:
        return f"{self.flight.carrier_code} {self.flight.flight_number}"

    @property
    def name_with_destination(self) -> str:
        return f"{self.name} to {self.arrival.city}" if self.arrival.city else self.name


def subtract_times(later: datetime | None, earlier: datetime | None) -> timedelta:
    return later - earlier if later and earlier else timedelta(0)


def format_duration(duration: timedelta) -> str:
    """Return "45m", "3h" or "1h 5m", without a sign."""
    hours, minutes = divmod(round(abs(duration).total_seconds() / 60), 60)
    if not hours:
        return f"{minutes}m"
    return f"{hours}h {minutes}m" if minutes else f"{hours}h"


def build_flight_view(plan: Plan, flight: TrackedFlight) -> FlightView:
    booked_departure = plan.starts_at if plan.start_time is not None else None
    departure = FlightEnd(
        airport_code=flight.dep_airport,
        timezone=ZoneInfo(plan.timezone),
        booked=booked_departure,
        scheduled=flight.sched_dep or booked_departure,
        estimated=flight.est_dep,
        terminal=flight.terminal,
        gate=flight.gate,
    )
    is_other_airport = len({flight.arr_airport, plan.arr_airport} - {None}) > 1
    # A flight that continued to the booked airport is no longer diverted.
    is_diverted = flight.is_diverted and (is_other_airport or flight.status is FlightPhase.DIVERTED)
    if is_diverted:
        arrival = build_diverted_arrival(plan, flight)
    else:
        # Another airport without a diversion is an intermediate stop, whose values do not apply.
        source = FlightFacts() if is_other_airport else flight
        arrival = build_booked_arrival(plan, source, departure)
    return FlightView(plan, flight, departure, arrival, is_diverted)


def build_booked_arrival(plan: Plan, flight: FlightFacts, departure: FlightEnd) -> FlightEnd:
    """An arrival time that the feed omits moves with the departure."""
    airport_code = plan.arr_airport or flight.arr_airport
    booked = plan.ends_at if plan.end_time is not None else None
    schedule_shift = subtract_times(departure.scheduled, departure.booked)
    scheduled = flight.sched_arr or (booked and booked + schedule_shift)
    inferred = scheduled + departure.delay if scheduled and departure.estimated else None
    return FlightEnd(
        airport_code=airport_code,
        timezone=ZoneInfo(
            plan.end_timezone or find_airport_timezone(airport_code) or plan.timezone
        ),
        booked=booked,
        scheduled=scheduled,
        estimated=flight.est_arr or inferred,
        terminal=flight.arr_terminal,
        gate=flight.arr_gate,
    )


def build_diverted_arrival(plan: Plan, flight: TrackedFlight) -> FlightEnd:
    airport_code = flight.arr_airport or plan.arr_airport
    return FlightEnd(
        airport_code=airport_code,
        timezone=ZoneInfo(find_airport_timezone(airport_code) or plan.timezone),
        booked=None,
        scheduled=None,
        estimated=flight.est_arr,
        terminal=flight.arr_terminal,
        gate=flight.arr_gate,
    )
