"""Reads a labelled start and end, such as check-in and check-out, or pick-up and drop-off."""

import datetime as dt
from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from itertools import groupby, pairwise

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.limits import MAX_PERIODS, enforce_size_limit
from waylark.features.email_parsing.text.grid import Term
from waylark.features.email_parsing.text.labels import is_heading
from waylark.features.email_parsing.text.spans import (
    Span,
    find_next,
    group_nearby_spans,
    join_spans,
    list_between,
)
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_VALUE_OFFSET = 260
MAX_LABEL_GAP = 700
MAX_PRECEDING_DATE_OFFSET = 65
MAX_LEADING_TIME_GAP = 16
MAX_TRAILING_TIME_GAP = 110
MAX_TIME_OFFSET = 70
MAX_DAY_COUNT = 370
EARLIEST_END = dt.time(9)

TimeRange = list[TimeToken]


@dataclass(frozen=True)
class Period:
    start_date: DateToken
    end_date: DateToken
    span: Span
    """The two dates and their labels."""

    @property
    def is_uncertain(self) -> bool:
        return self.start_date.is_uncertain or self.end_date.is_uncertain

    @property
    def day_count(self) -> int:
        return (self.end_date.value - self.start_date.value).days


@dataclass(frozen=True)
class PeriodLabels:
    start: Set[Concept]
    end: Set[Concept]


def create_period(start_date: DateToken, end_date: DateToken, *labels: Span) -> Period:
    return Period(start_date, end_date, join_spans(start_date, end_date, *labels))


def find_labelled_periods(document: Document, concepts: PeriodLabels) -> list[Period]:
    """Return the distinct periods. Labels in sentences count only when no heading gives one."""
    labels = _list_labels(document, concepts)
    headings = [label for label in labels if is_heading(document.grid, label)]
    for candidates in (headings, labels):
        periods: dict[object, Period] = {}
        for period in _iterate_periods(document.schedule_dates, candidates, concepts):
            if 0 <= period.day_count <= MAX_DAY_COUNT:
                periods.setdefault((period.start_date.value, period.end_date.value), period)
        enforce_size_limit(len(periods), MAX_PERIODS)
        if periods:
            return list(periods.values())
    return []


def find_period_times(
    document: Document, period: Period, concepts: PeriodLabels
) -> tuple[TimeRange, TimeRange]:
    """Return the start and the end, each as no time, one time or the two times of a range."""
    nearby = list_between(
        document.schedule_times,
        period.span.start - MAX_LEADING_TIME_GAP,
        period.span.end + MAX_TRAILING_TIME_GAP,
    )
    ranges = _group_ranges(nearby)
    # Whatever the layout, two times beside the dates are the start and the end, in that order.
    if len(ranges) == 2 and Concept.CHECK_IN not in ranges[1][0].labels:
        return ranges[0], ranges[1]
    labels = _list_labels(document, concepts)
    # The labels from the period on come first, then those above it.
    regions = sorted(
        _iterate_label_regions(document, labels), key=lambda item: item[0].start < period.span.start
    )

    def find_range(expected: Set[Concept]) -> TimeRange:
        matching = (region for label, region in regions if label.concepts & expected)
        found = (
            _group_ranges(list_between(document.schedule_times, region.start, region.end))
            for region in matching
        )
        return next((ranges[0] for ranges in found if ranges), [])

    start, end = find_range(concepts.start), find_range(concepts.end)
    if not start and len(ranges) > 1:
        return ranges[0], ranges[1]
    # `15:00 - 11:00` is not the desk's hours but the check-in and the check-out.
    shared = start or end
    if (
        len(shared) == 2
        and not (start and end)
        and EARLIEST_END <= shared[1].value < shared[0].value
    ):
        return shared[:1], shared[1:]
    return start, end


def _list_labels(document: Document, concepts: PeriodLabels) -> list[Term]:
    terms = document.grid.list_terms(*concepts.start, *concepts.end)
    # `ab` and `an` label train times, and are prepositions anywhere else.
    return [
        term for term in terms if term.start >= document.body.start and term.end - term.start > 2
    ]


def _iterate_label_regions(document: Document, labels: list[Term]) -> Iterator[tuple[Term, Span]]:
    """Yield each label with the text after it, up to the next label."""
    ends = [*(label.start for label in labels[1:]), len(document.grid.text)]
    for label, end in zip(labels, ends, strict=False):
        date = find_next(document.schedule_dates, label.end)
        has_date = date is not None and date.start < min(end, label.end + MAX_VALUE_OFFSET)
        values_start = date.end if date and has_date else label.end
        yield label, Span(label.end, min(end, values_start + MAX_TIME_OFFSET))


def _group_ranges(times: Sequence[TimeToken]) -> list[TimeRange]:
    ranges: list[TimeRange] = []
    for time in times:
        if ranges and time.is_range_end:
            ranges[-1].append(time)
        else:
            ranges.append([time])
    return ranges


def _iterate_periods(
    dates: list[DateToken], labels: list[Term], concepts: PeriodLabels
) -> Iterator[Period]:
    # A run is several labels of one kind, such as "Pick-up location" and "Pick-up date".
    runs = [
        (is_start, run)
        for is_start, same_kind in groupby(
            labels, lambda label: bool(label.concepts & concepts.start)
        )
        for run in group_nearby_spans(list(same_kind), MAX_VALUE_OFFSET)
    ]
    consumed_end = 0
    for (is_start, start_run), (is_next_start, end_run) in pairwise(runs):
        if is_start and not is_next_start and end_run[0].start - start_run[-1].end <= MAX_LABEL_GAP:
            period = _read_period(dates, start_run, end_run)
            if period and period.start_date.start >= consumed_end:
                consumed_end = period.end_date.end
                yield period


def _read_period(
    dates: list[DateToken], start_run: list[Term], end_run: list[Term]
) -> Period | None:
    end_label = end_run[0]
    end_dates = list_between(dates, end_label.end, end_run[-1].end + MAX_VALUE_OFFSET)
    for label in reversed(start_run):
        start_dates = list_between(
            dates, label.end, min(label.end + MAX_VALUE_OFFSET, end_label.start)
        )
        if not start_dates:
            continue
        above = list_between(dates, label.start - MAX_PRECEDING_DATE_OFFSET, label.start)
        if end_dates and (end_dates[0].value - start_dates[0].value).days >= bool(above):
            return create_period(start_dates[0], end_dates[0], label, end_label)
        if above:
            # Each date is printed above its label.
            return create_period(above[-1], start_dates[-1], end_label)
    # The labels are side by side, with both dates below or above them.
    start_label = start_run[-1]
    above = list_between(
        dates, start_label.start - 2 * MAX_PRECEDING_DATE_OFFSET, start_label.start
    )
    pair = end_dates[:2] if len(end_dates) > 1 else above[-2:]
    if len(pair) == 2 and end_label.start - start_label.end <= MAX_VALUE_OFFSET // 2:
        return create_period(pair[0], pair[1], start_label, end_label)
    return None
