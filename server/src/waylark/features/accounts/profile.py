from uuid import UUID

from sqlmodel import col, select

from waylark.features.accounts.service import lock_user
from waylark.features.common.runtime import Transaction
from waylark.features.sharing.offers import refresh_trip_offers
from waylark.features.trips.access import lock_trip
from waylark.models.trips import Trip, TripMember


def rename_user(transaction: Transaction, user_id: UUID, display_name: str) -> None:
    lock_user(transaction, user_id).display_name = display_name
    # Each trip lists its members by name, so their devices must pull it again.
    trips = lock_member_trips(transaction, user_id)
    transaction.mark_user_changed(user_id)
    for trip in trips:
        if trip.owner_id == user_id:
            refresh_trip_offers(transaction, trip)


def lock_member_trips(transaction: Transaction, user_id: UUID) -> list[Trip]:
    """Lock all of the user's trips in id order, including those that Undo can still restore."""
    query = (
        select(TripMember.trip_id)
        .where(TripMember.user_id == user_id)
        .order_by(col(TripMember.trip_id))
    )
    trip_ids = transaction.session.exec(query).all()
    return [lock_trip(transaction, trip_id, user_id, include_deleted=True) for trip_id in trip_ids]
