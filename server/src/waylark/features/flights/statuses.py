"""Fans a flight's values out to its travelers, in a number of queries that is constant."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm.attributes import flag_modified
from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.flights import schedule
from waylark.features.flights.alerts import Alert, build_alerts, publish_alerts
from waylark.features.flights.delay_risk import estimate_delay_risk
from waylark.features.flights.events import (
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
from waylark.models.flights import FlightStatus, TrackedFlight

STATUSES_QUERY = select(FlightStatus).where(
    col(FlightStatus.flight_id).in_(bindparam("flight_ids"))
)

StatusUpdate = tuple[FlightStatus, dict[str, Any]]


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
    flight_ids = [flight.id for flight in flights]
    statuses = {
        (status.flight_id, status.plan_id, status.user_id): status
        for status in transaction.session.exec(STATUSES_QUERY, params={"flight_ids": flight_ids})
    }

    updates: list[StatusUpdate] = []
    alerts: list[Alert] = []
    for traveler in entitled_travelers:
        view = traveler.view
        status = statuses.pop(traveler.key, None) or FlightStatus(
            flight_id=view.flight.id, plan_id=view.plan.id, user_id=traveler.user_id
        )
        onward_plans = select_onward_plans(view, plans_by_trip[view.plan.trip_id])
        notified = NotifiedValues.model_validate(status.notified_values)
        alerts += build_alerts(traveler, detect_changes(view, notified), onward_plans)
        values = build_status_values(traveler, onward_plans, now)
        updates.append((status, values | {"notified_values": notified.model_dump(mode="json")}))
    updates += [(status, {"deleted_at": status.deleted_at or now}) for status in statuses.values()]

    changed_user_ids = save_statuses(transaction, updates)
    publish_alerts(transaction, alerts)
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


def save_statuses(transaction: Transaction, updates: Sequence[StatusUpdate]) -> set[UUID]:
    """Save only those that differ, since a save makes phones pull. Return their users' ids."""
    changed_statuses = []
    changed_names: set[str] = set()
    for status, values in updates:
        changes = {name: value for name, value in values.items() if getattr(status, name) != value}
        if changes:
            status.sqlmodel_update(changes)
            changed_statuses.append(status)
            changed_names.update(changes)
    for status in changed_statuses:
        # SQLAlchemy batches only the rows that update the same columns.
        for name in changed_names:
            flag_modified(status, name)
        transaction.save_user_record(status)
    return {status.user_id for status in changed_statuses}
