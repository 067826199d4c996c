"""Applies a parsed message to a user's trips: match the bookings, assign a trip, write."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from waylark.features.common.runtime import Transaction
from waylark.features.email_import import notices
from waylark.features.email_import.reconciliation.affected_plans import (
    list_journeys,
    report_affected_plans,
)
from waylark.features.email_import.reconciliation.cancellations import (
    list_code_cancellations,
    list_plan_cancellations,
    save_cancellations,
)
from waylark.features.email_import.reconciliation.destinations import name_trip
from waylark.features.email_import.reconciliation.incoming import (
    IncomingPlan,
    build_incoming_plans,
)
from waylark.features.email_import.reconciliation.known_plans import KnownPlan, load_known_plans
from waylark.features.email_import.reconciliation.matching import BookingMatch, match_bookings
from waylark.features.email_import.reconciliation.plan_writer import PlanWriter
from waylark.features.email_import.reconciliation.trip_assignment import (
    DateRange,
    OverlappingTrips,
    find_overlapping_trips,
    find_plan_range,
    fit_trip_dates,
    get_date_range,
    rename_generated_trip,
)
from waylark.features.email_parsing.result import ParsedEmail
from waylark.features.plans.schemas import PlanChanges
from waylark.features.sync.conflicts import Edit
from waylark.features.trips.access import lock_trips
from waylark.features.trips.schemas import TripChanges
from waylark.features.trips.service import create_trip
from waylark.models.inbound_emails import ImportOutcome
from waylark.models.plans import Plan
from waylark.models.trips import Source, Trip


@dataclass(frozen=True)
class Reconciliation:
    outcome: ImportOutcome
    # In order of start.
    plans: list[Plan]
    # Whether a plan was omitted, or has a field to check.
    is_partial: bool


def reconcile_email(
    transaction: Transaction, user_id: UUID, parsed_email: ParsedEmail
) -> Reconciliation | None:
    """Return None when the message holds nothing usable. The user must be locked."""
    incoming_plans = build_incoming_plans(parsed_email)
    code_cancellations = list_code_cancellations(parsed_email)
    if not incoming_plans and not code_cancellations:
        return None

    descriptions = [plan.fields for plan in incoming_plans]
    descriptions += [cancellation.fields for cancellation in code_cancellations]
    overlapping_trips = find_trips_for_plans(transaction, user_id, incoming_plans)
    known_plans, trips = lock_known_plans(transaction, user_id, descriptions, overlapping_trips)
    previous_ranges = {trip_id: find_plan_range(transaction, trip_id) for trip_id in trips}
    previous_journeys = list_journeys(known_plans)
    matches = match_bookings(incoming_plans, known_plans)

    default_trip = None
    if any(match.new_plans and not match.known_plans for match in matches):
        default_trip = (
            find_matched_own_trip(matches, trips, user_id)
            or overlapping_trips.own_trip
            or create_trip_for_plans(transaction, user_id, incoming_plans)
        )
        trips[default_trip.id] = default_trip

    writer = PlanWriter(transaction, user_id, incoming_plans)
    for match in matches:
        # A new leg joins the rest of its booking, wherever the traveler has put that.
        trip = trips[match.known_plans[0].plan.trip_id] if match.known_plans else default_trip
        writer.apply_booking(match, trip.id if trip else None)
    for cancellation in code_cancellations:
        writer.apply_cancellation(cancellation, known_plans)
    save_cancellations(
        transaction, user_id, code_cancellations + list_plan_cancellations(incoming_plans)
    )

    plans = sorted(writer.plans.values(), key=lambda plan: plan.starts_at)
    for trip in trips.values():
        if trip.owner_id == user_id:
            adjust_trip(transaction, trip, previous_ranges.get(trip.id), writer)
    if default_trip:
        created_plans = [plan for plan in plans if plan.id in writer.created_plan_ids]
        report_assignment(transaction, default_trip, created_plans, overlapping_trips)
    for journey in previous_journeys:
        report_affected_plans(transaction, user_id, journey, writer.list_written_plans())

    is_plan_omitted = len(incoming_plans) < len(parsed_email.plans)
    is_partial = is_plan_omitted or any(plan.review_fields for plan in plans)
    return Reconciliation(classify_outcome(writer), plans, is_partial)


def find_trips_for_plans(
    transaction: Transaction, user_id: UUID, plans: list[IncomingPlan]
) -> OverlappingTrips:
    if not plans:
        return OverlappingTrips(own_trip=None, suggested_trip=None)
    dates = get_date_range(plans)
    return find_overlapping_trips(transaction, user_id, dates)


def lock_known_plans(
    transaction: Transaction,
    user_id: UUID,
    descriptions: list[PlanChanges],
    overlapping_trips: OverlappingTrips,
) -> tuple[list[KnownPlan], dict[UUID, Trip]]:
    """Lock every trip that the message may write to, then read the plans that it may match."""
    trip_ids = {overlapping_trips.own_trip.id} if overlapping_trips.own_trip else set()
    trips: dict[UUID, Trip] = {}
    while True:
        known_plans = load_known_plans(transaction, user_id, descriptions)
        trip_ids |= {known.plan.trip_id for known in known_plans}
        if trip_ids <= trips.keys():
            return known_plans, trips
        trips = lock_trips(transaction, trip_ids, user_id)


def find_matched_own_trip(
    matches: list[BookingMatch], trips: dict[UUID, Trip], user_id: UUID
) -> Trip | None:
    matched_trips = (trips[known.plan.trip_id] for match in matches for known in match.known_plans)
    return next((trip for trip in matched_trips if trip.owner_id == user_id), None)


def create_trip_for_plans(
    transaction: Transaction, user_id: UUID, plans: list[IncomingPlan]
) -> Trip:
    plans = [plan for plan in plans if not plan.is_cancelled]
    dates = get_date_range(plans)
    changes = TripChanges(name=name_trip(plans), start_date=dates.start, end_date=dates.end)
    return create_trip(transaction, Edit(user_id, transaction.now), uuid4(), changes, Source.EMAIL)


def adjust_trip(
    transaction: Transaction, trip: Trip, previous_range: DateRange | None, writer: PlanWriter
) -> None:
    plans = [
        plan for plan in writer.list_written_plans() if plan.trip_id == trip.id and plan.is_active
    ]
    if plans:
        fit_trip_dates(transaction, trip, previous_range, plans)
    if previous_range and any(plan.id in writer.created_plan_ids for plan in plans):
        name = name_trip(writer.incoming_plans)
        rename_generated_trip(transaction, trip, name, set(writer.plans))


def report_assignment(
    transaction: Transaction,
    trip: Trip,
    created_plans: list[Plan],
    overlapping_trips: OverlappingTrips,
) -> None:
    plan = next(plan for plan in created_plans if plan.trip_id == trip.id)
    notices.create_shared_trip_notice(transaction, trip, plan)
    if overlapping_trips.suggested_trip and plan.is_active:
        notices.create_move_suggestion(transaction, trip, plan, overlapping_trips.suggested_trip)


def classify_outcome(writer: PlanWriter) -> ImportOutcome:
    if not writer.plans:
        return ImportOutcome.UNMATCHED_CANCELLATION
    written_plans = writer.list_written_plans()
    if not written_plans:
        return ImportOutcome.UNCHANGED
    if not any(plan.is_active for plan in written_plans):
        return ImportOutcome.CANCELLED
    is_all_new = len(written_plans) == len(writer.created_plan_ids)
    return ImportOutcome.ADDED if is_all_new else ImportOutcome.UPDATED
