"""The versioned pull. Its query count does not depend on the number of trips or plans."""

from uuid import UUID

from waylark.core.errors import AuthenticationError
from waylark.features.common.runtime import Runtime
from waylark.features.sync.schemas import PullRequest, PullResponse
from waylark.features.sync.trip_changes import TRIP_CHANGES_QUERY
from waylark.features.sync.user_changes import UserChanges, read_user_changes
from waylark.features.sync.user_collections import USER_COLLECTION_TABLES


def pull_changes(runtime: Runtime, user_id: UUID, request: PullRequest) -> str:
    """Return the JSON of a `PullResponse`."""
    trip_versions = {str(trip_id): version for trip_id, version in request.trip_versions.items()}
    with runtime.connect_without_transaction() as connection:
        parameters = {"user_id": user_id, "trip_versions": trip_versions}
        row = connection.execute(TRIP_CHANGES_QUERY, parameters).first()
    if row is None:
        raise AuthenticationError(f"user {user_id} no longer exists")

    # Private records have their own version, so they need not share the trips' snapshot.
    if row.user_version == request.user_version:
        user_changes = UserChanges(row.user_version)
    else:
        user_changes = read_user_changes(runtime, user_id, request.user_version)

    response = PullResponse(
        user_version=user_changes.version,
        is_user_snapshot=user_changes.is_snapshot,
        snapshot_trip_ids=[trip["id"] for trip in row.trips if trip["is_snapshot"]],
        removed_trip_ids=list(request.trip_versions.keys() - (row.visible_trip_ids or ())),
        removed_records=row.removed_records + user_changes.removals,
        account=user_changes.account,
        trips=row.trips,
        plans=[],
        attachments=row.attachments,
        **{name.value: user_changes.upserts[name] for name in USER_COLLECTION_TABLES},
    )
    other_fields = response.model_dump_json(by_alias=True, exclude_none=True, exclude={"plans"})
    return "".join(['{"plans":', row.plans_json, ",", other_fields.removeprefix("{")])
