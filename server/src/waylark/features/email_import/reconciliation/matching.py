"""Pairs the plans of a message with the user's existing plans. Pure."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from typing import TypeVar

from waylark.features.email_import.reconciliation import identity
from waylark.features.email_import.reconciliation.incoming import IncomingPlan
from waylark.features.email_import.reconciliation.known_plans import KnownPlan
from waylark.models.provider_states import MessageKind

LegT = TypeVar("LegT", IncomingPlan, KnownPlan)

MAX_CONNECTION_GAP = timedelta(days=1)


@dataclass
class BookingMatch:
    """One booking in a message, and the plans that the user already has for it."""

    incoming_plans: list[IncomingPlan]
    known_plans: list[KnownPlan]
    pairs: dict[IncomingPlan, KnownPlan] = field(default_factory=dict)
    # The plans to create.
    new_plans: list[IncomingPlan] = field(default_factory=list)
    # Legs that the message replaces with another routing of the same journey.
    replaced_plans: list[KnownPlan] = field(default_factory=list)


def match_bookings(
    incoming_plans: Sequence[IncomingPlan], known_plans: Sequence[KnownPlan]
) -> list[BookingMatch]:
    matches: list[BookingMatch] = []
    for booking in group_bookings(incoming_plans):
        paired_plans = {known for match in matches for known in match.pairs.values()}
        candidates = [
            known
            for known in known_plans
            if known not in paired_plans and any(is_candidate(plan, known) for plan in booking)
        ]
        matches.append(match_booking(booking, candidates))
    return matches


def group_bookings(plans: Sequence[IncomingPlan]) -> list[list[IncomingPlan]]:
    """Group the plans that have one type and one code. Legs without a code are one booking."""
    groups: dict[object, list[IncomingPlan]] = {}
    for plan in plans:
        code = identity.normalize_confirmation_code(plan.fields.confirmation_code)
        key = (plan.fields.type, code) if code or plan.fields.type in identity.LEG_TYPES else plan
        groups.setdefault(key, []).append(plan)

    bookings = []
    for group in groups.values():
        priced_plans = [plan for plan in group if plan.fields.price_paid is not None]
        # Separately priced plans stay separate, since a booking holds only one total.
        bookings += [[plan] for plan in group] if len(priced_plans) > 1 else [group]
    return bookings


def is_candidate(incoming: IncomingPlan, known: KnownPlan) -> bool:
    if incoming.fields.confirmation_code and known.fields.confirmation_code:
        corrected_fields = known.fields.model_copy(
            update={"confirmation_code": known.plan.confirmation_code}
        )
        return any(
            identity.is_same_booking(incoming.fields, fields)
            for fields in (known.fields, corrected_fields)
        )
    return identity.is_same_occurrence(incoming.fields, known.fields)


def match_booking(incoming_plans: list[IncomingPlan], known_plans: list[KnownPlan]) -> BookingMatch:
    match = BookingMatch(incoming_plans, known_plans)
    ranked_pairs = [
        ((rank, abs(incoming.date - known.date), not known.plan.is_active), incoming, known)
        for incoming in incoming_plans
        for known in known_plans
        if is_candidate(incoming, known) and (rank := rank_pair(incoming, known))
    ]
    for _, incoming, known in sorted(ranked_pairs, key=lambda ranked_pair: ranked_pair[0]):
        if incoming not in match.pairs and known not in match.pairs.values():
            match.pairs[incoming] = known
    match.new_plans = [
        plan for plan in incoming_plans if plan not in match.pairs and not plan.is_cancelled
    ]
    # An itinerary number can cover several bookings. Only a leg joins one that it does not match.
    if match.pairs or incoming_plans[0].fields.type not in identity.LEG_TYPES:
        booking_ids = {known.plan.booking_id for known in match.pairs.values()}
        match.known_plans = [known for known in known_plans if known.plan.booking_id in booking_ids]
    resolve_reroutings(match)
    return match


def rank_pair(incoming: IncomingPlan, known: KnownPlan) -> int | None:
    """Return 1 for the closest kind of match within a booking, or None for different plans."""
    first, second = incoming.fields, known.fields
    if identity.is_same_occurrence(first, second):
        return 1
    is_same_date = incoming.date == known.date
    is_amended = any(
        plan.revision.kind is not MessageKind.CONFIRMATION for plan in (incoming, known)
    )
    if first.type not in identity.LEG_TYPES:
        if identity.are_names_similar(identity.get_name(first), identity.get_name(second)):
            return 2
        return 3 if is_same_date or is_amended else None

    if incoming.is_cancelled and identity.get_service_number(first):
        # The cancellation of a flight must not reach the flight that replaced it.
        return None
    if identity.has_same_route(first, second):
        # Two confirmations for one route and day, with different numbers, are two departures.
        has_other_number = identity.are_conflicting(
            identity.get_service_number(first), identity.get_service_number(second)
        )
        return None if is_same_date and has_other_number and not is_amended else 2
    if identity.has_same_service_number(first, second):
        return 3
    shares_endpoint = identity.has_same_origin(first, second) or identity.has_same_destination(
        first, second
    )
    return 4 if is_amended and is_same_date and shares_endpoint else None


def resolve_reroutings(match: BookingMatch) -> None:
    """When two routings connect the same endpoints, keep only the later message's legs."""
    incoming_legs = [plan for plan in match.incoming_plans if not plan.is_cancelled]
    known_legs = [known for known in match.known_plans if known.plan.is_active]
    for journey in split_journeys(incoming_legs):
        for known_journey in split_journeys(known_legs):
            if not is_rerouting(journey, known_journey):
                continue
            if all(journey[0].revision.supersedes(known.revision) for known in known_journey):
                paired_plans = match.pairs.values()
                match.replaced_plans += [leg for leg in known_journey if leg not in paired_plans]
            else:
                match.new_plans = [leg for leg in match.new_plans if leg not in journey]


def is_rerouting(journey: list[IncomingPlan], known_journey: list[KnownPlan]) -> bool:
    return (
        len(journey) + len(known_journey) > 2
        and identity.has_same_origin(journey[0].fields, known_journey[0].fields)
        and identity.has_same_destination(journey[-1].fields, known_journey[-1].fields)
    )


def split_journeys(legs: list[LegT]) -> list[list[LegT]]:
    """Group consecutive legs into journeys: a round trip with connections has two."""
    journeys: list[list[LegT]] = []
    for leg in legs:
        if journeys and is_connection(journeys[-1], leg):
            journeys[-1].append(leg)
        else:
            journeys.append([leg])
    return journeys


def is_connection(journey: list[LegT], leg: LegT) -> bool:
    previous = journey[-1]
    destination = identity.get_destination(leg.fields)
    is_return = any(
        identity.are_names_similar(identity.get_origin(earlier.fields), destination)
        for earlier in journey
    )
    return (
        not is_return
        and leg.date - (previous.fields.end_date or previous.date) <= MAX_CONNECTION_GAP
        and identity.are_names_similar(
            identity.get_destination(previous.fields), identity.get_origin(leg.fields)
        )
    )
