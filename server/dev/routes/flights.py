import time

from fastapi import APIRouter, BackgroundTasks
from pydantic import Field
from sqlmodel import col, func, select

from dev.fakes.store import FakeStore
from dev.flight_messages import Message, build_whole_flight, deliver_message
from dev.routes.dependencies import StoreDependency
from waylark.core.errors import NotFoundError
from waylark.core.schemas import ApiInput
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.common.runtime import Runtime
from waylark.features.flights.messages import Designator, FlightMessage
from waylark.features.flights.queries import PLAN_IS_ACTIVE
from waylark.models.plans import Plan

router = APIRouter(prefix="/flights")


class ReplayRequest(ApiInput):
    flight: Designator
    step_seconds: float = Field(5, ge=0, le=600)


@router.post("/messages", status_code=204)
def send_flight_message(
    message: FlightMessage, store: StoreDependency, runtime: RuntimeDependency
) -> None:
    deliver_message(runtime, store, message.model_dump(mode="json"))


@router.post("/replay", status_code=202)
def replay_flight(
    request: ReplayRequest,
    background_tasks: BackgroundTasks,
    store: StoreDependency,
    runtime: RuntimeDependency,
) -> None:
    """Replay the next flight with this number, from a schedule change to its landing."""
    with runtime.begin_transaction() as transaction:
        query = select(Plan).where(
            func.concat(Plan.carrier_code, Plan.flight_number) == request.flight,
            col(Plan.dep_airport).is_not(None),
            Plan.ends_at > transaction.now,
            PLAN_IS_ACTIVE,
        )
        plan = transaction.session.exec(query.order_by(col(Plan.starts_at))).first()
    if plan is None:
        raise NotFoundError(f"no upcoming plan has flight {request.flight}")
    messages = build_whole_flight(plan)
    background_tasks.add_task(deliver_messages, runtime, store, messages, request.step_seconds)


def deliver_messages(
    runtime: Runtime, store: FakeStore, messages: list[Message], step_seconds: float
) -> None:
    for message in messages:
        deliver_message(runtime, store, message)
        time.sleep(step_seconds)
