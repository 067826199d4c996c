"""Reads an itinerary in every flight layout, and keeps the reading that fits best."""

from collections.abc import Iterable
from itertools import pairwise
from operator import itemgetter

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.flight_numbers import FlightMention
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.flight_legs import FlightLeg, complete_legs, score_leg
from waylark.features.email_parsing.layouts.flight_times import (
    FlightLayout,
    TimedFlight,
    list_timed_flights,
)
from waylark.features.email_parsing.layouts.legs import pair_times
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.vocabulary.concepts import Concept

DEPARTURE_ONLY_LAYOUTS = (
    FlightLayout.NUMBER_THEN_DEPARTURE_ONLY,
    FlightLayout.DEPARTURE_ONLY_THEN_NUMBER,
)
INVERSION_PENALTY = 3
COVERAGE_BONUS = 7
# Two readings whose scores are this close are both possible.
MIN_SCORE_MARGIN = 0.5


def read_flight_legs(
    document: Document, flights: list[FlightMention], times: list[TimeToken]
) -> tuple[list[FlightLeg], bool]:
    """Return the legs in printed order, and whether other departure times fit as well."""
    grid = document.grid
    readings: list[list[FlightLeg]] = []
    for layout in FlightLayout:
        # The layouts without arrival times come last, and cannot improve on a complete reading.
        if layout in DEPARTURE_ONLY_LAYOUTS and any(
            _is_complete(legs, flights) for legs in readings
        ):
            break
        readings.append(_read_layout(document, list_timed_flights(grid, flights, times, layout)))
    scored = [(_score_reading(grid, legs, flights), legs) for legs in readings]
    (best_score, best_legs), *others = sorted(scored, key=lambda reading: -reading[0])
    if not best_legs:
        return _read_unnumbered_legs(document, times), False
    departures = {leg.departure for leg in best_legs}
    is_ambiguous = any(
        best_score - score < MIN_SCORE_MARGIN and {leg.departure for leg in legs} != departures
        for score, legs in others
    )
    return _add_missing_legs(best_legs, [leg for _, legs in others for leg in legs]), is_ambiguous


def _is_complete(legs: list[FlightLeg], flights: list[FlightMention]) -> bool:
    plausible_keys = {leg.flight_key for leg in legs if leg.is_plausible}
    return all(flight.key in plausible_keys for flight in flights)


def _read_layout(document: Document, flights: list[TimedFlight]) -> list[FlightLeg]:
    if not flights:
        return []
    candidates = filter(_has_evidence, complete_legs(document, flights))
    legs = _select_legs(document.grid, candidates)
    if len(legs) == len(flights):
        return legs
    # The rejected legs took part in choosing the style of the dates and the airports.
    return _select_legs(document.grid, complete_legs(document, legs))


def _read_unnumbered_legs(document: Document, times: list[TimeToken]) -> list[FlightLeg]:
    grid = document.grid
    if not grid.list_terms(Concept.FLIGHT):
        return []
    flights = [TimedFlight(None, pair, cost=0) for pair in pair_times(grid, times)[:MAX_PLANS]]
    legs = complete_legs(document, flights)
    return _select_legs(grid, (leg for leg in legs if leg.is_plausible))


def _score_reading(grid: TextGrid, legs: list[FlightLeg], flights: list[FlightMention]) -> float:
    """Prefer the reading that has a leg for every flight, in the order of their first mentions."""
    keys = list(dict.fromkeys(flight.key for flight in flights))
    indexes = [keys.index(leg.flight.key) for leg in legs if leg.flight]
    inversion_count = sum(first > second for first, second in pairwise(indexes))
    coverage = COVERAGE_BONUS * len(set(indexes))
    return (
        sum(score_leg(grid, leg) for leg in legs) + coverage - INVERSION_PENALTY * inversion_count
    )


def _has_evidence(leg: FlightLeg) -> bool:
    """Reject a code that only resembles a flight number, such as a train or a room number."""
    return bool(leg.is_plausible or (leg.flight and leg.flight.is_certain))


def _select_legs(grid: TextGrid, legs: Iterable[FlightLeg]) -> list[FlightLeg]:
    """Drop the legs that repeat or contradict a leg with a higher score."""
    selected: list[FlightLeg] = []
    scored_legs = [(score_leg(grid, leg), leg) for leg in legs]
    for score, leg in sorted(scored_legs, key=itemgetter(0), reverse=True):
        if score > 0 and not any(_is_conflict(leg, other) for other in selected):
            selected.append(leg)
            enforce_size_limit(len(selected), MAX_PLANS)
    selected = [leg for leg in selected if not _is_journey_summary(leg, selected)]
    return sorted(selected, key=lambda leg: leg.span.start)


def _is_conflict(leg: FlightLeg, better: FlightLeg) -> bool:
    shared_times = {leg.times.departure, leg.times.arrival} & {
        better.times.departure,
        better.times.arrival,
    }
    if shared_times - {None}:
        return True
    if leg.is_superseded != better.is_superseded:
        return False
    if leg.departure == better.departure:
        return True
    if leg.flight is None or leg.flight_key != better.flight_key:
        return False
    if not (leg.is_plausible and leg.route and better.route):
        return True
    # A number recurs only for the same route on another day, or for a flight with a stop.
    origin, destination = (end.airports[0] for end in leg.route)
    better_origin, better_destination = (end.airports[0] for end in better.route)
    if origin == better_origin:
        return leg.departure.date() == better.departure.date()
    return (origin == better_destination) == (destination == better_origin)


def _is_journey_summary(leg: FlightLeg, legs: list[FlightLeg]) -> bool:
    """Return True when `leg` spans a connection, so that a later leg has the same arrival."""
    if leg.arrival is None or leg.is_plausible:
        return False
    same_version_legs = (other for other in legs if other.is_superseded == leg.is_superseded)
    return any(
        other.arrival == leg.arrival and other.departure > leg.departure
        for other in same_version_legs
    )


def _add_missing_legs(legs: list[FlightLeg], candidates: list[FlightLeg]) -> list[FlightLeg]:
    """Add the flights that are printed in another layout than the rest."""
    legs = list(legs)
    for leg in candidates:
        is_new = all(other.flight_key != leg.flight_key for other in legs)
        if is_new and leg.is_plausible and not any(_is_conflict(leg, other) for other in legs):
            legs.append(leg)
    return sorted(legs, key=lambda leg: leg.span.start)
