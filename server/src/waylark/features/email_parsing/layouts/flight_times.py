"""Decides which printed times belong to which flight number."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from waylark.features.email_parsing.entities.flight_numbers import FlightMention
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.legs import MAX_TIME_GAP, LegTimes, can_be_one_leg
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_NUMBER_DISTANCE = 480
REPEAT_COST = 150
MAX_TIMES_PER_SIDE = 4
MAX_SAME_FLIGHT_RUN = 20


class FlightLayout(Enum):
    """The order in which a template prints a leg's flight number and times."""

    NUMBER_FIRST = auto()
    NUMBER_BETWEEN_TIMES = auto()
    NUMBER_LAST = auto()
    NUMBER_THEN_DEPARTURE_ONLY = auto()
    DEPARTURE_ONLY_THEN_NUMBER = auto()


@dataclass(frozen=True)
class TimedFlight:
    flight: FlightMention | None
    times: LegTimes
    cost: int
    """How unlikely it is that the times are this flight's."""


def list_timed_flights(
    grid: TextGrid,
    flights: Sequence[FlightMention],
    times: Sequence[TimeToken],
    layout: FlightLayout,
) -> list[TimedFlight]:
    """Return the legs that result if every flight is printed in `layout`."""
    flights_by_times: dict[LegTimes, TimedFlight] = {}
    seen_keys = set()
    for index, flight in enumerate(flights):
        earlier = reversed(flights[max(index - MAX_SAME_FLIGHT_RUN, 0) : index])
        later = flights[index + 1 : index + MAX_SAME_FLIGHT_RUN]
        start = next((other.end for other in earlier if other.key != flight.key), 0)
        end = next((other.start for other in later if other.key != flight.key), len(grid.text))
        search_radius = MAX_NUMBER_DISTANCE + MAX_TIME_GAP
        before = list_between(times, max(start, flight.start - search_radius), flight.start)
        after = list_between(times, flight.end, min(end, flight.end + search_radius))
        leg_times = _choose_times(
            grid, before[-MAX_TIMES_PER_SIDE:], after[:MAX_TIMES_PER_SIDE], layout
        )
        is_repeat = flight.key in seen_keys
        seen_keys.add(flight.key)
        if leg_times is None:
            continue
        distance = _measure_number_distance(grid, flight, leg_times)
        if distance <= MAX_NUMBER_DISTANCE:
            # The itinerary comes first; later mentions are under seats, baggage or fares.
            timed = TimedFlight(flight, leg_times, distance + REPEAT_COST * is_repeat)
            candidates = [flights_by_times.get(leg_times, timed), timed]
            flights_by_times[leg_times] = min(candidates, key=lambda candidate: candidate.cost)
    return list(flights_by_times.values())


def _measure_number_distance(grid: TextGrid, flight: FlightMention, times: LegTimes) -> int:
    return min(
        grid.measure_distance(flight, time) for time in (times.departure, times.arrival) if time
    )


def _choose_times(
    grid: TextGrid, before: Sequence[TimeToken], after: Sequence[TimeToken], layout: FlightLayout
) -> LegTimes | None:
    match layout:
        case FlightLayout.NUMBER_FIRST if len(after) > 1:
            return _choose_following_times(grid, after)
        case FlightLayout.NUMBER_BETWEEN_TIMES if before and after:
            return _create_times(grid, before[-1], after[0])
        case FlightLayout.NUMBER_LAST if len(before) > 1:
            return _create_times(grid, before[-2], before[-1])
        case FlightLayout.NUMBER_FIRST | FlightLayout.NUMBER_THEN_DEPARTURE_ONLY if after:
            return LegTimes(after[0], None)
        case FlightLayout.NUMBER_LAST | FlightLayout.DEPARTURE_ONLY_THEN_NUMBER if before:
            return LegTimes(before[-1], None)
    return None


def _choose_following_times(grid: TextGrid, times: Sequence[TimeToken]) -> LegTimes:
    labelled = (index for index, time in enumerate(times[:2]) if Concept.DEPARTURE in time.labels)
    departure, *rest = times[next(labelled, 0) :]
    # A heading often repeats the departure time. Within one row, the equal time is the arrival.
    is_repeat = len(rest) > 1 and rest[0].value == departure.value
    if is_repeat and not grid.is_same_row(departure, rest[0]):
        departure, *rest = rest
    arrival = next((time for time in rest[:2] if Concept.ARRIVAL in time.labels), None)
    return _create_times(grid, departure, arrival or next(iter(rest), None))


def _create_times(grid: TextGrid, departure: TimeToken, arrival: TimeToken | None) -> LegTimes:
    return LegTimes(
        departure, arrival if arrival and can_be_one_leg(grid, departure, arrival) else None
    )
