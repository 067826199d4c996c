"""Combines the plans from markup with those read from the printed text."""

from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import is_schedule_flagged

SCHEDULE_FIELDS = ("date", "start_time", "end_date", "end_time")


def merge_plans(
    markup_plans: list[ParsedPlan], printed_plans: list[ParsedPlan]
) -> list[ParsedPlan]:
    """Return the markup's plans, completed and corrected by the text, and any printed only."""
    unmatched = list(printed_plans)
    plans = []
    for plan in markup_plans:
        is_only_plan = len(markup_plans) == len(printed_plans) == 1
        printed = next(
            (other for other in unmatched if _is_same_plan(plan, other, is_only_plan)), None
        )
        if printed:
            unmatched.remove(printed)
            _merge_printed_plan(plan, printed)
        if plan.date:
            plans.append(plan)
    if not plans:
        return unmatched
    starts = {(plan.date, plan.start_time) for plan in plans}
    return plans + [
        plan
        for plan in unmatched
        if not plan.review_fields
        and (plan.date, plan.start_time) not in starts
        and _is_further_plan(plan, plans, is_only_printed=len(printed_plans) == 1)
    ]


def _is_further_plan(
    plan: ParsedPlan, markup_plans: list[ParsedPlan], is_only_printed: bool
) -> bool:
    """Tell a booking that the markup omits from a misreading of one that it has."""
    if plan.type == "flight":
        return True
    if plan.type in ("hotel", "car"):
        return all(other.type != plan.type for other in markup_plans)
    known_codes = {None, *(other.confirmation_code for other in markup_plans)}
    return not is_only_printed and plan.confirmation_code not in known_codes


def _is_same_plan(plan: ParsedPlan, printed: ParsedPlan, is_only_plan: bool) -> bool:
    if plan.type != printed.type:
        return False
    if is_only_plan or (plan.date, plan.start_time) == (printed.date, printed.start_time):
        return True
    if plan.type == "flight":
        return plan.flight_number == printed.flight_number and plan.date in (None, printed.date)
    return plan.type != "train" and plan.date == printed.date


def _merge_printed_plan(plan: ParsedPlan, printed: ParsedPlan) -> None:
    is_schedule_certain = not is_schedule_flagged(printed)
    is_markup_in_utc = "startTime" in plan.review_fields
    is_same_day = plan.date == printed.date
    if printed.start_time and (
        plan.date is None or is_markup_in_utc or (is_schedule_certain and is_same_day)
    ):
        # The printed time is the one that the traveler was told.
        plan.review_fields = [
            name for name in printed.review_fields if name in ("date", "startTime")
        ]
        is_shifted = is_markup_in_utc and plan.start_time != printed.start_time
        for field_name in SCHEDULE_FIELDS:
            if is_shifted or field_name == "start_time" or plan.date is None:
                setattr(plan, field_name, getattr(printed, field_name))
        plan.end_time = printed.end_time or plan.end_time
    if printed.carrier_code and plan.start_time == printed.start_time:
        plan.carrier_code, plan.flight_number = printed.carrier_code, printed.flight_number
    for field_name, value in printed:
        if getattr(plan, field_name) is None:
            setattr(plan, field_name, value)
