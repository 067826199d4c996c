"""Converts schema.org reservations to plans. Senders' markup is often malformed or incomplete."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time

from waylark.core.airports import find_airport
from waylark.features.email_parsing.entities.flight_numbers import IATA_CODES_BY_ICAO
from waylark.features.email_parsing.entities.prices import AMOUNT, parse_amount
from waylark.features.email_parsing.message.normalization import normalize_line
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.structured.markup import JsonObject

PLAN_TYPES: dict[str, PlanTypeName] = {
    "FlightReservation": "flight",
    "LodgingReservation": "hotel",
    "RentalCarReservation": "car",
    "TrainReservation": "train",
    "FoodEstablishmentReservation": "restaurant",
    "EventReservation": "activity",
}
# For each field, the property paths that senders use for it.
COMMON_PATHS = {
    "confirmation_code": "reservationNumber reservationId",
    "provider": "broker bookingAgent",
    "seat": "airplaneSeat reservedTicket.ticketedSeat.seatNumber",
    "phone_number": "reservationFor.telephone pickupLocation.telephone",
}
TEXT_PATHS: dict[PlanTypeName, dict[str, str]] = {
    "flight": {"fare_class": "airplaneSeatClass reservedTicket.ticketedSeat.seatingType"},
    "hotel": {"property_name": "reservationFor", "room_type": "lodgingUnitDescription"},
    "car": {
        "company": "reservationFor.rentalCompany provider",
        "car_class": "reservationFor reservationFor.model",
        "pickup_location": "pickupLocation",
        "dropoff_location": "dropoffLocation",
    },
    "train": {
        "operator_name": "reservationFor.trainCompany reservationFor.provider",
        "train_number": "reservationFor.trainNumber",
        "dep_station": "reservationFor.departureStation",
        "arr_station": "reservationFor.arrivalStation",
        "coach_number": "reservedTicket.ticketedSeat.seatSection",
    },
    "restaurant": {"title": "reservationFor"},
    "activity": {"title": "reservationFor"},
}
START_PATHS = (
    "checkinTime checkinDate pickupTime startTime reservationFor.departureTime"
    " reservationFor.startDate"
)
END_PATHS = (
    "checkoutTime checkoutDate dropoffTime endTime reservationFor.arrivalTime"
    " reservationFor.endDate"
)
ADDRESS_PATHS = (
    "reservationFor.address",
    "reservationFor.location.address",
    "pickupLocation.address",
)
ADDRESS_PROPERTIES = (
    "streetAddress",
    "addressLocality",
    "addressRegion",
    "postalCode",
    "addressCountry",
)
LOCAL_TIME_PATTERN = re.compile(r"(20\d\d-\d\d-\d\d)(?:[T ](\d\d:\d\d))?")
FLIGHT_NUMBER_PATTERN = re.compile(r"(?:([A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?)?0*(\d{1,4})")


def read_reservations(items: list[JsonObject]) -> list[ParsedPlan]:
    """Return one plan for each distinct reservation. A plan's `date` may be None."""
    plans: dict[object, ParsedPlan] = {}
    for item in items:
        plan_type = PLAN_TYPES.get(_read_text(item, "@type").rpartition("/")[2])
        if plan_type is None:
            continue
        subjects = item.get("reservationFor")
        for subject in subjects if isinstance(subjects, list) else [subjects]:
            plan = _read_reservation(item | {"reservationFor": subject}, plan_type)
            key = (
                plan.type,
                plan.date,
                plan.start_time,
                plan.flight_number,
                plan.property_name,
                plan.title,
            )
            # A flight is repeated for each passenger.
            if key in plans and plan_type in ("flight", "train"):
                plans[key].traveler_count = (plans[key].traveler_count or 1) + 1
            plans.setdefault(key, plan)
    return list(plans.values())


