"""Decides which printed times belong to which flight number."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from waylark.features.email_parsing.entities.flight_numbers import FlightMention
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.legs import MAX_TIME_GAP, LegTimes
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_NUMBER_DISTANCE = 480
REPEAT_COST = 150
MAX_TIMES_PER_SIDE = 4
MAX_SAME_FLIGHT_RUN = 20


class NumberPosition(Enum):
    """Where a template prints the flight number in relation to the two times."""

    BEFORE = auto()
    BETWEEN = auto()
    AFTER = auto()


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
    position: NumberPosition,
) -> list[TimedFlight]:
    """Return the legs that result if every flight number is at `position`."""
    flights_by_times: dict[LegTimes, TimedFlight] = {}
    seen_keys = set()
    for index, flight in enumerate(flights):
        earlier = reversed(flights[max(index - MAX_SAME_FLIGHT_RUN, 0) : index])
        later = flights[index + 1 : index + MAX_SAME_FLIGHT_RUN]
        start = next((other.end for other in earlier if other.key != flight.key), 0)
        end = next((other.start for other in later if other.key != flight.key), len(grid.text))
        reach = MAX_NUMBER_DISTANCE + MAX_TIME_GAP
        before = list_between(times, max(start, flight.start - reach), flight.start)
        after = list_between(times, flight.end, min(end, flight.end + reach))
        leg_times = _choose_times(
            grid, before[-MAX_TIMES_PER_SIDE:], after[:MAX_TIMES_PER_SIDE], position
        )
        is_repeat = flight.key in seen_keys
        seen_keys.add(flight.key)
        if leg_times is None:
            continue
        distance = _measure_number_distance(grid, flight, leg_times)
        if distance <= MAX_NUMBER_DISTANCE:
            # The itinerary comes first; later mentions are under seats, baggage or fares.
            timed = TimedFlight(flight, leg_times, distance + REPEAT_COST * is_repeat)
            rivals = [flights_by_times.get(leg_times, timed), timed]
            flights_by_times[leg_times] = min(rivals, key=lambda rival: rival.cost)
    return list(flights_by_times.values())


def _measure_number_distance(grid: TextGrid, flight: FlightMention, times: LegTimes) -> int:
    return min(
        grid.measure_distance(flight, time) for time in (times.departure, times.arrival) if time
    )


def _choose_times(
    grid: TextGrid,
    before: Sequence[TimeToken],
    after: Sequence[TimeToken],
    position: NumberPosition,
) -> LegTimes | None:
    if position is NumberPosition.BETWEEN:
        return _create_times(grid, before[-1], after[0]) if before and after else None
    if position is NumberPosition.AFTER:
        if len(before) > 1 and grid.measure_distance(before[-2], before[-1]) <= MAX_TIME_GAP:
            if Concept.DEPARTURE not in before[-1].labels:
                return _create_times(grid, before[-2], before[-1])
        return LegTimes(before[-1], None) if before else None
    if not after:
        return None
    labelled = (index for index, time in enumerate(after[:2]) if Concept.DEPARTURE in time.labels)
    departure, *rest = after[next(labelled, 0) :]
    # A heading often repeats the departure time.
    is_repeat = len(rest) > 1 and rest[0].value == departure.value
    if is_repeat and grid.get_segment(rest[0].start).row != grid.get_segment(departure.start).row:
        departure, *rest = rest
    arrival = next((time for time in rest[:2] if Concept.ARRIVAL in time.labels), None)
    return _create_times(grid, departure, arrival or next(iter(rest), None))


def _create_times(grid: TextGrid, departure: TimeToken, arrival: TimeToken | None) -> LegTimes:
    is_near = arrival is not None and grid.measure_distance(departure, arrival) <= MAX_TIME_GAP
    return LegTimes(departure, arrival if is_near else None)
