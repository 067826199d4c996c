"""Splits a body into sections: a heading, a date and usually a code for each booking."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.codes import GENERIC_RANK, CodeMention
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.layouts.headings import (
    find_title,
    find_type_heading,
    is_stay_heading,
    list_heading_lines,
)
from waylark.features.email_parsing.layouts.listings import find_listing, has_event_term
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

END_LABELS = frozenset({Concept.CHECK_OUT, Concept.DROPOFF, Concept.EVENT_END})
# Text further than this below a section's last date is the footer of the message.
MAX_TRAILING_LENGTH = 500


@dataclass(slots=True, eq=False)
class Section(Span):
    heading: str
    date: DateToken
    codes: list[CodeMention]
    """The labelled codes whose first occurrence in the body is in this section."""


@dataclass(frozen=True)
class _Boundary:
    start: int
    heading: str
    has_type_heading: bool
    date: DateToken


def find_sections(document: Document) -> list[Section]:
    """Return the sections in printed order, or an empty list when there are fewer than two."""
    if len(document.schedule_dates) < 2:
        return []
    codes = _list_distinct_codes(document)
    boundaries = _drop_inner_boundaries(document, list(_iterate_boundaries(document, codes)), codes)
    if len(boundaries) < 2:
        return []
    sections = []
    for boundary, limit in zip(boundaries, _list_ends(document, boundaries), strict=True):
        last_date = list_between(document.schedule_dates, boundary.start, limit)[-1]
        end = min(limit, document.grid.get_segment(last_date.end + MAX_TRAILING_LENGTH).end)
        section_codes = list(list_between(codes, boundary.start, end))
        if not section_codes and (listing := _find_event_listing(document, boundary, end)):
            end = listing.end
        sections.append(
            Section(boundary.start, end, boundary.heading, boundary.date, section_codes)
        )
    return sections


def _list_distinct_codes(document: Document) -> list[CodeMention]:
    codes: dict[str, CodeMention] = {}
    for mention in document.codes:
        if mention.rank <= GENERIC_RANK and mention.start >= document.body.start:
            codes.setdefault(mention.code, mention)
    return list(codes.values())


def _iterate_boundaries(document: Document, codes: list[CodeMention]) -> Iterator[_Boundary]:
    grid, dates = document.grid, document.schedule_dates
    are_codes_first = bool(codes) and find_next(codes, dates[-1].end) is None
    preceding: list[Span] = [document.subject, *dates]
    start = document.body.start
    for previous, date in zip(preceding, dates, strict=False):
        lines = list_heading_lines(document, date)
        if not lines or date.labels & END_LABELS:
            continue
        type_heading = find_type_heading(grid, lines)
        title = type_heading or find_title(document, lines)
        # An arrival ends a leg, but starts a stay.
        if Concept.ARRIVAL in date.labels and not (title and is_stay_heading(grid, title)):
            continue
        if type_heading:
            start = _find_section_start(grid, type_heading, list_between(codes, start, date.start))
            yield _Boundary(start, type_heading.text, True, date)
            continue
        start = (title or lines[-1]).start
        if are_codes_first and (codes_above := list_between(codes, previous.end, date.start)):
            start = min(start, _find_label_line(grid, codes_above[-1]).start)
        yield _Boundary(max(start, lines[0].start), title.text if title else "", False, date)


def _find_section_start(grid: TextGrid, heading: Segment, codes: Sequence[CodeMention]) -> int:
    """Include the code just above `heading` if the previous section already has one in `codes`."""
    above = list_between(codes, 0, heading.start)
    if len(above) > 1 and grid.get_segment(above[-1].start).index + 1 == heading.index:
        has_own_code = len(codes) > len(above)
        return heading.start if has_own_code else _find_label_line(grid, above[-1]).start
    return heading.start


def _find_label_line(grid: TextGrid, code: CodeMention) -> Segment:
    line = grid.get_segment(code.start)
    return grid.segments[line.index - 1] if line.start == code.start else line


def _list_ends(document: Document, boundaries: list[_Boundary]) -> list[int]:
    return [*(boundary.start for boundary in boundaries), document.body.end][1:]


def _drop_inner_boundaries(
    document: Document, boundaries: list[_Boundary], codes: list[CodeMention]
) -> list[_Boundary]:
    """Without a type heading, a date starts a booking only with a code or an event's title."""
    kept = boundaries[:1]
    for boundary, end in list(zip(boundaries, _list_ends(document, boundaries), strict=True))[1:]:
        previous = kept[-1]
        is_previous_complete = not previous.has_type_heading or list_between(
            codes, document.body.start if len(kept) == 1 else previous.start, boundary.start
        )
        has_code = list_between(codes, boundary.start, end)
        is_event = not has_code and _find_event_listing(document, boundary, end)
        if boundary.has_type_heading or is_event or (has_code and is_previous_complete):
            kept.append(boundary)
    return kept


def _find_event_listing(document: Document, boundary: _Boundary, max_end: int) -> Span | None:
    listing = find_listing(document, boundary.start, boundary.date) if boundary.heading else None
    if listing is None or not has_event_term(document, Span(listing.start, boundary.date.start)):
        return None
    return Span(listing.start, min(listing.end, max_end))
