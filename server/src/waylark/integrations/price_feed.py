from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol

from waylark.models.plans import Plan


@dataclass(frozen=True)
class PriceQuote:
    price: Decimal
    currency: str
    matched_exactly: bool


class PriceFeed(Protocol):
    def check(self, plan: Plan) -> PriceQuote | None:
        """Return the current total for the booking, or None when the feed has no price."""
