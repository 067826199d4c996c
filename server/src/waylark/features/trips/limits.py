from datetime import timedelta

from sqlalchemy import bindparam
from sqlmodel import col, func, select

from waylark.core.errors import InvalidInputError
from waylark.features.common.runtime import Transaction
from waylark.models.plans import Plan
from waylark.models.trips import Trip

MAX_PLAN_COUNT = 2000
MAX_MEMBER_COUNT = 50
MAX_TRIP_DURATION = timedelta(days=731)

PLAN_EXTENT_QUERY = select(
    func.count(), func.min(Plan.date), func.max(func.greatest(Plan.date, Plan.end_date))
).where(Plan.trip_id == bindparam("trip_id"), col(Plan.deleted_at).is_(None))


def check_trip_limits(transaction: Transaction, trip: Trip) -> None:
    """Raise when the trip, with this transaction's changes, has too many plans or days."""
    plan_count, first_date, last_date = transaction.session.exec(
        PLAN_EXTENT_QUERY, params={"trip_id": trip.id}
    ).one()
    if plan_count > MAX_PLAN_COUNT:
        raise InvalidInputError(
            f"a trip is limited to {MAX_PLAN_COUNT} plans", code="too_many_plans"
        )
    dates = [date for date in (trip.start_date, trip.end_date, first_date, last_date) if date]
    if max(dates) - min(dates) > MAX_TRIP_DURATION:
        raise InvalidInputError("a trip and its plans are limited to 2 years", code="trip_too_long")


def check_member_count(member_count: int) -> None:
    if member_count > MAX_MEMBER_COUNT:
        raise InvalidInputError(
            f"a trip is limited to {MAX_MEMBER_COUNT} members", code="too_many_members"
        )
