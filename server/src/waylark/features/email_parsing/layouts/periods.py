"""Reads a labelled start and end, such as check-in and check-out, or pick-up and drop-off."""

from collections.abc import Iterator, Sequence, Set
from dataclasses import dataclass
from datetime import timedelta
from itertools import pairwise

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.text.grid import Term
from waylark.features.email_parsing.text.labels import is_heading
from waylark.features.email_parsing.text.spans import Span, find_previous, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_VALUE_OFFSET = 260
MAX_LABEL_GAP = 700
MAX_PRECEDING_DATE_GAP = 40
MAX_PERIOD = timedelta(days=370)


@dataclass(frozen=True)
class Period:
    start_date: DateToken
    end_date: DateToken
    start_region: Span | None = None
    """The text that the start label governs; None when the labels come before both values."""
    end_region: Span | None = None

    @property
    def span(self) -> Span:
        return Span(self.start_date.start, self.end_date.end)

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


def find_labelled_periods(document: Document, concepts: PeriodLabels) -> list[Period]:
    """Return the distinct periods. Labels in sentences count only when no heading gives one."""
    labels = _list_labels(document, concepts)
    headings = [label for label in labels if is_heading(document.grid, label)]
    for candidates in (headings, labels):
        periods: dict[object, Period] = {}
        for period in _iterate_periods(document, candidates, concepts):
            if timedelta() <= period.end_date.value - period.start_date.value <= MAX_PERIOD:
                periods.setdefault((period.start_date.value, period.end_date.value), period)
        if periods:
            return list(periods.values())
    return []


def find_period_times(
    document: Document, period: Period, concepts: PeriodLabels
) -> tuple[Sequence[TimeToken], Sequence[TimeToken]]:
    """Return the start and the end, each as no time, one time or the two times of a range."""
    times = document.schedule_times
    if period.start_region and period.end_region:
        start = _read_time_range(times, period.start_region)
        end = _read_time_range(times, period.end_region)
        if end and end[0].labels & concepts.start:
            end = []
    else:
        region = Span(period.span.start - 12, period.span.end + MAX_VALUE_OFFSET // 2)
        start = _read_time_range(times, region)
        end = _read_time_range(times, Span(start[-1].end, region.end)) if start else []
        is_labelled = any(time.labels & concepts.end for time in start[:1])
        if not end or is_labelled and not any(time.labels & concepts.start for time in start):
            start, end = [], []
    return (
        start or _find_labelled_time(document, concepts.start, concepts),
        end or _find_labelled_time(document, concepts.end, concepts),
    )


def _list_labels(document: Document, concepts: PeriodLabels) -> list[Term]:
    terms = document.grid.list_terms(*concepts.start, *concepts.end)
    # `ab` and `an` label train times, and are prepositions anywhere else.
    return [
        term for term in terms if term.start >= document.body.start and term.end - term.start > 2
    ]


def _iterate_periods(
    document: Document, labels: list[Term], concepts: PeriodLabels
) -> Iterator[Period]:
    runs: list[list[Term]] = []
    for label in labels:
        is_same_kind = runs and bool(label.concepts & concepts.start) == bool(
            runs[-1][0].concepts & concepts.start
        )
        if is_same_kind and label.start - runs[-1][-1].end <= MAX_VALUE_OFFSET:
            runs[-1].append(label)
        else:
            runs.append([label])
    consumed_end = 0
    for start_run, end_run in pairwise(runs):
        is_pair = start_run[0].concepts & concepts.start and end_run[0].concepts & concepts.end
        if is_pair and end_run[0].start - start_run[-1].end <= MAX_LABEL_GAP:
            period = _read_period(document, start_run, end_run)
            if period and period.span.start >= consumed_end:
                consumed_end = period.span.end
                yield period


def _read_period(document: Document, start_run: list[Term], end_run: list[Term]) -> Period | None:
    dates = document.schedule_dates
    end_region = Span(end_run[0].end, end_run[-1].end + MAX_VALUE_OFFSET)
    end_dates = list_between(dates, end_region.start, end_region.end)
    # The last start label that has a date is the one that pairs with the end label.
    for label in reversed(start_run):
        start_region = Span(label.end, min(label.end + MAX_VALUE_OFFSET, end_run[0].start))
        start_dates = list_between(dates, start_region.start, start_region.end)
        if not start_dates:
            continue
        start_region = Span(_find_region_start(start_run, label), end_run[0].start)
        preceding = find_previous(dates, label.start)
        is_preceded = (
            preceding is not None and label.start - preceding.end <= MAX_PRECEDING_DATE_GAP
        )
        if end_dates and end_dates[0].value > start_dates[0].value - timedelta(
            days=not is_preceded
        ):
            return Period(start_dates[0], end_dates[0], start_region, end_region)
        if preceding and is_preceded:
            # Each date is printed above its label.
            return Period(preceding, start_dates[-1], start_region, end_region)
    if len(end_dates) > 1 and end_run[0].start - start_run[-1].end <= MAX_VALUE_OFFSET // 2:
        return Period(end_dates[0], end_dates[1])
    return None


def _find_region_start(run: list[Term], label: Term) -> int:
    return next(term.end for term in run if label.start - term.end <= MAX_VALUE_OFFSET // 2)


def _read_time_range(times: Sequence[TimeToken], region: Span) -> Sequence[TimeToken]:
    found = list_between(times, region.start, region.end)[:2]
    return found if len(found) == 2 and found[1].is_range_end else found[:1]


def _find_labelled_time(
    document: Document, expected: Set[Concept], concepts: PeriodLabels
) -> Sequence[TimeToken]:
    """Find a time that is stated apart from its date, as in "Check-in starts at 3 PM"."""
    labels = _list_labels(document, concepts)
    ends = [*(label.start for label in labels[1:]), len(document.grid.text)]
    for label, end in zip(labels, ends, strict=False):
        region = Span(label.end, min(end, label.end + 60))
        if label.concepts & expected and (
            times := _read_time_range(document.schedule_times, region)
        ):
            return times
    return []
