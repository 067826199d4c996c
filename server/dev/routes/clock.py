from datetime import timedelta

from fastapi import APIRouter

from dev.fakes.clock import AdjustableClock
from dev.routes.dependencies import StoreDependency
from waylark.core.schemas import ApiInput
from waylark.entrypoints.worker import TASKS
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter(prefix="/clock")


class AdvanceRequest(ApiInput):
    seconds: float


@router.post("/advance", status_code=204)
def advance_clock(
    request: AdvanceRequest, store: StoreDependency, runtime: RuntimeDependency
) -> None:
    """Move the server's clock forward and trigger every periodic scan at once."""
    AdjustableClock(store).advance_time(timedelta(seconds=request.seconds))
    for definition in TASKS:
        if definition.interval_seconds:
            runtime.task_queue.enqueue_task(definition.name)


@router.post("/reset", status_code=204)
def reset_clock(store: StoreDependency) -> None:
    AdjustableClock(store).reset_time()
