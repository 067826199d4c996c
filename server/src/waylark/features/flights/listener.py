from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, union

from waylark.features.common.runtime import Transaction
from waylark.features.flights.queries import PLAN_MATCHES_FLIGHT, Traveler, select_locked_flights
from waylark.features.flights.schedule import TRACKING_TIMEOUT
from waylark.features.flights.statuses import sync_flights
from waylark.models.flights import FlightEvent, FlightStatus, TrackedFlight
from waylark.models.plans import Plan, PlanType

KEY_FIELDS = ("date", "dep_airport", "carrier_code", "flight_number")

# Every edit of a flight runs these, so they are built once.
INSERT_FLIGHT = insert(TrackedFlight).on_conflict_do_nothing()
LOCK_PLAN_FLIGHTS = select_locked_flights(
    col(TrackedFlight.id).in_(
        union(
            select(TrackedFlight.id)
            .join(Plan, PLAN_MATCHES_FLIGHT)
            .where(col(Plan.id).in_(bindparam("plan_ids"))),
            select(FlightStatus.flight_id).where(
                col(FlightStatus.plan_id).in_(bindparam("plan_ids"))
            ),
        )
    )
)
PLAN_EVENTS_QUERY = select(FlightEvent).where(
    col(FlightEvent.plan_id).in_(bindparam("plan_ids")), col(FlightEvent.deleted_at).is_(None)
)


def refresh_flight_tracking(transaction: Transaction, plans: list[Plan]) -> None:
    """Reconcile the flights that `plans` name now, and those that they named before."""
    # A plan whose type was edited can have a status and events from before the edit.
    plan_ids = [
        plan.id for plan in plans if plan.type is PlanType.FLIGHT or "type" in plan.field_edits
    ]
    if not plan_ids:
        return
    insert_missing_flights(transaction, [plan for plan in plans if plan.type is PlanType.FLIGHT])
    flights = transaction.session.exec(LOCK_PLAN_FLIGHTS, params={"plan_ids": plan_ids}).all()
    if not flights:
        return
    travelers = sync_flights(transaction, flights)
    # Only a flight with feed data can have events.
    if any(flight.status for flight in flights):
        delete_orphaned_events(transaction, plan_ids, travelers)


def insert_missing_flights(transaction: Transaction, plans: Sequence[Plan]) -> None:
    keys = {
        tuple(getattr(plan, name) for name in KEY_FIELDS)
        for plan in plans
        if plan.is_active and transaction.now < plan.ends_at + TRACKING_TIMEOUT
    }
    # One order for all transactions, because an insert waits for a concurrent duplicate.
    if rows := [dict(zip(KEY_FIELDS, key, strict=True)) for key in sorted(filter(all, keys))]:
        transaction.session.connection().execute(INSERT_FLIGHT, rows)


def delete_orphaned_events(
    transaction: Transaction, plan_ids: Sequence[UUID], travelers: Sequence[Traveler]
) -> None:
    """Delete the events of a plan that moved to another flight or that the user no longer has."""
    traveler_keys = {traveler.key for traveler in travelers}
    for event in transaction.session.exec(PLAN_EVENTS_QUERY, params={"plan_ids": plan_ids}).all():
        if (event.flight_id, event.plan_id, event.user_id) not in traveler_keys:
            event.deleted_at = transaction.now
            transaction.save_user_record(event)
