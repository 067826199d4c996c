from operator import attrgetter
from uuid import UUID

from sqlmodel import col, select, update

from waylark.core.errors import ConflictError, PermissionDeniedError
from waylark.features.common.runtime import Transaction
from waylark.features.common.validation import (
    correct_deletion_time,
    get_changed_fields,
    get_initial_fields,
    refuse_cleared_fields,
    require_fields,
)
from waylark.features.plans.bookings import move_price_to_first_leg
from waylark.features.plans.locking import lock_plan
from waylark.features.plans.rules import derive_instants, validate_plan
from waylark.features.plans.schemas import PlanChanges
from waylark.features.sync.conflicts import Edit, apply_winning_fields
from waylark.features.trips.access import (
    list_member_ids,
    lock_trip,
    resolve_merged_trip_id,
)
from waylark.features.trips.limits import check_trip_limits
from waylark.models.attachments import Attachment
from waylark.models.plans import Plan
from waylark.models.sync import Collection, Tombstone
from waylark.models.trips import Source, Trip

# The values that a trip's limits depend on.
get_extent = attrgetter("trip_id", "date", "end_date", "deleted_at")

REQUIRED_FIELDS = ("trip_id", "type", "title", "date", "timezone")
NON_NULL_FIELDS = (*REQUIRED_FIELDS, "status", "booking_id", "review_fields", "sort_index")
FIELD_GROUPS = {
    "schedule": (
        "date",
        "start_time",
        "timezone",
        "end_date",
        "end_time",
        "end_timezone",
        "sort_index",
    ),
    "price": ("price_paid", "currency"),
}
# Changing one of these can change which leg holds the price.
PRICE_HOLDER_FIELDS = frozenset(
    {"trip_id", "status", "booking_id", "deleted_at", "price_paid", *FIELD_GROUPS["schedule"]}
)


def create_plan(
    transaction: Transaction, edit: Edit, plan_id: UUID, changes: PlanChanges, source: Source
) -> Plan:
    fields = get_changed_fields(changes)
    require_fields(fields, REQUIRED_FIELDS)
    trip_id = resolve_merged_trip_id(transaction, fields["trip_id"])
    trip = lock_trip(transaction, trip_id, edit.user_id)
    if transaction.session.get(Plan, plan_id):
        raise ConflictError(f"plan id {plan_id} is already in use")

    plan = insert_plan(transaction, edit, trip, plan_id, changes, source)
    check_trip_limits(transaction, trip)
    move_price_to_first_leg(transaction, trip, plan)
    return plan


def insert_plan(
    transaction: Transaction,
    edit: Edit,
    trip: Trip,
    plan_id: UUID,
    changes: PlanChanges,
    source: Source,
) -> Plan:
    """Add a plan to the locked `trip` without a query. The caller checks the trip's limits."""
    fields = get_initial_fields(changes)
    fields = {"booking_id": plan_id} | fields | {"trip_id": trip.id}
    require_fields(fields, REQUIRED_FIELDS)
    plan = Plan(
        id=plan_id,
        created_by=edit.user_id,
        source=source,
        created_at=transaction.now,
        updated_at=edit.edited_at,
        **fields,
    )
    save_plan(transaction, trip, plan)
    return plan


def update_plan(transaction: Transaction, edit: Edit, plan_id: UUID, changes: PlanChanges) -> Plan:
    """Edit, move, delete or restore a plan. An edit to a deleted plan leaves it deleted."""
    fields = get_changed_fields(changes)
    refuse_cleared_fields(fields, NON_NULL_FIELDS)
    correct_deletion_time(fields, transaction.now)
    if changes.trip_id:
        fields["trip_id"] = resolve_merged_trip_id(transaction, changes.trip_id)

    plan, trips, leg_count = lock_plan(transaction, plan_id, edit.user_id, fields.get("trip_id"))
    previous_trip = trips[plan.trip_id]
    if len(trips) > 1 and edit.user_id not in (plan.created_by, previous_trip.owner_id):
        raise PermissionDeniedError(
            "only the plan's creator or the trip's owner can move it", code="move_not_allowed"
        )

    previous_extent = get_extent(plan)
    apply_winning_fields(plan, fields, edit, FIELD_GROUPS)
    trip = trips[plan.trip_id]
    if trip is not previous_trip:
        check_private_file_access(transaction, plan, trip)
    save_plan(transaction, trip, plan)
    if "trip_id" in fields or "deleted_at" in fields:
        sync_plan_location(transaction, plan, previous_trip, trip)
    if get_extent(plan) != previous_extent:
        check_trip_limits(transaction, trip)
    may_have_other_legs = leg_count > 1 or "booking_id" in fields
    if may_have_other_legs and not PRICE_HOLDER_FIELDS.isdisjoint(fields):
        move_price_to_first_leg(transaction, trip, plan)
    return plan


def save_plan(transaction: Transaction, trip: Trip, plan: Plan) -> None:
    plan.starts_at, plan.ends_at = derive_instants(plan)
    validate_plan(plan)
    plan.version = trip.version
    plan.revision += 1
    transaction.session.add(plan)
    transaction.mark_plans_changed([plan])


def check_private_file_access(transaction: Transaction, plan: Plan, trip: Trip) -> None:
    """Refuse a move that would take a private file away from the only user who can open it."""
    query = select(Attachment.id).where(
        Attachment.plan_id == plan.id,
        col(Attachment.is_private),
        col(Attachment.deleted_at).is_(None),
        col(Attachment.owner_id).not_in(list_member_ids(transaction, trip.id)),
    )
    if transaction.session.exec(query).first():
        raise ConflictError(
            f"the owner of a private attachment is not a member of trip {trip.id}",
            code="has_private_files",
        )


def sync_plan_location(
    transaction: Transaction, plan: Plan, previous_trip: Trip, trip: Trip
) -> None:
    """Make the plan's attachments follow it, and leave tombstones in a trip that it left."""
    attachment_ids = transaction.session.scalars(
        update(Attachment)
        .where(col(Attachment.plan_id) == plan.id)
        .values(trip_id=trip.id, version=trip.version)
        .returning(col(Attachment.id))
    ).all()
    if previous_trip is trip:
        return
    moved_records = [(Collection.PLANS, plan.id)]
    moved_records += [(Collection.ATTACHMENTS, attachment_id) for attachment_id in attachment_ids]
    transaction.session.add_all(
        Tombstone(
            trip_id=previous_trip.id,
            collection=collection,
            record_id=record_id,
            version=previous_trip.version,
            created_at=transaction.now,
        )
        for collection, record_id in moved_records
    )
