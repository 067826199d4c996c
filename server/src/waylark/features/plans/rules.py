import datetime as dt
from zoneinfo import ZoneInfo

from waylark.core.errors import InvalidFieldError
from waylark.models.plans import Plan

END_OF_DAY = dt.time(23, 59)


def convert_to_instant(date: dt.date, time: dt.time, timezone: str) -> dt.datetime:
    """A time that occurs twice is the first one; a skipped time moves forward by the gap."""
    return dt.datetime.combine(date, time, ZoneInfo(timezone)).astimezone(dt.UTC)


def derive_instants(plan: Plan) -> tuple[dt.datetime, dt.datetime]:
    """Return `starts_at` and `ends_at`. An end without a time is the end of that day."""
    starts_at = convert_to_instant(plan.date, plan.start_time or dt.time.min, plan.timezone)
    if plan.start_time is not None and plan.end_date is None and plan.end_time is None:
        return starts_at, starts_at
    ends_at = convert_to_instant(
        plan.end_date or plan.date,
        END_OF_DAY if plan.end_time is None else plan.end_time,
        plan.end_timezone or plan.timezone,
    )
    return starts_at, ends_at


def validate_plan(plan: Plan) -> None:
    """Check the rules that span several fields. The app's form applies the same rules."""
    # Instants, not local dates: a flight across the date line can land on the previous day.
    if plan.ends_at < plan.starts_at:
        field_name = "endDate" if plan.end_time is None else "endTime"
        raise InvalidFieldError(field_name, "is before the start", code="end_before_start")
    if plan.price_paid is not None and plan.currency is None:
        raise InvalidFieldError("currency", "is required with pricePaid", code="required")
