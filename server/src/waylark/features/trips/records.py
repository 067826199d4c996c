from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Connection, Row, Uuid, any_, bindparam
from sqlmodel import col, select

from waylark.features.trips.schemas import TripRecord
from waylark.models.invites import Invite, InviteStatus
from waylark.models.trips import TripMember
from waylark.models.users import User

ANY_TRIP_ID = any_(bindparam("trip_ids", type_=ARRAY(Uuid)))
MEMBERS_QUERY = (
    select(TripMember.trip_id, TripMember.user_id, User.display_name, User.email)
    .join(User)
    .where(col(TripMember.trip_id) == ANY_TRIP_ID)
    .order_by(col(TripMember.joined_at))
)
PENDING_INVITES_QUERY = (
    select(Invite.trip_id, Invite.id, Invite.email)
    .where(col(Invite.trip_id) == ANY_TRIP_ID, Invite.status == InviteStatus.PENDING)
    .order_by(col(Invite.created_at))
)


def build_trip_records(
    connection: Connection, trips: Sequence[Row[*tuple[Any, ...]]]
) -> list[TripRecord]:
    parameters = {"trip_ids": [trip.id for trip in trips]}
    members = group_by_trip(connection.execute(MEMBERS_QUERY, parameters).all())
    invites = group_by_trip(connection.execute(PENDING_INVITES_QUERY, parameters).all())
    return [
        TripRecord(**trip._asdict(), members=members[trip.id], pending_invites=invites[trip.id])
        for trip in trips
    ]


def group_by_trip(rows: Sequence[Row[*tuple[Any, ...]]]) -> dict[UUID, list[Any]]:
    rows_by_trip_id = defaultdict(list)
    for row in rows:
        rows_by_trip_id[row.trip_id].append(row)
    return rows_by_trip_id
