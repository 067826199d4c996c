from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.trips.schemas import PendingInviteSummary, TripMemberSummary, TripRecord
from waylark.models.invites import Invite, InviteStatus
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User


def build_trip_records(transaction: Transaction, trips: Sequence[Trip]) -> list[TripRecord]:
    trip_ids = [trip.id for trip in trips]

    members: dict[UUID, list[TripMemberSummary]] = defaultdict(list)
    for trip_id, user_id, display_name, email in transaction.session.exec(
        select(TripMember.trip_id, User.id, User.display_name, User.email)
        .join(User)
        .where(col(TripMember.trip_id).in_(trip_ids))
        .order_by(col(TripMember.joined_at))
    ):
        members[trip_id].append(
            TripMemberSummary(user_id=user_id, display_name=display_name, email=email)
        )

    invites: dict[UUID, list[PendingInviteSummary]] = defaultdict(list)
    for invite in transaction.session.exec(
        select(Invite)
        .where(col(Invite.trip_id).in_(trip_ids), Invite.status == InviteStatus.PENDING)
        .order_by(col(Invite.created_at))
    ):
        invites[invite.trip_id].append(PendingInviteSummary.model_validate(invite))

    return [
        TripRecord(**trip.model_dump(), members=members[trip.id], pending_invites=invites[trip.id])
        for trip in trips
    ]
