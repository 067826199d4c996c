"""Matches the ways to write a date. `dates.py` resolves the year and the day/month order."""

import calendar
import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from typing import NamedTuple

from waylark.features.email_parsing.text.spans import Span, get_start, overlaps_any
from waylark.features.email_parsing.text.words import Words, iterate_matches
from waylark.features.email_parsing.vocabulary.calendar_names import (
    load_month_numbers,
    load_weekday_numbers,
)

LETTERS_PATTERN = re.compile(r"[a-z]{3,}")
ORDINAL = r"(?:st|nd|rd|th|er|o|°|:e|\.)?"
RANGE_WORD = r" ?(?:-|to|au|al|a|bis|t/m|tot|till) ?"
NOT_A_TIME = r"(?!\d|[:.,h]\d| ?[ap]\.?m\b| ?(?:h|uhr|kg)\b)"
# A comma may follow the day without a space: `May 3,2027`.
NOT_A_DAY = r"(?!\d|[:.h]\d| ?[ap]\.?m\b| ?(?:h|uhr|kg)\b)"
DAY_BEFORE_PATTERN = re.compile(
    rf"(?=\d)(?<![\d$€£])(?<!\d[:.,/])(?:(?P<first_day>\d\d?){ORDINAL}{RANGE_WORD})?"
    rf"(?P<day>\d\d?){ORDINAL}(?P<gap>[-/\s]?)(?:de |of )?\Z"
)
DAY_AFTER_PATTERN = re.compile(
    rf"\.?(?P<gap>[-/\s]?)(?P<day>\d\d?)(?:st|nd|rd|th)?{NOT_A_DAY}(?![a-z])"
    rf"(?: ?- ?(?P<last_day>\d\d?)(?:st|nd|rd|th)?{NOT_A_TIME}(?![a-z]| [a-z]{{3}}|[-/]\d))?"
)
LONG_YEAR_PATTERN = re.compile(r"\.?,?\s?[-/]?(?:del? )?(20\d\d)(?!\d|[.,:]\d\d\b(?![:.]\d))")
SHORT_YEAR_PATTERN = re.compile(rf"\.?(?P<gap>,? ?'|[-/ ]|, |)(?P<year>\d\d){NOT_A_TIME}")
LEADING_YEAR_PATTERN = re.compile(r"(?<![\w#])(?<![a-z#] )(20\d\d)\.?[ /-]\Z")
YEAR_FIRST_PATTERN = re.compile(r"(?<![\d/.-])(20\d\d)[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)(?!\d)日?")
YEAR_LAST_PATTERN = re.compile(
    r"(?<![\d/])(?<!\d[.:])(\d\d?)(?P<separator>[-/.]) ?(\d\d?)(?P=separator)"
    r"(?: ?(20\d\d)|(\d\d))(?![\d/]|[.:]\d)"
)
NO_YEAR_PATTERN = re.compile(r"(?<![\d/.:])(\d\d?)(?:/(\d\d?)|\.(\d\d?)\.)(?![\d/])")
# Without a year or a weekday, `12/10` is a date only before a time or another date.
DATE_CONTEXT_PATTERN = re.compile(
    rf"[\s,•·|-]{{1,3}}(?:[a-z]{{1,4}} )?\d\d?[:h]\d\d|{RANGE_WORD}(?:zum )?\d\d?[./]\d\d?[./]"
)
WEEKDAY_BEFORE_PATTERN = re.compile(
    r"(?<![a-z0-9])([a-z]{3,10}|[a-z]{2}(?![\n\t\v]))"
    r"(?:-feira)?\.?,?\s?(?:[-·•] |the |den |le |, )?\Z"
)
WEEKDAY_AFTER_PATTERN = re.compile(r",? \(?([a-z]{3,10})\)?(?![ ,.]{0,3}\w)")
# These abbreviations are also English words, so they need more context to be a month.
AMBIGUOUS_MONTHS = frozenset({"out", "set", "ago", "gen", "mag"})
LEAP_YEAR = 2000


