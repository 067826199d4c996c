"""Who can reach a trip, and the lock that every write to a trip takes first."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import BindParameter, bindparam
from sqlmodel import col, select, update
from sqlmodel.sql.expression import SelectOfScalar

from waylark.core.errors import NotFoundError, PermissionDeniedError
from waylark.features.common.runtime import Transaction
from waylark.models.trips import Trip, TripMember

# Every edit runs these, so they are built once.
MEMBER_IDS_QUERY = select(TripMember.user_id).where(TripMember.trip_id == bindparam("trip_id"))
# A plain UPDATE, because SELECT FOR UPDATE deadlocks with inserts that refer to the trip.
INCREMENT_VERSION = (
    update(Trip)
    .where(col(Trip.id) == bindparam("trip_id"))
    .values(version=Trip.version + 1)
    .returning(Trip)
    .execution_options(populate_existing=True, synchronize_session=False)
)


def select_visible_trips(user_id: UUID | BindParameter[UUID]) -> SelectOfScalar[Trip]:
    return (
        select(Trip)
        .join(TripMember)
        .where(TripMember.user_id == user_id, col(Trip.deleted_at).is_(None))
    )


def list_member_ids(transaction: Transaction, trip_id: UUID) -> list[UUID]:
    return list(transaction.session.exec(MEMBER_IDS_QUERY, params={"trip_id": trip_id}))


def lock_trip(
    transaction: Transaction, trip_id: UUID, user_id: UUID, *, include_deleted: bool = False
) -> Trip:
    """Lock a trip of which `user_id` is a member, and increment its version once.

    Stamp each changed plan and attachment with the returned trip's `version`. Members are
    notified after the commit.
    """
    if trip_id in transaction.locked_trip_ids:
        trip = transaction.session.get(Trip, trip_id)
    else:
        trip = transaction.session.scalar(INCREMENT_VERSION, {"trip_id": trip_id})
        transaction.locked_trip_ids.add(trip_id)
    member_ids = list_member_ids(transaction, trip_id)
    if trip is None or user_id not in member_ids or (trip.deleted_at and not include_deleted):
        raise create_trip_not_found_error(trip_id)
    transaction.notify_users(member_ids)
    return trip


def lock_trips(
    transaction: Transaction, trip_ids: Iterable[UUID], user_id: UUID
) -> dict[UUID, Trip]:
    """Lock in id order, so that concurrent callers cannot deadlock."""
    return {trip_id: lock_trip(transaction, trip_id, user_id) for trip_id in sorted(set(trip_ids))}


def resolve_merged_trip_id(transaction: Transaction, trip_id: UUID) -> UUID:
    """Follow merges, so that a plan added offline to a merged trip reaches its successor."""
    query = select(Trip.merged_into_trip_id).where(Trip.id == trip_id)
    successor_id = transaction.session.exec(query).one_or_none()
    return resolve_merged_trip_id(transaction, successor_id) if successor_id else trip_id


def require_owner(trip: Trip, user_id: UUID) -> None:
    if trip.owner_id != user_id:
        raise PermissionDeniedError(f"user is not the owner of trip {trip.id}", code="owner_only")


def create_trip_not_found_error(trip_id: UUID) -> NotFoundError:
    return NotFoundError(f"trip {trip_id} not found", code="trip_not_found")
