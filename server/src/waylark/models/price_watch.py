from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from waylark.models.base import EditableRecord, UserRecord, create_enum_type


class WatchStatus(StrEnum):
    OFF = "off"
    WATCHING = "watching"
    PAUSED = "paused"
    ENDED = "ended"


class AlertStatus(StrEnum):
    NEW = "new"
    VIEWED = "viewed"
    CLAIMED = "claimed"
    DISMISSED = "dismissed"
    DECLINED = "declined"
    EXPIRED = "expired"


class ClaimRoute(StrEnum):
    REFUND = "refund"
    CREDIT = "credit"
    REBOOK = "rebook"


class PriceWatch(UserRecord, table=True):
    """One booking of one user. Its row lock also guards the booking's alerts."""

    __tablename__ = "price_watches"

    booking_id: UUID
    # The booking's first leg. No foreign key: a watch outlives a purged plan.
    plan_id: UUID = Field(index=True)
    status: WatchStatus = Field(default=WatchStatus.OFF, sa_type=create_enum_type(WatchStatus))
    # Identifies what was booked. A quote for another fingerprint is for another product.
    fingerprint: str = ""
    free_cancel_until: datetime | None = None
    next_check_at: datetime | None = Field(default=None, index=True)
    checked_at: datetime | None = None
    # None when the last check found no exact match.
    current_price: Decimal | None = None
    currency: str | None = None
    # The price paid, less the amounts claimed.
    baseline_price: Decimal | None = None
    no_claim_reason: str | None = None
    history: list[dict[str, str]] = Field(default_factory=list, sa_type=JSONB)
    latest_alert_id: UUID | None = None


class PriceCheck(SQLModel, table=True):
    """One quote from the feed, kept until its watch ends."""

    __tablename__ = "price_checks"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    watch_id: UUID = Field(foreign_key="price_watches.id", ondelete="CASCADE", index=True)
    checked_at: datetime
    price: Decimal
    currency: str
    matched_exactly: bool


class PriceAlert(UserRecord, EditableRecord, table=True):
    __tablename__ = "price_alerts"

    watch_id: UUID = Field(foreign_key="price_watches.id", ondelete="CASCADE", index=True)
    # Copied from the booking, so that a claim stays readable after its plan is deleted.
    plan_id: UUID
    trip_id: UUID
    title: str
    timezone: str
    price_paid: Decimal

    currency: str
    original_price: Decimal
    new_price: Decimal
    # The price that the traveler was told of, from which the repeat rule counts.
    notified_price: Decimal
    checked_at: datetime
    fee: Decimal | None = None
    recoverable: Decimal
    is_estimate: bool
    route: ClaimRoute = Field(sa_type=create_enum_type(ClaimRoute))
    steps: list[str] = Field(sa_type=JSONB)
    note: str | None = None
    provider_name: str | None = None
    provider_url: str | None = None
    credit_validity_months: int | None = None
    rules_reviewed_on: date | None = None
    expires_at: datetime

    status: AlertStatus = Field(default=AlertStatus.NEW, sa_type=create_enum_type(AlertStatus))
    was_viewed: bool = False
    replaced_by_id: UUID | None = None
    claimed_amount: Decimal | None = None
    resolved_at: datetime | None = None

    @property
    def is_open(self) -> bool:
        return self.status in (AlertStatus.NEW, AlertStatus.VIEWED)


class CancellationReminder(SQLModel, table=True):
    """A reminder that is not sent yet. It is compared with the booking again when it is due."""

    __tablename__ = "cancellation_reminders"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    booking_id: UUID = Field(primary_key=True)
    free_cancel_until: datetime = Field(primary_key=True)
    remind_at: datetime = Field(index=True)


class LocalReminder(SQLModel, table=True):
    """A reminder that a device shows by itself, and therefore gets no push for."""

    __tablename__ = "local_reminders"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    booking_id: UUID = Field(primary_key=True)
    free_cancel_until: datetime = Field(primary_key=True)


class DoubleBooking(SQLModel, table=True):
    """Two overlapping plans. The row outlives a dismissed notice, which is then not repeated."""

    __tablename__ = "double_bookings"

    first_plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", primary_key=True)
    second_plan_id: UUID = Field(
        foreign_key="plans.id", ondelete="CASCADE", primary_key=True, index=True
    )
    notice_id: UUID
