"""Text as a table of rows, cells and lines, with the vocabulary terms that it contains."""

import re
from bisect import bisect_right
from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.spans import Span, get_start
from waylark.features.email_parsing.text.words import Words
from waylark.features.email_parsing.vocabulary.concepts import Concept
from waylark.features.email_parsing.vocabulary.tables import load_term_trie

SEGMENT_PATTERN = re.compile(r"[^\n\t\v]+")
# What a line break and a row break add to a distance, in characters.
SEGMENT_DISTANCE = 8
ROW_DISTANCE = 12


@dataclass(slots=True, eq=False)
class Segment(Span):
    """One line of one cell."""

    text: str
    index: int
    row: int
    column: int


@dataclass(slots=True, eq=False)
class Term(Span):
    concepts: frozenset[Concept]


Cell = list[Segment]


class TextGrid:
    """`text` separates rows with a newline, cells with a tab and lines with a vertical tab."""

    def __init__(self, text: str) -> None:
        self.text = text
        self.folded = fold_text(text)
        self.words = Words(self.folded)
        self.rows = _split_rows(text)
        self.segments = [segment for row in self.rows for cell in row for segment in cell]
        self._segment_starts = [segment.start for segment in self.segments]
        self.terms = _find_terms(self.words)
        self._terms_by_concept: defaultdict[Concept, list[Term]] = defaultdict(list)
        self._merged_terms: dict[tuple[Concept, ...], list[Term]] = {}
        for term in self.terms:
            for concept in term.concepts:
                self._terms_by_concept[concept].append(term)

    def list_terms(self, *concepts: Concept) -> list[Term]:
        """Return the terms that have any of `concepts`, in order. The list is shared."""
        if len(concepts) == 1:
            return self._terms_by_concept[concepts[0]]
        if concepts not in self._merged_terms:
            terms = {term for concept in concepts for term in self._terms_by_concept[concept]}
            self._merged_terms[concepts] = sorted(terms, key=get_start)
        return self._merged_terms[concepts]

    def get_text(self, span: Span) -> str:
        return self.text[span.start : span.end]

    def get_segment(self, position: int) -> Segment:
        return self.segments[bisect_right(self._segment_starts, position, lo=1) - 1]

    def get_line_length(self, span: Span) -> int:
        """Return the length of the line that `span` starts on."""
        return len(self.get_segment(span.start).text)

    def get_cell(self, segment: Segment) -> Cell:
        return self.rows[segment.row][segment.column]

    def is_same_line(self, first: Span, second: Span) -> bool:
        return self.get_segment(first.start) is self.get_segment(second.start)

    def is_same_row(self, first: Span, second: Span) -> bool:
        return self.get_segment(first.start).row == self.get_segment(second.start).row

    def measure_distance(self, first: Span, second: Span) -> int:
        """Return the characters between two spans, plus a weight for each break between them."""
        if first.start > second.start:
            first, second = second, first
        first_segment = self.get_segment(first.end - 1)
        second_segment = self.get_segment(second.start)
        return (
            max(second.start - first.end, 0)
            + SEGMENT_DISTANCE * abs(second_segment.index - first_segment.index)
            + ROW_DISTANCE * abs(second_segment.row - first_segment.row)
        )


def _split_rows(text: str) -> list[list[Cell]]:
    rows: list[list[Cell]] = []
    for index, match in enumerate(SEGMENT_PATTERN.finditer(text)):
        start, end = match.span()
        separator = text[start - 1] if index else "\n"
        if separator == "\n":
            rows.append([])
        row = rows[-1]
        if separator != "\v":
            row.append([])
        row[-1].append(Segment(start, end, match[0], index, len(rows) - 1, len(row) - 1))
    return rows


def _find_terms(words: Words) -> list[Term]:
    """Return the vocabulary terms, without those that start inside an ignored phrase."""
    terms = []
    ignored_end = 0
    for start, end, concepts in load_term_trie().match_phrases(words):
        if start >= ignored_end:
            terms.append(Term(start, end, _get_concept_set(concepts)))
            if Concept.IGNORED in concepts:
                ignored_end = end
    return terms


@cache
def _get_concept_set(concepts: tuple[Concept, ...]) -> frozenset[Concept]:
    return frozenset(concepts)
