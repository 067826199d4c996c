from fastapi import APIRouter

from waylark.features.auth.dependencies import CurrentSession
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.price_watch.reminders import service
from waylark.features.price_watch.reminders.schemas import LocalReminderList

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.put("/local", status_code=204)
def set_local_reminders(
    request: LocalReminderList, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    """List the reminders that this device has scheduled itself, so that it gets no push too."""
    with runtime.begin_transaction() as transaction:
        service.set_local_reminders(transaction, user_session, request)