class DateReading(NamedTuple):
    year: int | None
    month: int
    day: int


@dataclass(slots=True, eq=False)
class DateMatch(Span):
    readings: tuple[DateReading, ...]
    """Two for an ambiguous numeric date, day first and then month first; otherwise one."""
    weekdays: frozenset[int] = frozenset()
    """What the printed weekday can mean, across languages."""
    is_day_first: bool | None = None
    """Set for a numeric date that has only one valid order."""
    is_bare_day: bool = False
    """True for the 9 of `9-14 August`, which may be an unrelated number."""


def match_dates(words: Words, reference_year: int, language: str | None) -> list[DateMatch]:
    """Return the dates in `words`, in order. Each span includes the weekday before it."""
    folded = words.folded
    candidates = [*_match_numeric_dates(words), *_match_named_dates(words, reference_year)]
    matches: list[DateMatch] = []
    for match in sorted(candidates, key=get_start):
        if match.readings and not overlaps_any(matches, match.start, match.end):
            matches.append(_add_weekday(folded, match, matches[-1].end if matches else 0, language))
    return matches


def _match_numeric_dates(words: Words) -> Iterator[DateMatch]:
    folded, starts = words.folded, words.number_starts
    for match in iterate_matches(YEAR_FIRST_PATTERN, folded, starts):
        yield DateMatch(*match.span(), _create_readings(*map(int, match.groups())))
    for match in iterate_matches(YEAR_LAST_PATTERN, folded, starts):
        year = int(match[4] or f"20{match[5]}")
        yield _create_numeric_match(match, year, int(match[3]), match["separator"] == ".")
    for match in iterate_matches(NO_YEAR_PATTERN, folded, starts):
        has_weekday = _find_weekday_before(folded, 0, match.start()) is not None
        if has_weekday or DATE_CONTEXT_PATTERN.match(folded, match.end()):
            yield _create_numeric_match(match, None, int(match[2] or match[3]), bool(match[3]))


def _create_numeric_match(
    match: re.Match[str], year: int | None, second: int, is_dotted: bool
) -> DateMatch:
    first = int(match[1])
    day_first = _create_readings(year, second, first)
    month_first = _create_readings(year, first, second)
    if day_first and (is_dotted or first == second):
        return DateMatch(*match.span(), day_first)
    is_day_first = None if day_first and month_first else bool(day_first)
    return DateMatch(*match.span(), day_first + month_first, is_day_first=is_day_first)


def _match_named_dates(words: Words, reference_year: int) -> Iterator[DateMatch]:
    folded, months = words.folded, load_month_numbers()
    consumed_end = 0
    for word in iterate_matches(LETTERS_PATTERN, folded, words.list_starts(months.keys())):
        search_start = max(consumed_end, word.start() - 20)
        before = DAY_BEFORE_PATTERN.search(folded, search_start, word.start())
        after = DAY_AFTER_PATTERN.match(folded, word.end())
        if before and not _is_same_date(folded, before, before.start("day")):
            before = None
        if after and not _is_month_first(folded, word, before, after):
            after = None
        matches = []
        if after:
            matches = _read_month_first(folded, word, after, months[word[0]], search_start)
        elif before:
            matches = _read_day_first(folded, word, before, months[word[0]], reference_year)
        if matches:
            consumed_end = matches[-1].end
            yield from matches


def _is_same_date(folded: str, day: re.Match[str], start: int) -> bool:
    """Accept a line break between day and month only in a calendar tile: `14` above `MAY`."""
    if day["gap"] in ("", " ", "-", "/"):
        return True
    starts_line = folded[start - 1 : start] in ("", "\n", "\t", "\v")
    return starts_line or _find_weekday_before(folded, 0, start) is not None


