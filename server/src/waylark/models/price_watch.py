from datetime import datetime
from decimal import Decimal
from uuid import UUID

from waylark.models.base import UserRecord


class PriceWatch(UserRecord, table=True):
    __tablename__ = "price_watches"

    booking_id: UUID
    plan_id: UUID


class PriceAlert(UserRecord, table=True):
    __tablename__ = "price_alerts"

    plan_id: UUID
    recoverable: Decimal
    currency: str
    created_at: datetime
