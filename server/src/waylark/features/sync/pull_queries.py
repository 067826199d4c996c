"""The queries of a pull, built once: building them costs more than running them."""

from typing import Any

import sqlmodel
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Text,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col

from waylark.features.plans.record_json import PLANS_JSON
from waylark.features.sync.user_collections import USER_COLLECTION_TABLES
from waylark.features.trips.access import select_visible_trips
from waylark.features.trips.schemas import TripRecord
from waylark.models.attachments import Attachment
from waylark.models.invites import Invite, InviteStatus
from waylark.models.plans import Plan
from waylark.models.sync import Tombstone, UserVersion
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User

# The version that stands for "send everything".
SNAPSHOT = 0

AnySelect = Select[*tuple[Any, ...]]


def _choose_base_version(
    known_version: ColumnElement[int], table: type[Trip | UserVersion]
) -> ColumnElement[int]:
    """The version to send changes from. One ahead of the server's follows a restored backup."""
    is_usable = known_version.between(table.purged_version, table.version)
    return case((is_usable, known_version), else_=SNAPSHOT)


def _aggregate_json(query: AnySelect) -> ColumnElement[Any]:
    """The rows of `query` as a JSON array of objects, which is empty when there is no row."""
    rows = query.subquery().table_valued()
    return select(func.coalesce(func.json_agg(rows), func.json_build_array())).scalar_subquery()


# A JSON object instead of two arrays, whose length would make PostgreSQL plan each pull anew.
_known_trip_version = bindparam("trip_versions", type_=JSONB)[cast(Trip.id, Text)].as_integer()
_visible_trips = (
    select_visible_trips(bindparam("user_id"))
    .add_columns(_choose_base_version(_known_trip_version, Trip).label("base_version"))
    .cte("visible_trips")
)
_changed_trips = (
    select(_visible_trips)
    .where(_visible_trips.c.base_version != _visible_trips.c.version)
    .cte("changed_trips")
)
_is_snapshot = _changed_trips.c.base_version == SNAPSHOT


def _match_changed_rows(table: type[Plan | Attachment | Tombstone]) -> ColumnElement[bool]:
    return (col(table.trip_id) == _changed_trips.c.id) & (
        col(table.version) > _changed_trips.c.base_version
    )


_members = (
    select(col(TripMember.user_id), col(User.display_name), col(User.email))
    .join(User)
    .where(col(TripMember.trip_id) == _changed_trips.c.id)
    .order_by(col(TripMember.joined_at))
    .correlate(_changed_trips)
)
_pending_invites = (
    select(col(Invite.id), col(Invite.email))
    .where(col(Invite.trip_id) == _changed_trips.c.id, col(Invite.status) == InviteStatus.PENDING)
    .order_by(col(Invite.created_at))
    .correlate(_changed_trips)
)
_trips = select(
    *(_changed_trips.c[name] for name in TripRecord.model_fields if name in Trip.model_fields),
    _aggregate_json(_members).label("members"),
    _aggregate_json(_pending_invites).label("pending_invites"),
    _is_snapshot.label("is_snapshot"),
)
_plans_json = select(PLANS_JSON).where(_match_changed_rows(Plan), col(Plan.deleted_at).is_(None))
_deleted_plan_ids = select(func.array_agg(Plan.id)).where(
    _match_changed_rows(Plan), col(Plan.deleted_at).is_not(None), ~_is_snapshot
)
_tombstones: AnySelect = select(
    col(Tombstone.collection), col(Tombstone.record_id).label("id")
).where(_match_changed_rows(Tombstone), ~_is_snapshot)

# One row, which answers most pulls on its own. No row when the user does not exist.
CHANGES: AnySelect = select(
    col(UserVersion.version).label("user_version"),
    _choose_base_version(bindparam("user_version", type_=Integer), UserVersion).label(
        "user_base_version"
    ),
    select(func.array_agg(_visible_trips.c.id)).label("visible_trip_ids"),
    _aggregate_json(_trips).label("trips"),
    _plans_json.label("plans_json"),
    _deleted_plan_ids.label("deleted_plan_ids"),
    _aggregate_json(_tombstones).label("tombstones"),
    exists().where(_match_changed_rows(Attachment)).label("has_changed_attachments"),
).where(col(UserVersion.user_id) == bindparam("user_id"))

CHANGED_ATTACHMENTS = (
    sqlmodel.select(Attachment, col(Plan.deleted_at), _is_snapshot)
    .join(_changed_trips, _match_changed_rows(Attachment))
    .join(Plan, col(Plan.id) == Attachment.plan_id)
)

CHANGED_USER_RECORDS = {
    collection: select(table).where(
        col(table.user_id) == bindparam("user_id"), col(table.version) > bindparam("base_version")
    )
    for collection, table in USER_COLLECTION_TABLES.items()
}
# One flag for each of those queries, since most of them would return no row.
USER_COLLECTION_FLAGS = select(*(query.exists() for query in CHANGED_USER_RECORDS.values()))
