"""The queries of a pull, built once: building them costs more than running them."""

from sqlalchemy import ARRAY, ColumnElement, Integer, Uuid, bindparam, column, func
from sqlmodel import col, select

from waylark.features.plans.schemas import PlanRecord
from waylark.features.trips.access import select_visible_trips
from waylark.models.attachments import Attachment
from waylark.models.plans import Plan
from waylark.models.sync import Tombstone, UserVersion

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


VISIBLE_TRIPS = select_visible_trips(bindparam("user_id"))

USER_VERSION = select(col(UserVersion.version), col(UserVersion.purged_version)).where(
    col(UserVersion.user_id) == bindparam("user_id")
)

_plan_columns = [getattr(Plan, name) for name in (*PlanRecord.model_fields, "deleted_at")]
CHANGED_PLANS = select(*_plan_columns).join(_base_versions, _match_changed_rows(Plan))

CHANGED_ATTACHMENTS = (
    select(Attachment, col(Plan.deleted_at))
    .join(_base_versions, _match_changed_rows(Attachment))
    .join(Plan, col(Plan.id) == Attachment.plan_id)
)

CHANGED_TOMBSTONES = select(Tombstone).join(_base_versions, _match_changed_rows(Tombstone))
