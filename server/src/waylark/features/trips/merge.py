from uuid import UUID

from sqlmodel import col, update

from waylark.core.errors import InvalidFieldError
from waylark.features.common.runtime import Transaction
from waylark.features.plans.queries import list_trip_plans
from waylark.features.sharing.offers import refresh_trip_offers
from waylark.features.sync.conflicts import Edit
from waylark.features.trips.access import list_member_ids, lock_trips, require_owner
from waylark.features.trips.limits import check_member_count, check_trip_limits
from waylark.models.attachments import Attachment
from waylark.models.invites import Invite
from waylark.models.plans import Plan
from waylark.models.trips import Trip, TripMember


def merge_trips(transaction: Transaction, edit: Edit, source_id: UUID, target_id: UUID) -> Trip:
    """Move the plans, files and members of one trip into another, and delete the first."""
    if source_id == target_id:
        raise InvalidFieldError("mergedIntoTripId", "must be another trip", code="same_trip")
    trips = lock_trips(transaction, [source_id, target_id], edit.user_id)
    source, target = trips[source_id], trips[target_id]
    require_owner(source, edit.user_id)
    require_owner(target, edit.user_id)

    session = transaction.session
    for table in (Plan, Attachment):
        session.exec(
            update(table)
            .where(col(table.trip_id) == source.id)
            .values(trip_id=target.id, version=target.version)
        )
    session.exec(update(Invite).where(col(Invite.trip_id) == source.id).values(trip_id=target.id))
    copy_members(transaction, source, target)

    target.start_date = min(source.start_date, target.start_date)
    target.end_date = (
        max(source.end_date, target.end_date) if source.end_date and target.end_date else None
    )
    target.updated_at = source.deleted_at = transaction.now
    source.merged_into_trip_id = target.id
    check_trip_limits(transaction, target)
    transaction.mark_plans_changed(list_trip_plans(transaction, target.id))
    refresh_trip_offers(transaction, target)
    return target


def copy_members(transaction: Transaction, source: Trip, target: Trip) -> None:
    target_member_ids = set(list_member_ids(transaction, target.id))
    new_member_ids = set(list_member_ids(transaction, source.id)) - target_member_ids
    check_member_count(len(target_member_ids) + len(new_member_ids))
    transaction.session.add_all(
        TripMember(trip_id=target.id, user_id=user_id, joined_at=transaction.now)
        for user_id in new_member_ids
    )
