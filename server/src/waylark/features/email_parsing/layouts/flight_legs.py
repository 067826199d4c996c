"""Completes timed flights with dates and airports, and scores how well the result fits."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache

from waylark.core.airports import Airport
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.airports import AirportMention
from waylark.features.email_parsing.layouts.flight_schedule import (
    infer_arrival_date,
    is_plausible_flight,
)
from waylark.features.email_parsing.layouts.flight_times import TimedFlight
from waylark.features.email_parsing.layouts.legs import (
    LegDates,
    LegTimes,
    assign_dates,
    assign_places,
    find_arrival_date,
    find_departure_date,
    list_superseded_legs,
)
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span
from waylark.features.email_parsing.vocabulary.concepts import Concept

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
    def departure(self) -> datetime:
        return datetime.combine(
            find_departure_date(self.times, self.dates), self.times.departure.value
        )

    @property
    def span(self) -> Span:
        spans = [self.times.span, self.flight or self.times.span]
        return Span(min(span.start for span in spans), max(span.end for span in spans))


def complete_legs(
    document: Document,
    flights: Sequence[TimedFlight],
    airports: Sequence[AirportMention],
) -> list[FlightLeg]:
    """Return a leg for each of `flights`, unless no date can be found for it."""
    grid = document.grid
    times = [flight.times for flight in flights]
    dates = assign_dates(document, times)

    @cache
    def check_route(index: int, origin: Airport, destination: Airport) -> bool | None:
        leg_dates = dates[index]
        return (
            _check_schedule(times[index], leg_dates, origin, destination)[1] if leg_dates else None
        )

    def calculate_route_cost(
        index: int, origin: AirportMention, destination: AirportMention
    ) -> int | None:
        if origin.airports[0].city == destination.airports[0].city:
            return None
        is_plausible = check_route(index, origin.airports[0], destination.airports[0])
        cost = _calculate_mention_cost(grid, origin) + _calculate_mention_cost(grid, destination)
        return cost + IMPLAUSIBLE_ROUTE_COST * (is_plausible is False)

    routes = assign_places(grid, times, airports, calculate_route_cost)
    superseded_flags = list_superseded_legs(grid, [leg_times.span for leg_times in times])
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
    score: float = 10 if arrival else 6
    score += {True: 5, False: -4, None: 0}[leg.is_plausible]
    score += 2 * (Concept.DEPARTURE in departure.labels) - 8 * (Concept.ARRIVAL in departure.labels)
    if arrival:
        score += 2 * (Concept.ARRIVAL in arrival.labels) - 8 * (Concept.DEPARTURE in arrival.labels)
        score -= grid.measure_distance(departure, arrival) / 200
        score -= 8 * (arrival.is_range_end != departure.is_range_end and departure.is_range_end)
    return score - leg.cost / 90


def _calculate_mention_cost(grid: TextGrid, mention: AirportMention) -> int:
    is_prose = len(grid.get_segment(mention.start).text) >= MIN_PROSE_LENGTH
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
