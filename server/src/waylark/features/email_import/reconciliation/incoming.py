"""Converts the parser's output to validated plan fields."""

import datetime as dt
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake

from waylark.core.airports import find_airport_timezone
from waylark.core.field_types import MAX_YEAR, MIN_YEAR
from waylark.features.email_parsing.result import ParsedEmail, ParsedPlan
from waylark.features.plans.rules import convert_to_instant
from waylark.features.plans.schemas import PlanChanges
from waylark.models.plans import PlanStatus
from waylark.models.provider_states import MessageKind

MAX_TITLE_LENGTH = 200
INSTANT_FIELDS = ("free_cancel_until", "booked_at")


@dataclass(frozen=True)
class Revision:
    """The position of a message in the history of its booking."""

    kind: MessageKind
    sent_at: dt.datetime | None

    def supersedes(self, other: "Revision") -> bool:
        """Compare the provider's dates. Without both, a confirmation never replaces a change."""
        if self.sent_at and other.sent_at and self.sent_at != other.sent_at:
            return self.sent_at > other.sent_at
        kinds = list(MessageKind)
        return kinds.index(self.kind) >= kinds.index(other.kind)


@dataclass(eq=False)
class IncomingPlan:
    """One plan of the message that is being imported."""

    fields: PlanChanges
    date: dt.date
    city: str | None
    revision: Revision
    # camelCase, as in `Plan.review_fields`.
    review_fields: set[str]
    # Date-times that the message states without a zone, by field name.
    local_instants: dict[str, dt.datetime]

    @property
    def end_date(self) -> dt.date:
        return max(self.date, self.fields.end_date or self.date)

    @property
    def is_cancelled(self) -> bool:
        return self.revision.kind is MessageKind.CANCELLATION

    def get_stated_values(self, default_timezone: str) -> dict[str, Any]:
        """Return the fields that the message states, without the price of the booking."""
        timezone = self.fields.timezone or default_timezone
        instants = {
            name: convert_to_instant(value.date(), value.time(), timezone)
            for name, value in self.local_instants.items()
        }
        values = self.fields.model_dump(exclude_none=True, exclude={"price_paid", "currency"})
        return values | instants


def build_incoming_plans(parsed_email: ParsedEmail) -> list[IncomingPlan]:
    """Return the plans in date order, omitting any without a valid date."""
    plans = (build_incoming_plan(parsed_email, plan) for plan in parsed_email.plans)
    return sorted(filter(None, plans), key=lambda plan: plan.date)


def build_incoming_plan(parsed_email: ParsedEmail, plan: ParsedPlan) -> IncomingPlan | None:
    values = plan.model_dump(exclude={"city", "review_fields"})
    values["title"] = (plan.title or "")[:MAX_TITLE_LENGTH]
    values["timezone"] = plan.timezone or find_airport_timezone(plan.dep_airport)
    values["end_timezone"] = plan.end_timezone or find_airport_timezone(plan.arr_airport)
    local_instants = {
        name: values.pop(name) for name in INSTANT_FIELDS if is_local_instant(values[name])
    }

    fields, review_fields = validate_fields(values)
    if fields.date is None:
        return None
    if fields.price_paid is not None and fields.currency is None:
        fields.price_paid = None
        review_fields |= {"pricePaid", "currency"}

    kind = MessageKind.CHANGE if parsed_email.is_change else MessageKind.CONFIRMATION
    if fields.status is PlanStatus.CANCELLED:
        kind = MessageKind.CANCELLATION
    return IncomingPlan(
        fields=fields,
        date=fields.date,
        city=plan.city,
        revision=Revision(kind, parsed_email.sent_at),
        review_fields=review_fields | set(plan.review_fields),
        local_instants=local_instants,
    )


def is_local_instant(value: dt.datetime | None) -> bool:
    """Whether `value` has no zone, and is within the supported years in any zone."""
    return value is not None and value.tzinfo is None and MIN_YEAR < value.year < MAX_YEAR


def validate_fields(values: dict[str, Any]) -> tuple[PlanChanges, set[str]]:
    """Return the valid values, and the camelCase names of the invalid ones."""
    stated = {name: value for name, value in values.items() if value not in (None, "")}
    try:
        return PlanChanges.model_validate(stated), set()
    except ValidationError as error:
        invalid_names = {to_snake(str(detail["loc"][0])) for detail in error.errors()}
    valid = {name: value for name, value in stated.items() if name not in invalid_names}
    return PlanChanges.model_validate(valid), set(map(to_camel, invalid_names))
