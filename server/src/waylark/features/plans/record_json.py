"""Plans as the JSON of `list[PlanRecord]`, written by PostgreSQL.

For a large trip this is several times faster than loading the rows and serializing them, and
twice as fast as `json_strip_nulls(json_agg(...))`, which writes each null and parses it again.
"""

from sqlalchemy import Text, literal_column

from waylark.features.plans.schemas import PlanRecord

TIME_FIELDS = ("start_time", "end_time")
INSTANT_FIELDS = ("starts_at", "ends_at", "free_cancel_until", "booked_at", "updated_at")


def build_value_sql(field_name: str) -> str:
    column = f"plans.{field_name}"
    if field_name in TIME_FIELDS:
        return f"to_char({column}, 'HH24:MI')"
    if field_name in INSTANT_FIELDS:
        # Connections use UTC. Like pydantic, this omits a fraction of zero.
        return f"""replace(to_char({column}, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), '.000000', '')"""
    if field_name == "price_paid":
        return f"{column}::text"
    return column


def build_array_sql() -> str:
    values = {
        field.alias: build_value_sql(name) for name, field in PlanRecord.model_fields.items()
    } | {"needsReview": "jsonb_array_length(plans.review_fields) > 0"}
    # `to_json` escapes each value. A null value makes its member null, which `concat_ws` skips.
    members = ", ".join(f"""'"{key}":' || to_json({value})""" for key, value in values.items())
    return f"concat('[', string_agg('{{' || concat_ws(',', {members}) || '}}', ','), ']')"


# An aggregate over the rows of `plans`.
PLANS_JSON = literal_column(build_array_sql(), Text)
