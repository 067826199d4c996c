"""Fans a flight's values out to its travelers, in a number of queries that is constant."""

from collections.abc import Sequence
from dataclasses import asdict, replace
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm.attributes import flag_modified
from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.flights import schedule
from waylark.features.flights.delay_risk import estimate_delay_risk
from waylark.features.flights.events import (
    TIME_PLACEHOLDER,
    FlightChange,
    NotifiedValues,
    detect_changes,
)
from waylark.features.flights.live_activities import sync_user_devices
from waylark.features.flights.live_activity_content import (
    build_live_activity_content,
    get_live_activity_end,
)
from waylark.features.flights.onward_plans import (
    OnwardPlan,
    find_affected_plans,
    find_connection,
    select_onward_plans,
)
from waylark.features.flights.queries import Traveler, list_onward_plans, list_travelers
from waylark.features.flights.refunds import find_refund_notices
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.models.flights import FlightEvent, FlightEventKind, FlightStatus, TrackedFlight
from waylark.models.push import PushCategory

MAX_PLAN_TITLE_LENGTH = 60


def sync_flights(transaction: Transaction, flights: Sequence[TrackedFlight]) -> list[Traveler]:
    """Reconcile the statuses, events and poll times of locked `flights`. Idempotent."""
    now = transaction.now
    travelers = list_travelers(transaction, flights)
    schedule_polls(flights, travelers, now)
    entitled_travelers = [
        traveler
        for traveler in travelers
        if traveler.is_pro or now >= schedule.get_free_window_start(traveler.view)
    ]
    plans_by_trip = list_onward_plans(
        transaction, [traveler.view for traveler in entitled_travelers if traveler.view.phase]
    )
    query = select(FlightStatus).where(
        col(FlightStatus.flight_id).in_([flight.id for flight in flights])
    )
    statuses = {
        (status.flight_id, status.plan_id, status.user_id): status
        for status in transaction.session.exec(query)
    }

    changed_user_ids = set()
    # A member can see two plans for one flight, such as a companion's own booking.
    events: dict[tuple[UUID, UUID, str], FlightEvent] = {}
    for traveler in entitled_travelers:
        view = traveler.view
        status = statuses.pop(traveler.key, None) or FlightStatus(
            flight_id=view.flight.id, plan_id=view.plan.id, user_id=traveler.user_id
        )
        onward_plans = select_onward_plans(view, plans_by_trip[view.plan.trip_id])
        notified = NotifiedValues.model_validate(status.notified_values)
        changes = detect_changes(view, notified)
        values = build_status_values(traveler, onward_plans, now)
        values["notified_values"] = notified.model_dump(mode="json")
        if update_status(transaction, status, values):
            changed_user_ids.add(status.user_id)
        for change in changes:
            event = build_event(status, add_consequences(change, status, onward_plans), now)
            events.setdefault((status.user_id, status.flight_id, event.title), event)

    for status in statuses.values():
        if update_status(transaction, status, {"deleted_at": status.deleted_at or now}):
            changed_user_ids.add(status.user_id)
    publish_events(transaction, list(events.values()))
    sync_user_devices(transaction, changed_user_ids)
    return travelers


def schedule_polls(
    flights: Sequence[TrackedFlight], travelers: Sequence[Traveler], now: datetime
) -> None:
    poll_times: dict[UUID, datetime] = {}
    for traveler in travelers:
        if poll_time := schedule.get_next_poll_time(traveler.view, traveler.is_pro, now):
            flight_id = traveler.view.flight.id
            poll_times[flight_id] = min(poll_time, poll_times.get(flight_id, poll_time))
    for flight in flights:
        flight.next_poll_at = poll_times.get(flight.id)


def build_status_values(
    traveler: Traveler, onward_plans: Sequence[OnwardPlan], now: datetime
) -> dict[str, Any]:
    view = traveler.view
    connection = find_connection(view, onward_plans)
    risk = estimate_delay_risk(view.plan) if traveler.is_pro else None
    activity = build_live_activity_content(view, connection, now)
    has_data = view.phase is not None
    return {
        "deleted_at": None,
        "status": view.phase,
        # Without feed data the app uses the plan, which is current even after an offline edit.
        "sched_dep": view.departure.scheduled if has_data else None,
        "sched_arr": view.arrival.scheduled if has_data else None,
        "est_dep": view.departure.estimated,
        "est_arr": view.arrival.estimated,
        "terminal": view.departure.terminal,
        "gate": view.departure.gate,
        "previous_gate": view.flight.previous_gate,
        "arr_terminal": view.arrival.terminal,
        "arr_gate": view.arrival.gate,
        "arr_airport": view.arrival.airport_code if has_data else None,
        "is_diverted": view.is_diverted,
        "checked_at": view.flight.checked_at,
        "stale_at": schedule.get_stale_time(view),
        "delay_risk_pct": risk and risk.percent,
        "delay_risk_reason": risk and risk.reason,
        "connection_plan_id": connection and connection.id,
        "affected_plans": [
            affected.model_dump(mode="json") for affected in find_affected_plans(view, onward_plans)
        ],
        "refund_notices": [notice.model_dump(mode="json") for notice in find_refund_notices(view)],
        "live_activity": activity and activity.model_dump(mode="json"),
        "live_activity_ends_at": activity and get_live_activity_end(view),
    }


def update_status(transaction: Transaction, status: FlightStatus, values: dict[str, Any]) -> bool:
    """Save `status` only when a value differs, because each save makes the user's phones pull."""
    if all(getattr(status, name) == value for name, value in values.items()):
        return False
    status.sqlmodel_update(values)
    # SQLAlchemy batches only the rows that update the same columns.
    for name in values:
        flag_modified(status, name)
    transaction.save_user_record(status)
    return True


def add_consequences(
    change: FlightChange, status: FlightStatus, onward_plans: Sequence[OnwardPlan]
) -> FlightChange:
    """A lock screen shows this text, so it names a plan but never its code or phone number."""
    if change.kind is FlightEventKind.GATE_CHANGE:
        return change
    sentences = [change.body]
    affected_ids = {affected["plan_id"] for affected in status.affected_plans}
    titles = [onward.plan.title for onward in onward_plans if str(onward.plan.id) in affected_ids]
    if titles:
        others = f" and {len(titles) - 1} more" if len(titles) > 1 else ""
        sentences.append(f"At risk: {titles[0][:MAX_PLAN_TITLE_LENGTH]}{others}.")
    if status.refund_notices:
        has_amount = any(notice["amount"] for notice in status.refund_notices)
        sentences.append(f"You may be entitled to {'compensation' if has_amount else 'a refund'}.")
    return replace(change, body=" ".join(sentences))


def build_event(status: FlightStatus, change: FlightChange, now: datetime) -> FlightEvent:
    return FlightEvent(
        user_id=status.user_id,
        flight_id=status.flight_id,
        plan_id=status.plan_id,
        at=now,
        **asdict(change),
    )


def publish_events(transaction: Transaction, events: Sequence[FlightEvent]) -> None:
    if not events:
        return
    for event in events:
        transaction.save_user_record(event)
    messages = [(event.user_id, build_push_message(event)) for event in events]
    queue_user_pushes(transaction, PushCategory.FLIGHTS, messages)


def build_push_message(event: FlightEvent) -> PushMessage:
    body = event.body
    if event.local_time is not None:
        body = body.replace(TIME_PLACEHOLDER, f"{event.local_time:%I:%M %p}".lstrip("0"), 1)
    return PushMessage(event.title, body, {"url": f"/plans/{event.plan_id}"})
