from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import func, select

from waylark.features.common.runtime import Transaction
from waylark.features.plans.queries import create_plan_not_found_error
from waylark.features.trips.access import lock_trips
from waylark.models.plans import Plan
from waylark.models.trips import Trip

_leg = aliased(Plan)
_leg_count = select(func.count()).where(_leg.booking_id == Plan.booking_id).scalar_subquery()
PLAN_QUERY = (
    select(Plan, Trip.version, _leg_count)
    .join(Trip)
    .where(Plan.id == bindparam("plan_id"))
    .execution_options(populate_existing=True)
)


class LockedPlan(NamedTuple):
    plan: Plan
    trips: dict[UUID, Trip]
    # The plans with the same `booking_id` in any trip, this one and deleted ones included.
    leg_count: int


def lock_plan(
    transaction: Transaction, plan_id: UUID, user_id: UUID, target_trip_id: UUID | None = None
) -> LockedPlan:
    """Read a plan, deleted or not, and lock its trip and the trip that it moves to."""
    row = transaction.session.exec(PLAN_QUERY, params={"plan_id": plan_id}).one_or_none()
    if row is None:
        raise create_plan_not_found_error(plan_id)
    plan, trip_version, leg_count = row
    trips = lock_trips(transaction, [plan.trip_id, target_trip_id or plan.trip_id], user_id)
    # The lock adds 1. More means that another transaction wrote to the trip after the read.
    if trips[plan.trip_id].version > trip_version + 1:
        return lock_plan(transaction, plan_id, user_id, target_trip_id)
    return LockedPlan(plan, trips, leg_count)
