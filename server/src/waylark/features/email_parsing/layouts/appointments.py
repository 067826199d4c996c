"""Extracts a plan with a single start: a restaurant table, or an event or tour."""

from dataclasses import dataclass
from datetime import timedelta

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import PAST_TOLERANCE, DateToken
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import find_next, find_previous
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_TIME_DISTANCE = 220
MAX_ADJACENT_DISTANCE = 60
START_LABEL_BONUS = 30
MIN_PROSE_LENGTH = 110


@dataclass(frozen=True)
class _Start:
    date: DateToken
    time: TimeToken | None


def extract_appointment(document: Document, plan_type: PlanTypeName) -> list[Draft]:
    starts = [_Start(date, _find_start_time(document, date)) for date in document.list_plan_dates()]
    start = max(starts, key=lambda start: _score_start(document, start), default=None)
    if start is None or (start.time is None and plan_type == "restaurant"):
        return []
    plan = ParsedPlan(type=plan_type, date=start.date.value)
    if start.time:
        plan.start_time = start.time.value
        _add_end(document, start.date, start.time, plan)
    known_days = (plan.date, plan.end_date, document.reference.day)
    has_other_start = any(
        other.date.value not in known_days and _has_adjacent_time(document, other)
        for other in starts
    )
    if start.date.is_uncertain or has_other_start:
        flag_field(plan, "date")
    known_times = (plan.start_time, plan.end_time)
    has_other_session = any(
        other.time
        and other.time.value not in known_times
        and other.date.value == plan.date
        and _has_adjacent_time(document, other)
        for other in starts
    )
    has_other_time = any(time.value not in known_times for time in document.schedule_times)
    if has_other_session or (has_other_time and not _has_adjacent_time(document, start)):
        flag_field(plan, "start_time")
    return [Draft(plan, start.date)]


def _has_adjacent_time(document: Document, start: _Start) -> bool:
    if start.time is None:
        return False
    return document.grid.measure_distance(start.date, start.time) <= MAX_ADJACENT_DISTANCE


def _find_start_time(document: Document, date: DateToken) -> TimeToken | None:
    grid = document.grid
    times = document.schedule_times or [
        time for time in document.times if not time.is_unrelated or Concept.DOORS in time.labels
    ]
    previous = find_previous(times, date.start)
    if previous and previous.is_range_end:
        previous = find_previous(times, previous.start)

    def calculate_cost(time: TimeToken) -> int:
        return grid.measure_distance(date, time) - START_LABEL_BONUS * (
            Concept.EVENT_START in time.labels
        )

    nearest = min(
        filter(None, [find_next(times, date.end), previous]), key=calculate_cost, default=None
    )
    return nearest if nearest and calculate_cost(nearest) <= MAX_TIME_DISTANCE else None


def _score_start(document: Document, start: _Start) -> float:
    grid, reference, date = document.grid, document.reference, start.date
    weighted_features = [
        (Concept.EVENT_START in date.labels, 2),
        (Concept.EVENT_END in date.labels, -4),
        (start.time is not None, 3),
        (_has_adjacent_time(document, start), 2),
        (grid.get_line_length(date) >= MIN_PROSE_LENGTH, -2),
        # The day of the message is more often the day of the purchase than of the event.
        (date.value == reference.day, -6),
        (reference.is_sent_date and date.value < reference.day - PAST_TOLERANCE, -9),
    ]
    # Of similar candidates, the first is the plan and the later ones are its end or an offer.
    relative_position = date.start / len(grid.text)
    return (
        sum(weight for is_present, weight in weighted_features if is_present)
        - 2.5 * relative_position
    )


def _add_end(document: Document, date: DateToken, time: TimeToken, plan: ParsedPlan) -> None:
    end_time = find_next(document.schedule_times, time.end)
    if end_time is None:
        return
    end_date = find_next(document.schedule_dates, max(date.end, time.end))
    if end_date and end_time.start - end_date.end <= MAX_ADJACENT_DISTANCE:
        gap = document.grid.folded[time.end : end_date.start].strip()
        if gap in ("-", "to", "until") or Concept.EVENT_END in end_date.labels:
            plan.end_date, plan.end_time = end_date.value, end_time.value
            return
    if end_time.is_range_end or Concept.EVENT_END in end_time.labels:
        plan.end_date = date.value + timedelta(days=end_time.value < time.value)
        plan.end_time = end_time.value
