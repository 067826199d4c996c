"""Validates feed messages and merges them into a flight's last known values."""

import datetime as dt
import re
from collections.abc import Iterable
from typing import Annotated, Any, Self
from zoneinfo import ZoneInfo

import structlog
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    model_validator,
)

from waylark.core.airports import find_airport
from waylark.core.field_types import constrain_text, normalize_code, validate_year
from waylark.features.plans.schemas import AirportCode
from waylark.models.flights import FlightFacts, FlightPhase, TrackedFlight

logger = structlog.get_logger()

BEFORE_TAKEOFF = (FlightPhase.SCHEDULED, FlightPhase.DELAYED, FlightPhase.BOARDING)


def normalize_designator(value: Any) -> Any:
    """Turn "tp 0218" into "TP218"."""
    if not isinstance(value, str):
        return value
    return re.sub(r"^([A-Z]{3}|\w{2})0+", r"\1", normalize_code(value))


def normalize_phase(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    return value.strip().lower().replace("canceled", "cancelled") or None


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


Designator = Annotated[str, BeforeValidator(normalize_designator)]
Label = Annotated[str, constrain_text(20), AfterValidator(str.upper)]
OptionalLabel = Annotated[Label | None, BeforeValidator(convert_blank_to_none)]
OptionalTime = Annotated[
    Annotated[dt.datetime, AfterValidator(validate_year)] | None,
    BeforeValidator(convert_blank_to_none),
]


class MessageEnd(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    iata: AirportCode | None = None
    sched: OptionalTime = None
    est: OptionalTime = None
    gate: OptionalLabel = None
    terminal: OptionalLabel = None

    @model_validator(mode="after")
    def convert_times_to_utc(self) -> Self:
        self.sched = self.sched and self._convert_to_utc(self.sched)
        self.est = self.est and self._convert_to_utc(self.est)
        return self

    def _convert_to_utc(self, time: dt.datetime) -> dt.datetime:
        if time.tzinfo is None:
            airport = find_airport(self.iata or "")
            if airport is None:
                raise ValueError("a time without a UTC offset requires a known iata")
            time = time.replace(tzinfo=ZoneInfo(airport.timezone))
        return time.astimezone(dt.UTC)


class FlightMessage(BaseModel):
    flight: Designator
    date: dt.date
    dep: MessageEnd
    arr: Annotated[MessageEnd, BeforeValidator(lambda value: value or {})] = Field(
        default_factory=MessageEnd
    )
    status: Annotated[FlightPhase | None, BeforeValidator(normalize_phase)] = None


def parse_messages(raw_messages: Iterable[Any], flight: TrackedFlight) -> list[FlightMessage]:
    """Return the valid messages that are about `flight`."""
    flight_key = (flight.designator, flight.date, flight.dep_airport)
    messages = []
    for raw_message in raw_messages:
        try:
            message = FlightMessage.model_validate(raw_message)
        except ValidationError as error:
            paths = [".".join(map(str, detail["loc"])) for detail in error.errors()]
            logger.warning("flight_message_malformed", flight_id=str(flight.id), paths=paths)
            continue
        if (message.flight, message.date, message.dep.iata) == flight_key:
            messages.append(message)
    return messages


def merge_messages(known: FlightFacts, messages: Iterable[FlightMessage]) -> FlightFacts:
    """Merging the same messages again gives the same result, so a feed may repeat its history."""
    facts = FlightFacts(**{name: getattr(known, name) for name in FlightFacts.model_fields})
    for message in messages:
        drop_outdated_values(facts, message)
        values = {
            "status": message.status or facts.status or FlightPhase.SCHEDULED,
            "sched_dep": message.dep.sched,
            "est_dep": message.dep.est,
            "terminal": message.dep.terminal,
            "gate": message.dep.gate,
            "sched_arr": message.arr.sched,
            "est_arr": message.arr.est,
            "arr_terminal": message.arr.terminal,
            "arr_gate": message.arr.gate,
            "arr_airport": message.arr.iata,
        }
        facts.sqlmodel_update({name: value for name, value in values.items() if value is not None})
    if known.gate and facts.gate != known.gate:
        facts.previous_gate = known.gate
    return facts


def drop_outdated_values(facts: FlightFacts, message: FlightMessage) -> None:
    """An estimate belongs to its schedule, and an arrival gate to its airport."""
    if facts.sched_dep and message.dep.sched not in (None, facts.sched_dep):
        facts.est_dep = facts.est_arr = None
    if message.status is FlightPhase.DIVERTED and facts.status is not FlightPhase.DIVERTED:
        facts.est_arr = facts.arr_gate = facts.arr_terminal = None
        facts.is_diverted = True
    elif message.status in BEFORE_TAKEOFF:
        facts.is_diverted = False
