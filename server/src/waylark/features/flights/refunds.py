"""The passenger-rights thresholds that a disruption crosses: 14 CFR 260, EU261 and UK261."""

from dataclasses import dataclass
from datetime import timedelta

from waylark.core.airlines import find_airline
from waylark.core.airports import US_COUNTRIES, calculate_distance_km, find_airport
from waylark.features.flights.flight_view import FlightView
from waylark.features.flights.schemas import RefundNotice, RefundReason, RefundRule
from waylark.models.flights import FlightPhase

# The EU with its outermost regions, and Iceland, Norway and Switzerland, which apply EU261.
EU_COUNTRIES = frozenset(
    {"AT", "BE", "BG", "CY", "CZ", "DE", "DK", "EE", "ES", "FI", "FR", "GR", "HR", "HU"}
    | {"IE", "IT", "LT", "LU", "LV", "MT", "NL", "PL", "PT", "RO", "SE", "SI", "SK"}
    | {"GF", "GP", "MF", "MQ", "RE", "YT", "IS", "NO", "CH"}
)
UK_COUNTRY = "GB"

US_DOMESTIC_HOURS = 3
US_INTERNATIONAL_HOURS = 6
COMPENSATION_HOURS = 3
FULL_LONG_HAUL_DELAY = timedelta(hours=4)
# A change announced at least this early earns no compensation.
NOTICE_PERIOD = timedelta(days=14)
SHORT_HAUL_KM = 1500
MEDIUM_HAUL_KM = 3500
# Short, medium and long haul. Long haul is halved when the arrival is under 4 hours late.
COMPENSATION = {
    RefundRule.EU261: ("EUR", (250, 400, 600)),
    RefundRule.UK261: ("GBP", (220, 350, 520)),
}


@dataclass(frozen=True)
class Route:
    origin_country: str
    destination_country: str
    carrier_country: str | None
    distance_km: float


def find_refund_notices(view: FlightView) -> list[RefundNotice]:
    origin = find_airport(view.flight.dep_airport)
    destination = find_airport(view.arrival.airport_code or "")
    # After a diversion, the time at which the traveler reaches the destination is unknown.
    if origin is None or destination is None or view.phase is None or view.is_diverted:
        return []
    airline = find_airline(view.flight.carrier_code)
    route = Route(
        origin.country,
        destination.country,
        airline.country if airline else None,
        calculate_distance_km(origin, destination),
    )
    notices = [find_compensation(view, route, rule) for rule in list_european_rules(route)]
    return [notice for notice in (*notices, find_us_refund(view, route)) if notice]


def find_us_refund(view: FlightView, route: Route) -> RefundNotice | None:
    """The refund is for a traveler who declines the flight, so it ends at takeoff."""
    countries = {route.origin_country, route.destination_country}
    if countries.isdisjoint(US_COUNTRIES) or view.has_departed:
        return None
    if view.phase is FlightPhase.CANCELLED:
        return RefundNotice(rule=RefundRule.US_DOT, reason=RefundReason.CANCELLATION)
    hours = US_DOMESTIC_HOURS if countries <= US_COUNTRIES else US_INTERNATIONAL_HOURS
    if view.arrival.shift >= timedelta(hours=hours):
        reason = RefundReason.LATE_ARRIVAL
    elif -view.departure.shift >= timedelta(hours=hours):
        reason = RefundReason.EARLY_DEPARTURE
    else:
        return None
    return RefundNotice(rule=RefundRule.US_DOT, reason=reason, threshold_hours=hours)


def list_european_rules(route: Route) -> list[RefundRule]:
    is_eu_carrier = route.carrier_country in EU_COUNTRIES
    is_uk_carrier = route.carrier_country == UK_COUNTRY
    arrives_in_eu = route.destination_country in EU_COUNTRIES
    rules = []
    if route.origin_country in EU_COUNTRIES or (arrives_in_eu and is_eu_carrier):
        rules.append(RefundRule.EU261)
    if (
        route.origin_country == UK_COUNTRY
        or (route.destination_country == UK_COUNTRY and (is_uk_carrier or is_eu_carrier))
        or (arrives_in_eu and is_uk_carrier)
    ):
        rules.append(RefundRule.UK261)
    return rules


def find_compensation(view: FlightView, route: Route, rule: RefundRule) -> RefundNotice | None:
    announced_at = view.flight.announced_at
    is_short_notice = announced_at is None or view.plan.starts_at - announced_at < NOTICE_PERIOD
    currency, amounts = COMPENSATION[rule]
    band_index = get_distance_band_index(route, rule)
    amount = amounts[band_index]
    if view.phase is FlightPhase.CANCELLED:
        notice = RefundNotice(rule=rule, reason=RefundReason.CANCELLATION)
        if is_short_notice:
            notice.amount, notice.currency = str(amount), currency
        return notice

    lateness = view.arrival.delay
    if is_short_notice:
        lateness = max(lateness, view.arrival.shift)
    if lateness < timedelta(hours=COMPENSATION_HOURS):
        return None
    is_reduced = amount == max(amounts) and lateness < FULL_LONG_HAUL_DELAY
    return RefundNotice(
        rule=rule,
        reason=RefundReason.LATE_ARRIVAL,
        threshold_hours=COMPENSATION_HOURS,
        amount=str(amount // 2 if is_reduced else amount),
        currency=currency,
    )


def get_distance_band_index(route: Route, rule: RefundRule) -> int:
    if route.distance_km <= SHORT_HAUL_KM:
        return 0
    is_within_eu = {route.origin_country, route.destination_country} <= EU_COUNTRIES
    if route.distance_km <= MEDIUM_HAUL_KM or (rule is RefundRule.EU261 and is_within_eu):
        return 1
    return 2