def _is_month_first(
    folded: str, word: re.Match[str], before: re.Match[str] | None, after: re.Match[str]
) -> bool:
    if word[0] in AMBIGUOUS_MONTHS or not _is_same_date(folded, after, word.start()):
        return False
    next_word = LETTERS_PATTERN.search(folded, after.end(), after.end() + 16)
    if word[0] == "mar" and next_word and next_word[0] in load_month_numbers():
        # `mar.` is Tuesday in French, Italian and Spanish.
        return next_word[0] in ("mar", "apr") and "," in folded[after.end() : next_word.start()]
    if before is None or (after["gap"] == " " and LONG_YEAR_PATTERN.match(folded, after.end())):
        return True
    return before["gap"] in ("\n", "\t", "\v") and after["gap"] == " " and int(after["day"]) < 24


def _read_month_first(
    folded: str, word: re.Match[str], after: re.Match[str], month: int, min_start: int
) -> list[DateMatch]:
    year_match = LONG_YEAR_PATTERN.match(folded, after.end())
    year = int(year_match[1]) if year_match else None
    end = year_match.end() if year_match else after.end()
    if year is None and (leading := LEADING_YEAR_PATTERN.search(folded, min_start, word.start())):
        readings = _create_readings(int(leading[1]), month, int(after["day"]))
        return [DateMatch(leading.start(), after.end("day"), readings)]
    readings = _create_readings(year, month, int(after["day"]))
    if not after["last_day"]:
        return [DateMatch(word.start(), end, readings)]
    last_readings = _create_readings(year, month, int(after["last_day"]))
    return [
        DateMatch(word.start(), after.end("day"), readings),
        DateMatch(after.start("last_day"), end, last_readings, is_bare_day=True),
    ]


def _read_day_first(
    folded: str, word: re.Match[str], before: re.Match[str], month: int, reference_year: int
) -> list[DateMatch]:
    year, end = _read_year(folded, word.end(), reference_year, is_compact=not before["gap"])
    has_context = year or "de" in before[0] or not before["gap"]
    start = before.start("day")
    if word[0] in AMBIGUOUS_MONTHS and not (has_context or _find_weekday_before(folded, 0, start)):
        return []
    day = int(before["day"])
    matches = [DateMatch(start, end, _create_readings(year, month, day))]
    if before["first_day"] and int(before["first_day"]) < day:
        readings = _create_readings(year, month, int(before["first_day"]))
        matches.insert(0, DateMatch(*before.span("first_day"), readings, is_bare_day=True))
    return matches


def _read_year(
    folded: str, start: int, reference_year: int, is_compact: bool
) -> tuple[int | None, int]:
    if match := LONG_YEAR_PATTERN.match(folded, start):
        # In an agency receipt, `10NOV 2035` is a date and a time.
        is_time = is_compact and match[0][0].isspace() and abs(int(match[1]) - reference_year) > 1
        return (None, start) if is_time else (int(match[1]), match.end())
    if match := SHORT_YEAR_PATTERN.match(folded, start):
        year = 2000 + int(match["year"])
        if not match["gap"].endswith(" ") or -5 <= year - reference_year <= 2:
            return year, match.end()
    return None, start


def _create_readings(year: int | None, month: int, day: int) -> tuple[DateReading, ...]:
    is_valid = 1 <= month <= 12 and 1 <= day <= calendar.monthrange(year or LEAP_YEAR, month)[1]
    return (DateReading(year, month, day),) if is_valid else ()


def _find_weekday_before(folded: str, min_start: int, position: int) -> re.Match[str] | None:
    match = WEEKDAY_BEFORE_PATTERN.search(folded, max(min_start, position - 22), position)
    return match if match and match[1] in load_weekday_numbers(None) else None


def _add_weekday(folded: str, match: DateMatch, min_start: int, language: str | None) -> DateMatch:
    before = _find_weekday_before(folded, min_start, match.start)
    word = before or WEEKDAY_AFTER_PATTERN.match(folded, match.end)
    weekdays = load_weekday_numbers(language).get(word[1]) if word else None
    if word is None or weekdays is None:
        return match
    start, end = min(word.start(), match.start), max(word.end(), match.end)
    return replace(match, start=start, end=end, weekdays=frozenset(weekdays))
