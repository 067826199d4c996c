"""Completes an assistant's input with what follows from it."""

import datetime as dt
from typing import Any
from uuid import UUID, uuid5

from pydantic.alias_generators import to_camel

from waylark.core.airports import find_airport
from waylark.core.errors import InvalidFieldError
from waylark.models.plans import Plan, PlanType

Fields = dict[str, Any]

TIMEZONE_FIELD_NAMES = {"dep_airport": "timezone", "arr_airport": "end_timezone"}
MULTI_LEG_TYPES = (PlanType.FLIGHT, PlanType.TRAIN)


def derive_timezones(fields: Fields) -> Fields:
    """An airport's zone overrides a given one, because a flight's times are local."""
    timezones = {}
    for airport_field_name, timezone_field_name in TIMEZONE_FIELD_NAMES.items():
        if not (code := fields.get(airport_field_name)):
            continue
        if airport := find_airport(code):
            timezones[timezone_field_name] = airport.timezone
        elif timezone_field_name not in fields:
            raise InvalidFieldError(
                to_camel(airport_field_name),
                f"{code} is not a known airport; use an airport's IATA code, not a city's, "
                f"or give {to_camel(timezone_field_name)}",
                code="unknown_airport",
            )
    return timezones


def derive_booking_id(token_id: UUID, plan_type: PlanType, fields: Fields) -> Fields:
    """Legs with one confirmation code are one booking, whose price is counted once."""
    code = fields.get("confirmation_code")
    if not code or plan_type not in MULTI_LEG_TYPES:
        return {}
    return {"booking_id": uuid5(token_id, f"{plan_type}:{code.upper()}")}


def derive_end_date(plan: Plan, fields: Fields) -> Fields:
    """A plan that moves to another date keeps its duration."""
    if "date" not in fields or "end_date" in fields or plan.end_date is None:
        return {}
    return {"end_date": dt.date.fromisoformat(fields["date"]) + (plan.end_date - plan.date)}
