from typing import Annotated

from fastapi import APIRouter

from waylark.core.field_types import constrain_text
from waylark.core.schemas import ApiInput
from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.subscriptions import service

router = APIRouter(prefix="/subscription", tags=["subscriptions"])

RECEIPT_LIMIT_PER_USER = "30/hour"


class ReceiptRequest(ApiInput):
    receipt: Annotated[str, constrain_text(200_000, min_length=1)]


@router.post("/receipt", status_code=204)
def redeem_receipt(
    request: ReceiptRequest, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    runtime.rate_limiter.record_attempt(RECEIPT_LIMIT_PER_USER, "receipt", str(user_id))
    service.redeem_receipt(runtime, user_id, request.receipt)
