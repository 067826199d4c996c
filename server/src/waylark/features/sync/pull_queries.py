"""The queries of a pull, built once: building them costs more than running them."""

from typing import Any

import sqlmodel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Function,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    exists,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from waylark.features.plans.record_json import PLAN_JSON_COLUMNS
from waylark.features.sync.user_collections import USER_COLLECTION_TABLES
from waylark.features.trips.access import select_visible_trips
from waylark.features.trips.schemas import TripRecord
from waylark.models.attachments import Attachment
from waylark.models.invites import Invite, InviteStatus
from waylark.models.plans import Plan
from waylark.models.sync import Tombstone, UserVersion
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User

# One row for each changed trip, with the version that the device has.
_base_versions = (
    func.unnest(
        bindparam("trip_ids", type_=ARRAY(Uuid)), bindparam("versions", type_=ARRAY(Integer))
    )
    .table_valued(column("trip_id", Uuid), column("version", Integer))
    .render_derived()
)


def _match_changed_rows(table: type[Plan | Attachment | Tombstone]) -> ColumnElement[bool]:
    return (col(table.trip_id) == _base_versions.c.trip_id) & (
        col(table.version) > _base_versions.c.version
    )


def _aggregate_json(order: Any, **columns: Any) -> Function[Any]:
    """Collect the rows into a JSON array of objects, which is empty when there is no row."""
    keys_and_values = [part for key, value in columns.items() for part in (literal(key), value)]
    objects = aggregate_order_by(func.json_build_object(*keys_and_values), order)
    return func.coalesce(func.json_agg(objects), func.json_build_array())


_visible_trips = select_visible_trips(bindparam("user_id")).subquery()
# A row for each visible trip, or one row without a trip. Each repeats the user's version.
VERSIONS: Select[*tuple[Any, ...]] = (
    select(
        col(UserVersion.version).label("user_version"),
        col(UserVersion.purged_version).label("user_purged_version"),
        _visible_trips.c.id,
        _visible_trips.c.version,
        _visible_trips.c.purged_version,
    )
    .outerjoin(_visible_trips, true())
    .where(col(UserVersion.user_id) == bindparam("user_id"))
)

_members = (
    select(
        _aggregate_json(
            TripMember.joined_at, userId=User.id, displayName=User.display_name, email=User.email
        )
    )
    .select_from(TripMember)
    .join(User)
    .where(col(TripMember.trip_id) == Trip.id)
)
_pending_invites = select(
    _aggregate_json(Invite.created_at, id=Invite.id, email=Invite.email)
).where(col(Invite.trip_id) == Trip.id, col(Invite.status) == InviteStatus.PENDING)
_deleted_plan_ids = select(func.array_agg(Plan.id)).where(
    _match_changed_rows(Plan), col(Plan.deleted_at).is_not(None)
)
# The two flags spare most pulls a query each.
CHANGED_TRIPS = select(
    *(getattr(Trip, name) for name in TripRecord.model_fields if name in Trip.model_fields),
    _members.label("members"),
    _pending_invites.label("pending_invites"),
    _deleted_plan_ids.label("deleted_plan_ids"),
    exists().where(_match_changed_rows(Attachment)).label("has_changed_attachments"),
    exists().where(_match_changed_rows(Tombstone)).label("has_new_tombstones"),
).join_from(Trip, _base_versions, col(Trip.id) == _base_versions.c.trip_id)

_changed_plans = (
    select(*PLAN_JSON_COLUMNS)
    .join_from(Plan, _base_versions, _match_changed_rows(Plan))
    .where(col(Plan.deleted_at).is_(None))
    .subquery()
)
# One value: the text of a JSON array, or null when no plan changed.
CHANGED_PLANS_JSON = select(
    cast(func.json_strip_nulls(func.json_agg(_changed_plans.table_valued())), Text)
)

CHANGED_ATTACHMENTS = (
    sqlmodel.select(Attachment, col(Plan.deleted_at))
    .join(_base_versions, _match_changed_rows(Attachment))
    .join(Plan, col(Plan.id) == Attachment.plan_id)
)

CHANGED_TOMBSTONES = select(Tombstone).join(_base_versions, _match_changed_rows(Tombstone))

CHANGED_USER_RECORDS = {
    collection: select(table).where(
        col(table.user_id) == bindparam("user_id"), col(table.version) > bindparam("base_version")
    )
    for collection, table in USER_COLLECTION_TABLES.items()
}
# One flag for each of those queries, since most of them would return no row.
USER_COLLECTION_FLAGS = select(*(query.exists() for query in CHANGED_USER_RECORDS.values()))
