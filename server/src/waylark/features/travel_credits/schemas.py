from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from waylark.core.field_types import (
    Amount,
    CurrencyCode,
    Instant,
    LocalDate,
    ShortText,
    Timezone,
    constrain_text,
)
from waylark.core.schemas import ApiInput, SyncRecord


class TravelCreditRecord(SyncRecord):
    airline_name: str
    amount: Decimal
    used_amount: Decimal
    currency: str
    code: str | None = None
    expires_on: date | None = None
    timezone: str
    alert_id: UUID | None = None
    created_at: datetime


class TravelCreditChanges(ApiInput):
    """The fields to set. A new credit needs `airlineName`, `amount` and `currency`."""

    airline_name: Annotated[str, constrain_text(200, min_length=1)] | None = None
    amount: Amount | None = None
    used_amount: Amount | None = None
    currency: CurrencyCode | None = None
    code: ShortText | None = None
    expires_on: LocalDate | None = None
    timezone: Timezone | None = None
    alert_id: UUID | None = None
    deleted_at: Instant | None = None
