"""Chooses the trip for a message's new plans, and keeps a trip's dates around its plans."""

import datetime as dt
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, func, select

from waylark.features.accounts.service import get_user
from waylark.features.common.runtime import Transaction
from waylark.features.email_import.reconciliation.incoming import IncomingPlan
from waylark.features.plans.queries import list_trip_plans
from waylark.features.sync.conflicts import Edit
from waylark.features.trips.access import select_visible_trips
from waylark.features.trips.schemas import TripChanges
from waylark.features.trips.service import update_trip
from waylark.models.plans import Plan, PlanStatus
from waylark.models.trips import Source, Trip
from waylark.models.users import User


@dataclass(frozen=True)
class DateRange:
    start: dt.date
    end: dt.date

    def count_common_days(self, other: "DateRange") -> int:
        return max(0, (min(self.end, other.end) - max(self.start, other.start)).days + 1)

    def contains_range(self, other: "DateRange") -> bool:
        return self.start <= other.start and other.end <= self.end


@dataclass(frozen=True)
class OverlappingTrips:
    own_trip: Trip | None
    # Someone else's trip that fits at least as well. It is suggested, never joined.
    suggested_trip: Trip | None


def get_date_range(plans: Iterable[Plan | IncomingPlan]) -> DateRange:
    dates = [date for plan in plans for date in (plan.date, plan.end_date) if date]
    return DateRange(min(dates), max(dates))


def find_overlapping_trips(
    transaction: Transaction, user_id: UUID, dates: DateRange
) -> OverlappingTrips:
    query = (
        select_visible_trips(user_id)
        .where(Trip.start_date <= dates.end, func.coalesce(Trip.end_date, dates.end) >= dates.start)
        .order_by(col(Trip.created_at), col(Trip.id))
    )
    trips = transaction.session.exec(query).all()
    day_counts = {
        trip.id: dates.count_common_days(get_trip_range(transaction, trip)) for trip in trips
    }
    ranked_trips = sorted(
        (trip for trip in trips if day_counts[trip.id]),
        key=lambda trip: (-day_counts[trip.id], trip.owner_id == user_id),
    )
    user = get_user(transaction, user_id)
    own_trip = next((trip for trip in ranked_trips if is_own_trip(trip, user)), None)
    best_trip = next(iter(ranked_trips), None)
    return OverlappingTrips(own_trip, None if best_trip is own_trip else best_trip)


def is_own_trip(trip: Trip, user: User) -> bool:
    """A trip from before the account was claimed may have been shared by someone else."""
    return trip.owner_id == user.id and not (user.claimed_at and trip.created_at < user.claimed_at)


def get_trip_range(transaction: Transaction, trip: Trip) -> DateRange:
    """A trip without an end date ends with its last plan."""
    if trip.end_date:
        return DateRange(trip.start_date, trip.end_date)
    plan_range = find_plan_range(transaction, trip.id)
    return DateRange(trip.start_date, plan_range.end if plan_range else trip.start_date)


def find_plan_range(transaction: Transaction, trip_id: UUID) -> DateRange | None:
    first_date, last_date = transaction.session.exec(
        select(func.min(Plan.date), func.max(func.greatest(Plan.date, Plan.end_date))).where(
            Plan.trip_id == trip_id,
            Plan.status == PlanStatus.CONFIRMED,
            col(Plan.deleted_at).is_(None),
        )
    ).one()
    return DateRange(first_date, last_date) if first_date else None


def fit_trip_dates(
    transaction: Transaction, trip: Trip, previous_range: DateRange | None, plans: list[Plan]
) -> None:
    """Extend the trip over `plans`. A date that coincided with its plans' follows them too."""
    plan_range = find_plan_range(transaction, trip.id)
    if plan_range is None:
        return
    imported = get_date_range(plans)
    start_date = min(trip.start_date, imported.start)
    end_date = trip.end_date and max(trip.end_date, imported.end)
    if previous_range and trip.start_date == previous_range.start:
        start_date = plan_range.start
    if previous_range and trip.end_date == previous_range.end:
        end_date = plan_range.end
    if (start_date, end_date) != (trip.start_date, trip.end_date):
        changes = TripChanges(start_date=start_date, end_date=end_date)
        update_trip(transaction, Edit(trip.owner_id, transaction.now), trip.id, changes)


def rename_generated_trip(
    transaction: Transaction, trip: Trip, name: str, described_plan_ids: set[UUID]
) -> None:
    """Replace a generated name once one message describes the whole trip.

    A trip that began with only a return flight is named after the traveler's home until then.
    """
    is_named_by_traveler = trip.field_edits.get("name", {}).get("session_id") is not None
    if trip.source is not Source.EMAIL or is_named_by_traveler or trip.name == name:
        return
    if all(plan.id in described_plan_ids for plan in list_trip_plans(transaction, trip.id)):
        edit = Edit(trip.owner_id, transaction.now)
        update_trip(transaction, edit, trip.id, TripChanges(name=name))
