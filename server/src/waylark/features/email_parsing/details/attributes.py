"""Finds the smaller fields: seats, classes, rooms, the number of travelers and the booking time."""

import re
from datetime import UTC, datetime, time

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.labels import is_label, iterate_values, read_text_value
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

FLIGHT_SEAT_PATTERN = re.compile(r"\d\d?[A-L](?:(?:, ?| and | & )\d\d?[A-L]){0,8}\b")
TRAIN_SEAT_PATTERN = re.compile(
    r"\d{1,3}[A-F]?(?:(?:, ?| and | & )\d{1,3}[A-F]?(?! [a-z]{4})){0,8}\b(?![:.]\d)"
)
COACH_PATTERN = re.compile(r"(?:\d{1,3}|[A-Z])\b(?![:.]\d)")
COUNT_BEFORE_PATTERN = re.compile(r"(?<![\w.,:/-])(\d\d?) ?(?:x )?\Z")
COUNT_PATTERN = re.compile(r"\d\d?\b(?![.,:/]\d)")
PERSON_PATTERN = re.compile(
    r"^(?:\d\. )?(?:Mr|Mrs|Ms|Miss|Mstr|Herr|Frau|Mme|Sra?)\.? (\w[\w' -]{3,50})$", re.IGNORECASE
)
LABELLED_NAME_PATTERN = re.compile(r"(?: \d| name)?:\s?([A-Z][^\W\d]{1,30}[ /][A-Z][^\W\d]{1,30})")
LIST_WORD_PATTERN = re.compile(" and | & ")
# The "2 nights, " before a room type.
LEADING_COUNTS_PATTERN = re.compile(r"^(?:\d\d? [a-zäöü]{3,12}, ){1,3}")
MAX_VALUE_LENGTH = 90
MAX_BREAKDOWN_GAP = 14


def find_labelled_value(
    grid: TextGrid, concept: Concept, pattern: re.Pattern[str], region: Span
) -> str | None:
    for label in list_between(grid.list_terms(concept), region.start, region.end):
        for value in iterate_values(grid, label):
            if match := pattern.match(grid.text, value.start, value.end):
                return LIST_WORD_PATTERN.sub(", ", match[0])
    return None


def find_cabin(grid: TextGrid, region: Span) -> str | None:
    for term in list_between(grid.list_terms(Concept.CABIN), region.start, region.end):
        name = grid.get_text(term)
        if not name.islower() and grid.get_line_length(term) <= MAX_VALUE_LENGTH:
            return name.title() if name.isupper() else name
    return None


def find_description(grid: TextGrid, label: Concept, start: int, *keywords: Concept) -> str | None:
    """Return the value of `label`, else the first short line that has one of `keywords`."""
    value = read_text_value(grid, label, start=start)
    if value and value.end - value.start <= MAX_VALUE_LENGTH:
        text = grid.get_text(value)
        if text[0].isalpha() and not re.search(r"\d[.,]\d\d", text):
            return text
    for keyword in keywords:
        for term in list_between(grid.list_terms(keyword), start, len(grid.text)):
            segment = grid.get_segment(term.start)
            if len(segment.text) <= MAX_VALUE_LENGTH:
                return LEADING_COUNTS_PATTERN.sub("", segment.text.rpartition(": ")[2])
    return None


def find_rate_name(grid: TextGrid, start: int) -> str | None:
    """Return the value of a Rate label, else a line such as "Flexible Rate"."""
    if name := find_description(grid, Concept.RATE_LABEL, start):
        return name
    for term in list_between(grid.list_terms(Concept.RATE_LABEL), start, len(grid.text)):
        segment = grid.get_segment(term.start)
        prefix = grid.folded[segment.start : term.start]
        is_price_label = re.search(r"night|daily|room|average|exchange|tax|best|\d", prefix)
        if (
            term.end == segment.end
            and 0 < len(prefix) < 40
            and not is_price_label
            and not is_label(grid, segment)
        ):
            return segment.text
    return None


def match_count_before(grid: TextGrid, term: Span) -> re.Match[str] | None:
    """Match the 2 of `2 adults`."""
    return COUNT_BEFORE_PATTERN.search(grid.folded, max(term.start - 5, 0), term.start)


def count_travelers(document: Document) -> int | None:
    grid = document.grid
    total, previous_end = 0, 0
    for term in grid.list_terms(Concept.TRAVELERS):
        match = match_count_before(grid, term)
        if total and (match is None or match.start() - previous_end > MAX_BREAKDOWN_GAP):
            break
        if match:
            # "2 adults, 1 child" is a sum, and "3 guests (2 adults" is not.
            if total and "(" in grid.text[previous_end : match.start()]:
                break
            total, previous_end = total + int(match[1]), term.end
    if total:
        return total
    if count := find_labelled_value(
        grid, Concept.TRAVELER_COUNT, COUNT_PATTERN, Span(0, len(grid.text))
    ):
        return int(count) or None
    names = {
        match[1].lower() for line in grid.segments if (match := PERSON_PATTERN.match(line.text))
    }
    labelled_names = set()
    for label in grid.list_terms(Concept.TRAVELERS):
        if match := LABELLED_NAME_PATTERN.match(grid.text, label.end):
            labelled_names.add(match[1].lower())
    return max(len(names), len(labelled_names)) or None


def find_booking_time(document: Document) -> datetime | None:
    """Return the printed purchase date. Its zone is not stated, so it is read as UTC."""
    date = next((date for date in document.dates if Concept.BOOKED_AT in date.labels), None)
    if date is None or date.is_uncertain:
        return None
    following = find_next(document.times, date.end)
    is_adjacent = following is not None and following.start - date.end <= 5
    return datetime.combine(
        date.value, following.value if following and is_adjacent else time(), UTC
    )
