"""Reads the cancellation policy: whether a booking is refundable, and until when."""

import re
from datetime import datetime, time, timedelta, timezone

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.times import parse_utc_offset
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import Term
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_DEADLINE_OFFSET = 130
MAX_TIME_OFFSET = 45
MAX_RATE_LINE_LENGTH = 90
COUNT_PATTERN = re.compile(r"(?<![\d:.])(\d\d?)\)? ?\Z")
DAY_OF_ARRIVAL_PATTERN = re.compile(r"day of (?:your )?(?:arrival|check)|anreisetag|jour d.arrivee")


def add_cancellation_policy(document: Document, plan: ParsedPlan) -> None:
    grid = document.grid
    if plan.type not in ("flight", "train"):
        deadlines = (
            _read_deadline(document, term, plan)
            for term in grid.list_terms(Concept.FREE_CANCELLATION)
        )
        # The earliest reading is the safe one: cancelling too early costs nothing.
        plan.free_cancel_until = min(
            filter(None, deadlines),
            key=lambda deadline: deadline.replace(tzinfo=None),
            default=None,
        )
    if plan.free_cancel_until:
        plan.refundable = True
    elif any(_is_statement(document, term) for term in grid.list_terms(Concept.NON_REFUNDABLE)):
        plan.refundable = False
    elif any(_is_statement(document, term) for term in grid.list_terms(Concept.REFUNDABLE)):
        plan.refundable = True


def _is_statement(document: Document, term: Term) -> bool:
    """Return False for general conditions, which describe fares that the traveler may not have."""
    segment = document.grid.get_segment(term.start)
    conditions = list_between(
        document.grid.list_terms(Concept.CONDITION), segment.start, term.start
    )
    is_near_start = term.start - segment.start <= MAX_RATE_LINE_LENGTH // 2
    return not conditions and (len(segment.text) <= MAX_RATE_LINE_LENGTH or is_near_start)


def _read_deadline(document: Document, term: Term, plan: ParsedPlan) -> datetime | None:
    grid = document.grid
    if plan.date is None:
        return None
    region = Span(term.start, term.end + MAX_DEADLINE_OFFSET)
    line_end = grid.get_segment(term.end + 2).end
    if denial := find_next(grid.list_terms(Concept.NON_REFUNDABLE), term.start):
        region = Span(region.start, min(region.end, denial.start))
    dates = [
        date
        for date in list_between(document.dates, region.start, region.end)
        if date.value <= plan.date
        and (
            date.value > document.reference.day
            or date.value == plan.date
            or not document.reference.is_sent_date
        )
        and (date.start < line_end or not date.labels or date.is_unrelated)
    ]
    if dates:
        times = list_between(
            document.times, max(term.start, dates[0].start - MAX_TIME_OFFSET), dates[0].end + 14
        )
        deadline = datetime.combine(dates[0].value, times[0].value if times else time())
        offset = parse_utc_offset(grid.text[times[0].end : times[0].end + 12]) if times else None
        return deadline if offset is None else deadline.replace(tzinfo=timezone(offset))
    return _read_relative_deadline(document, Span(term.start, min(region.end, line_end)), plan)


def _read_relative_deadline(document: Document, region: Span, plan: ParsedPlan) -> datetime | None:
    """Read "48 hours before arrival" and "by 6 PM on the day of arrival"."""
    grid = document.grid
    assert plan.date is not None
    times = list_between(document.times, region.start, region.end)
    term = find_next(grid.list_terms(Concept.DAYS_BEFORE, Concept.HOURS_BEFORE), region.start)
    count = COUNT_PATTERN.search(grid.text, term.start - 5, term.start) if term else None
    if term and count and term.start < region.end:
        if Concept.HOURS_BEFORE in term.concepts:
            start = datetime.combine(plan.date, plan.start_time or time())
            return start - timedelta(hours=int(count[1]))
        day = plan.date - timedelta(days=int(count[1]))
        return datetime.combine(day, times[0].value if times else time())
    if times and DAY_OF_ARRIVAL_PATTERN.search(grid.folded, region.start, region.end):
        return datetime.combine(plan.date, times[0].value)
    return None
