"""The versioned pull. Its query count does not depend on the number of trips or plans."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import compress
from typing import Any
from uuid import UUID

from waylark.core.errors import AuthenticationError
from waylark.features.accounts.service import build_account, get_user
from waylark.features.common.runtime import Transaction
from waylark.features.sync import pull_queries
from waylark.features.sync.pull_queries import SNAPSHOT
from waylark.features.sync.schemas import PullRequest, PullResponse, RemovedRecord
from waylark.models.sync import Collection


@dataclass
class ChangeSet:
    upserts: dict[Collection, list[Any]] = field(default_factory=lambda: defaultdict(list))
    removals: list[RemovedRecord] = field(default_factory=list)

    def add_removal(self, collection: Collection, record_id: UUID) -> None:
        self.removals.append(RemovedRecord(collection=collection, id=record_id))


def pull_changes(transaction: Transaction, user_id: UUID, request: PullRequest) -> str:
    """Return the JSON of a `PullResponse`."""
    # All queries see one snapshot, so that a plan that moves is never in both trips or in none.
    connection = transaction.session.connection(
        execution_options={"isolation_level": "REPEATABLE READ"}
    )
    parameters = {"user_id": user_id, **request.model_dump(mode="json")}
    row = connection.execute(pull_queries.CHANGES, parameters).first()
    if row is None:
        raise AuthenticationError(f"user {user_id} no longer exists")

    changes = ChangeSet()
    changes.upserts[Collection.TRIPS] = row.trips
    for plan_id in row.deleted_plan_ids or ():
        changes.add_removal(Collection.PLANS, plan_id)
    if row.has_changed_attachments:
        collect_attachments(transaction, user_id, parameters, changes)
    account = None
    if row.user_base_version != row.user_version:
        account = build_account(transaction, get_user(transaction, user_id))
        collect_user_records(transaction, user_id, row.user_base_version, changes)

    response = PullResponse(
        user_version=row.user_version,
        is_user_snapshot=row.user_base_version == SNAPSHOT,
        snapshot_trip_ids=[trip["id"] for trip in row.trips if trip["is_snapshot"]],
        removed_trip_ids=list(request.trip_versions.keys() - (row.visible_trip_ids or ())),
        removed_records=changes.removals + row.tombstones,
        account=account,
        **{collection.value: changes.upserts[collection] for collection in Collection},
    )
    other_fields = response.model_dump_json(by_alias=True, exclude_none=True, exclude={"plans"})
    return "".join(['{"plans":', row.plans_json, ",", other_fields.removeprefix("{")])


def collect_attachments(
    transaction: Transaction, user_id: UUID, parameters: dict[str, Any], changes: ChangeSet
) -> None:
    rows = transaction.session.exec(pull_queries.CHANGED_ATTACHMENTS, params=parameters)
    for attachment, plan_deleted_at, is_snapshot in rows:
        if plan_deleted_at is None and attachment.is_visible_to(user_id):
            changes.upserts[Collection.ATTACHMENTS].append(attachment)
        elif not is_snapshot:
            changes.add_removal(Collection.ATTACHMENTS, attachment.id)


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
