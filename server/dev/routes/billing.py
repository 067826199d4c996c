"""The fake store. The session's user stands in for the phone's store account."""

from typing import Literal
from uuid import UUID

from fastapi import APIRouter, HTTPException

from dev.fakes.receipt_validator import FakeReceiptValidator
from dev.fakes.store import FakeStore
from dev.routes.dependencies import StoreDependency
from waylark.core.schemas import ApiInput, ApiModel
from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.subscriptions.tasks import refresh_subscriptions

router = APIRouter(prefix="/billing")

FAILURE_STATUS_CODES = {"refused": 402, "cancelled": 409}
PRODUCTS = [
    {"id": "pro_yearly", "period": "year", "price": "39.99", "currency": "USD"},
    {"id": "pro_monthly", "period": "month", "price": "4.99", "currency": "USD"},
]


class OutcomeRequest(ApiInput):
    outcome: Literal["granted", "refused", "cancelled"]


class PurchaseRequest(ApiInput):
    product_id: Literal["pro_monthly", "pro_yearly"]


class ReceiptResponse(ApiModel):
    receipt: str | None


@router.post("/products")
def list_products() -> list[dict[str, str]]:
    return PRODUCTS


@router.post("/outcome", status_code=204)
def set_outcome(request: OutcomeRequest, user_id: CurrentUserId, store: StoreDependency) -> None:
    """Decide how the user's purchases end from now on. They are granted by default."""
    store.set_value(f"billing:outcome:{user_id}", request.outcome)


@router.post("/purchase")
def purchase_product(
    request: PurchaseRequest,
    user_id: CurrentUserId,
    store: StoreDependency,
    runtime: RuntimeDependency,
) -> ReceiptResponse:
    outcome = store.get_value(f"billing:outcome:{user_id}")
    if outcome in FAILURE_STATUS_CODES:
        raise HTTPException(FAILURE_STATUS_CODES[outcome], f"the purchase was {outcome}")
    now = runtime.clock.get_current_time()
    receipt = FakeReceiptValidator(store).issue_receipt(request.product_id, now)
    store.set_value(f"billing:latest:{user_id}", receipt)
    return ReceiptResponse(receipt=receipt)


@router.post("/restore")
def restore_purchase(user_id: CurrentUserId, store: StoreDependency) -> ReceiptResponse:
    return ReceiptResponse(receipt=store.get_value(f"billing:latest:{user_id}"))


@router.post("/cancel-renewal", status_code=204)
def cancel_renewal(
    user_id: CurrentUserId, store: StoreDependency, runtime: RuntimeDependency
) -> None:
    FakeReceiptValidator(store).update_purchase(get_receipt(store, user_id), will_renew=False)
    refresh_subscriptions(runtime, str(user_id))


@router.post("/expire", status_code=204)
def expire_subscription(
    user_id: CurrentUserId, store: StoreDependency, runtime: RuntimeDependency
) -> None:
    FakeReceiptValidator(store).update_purchase(
        get_receipt(store, user_id), expires_at=runtime.clock.get_current_time(), will_renew=False
    )
    refresh_subscriptions(runtime, str(user_id))


def get_receipt(store: FakeStore, user_id: UUID) -> str:
    receipt = store.get_value(f"billing:latest:{user_id}")
    if receipt is None:
        raise HTTPException(404, f"user {user_id} has bought nothing in the fake store")
    return str(receipt)
