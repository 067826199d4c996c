"""Tells the old itinerary from the new one, in a message that prints both."""

from collections.abc import Sequence

from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span, find_previous
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_COLUMN_HEADING_DISTANCE = 60
# The room for other words in a heading such as "Your old flight details".
MAX_EXTRA_HEADING_LENGTH = 28


def list_superseded(grid: TextGrid, spans: Sequence[Span]) -> list[bool]:
    """Return, for each of `spans`, whether it is under a heading such as "Old flight"."""
    old_headings, new_headings = (
        [term for term in grid.list_terms(concept) if _is_heading(grid, term)]
        for concept in (Concept.OLD_ITINERARY, Concept.NEW_ITINERARY)
    )
    flags = []
    for index, span in enumerate(spans):
        old = find_previous(old_headings, span.start)
        new = find_previous(new_headings, span.start)
        if old and new and len(spans) % 2 == 0 and _are_column_headings(grid, old, new, spans[0]):
            flags.append((index < len(spans) / 2) == (old.start < new.start))
        else:
            flags.append(old is not None and (new is None or old.start > new.start))
    return flags


def _are_column_headings(grid: TextGrid, old: Span, new: Span, first_span: Span) -> bool:
    """Return True when the headings are side by side, so that each is for half of the spans."""
    is_above = max(old.start, new.start) < first_span.start
    return is_above and grid.measure_distance(old, new) < MAX_COLUMN_HEADING_DISTANCE


def _is_heading(grid: TextGrid, term: Span) -> bool:
    segment = grid.get_segment(term.start)
    is_phrase = " " in grid.get_text(term)
    is_label = term.start == segment.start and grid.text.startswith(":", term.end)
    max_length = term.end - term.start + (MAX_EXTRA_HEADING_LENGTH if is_phrase else 1)
    return segment.index > 1 and (is_label or len(segment.text) <= max_length)
