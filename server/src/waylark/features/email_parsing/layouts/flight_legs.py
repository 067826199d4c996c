"""Completes timed flights with dates and airports, and scores how well the result fits."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache, cached_property

from waylark.core.airports import Airport
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.airports import AirportMention
from waylark.features.email_parsing.entities.flight_numbers import FlightKey
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.changes import list_superseded
from waylark.features.email_parsing.layouts.flight_schedule import (
    infer_arrival_date,
    is_plausible_flight,
)
from waylark.features.email_parsing.layouts.flight_times import TimedFlight
from waylark.features.email_parsing.layouts.leg_dates import (
    LegDates,
    assign_dates,
    find_arrival_date,
    find_departure_date,
)
from waylark.features.email_parsing.layouts.leg_routes import assign_places
from waylark.features.email_parsing.layouts.legs import LegTimes
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span, join_spans
from waylark.features.email_parsing.vocabulary.concepts import Concept

SCORE_PER_TIME = 5
PLAUSIBILITY_SCORES = {True: 5, None: 0, False: -4}
MATCHING_LABEL_SCORE = 2
CONFLICTING_LABEL_SCORE = -8
NUMBER_DISTANCE_PER_POINT = 90
TIME_DISTANCE_PER_POINT = 200
# Costs are in the unit of TextGrid.measure_distance.
IMPLAUSIBLE_ROUTE_COST = 400
NAME_ONLY_COST = 25
PROSE_COST = 120
MIN_PROSE_LENGTH = 110


@dataclass(frozen=True)
class FlightLeg(TimedFlight):
    dates: LegDates
    route: tuple[AirportMention, AirportMention] | None
    arrival_date: date | None
    is_plausible: bool | None
    """None when the airports or the arrival time are unknown."""
    is_superseded: bool

    @property
    def flight_key(self) -> FlightKey | None:
        return self.flight.key if self.flight else None

    @cached_property
    def departure(self) -> datetime:
        return datetime.combine(
            find_departure_date(self.times, self.dates), self.times.departure.value
        )

    @property
    def arrival(self) -> datetime | None:
        if self.arrival_date is None or self.times.arrival is None:
            return None
        return datetime.combine(self.arrival_date, self.times.arrival.value)

    @property
    def span(self) -> Span:
        return join_spans(self.times.span, self.flight) if self.flight else self.times.span


def complete_legs(
    document: Document,
    flights: Sequence[TimedFlight],
) -> list[FlightLeg]:
    """Return a leg for each of `flights`, unless no date can be found for it."""
    grid = document.grid
    times = [flight.times for flight in flights]
    dates = assign_dates(document, times)

    mention_costs = {
        mention: _calculate_mention_cost(grid, mention) for mention in document.airports
    }

    @cache
    def check_route(index: int, origin: Airport, destination: Airport) -> bool | None:
        leg_dates = dates[index]
        return (
            _check_schedule(times[index], leg_dates, origin, destination)[1] if leg_dates else None
        )

    def calculate_route_cost(
        index: int, origin: AirportMention, destination: AirportMention
    ) -> int:
        is_plausible = check_route(index, origin.airports[0], destination.airports[0])
        cost = mention_costs[origin] + mention_costs[destination]
        return cost + IMPLAUSIBLE_ROUTE_COST * (is_plausible is False)

    routes = assign_places(grid, times, document.airports, calculate_route_cost, _is_same_city)
    superseded_flags = list_superseded(grid, [leg_times.span for leg_times in times])
    legs = []
    for timed, leg_dates, route, is_superseded in zip(
        flights, dates, routes, superseded_flags, strict=True
    ):
        if leg_dates is None:
            continue
        origin, destination = (end.airports[0] for end in route) if route else (None, None)
        arrival_date, is_plausible = _check_schedule(timed.times, leg_dates, origin, destination)
        legs.append(
            FlightLeg(
                timed.flight,
                timed.times,
                timed.cost,
                leg_dates,
                route,
                arrival_date,
                is_plausible,
                is_superseded,
            )
        )
    return legs


def score_leg(grid: TextGrid, leg: FlightLeg) -> float:
    """Return the evidence for `leg`. A score of zero or less rejects it."""
    departure, arrival = leg.times.departure, leg.times.arrival
    score = (
        SCORE_PER_TIME
        + PLAUSIBILITY_SCORES[leg.is_plausible]
        - leg.cost / NUMBER_DISTANCE_PER_POINT
    )
    score += _score_labels(departure, expected=Concept.DEPARTURE, opposite=Concept.ARRIVAL)
    if arrival:
        score += (
            SCORE_PER_TIME - grid.measure_distance(departure, arrival) / TIME_DISTANCE_PER_POINT
        )
        score += _score_labels(arrival, expected=Concept.ARRIVAL, opposite=Concept.DEPARTURE)
    # In `18:10 - 19:55`, the second time cannot start a leg.
    return score + CONFLICTING_LABEL_SCORE * departure.is_range_end


def _score_labels(time: TimeToken, expected: Concept, opposite: Concept) -> int:
    return MATCHING_LABEL_SCORE * (expected in time.labels) + CONFLICTING_LABEL_SCORE * (
        opposite in time.labels
    )


def _is_same_city(first: AirportMention, second: AirportMention) -> bool:
    return first.airports[0].city == second.airports[0].city


def _calculate_mention_cost(grid: TextGrid, mention: AirportMention) -> int:
    is_prose = grid.get_line_length(mention) >= MIN_PROSE_LENGTH
    return 0 if mention.has_code else NAME_ONLY_COST + PROSE_COST * is_prose


def _check_schedule(
    times: LegTimes, dates: LegDates, origin: Airport | None, destination: Airport | None
) -> tuple[date | None, bool | None]:
    """Return the arrival date, and whether the duration suits the distance."""
    if times.arrival is None:
        return None, None
    departure = datetime.combine(find_departure_date(times, dates), times.departure.value)
    arrival_date = find_arrival_date(times, dates)
    if origin is None or destination is None:
        is_overnight = times.arrival.value < times.departure.value
        return arrival_date or departure.date() + timedelta(days=is_overnight), None
    # A `+1` may count from the start of the journey, so the distance is the better guide.
    if arrival_date is None or dates.arrival is None:
        arrival_date = infer_arrival_date(origin, destination, departure, times.arrival.value)
    arrival = datetime.combine(arrival_date, times.arrival.value)
    return arrival_date, is_plausible_flight(origin, destination, departure, arrival)
