import datetime as dt
from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints, computed_field

from waylark.core.field_types import (
    Amount,
    CurrencyCode,
    Instant,
    LocalDate,
    LocalTime,
    LongText,
    ShortText,
    Timezone,
    constrain_text,
    normalize_code,
)
from waylark.core.schemas import ApiInput, SyncRecord
from waylark.models.plans import PlanDetails, PlanStatus, PlanType
from waylark.models.trips import Source


def normalize_flight_number(value: Any) -> Any:
    return normalize_code(value).lstrip("0") if isinstance(value, str) else value


AirportCode = Annotated[
    str, StringConstraints(pattern=r"^[A-Z]{3}$"), BeforeValidator(normalize_code)
]
CarrierCode = Annotated[
    str, StringConstraints(pattern=r"^[A-Z0-9]{2,3}$"), BeforeValidator(normalize_code)
]
FlightNumber = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{1,4}[A-Z]?$"), BeforeValidator(normalize_flight_number)
]
FieldName = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{1,40}$")]


class PlanDetailChanges(ApiInput):
    """The validated form of `PlanDetails`."""

    confirmation_code: ShortText | None = None
    provider: ShortText | None = Field(None, description="The seller, such as Booking.com")
    price_paid: Amount | None = Field(None, description="The total of the whole booking")
    currency: CurrencyCode | None = None
    refundable: bool | None = None
    free_cancel_until: Instant | None = None
    booked_at: Instant | None = None
    traveler_count: int | None = Field(None, ge=1, le=99)
    seat: ShortText | None = None
    address: ShortText | None = None
    phone_number: ShortText | None = None
    notes: LongText | None = None
    latitude: float | None = Field(None, ge=-90, le=90)
    longitude: float | None = Field(None, ge=-180, le=180)

    carrier_code: CarrierCode | None = None
    flight_number: FlightNumber | None = None
    dep_airport: AirportCode | None = None
    arr_airport: AirportCode | None = None
    fare_class: ShortText | None = None

    property_name: ShortText | None = None
    room_type: ShortText | None = None
    rate_name: ShortText | None = None

    company: ShortText | None = None
    car_class: ShortText | None = None
    pickup_location: ShortText | None = None
    dropoff_location: ShortText | None = None

    operator_name: ShortText | None = None
    train_number: ShortText | None = None
    dep_station: ShortText | None = None
    arr_station: ShortText | None = None
    coach_number: ShortText | None = None


class PlanChanges(PlanDetailChanges):
    """The fields to set. A new plan needs `tripId`, `type`, `title`, `date` and `timezone`."""

    trip_id: UUID | None = None
    type: PlanType | None = None
    status: PlanStatus | None = None
    title: Annotated[str, constrain_text(200, min_length=1)] | None = None
    booking_id: UUID | None = None
    review_fields: list[FieldName] | None = Field(None, max_length=50)
    date: LocalDate | None = None
    start_time: LocalTime | None = None
    timezone: Timezone | None = None
    end_date: LocalDate | None = None
    end_time: LocalTime | None = None
    end_timezone: Timezone | None = None
    sort_index: int | None = Field(None, ge=-(10**9), le=10**9)
    deleted_at: Instant | None = None


class PlanRecord(SyncRecord, PlanDetails):
    trip_id: UUID
    created_by: UUID | None = None
    source: Source
    type: PlanType
    status: PlanStatus
    title: str
    booking_id: UUID
    review_fields: list[str]
    date: dt.date
    start_time: LocalTime | None = None
    timezone: str
    end_date: dt.date | None = None
    end_time: LocalTime | None = None
    end_timezone: str | None = None
    sort_index: int
    starts_at: dt.datetime
    ends_at: dt.datetime
    updated_at: dt.datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def needs_review(self) -> bool:
        return bool(self.review_fields)
