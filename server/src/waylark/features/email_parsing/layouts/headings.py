"""Finds the line above a date that names its booking."""

from waylark.features.email_parsing.details.names import is_name
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.labels import is_label
from waylark.features.email_parsing.text.spans import find_previous, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

TYPE_CONCEPTS = frozenset(
    {Concept.FLIGHT, Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND, Concept.NAME_LABEL}
    | {Concept.CAR_RENTAL}
)
MEAL_CONCEPTS = frozenset({Concept.DINING, Concept.NAME_PREFIX})
MAX_HEADING_LINES = 8
MAX_HEADING_LENGTH = 90


def list_heading_lines(document: Document, date: DateToken) -> list[Segment]:
    """Return the line of `date` and those above it, up to the line of the previous date."""
    grid = document.grid
    previous = find_previous(document.schedule_dates, date.start) or document.subject
    last_index = grid.get_segment(date.start).index
    first_index = max(grid.get_segment(previous.start).index + 1, last_index - MAX_HEADING_LINES)
    return grid.segments[first_index : last_index + 1]


def is_stay_heading(grid: TextGrid, line: Segment) -> bool:
    labels = grid.list_terms(Concept.LODGING, Concept.PROPERTY_KIND)
    return bool(list_between(labels, line.start, line.start + 1))


def find_type_heading(grid: TextGrid, lines: list[Segment]) -> Segment | None:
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


def find_title(document: Document, lines: list[Segment]) -> Segment | None:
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
