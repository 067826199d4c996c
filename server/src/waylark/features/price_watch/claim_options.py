"""A way to claim a saving, and the provider terms that all booking types share."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal

from waylark.core.airports import US_COUNTRIES
from waylark.features.price_watch.booking import Booking
from waylark.features.price_watch.names import contains_phrase
from waylark.features.price_watch.providers.schemas import Fee, Provider, StepsKey
from waylark.features.price_watch.providers.table import find_provider
from waylark.models.price_watch import ClaimRoute

GRACE_PERIOD = timedelta(hours=24)
# Agencies whose names contain a provider's name.
AGENCY_NAMES = ("American Express", "Delta Vacations", "United Vacations")


@dataclass(frozen=True)
class Seller:
    """The company that the traveler deals with."""

    name: str | None
    # None for a seller outside the rule table.
    rules: Provider | None
    # True when the seller is the airline, hotel or car firm itself.
    is_direct: bool


@dataclass(frozen=True)
class ClaimOption:
    route: ClaimRoute
    steps: StepsKey
    seller: Seller
    deadline: datetime
    # None when the fee is unknown.
    fee: Decimal | None = Decimal(0)
    is_estimate: bool = False
    note: str | None = None
    credit_validity_months: int | None = None


@dataclass(frozen=True)
class NoClaim:
    # Shown to the traveler.
    reason: str


def identify_seller(
    booking: Booking, operator: Provider | None, operator_name: str | None, *operator_kinds: str
) -> Seller:
    """A booking that names no seller counts as bought from its operator."""
    name = booking.seller
    if name is None:
        return Seller(operator.name if operator else operator_name, operator, is_direct=True)
    if matches_any(name, AGENCY_NAMES):
        return Seller(name, None, is_direct=False)
    if rules := find_provider(name, "booking_site", *operator_kinds):
        return Seller(rules.name, rules, is_direct=rules.kind != "booking_site")
    return Seller(name, None, is_direct=False)


def build_free_cancellation(booking: Booking, seller: Seller, steps: StepsKey) -> ClaimOption:
    deadline = min(booking.starts_at, booking.free_cancel_until or booking.starts_at)
    is_estimate = seller.rules is None
    return ClaimOption(ClaimRoute.REFUND, steps, seller, deadline, is_estimate=is_estimate)


def find_grace_option(booking: Booking, option: ClaimOption, now: datetime) -> ClaimOption | None:
    """Return `option` with the deadline and fee of the seller's 24-hour window, if it is open."""
    grace_period = option.seller.rules.grace_period if option.seller.rules else None
    if grace_period is None or booking.booked_at is None:
        return None
    deadline = min(
        booking.booked_at + GRACE_PERIOD,
        booking.starts_at - timedelta(hours=grace_period.min_hours_before_start),
        booking.free_cancel_until or booking.starts_at,
    )
    if (
        now >= deadline
        or booking.starts_at - booking.booked_at < timedelta(hours=grace_period.min_advance_hours)
        or (grace_period.is_us_only and US_COUNTRIES.isdisjoint(booking.list_countries()))
    ):
        return None
    option = replace(
        option,
        deadline=deadline,
        is_estimate=option.is_estimate or booking.seller is None,
        note=f"This works for 24 hours after you book directly with {option.seller.name}.",
    )
    return apply_fee(option, grace_period.fees, booking, now)


def apply_fee(
    option: ClaimOption, tiers: Iterable[Fee], booking: Booking, now: datetime
) -> ClaimOption:
    countries = booking.list_countries()
    for tier in tiers:
        deadline = booking.starts_at - timedelta(hours=tier.min_hours_before_start)
        if (
            now >= deadline
            # Amounts are never converted, so a fee in another currency is unknown.
            or (tier.amount and tier.currency != booking.currency)
            or (tier.origin_countries and tier.origin_countries.isdisjoint(countries[:1]))
            or (tier.countries and not tier.countries.issuperset(countries))
        ):
            continue
        unit_counts = {
            "booking": 1,
            "traveler": booking.traveler_count,
            "traveler_and_direction": booking.traveler_count * booking.direction_count,
        }
        return replace(
            option,
            fee=tier.amount * unit_counts[tier.unit],
            deadline=min(option.deadline, deadline),
            is_estimate=option.is_estimate or not tier.is_exact,
        )
    return replace(option, fee=None, is_estimate=True)


def add_caveat(option: ClaimOption, caveat: str) -> ClaimOption:
    return replace(option, is_estimate=True, note=f"{caveat} {option.note or ''}".strip())


def matches_any(text: str | None, phrases: Iterable[str]) -> bool:
    return any(contains_phrase(text, phrase) for phrase in phrases)
