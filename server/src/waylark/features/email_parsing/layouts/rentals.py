"""Extracts car rentals."""

from collections.abc import Iterator
from itertools import islice, pairwise

from waylark.features.email_parsing.document import Document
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
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.labels import is_heading, is_label, iterate_values
from waylark.features.email_parsing.text.spans import Span, list_between, mask_spans
from waylark.features.email_parsing.vocabulary.concepts import Concept

RENTAL_LABELS = PeriodLabels({Concept.PICKUP}, {Concept.DROPOFF})
MAX_LOCATION_LINES = 7
MAX_LOCATION_LENGTH = 100
MAX_UNLABELLED_GAP = 300
PUNCTUATION = " ,:;-–@&/"


def extract_rentals(document: Document, needs_labels: bool) -> list[Draft]:
    periods = find_labelled_periods(document, RENTAL_LABELS)
    is_labelled = bool(periods)
    if not periods and not needs_labels:
        periods = _find_unlabelled_periods(document)
    drafts = []
    for period in periods:
        start_times, end_times = find_period_times(document, period, RENTAL_LABELS)
        pickup_location = _read_location(document, Concept.PICKUP)
        plan = ParsedPlan(
            type="car",
            date=period.start_date.value,
            start_time=start_times[0].value if start_times else None,
            end_date=period.end_date.value,
            end_time=end_times[0].value if end_times else None,
            pickup_location=pickup_location,
            dropoff_location=_read_location(document, Concept.DROPOFF) or pickup_location,
        )
        if len(start_times) == 2 and not end_times:
            plan.end_time = start_times[1].value
        if period.is_uncertain or not is_labelled or len(periods) > 1:
            flag_field(plan, "date")
        drafts.append(Draft(plan, period.span))
    return drafts


def _find_unlabelled_periods(document: Document) -> list[Period]:
    periods = (create_period(first, second) for first, second in pairwise(document.schedule_dates))
    return [
        period
        for period in periods
        if period.day_count > 0
        and period.end_date.start - period.start_date.end < MAX_UNLABELLED_GAP
    ][:1]


def _read_location(document: Document, concept: Concept) -> str | None:
    """Return the first line under a label that is neither a date, a time nor another label."""
    grid = document.grid
    text = mask_spans(grid.text, [*document.dates, *document.times], "\n")
    labels = list_between(grid.list_terms(concept), document.body.start, len(grid.text))
    for label in (label for label in labels if is_heading(grid, label)):
        for line in _iterate_value_lines(grid, label, concept):
            content = text[max(line.start, label.end) : line.end].rpartition(": ")[2]
            location = max((part.strip(PUNCTUATION) for part in content.split("\n")), key=len)
            if len(location) > 3 and not location[0].islower():
                return None if location.lower().startswith("same ") else location
    return None


def _iterate_value_lines(grid: TextGrid, label: Span, concept: Concept) -> Iterator[Segment]:
    opposite_labels = grid.list_terms(*({Concept.PICKUP, Concept.DROPOFF} - {concept}))
    airport_terms = grid.list_terms(Concept.AIR_TRAVEL)
    label_line = grid.get_segment(label.start)
    lines = [grid.get_segment(value.start) for value in islice(iterate_values(grid, label), 1)]
    lines += grid.segments[label_line.index : label_line.index + MAX_LOCATION_LINES]
    for line in lines:
        if line is not label_line and list_between(opposite_labels, line.start, line.end):
            return
        is_value = not is_label(grid, line) or list_between(airport_terms, line.start, line.end)
        if is_value and len(line.text) <= MAX_LOCATION_LENGTH:
            yield line
