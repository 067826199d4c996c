from uuid import UUID

from waylark.core.errors import ConflictError, InvalidFieldError
from waylark.features.common.runtime import Transaction
from waylark.features.common.validation import (
    correct_deletion_time,
    get_changed_fields,
    refuse_cleared_fields,
    require_fields,
)
from waylark.features.plans.queries import list_trip_plans
from waylark.features.sharing.offers import refresh_trip_offers
from waylark.features.sync.conflicts import Edit, apply_winning_fields
from waylark.features.trips.access import create_trip_not_found_error, lock_trip, require_owner
from waylark.features.trips.limits import check_trip_limits
from waylark.features.trips.merge import merge_trips
from waylark.features.trips.schemas import TripChanges
from waylark.models.trips import Source, Trip, TripMember

REQUIRED_FIELDS = ("name", "start_date")
FIELD_GROUPS = {"dates": ("start_date", "end_date")}


def create_trip(
    transaction: Transaction, edit: Edit, trip_id: UUID, changes: TripChanges, source: Source
) -> Trip:
    require_fields(get_changed_fields(changes), REQUIRED_FIELDS)
    if transaction.session.get(Trip, trip_id):
        raise ConflictError(f"trip id {trip_id} is already in use")
    trip = Trip(
        id=trip_id,
        owner_id=edit.user_id,
        source=source,
        version=1,
        created_at=transaction.now,
        updated_at=edit.edited_at,
        **changes.model_dump(include={"name", "start_date", "end_date"}),
    )
    transaction.session.add(trip)
    validate_trip(transaction, trip)
    transaction.session.add(
        TripMember(trip_id=trip.id, user_id=edit.user_id, joined_at=transaction.now)
    )
    transaction.notify_users([edit.user_id])
    return trip


def update_trip(transaction: Transaction, edit: Edit, trip_id: UUID, changes: TripChanges) -> Trip:
    if changes.merged_into_trip_id:
        return merge_trips(transaction, edit, trip_id, changes.merged_into_trip_id)

    fields = get_changed_fields(changes)
    refuse_cleared_fields(fields, REQUIRED_FIELDS)
    changes_deletion = "deleted_at" in fields
    trip = lock_trip(transaction, trip_id, edit.user_id, include_deleted=changes_deletion)
    if trip.merged_into_trip_id:
        raise create_trip_not_found_error(trip_id)
    if changes_deletion:
        require_owner(trip, edit.user_id)
        correct_deletion_time(fields, transaction.now)
        transaction.mark_plans_changed(list_trip_plans(transaction, trip.id))
    apply_winning_fields(trip, fields, edit, FIELD_GROUPS)
    validate_trip(transaction, trip)
    refresh_trip_offers(transaction, trip)
    return trip


def validate_trip(transaction: Transaction, trip: Trip) -> None:
    if trip.end_date and trip.end_date < trip.start_date:
        raise InvalidFieldError("endDate", "is before startDate", code="end_before_start")
    check_trip_limits(transaction, trip)
