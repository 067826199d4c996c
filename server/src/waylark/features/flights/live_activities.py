"""Starts, updates and ends live activities by push, for phones on which the app is closed."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from waylark.features.auth.sessions import AuthenticatedSession
from waylark.features.common.runtime import Transaction
from waylark.features.flights.live_activity_content import convert_to_milliseconds
from waylark.features.flights.schemas import LiveActivityContent
from waylark.features.push.service import PushMessage, PushTarget, queue_device_pushes
from waylark.models.flights import FlightStatus, LiveActivityDevice

# The name that the app passes to `createLiveActivity`.
ACTIVITY_NAME = "FlightActivity"
# iOS ends an activity after this long.
MAX_ACTIVITY_DURATION = timedelta(hours=8)
# An open app starts the activity itself and registers its token, which cancels the start push.
START_PUSH_DELAY = timedelta(seconds=30)
BATCH_SIZE = 500

ActivityEvent = Literal["start", "update", "end"]
DevicePush = tuple[PushTarget, PushMessage]


def register_start_token(
    transaction: Transaction, user_session: AuthenticatedSession, token: str
) -> None:
    """A device that changed hands stops receiving its previous user's flights."""
    transaction.session.exec(
        delete(LiveActivityDevice).where(
            col(LiveActivityDevice.start_token) == token,
            col(LiveActivityDevice.session_id) != user_session.id,
        )
    )
    device = lock_session_device(transaction, user_session)
    device.start_token = token
    sync_devices(transaction, [device])


def register_activity_token(
    transaction: Transaction, user_session: AuthenticatedSession, token: str
) -> None:
    """Record a running activity, which is then sent the current content or ended."""
    device = lock_session_device(transaction, user_session)
    if device.activity_token != token:
        device.activity_token = token
        device.started_at = transaction.now
        device.content = device.start_due_at = None
        sync_devices(transaction, [device])


def sync_user_devices(transaction: Transaction, user_ids: Collection[UUID]) -> None:
    if user_ids:
        devices = lock_devices(transaction, col(LiveActivityDevice.user_id).in_(user_ids))
        sync_devices(transaction, devices)


