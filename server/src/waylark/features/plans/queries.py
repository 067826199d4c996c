from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from waylark.core.errors import NotFoundError
from waylark.features.common.runtime import Transaction
from waylark.models.plans import Plan
from waylark.models.trips import Trip, TripMember


def select_visible_plans(user_id: UUID) -> SelectOfScalar[Plan]:
    return (
        select(Plan)
        .join(Trip)
        .join(TripMember)
        .where(
            TripMember.user_id == user_id,
            col(Trip.deleted_at).is_(None),
            col(Plan.deleted_at).is_(None),
        )
    )


def list_trip_plans(transaction: Transaction, trip_id: UUID) -> list[Plan]:
    query = (
        select(Plan)
        .where(Plan.trip_id == trip_id, col(Plan.deleted_at).is_(None))
        .order_by(col(Plan.starts_at), col(Plan.sort_index))
    )
    return list(transaction.session.exec(query))


def create_plan_not_found_error(plan_id: UUID) -> NotFoundError:
    return NotFoundError(f"plan {plan_id} not found", code="plan_not_found")
