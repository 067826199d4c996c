from fastapi import APIRouter, Response

from waylark.features.auth.dependencies import (
    BearerCredentials,
    CurrentSession,
    get_current_session,
)
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.sync import mutations, pull
from waylark.features.sync.schemas import Mutation, PullRequest, PullResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/pull", response_model=PullResponse)
def pull_changes(
    request: PullRequest, credentials: BearerCredentials, runtime: RuntimeDependency
) -> Response:
    # As a dependency this would take a second thread, and the pull is the most frequent request.
    user_id = get_current_session(runtime, credentials).user_id
    with runtime.begin_transaction() as transaction:
        changes_json = pull.pull_changes(transaction, user_id, request)
    return Response(changes_json, media_type="application/json")


@router.post("/mutations", status_code=204)
def apply_mutation(
    mutation: Mutation, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        mutations.apply_mutation(transaction, user_session, mutation)