def _read_reservation(item: JsonObject, plan_type: PlanTypeName) -> ParsedPlan:
    paths = COMMON_PATHS | TEXT_PATHS[plan_type]
    plan = ParsedPlan.model_validate(
        {"type": plan_type}
        | {field: _read_text(item, path) or None for field, path in paths.items()}
    )
    if "cancel" in _read_text(item, "reservationStatus").lower():
        plan.status = "cancelled"
    printed_start = _read_text(item, START_PATHS)
    plan.date, plan.start_time = _parse_local_time(printed_start, plan_type)
    plan.end_date, plan.end_time = _parse_local_time(_read_text(item, END_PATHS), plan_type)
    if printed_start.endswith("Z") and plan.start_time:
        # Some senders mean UTC, and others append Z to the local time.
        flag_field(plan, "start_time")
    plan.address = _read_address(item)
    count = _read_text(item, "partySize numAdults")
    plan.traveler_count = int(count) if count.isdecimal() and len(count) < 3 else None
    with suppress(ValueError):
        booked_at = datetime.fromisoformat(_read_text(item, "bookingTime"))
        plan.booked_at = booked_at if booked_at.tzinfo else booked_at.replace(tzinfo=UTC)
    _add_price(item, plan)
    if plan_type == "flight":
        _add_flight(item, plan)
    return plan


def _add_price(item: JsonObject, plan: ParsedPlan) -> None:
    amount = re.search(AMOUNT, _read_text(item, "totalPrice totalPrice.price price"))
    currency = _read_text(item, "priceCurrency totalPrice.priceCurrency").upper()
    if amount and re.fullmatch("[A-Z]{3}", currency):
        plan.price_paid, plan.currency = parse_amount(amount[0], currency), currency


def _add_flight(item: JsonObject, plan: ParsedPlan) -> None:
    number = FLIGHT_NUMBER_PATTERN.fullmatch(_read_text(item, "reservationFor.flightNumber"))
    carrier = _read_text(item, "reservationFor.airline.iataCode reservationFor.provider.iataCode")
    carrier = (number[1] if number else None) or carrier.upper()
    carrier = IATA_CODES_BY_ICAO.get(carrier, carrier)
    plan.carrier_code = carrier if len(carrier) == 2 else None
    plan.flight_number = number[2] if number else None
    for field_name, path in (
        ("dep_airport", "departureAirport"),
        ("arr_airport", "arrivalAirport"),
    ):
        airport = find_airport(
            _read_text(item, f"reservationFor.{path}.iataCode reservationFor.{path}")
        )
        setattr(plan, field_name, airport.code if airport else None)


def _parse_local_time(value: str, plan_type: PlanTypeName) -> tuple[date | None, time | None]:
    """Return the clock time as written. The offset is ignored, because it is often wrong."""
    if match := LOCAL_TIME_PATTERN.match(value):
        day, clock_time = match.groups()
        if clock_time == "00:00" and plan_type in ("hotel", "activity"):
            clock_time = None
        with suppress(ValueError):
            return date.fromisoformat(day), time.fromisoformat(clock_time) if clock_time else None
    return None, None


def _read_address(item: JsonObject) -> str | None:
    for path in ADDRESS_PATHS:
        parts: list[str] = []
        for name in ADDRESS_PROPERTIES:
            part = _read_text(item, f"{path}.{name}")
            if part and not re.search(rf"\b{re.escape(part)}\b", ", ".join(parts), re.IGNORECASE):
                parts.append(part)
        if address := ", ".join(parts) or _read_text(item, path):
            return address
    return None


def _read_text(item: JsonObject, paths: str) -> str:
    """Return the first value at one of the space-separated `paths`. An object gives its name."""
    for path in paths.split():
        value: object = item
        for name in [*path.split("."), "name"]:
            if isinstance(value, list) and value:
                value = value[0]
            if isinstance(value, dict):
                value = value.get(name)
            elif name != "name":
                value = None
        if isinstance(value, str | int | float) and (text := normalize_line(str(value))):
            return text
    return ""
