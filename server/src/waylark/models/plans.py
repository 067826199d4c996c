import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from waylark.models.base import EditableRecord, create_enum_type
from waylark.models.trips import Source


class PlanType(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    CAR = "car"
    TRAIN = "train"
    RESTAURANT = "restaurant"
    ACTIVITY = "activity"


class PlanStatus(StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class CommonDetail(BaseModel):
    confirmation_code: str | None = None
    provider: str | None = None
    price_paid: Decimal | None = None
    currency: str | None = None
    refundable: bool | None = None
    free_cancel_until: dt.datetime | None = None
    booked_at: dt.datetime | None = None
    traveler_count: int | None = None
    seat: str | None = None
    address: str | None = None
    phone_number: str | None = None
    notes: str | None = None
    latitude: float | None = None
    longitude: float | None = None


class FlightDetail(BaseModel):
    carrier_code: str | None = None
    flight_number: str | None = None
    dep_airport: str | None = None
    arr_airport: str | None = None
    fare_class: str | None = None


class HotelDetail(BaseModel):
    property_name: str | None = None
    room_type: str | None = None
    rate_name: str | None = None


class CarDetail(BaseModel):
    company: str | None = None
    car_class: str | None = None
    pickup_location: str | None = None
    dropoff_location: str | None = None


class TrainDetail(BaseModel):
    operator_name: str | None = None
    train_number: str | None = None
    dep_station: str | None = None
    arr_station: str | None = None
    coach_number: str | None = None


class PlanDetails(CommonDetail, FlightDetail, HotelDetail, CarDetail, TrainDetail):
    """The optional fields of all plan types. One flat row lets edits merge field by field."""


class Plan(EditableRecord, PlanDetails, table=True):
    __tablename__ = "plans"
    __table_args__ = (Index(None, "trip_id", "version"),)

    trip_id: UUID = Field(foreign_key="trips.id", ondelete="CASCADE")
    created_by: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    source: Source = Field(sa_type=create_enum_type(Source))
    type: PlanType = Field(sa_type=create_enum_type(PlanType))
    status: PlanStatus = Field(default=PlanStatus.CONFIRMED, sa_type=create_enum_type(PlanStatus))
    title: str
    # Shared by the legs of one booking. The earliest confirmed leg holds the total price.
    booking_id: UUID = Field(index=True)
    # camelCase names of the fields that the traveler should check.
    review_fields: list[str] = Field(default_factory=list, sa_type=JSONB)
    # The number of saves. Unlike `version`, it keeps rising when the plan moves to another trip.
    revision: int = 0

    # The local values are authoritative; `starts_at` and `ends_at` are derived from them.
    date: dt.date
    start_time: dt.time | None = None
    timezone: str
    end_date: dt.date | None = None
    end_time: dt.time | None = None
    end_timezone: str | None = None
    sort_index: int = 0
    starts_at: dt.datetime
    ends_at: dt.datetime

    @property
    def is_active(self) -> bool:
        return self.deleted_at is None and self.status is PlanStatus.CONFIRMED