def sync_due_devices(transaction: Transaction) -> None:
    query = (
        select(LiveActivityDevice)
        .where(col(LiveActivityDevice.next_check_at) <= transaction.now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    sync_devices(transaction, transaction.session.exec(query).all())


def lock_session_device(
    transaction: Transaction, user_session: AuthenticatedSession
) -> LiveActivityDevice:
    device = LiveActivityDevice(session_id=user_session.id, user_id=user_session.user_id)
    transaction.session.exec(
        insert(LiveActivityDevice).values(device.model_dump()).on_conflict_do_nothing()
    )
    return lock_devices(transaction, col(LiveActivityDevice.session_id) == user_session.id)[0]


def lock_devices(
    transaction: Transaction, condition: ColumnElement[bool]
) -> Sequence[LiveActivityDevice]:
    query = select(LiveActivityDevice).where(condition).order_by(col(LiveActivityDevice.session_id))
    return transaction.session.exec(query.with_for_update()).all()


def sync_devices(transaction: Transaction, devices: Sequence[LiveActivityDevice]) -> None:
    if not devices:
        return
    query = select(FlightStatus.user_id, col(FlightStatus.live_activity)).where(
        col(FlightStatus.user_id).in_({device.user_id for device in devices}),
        col(FlightStatus.deleted_at).is_(None),
        col(FlightStatus.live_activity_ends_at) > transaction.now,
    )
    legs_by_user = defaultdict(list)
    for user_id, content in transaction.session.exec(query):
        legs_by_user[user_id].append(LiveActivityContent.model_validate(content))

    pushes = []
    for device in devices:
        legs = legs_by_user[device.user_id]
        pushes += sync_device(device, select_current_leg(legs, transaction.now), transaction.now)
        device.next_check_at = get_next_check_time(device, legs, transaction.now)
    queue_device_pushes(transaction, pushes)


def select_current_leg(
    legs: Sequence[LiveActivityContent], now: datetime
) -> LiveActivityContent | None:
    now_ms = convert_to_milliseconds(now)
    return min(
        (leg for leg in legs if leg.starts_at_ms <= now_ms < leg.ends_at_ms),
        key=lambda leg: (leg.is_finished, leg.starts_at_ms, str(leg.plan_id)),
        default=None,
    )


def get_next_check_time(
    device: LiveActivityDevice, legs: Sequence[LiveActivityContent], now: datetime
) -> datetime | None:
    boundaries = [
        datetime.fromtimestamp(time_ms / 1000, UTC)
        for leg in legs
        for time_ms in (leg.starts_at_ms, leg.ends_at_ms)
    ]
    times = [time for time in (*boundaries, device.start_due_at) if time and time > now]
    return min(times, default=None)


def sync_device(
    device: LiveActivityDevice, leg: LiveActivityContent | None, now: datetime
) -> list[DevicePush]:
    """Bring `device` in line with `leg`, and return the pushes that do the same on the phone."""
    shown_leg = LiveActivityContent.model_validate(device.content) if device.content else None
    if leg is None:
        device.start_due_at = None
        return end_activity(device, shown_leg, now)

    pushes = []
    if shown_leg and needs_restart(device, shown_leg, leg):
        pushes = end_activity(device, shown_leg, now)
    if device.started_at is None:
        return pushes + start_activity(device, leg, now)
    if leg != shown_leg and device.activity_token:
        device.content = leg.model_dump(mode="json")
        return [build_push(device, device.activity_token, "update", leg, now)]
    return []


def needs_restart(
    device: LiveActivityDevice, shown_leg: LiveActivityContent, leg: LiveActivityContent
) -> bool:
    """A new leg or the start of boarding restarts an activity that iOS would end too early."""
    if device.started_at is None or device.start_token is None or leg.is_finished:
        return False
    expires_at_ms = convert_to_milliseconds(device.started_at + MAX_ACTIVITY_DURATION)
    is_new_leg = leg.plan_id != shown_leg.plan_id
    starts_boarding = leg.has_boarded and not shown_leg.has_boarded
    return (is_new_leg or starts_boarding) and expires_at_ms < leg.ends_at_ms


def start_activity(
    device: LiveActivityDevice, leg: LiveActivityContent, now: datetime
) -> list[DevicePush]:
    device.start_due_at = device.start_due_at or now + START_PUSH_DELAY
    if device.start_token is None or now < device.start_due_at:
        return []
    device.started_at = now
    device.start_due_at = None
    device.content = leg.model_dump(mode="json")
    return [build_push(device, device.start_token, "start", leg, now)]


def end_activity(
    device: LiveActivityDevice, shown_leg: LiveActivityContent | None, now: datetime
) -> list[DevicePush]:
    token = device.activity_token
    device.activity_token = device.content = device.started_at = None
    return [build_push(device, token, "end", shown_leg, now)] if token else []


def build_push(
    device: LiveActivityDevice,
    token: str,
    event: ActivityEvent,
    leg: LiveActivityContent | None,
    now: datetime,
) -> DevicePush:
    """`data.liveActivity` is the `aps` dictionary of an ActivityKit push."""
    timestamp = int(now.timestamp())
    aps: dict[str, Any] = {"event": event, "timestamp": timestamp}
    title = body = ""
    if leg:
        props = leg.model_dump_json(by_alias=True, exclude_none=True)
        aps["content-state"] = {"name": ACTIVITY_NAME, "props": props}
        title, body = leg.flight, f"{leg.departure.airport} to {leg.arrival.airport}"
        # iOS renders the widget again at this time, which moves it to its next stage.
        stage_ends = (stage.until_ms or 0 for stage in leg.stages)
        aps["stale-date"] = next(
            (end_ms // 1000 for end_ms in stage_ends if end_ms // 1000 > timestamp),
            leg.ends_at_ms // 1000,
        )
    if event == "start":
        aps["attributes-type"] = "LiveActivityAttributes"
        aps["attributes"] = {}
        aps["alert"] = {"title": title, "body": body}
    elif event == "end":
        aps["dismissal-date"] = timestamp
    return PushTarget(device.session_id, token), PushMessage(title, body, {"liveActivity": aps})
