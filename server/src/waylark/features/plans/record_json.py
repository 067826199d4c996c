"""A plan as the JSON of `PlanRecord`, written by PostgreSQL.

For a large trip this is several times faster than loading the rows and serializing them.
"""

from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func
from sqlmodel import col

from waylark.features.plans.schemas import PlanRecord
from waylark.models.plans import Plan

TIME_FIELDS = ("start_time", "end_time")
INSTANT_FIELDS = ("starts_at", "ends_at", "free_cancel_until", "booked_at", "updated_at")


def build_json_column(field_name: str) -> ColumnElement[Any]:
    column: ColumnElement[Any] = getattr(Plan, field_name)
    if field_name in TIME_FIELDS:
        return func.to_char(column, "HH24:MI")
    if field_name in INSTANT_FIELDS:
        # Connections use UTC. Like pydantic, this omits a fraction of zero.
        return func.replace(func.to_char(column, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")
    if field_name == "price_paid":
        return cast(column, Text)
    return column


PLAN_JSON_COLUMNS = [
    *(
        build_json_column(name).label(field.alias)
        for name, field in PlanRecord.model_fields.items()
    ),
    (func.jsonb_array_length(col(Plan.review_fields)) > 0).label("needsReview"),
]
