"""Text as a table of rows, cells and lines, with the vocabulary terms that it contains."""

import re
from bisect import bisect_right
from collections import defaultdict
from dataclasses import dataclass

from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.phrases import Words
from waylark.features.email_parsing.text.spans import Span, get_start
from waylark.features.email_parsing.vocabulary.concepts import Concept
from waylark.features.email_parsing.vocabulary.tables import load_term_index

SEGMENT_PATTERN = re.compile(r"[^\n\t\v]+")
# What a line break and a row break add to a distance, in characters.
SEGMENT_DISTANCE = 8
ROW_DISTANCE = 12


@dataclass(frozen=True, slots=True)
class Segment(Span):
    """One line of one cell."""

    text: str
    index: int
    row: int
    column: int


@dataclass(frozen=True, slots=True)
class Term(Span):
    concepts: frozenset[Concept]


Cell = list[Segment]


class TextGrid:
    """`text` separates rows with a newline, cells with a tab and lines with a vertical tab."""

    def __init__(self, text: str) -> None:
        self.text = text
        self.folded = fold_text(text)
        self.words = Words(self.folded)
        self.segments: list[Segment] = []
        self.rows: list[list[Cell]] = []
        for match in SEGMENT_PATTERN.finditer(text):
            self._add_segment(match)
        self._segment_starts = [segment.start for segment in self.segments]

        self.terms: list[Term] = []
        self._terms_by_concept: defaultdict[Concept, list[Term]] = defaultdict(list)
        for start, end, concepts in load_term_index().match_phrases(self.words):
            self._add_term(Term(start, end, frozenset(concepts)))

    def _add_term(self, term: Term) -> None:
        ignored_terms = self._terms_by_concept[Concept.IGNORED]
        if ignored_terms and term.start < ignored_terms[-1].end:
            return
        self.terms.append(term)
        for concept in term.concepts:
            self._terms_by_concept[concept].append(term)

    def _add_segment(self, match: re.Match[str]) -> None:
        separator = self.text[match.start() - 1] if self.segments else "\n"
        if separator == "\n":
            self.rows.append([])
        if separator != "\v":
            self.rows[-1].append([])
        row_index, column_index = len(self.rows) - 1, len(self.rows[-1]) - 1
        segment = Segment(*match.span(), match[0], len(self.segments), row_index, column_index)
        self.rows[-1][-1].append(segment)
        self.segments.append(segment)

    def list_terms(self, *concepts: Concept) -> list[Term]:
        if len(concepts) == 1:
            return self._terms_by_concept[concepts[0]]
        terms = {term for concept in concepts for term in self._terms_by_concept[concept]}
        return sorted(terms, key=get_start)

    def get_text(self, span: Span) -> str:
        return self.text[span.start : span.end]

    def get_segment(self, position: int) -> Segment:
        return self.segments[max(bisect_right(self._segment_starts, position) - 1, 0)]

    def get_cell(self, segment: Segment) -> Cell:
        return self.rows[segment.row][segment.column]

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
