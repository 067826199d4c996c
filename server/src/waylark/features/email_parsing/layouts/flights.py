"""Extracts flights, and flags a result that leaves part of the itinerary unexplained."""

from collections.abc import Sequence
from itertools import pairwise

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.flight_numbers import FlightMention
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.flight_legs import FlightLeg
from waylark.features.email_parsing.layouts.flight_readings import read_flight_legs
from waylark.features.email_parsing.layouts.leg_dates import advance_connections
from waylark.features.email_parsing.layouts.legs import PERIOD_LABELS
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import find_next, list_between, overlaps_any
from waylark.features.email_parsing.vocabulary.concepts import Concept

# A group booking repeats each leg for each passenger.
MAX_FLIGHT_MENTIONS = 10 * MAX_PLANS
UNUSED_TIME_MARGIN = 120
MAX_UNTIMED_DATE_GAP = 80


def extract_flights(document: Document, is_cancellation: bool, is_likely: bool) -> list[Draft]:
    """`is_likely` is False for a rail ticket, whose numbers and cities resemble a flight's."""
    enforce_size_limit(len(document.flights), MAX_FLIGHT_MENTIONS)
    certain_flights = [flight for flight in document.flights if flight.is_certain]
    if not certain_flights and not is_likely:
        return []
    flights = document.flights if is_likely else certain_flights
    if certain_flights:
        flights = [flight for flight in flights if flight.is_certain or flight.has_known_carrier]
    times = [time for time in document.schedule_times if _is_flight_time(time, flights)]
    legs, is_ambiguous = read_flight_legs(document, flights, times)
    if not legs:
        return _extract_untimed_flights(document, flights) if is_cancellation else []
    current_legs = [leg for leg in legs if not leg.is_superseded] or legs
    drafts = [_create_draft(leg, is_cancelled=False) for leg in current_legs]
    advance_connections([draft.plan for draft in drafts], [leg.dates for leg in current_legs])
    _flag_unread_parts(drafts[0].plan, legs, flights, times)
    if is_ambiguous:
        flag_field(drafts[0].plan, "start_time")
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
    return not time.labels & PERIOD_LABELS and not overlaps_any(flights, time.start, time.end)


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
