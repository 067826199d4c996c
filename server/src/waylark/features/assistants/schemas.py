"""The tools' inputs and outputs. An assistant reads these docstrings and descriptions."""

import datetime as dt
import re
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, model_validator

from waylark.core.field_types import (
    LocalDate,
    LocalTime,
    Name,
    Timezone,
    constrain_text,
    normalize_code,
)
from waylark.core.schemas import ApiInput, ApiModel
from waylark.features.plans.schemas import (
    AirportCode,
    CarrierCode,
    FlightNumber,
    PlanDetailChanges,
)
from waylark.models.plans import PlanDetails, PlanStatus, PlanType

FLIGHT_DESIGNATOR = re.compile(r"([A-Z][A-Z0-9]|[0-9][A-Z])([0-9]{1,4}[A-Z]?)")

Title = Annotated[
    str,
    constrain_text(200, min_length=1),
    Field(description='Short, such as "Boston to Lisbon" or the name of the hotel or restaurant'),
]
StartDate = Annotated[LocalDate, Field(description="Local date of the start, as YYYY-MM-DD")]


class ToolInput(ApiInput):
    def get_given_fields(self) -> dict[str, Any]:
        """Return the fields as JSON, without null and empty ones: an assistant clears nothing."""
        fields = self.model_dump(mode="json", exclude_none=True)
        return {name: value for name, value in fields.items() if value != ""}


class PlanFields(ToolInput, PlanDetailChanges):
    start_time: LocalTime | None = Field(
        None, description="Local departure, check-in, pickup or start, as HH:MM. Omit if unknown"
    )
    end_date: LocalDate | None = Field(
        None, description="Local date of the arrival, check-out or return, unless it is `date`"
    )
    end_time: LocalTime | None = Field(None, description="Local time at the end, as HH:MM")
    timezone: Timezone | None = Field(
        None, description="IANA zone of the start, such as Europe/Lisbon. depAirport supplies it"
    )
    end_timezone: Timezone | None = Field(
        None, description="IANA zone of the end, when it differs. arrAirport supplies it"
    )
    carrier_code: CarrierCode | None = Field(None, description="IATA airline code, such as TP")
    flight_number: FlightNumber | None = Field(None, description="Such as 217")
    dep_airport: AirportCode | None = Field(None, description="IATA airport code, such as BOS")
    arr_airport: AirportCode | None = Field(None, description="IATA airport code, such as LIS")

    @model_validator(mode="before")
    @classmethod
    def split_flight_designator(cls, data: Any) -> Any:
        """Accept "TP 217" or the number 217 as `flightNumber`."""
        if not isinstance(data, dict) or data.get("flightNumber") is None:
            return data
        flight_number = normalize_code(str(data["flightNumber"]))
        if match := FLIGHT_DESIGNATOR.fullmatch(flight_number):
            return data | {"carrierCode": match[1], "flightNumber": match[2]}
        return data | {"flightNumber": flight_number}


class NewPlan(PlanFields):
    """One flight leg, stay, rental, train ride, meal or activity.

    Give only what you know, and never invent a confirmationCode or a price. The legs of one
    ticket are separate plans with the same confirmationCode, and pricePaid on the first only.
    """

    type: PlanType
    title: Title
    date: StartDate


class PlanCorrection(PlanFields):
    """The fields to change. One that is omitted, null or empty keeps its value."""

    type: PlanType | None = None
    title: Title | None = None
    date: StartDate | None = None
    status: PlanStatus | None = Field(None, description="A cancelled plan stays on the timeline")


class NewTrip(ToolInput):
    name: Name = Field(description='Usually the destination, such as "Lisbon"')
    start_date: LocalDate
    end_date: LocalDate | None = None


class TripCorrection(ToolInput):
    """The fields to change. One that is omitted or null keeps its value."""

    name: Name | None = None
    start_date: LocalDate | None = None
    end_date: LocalDate | None = None


class PlanView(ApiModel, PlanDetails):
    id: UUID
    is_editable: bool = Field(False, description="True when this connection added the plan")
    type: PlanType
    status: PlanStatus
    title: str
    date: dt.date
    start_time: LocalTime | None = None
    timezone: str
    end_date: dt.date | None = None
    end_time: LocalTime | None = None
    end_timezone: str | None = None


class TripSummary(ApiModel):
    """Only `id` and `planCount` are shown of a trip that this connection may not read."""

    id: UUID
    name: str | None = None
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    plan_count: int


class TripView(TripSummary):
    plans: list[PlanView]
    next_offset: int | None = Field(None, description="Pass it to get_trip for more plans")


class TripList(ApiModel):
    trips: list[TripSummary]
    includes_all_trips: bool = Field(
        description="False when the traveler lets this connection see only what it added"
    )


class PlanList(ApiModel):
    plans: list[PlanView]
