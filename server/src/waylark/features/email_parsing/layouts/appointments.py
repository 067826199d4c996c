"""Extracts a plan with a single start: a restaurant table, or an event or tour."""

from dataclasses import dataclass
from datetime import timedelta

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import PAST_TOLERANCE, DateToken
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.text.spans import find_next, find_previous
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_TIME_DISTANCE = 220
MAX_END_DISTANCE = 60
MIN_PROSE_LENGTH = 110


@dataclass(frozen=True)
class _Start:
    date: DateToken
    time: TimeToken | None


def extract_appointment(document: Document, plan_type: PlanTypeName) -> list[Draft]:
    dates = document.list_plan_dates()
    starts = [_Start(date, _find_start_time(document, date)) for date in dates]
    if not starts:
        return []
    start = max(starts, key=lambda start: _score_start(document, start))
    if start.time is None and plan_type == "restaurant":
        return []
    plan = ParsedPlan(
        type=plan_type, date=start.date.value, start_time=start.time.value if start.time else None
    )
    _read_end(document, start, plan)
    other_days = {other.date.value for other in starts if other.time} - {plan.date, plan.end_date}
    if start.date.is_uncertain or other_days - {document.reference.day}:
        flag_field(plan, "date")
    other_times = {time.value for time in document.schedule_times} - {
        plan.start_time,
        plan.end_time,
    }
    if other_times and (
        start.time is None or document.grid.measure_distance(start.date, start.time) > 60
    ):
        flag_field(plan, "start_time")
    return [Draft(plan, start.date)]


def _find_start_time(document: Document, date: DateToken) -> TimeToken | None:
    grid = document.grid
    times = document.schedule_times or [
        time for time in document.times if not time.is_unrelated or Concept.DOORS in time.labels
    ]
    previous = find_previous(times, date.start)
    if previous and previous.is_range_end:
        previous = find_previous(times, previous.start)

    def calculate_cost(time: TimeToken) -> int:
        return grid.measure_distance(date, time) - 30 * (Concept.EVENT_START in time.labels)

    nearest = min(
        filter(None, [find_next(times, date.end), previous]), key=calculate_cost, default=None
    )
    return nearest if nearest and calculate_cost(nearest) <= MAX_TIME_DISTANCE else None


def _score_start(document: Document, start: _Start) -> float:
    grid, reference = document.grid, document.reference
    score = 2.0 * (Concept.EVENT_START in start.date.labels) - 4 * (
        Concept.EVENT_END in start.date.labels
    )
    if start.time:
        score += 5 - min(grid.measure_distance(start.date, start.time), 120) // 40
    score -= 2 * (len(grid.get_segment(start.date.start).text) >= MIN_PROSE_LENGTH)
    # The day of the message is more often the day of the purchase than of the event.
    score -= 6 * (start.date.value == reference.day)
    score -= 9 * (reference.is_sent_date and start.date.value < reference.day - PAST_TOLERANCE)
    # Of equal candidates, the first is the plan and the later ones are its end or an offer.
    return score - 2.5 * (start.date is not document.dates[0]) * (start.date.start / len(grid.text))


def _read_end(document: Document, start: _Start, plan: ParsedPlan) -> None:
    end_time = find_next(document.schedule_times, start.time.end) if start.time else None
    if start.time is None or end_time is None:
        return
    end_date = find_next(document.schedule_dates, max(start.date.end, start.time.end))
    gap = document.grid.folded[start.time.end : end_date.start if end_date else 0].strip()
    has_end_date = gap in ("-", "to", "until") or bool(
        end_date and Concept.EVENT_END in end_date.labels
    )
    if end_date and has_end_date and end_time.start - end_date.end <= MAX_END_DISTANCE:
        plan.end_date, plan.end_time = end_date.value, end_time.value
    elif end_time.is_range_end or Concept.EVENT_END in end_time.labels:
        is_overnight = end_time.value < start.time.value
        plan.end_date = start.date.value + timedelta(days=is_overnight)
        plan.end_time = end_time.value
