"""The historical rate of late arrivals, from the coefficients of `scripts/fit_delay_model.py`."""

import calendar
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from waylark.core.airlines import find_airline
from waylark.core.airports import RENAMED_CODES, find_airport
from waylark.models.plans import Plan

MODEL_PATH = Path(__file__).parent / "delay_model.json"
DAY_PARTS_BY_END_HOUR = {5: "Night", 12: "Morning", 17: "Afternoon", 24: "Evening"}


class DelayModel(BaseModel):
    """Log-odds terms. Each group averages zero over all flights, so groups are comparable."""

    intercept: float
    carrier: dict[str, float]
    arrival_airport: dict[str, float]
    month: dict[int, float]
    departure_hour: dict[int, float]


@dataclass(frozen=True)
class DelayRisk:
    percent: int
    reason: str


@cache
def load_delay_model() -> DelayModel:
    model = DelayModel.model_validate_json(MODEL_PATH.read_bytes())
    for old_code, new_code in RENAMED_CODES:
        model.arrival_airport.setdefault(new_code, model.arrival_airport[old_code])
    return model


def estimate_delay_risk(plan: Plan) -> DelayRisk | None:
    """Return None outside the data, which covers US airlines between US airports."""
    model = load_delay_model()
    airport = find_airport(plan.arr_airport or "")
    if (
        plan.start_time is None
        or plan.carrier_code not in model.carrier
        or plan.dep_airport not in model.arrival_airport
        or airport is None
        or airport.code not in model.arrival_airport
    ):
        return None

    hour, month = plan.start_time.hour, plan.date.month
    airline = find_airline(plan.carrier_code)
    day_part = next(name for end_hour, name in DAY_PARTS_BY_END_HOUR.items() if hour < end_hour)
    terms = {
        f"{day_part} departures": model.departure_hour[hour],
        f"Flights in {calendar.month_name[month]}": model.month[month],
        f"Flights into {airport.city}": model.arrival_airport[airport.code],
        f"{airline.name if airline else plan.carrier_code} flights": model.carrier[
            plan.carrier_code
        ],
    }
    total = sum(terms.values())
    select_main_term = max if total > 0 else min
    subject = select_main_term(terms, key=terms.__getitem__)
    return DelayRisk(
        percent=round(100 / (1 + math.exp(-model.intercept - total))),
        reason=f"{subject} run late {'more' if total > 0 else 'less'} often than average.",
    )
