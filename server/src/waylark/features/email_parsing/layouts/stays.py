"""Extracts hotel and holiday-home stays."""

import re
from dataclasses import replace
from datetime import time, timedelta
from itertools import pairwise

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.changes import list_superseded
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.periods import (
    Period,
    PeriodLabels,
    create_period,
    find_labelled_periods,
    find_period_times,
)
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.vocabulary.concepts import Concept

CHECK_IN_LABELS = PeriodLabels({Concept.CHECK_IN}, {Concept.CHECK_OUT})
ALL_STAY_LABELS = PeriodLabels(
    {Concept.CHECK_IN, Concept.ARRIVAL}, {Concept.CHECK_OUT, Concept.DEPARTURE}
)
MAX_UNLABELLED_NIGHTS = 45
EARLIEST_CHECK_IN = time(13)
LATEST_CHECK_IN = time(17)
# Dates misread in the other day/month order are at least this many nights apart.
SHORTEST_MONTH_DAYS = 28
DATE_RANGE_PATTERN = re.compile(
    r"\.?\s?(?:-|→|>|to|until|through|thru|bis(?: zum)?|au|al?|ate|tot(?: en met)?|t/m|till)\s?"
)
NIGHT_COUNT_BEFORE_PATTERN = re.compile(r"(?<![\d.,])(\d\d?)[ -]?\Z")
NIGHT_COUNT_AFTER_PATTERN = re.compile(r"(?:\(s\))?:\s?(\d\d?)\b(?![.,:]\d)")


def extract_stays(document: Document, needs_check_in_label: bool) -> list[Draft]:
    """`needs_check_in_label` is for a message with legs, whose dates are labelled Arrival too."""
    night_counts = read_night_counts(document.grid)
    labels = CHECK_IN_LABELS if needs_check_in_label else ALL_STAY_LABELS
    periods = find_labelled_periods(document, CHECK_IN_LABELS)
    if not needs_check_in_label:
        periods = periods or _find_other_periods(document, night_counts)
    periods = [period for period in periods if period.day_count > 0]
    superseded_flags = list_superseded(document.grid, [period.span for period in periods])
    current = [
        period for period, is_old in zip(periods, superseded_flags, strict=True) if not is_old
    ]
    return [_create_draft(document, period, labels, night_counts) for period in current or periods]


def _create_draft(
    document: Document, period: Period, labels: PeriodLabels, night_counts: set[int]
) -> Draft:
    start_times, end_times = find_period_times(document, period, labels)
    plan = ParsedPlan(
        type="hotel",
        date=period.start_date.value,
        end_date=period.end_date.value,
        # A range is the desk's hours: the stay starts when they open and ends when they close.
        start_time=start_times[0].value if start_times else None,
        end_time=end_times[-1].value if end_times else None,
    )
    is_confirmed_by_nights = (
        night_counts == {period.day_count} and period.day_count < SHORTEST_MONTH_DAYS
    )
    if period.is_uncertain and not (is_confirmed_by_nights and period.start_date.has_year):
        flag_field(plan, "date")
    if night_counts - {1} and period.day_count not in night_counts:
        flag_field(plan, "end_date")
    unread_times = (token.value for token in document.schedule_times)
    if plan.start_time is None and any(
        EARLIEST_CHECK_IN <= value <= LATEST_CHECK_IN for value in unread_times
    ):
        flag_field(plan, "start_time")
    return Draft(plan, period.span)


def read_night_counts(grid: TextGrid) -> set[int]:
    counts = set()
    for term in grid.list_terms(Concept.NIGHTS):
        before = NIGHT_COUNT_BEFORE_PATTERN.search(grid.folded, max(term.start - 3, 0), term.start)
        if match := before or NIGHT_COUNT_AFTER_PATTERN.match(grid.folded, term.end):
            counts.add(int(match[1]))
    return counts - {0}


def _find_other_periods(document: Document, night_counts: set[int]) -> list[Period]:
    """Arrival and Departure may label only times, so the night count decides between readings."""
    labelled = find_labelled_periods(document, ALL_STAY_LABELS)
    if any(period.day_count in night_counts for period in labelled):
        return labelled
    unlabelled = _find_unlabelled_periods(document, night_counts)
    has_stated_length = any(period.day_count in night_counts - {1} for period in unlabelled)
    return unlabelled if has_stated_length else labelled or unlabelled


def _find_unlabelled_periods(document: Document, night_counts: set[int]) -> list[Period]:
    """Find `May 3 - May 5`, two dates that are the stated nights apart, or one date and nights."""
    if not night_counts and not document.grid.list_terms(Concept.RESERVATION):
        return []
    dates = document.list_plan_dates()
    periods = [create_period(first, second) for first, second in pairwise(dates)]
    matching = [period for period in periods if period.day_count in night_counts]
    ranges = [
        period
        for period in matching or periods
        if 0 < period.day_count <= MAX_UNLABELLED_NIGHTS
        and DATE_RANGE_PATTERN.fullmatch(
            document.grid.folded, period.start_date.end, period.end_date.start
        )
    ]
    if ranges or matching:
        return (ranges or matching)[:1]
    arrival = next((date for date in dates if date.labels & ALL_STAY_LABELS.start), None)
    if arrival and len(night_counts) == 1:
        end_value = arrival.value + timedelta(days=min(night_counts))
        return [create_period(arrival, replace(arrival, value=end_value))]
    return []
