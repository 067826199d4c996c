import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel, col

from waylark.models.base import UserRecord, create_enum_type
from waylark.models.plans import Plan


class FlightPhase(StrEnum):
    """The `status` of a feed message."""

    SCHEDULED = "scheduled"
    DELAYED = "delayed"
    BOARDING = "boarding"
    DEPARTED = "departed"
    LANDED = "landed"
    CANCELLED = "cancelled"
    DIVERTED = "diverted"


class FlightEventKind(StrEnum):
    DELAY = "delay"
    GATE_CHANGE = "gate_change"
    CANCELLATION = "cancellation"
    SCHEDULE_CHANGE = "schedule_change"
    DIVERSION = "diversion"


class FlightFacts(SQLModel):
    """The last known values from the feed. `status` is None until the first message."""

    status: FlightPhase | None = Field(default=None, sa_type=create_enum_type(FlightPhase))
    sched_dep: dt.datetime | None = None
    est_dep: dt.datetime | None = None
    sched_arr: dt.datetime | None = None
    est_arr: dt.datetime | None = None
    terminal: str | None = None
    gate: str | None = None
    previous_gate: str | None = None
    arr_terminal: str | None = None
    arr_gate: str | None = None
    # The IATA code that the feed reports, which after a diversion is not the plan's.
    arr_airport: str | None = None
    is_diverted: bool = False
    # When the feed last confirmed these values.
    checked_at: dt.datetime | None = None


class TrackedFlight(FlightFacts, table=True):
    """One physical flight, shared by every plan that names it."""

    __tablename__ = "tracked_flights"
    __table_args__ = (UniqueConstraint("date", "dep_airport", "carrier_code", "flight_number"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    carrier_code: str
    flight_number: str
    date: dt.date
    dep_airport: str
    # When the current schedule or the cancellation first appeared in the feed.
    announced_at: dt.datetime | None = None
    polled_at: dt.datetime | None = None
    next_poll_at: dt.datetime | None = Field(default=None, index=True)
    # Polls can overlap. A result is discarded when that of a later poll is already applied.
    started_poll_index: int = 0
    applied_poll_index: int = 0

    @property
    def designator(self) -> str:
        return f"{self.carrier_code}{self.flight_number}"


Index("ix_plans_flight_number_date", col(Plan.flight_number), col(Plan.date))


class FlightStatus(UserRecord, FlightFacts, table=True):
    """What one member may see of a flight plan. The JSON shapes are in the feature's schemas."""

    __tablename__ = "flight_statuses"
    __table_args__ = (UniqueConstraint("flight_id", "plan_id", "user_id"),)

    flight_id: UUID = Field(foreign_key="tracked_flights.id")
    plan_id: UUID = Field(index=True)
    stale_at: dt.datetime | None = None
    delay_risk_pct: int | None = None
    delay_risk_reason: str | None = None
    connection_plan_id: UUID | None = None
    affected_plans: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    refund_notices: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    live_activity: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    live_activity_ends_at: dt.datetime | None = None
    notified_values: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)


class FlightEvent(UserRecord, table=True):
    __tablename__ = "flight_events"

    flight_id: UUID = Field(foreign_key="tracked_flights.id")
    plan_id: UUID = Field(index=True)
    kind: FlightEventKind = Field(sa_type=create_enum_type(FlightEventKind))
    old_value: str | None = None
    new_value: str
    title: str
    body: str
    local_time: dt.time | None = None
    is_recovery: bool = False
    at: dt.datetime
    read_at: dt.datetime | None = None


class LiveActivityDevice(SQLModel, table=True):
    """An iPhone's ActivityKit tokens, and the activity that it is showing."""

    __tablename__ = "live_activity_devices"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    start_token: str | None = Field(default=None, index=True)
    activity_token: str | None = None
    # The content last sent. None when no activity is running.
    content: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    started_at: dt.datetime | None = None
    start_due_at: dt.datetime | None = None
    next_check_at: dt.datetime | None = Field(default=None, index=True)
