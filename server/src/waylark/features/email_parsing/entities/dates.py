"""Resolves each printed date to a calendar date, and records whether that is uncertain."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

from waylark.features.email_parsing.entities.date_syntax import DateMatch, DateReading, match_dates
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.labels import find_label
from waylark.features.email_parsing.text.spans import Span
from waylark.features.email_parsing.vocabulary.concepts import Concept

SCHEDULE_LABELS = frozenset(
    {Concept.DEPARTURE, Concept.ARRIVAL, Concept.CHECK_IN, Concept.CHECK_OUT, Concept.PICKUP}
    | {Concept.DROPOFF, Concept.EVENT_START, Concept.EVENT_END}
)
UNRELATED_DATE_LABELS = frozenset(
    {Concept.OTHER_DATE, Concept.BOOKED_AT, Concept.FREE_CANCELLATION}
)
# A message can be sent a little after the date that it is about.
PAST_TOLERANCE = timedelta(days=3)
MIN_SPREAD_DIFFERENCE_DAYS = 20
MONTH_FIRST_HINT_PATTERN = re.compile(r"\bUSD\b|(?<![A-Z])\$|\b[A-Z]{2},? \d{5}\b|\d ?[AP]M\b")
DAY_FIRST_HINT_PATTERN = re.compile(r"[£€]|\b(?:EUR|GBP|AUD|NZD|INR|CHF|SGD)\b|\.(?:uk|au|nz|ie)\b")


@dataclass(frozen=True)
class DateReference:
    """The day from which a missing year is inferred."""

    day: date
    is_sent_date: bool
    """False when only the day of the forward is known."""


@dataclass(slots=True, eq=False)
class DateToken(Span):
    value: date
    is_uncertain: bool
    has_year: bool
    is_bare_day: bool
    labels: frozenset[Concept]

    @property
    def is_unrelated(self) -> bool:
        return bool(self.labels & UNRELATED_DATE_LABELS)


def find_dates(grid: TextGrid, reference: DateReference, language: str) -> list[DateToken]:
    matches = match_dates(grid.words, reference.day.year, language)
    years = {
        (reading.month, reading.day): reading.year
        for match in matches
        if len(match.readings) == 1 and (reading := match.readings[0]).year
        if reading.year >= reference.day.year or not reference.is_sent_date
    }
    is_day_first, is_order_certain = _decide_order(grid, matches, reference, language)
    tokens: list[DateToken] = []
    previous_label = None
    for match in matches:
        reading = match.readings[0 if is_day_first else -1]
        year = reading.year or years.get((reading.month, reading.day))
        value, is_certain = _infer_year(reading._replace(year=year), match.weekdays, reference)
        if value is None:
            continue
        label = find_label(grid, match, SCHEDULE_LABELS | UNRELATED_DATE_LABELS)
        # A label applies to the first date after it on its line.
        is_label_consumed = label and label is previous_label and grid.is_same_line(label, match)
        previous_label = label
        is_uncertain = not is_certain or (len(match.readings) > 1 and not is_order_certain)
        labels = label.concepts if label and not is_label_consumed else frozenset()
        tokens.append(
            DateToken(
                match.start, match.end, value, is_uncertain, bool(year), match.is_bare_day, labels
            )
        )
    return tokens


def _infer_year(
    reading: DateReading, weekdays: frozenset[int], reference: DateReference
) -> tuple[date | None, bool]:
    """Return the date and whether its year is certain."""
    first_year = reference.day.year - 1
    candidates: list[date] = []
    for year in [reading.year] if reading.year else range(first_year, first_year + 4):
        with suppress(ValueError):
            candidates.append(date(year, reading.month, reading.day))
    if reading.year or not candidates:
        return next(iter(candidates), None), True
    upcoming = [day for day in candidates if day >= reference.day - PAST_TOLERANCE][:2]
    if not upcoming:
        return candidates[-1], False
    if not weekdays:
        return upcoming[0], reference.is_sent_date
    recent = [day for day in candidates if day < upcoming[0]][-1:]
    for day in [upcoming[0], *recent, *upcoming[1:]]:
        if day.weekday() in weekdays:
            return day, day == upcoming[0]
    return upcoming[0], False


def _decide_order(
    grid: TextGrid, matches: list[DateMatch], reference: DateReference, language: str
) -> tuple[bool, bool]:
    """Return whether numeric dates put the day first, and whether the text proves it."""
    ambiguous = [match for match in matches if len(match.readings) > 1]
    if not ambiguous:
        return True, True
    proven_orders = {match.is_day_first for match in matches} - {None}
    if len(proven_orders) == 1:
        return True in proven_orders, True
    known_days = {match.readings[0][1:] for match in matches if len(match.readings) == 1}
    known_days.add((reference.day.month, reference.day.day))
    day_first_score, month_first_score = (
        sum(_score_reading(match, index, known_days, reference) for match in ambiguous)
        for index in (0, 1)
    )
    if day_first_score != month_first_score:
        return day_first_score > month_first_score, True
    if language != "en":
        return True, True
    # The dates of one booking are days apart in the right order, and months apart in the other.
    day_first_spread, month_first_spread = (_measure_spread(matches, index) for index in (0, -1))
    if abs(day_first_spread - month_first_spread) > MIN_SPREAD_DIFFERENCE_DAYS:
        return day_first_spread < month_first_spread, False
    has_day_first_hint = DAY_FIRST_HINT_PATTERN.search(grid.text) is not None
    return has_day_first_hint or not MONTH_FIRST_HINT_PATTERN.search(grid.text), False


def _score_reading(
    match: DateMatch, index: int, known_days: set[tuple[int, int]], reference: DateReference
) -> int:
    reading = match.readings[index]
    value, _ = _infer_year(reading, frozenset(), reference)
    if value is None:
        return 0
    is_past = reference.is_sent_date and value < reference.day - PAST_TOLERANCE
    return 2 * (value.weekday() in match.weekdays) + 2 * (reading[1:] in known_days) - is_past


def _measure_spread(matches: list[DateMatch], index: int) -> int:
    """Return the days from each ambiguous date to the nearer of its neighbors in the text."""
    days = [31 * match.readings[index].month + match.readings[index].day for match in matches]
    gaps = [abs(second - first) for first, second in pairwise(days)]
    return sum(
        min(gaps[max(match_index - 1, 0) : match_index + 1], default=0)
        for match_index, match in enumerate(matches)
        if len(match.readings) > 1
    )
