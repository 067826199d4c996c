from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import Field

from waylark.models.base import EditableRecord, UserRecord


class TravelCredit(UserRecord, EditableRecord, table=True):
    __tablename__ = "travel_credits"

    airline_name: str
    amount: Decimal
    used_amount: Decimal = Decimal(0)
    currency: str
    code: str | None = None
    expires_on: date | None = None
    # The zone in which reminders arrive in the morning.
    timezone: str = "UTC"
    # The claim that produced the credit.
    alert_id: UUID | None = None
    remind_at: datetime | None = Field(default=None, index=True)

    @property
    def balance(self) -> Decimal:
        return self.amount - self.used_amount
