"""Chooses how a saving on a booking can be claimed now: refund, then credit, then rebooking."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal

from waylark.core.airlines import find_airline
from waylark.features.price_watch.booking import Booking
from waylark.features.price_watch.names import contains_phrase, split_words
from waylark.features.price_watch.providers.schemas import Fee, Provider, StepsKey
from waylark.features.price_watch.providers.table import find_airline_rules, find_provider
from waylark.models.plans import PlanType
from waylark.models.price_watch import ClaimRoute

GRACE_PERIOD = timedelta(hours=24)
US_COUNTRIES = frozenset({"US", "PR", "VI", "GU", "AS", "MP"})
NON_REFUNDABLE_RATES = ("non refundable", "nonrefundable", "no refund", "advance purchase")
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


def choose_claim_option(booking: Booking, now: datetime) -> ClaimOption | NoClaim:
    match booking.first_leg.type:
        case PlanType.FLIGHT:
            return choose_flight_option(booking, now)
        case PlanType.HOTEL:
            return choose_stay_option(booking, now)
        case _:
            return choose_car_option(booking, now)


def choose_flight_option(booking: Booking, now: datetime) -> ClaimOption | NoClaim:
    carrier_code = booking.first_leg.carrier_code or ""
    carrier = find_airline(carrier_code)
    seller = identify_seller(
        booking, find_airline_rules(carrier_code), carrier.name if carrier else None, "airline"
    )
    # An airline that sells a partner's flight applies its own rules.
    airline = seller.rules if seller.is_direct else find_airline_rules(carrier_code)

    option = build_free_cancellation(booking, seller, StepsKey.CANCEL_FOR_REFUND)
    is_window_open = now < option.deadline
    if booking.refundable and is_window_open:
        return option
    if grace_option := find_grace_option(booking, option, now):
        return grace_option
    has_refundable_fare = airline and matches_any(booking.fare_class, airline.refundable_fares)
    if has_refundable_fare and booking.refundable is None and is_window_open:
        return replace(option, is_estimate=True)

    credit_option = choose_credit_option(booking, airline, seller, now)
    has_window = booking.free_cancel_until is not None and is_window_open
    if has_window and (airline is None or isinstance(credit_option, NoClaim)):
        return replace(option, route=ClaimRoute.REBOOK)
    return credit_option


def choose_credit_option(
    booking: Booking, airline: Provider | None, seller: Seller, now: datetime
) -> ClaimOption | NoClaim:
    generic_option = ClaimOption(
        ClaimRoute.CREDIT, StepsKey.ASK_SELLER, seller, booking.starts_at, None, is_estimate=True
    )
    if airline is None:
        note = "We don’t have this airline’s rules, so it may charge a fee or say no."
        return replace(generic_option, note=note)
    if airline.credit is None:
        verb = "doesn’t" if airline.is_verified else "isn’t known to"
        return NoClaim(f"{airline.name} {verb} pay back the difference when a fare drops.")

    is_excluded = matches_any(booking.fare_class, airline.excluded_fares)
    policy = airline.excluded_fare_credit if is_excluded else airline.credit
    deadline = booking.starts_at
    if policy and policy.max_booking_age_days and booking.booked_at:
        deadline = min(deadline, booking.booked_at + timedelta(days=policy.max_booking_age_days))
    if policy is None or deadline <= now:
        return NoClaim(f"{airline.name} doesn’t pay back the difference on this fare.")

    option = ClaimOption(
        ClaimRoute.CREDIT,
        policy.steps,
        seller,
        deadline,
        is_estimate=not airline.is_verified,
        note=policy.note,
        credit_validity_months=policy.validity_months,
    )
    option = apply_fee(option, policy.fees, booking, now)
    if not seller.is_direct:
        note = f"{seller.name} sold this ticket, and may add a fee of its own."
        return replace(option, steps=StepsKey.ASK_SELLER, is_estimate=True, note=note)
    if not is_fare_brand_known(booking) and airline.excluded_fares:
        caveat = f"This doesn’t apply to {airline.excluded_fares[0]} fares."
        return replace(option, is_estimate=True, note=f"{caveat} {policy.note or ''}".strip())
    return option


def choose_stay_option(booking: Booking, now: datetime) -> ClaimOption | NoClaim:
    stay = booking.first_leg
    name = stay.property_name or stay.title
    kinds = ("hotel_chain", "rental_platform")
    seller = identify_seller(booking, find_provider(name, *kinds), name, *kinds)
    is_rental = seller.rules is not None and seller.rules.kind == "rental_platform"
    steps = StepsKey.ASK_HOST if is_rental else StepsKey.BOOK_THEN_CANCEL
    option = build_free_cancellation(booking, seller, steps)
    option = replace(option, is_estimate=option.is_estimate or is_rental)
    return choose_rebooking_option(booking, option, now)


def choose_car_option(booking: Booking, now: datetime) -> ClaimOption | NoClaim:
    name = booking.first_leg.company
    seller = identify_seller(booking, find_provider(name, "car_firm"), name, "car_firm")
    option = build_free_cancellation(booking, seller, StepsKey.BOOK_THEN_CANCEL)
    free_option = choose_rebooking_option(booking, option, now)
    if isinstance(free_option, ClaimOption) or not (seller.is_direct and seller.rules):
        return free_option
    paid_option = ClaimOption(
        ClaimRoute.REBOOK, StepsKey.BOOK_THEN_CANCEL_WITH_FEE, seller, booking.starts_at
    )
    return apply_fee(paid_option, seller.rules.prepaid_fees, booking, now)


def choose_rebooking_option(
    booking: Booking, option: ClaimOption, now: datetime
) -> ClaimOption | NoClaim:
    """Narrow `option`, a free cancellation of a stay or car, to what the booking's terms allow."""
    has_deadline = booking.free_cancel_until is not None
    is_non_refundable = booking.refundable is False or (
        booking.refundable is None
        and matches_any(booking.first_leg.rate_name, NON_REFUNDABLE_RATES)
    )
    if now >= option.deadline or (is_non_refundable and not has_deadline):
        reason = (
            "Free cancellation has ended, so rebooking would cost more than it saves."
            if has_deadline
            else "This booking is non-refundable, so a lower price can’t be claimed."
        )
        return find_grace_option(booking, option, now) or NoClaim(reason)

    route = ClaimRoute.REFUND if booking.refundable else ClaimRoute.REBOOK
    if has_deadline:
        return replace(option, route=route)
    note = "We don’t know your cancellation deadline. Check it before you book again."
    fee = option.fee if booking.refundable else None
    return replace(option, route=route, fee=fee, is_estimate=True, note=note)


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


def is_fare_brand_known(booking: Booking) -> bool:
    """A booking class ("V") or a bare cabin ("Economy (V)") can be a basic fare too."""
    words = (word for word in split_words(booking.fare_class) if len(word) > 1)
    return any(word not in ("economy", "coach", "class") for word in words)


def matches_any(text: str | None, phrases: Iterable[str]) -> bool:
    return any(contains_phrase(text, phrase) for phrase in phrases)
