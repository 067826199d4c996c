"""Turns the changes of a flight into FlightEvents and pushes."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from waylark.features.common.runtime import Transaction
from waylark.features.flights.events import TIME_PLACEHOLDER, FlightChange
from waylark.features.flights.flight_view import FlightView
from waylark.features.flights.onward_plans import OnwardPlan, find_affected_plans
from waylark.features.flights.queries import Traveler
from waylark.features.flights.refunds import find_refund_notices
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.models.flights import FlightEvent, FlightEventKind
from waylark.models.push import PushCategory

MAX_PLAN_TITLE_LENGTH = 60


@dataclass(frozen=True)
class Alert:
    flight_id: UUID
    plan_id: UUID
    user_id: UUID
    change: FlightChange


def build_alerts(
    traveler: Traveler, changes: Sequence[FlightChange], onward_plans: Sequence[OnwardPlan]
) -> list[Alert]:
    return [
        Alert(*traveler.key, add_consequences(change, traveler.view, onward_plans))
        for change in changes
    ]


def add_consequences(
    change: FlightChange, view: FlightView, onward_plans: Sequence[OnwardPlan]
) -> FlightChange:
    """A lock screen shows this text, so it names a plan but never its code or phone number."""
    if change.kind is FlightEventKind.GATE_CHANGE:
        return change
    sentences = [change.body]
    affected_ids = {affected.plan_id for affected in find_affected_plans(view, onward_plans)}
    if titles := [onward.plan.title for onward in onward_plans if onward.plan.id in affected_ids]:
        others = f" and {len(titles) - 1} more" if len(titles) > 1 else ""
        sentences.append(f"At risk: {titles[0][:MAX_PLAN_TITLE_LENGTH]}{others}.")
    if notices := find_refund_notices(view):
        remedy = "compensation" if any(notice.amount for notice in notices) else "a refund"
        sentences.append(f"You may be entitled to {remedy}.")
    return replace(change, body=" ".join(sentences))


def publish_alerts(transaction: Transaction, alerts: Sequence[Alert]) -> None:
    # A member can see two plans for one flight, such as a companion's own booking.
    distinct_alerts: dict[tuple[UUID, UUID, str], Alert] = {}
    for alert in alerts:
        distinct_alerts.setdefault((alert.user_id, alert.flight_id, alert.change.title), alert)
    if not distinct_alerts:
        return
    rows = [
        {
            "id": uuid4(),
            "user_id": alert.user_id,
            "flight_id": alert.flight_id,
            "plan_id": alert.plan_id,
            "at": transaction.now,
            **vars(alert.change),
        }
        for alert in distinct_alerts.values()
    ]
    transaction.insert_user_records(FlightEvent, rows)
    messages = [(alert.user_id, build_push_message(alert)) for alert in distinct_alerts.values()]
    queue_user_pushes(transaction, PushCategory.FLIGHTS, messages)


def build_push_message(alert: Alert) -> PushMessage:
    body, local_time = alert.change.body, alert.change.local_time
    if local_time is not None:
        body = body.replace(TIME_PLACEHOLDER, f"{local_time:%I:%M %p}".lstrip("0"), 1)
    return PushMessage(alert.change.title, body, {"url": f"/plans/{alert.plan_id}"})
