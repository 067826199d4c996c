from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, union

from waylark.features.common.runtime import Transaction
from waylark.features.flights.queries import PLAN_MATCHES_FLIGHT, Traveler, lock_flights
from waylark.features.flights.schedule import TRACKING_TIMEOUT
from waylark.features.flights.statuses import sync_flights
from waylark.models.flights import FlightEvent, FlightStatus, TrackedFlight
from waylark.models.plans import Plan, PlanType


def refresh_flight_tracking(transaction: Transaction, plans: list[Plan]) -> None:
    """Reconcile the flights that `plans` name now, and those that they named before."""
    flight_plans = [plan for plan in plans if plan.type is PlanType.FLIGHT]
    if not flight_plans:
        return
    insert_missing_flights(transaction, flight_plans)
    plan_ids = [plan.id for plan in flight_plans]
    flight_ids = union(
        select(TrackedFlight.id).join(Plan, PLAN_MATCHES_FLIGHT).where(col(Plan.id).in_(plan_ids)),
        select(FlightStatus.flight_id).where(col(FlightStatus.plan_id).in_(plan_ids)),
    )
    if flights := lock_flights(transaction, col(TrackedFlight.id).in_(flight_ids)):
        delete_orphaned_events(transaction, plan_ids, sync_flights(transaction, flights))


def insert_missing_flights(transaction: Transaction, plans: Sequence[Plan]) -> None:
    flights = [
        TrackedFlight(
            carrier_code=plan.carrier_code,
            flight_number=plan.flight_number,
            date=plan.date,
            dep_airport=plan.dep_airport,
        )
        for plan in plans
        if plan.is_active
        and plan.carrier_code
        and plan.flight_number
        and plan.dep_airport
        and transaction.now < plan.ends_at + TRACKING_TIMEOUT
    ]
    if flights:
        # One order for all transactions, since an insert waits for a concurrent duplicate.
        flights.sort(key=lambda flight: (flight.designator, flight.date, flight.dep_airport))
        transaction.session.exec(
            insert(TrackedFlight).on_conflict_do_nothing(),
            params=[flight.model_dump() for flight in flights],
        )


def delete_orphaned_events(
    transaction: Transaction, plan_ids: Collection[UUID], travelers: Sequence[Traveler]
) -> None:
    """Delete the events of a plan that moved to another flight or that the user no longer has."""
    traveler_keys = {traveler.key for traveler in travelers}
    query = select(FlightEvent).where(
        col(FlightEvent.plan_id).in_(plan_ids), col(FlightEvent.deleted_at).is_(None)
    )
    for event in transaction.session.exec(query).all():
        if (event.flight_id, event.plan_id, event.user_id) not in traveler_keys:
            event.deleted_at = transaction.now
            transaction.save_user_record(event)
