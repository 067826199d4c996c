"""Connects labels and values, wherever the layout puts one in relation to the other."""

import re
from collections.abc import Iterable, Iterator, Set
from itertools import takewhile

from waylark.features.email_parsing.text.grid import Segment, Term, TextGrid
from waylark.features.email_parsing.text.spans import Span, list_between
from waylark.features.email_parsing.vocabulary.concepts import BRAND_CONCEPTS, Concept

MAX_LABEL_GAP = 70
MAX_LABEL_LENGTH = 120
MAX_HEADING_OFFSET = 16
MAX_HEADER_ROW_DISTANCE = 25
MIN_STACKED_LABELS = 3
MAX_STACKED_LABELS = 12
MIN_LABEL_COVERAGE = 0.55
VALUE_CONCEPTS = frozenset(
    {Concept.ROOM_KIND, Concept.CABIN, Concept.CAR_CLASS, Concept.SIMILAR_MODEL, Concept.STATION}
    | BRAND_CONCEPTS
)
COLUMN_CONCEPTS = frozenset({Concept.DEPARTURE, Concept.ARRIVAL, Concept.EVENT_START})
DIGIT_PATTERN = re.compile(r"\d")
SENTENCE_END_PATTERN = re.compile(r"[a-z)]{4}[.!?] ")
LABEL_SUFFIX_PATTERN = re.compile(r"(?:\([^()\n]{0,30}\)|[ :#.°=-])*")


def find_label(grid: TextGrid, value: Span, concepts: Set[Concept]) -> Term | None:
    """Return the term among `concepts` that labels `value`, from its left or from above."""
    segment = grid.get_segment(value.start)
    search_start = max(segment.start, value.start - MAX_LABEL_GAP)
    if terms := _list_terms(grid, Span(search_start, value.start), concepts):
        is_other_sentence = SENTENCE_END_PATTERN.search(grid.folded, terms[-1].end, value.start)
        return None if is_other_sentence else terms[-1]
    if value.start - segment.start > MAX_LABEL_GAP:
        return None
    for candidate in _iterate_label_segments(grid, segment):
        if (terms := _list_terms(grid, candidate, concepts)) and is_label(grid, candidate):
            is_button = Concept.BUTTON in terms[-1].concepts and not candidate.text.endswith(":")
            # A header row that has lost its columns does not say which label is whose.
            is_row = len(terms) > 2 and any(term.concepts & COLUMN_CONCEPTS for term in terms)
            return None if is_button or is_row else terms[-1]
    return None


def iterate_values(grid: TextGrid, label: Span) -> Iterator[Span]:
    """Yield the spans that may hold the value of `label`, the most likely first."""
    segment = grid.get_segment(label.start)
    suffix = LABEL_SUFFIX_PATTERN.match(grid.text, label.end, segment.end)
    value_start = suffix.end() if suffix else label.end
    if value_start < segment.end:
        yield Span(value_start, segment.end)
        if not segment.text.endswith(":") and not is_label(grid, segment):
            return
    if stacked_value := _find_stacked_value(grid, segment):
        yield stacked_value
    following = grid.segments[segment.index + 1 : segment.index + 2]
    below = _list_segments_below(grid, segment)[:1]
    is_header_row = segment is grid.get_cell(segment)[-1] and _is_header_row(grid, segment.row)
    yield from below + following if is_header_row else following + below


def read_text_value(grid: TextGrid, *concepts: Concept, start: int = 0) -> Span | None:
    """Return the first value after `start` whose label is one of `concepts`."""
    for label in grid.list_terms(*concepts):
        if label.start >= start and is_field_label(grid, label):
            value = next(iterate_values(grid, label), None)
            if value and not grid.get_text(value).endswith(":"):
                return value
    return None


def is_label(grid: TextGrid, segment: Segment) -> bool:
    """Return True when `segment` names a value and holds none."""
    if segment.text.endswith(":"):
        return True
    if len(segment.text) > MAX_LABEL_LENGTH or DIGIT_PATTERN.search(segment.text):
        return False
    length = 0
    for term in list_between(grid.terms, segment.start, segment.end):
        if not term.concepts <= VALUE_CONCEPTS:
            length += term.end - term.start + 1
    return length / len(segment.text) >= MIN_LABEL_COVERAGE


def is_heading(grid: TextGrid, term: Span) -> bool:
    """Return True when `term` starts a line or precedes a colon, unlike a word in a sentence."""
    offset = term.start - grid.get_segment(term.start).start
    return offset <= MAX_HEADING_OFFSET or ":" in grid.text[term.end : term.end + 8]


def is_field_label(grid: TextGrid, term: Span) -> bool:
    """Return True when `term` is followed by a colon, or is all that its line holds."""
    segment = grid.get_segment(term.start)
    if ":" in grid.text[term.end : min(term.end + 2, segment.end)]:
        return True
    return term.start == segment.start and term.end >= segment.end - 1


def _list_terms(grid: TextGrid, span: Span, concepts: Set[Concept]) -> list[Term]:
    terms = list_between(grid.terms, span.start, span.end)
    return [term for term in terms if not term.concepts.isdisjoint(concepts)]


def _iterate_label_segments(grid: TextGrid, segment: Segment) -> Iterator[Segment]:
    """Yield the lines above in the cell, the cell on the left, then the column's header."""
    cell = grid.get_cell(segment)
    line_index = segment.index - cell[0].index
    yield from reversed(cell[max(line_index - 3, 0) : line_index])
    row = grid.rows[segment.row]
    if segment.column:
        yield row[segment.column - 1][-1]
    if len(row) == 1:
        if segment.row and len(grid.rows[segment.row - 1]) == 1:
            yield grid.rows[segment.row - 1][0][-1]
        return
    # Two columns are more often label and value pairs than a table with a header.
    max_distance = MAX_HEADER_ROW_DISTANCE if len(row) > 2 else 3
    for row_index in reversed(range(max(segment.row - max_distance, 0), segment.row)):
        if len(grid.rows[row_index]) == len(row) and _is_header_row(grid, row_index):
            yield from reversed(grid.rows[row_index][segment.column])
            return


def _is_header_row(grid: TextGrid, row_index: int) -> bool:
    row = grid.rows[row_index]
    if not 1 < len(row) <= MAX_STACKED_LABELS:
        return False
    label_count = sum(is_label(grid, cell[-1]) for cell in row)
    return label_count >= max(2, len(row) / 2 + 0.5)


def _list_segments_below(grid: TextGrid, segment: Segment) -> list[Segment]:
    rows = grid.rows[segment.row : segment.row + 2]
    has_same_columns = len(rows) == 2 and len(rows[0]) == len(rows[1]) > 1
    return rows[1][segment.column] if has_same_columns else []


def _find_stacked_value(grid: TextGrid, segment: Segment) -> Segment | None:
    """Handle a column of labels that is followed by the column of their values."""

    def count_labels(segments: Iterable[Segment]) -> int:
        return len(list(takewhile(lambda other: other.text.endswith(":"), segments)))

    if not segment.text.endswith(":"):
        return None
    following_count = count_labels(
        grid.segments[segment.index : segment.index + MAX_STACKED_LABELS]
    )
    preceding = grid.segments[max(segment.index - MAX_STACKED_LABELS, 0) : segment.index]
    label_count = following_count + count_labels(reversed(preceding))
    value_index = segment.index + label_count
    is_stack = label_count >= MIN_STACKED_LABELS
    return grid.segments[value_index] if is_stack and value_index < len(grid.segments) else None
