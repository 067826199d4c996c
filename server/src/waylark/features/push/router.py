from typing import Annotated

from fastapi import APIRouter

from waylark.core.field_types import constrain_text
from waylark.core.schemas import ApiInput
from waylark.features.auth.dependencies import CurrentSession, CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.push import service
from waylark.models.push import PushCategory

router = APIRouter(prefix="/push", tags=["push"])

PushId = Annotated[str, constrain_text(512, min_length=1)]


class DeviceRegistration(ApiInput):
    push_id: PushId


class PushPreferences(ApiInput):
    muted_categories: list[PushCategory]


@router.put("/registration", status_code=204)
def register_device(
    request: DeviceRegistration, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        service.register_device(transaction, user_session, request.push_id)


@router.put("/preferences", status_code=204)
def set_push_preferences(
    request: PushPreferences, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        service.set_muted_categories(transaction, user_id, request.muted_categories)
