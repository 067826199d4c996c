from fastapi import APIRouter, Response

from waylark.features.auth.dependencies import CurrentSession, CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.sync import mutations, pull
from waylark.features.sync.schemas import Mutation, PullRequest, PullResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/pull", response_model=PullResponse)
def pull_changes(
    request: PullRequest, user_id: CurrentUserId, runtime: RuntimeDependency
) -> Response:
    with runtime.begin_transaction() as transaction:
        changes_json = pull.pull_changes(transaction, user_id, request)
    return Response(changes_json, media_type="application/json")


@router.post("/mutations", status_code=204)
def apply_mutation(
    mutation: Mutation, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        mutations.apply_mutation(transaction, user_session, mutation)
