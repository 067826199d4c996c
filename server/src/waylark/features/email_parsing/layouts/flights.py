"""Extracts flights by trying each position of the flight number and keeping the best fit."""

from collections.abc import Sequence
from itertools import pairwise

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.airports import find_airport_mentions
from waylark.features.email_parsing.entities.flight_numbers import (
    FlightMention,
    find_flight_mentions,
)
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.layouts.flight_legs import FlightLeg, complete_legs, score_leg
from waylark.features.email_parsing.layouts.flight_times import (
    NumberPosition,
    TimedFlight,
    list_timed_flights,
)
from waylark.features.email_parsing.layouts.legs import advance_connections, pair_times
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import (
    find_next,
    get_start,
    list_between,
    overlaps_any,
)
from waylark.features.email_parsing.vocabulary.concepts import Concept

# A group booking repeats each leg for each passenger.
MAX_FLIGHT_MENTIONS = 10 * MAX_PLANS
UNUSED_TIME_MARGIN = 120
INVERSION_PENALTY = 3
MAX_UNTIMED_DATE_GAP = 80


def extract_flights(document: Document, is_cancellation: bool) -> list[Draft]:
    grid = document.grid
    flights = find_flight_mentions(document)
    has_vocabulary = bool(grid.list_terms(Concept.FLIGHT, Concept.AIR_TRAVEL))
    if not flights and not has_vocabulary:
        return []
    enforce_size_limit(len(flights), MAX_FLIGHT_MENTIONS)
    if _has_more_rail_terms(grid):
        flights = [flight for flight in flights if flight.is_certain]
    elif any(flight.is_certain for flight in flights):
        known_keys = {flight.key for flight in flights if flight.is_certain or flight.is_known}
        flights = [flight for flight in flights if flight.key in known_keys]
    times = [time for time in document.schedule_times if _is_flight_time(time, flights)]
    legs = _read_legs(document, flights, times)
    if not legs:
        return _extract_untimed_flights(document, flights) if is_cancellation else []
    current_legs = [leg for leg in legs if not leg.is_superseded] or legs
    drafts = [_create_draft(leg, is_cancelled=False) for leg in current_legs]
    advance_connections([draft.plan for draft in drafts], [leg.dates for leg in current_legs])
    _flag_unread_parts(drafts[0].plan, legs, flights, times)
    current_keys = {leg.flight.key for leg in current_legs if leg.flight}
    replaced_legs = [leg for leg in legs if leg.flight and leg.flight.key not in current_keys]
    if is_cancellation:
        return [_create_draft(leg, is_cancelled=True) for leg in replaced_legs] + drafts
    return drafts


def _extract_untimed_flights(document: Document, flights: list[FlightMention]) -> list[Draft]:
    """Read "Flight TP 218 on 3 May is cancelled", which leaves the booking's other legs alone."""
    drafts: dict[object, Draft] = {}
    for flight in flights:
        date = find_next(document.schedule_dates, flight.end)
        if flight.is_certain and date and date.start - flight.end <= MAX_UNTIMED_DATE_GAP:
            plan = ParsedPlan(
                type="flight",
                date=date.value,
                carrier_code=flight.carrier_code,
                flight_number=flight.number,
            )
            drafts.setdefault(flight.key, Draft(plan, flight))
    return list(drafts.values())


def _is_flight_time(time: TimeToken, flights: Sequence[FlightMention]) -> bool:
    other_labels = {Concept.CHECK_IN, Concept.CHECK_OUT, Concept.PICKUP}
    return not time.labels & other_labels and not overlaps_any(flights, time.start, time.end)


def _read_legs(
    document: Document, flights: list[FlightMention], times: list[TimeToken]
) -> list[FlightLeg]:
    grid = document.grid
    airports = find_airport_mentions(
        grid, sorted([*document.dates, *document.prices], key=get_start)
    )
    readings = []
    for position in NumberPosition:
        timed = list_timed_flights(grid, flights, times, position)
        legs = _select_legs(
            grid, list(filter(_has_evidence, complete_legs(document, timed, airports)))
        )
        if len(legs) < len(timed):
            # The rejected legs took part in choosing the style of the dates and the airports.
            legs = _select_legs(grid, complete_legs(document, legs, airports))
        readings.append(legs)
    best_legs, *other_readings = sorted(
        readings, key=lambda legs: -_score_reading(grid, legs, flights)
    )
    if best_legs:
        return _add_missing_legs(grid, best_legs, other_readings)
    if not grid.list_terms(Concept.FLIGHT) or _has_more_rail_terms(grid):
        return []
    pairs = pair_times(grid, times[:MAX_FLIGHT_MENTIONS])
    legs = complete_legs(document, [TimedFlight(None, pair, cost=0) for pair in pairs], airports)
    return _select_legs(grid, [leg for leg in legs if leg.is_plausible])


def _score_reading(grid: TextGrid, legs: list[FlightLeg], flights: list[FlightMention]) -> float:
    """Flights are first mentioned in the order of their legs, so another order counts against."""
    keys = list(dict.fromkeys(flight.key for flight in flights))
    indexes = [keys.index(leg.flight.key) for leg in legs if leg.flight]
    inversion_count = sum(first > second for first, second in pairwise(indexes))
    return sum(score_leg(grid, leg) for leg in legs) - INVERSION_PENALTY * inversion_count


