from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from waylark.core.field_types import Amount, Instant
from waylark.core.schemas import ApiInput, ApiModel, SyncRecord
from waylark.models.price_watch import AlertStatus, ClaimRoute, WatchStatus


class PricePoint(ApiModel):
    date: date
    price: Decimal


class PriceWatchRecord(SyncRecord):
    booking_id: UUID
    plan_id: UUID
    status: WatchStatus
    checked_at: datetime | None = None
    current_price: Decimal | None = Field(None, description="Absent without an exact match")
    baseline_price: Decimal | None = Field(None, description="The price paid, less claims")
    currency: str | None = None
    no_claim_reason: str | None = None
    latest_alert_id: UUID | None = None
    history: list[PricePoint]


class PriceAlertRecord(SyncRecord):
    plan_id: UUID
    trip_id: UUID
    title: str
    timezone: str
    currency: str
    price_paid: Decimal
    original_price: Decimal = Field(description="The price paid, less earlier claims")
    new_price: Decimal
    checked_at: datetime
    fee: Decimal | None = Field(None, description="Absent when the fee is unknown")
    recoverable: Decimal
    is_estimate: bool = Field(description="True when `recoverable` is an upper bound")
    route: ClaimRoute
    steps: list[str]
    note: str | None = None
    provider_name: str | None = None
    provider_url: str | None = None
    credit_validity_months: int | None = None
    rules_reviewed_on: date | None = None
    expires_at: datetime
    status: AlertStatus
    replaced_by_id: UUID | None = None
    claimed_amount: Decimal | None = None
    resolved_at: datetime | None = None
    created_at: datetime


class PriceAlertChanges(ApiInput):
    status: Literal["viewed", "claimed", "dismissed", "declined"]
    claimed_amount: Amount | None = None
    resolved_at: Instant | None = Field(
        None, description="An explicit null with the status `viewed` undoes a resolution"
    )
