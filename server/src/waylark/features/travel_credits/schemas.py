from decimal import Decimal

from waylark.core.field_types import Amount
from waylark.core.schemas import ApiInput, SyncRecord


class TravelCreditRecord(SyncRecord):
    amount: Decimal
    currency: str


class TravelCreditChanges(ApiInput):
    amount: Amount | None = None
