"""The versioned pull. Its query count does not depend on the number of trips or plans."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import compress
from typing import Any
from uuid import UUID

from sqlalchemy import Connection

from waylark.core.errors import AuthenticationError
from waylark.features.accounts.service import build_account, get_user
from waylark.features.common.runtime import Transaction
from waylark.features.sync import pull_queries
from waylark.features.sync.schemas import PullRequest, PullResponse, RemovedRecord
from waylark.models.sync import Collection

# The version that stands for "send everything".
SNAPSHOT = 0


@dataclass
class ChangeSet:
    upserts: dict[Collection, list[Any]] = field(default_factory=lambda: defaultdict(list))
    removals: list[RemovedRecord] = field(default_factory=list)
    plans_json: str = "[]"

    def add_removal(self, collection: Collection, record_id: UUID) -> None:
        self.removals.append(RemovedRecord(collection=collection, id=record_id))


def pull_changes(transaction: Transaction, user_id: UUID, request: PullRequest) -> str:
    """Return the JSON of a `PullResponse`."""
    # All queries see one snapshot, so that a plan that moves is never in both trips or in none.
    connection = transaction.session.connection(
        execution_options={"isolation_level": "REPEATABLE READ"}
    )
    changes = ChangeSet()

    rows = connection.execute(pull_queries.VERSIONS, {"user_id": user_id}).all()
    if not rows:
        raise AuthenticationError(f"user {user_id} no longer exists")

    visible_trips = [row for row in rows if row.id]
    known_versions = request.trip_versions
    base_versions = {
        trip.id: choose_base_version(known_versions.get(trip.id), trip.version, trip.purged_version)
        for trip in visible_trips
        if trip.version != known_versions.get(trip.id)
    }
    if base_versions:
        trips = connection.execute(pull_queries.CHANGED_TRIPS, bind_versions(base_versions)).all()
        changes.upserts[Collection.TRIPS] = [trip._asdict() for trip in trips]
        collect_plans(connection, trips, base_versions, changes)
        if any(trip.has_changed_attachments for trip in trips):
            collect_attachments(transaction, user_id, base_versions, changes)
        if any(trip.has_new_tombstones for trip in trips):
            collect_tombstones(connection, base_versions, changes)

    user_version = rows[0].user_version
    user_base_version = choose_base_version(
        request.user_version, user_version, rows[0].user_purged_version
    )
    account = None
    if user_base_version != user_version:
        account = build_account(transaction, get_user(transaction, user_id))
        collect_user_records(transaction, user_id, user_base_version, changes)

    response = PullResponse(
        user_version=user_version,
        is_user_snapshot=user_base_version == SNAPSHOT,
        snapshot_trip_ids=[key for key, version in base_versions.items() if version == SNAPSHOT],
        removed_trip_ids=list(known_versions.keys() - {trip.id for trip in visible_trips}),
        removed_records=changes.removals,
        account=account,
        **{collection.value: changes.upserts[collection] for collection in Collection},
    )
    other_fields = response.model_dump_json(by_alias=True, exclude_none=True, exclude={"plans"})
    return '{"plans":' + changes.plans_json + "," + other_fields.removeprefix("{")


def choose_base_version(known_version: int | None, version: int, purged_version: int) -> int:
    """Return the version to send changes from. One ahead of `version` follows a restored backup."""
    if known_version is None or not purged_version <= known_version <= version:
        return SNAPSHOT
    return known_version


def bind_versions(base_versions: dict[UUID, int]) -> dict[str, Any]:
    return {"trip_ids": list(base_versions), "versions": list(base_versions.values())}


def collect_plans(
    connection: Connection, trips: Sequence[Any], base_versions: dict[UUID, int], changes: ChangeSet
) -> None:
    plans_json = connection.scalar(pull_queries.CHANGED_PLANS_JSON, bind_versions(base_versions))
    changes.plans_json = plans_json or "[]"
    for trip in trips:
        if base_versions[trip.id] != SNAPSHOT:
            for plan_id in trip.deleted_plan_ids or ():
                changes.add_removal(Collection.PLANS, plan_id)


def collect_attachments(
    transaction: Transaction, user_id: UUID, base_versions: dict[UUID, int], changes: ChangeSet
) -> None:
    rows = transaction.session.exec(
        pull_queries.CHANGED_ATTACHMENTS, params=bind_versions(base_versions)
    )
    for attachment, plan_deleted_at in rows:
        if plan_deleted_at is None and attachment.is_visible_to(user_id):
            changes.upserts[Collection.ATTACHMENTS].append(attachment)
        elif base_versions[attachment.trip_id] != SNAPSHOT:
            changes.add_removal(Collection.ATTACHMENTS, attachment.id)


def collect_tombstones(
    connection: Connection, base_versions: dict[UUID, int], changes: ChangeSet
) -> None:
    tombstones = connection.execute(pull_queries.CHANGED_TOMBSTONES, bind_versions(base_versions))
    for tombstone in tombstones:
        if base_versions[tombstone.trip_id] != SNAPSHOT:
            changes.add_removal(tombstone.collection, tombstone.record_id)


def collect_user_records(
    transaction: Transaction, user_id: UUID, base_version: int, changes: ChangeSet
) -> None:
    parameters = {"user_id": user_id, "base_version": base_version}
    flags = transaction.session.connection().execute(pull_queries.USER_COLLECTION_FLAGS, parameters)
    for collection, query in compress(pull_queries.CHANGED_USER_RECORDS.items(), flags.one()):
        for record in transaction.session.scalars(query, parameters):
            if record.deleted_at is None:
                changes.upserts[collection].append(record)
            elif base_version != SNAPSHOT:
                changes.add_removal(collection, record.id)
