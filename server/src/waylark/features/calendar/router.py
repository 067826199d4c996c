from fastapi import APIRouter

from waylark.features.accounts.service import generate_calendar_token, get_user
from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter(prefix="/calendar", tags=["calendar"])


@router.post("/regenerate", status_code=204)
def regenerate_calendar_url(user_id: CurrentUserId, runtime: RuntimeDependency) -> None:
    """Replace the feed's address. The previous one answers 404 from now on."""
    with runtime.begin_transaction() as transaction:
        get_user(transaction, user_id).calendar_token = generate_calendar_token()
        transaction.mark_user_changed(user_id)
