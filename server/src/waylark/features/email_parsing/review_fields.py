"""Marks the fields of a plan that the traveler should check."""

from pydantic.alias_generators import to_camel

from waylark.features.email_parsing.result import ParsedPlan


def flag_field(plan: ParsedPlan, field_name: str) -> None:
    """Ask the traveler to check the field of `plan` whose snake_case name is `field_name`."""
    if to_camel(field_name) not in plan.review_fields:
        plan.review_fields.append(to_camel(field_name))


def is_schedule_flagged(plan: ParsedPlan) -> bool:
    return not {"type", "date", "startTime"}.isdisjoint(plan.review_fields)
