from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, update

from waylark.core.errors import ConflictError, NotFoundError
from waylark.features.accounts.service import get_user
from waylark.features.common.runtime import Transaction
from waylark.features.notices.service import create_notice
from waylark.features.plans.queries import list_trip_plans
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.features.trips.access import list_member_ids, lock_trip, require_owner
from waylark.features.trips.limits import check_member_count
from waylark.models.attachments import Attachment
from waylark.models.notices import NoticeKind
from waylark.models.push import PushCategory
from waylark.models.trips import Trip, TripMember


def add_member(transaction: Transaction, trip: Trip, user_id: UUID) -> None:
    """Give `user_id` access to `trip`, which the caller has locked."""
    check_member_count(len(list_member_ids(transaction, trip.id)) + 1)
    transaction.session.add(TripMember(trip_id=trip.id, user_id=user_id, joined_at=transaction.now))
    transaction.notify_users([user_id])
    transaction.mark_plans_changed(list_trip_plans(transaction, trip.id))


def remove_member(transaction: Transaction, user_id: UUID, trip_id: UUID, member_id: UUID) -> None:
    """The owner removes a companion, or a companion leaves when `member_id` is `user_id`."""
    trip = lock_trip(transaction, trip_id, user_id)
    if member_id != user_id:
        require_owner(trip, user_id)
    if member_id == trip.owner_id:
        raise ConflictError(f"the owner cannot leave trip {trip_id}", code="owner_cannot_leave")
    member = transaction.session.get(TripMember, (trip_id, member_id))
    if member is None:
        raise NotFoundError(f"user {member_id} is not a member", code="member_not_found")

    transaction.session.delete(member)
    delete_private_attachments(transaction, trip, member_id)
    transaction.mark_plans_changed(list_trip_plans(transaction, trip.id))

    actor_name = get_user(transaction, user_id).display_name
    if member_id == user_id:
        title, body = f"{actor_name} left {trip.name}", "The plans they added are still there."
        announce_membership_change(transaction, [trip.owner_id], title, body, trip_id=trip.id)
    else:
        title = f"{trip.name} is no longer shared with you"
        body = f"{actor_name} removed you from the trip."
        announce_membership_change(transaction, [member_id], title, body)


def delete_private_attachments(transaction: Transaction, trip: Trip, owner_id: UUID) -> None:
    """Without their owner in the trip, nobody could ever open or delete these files."""
    transaction.session.exec(
        update(Attachment)
        .where(
            col(Attachment.trip_id) == trip.id,
            col(Attachment.owner_id) == owner_id,
            col(Attachment.is_private),
            col(Attachment.deleted_at).is_(None),
        )
        .values(deleted_at=transaction.now, version=trip.version)
    )


def announce_membership_change(
    transaction: Transaction,
    user_ids: Iterable[UUID],
    title: str,
    body: str,
    *,
    trip_id: UUID | None = None,
) -> None:
    """Send a notice and a push. Pass `trip_id` only when the recipients can still open the trip."""
    message = PushMessage(title, body, {"url": f"/trips/{trip_id}" if trip_id else "/alerts"})
    messages = [(user_id, message) for user_id in user_ids]
    for user_id, _ in messages:
        kind = NoticeKind.MEMBERSHIP_CHANGED
        create_notice(transaction, user_id, kind, title=title, body=body, trip_id=trip_id)
    queue_user_pushes(transaction, PushCategory.SHARING, messages)
