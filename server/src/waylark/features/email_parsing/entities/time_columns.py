"""Labels the times of a table whose header or units do not say what each one is."""

from dataclasses import replace
from itertools import cycle

from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.text.grid import Term, TextGrid
from waylark.features.email_parsing.text.spans import find_next, group_nearby_spans, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_HEADER_GAP = 24
MAX_ROW_GAP = 150
MAX_DURATION_GAP = 45
MINUTES_PER_DAY = 24 * 60


def label_time_columns(grid: TextGrid, times: list[TimeToken]) -> list[TimeToken]:
    labels = _read_flattened_headers(grid, times)
    for duration in _find_durations(times):
        labels.setdefault(duration, frozenset({Concept.OTHER_TIME}))
    return [replace(time, labels=labels[time]) if time in labels else time for time in times]


def _read_flattened_headers(
    grid: TextGrid, times: list[TimeToken]
) -> dict[TimeToken, frozenset[Concept]]:
    """Label the times under `Boarding Departure Arrival` in turn, when the columns are lost."""
    terms = grid.list_terms(Concept.DEPARTURE, Concept.ARRIVAL, Concept.OTHER_TIME)
    headers = [
        group for group in group_nearby_spans(terms, MAX_HEADER_GAP) if _is_header(group, times)
    ]
    labels: dict[TimeToken, frozenset[Concept]] = {}
    for header, next_header in zip(headers, [*headers[1:], None], strict=False):
        end = next_header[0].start if next_header else len(grid.text)
        first_time = find_next(times, header[-1].end)
        if first_time is None or first_time.start > min(end, header[-1].end + MAX_ROW_GAP):
            continue
        rows = group_nearby_spans(list_between(times, first_time.start, end), MAX_ROW_GAP)[0]
        values = [rows[0], *(time for time in rows[1:] if not time.labels)]
        if len(values) % len(header) == 0:
            labels |= {time: term.concepts for time, term in zip(values, cycle(header))}
    return labels


def _is_header(terms: list[Term], times: list[TimeToken]) -> bool:
    other_count = sum(Concept.OTHER_TIME in term.concepts for term in terms)
    has_values = bool(list_between(times, terms[0].start, terms[-1].end))
    return other_count > 0 and len(terms) - other_count == 2 and not has_values


def _find_durations(times: list[TimeToken]) -> list[TimeToken]:
    """Find the 02:15 in `10:00 02:15 12:15` and in `10:00 12:15 02:15`."""
    durations = []
    for first, second, third in zip(times, times[1:], times[2:], strict=False):
        if max(second.start - first.end, third.start - second.end) > MAX_DURATION_GAP:
            continue
        for duration, arrival in ((second, third), (third, second)):
            elapsed = (_count_minutes(arrival) - _count_minutes(first)) % MINUTES_PER_DAY
            if not duration.labels and 0 < _count_minutes(duration) == elapsed:
                durations.append(duration)
    return durations


def _count_minutes(time: TimeToken) -> int:
    return time.value.hour * 60 + time.value.minute
