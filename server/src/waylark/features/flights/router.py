from fastapi import APIRouter

from waylark.features.auth.dependencies import CurrentSession
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.flights import live_activities
from waylark.features.flights.schemas import LiveActivityToken

router = APIRouter(prefix="/live-activity", tags=["flights"])


@router.put("/start-token", status_code=204)
def register_start_token(
    request: LiveActivityToken, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    """The device's push-to-start token, with which the server starts an activity."""
    with runtime.begin_transaction() as transaction:
        live_activities.register_start_token(transaction, user_session, request.token)


@router.put("/activity-token", status_code=204)
def register_activity_token(
    request: LiveActivityToken, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    """The running activity's push token, with which the server updates and ends it."""
    with runtime.begin_transaction() as transaction:
        live_activities.register_activity_token(transaction, user_session, request.token)
