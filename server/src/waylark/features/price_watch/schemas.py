from datetime import datetime
from decimal import Decimal
from uuid import UUID

from waylark.core.field_types import Amount
from waylark.core.schemas import ApiInput, SyncRecord


class PriceWatchRecord(SyncRecord):
    booking_id: UUID
    plan_id: UUID


class PriceAlertRecord(SyncRecord):
    plan_id: UUID
    recoverable: Decimal
    currency: str
    created_at: datetime


class PriceAlertChanges(ApiInput):
    claimed_amount: Amount | None = None