def _has_more_rail_terms(grid: TextGrid) -> bool:
    rail_terms = grid.list_terms(Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND)
    return len(rail_terms) > len(grid.list_terms(Concept.FLIGHT, Concept.AIR_TRAVEL))


def _has_evidence(leg: FlightLeg) -> bool:
    """Reject a code that only resembles a flight number, such as a train or a room number."""
    return bool(leg.flight and leg.flight.is_certain or leg.is_plausible)


def _select_legs(grid: TextGrid, legs: list[FlightLeg]) -> list[FlightLeg]:
    """Drop the legs that repeat or contradict a leg with a higher score."""
    selected: list[FlightLeg] = []
    for leg in sorted(legs, key=lambda leg: -score_leg(grid, leg)):
        if score_leg(grid, leg) > 0 and not any(_is_conflict(leg, other) for other in selected):
            selected.append(leg)
            enforce_size_limit(len(selected), MAX_PLANS)
    selected = [leg for leg in selected if not _is_journey_summary(leg, selected)]
    return sorted(selected, key=lambda leg: leg.span.start)


def _is_conflict(leg: FlightLeg, better: FlightLeg) -> bool:
    if {leg.times.departure, leg.times.arrival} & (
        {better.times.departure, better.times.arrival} - {None}
    ):
        return True
    if leg.is_superseded != better.is_superseded:
        return False
    is_same_flight = bool(leg.flight and better.flight and leg.flight.key == better.flight.key)
    if leg.departure == better.departure:
        return True
    if not is_same_flight:
        return False
    if leg.times.arrival is None or (better.is_plausible and not leg.is_plausible):
        return True
    # A flight that stops on the way keeps its number, and has a leg from each airport.
    return leg.departure.date() == better.departure.date() and _get_origin(leg) == _get_origin(
        better
    )


def _get_origin(leg: FlightLeg) -> str | None:
    return leg.route[0].airports[0].city if leg.route else None


def _is_journey_summary(leg: FlightLeg, legs: list[FlightLeg]) -> bool:
    """Return True when `leg` spans a connection: it ends with one leg and starts with another."""
    arrival = leg.times.arrival
    return (
        arrival is not None
        and not leg.is_plausible
        and any(
            other.times.arrival
            and other.departure > leg.departure
            and (other.arrival_date, other.times.arrival.value) == (leg.arrival_date, arrival.value)
            and other.is_superseded == leg.is_superseded
            for other in legs
        )
    )


def _add_missing_legs(
    grid: TextGrid, legs: list[FlightLeg], other_readings: list[list[FlightLeg]]
) -> list[FlightLeg]:
    """Add the flights that are printed in another layout than the rest."""
    legs = list(legs)
    for leg in (leg for reading in other_readings for leg in reading):
        is_new = all(
            other.flight and leg.flight and other.flight.key != leg.flight.key for other in legs
        )
        if is_new and leg.is_plausible and not any(_is_conflict(leg, other) for other in legs):
            legs.append(leg)
    return sorted(legs, key=lambda leg: leg.span.start)


def _create_draft(leg: FlightLeg, is_cancelled: bool) -> Draft:
    plan = ParsedPlan(
        type="flight",
        status="cancelled" if is_cancelled else "confirmed",
        date=leg.departure.date(),
        start_time=leg.times.departure.value,
        end_date=leg.arrival_date,
        end_time=leg.times.arrival.value if leg.times.arrival else None,
        carrier_code=leg.flight.carrier_code if leg.flight else None,
        flight_number=leg.flight.number if leg.flight else None,
    )
    for field_name, mention in zip(("dep_airport", "arr_airport"), leg.route or (), strict=False):
        setattr(plan, field_name, mention.airports[0].code)
        if len(mention.airports) > 1:
            flag_field(plan, field_name)
    if leg.dates.departure.is_uncertain:
        flag_field(plan, "date")
    return Draft(plan, leg.span)


def _flag_unread_parts(
    plan: ParsedPlan, legs: list[FlightLeg], flights: list[FlightMention], times: list[TimeToken]
) -> None:
    """Flag `plan` when the text has a flight number or a nearby time that no leg accounts for."""
    read_keys = {leg.flight.key for leg in legs if leg.flight}
    if any(flight.is_certain and flight.key not in read_keys for flight in flights):
        flag_field(plan, "flight_number")
    read_times = {
        time.value for leg in legs for time in (leg.times.departure, leg.times.arrival) if time
    }
    unread_times = [time for time in times if time.value not in read_times]
    start, end = legs[0].span.start - UNUSED_TIME_MARGIN, legs[-1].span.end + UNUSED_TIME_MARGIN
    has_unread_departure = any(Concept.DEPARTURE in time.labels for time in unread_times)
    if has_unread_departure or list_between(unread_times, start, end):
        flag_field(plan, "start_time")
    current_legs = [leg for leg in legs if not leg.is_superseded]
    if any(
        second.departure.date() < first.departure.date() for first, second in pairwise(current_legs)
    ):
        flag_field(plan, "date")
