from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waylark.core.field_types import Instant, LocalTime, constrain_text
from waylark.core.schemas import ApiInput, ApiModel, SyncRecord
from waylark.models.flights import FlightEventKind, FlightPhase

ActivityTone = Literal["neutral", "success", "danger"]


class AffectedPlan(ApiModel):
    plan_id: UUID
    starts_at: datetime = Field(description="The plan's start when the risk was assessed")
    margin_minutes: int | None = Field(
        None, description="From landing to the start; null after a cancellation or diversion"
    )


class RefundRule(StrEnum):
    US_DOT = "us_dot"
    EU261 = "eu261"
    UK261 = "uk261"


class RefundReason(StrEnum):
    CANCELLATION = "cancellation"
    LATE_ARRIVAL = "late_arrival"
    EARLY_DEPARTURE = "early_departure"


class RefundNotice(ApiModel):
    rule: RefundRule
    reason: RefundReason
    threshold_hours: int | None = None
    amount: str | None = Field(None, description="Compensation per traveler; null for a refund")
    currency: str | None = None


class LiveActivityEnd(ApiModel):
    airport: str
    time_ms: int | None = None
    utc_offset_minutes: int
    note: str
    tone: ActivityTone


class LiveActivityStage(ApiModel):
    label: str
    summary: str = Field(description="One or two words, for a surface without a countdown")
    tone: ActivityTone
    until_ms: int | None = Field(None, description="When the next stage takes over")
    has_countdown: bool = False
    gate: str | None = None
    is_airborne: bool = False
    is_arrival: bool = False


class LiveActivityContent(ApiModel):
    """The widget's props. It shows the first stage that has not expired."""

    plan_id: UUID
    flight: str
    caption: str
    departure: LiveActivityEnd
    arrival: LiveActivityEnd
    stages: list[LiveActivityStage]
    starts_at_ms: int
    ends_at_ms: int
    has_boarded: bool
    is_finished: bool = Field(description="Landed or cancelled, so another leg takes precedence")


class FlightStatusRecord(SyncRecord):
    plan_id: UUID
    status: FlightPhase | None = Field(None, description="Null while the feed has no data")
    sched_dep: datetime | None = None
    est_dep: datetime | None = None
    sched_arr: datetime | None = None
    est_arr: datetime | None = None
    terminal: str | None = None
    gate: str | None = None
    previous_gate: str | None = None
    arr_terminal: str | None = None
    arr_gate: str | None = None
    arr_airport: str | None = None
    is_diverted: bool
    checked_at: datetime | None = None
    stale_at: datetime | None = None
    delay_risk_pct: int | None = None
    delay_risk_reason: str | None = None
    connection_plan_id: UUID | None = None
    affected_plans: list[AffectedPlan]
    refund_notices: list[RefundNotice]
    live_activity: LiveActivityContent | None = None


class FlightEventRecord(SyncRecord):
    plan_id: UUID
    kind: FlightEventKind
    old_value: str | None = None
    new_value: str
    title: str
    body: str = Field(description="When `localTime` is set, it replaces the first `{time}`")
    local_time: LocalTime | None = None
    is_recovery: bool
    at: datetime
    read_at: datetime | None = None


class FlightEventChanges(ApiInput):
    read_at: Instant | None = None


class LiveActivityToken(ApiInput):
    token: Annotated[str, constrain_text(512, min_length=1)]
