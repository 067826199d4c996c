from fastapi import APIRouter, Response

from waylark.features.auth.dependencies import BearerCredentials, get_current_session
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.sync import mutations, pull
from waylark.features.sync.schemas import Mutation, PullRequest, PullResponse

# These are the most frequent requests, so they call `get_current_session` themselves: as a
# dependency it would run in a second thread.
router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/pull", response_model=PullResponse)
def pull_changes(
    request: PullRequest, credentials: BearerCredentials, runtime: RuntimeDependency
) -> Response:
    user_id = get_current_session(runtime, credentials).user_id
    return Response(pull.pull_changes(runtime, user_id, request), media_type="application/json")


@router.post("/mutations", status_code=204)
def apply_mutation(
    mutation: Mutation, credentials: BearerCredentials, runtime: RuntimeDependency
) -> None:
    user_session = get_current_session(runtime, credentials)
    with runtime.begin_transaction() as transaction:
        mutations.apply_mutation(transaction, user_session, mutation)
