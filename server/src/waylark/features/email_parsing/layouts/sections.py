"""Splits a body into sections: a heading, a date and usually a code for each booking."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from waylark.features.email_parsing.details.names import is_name
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.codes import GENERIC_RANK, CodeMention
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.labels import is_label
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

END_LABELS = frozenset({Concept.CHECK_OUT, Concept.DROPOFF, Concept.EVENT_END, Concept.ARRIVAL})
TYPE_CONCEPTS = frozenset(
    {Concept.FLIGHT, Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND, Concept.NAME_LABEL}
    | {Concept.CAR_RENTAL}
)
MEAL_CONCEPTS = frozenset({Concept.DINING, Concept.NAME_PREFIX})
MAX_HEADING_LINES = 8
MAX_HEADING_LENGTH = 90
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
        line = grid.get_segment(date.start)
        first_index = max(
            grid.get_segment(previous.start).index + 1, line.index - MAX_HEADING_LINES
        )
        if first_index > line.index or date.labels & END_LABELS:
            continue
        lines = grid.segments[first_index : line.index + 1]
        if type_heading := _find_type_heading(grid, lines):
            start = _find_section_start(grid, type_heading, list_between(codes, start, date.start))
            yield _Boundary(start, type_heading.text, True, date)
            continue
        title = _find_title(document, lines)
        start = (title or line).start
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


def _find_type_heading(grid: TextGrid, lines: list[Segment]) -> Segment | None:
    return next((line for line in reversed(lines) if _is_type_heading(grid, line)), None)


def _is_type_heading(grid: TextGrid, line: Segment) -> bool:
    """Return True for a line such as `Train`, `Restaurant: Alba` or `Dinner at Alba`."""
    if len(line.text) > MAX_HEADING_LENGTH:
        return False
    terms = list_between(grid.terms, line.start, line.end)
    if not terms or terms[0].start != line.start:
        return False
    concepts = {concept for term in terms for concept in term.concepts}
    if concepts & {Concept.CONFIRMATION_CODE, Concept.TRAVELER_COUNT}:
        return False
    is_meal = Concept.DINING in terms[0].concepts and (
        concepts >= MEAL_CONCEPTS or Concept.RESERVATION in concepts or terms[0].end == line.end
    )
    return is_meal or bool(terms[0].concepts & TYPE_CONCEPTS)


def _find_title(document: Document, lines: list[Segment]) -> Segment | None:
    """Return the last of `lines` that is a name and is not the value of a label."""
    grid = document.grid
    titles = [
        line
        for line in reversed(lines)
        if is_name(document, line)
        and not (line.column and is_label(grid, grid.segments[line.index - 1]))
        and not _has_address_label(grid, line)
    ]
    if len(titles) > 1 and titles[1].index + 1 == titles[0].index:
        # The lower of two lines is a subtitle when the upper one names the kind of event.
        upper = titles[1]
        terms = list_between(grid.list_terms(Concept.EVENT), upper.start, upper.end)
        if any(Concept.WEAK_EVIDENCE not in term.concepts for term in terms):
            return upper
    return next(iter(titles), None)


def _has_address_label(grid: TextGrid, line: Segment) -> bool:
    previous = grid.segments[line.index - 1]
    start = previous.start if is_label(grid, previous) else line.start
    return bool(list_between(grid.list_terms(Concept.ADDRESS), start, line.start + 1))


def _find_label_line(grid: TextGrid, code: CodeMention) -> Segment:
    line = grid.get_segment(code.start)
    return grid.segments[line.index - 1] if line.start == code.start else line


def _list_ends(document: Document, boundaries: list[_Boundary]) -> list[int]:
    return [*(boundary.start for boundary in boundaries), document.body.end][1:]


def _drop_inner_boundaries(
    document: Document, boundaries: list[_Boundary], codes: list[CodeMention]
) -> list[_Boundary]:
    """Without a type heading, a date starts a booking only when it has a code of its own."""
    kept = boundaries[:1]
    for boundary, end in list(zip(boundaries, _list_ends(document, boundaries), strict=True))[1:]:
        previous = kept[-1]
        is_previous_complete = not previous.has_type_heading or list_between(
            codes, document.body.start if len(kept) == 1 else previous.start, boundary.start
        )
        has_code = list_between(codes, boundary.start, end)
        if boundary.has_type_heading or (has_code and is_previous_complete):
            kept.append(boundary)
    return kept
