"""The changes to a user's trips as one query, so that a plan that moves is in exactly one trip."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SelectBase,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col

from waylark.features.attachments.access import match_visible_attachments
from waylark.features.attachments.schemas import AttachmentRecord
from waylark.features.plans.record_json import PLANS_JSON
from waylark.features.sync.versions import SNAPSHOT, choose_base_version
from waylark.features.trips.access import select_visible_trips
from waylark.features.trips.schemas import TripRecord
from waylark.models.attachments import Attachment
from waylark.models.invites import Invite, InviteStatus
from waylark.models.plans import Plan
from waylark.models.sync import Collection, Tombstone, UserVersion
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User


def _aggregate_json(query: SelectBase) -> ColumnElement[Any]:
    """The rows of `query` as a JSON array of objects, which is empty when there is no row."""
    rows = query.subquery().table_valued()
    return select(func.coalesce(func.json_agg(rows), func.json_build_array())).scalar_subquery()


# A JSON object instead of two arrays, whose length would make PostgreSQL plan each pull anew.
_known_trip_version = bindparam("trip_versions", type_=JSONB)[cast(Trip.id, Text)].as_integer()
_visible_trips = (
    select_visible_trips(bindparam("user_id"))
    .add_columns(choose_base_version(_known_trip_version, Trip).label("base_version"))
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
_is_attachment_visible = match_visible_attachments(bindparam("user_id"))
_attachments = (
    select(*(getattr(Attachment, name) for name in AttachmentRecord.model_fields))
    .join(Plan)
    .where(_match_changed_rows(Attachment), _is_attachment_visible)
)
# A snapshot replaces the device's copy, so it needs no removals.
_removals: SelectBase = union_all(
    select(literal(Collection.PLANS.value).label("collection"), col(Plan.id)).where(
        _match_changed_rows(Plan), col(Plan.deleted_at).is_not(None), ~_is_snapshot
    ),
    select(literal(Collection.ATTACHMENTS.value), col(Attachment.id))
    .join(Plan)
    .where(_match_changed_rows(Attachment), ~_is_attachment_visible, ~_is_snapshot),
    select(col(Tombstone.collection), col(Tombstone.record_id)).where(
        _match_changed_rows(Tombstone), ~_is_snapshot
    ),
)

# One row, or none when the user does not exist.
TRIP_CHANGES_QUERY: Select[*tuple[Any, ...]] = select(
    col(UserVersion.version).label("user_version"),
    select(func.array_agg(_visible_trips.c.id)).label("visible_trip_ids"),
    _aggregate_json(_trips).label("trips"),
    _plans_json.label("plans_json"),
    _aggregate_json(_attachments).label("attachments"),
    _aggregate_json(_removals).label("removed_records"),
).where(col(UserVersion.user_id) == bindparam("user_id"))
