"""Ranges of text, and binary searches over lists of them that are sorted by `start`."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import TypeVar


@dataclass(slots=True, eq=False)
class Span:
    """Never modified. Not frozen, which would slow the creation of each token."""

    start: int
    end: int


SpanT = TypeVar("SpanT", bound=Span)
get_start = attrgetter("start")


def join_spans(*spans: Span) -> Span:
    """Return the shortest span that covers all of `spans`."""
    return Span(min(span.start for span in spans), max(span.end for span in spans))


def list_between(spans: Sequence[SpanT], start: int, end: int) -> Sequence[SpanT]:
    """Return the spans that start at or after `start` and before `end`."""
    first_index = bisect_left(spans, start, key=get_start)
    return spans[first_index : bisect_left(spans, end, first_index, key=get_start)]


def find_previous(spans: Sequence[SpanT], position: int) -> SpanT | None:
    index = bisect_left(spans, position, key=get_start)
    return spans[index - 1] if index else None


def find_next(spans: Sequence[SpanT], position: int) -> SpanT | None:
    index = bisect_left(spans, position, key=get_start)
    return spans[index] if index < len(spans) else None


def find_nearest(spans: Sequence[SpanT], position: int) -> SpanT | None:
    neighbors = [find_previous(spans, position), find_next(spans, position)]
    return min(filter(None, neighbors), key=lambda span: abs(span.start - position), default=None)


def overlaps_any(spans: Sequence[Span], start: int, end: int) -> bool:
    previous = find_previous(spans, end)
    return previous is not None and previous.end > start


def group_nearby_spans(spans: Sequence[SpanT], max_gap: int) -> list[list[SpanT]]:
    groups: list[list[SpanT]] = []
    for span in spans:
        if groups and span.start - groups[-1][-1].end <= max_gap:
            groups[-1].append(span)
        else:
            groups.append([span])
    return groups


def mask_spans(text: str, spans: Sequence[Span], filler: str) -> str:
    """Return `text` with each character of `spans` replaced by `filler`."""
    parts, position = [], 0
    for span in sorted(spans, key=get_start):
        start = max(span.start, position)
        parts += [text[position:start], filler * (span.end - start)]
        position = max(span.end, start)
    return "".join([*parts, text[position:]])
