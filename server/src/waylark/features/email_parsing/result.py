"""The parser's output. This module is light, so the API process can import it."""

import datetime as dt
from enum import StrEnum
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from waylark.models.plans import PlanDetails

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


class ParsedPlan(ResultModel, PlanDetails):
    """One plan. Dates and times are local; a field that the email does not state is None.

    `price_paid` is the booking's total, on its first plan only. `free_cancel_until` is aware when
    the email states a zone, and otherwise naive and local to the plan.
    """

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
    review_fields: list[str] = Field(default_factory=list)
    """The camelCase names of the fields that the traveler should check."""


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
