from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select, update

from dev.fakes.price_feed import FakePriceFeed, PriceScript
from dev.routes.dependencies import StoreDependency
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.price_watch.watches import CHECK_TASK
from waylark.models.plans import Plan
from waylark.models.price_watch import PriceWatch, WatchStatus

router = APIRouter()


@router.put("/prices/{plan_id}", status_code=204)
def set_price(
    plan_id: UUID, script: PriceScript, store: StoreDependency, runtime: RuntimeDependency
) -> None:
    """Script the feed's answer for the plan's booking, and have the worker check it now."""
    FakePriceFeed(store).set_script(plan_id, script)
    with runtime.begin_transaction() as transaction:
        booking_ids = select(Plan.booking_id).where(Plan.id == plan_id)
        transaction.session.exec(
            update(PriceWatch)
            .where(
                col(PriceWatch.booking_id).in_(booking_ids),
                col(PriceWatch.status) == WatchStatus.WATCHING,
            )
            .values(next_check_at=transaction.now)
        )
        transaction.enqueue_task(CHECK_TASK)
