"""Reads the cancellation policy: whether a booking is refundable, and until when."""

import re
from datetime import date, datetime, time, timedelta, timezone

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.entities.utc_offsets import parse_utc_offset
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import Term
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_DEADLINE_OFFSET = 130
MAX_POLICY_COUNT = 20
MAX_TIME_OFFSET = 45
MAX_SUFFIX_LENGTH = 14
MAX_RATE_LINE_LENGTH = 90
COUNT_PATTERN = re.compile(r"(?<![\d:.])(\d\d?)\)? ?\Z")
DAY_OF_ARRIVAL_PATTERN = re.compile(r"day of (?:your )?(?:arrival|check)|anreisetag|jour d.arrivee")


def add_cancellation_policy(document: Document, plan: ParsedPlan) -> None:
    grid = document.grid
    if plan.date and plan.type not in ("flight", "train"):
        start = datetime.combine(plan.date, plan.start_time or time())
        deadlines = (
            _read_deadline(document, term, start)
            for term in grid.list_terms(Concept.FREE_CANCELLATION)[:MAX_POLICY_COUNT]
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


def _read_deadline(document: Document, term: Term, start: datetime) -> datetime | None:
    """Read the deadline that `term` introduces, for a plan that starts at `start`."""
    grid = document.grid
    # A heading's policy is on the line below it.
    line_end = grid.get_segment(term.end + 2).end
    non_refundable_term = find_next(grid.list_terms(Concept.NON_REFUNDABLE), term.start)
    end = min(
        term.end + MAX_DEADLINE_OFFSET,
        non_refundable_term.start if non_refundable_term else len(grid.text),
    )
    reference = document.reference
    # A fee that applies from the day of booking leaves no time to cancel.
    earliest = (
        min(reference.day + timedelta(days=1), start.date()) if reference.is_sent_date else date.min
    )
    for token in list_between(document.dates, term.start, end):
        is_schedule_date = token.start >= line_end and token.labels and not token.is_unrelated
        if earliest <= token.value <= start.date() and not is_schedule_date:
            return _add_printed_time(document, term, token)
    return _read_relative_deadline(document, Span(term.start, min(end, line_end)), start)


def _add_printed_time(document: Document, term: Term, token: DateToken) -> datetime:
    search_start = max(term.start, token.start - MAX_TIME_OFFSET)
    times = list_between(document.times, search_start, token.end + MAX_SUFFIX_LENGTH)
    if not times:
        return datetime.combine(token.value, time())
    offset = parse_utc_offset(document.grid.text[times[0].end : times[0].end + MAX_SUFFIX_LENGTH])
    return datetime.combine(
        token.value, times[0].value, None if offset is None else timezone(offset)
    )


def _read_relative_deadline(document: Document, region: Span, start: datetime) -> datetime | None:
    """Read "48 hours before arrival" and "by 6 PM on the day of arrival"."""
    grid = document.grid
    times = list_between(document.times, region.start, region.end)
    term = find_next(grid.list_terms(Concept.DAYS_BEFORE, Concept.HOURS_BEFORE), region.start)
    count = COUNT_PATTERN.search(grid.text, term.start - 5, term.start) if term else None
    if term and count and term.start < region.end:
        if Concept.HOURS_BEFORE in term.concepts:
            return start - timedelta(hours=int(count[1]))
        day = start.date() - timedelta(days=int(count[1]))
        return datetime.combine(day, times[0].value if times else time())
    if times and DAY_OF_ARRIVAL_PATTERN.search(grid.folded, region.start, region.end):
        return datetime.combine(start.date(), times[0].value)
    return None
