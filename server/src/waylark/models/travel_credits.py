from decimal import Decimal

from waylark.models.base import UserRecord


class TravelCredit(UserRecord, table=True):
    __tablename__ = "travel_credits"

    amount: Decimal
    currency: str
