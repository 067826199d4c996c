from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from pydantic import ValidationError

from waylark.features.price_watch.booking import Booking
from waylark.features.price_watch.claim_options import NoClaim
from waylark.features.price_watch.claim_routes import choose_claim_option
from waylark.features.price_watch.providers.schemas import Fee, RuleTable
from waylark.features.price_watch.providers.table import (
    find_provider,
    load_rule_table,
    render_steps,
)
from waylark.models.plans import Plan, PlanType

NOW = datetime(2027, 4, 1, 12, tzinfo=UTC)
START = NOW + timedelta(days=30)
AN_HOUR_AGO = NOW - timedelta(hours=1)
TOMORROW = NOW + timedelta(days=1)
FLIGHT = {"carrier_code": "DL", "dep_airport": "BOS", "arr_airport": "ORD", "fare_class": "Main"}
EUROPEAN_ROUTE = {"dep_airport": "FRA", "arr_airport": "LIS"}


def choose_option(plan_type, currency="USD", **fields):
    leg = Plan(**{"type": plan_type, "title": "Booking", "starts_at": START} | fields)
    return choose_claim_option(Booking((leg,), Decimal(300), currency), NOW)


def choose_flight(**fields):
    return choose_option(PlanType.FLIGHT, **FLIGHT | fields)


def choose_stay(**fields):
    return choose_option(PlanType.HOTEL, **fields)


def choose_car(**fields):
    return choose_option(PlanType.CAR, **fields)


@pytest.mark.parametrize(
    ("fields", "route"),
    [
        ({"refundable": True}, "refund"),
        ({"refundable": True, "free_cancel_until": AN_HOUR_AGO}, "credit"),
        ({"free_cancel_until": TOMORROW}, "credit"),
        ({"carrier_code": "LH", "free_cancel_until": TOMORROW}, "rebook"),
        ({"carrier_code": "WN", "fare_class": "Choice Extra"}, "refund"),
        ({"booked_at": AN_HOUR_AGO, "refundable": False}, "refund"),
        ({"booked_at": AN_HOUR_AGO, "provider": "Expedia"}, "credit"),
        ({"booked_at": AN_HOUR_AGO, "starts_at": NOW + timedelta(days=6)}, "credit"),
        ({"booked_at": AN_HOUR_AGO, "carrier_code": "BA", **EUROPEAN_ROUTE}, "refund"),
        ({"carrier_code": "AF", "provider": "Delta Air Lines"}, "credit"),
    ],
)
def test_flight_route(fields, route):
    assert choose_flight(**fields).route == route


@pytest.mark.parametrize(
    "fields",
    [
        {"carrier_code": "UA", "fare_class": "BASIC ECONOMY (N)"},
        {"carrier_code": "AS", "fare_class": "Saver"},
        {"carrier_code": "FR", "booked_at": AN_HOUR_AGO},
        {"carrier_code": "LH", "booked_at": AN_HOUR_AGO, **EUROPEAN_ROUTE},
        {"carrier_code": "WN", "fare_class": "Basic", "booked_at": NOW - timedelta(days=181)},
    ],
)
def test_flight_with_nothing_to_recover(fields):
    assert isinstance(choose_flight(**fields), NoClaim)


@pytest.mark.parametrize(
    "fields",
    [
        {"fare_class": None},
        {"fare_class": "Economy (V)"},
        {"fare_class": "Main Basic"},
        {"provider": "Expedia"},
        {"carrier_code": "AA", "provider": "American Express Travel"},
        {"dep_airport": "LIS"},
        {"carrier_code": "F9"},
    ],
)
def test_unknown_or_unverified_fact_makes_the_amount_an_upper_bound(fields):
    assert choose_flight(**fields).is_estimate


def test_unverified_refusal_is_not_stated_as_a_fact():
    assert "isn’t known to" in choose_flight(carrier_code="LH").reason


def test_unknown_fare_names_the_excluded_brand():
    assert choose_flight(fare_class=None).note == "This doesn’t apply to Basic fares."


def test_fee_counts_each_traveler():
    assert choose_flight(carrier_code="B6", fare_class="Blue Basic", traveler_count=3).fee == 300


def test_fee_counts_both_directions_of_a_round_trip():
    fields = FLIGHT | {"type": PlanType.FLIGHT, "carrier_code": "F9", "fare_class": "Basic"}
    outbound = Plan(**fields, starts_at=START)
    inbound = Plan(**fields | {"dep_airport": "ORD", "arr_airport": "BOS"})

    assert choose_claim_option(Booking((outbound, inbound), Decimal(600), "USD"), NOW).fee == 198


def test_fee_in_another_currency_is_unknown():
    option = choose_flight(carrier_code="B6", fare_class="Blue Basic", currency="CAD")

    assert (option.fee, option.is_estimate) == (None, True)


def test_agency_ticket_links_to_the_agency():
    assert choose_flight(provider="expedia.com").seller.rules.url.startswith("https://www.expedia")


@pytest.mark.parametrize("choose", [choose_stay, choose_car])
def test_stays_and_cars_book_first_and_cancel_afterwards(choose):
    steps = " ".join(render_steps(choose(refundable=True).steps, "Expedia"))

    assert steps.index("Book again") < steps.index("cancel the old booking")


def test_holiday_rental_asks_the_host_first():
    option = choose_stay(provider="Airbnb", free_cancel_until=TOMORROW)

    assert render_steps(option.steps, "Airbnb")[0].startswith("Message your host on Airbnb")


def test_stay_with_unknown_terms_is_an_upper_bound_with_a_warning():
    option = choose_stay(property_name="Hilton Lisbon")

    assert (option.route, option.is_estimate, option.seller.name) == ("rebook", True, "Hilton")
    assert "cancellation deadline" in option.note


@pytest.mark.parametrize(
    "fields",
    [{"rate_name": "Non-Refundable"}, {"refundable": True, "free_cancel_until": AN_HOUR_AGO}],
)
def test_stay_with_nothing_to_recover(fields):
    assert isinstance(choose_stay(**fields), NoClaim)


@pytest.mark.parametrize(("hours_ahead", "fee", "valid_hours"), [(72, 50, 48), (10, 150, 10)])
def test_prepaid_car_fee_depends_on_the_time_left(hours_ahead, fee, valid_hours):
    starts_at = NOW + timedelta(hours=hours_ahead)

    option = choose_car(company="Avis", refundable=False, starts_at=starts_at)

    assert (option.fee, option.deadline) == (fee, NOW + timedelta(hours=valid_hours))


def test_prepaid_car_from_an_agency_has_nothing_to_recover():
    assert isinstance(choose_car(company="Avis", provider="Priceline", refundable=False), NoClaim)


@pytest.mark.parametrize(
    ("text", "name"),
    [("BOOKING.COM B.V.", "Booking.com"), ("Le Meridien Etoile", "Marriott"), ("Tribisa", None)],
)
def test_provider_is_found_by_whole_words(text, name):
    provider = find_provider(text, "booking_site", "hotel_chain")

    assert (provider and provider.name) == name


def test_rule_table_refuses_a_duplicate_provider():
    table = load_rule_table()

    with pytest.raises(ValidationError, match="occur twice"):
        RuleTable(providers=(*table.providers, table.providers[0]), steps=table.steps)


def test_rule_table_refuses_a_fee_without_a_currency():
    with pytest.raises(ValidationError, match="needs a currency"):
        Fee(amount=50)
