from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol

from waylark.models.plans import Plan, PlanType


@dataclass(frozen=True)
class WatchedPlan:
    """A whole booking, as the feed must price it."""

    type: PlanType
    # The confirmed legs in time order. A stay or a car has one.
    legs: tuple[Plan, ...]
    seller: str | None
    fare_class: str | None
    traveler_count: int
    currency: str


@dataclass(frozen=True)
class PriceQuote:
    # The total for all legs and travelers, with taxes and fees.
    price: Decimal
    currency: str
    # True for the same flights and fare brand, the same room and rate, or the same car class.
    matched_exactly: bool


class PriceFeed(Protocol):
    def check(self, plan: WatchedPlan) -> PriceQuote | None:
        """Return the seller's current total, or None when the booking is not on sale.

        Raise when the source cannot be reached. Several threads call this at once.
        """
