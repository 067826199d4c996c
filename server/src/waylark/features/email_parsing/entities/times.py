"""Finds times of day, and tells them apart from durations, prices and other numbers."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import time

from waylark.features.email_parsing.entities.dates import SCHEDULE_LABELS, UNRELATED_DATE_LABELS
from waylark.features.email_parsing.text.grid import Term, TextGrid
from waylark.features.email_parsing.text.labels import find_label
from waylark.features.email_parsing.text.spans import Span, mask_spans
from waylark.features.email_parsing.text.words import iterate_matches
from waylark.features.email_parsing.vocabulary.concepts import Concept

UNRELATED_TIME_LABELS = UNRELATED_DATE_LABELS | {Concept.OTHER_TIME}
DATE_MASK = "\x01"
PRICE_MASK = "\x02"
TIME_WORDS = frozenset({"noon", "midday", "midnight", "mediodia", "mezzogiorno"})
TIME_PATTERN = re.compile(
    r"(?<![\d+#])(?<!\d[:.,])(?<![a-su-z])(?<!gmt-)(?<!utc-)(?:"
    r"(?P<hour>\d\d?)(?:(?P<separator>[:.]| ?h ?|u)(?P<minute>\d\d)(?::\d\d)?|(?P<compact>\d\d))?"
    r"(?!\d|[.,]\d)(?:(?:\s?(?P<meridiem>[ap])\.? ?m\b\.?|(?P<letter>[ap])\b)"
    r"| ?(?P<unit>uhr|uur|hours|hrs|hs|h|noon|midnight)\b)?"
    rf"|(?<![a-z])(?P<word>{'|'.join(sorted(TIME_WORDS))})\b)"
)
TIME_PREFIX_PATTERN = re.compile(
    r"\b(?:kl|klockan|om|ore|alle|um|las|as|das|avant|apres|des|a partir de)\.? \Z"
)
OTHER_UNIT_PATTERN = re.compile(r" ?(?:m|min|mins|minutes|mn|kg|km|%|miles|std)\b| ?%")
# In an agency's receipt, the times follow the date or the status code HK1.
ADJACENT_DATE_PATTERN = re.compile(rf"(?:{DATE_MASK}|\bhk\d)[ \t,/-]{{1,3}}(?:at )?\Z")
RANGE_PATTERN = re.compile(r" ?(?:-|to|until|till|and|bis|a|as|tot|alle|→)(?: kl\.?)? ?")
DAY_OFFSET_PATTERN = re.compile(r"\s?\(?(?:[jd] ?)?(?:\+ ?([12])|(-1) ?d)(?![\d:.]| \d{3}| ?\(\d)")
DURATION_PATTERN = re.compile(r"\d ?(?:h|hrs?|hours?|m|mins?|minutes|std)(?![a-z])")
# `2h15` is a time in these languages, and a duration in the others.
LANGUAGES_WITH_H_TIMES = ("fr", "pt", "es", "nl")
MAX_GAP = 150
MAX_LABEL_DISTANCE = 25


@dataclass(slots=True, eq=False)
class TimeToken(Span):
    value: time
    labels: frozenset[Concept]
    day_offset: int | None
    """The 1 of `06:00 +1`."""
    is_range_end: bool
    """True for the second time of `15:00 - 23:00`."""

    @property
    def is_unrelated(self) -> bool:
        return bool(self.labels & UNRELATED_TIME_LABELS)


def find_times(
    grid: TextGrid, dates: Sequence[Span], prices: Sequence[Span], language: str
) -> list[TimeToken]:
    text = mask_spans(mask_spans(grid.folded, dates, DATE_MASK), prices, PRICE_MASK)
    starts = sorted(grid.words.number_starts + grid.words.list_starts(TIME_WORDS))
    matches = list(iterate_matches(TIME_PATTERN, text, starts))
    separator_counts = Counter(match["separator"] for match in matches)
    has_colon_times = separator_counts[":"] > max(separator_counts["h"], 1)
    tokens: list[TimeToken] = []
    previous_label: Term | None = None
    for match in matches:
        value = _read_time(match)
        if value is None or (_is_bare_number(match) and not _has_prefix(text, match)):
            continue
        span = Span(*match.span())
        label = find_label(grid, span, SCHEDULE_LABELS | UNRELATED_TIME_LABELS)
        gap = text[max(tokens[-1].end, span.start - MAX_GAP) : span.start] if tokens else "\n"
        is_range_end = RANGE_PATTERN.fullmatch(gap) is not None
        follows_time = is_range_end or (bool(match["compact"]) and gap in (" ", "\t"))
        is_labelled = label is not None and grid.measure_distance(label, span) <= MAX_LABEL_DISTANCE
        if not _is_time(text, match, language, has_colon_times, is_labelled or follows_time):
            continue
        # A label applies to the first value after it on its row, which may be a range.
        has_earlier_time = label is previous_label and "\n" not in gap
        is_label_consumed = not is_range_end and (
            has_earlier_time or _has_duration(grid, label, span)
        )
        previous_label = label
        labels = label.concepts if label and not is_label_consumed else frozenset()
        if is_range_end:
            labels &= UNRELATED_TIME_LABELS
            tokens[-1] = _share_meridiem(grid, tokens[-1], match, value)
        offset = DAY_OFFSET_PATTERN.match(text, span.end)
        day_offset = int(offset[1] or offset[2]) if offset else None
        tokens.append(TimeToken(span.start, span.end, value, labels, day_offset, is_range_end))
    return tokens


def parse_first_time(folded: str) -> time | None:
    matches = (match for match in TIME_PATTERN.finditer(folded) if not _is_bare_number(match))
    return next(filter(None, map(_read_time, matches)), None)


def _has_duration(grid: TextGrid, label: Term | None, time_span: Span) -> bool:
    """Return True for `Duration 2h 15m 08:50`, where the label is not that of the time."""
    return (
        label is not None
        and Concept.OTHER_TIME in label.concepts
        and grid.is_same_line(label, time_span)
        and DURATION_PATTERN.search(grid.folded, label.start - 2, time_span.start) is not None
    )


def _read_time(match: re.Match[str]) -> time | None:
    if word := match["word"]:
        return time(0 if word == "midnight" else 12)
    hour, minute = int(match["hour"]), int(match["minute"] or match["compact"] or 0)
    meridiem = match["meridiem"] or match["letter"]
    if match["unit"] == "midnight" or (hour, minute) == (24, 0):
        hour = 0
    elif meridiem and hour <= 12:
        hour = hour % 12 + (12 if meridiem == "p" else 0)
    return time(hour, minute) if hour < 24 and minute < 60 else None


def _is_bare_number(match: re.Match[str]) -> bool:
    return not any(match.group("separator", "compact", "meridiem", "unit", "word"))


def _has_prefix(text: str, match: re.Match[str]) -> bool:
    prefix = TIME_PREFIX_PATTERN.search(text, max(match.start() - 14, 0), match.start())
    return prefix is not None and (
        not _is_bare_number(match) or prefix[0].startswith(("kl", "ore"))
    )


def _is_time(
    text: str, match: re.Match[str], language: str, has_colon_times: bool, is_labelled: bool
) -> bool:
    """Accept a form that is also a duration, a decimal or a year only where a time is expected."""
    if match["meridiem"] or match["word"] or match["unit"] in ("uhr", "uur", "noon", "midnight"):
        return True
    if OTHER_UNIT_PATTERN.match(text, match.end()):
        return False
    if match["separator"] == ":":
        return True
    if text[match.end() : match.end() + 1].isalpha():
        return False
    follows_date = ADJACENT_DATE_PATTERN.search(text, max(match.start() - 8, 0), match.start())
    is_expected = is_labelled or follows_date is not None
    if match["compact"]:
        return bool(match["letter"]) or (
            len(match["hour"]) == 2 and (is_expected or bool(match["unit"]))
        )
    if _has_prefix(text, match):
        return True
    if match["separator"] == ".":
        return is_expected or bool(match["unit"]) or not has_colon_times
    if match["minute"] and not has_colon_times:
        return True
    is_expected |= len(match["hour"]) == 2 and bool(match["minute"])
    return (
        is_expected and language in LANGUAGES_WITH_H_TIMES and match["unit"] not in ("hrs", "hours")
    )


def _share_meridiem(
    grid: TextGrid, start: TimeToken, end_match: re.Match[str], end_value: time
) -> TimeToken:
    """Read the 7:00 of `7:00 - 9:00 PM` as 19:00."""
    has_own_meridiem = any(letter in "ap" for letter in grid.folded[start.start : start.end])
    if end_match["meridiem"] != "p" or has_own_meridiem or start.value.hour >= 12:
        return start
    afternoon = start.value.replace(hour=start.value.hour + 12)
    return replace(start, value=afternoon) if afternoon <= end_value else start
