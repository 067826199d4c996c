from uuid import UUID

from sqlalchemy import and_, or_
from sqlmodel import col, delete, select

from waylark.features.accounts.profile import lock_member_trips
from waylark.features.accounts.service import lock_user
from waylark.features.attachments.tasks import queue_file_deletions
from waylark.features.common.runtime import Transaction
from waylark.features.plans.queries import list_trip_plans
from waylark.features.sharing.members import announce_membership_change
from waylark.features.sharing.offers import refresh_trip_offers
from waylark.features.trips.access import list_member_ids
from waylark.models.attachments import Attachment
from waylark.models.invites import Invite, InviteStatus
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User


def delete_account(transaction: Transaction, user_id: UUID) -> None:
    """Delete the user and, by cascade, their trips, mail, tokens and private records."""
    session = transaction.session
    user = lock_user(transaction, user_id)
    trips = [trip for trip in lock_member_trips(transaction, user_id) if not trip.deleted_at]
    session.exec(delete(TripMember).where(col(TripMember.user_id) == user_id))
    for trip in trips:
        if trip.owner_id == user_id:
            close_owned_trip(transaction, user, trip)
        else:
            title, body = f"{user.display_name} left {trip.name}", "They deleted their account."
            announce_membership_change(transaction, [trip.owner_id], title, body, trip_id=trip.id)

    # At commit the plans would be gone, and other members' records of them would stay forever.
    plans = [plan for trip in trips for plan in list_trip_plans(transaction, trip.id)]
    for listener in transaction.runtime.plan_listeners:
        listener(transaction, plans)

    delete_attachments(transaction, user_id)
    session.exec(
        delete(Invite).where(
            col(Invite.email) == user.email, col(Invite.status) != InviteStatus.PENDING
        )
    )
    session.exec(delete(User).where(col(User.id) == user_id))
    transaction.notify_users([user_id])


def close_owned_trip(transaction: Transaction, owner: User, trip: Trip) -> None:
    trip.deleted_at = transaction.now
    refresh_trip_offers(transaction, trip)
    announce_membership_change(
        transaction,
        list_member_ids(transaction, trip.id),
        f"{trip.name} was deleted",
        f"{owner.display_name} deleted their account, and the trip with it.",
    )


def delete_attachments(transaction: Transaction, user_id: UUID) -> None:
    """Delete every file in the user's trips, and their private files in other people's trips."""
    owned_trip_ids = select(Trip.id).where(Trip.owner_id == user_id)
    attachment_ids = transaction.session.scalars(
        delete(Attachment)
        .where(
            or_(
                col(Attachment.trip_id).in_(owned_trip_ids),
                and_(col(Attachment.owner_id) == user_id, col(Attachment.is_private)),
            )
        )
        .returning(col(Attachment.id))
    ).all()
    queue_file_deletions(transaction, attachment_ids)
