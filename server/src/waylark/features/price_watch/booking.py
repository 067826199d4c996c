"""A booking as a whole: the legs that one user created under one `booking_id`."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from waylark.core.airports import find_airport
from waylark.integrations.price_feed import WatchedPlan
from waylark.models.plans import Plan, PlanType
from waylark.models.trips import Source

WATCHED_TYPES = frozenset({PlanType.FLIGHT, PlanType.HOTEL, PlanType.CAR})
MAX_LAYOVER_DURATION = timedelta(hours=24)
# A change to one of these makes it another product, with another price history.
PRODUCT_FIELDS = (
    "type",
    "date",
    "end_date",
    "traveler_count",
    "carrier_code",
    "flight_number",
    "dep_airport",
    "arr_airport",
    "fare_class",
    "property_name",
    "room_type",
    "rate_name",
    "company",
    "car_class",
    "pickup_location",
    "dropoff_location",
)


class BookingKey(NamedTuple):
    user_id: UUID
    booking_id: UUID

    @property
    def watch_id(self) -> UUID:
        return uuid5(self.user_id, str(self.booking_id))


@dataclass(frozen=True)
class Booking:
    # The confirmed legs in time order; never empty.
    legs: tuple[Plan, ...]
    # Zero and "" when no leg has a price.
    price_paid: Decimal
    currency: str
    # True when another leg was cancelled or deleted, which `price_paid` may still include.
    has_removed_legs: bool = False

    @property
    def first_leg(self) -> Plan:
        return self.legs[0]

    @property
    def starts_at(self) -> datetime:
        return self.first_leg.starts_at

    @property
    def is_suggestion(self) -> bool:
        is_from_assistant = all(leg.source is Source.ASSISTANT for leg in self.legs)
        return is_from_assistant and self._find_value("confirmation_code") is None

    @property
    def is_watchable(self) -> bool:
        is_watched_type = self.first_leg.type in WATCHED_TYPES
        return is_watched_type and self.price_paid > 0 and not self.is_suggestion

    @property
    def seller(self) -> str | None:
        seller: str | None = self._find_value("provider")
        return seller

    @property
    def fare_class(self) -> str | None:
        fare_class: str | None = self._find_value("fare_class")
        return fare_class

    @property
    def booked_at(self) -> datetime | None:
        booked_at: datetime | None = self._find_value("booked_at")
        return booked_at

    @property
    def traveler_count(self) -> int:
        return self._find_value("traveler_count") or 1

    @property
    def refundable(self) -> bool | None:
        """One non-refundable leg makes the whole booking non-refundable."""
        values = [leg.refundable for leg in self.legs if leg.refundable is not None]
        return all(values) if values else None

    @property
    def free_cancel_until(self) -> datetime | None:
        deadlines = (leg.free_cancel_until for leg in self.legs)
        return min(filter(None, deadlines), default=None)

    @property
    def direction_count(self) -> int:
        is_round_trip = self.first_leg.dep_airport == self.legs[-1].arr_airport
        return 2 if len(self.legs) > 1 and is_round_trip else 1

    @property
    def title(self) -> str:
        """The price covers every leg, so a booking with several is named after its destination."""
        if self.first_leg.type is not PlanType.FLIGHT or len(self.legs) == 1:
            return self.first_leg.title
        is_round_trip = self.direction_count == 2
        stay_duration, leg_before_stay = max(
            ((onward.starts_at - leg.ends_at, leg) for leg, onward in pairwise(self.legs)),
            key=lambda stay: stay[0],
        )
        has_stay = is_round_trip or stay_duration > MAX_LAYOVER_DURATION
        airport = find_airport((leg_before_stay if has_stay else self.legs[-1]).arr_airport or "")
        if airport is None:
            return self.first_leg.title
        return f"{'Round trip' if is_round_trip else 'Ticket'} to {airport.city}"

    def list_countries(self) -> list[str]:
        """Return the country of each known airport, in order of travel."""
        codes = (code for leg in self.legs for code in (leg.dep_airport, leg.arr_airport) if code)
        return [airport.country for code in codes if (airport := find_airport(code))]

    def calculate_fingerprint(self) -> str:
        values = [str(getattr(leg, name)) for leg in self.legs for name in PRODUCT_FIELDS]
        return hashlib.sha256(repr([self.currency, *values]).encode()).hexdigest()

    def build_watched_plan(self) -> WatchedPlan:
        return WatchedPlan(
            type=self.first_leg.type,
            legs=self.legs,
            seller=self.seller,
            fare_class=self.fare_class,
            traveler_count=self.traveler_count,
            currency=self.currency,
        )

    def _find_value(self, field_name: str) -> Any:
        return next(filter(None, (getattr(leg, field_name) for leg in self.legs)), None)


def build_booking(plans: list[Plan]) -> Booking | None:
    """Return None when none of `plans`, which share a booking key, is confirmed."""
    legs = sorted((plan for plan in plans if plan.is_active), key=lambda leg: leg.starts_at)
    if not legs:
        return None
    # The price moves only between the legs of one trip, so a removed leg can still hold it.
    for plan in (*legs, *plans):
        if plan.price_paid and plan.currency:
            return Booking(tuple(legs), plan.price_paid, plan.currency, len(legs) < len(plans))
    return Booking(tuple(legs), Decimal(0), "")
