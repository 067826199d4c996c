"""The parser's output. This module is light, so the API process can import it."""

import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

PlanTypeName = Literal["flight", "hotel", "car", "train", "restaurant", "activity"]


class ParseStatus(StrEnum):
    PARSED = "parsed"
    PARTIAL = "partial"
    FAILED = "failed"


class FailureReason(StrEnum):
    NOT_A_BOOKING = "not_a_booking"
    TOO_LARGE = "too_large"
    TOO_MANY_PARTS = "too_many_parts"
    NESTED_TOO_DEEP = "nested_too_deep"
    UNREADABLE = "unreadable"


class ResultModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class ParsedPlan(ResultModel):
    """One plan. Dates and times are local; a field that the email does not state is None."""

    type: PlanTypeName
    status: Literal["confirmed", "cancelled"] = "confirmed"
    title: str | None = None
    date: dt.date | None = None
    start_time: dt.time | None = None
    end_date: dt.date | None = None
    end_time: dt.time | None = None
    timezone: str | None = None
    end_timezone: str | None = None
    city: str | None = None
    """The destination of a leg, or the location of any other plan."""

    confirmation_code: str | None = None
    provider: str | None = None
    price_paid: Decimal | None = None
    """The booking's total, on its first plan only."""
    currency: str | None = None
    refundable: bool | None = None
    free_cancel_until: dt.datetime | None = None
    """Aware when the email states a zone, otherwise naive and local to the plan."""
    booked_at: dt.datetime | None = None
    traveler_count: int | None = None
    seat: str | None = None
    address: str | None = None
    phone_number: str | None = None
    notes: str | None = None
    latitude: float | None = None
    longitude: float | None = None
    review_fields: list[str] = Field(default_factory=list)
    """The camelCase names of the fields that the traveler should check."""

    carrier_code: str | None = None
    flight_number: str | None = None
    dep_airport: str | None = None
    arr_airport: str | None = None
    fare_class: str | None = None

    property_name: str | None = None
    room_type: str | None = None
    rate_name: str | None = None

    company: str | None = None
    car_class: str | None = None
    pickup_location: str | None = None
    dropoff_location: str | None = None

    operator_name: str | None = None
    train_number: str | None = None
    dep_station: str | None = None
    arr_station: str | None = None
    coach_number: str | None = None


class CancelledCode(ResultModel):
    """A cancellation that identifies the booking but repeats none of its plans."""

    confirmation_code: str
    type: PlanTypeName | None = None
    provider: str | None = None


class ParsedDocument(ResultModel):
    """A PDF or pkpass attachment, to be stored with the plans."""

    file_name: str
    mime_type: str
    content: bytes


class ParsedEmail(ResultModel):
    """Every plan in `plans` has a `title` and a `date`."""

    parse_status: ParseStatus
    failure_reason: FailureReason | None = None
    plans: list[ParsedPlan] = Field(default_factory=list)
    cancelled_codes: list[CancelledCode] = Field(default_factory=list)
    is_change: bool = False
    sent_at: dt.datetime | None = None
    """When the provider sent the original message (aware), if the forward preserves it."""
    sender: str | None = None
    """The address of the original sender."""
    subject: str = ""
    text: str = ""
    documents: list[ParsedDocument] = Field(default_factory=list)
