"""Chooses how a saving on a booking can be claimed now: refund, then credit, then rebooking."""

from dataclasses import replace
from datetime import datetime, timedelta

from waylark.core.airlines import find_airline
from waylark.features.price_watch.booking import Booking
from waylark.features.price_watch.claim_options import (
    ClaimOption,
    NoClaim,
    Seller,
    add_caveat,
    apply_fee,
    build_free_cancellation,
    find_grace_option,
    identify_seller,
    matches_any,
)
from waylark.features.price_watch.names import split_words
from waylark.features.price_watch.providers.schemas import Provider, StepsKey
from waylark.features.price_watch.providers.table import find_airline_rules, find_provider
from waylark.models.plans import PlanType
from waylark.models.price_watch import ClaimRoute

NON_REFUNDABLE_RATES = ("non refundable", "nonrefundable", "no refund", "advance purchase")


def choose_claim_option(booking: Booking, now: datetime) -> ClaimOption | NoClaim:
    match booking.first_leg.type:
        case PlanType.FLIGHT:
            option = choose_flight_option(booking, now)
            if isinstance(option, ClaimOption) and booking.has_removed_legs:
                caveat = (
                    "Part of this booking is gone. Check that the price you paid is up to date."
                )
                return add_caveat(option, caveat)
            return option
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
        return add_caveat(option, f"This doesn’t apply to {airline.excluded_fares[0]} fares.")
    return option


def is_fare_brand_known(booking: Booking) -> bool:
    """A booking class ("V") or a bare cabin ("Economy (V)") can be a basic fare too."""
    words = (word for word in split_words(booking.fare_class) if len(word) > 1)
    return any(word not in ("economy", "coach", "class") for word in words)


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
