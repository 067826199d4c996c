"""Pure comparisons of two descriptions of a plan."""

import re
from datetime import timedelta

from waylark.core.airlines import find_airline
from waylark.features.plans.schemas import PlanChanges
from waylark.models.plans import PlanType

LEG_TYPES = (PlanType.FLIGHT, PlanType.TRAIN)
# Providers reuse codes, and take bookings about a year ahead.
MAX_RESCHEDULE_DISTANCE = timedelta(days=366)
GENERIC_WORDS = frozenset(
    {"the", "hotel", "hotels", "air", "airline", "airlines", "airways", "lines", "com", "inc"}
)


def normalize_confirmation_code(code: str | None) -> str:
    return re.sub("[^A-Z0-9]", "", (code or "").upper())


def split_name(name: str | None) -> frozenset[str]:
    return frozenset(re.findall(r"\w+", (name or "").casefold())) - GENERIC_WORDS


def are_names_similar(first: str | None, second: str | None) -> bool:
    """Whether one name has all the words of the other, like "Langham" and "The Langham Chicago"."""
    shorter, longer = sorted((split_name(first), split_name(second)), key=len)
    return bool(shorter) and shorter <= longer


def get_name(fields: PlanChanges) -> str | None:
    return fields.property_name or fields.company or fields.title


def get_origin(fields: PlanChanges) -> str | None:
    return fields.dep_airport or fields.dep_station


def get_destination(fields: PlanChanges) -> str | None:
    return fields.arr_airport or fields.arr_station


def get_service_number(fields: PlanChanges) -> str:
    return fields.flight_number or re.sub(r"\D", "", fields.train_number or "")


def list_provider_names(fields: PlanChanges) -> list[str]:
    """Return the seller and the operator, since either can send mail about one booking."""
    airline = find_airline(fields.carrier_code or "")
    names = [fields.provider, fields.operator_name, fields.carrier_code, airline and airline.name]
    if fields.type not in LEG_TYPES:
        names.append(get_name(fields))
    return [name for name in names if name]


def has_same_origin(first: PlanChanges, second: PlanChanges) -> bool:
    return are_names_similar(get_origin(first), get_origin(second))


def has_same_destination(first: PlanChanges, second: PlanChanges) -> bool:
    return are_names_similar(get_destination(first), get_destination(second))


def has_same_route(first: PlanChanges, second: PlanChanges) -> bool:
    return has_same_origin(first, second) and has_same_destination(first, second)


def has_same_service_number(first: PlanChanges, second: PlanChanges) -> bool:
    """The origin counts too, because a flight with a stop keeps its number for both legs."""
    number = get_service_number(first)
    has_both_origins = get_origin(first) and get_origin(second)
    return (
        bool(number)
        and number == get_service_number(second)
        and not are_conflicting(first.carrier_code, second.carrier_code)
        and (not has_both_origins or has_same_origin(first, second))
    )


def are_conflicting(first: object, second: object) -> bool:
    return bool(first and second and first != second)


def is_same_occurrence(first: PlanChanges, second: PlanChanges) -> bool:
    """Whether both describe one departure, stay or reservation, whatever their codes."""
    if first.type != second.type or first.date != second.date:
        return False
    has_other_time = are_conflicting(first.start_time, second.start_time)
    if first.type in LEG_TYPES:
        if get_service_number(first) and get_service_number(second):
            return has_same_service_number(first, second)
        return has_same_route(first, second) and not has_other_time
    if first.type in (PlanType.RESTAURANT, PlanType.ACTIVITY) and has_other_time:
        return False
    return are_names_similar(get_name(first), get_name(second))


def is_same_booking(first: PlanChanges, second: PlanChanges) -> bool:
    """Whether both have one code, and neither their types nor their providers clearly differ."""
    code = normalize_confirmation_code(first.confirmation_code)
    if not code or code != normalize_confirmation_code(second.confirmation_code):
        return False
    if are_conflicting(first.type, second.type):
        return False
    if first.date and second.date and abs(first.date - second.date) > MAX_RESCHEDULE_DISTANCE:
        return False
    first_names, second_names = list_provider_names(first), list_provider_names(second)
    has_common_provider = any(
        are_names_similar(first_name, second_name)
        for first_name in first_names
        for second_name in second_names
    )
    is_codeshare = first.date == second.date and has_same_route(first, second)
    if has_common_provider or is_codeshare:
        return True
    # Emails word one name in many ways, so different names need a second sign of another booking.
    has_both_providers = all(fields.provider or fields.carrier_code for fields in (first, second))
    has_other_date = first.type not in LEG_TYPES and are_conflicting(first.date, second.date)
    return not (has_both_providers or has_other_date)
